// Unsent forms, kept on the phone for the account that typed them.
import AsyncStorage from '@react-native-async-storage/async-storage';

function getStorageKey(userId: string, draftKey: string): string {
  return `draft:${userId}:${draftKey}`;
}

export async function readDraft<Values>(userId: string, draftKey: string): Promise<Values | null> {
  const json = await AsyncStorage.getItem(getStorageKey(userId, draftKey));
  return json === null ? null : JSON.parse(json);
}

export function writeDraft(userId: string, draftKey: string, values: unknown): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(userId, draftKey), JSON.stringify(values));
}

export function deleteDraft(userId: string, draftKey: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId, draftKey));
}

export async function listDrafts<Values>(userId: string, keyPrefix: string): Promise<Values[]> {
  const entries = await AsyncStorage.multiGet(await listStorageKeys(userId, keyPrefix));
  return entries.flatMap(([, json]) => (json === null ? [] : [JSON.parse(json)]));
}

export async function deleteAllDrafts(userId: string): Promise<void> {
  const keys = await listStorageKeys(userId, '');
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}

async function listStorageKeys(userId: string, keyPrefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(getStorageKey(userId, keyPrefix)));
}
