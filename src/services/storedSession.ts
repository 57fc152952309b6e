// The token is in secure storage. The profile is beside it in AsyncStorage, for an offline start.
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorage } from '../types/adapters';
import type { Schemas } from '../types/api';

const PROFILE_KEY = 'profile';

export async function readSession(tokenStorage: TokenStorage): Promise<Schemas['Session'] | null> {
  const [accessToken, profileJson] = await Promise.all([
    tokenStorage.readToken(),
    AsyncStorage.getItem(PROFILE_KEY),
  ]);
  return accessToken && profileJson ? { accessToken, user: JSON.parse(profileJson) } : null;
}

export async function writeSession(
  tokenStorage: TokenStorage,
  session: Schemas['Session'],
): Promise<void> {
  await Promise.all([tokenStorage.writeToken(session.accessToken), writeProfile(session.user)]);
}

export function writeProfile(profile: Schemas['Profile']): Promise<void> {
  return AsyncStorage.setItem(PROFILE_KEY, JSON.stringify(profile));
}

export async function deleteSession(tokenStorage: TokenStorage): Promise<void> {
  await Promise.all([tokenStorage.deleteToken(), AsyncStorage.removeItem(PROFILE_KEY)]);
}
