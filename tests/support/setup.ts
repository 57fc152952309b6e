// Replaces native modules with the mocks that their libraries ship.
import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, configure } from '@testing-library/react-native/pure';

import { flushCacheWrites } from './timers';
import { setApiReachable } from '../../src/services/connectivity';
import { setCredentials } from '../../src/services/credentials';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheetMock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => globalThis.crypto.randomUUID() }));
jest.mock('socket.io-client', () => jest.requireActual('./fakeSocket'));
// FlashList renders no rows without a measured layout.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));

configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  await AsyncStorage.clear();
  setCredentials(null);
  setApiReachable(true);
});

// The library's own cleanup first yields to the event loop, where the app's pending effects and
// requests update it outside `act`. The `pure` entry point lets this hook be registered before it.
afterEach(async () => {
  await cleanupAsync();
  // A pending write would store this test's cache during the next test.
  await flushCacheWrites();
});
