// Displays and announces the store's latest error.

import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import FlashMessage, { showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppSelector } from '../../hooks/useStore';
import { PALETTES, RADIUS, TEXT_VARIANTS } from '../../theme/tokens';

const NOTICE_DURATION_MS = 7000;

export function NoticeHost() {
  const notice = useAppSelector(state => state.notices.latest);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (notice === null) return;
    showMessage({
      message: notice.text,
      color: PALETTES.dark.onDanger,
      backgroundColor: PALETTES.dark.dangerFill,
      duration: NOTICE_DURATION_MS,
    });
    AccessibilityInfo.announceForAccessibility(notice.text);
  }, [notice]);
  return (
    <FlashMessage
      floating
      position="top"
      statusBarHeight={insets.top}
      style={styles.notice}
      titleStyle={TEXT_VARIANTS.label}
    />
  );
}

const styles = StyleSheet.create({ notice: { borderRadius: RADIUS.lg } });
