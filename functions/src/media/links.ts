import type { Firestore } from 'firebase-admin/firestore';
import { ALWAYS, mayRead, spansOf } from '@domain/chat';
import { chunks, groupBy } from '@domain/lists';
import type { Photo } from '@domain/photo';
import { isSame } from '@domain/rebase';
import type { Caller, Handler } from '../callable';
import { MAX_IN_FILTER, read, readAll, readMany, table } from '../data/collections';

/** A manager sees the photos of the messages that she may read. */
async function visibleInChat(
  db: Firestore,
  userId: string,
  threadId: string,
  photos: Photo[],
): Promise<Photo[]> {
  const thread = await read(db, 'threads', threadId);
  if (!thread?.memberIds.includes(userId)) return [];
  if (isSame(spansOf(thread, userId), [ALWAYS])) return photos;
  const found = await Promise.all(
    chunks(
      photos.map(({ id }) => id),
      MAX_IN_FILTER,
    ).map((ids) => readAll(table(db, 'messages', threadId).where('photoId', 'in', ids))),
  );
  const hers = found.flat().filter(({ sentAt }) => mayRead(thread, userId, sentAt));
  return photos.filter(({ id, ownerId }) =>
    hers.some(({ photoId, senderId }) => photoId === id && senderId === ownerId),
  );
}

/** Those that the caller may see, of photos that share an owner and a target. */
async function visible(db: Firestore, caller: Caller, photos: [Photo, ...Photo[]]): Promise<Photo[]> {
  const [{ target, ownerId }] = photos;
  if (ownerId === caller.id) return photos;
  if (target.kind === 'chat') return visibleInChat(db, caller.id, target.threadId, photos);
  if (target.kind === 'portfolio') {
    const profile = ownerId && caller.roles.includes('host') && (await read(db, 'managerProfiles', ownerId));
    const shown = profile && !profile.hidden ? [profile.photoId, ...profile.portfolioIds] : [];
    return photos.filter(({ id }) => shown.includes(id));
  }
  return (await read(db, 'cleanings', target.cleaningId))?.hostId === caller.id ? photos : [];
}

/** The right to a link comes from the upload record, never from a client's document that names the photo. */
export const photoLinks: Handler<'photoLinks'> = async ({ db, media }, caller, { photoIds }) => {
  const photos = [...(await readMany(db, 'photos', photoIds)).values()]
    .map(({ value }) => value)
    .filter(({ stored }) => stored);
  const groups = [...groupBy(photos, ({ ownerId, target }) => JSON.stringify([ownerId, target])).values()];
  const allowed = (await Promise.all(groups.map((group) => visible(db, caller, group)))).flat();
  return Object.fromEntries(
    await Promise.all(
      allowed.map(async ({ id, storageKey }) => [id, await media.urlFor(storageKey)] as const),
    ),
  );
};
