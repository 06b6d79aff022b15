import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height of the home bar, or 0 on a tab screen, where the tab bar covers it. */
export function useBottomInset(): number {
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isTabScreen ? 0 : bottom;
}
