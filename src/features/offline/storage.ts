import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from '@/i18n';
import { toast } from '@/store/prompts';

const ROOT = 'danjang/v1/';

export async function load<T>(key: string): Promise<T | null> {
  return JSON.parse((await AsyncStorage.getItem(ROOT + key)) ?? 'null') as T | null;
}

/** A full phone is told to the user. The value is still in memory, so work goes on. */
export async function save(key: string, value: unknown): Promise<void> {
  try {
    await AsyncStorage.setItem(ROOT + key, JSON.stringify(value));
  } catch {
    toast(t('offline.storageFull'), 'danger');
  }
}

async function keysUnder(prefixes: string[]): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) =>
    prefixes.some((prefix) => key.startsWith(ROOT + prefix)),
  );
}

/** The values under `prefix`, by the rest of their keys. */
export async function loadAll(prefix: string): Promise<Map<string, unknown>> {
  const entries = await AsyncStorage.multiGet(await keysUnder([prefix]));
  return new Map(
    entries.map(([key, value]) => [key.slice((ROOT + prefix).length), JSON.parse(value ?? 'null')]),
  );
}

export const remove = (key: string): Promise<void> => AsyncStorage.removeItem(ROOT + key);

export async function removeAll(...prefixes: string[]): Promise<void> {
  await AsyncStorage.multiRemove(await keysUnder(prefixes));
}
