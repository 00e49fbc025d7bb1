import type { Firestore } from 'firebase-admin/firestore';
import { isOlder, RELEASE, RELEASE_ID } from '@domain/release';
import { read, table } from './collections';

export async function publishRelease(db: Firestore): Promise<void> {
  await table(db, 'release').doc(RELEASE_ID).set(RELEASE);
}

/** The format of the stored data. A project with no users yet is given the current one. */
export async function storedFormat(db: Firestore): Promise<number> {
  const release = await read(db, 'release', RELEASE_ID);
  if (release?.format === RELEASE.format && isOlder(release.oldestApp, RELEASE.oldestApp))
    await publishRelease(db);
  if (release) return release.format;

  if ((await table(db, 'users').limit(1).get()).empty) await publishRelease(db);
  // Format 1 had no such document.
  return (await read(db, 'release', RELEASE_ID))?.format ?? 1;
}

export const isMigrated = async (db: Firestore): Promise<boolean> =>
  (await storedFormat(db)) === RELEASE.format;
