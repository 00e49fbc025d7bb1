import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from '@/i18n';
import { toast } from '@/store/prompts';

const ROOT = 'danjang/v1/';

export const storageKey = (key: string): string => ROOT + key;

/** Null for a value that is missing or cannot be read. */
export const load = <T>(key: string, parse: (stored: unknown) => T): Promise<T | null> =>
  AsyncStorage.getItem(ROOT + key)
    .then((text) => parse(JSON.parse(text ?? '')))
    .catch(() => null);

export const reportStorageFull = (): void => toast(t('offline.storageFull'), 'danger');

/** A full phone is told to the user. The value is still in memory, so work goes on. */
export async function save(key: string, value: unknown): Promise<void> {
  try {
    await AsyncStorage.setItem(ROOT + key, JSON.stringify(value));
  } catch {
    reportStorageFull();
  }
}

async function keysUnder(prefixes: string[]): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) =>
    prefixes.some((prefix) => key.startsWith(ROOT + prefix)),
  );
}

/** The texts under `prefix`, by the rest of their keys. */
export async function loadAll(prefix: string): Promise<Map<string, string | null>> {
  const entries = await keysUnder([prefix])
    .then((keys) => AsyncStorage.multiGet(keys))
    .catch(() => []);
  return new Map(entries.map(([key, text]) => [key.slice((ROOT + prefix).length), text]));
}

export const remove = (key: string): Promise<void> => AsyncStorage.removeItem(ROOT + key);

export async function removeAll(...prefixes: string[]): Promise<void> {
  await AsyncStorage.multiRemove(await keysUnder(prefixes));
}
