// Displays and announces the store's latest error or confirmation.

import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import FlashMessage, { showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppSelector } from '../../hooks/useStore';
import { PALETTES, RADIUS, TEXT_VARIANTS } from '../../theme/tokens';

const NOTICE_STYLES = {
  error: { backgroundColor: PALETTES.dark.dangerFill, duration: 7000 },
  confirmation: { backgroundColor: PALETTES.dark.fill, duration: 3000 },
} as const;

export function NoticeHost() {
  const notice = useAppSelector(state => state.notices.latest);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (notice === null) return;
    showMessage({
      message: notice.text,
      color: PALETTES.dark.onDanger,
      ...NOTICE_STYLES[notice.tone],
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
