import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { metrics } from '../theme';

/** The page margin, and on a tablet one centred column. */
export const column = {
  alignSelf: 'center',
  maxWidth: metrics.column,
  paddingHorizontal: metrics.margin,
  width: '100%',
} satisfies ViewStyle;

/** The room that content leaves at the bottom for the floating tab bar or the home bar. */
export function useBottomClearance(): number {
  const insets = useSafeAreaInsets();
  return (use(BottomTabBarHeightContext) ?? Math.max(insets.bottom, 8)) + metrics.gap;
}

export function useIsInTabs(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}
