import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { postMessage } from '@/api/chat';
import { recordRun, runSource } from '@/api/cleanings';
import { markSeen } from '@/api/notices';
import { uploadPhoto } from '@/api/photos';
import { services } from '@/config/services';
import { reportStorageFull, storageKey } from '@/features/offline/storage';
import { photoFiles } from '@/features/photos/files';
import { publish } from '@/store/live';
import { Queue } from './Queue';
import type { QueueState } from './state';

/** The app's queue, on the phone's storage and the real server. */
export const queue = new Queue({
  storage: AsyncStorage,
  files: photoFiles,
  transport: {
    // The reply is shown before the steps leave the queue, or they would blink out until the listener caught up.
    recordSteps: async (cleaning, steps) =>
      publish(runSource(cleaning), await recordRun({ cleaningId: cleaning.id, date: cleaning.date, steps })),
    uploadPhoto,
    postMessage,
    markSeen,
  },
  clock: { now: () => services().clock.now() },
  newId: randomUUID,
  onStorageFull: reportStorageFull,
});

export const queueKey = (userId: string): string => storageKey(`${userId}/queue`);

/** Select no more than is shown: screens under the run stay mounted, and would draw again at every tick. */
export const useQueue = <T>(select: (state: QueueState) => T): T => useStore(queue.store, useShallow(select));
