import { expoModules } from './expoModules';
import { tokenStorage } from '../../src/services/native/tokenStorage';

const { ExpoSecureStore } = expoModules;
const keychain = new Map();

ExpoSecureStore.getValueWithKeyAsync.mockImplementation((key) => keychain.get(key)?.value ?? null);
ExpoSecureStore.setValueWithKeyAsync.mockImplementation((value, key, options) =>
  keychain.set(key, { value, ...options }),
);
ExpoSecureStore.deleteValueWithKeyAsync.mockImplementation((key) => keychain.delete(key));

beforeEach(() => keychain.clear());

test('a written token is read back', async () => {
  await tokenStorage.writeToken('header.payload.signature');

  expect(await tokenStorage.readToken()).toBe('header.payload.signature');
});

test('a deleted token reads as null', async () => {
  await tokenStorage.writeToken('header.payload.signature');

  await tokenStorage.deleteToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

test('the token is bound to this device', async () => {
  await tokenStorage.writeToken('header.payload.signature');

  const [entry] = keychain.values();
  expect(entry.keychainAccessible).toBe(ExpoSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY);
});
