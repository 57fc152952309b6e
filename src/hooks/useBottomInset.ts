import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The space that content must leave for the home bar. In a tab, the tab bar already does. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** The height of the bottom of a screen that the keyboard or the home bar covers. */
export function useCoveredHeight(): number {
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  return Math.max(useBottomInset(), keyboardHeight - tabBarHeight);
}
