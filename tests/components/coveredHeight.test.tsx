import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { renderHook } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useCoveredHeight } from '../../src/hooks/useBottomInset';

test.each([
  ['a stack screen', undefined, 300],
  ['a tab', 80, 220],
])('a list in %s leaves room for the keyboard', (_description, tabBarHeight, expectedHeight) => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }));

  const { result } = renderHook(useCoveredHeight, {
    wrapper: (props) => <BottomTabBarHeightContext value={tabBarHeight} {...props} />,
  });

  expect(result.current).toBe(expectedHeight);
});
