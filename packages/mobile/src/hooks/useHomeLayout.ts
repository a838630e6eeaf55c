// Home's measurements for the current window.

import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getHomeLayout, type HomeLayout } from '../theme/homeLayout';

export function useHomeLayout(): HomeLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return getHomeLayout({
    width: width - insets.left - insets.right,
    height: height - insets.top - insets.bottom,
    fontScale,
  });
}
