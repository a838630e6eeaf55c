// Displays the store's latest error or confirmation.

import { useEffect } from 'react';
import FlashMessage, { showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppSelector } from '../../hooks/useStore';
import { PALETTES, TEXT_VARIANTS } from '../../theme/tokens';

const NOTICE_DURATION_MS = 5000;

export function NoticeHost() {
  const notice = useAppSelector(state => state.notices.latest);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (notice === null) return;
    const { dangerFill, fill, onDanger } = PALETTES.dark;
    showMessage({
      message: notice.text,
      color: onDanger,
      backgroundColor: notice.tone === 'error' ? dangerFill : fill,
    });
  }, [notice]);
  return (
    <FlashMessage
      floating
      position="top"
      duration={NOTICE_DURATION_MS}
      statusBarHeight={insets.top}
      titleStyle={TEXT_VARIANTS.label}
    />
  );
}
