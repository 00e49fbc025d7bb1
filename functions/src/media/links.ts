import type { Firestore } from 'firebase-admin/firestore';
import { groupBy } from '@domain/lists';
import type { Photo } from '@domain/photo';
import type { Caller, Handler } from '../callable';
import { read, readMany } from '../data/collections';

/** Those that the caller may see, of photos that share an owner and a target. */
async function visible(db: Firestore, caller: Caller, photos: [Photo, ...Photo[]]): Promise<Photo[]> {
  const [{ target, ownerId }] = photos;
  if (target.kind === 'chat')
    return (await read(db, 'threads', target.threadId))?.memberIds.includes(caller.id) ? photos : [];
  if (target.kind === 'portfolio') {
    if (ownerId === caller.id) return photos;
    const profile = ownerId && caller.roles.includes('host') && (await read(db, 'managerProfiles', ownerId));
    const shown = profile && !profile.hidden ? [profile.photoId, ...profile.portfolioIds] : [];
    return photos.filter(({ id }) => shown.includes(id));
  }
  const cleaning = await read(db, 'cleanings', target.cleaningId);
  return [cleaning?.hostId, cleaning?.managerId].includes(caller.id) ? photos : [];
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
