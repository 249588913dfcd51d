import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SPACING } from '@/constants/design';

/** The content style of a screen's scroll view or list, clear of the home bar and the tab bar. */
export function useContentStyle(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  // Only on iOS does content scroll under the tab bar, which is translucent there.
  const isAboveOpaqueTabBar = tabBarHeight !== undefined && Platform.OS !== 'ios';
  const bottomInset = isAboveOpaqueTabBar ? 0 : (tabBarHeight ?? bottom);
  return { ...CONTENT_COLUMN, paddingTop: SPACING.sm, paddingBottom: bottomInset + SPACING.xxl };
}
