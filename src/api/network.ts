import { disableNetwork, enableNetwork, onSnapshot } from 'firebase/firestore';
import { type Release, RELEASE_ID } from '@domain/release';
import { services, type Stop } from '@/config/services';
import type { Source } from '@/store/live';
import { documentSource, ref } from './firestore';

/** Makes listeners reconnect now. Left alone, they sit out a backoff that has grown while offline. */
export async function restartNetwork(): Promise<void> {
  const { db } = services().firebase;
  await disableNetwork(db);
  await enableNetwork(db);
}

/** Reports whether the server is answering, by whether a document that is listened to anyway is in step with it. */
export const watchReachable = (report: (reachable: boolean) => void): Stop =>
  onSnapshot(
    ref('release', RELEASE_ID),
    { includeMetadataChanges: true },
    ({ metadata }) => report(!metadata.fromCache),
    () => report(true),
  );

export const releaseSource = (): Source<Release | null> => documentSource('release', RELEASE_ID);
