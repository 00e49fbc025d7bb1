import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface DeviceMemory {
  /** The token that the server was last given. */
  token: string | null;
  /** A sign-out that the server or the push service has yet to hear of. */
  leaving: { userId: string; token: string | null } | null;
  /** The latest taps that have been handled. */
  taps: string[];
}

/** What belongs to the phone and not to an account, and so outlives a sign-out. */
export const deviceMemory = create<DeviceMemory>()(
  persist((): DeviceMemory => ({ token: null, leaving: null, taps: [] }), {
    name: 'danjang-phone',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

const loaded = deviceMemory.persist.rehydrate();

export async function recall(): Promise<DeviceMemory> {
  await loaded;
  return deviceMemory.getState();
}
