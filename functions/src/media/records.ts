import type { Photo, PhotoTarget } from '@domain/photo';
import type { RunPhoto } from '@domain/run';
import { type Day, DAY, type Instant } from '@domain/time';
import { type ById, table, type Write } from '../data/collections';
import type { Services } from '../services';

/** How long a photo is kept while nothing shows it. */
export const UNATTACHED_LIFETIME = 7 * DAY;

export const newPhoto = (id: string, ownerId: string, target: PhotoTarget, now: Instant): Photo => ({
  id,
  ownerId,
  target,
  storageKey: `photos/${id}.jpg`,
  stored: false,
  uploadedAt: now,
  checkAt: now + UNATTACHED_LIFETIME,
});

export const isOwnRunPhoto = ({ ownerId, target }: Photo, managerId: string, cleaningId: string): boolean =>
  ownerId === managerId && 'cleaningId' in target && target.cleaningId === cleaningId;

/** The writes that give a run's photos their records, so that the bytes can follow whenever the store takes them. */
export function reservePhotos(
  { db, clock }: Services,
  photos: RunPhoto[],
  known: ById<Photo>,
  owner: { managerId: string; cleaningId: string; date: Day },
): Write[] {
  const { managerId, ...of } = owner;
  return photos
    .filter(({ id }) => !known.has(id))
    .map(
      ({ id, kind }) =>
        (batch) =>
          batch.create(table(db, 'photos').doc(id), newPhoto(id, managerId, { kind, ...of }, clock.now())),
    );
}
