import type { Firestore } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { Photo } from '@domain/photo';
import type { Run } from '@domain/run';
import { photosOn } from '../accounts/followProfile';
import { each, type Found, read, readAll, table } from '../data/collections';
import { passOver } from '../data/unreadable';
import { UNATTACHED_LIFETIME } from '../media/records';
import { removePhoto } from '../media/remove';
import type { Services } from '../services';

/** Whether anything shows a photo: for good, for now, or not at all. */
async function standingOf(
  db: Firestore,
  { id, ownerId, target }: Photo,
): Promise<'lasting' | 'passing' | null> {
  if (target.kind === 'chat')
    return (await table(db, 'messages', target.threadId).where('photoId', '==', id).limit(1).get()).empty
      ? null
      : 'lasting';
  if (target.kind === 'portfolio')
    return ownerId && photosOn(await read(db, 'managerProfiles', ownerId)).includes(id) ? 'lasting' : null;

  const isIn = ({ photos }: Run): boolean => photos.some((photo) => photo.id === id);
  const [run, offers] = await Promise.all([
    read(db, 'runs', target.cleaningId),
    readAll(table(db, 'offeredRuns').where('cleaningId', '==', target.cleaningId)),
  ]);
  if (run && isIn(run)) return run.finishedAt === null ? 'passing' : 'lasting';
  return offers.some((offer) => isIn(offer.run)) ? 'passing' : null;
}

export async function removeUnattachedPhotos(services: Services): Promise<void> {
  const { db, clock } = services;
  async function look({ value: photo, ref }: Found<Photo>): Promise<void> {
    const standing = await standingOf(db, photo);
    if (standing)
      await ref.update({ checkAt: standing === 'lasting' ? null : clock.now() + UNATTACHED_LIFETIME });
    else await removePhoto(services, photo);
  }
  await pMap(
    each(table(db, 'photos').where('checkAt', '<=', clock.now())),
    (photo) => look(photo).catch(passOver),
    { concurrency: 8, stopOnError: false },
  );
}
