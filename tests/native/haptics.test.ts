import { expoModules } from './expoModules';
import { haptics } from '../../src/services/native/haptics';

test('success and warning play different patterns', () => {
  const playedPatterns = [];
  expoModules.ExpoHaptics.notificationAsync.mockImplementation((type) => playedPatterns.push(type));

  haptics.signalSuccess();
  haptics.signalWarning();

  expect(playedPatterns).toEqual(['success', 'warning']);
});
