// Fakes of the native halves of Expo's libraries, so that their real JavaScript runs in tests.
// Import this file before an adapter: a library looks up its native module when it loads.

export const expoModules = {
  ExpoCamera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  ExpoDocumentPicker: { getDocumentAsync: jest.fn() },
  ExpoHaptics: { notificationAsync: jest.fn() },
  ExpoImageManipulator: { manipulate: jest.fn() },
  ExpoPrint: { print: jest.fn() },
  ExpoSecureStore: {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
    getValueWithKeyAsync: jest.fn(),
    setValueWithKeyAsync: jest.fn(),
    deleteValueWithKeyAsync: jest.fn(),
  },
  ExpoSharing: { shareAsync: jest.fn() },
};

Object.assign(globalThis.expo.modules, expoModules);
