import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { services } from '@/config/services';

/** Makes listeners reconnect now. Left alone, they sit out a backoff that has grown while offline. */
export async function restartNetwork(): Promise<void> {
  const { db } = services().firebase;
  await disableNetwork(db);
  await enableNetwork(db);
}
