import type { Firestore } from 'firebase-admin/firestore';
import { groupBy } from '@domain/collections';
import type { Photo } from '@domain/photo';
import type { Caller, Handler } from '../callable';
import { read, readMany } from '../data/collections';

async function maySee(db: Firestore, caller: Caller, { target, ownerId }: Photo): Promise<boolean> {
  if (target.kind === 'chat') {
    return (await read(db, 'threads', target.threadId))?.memberIds.includes(caller.id) ?? false;
  }
  if (target.kind === 'portfolio') {
    if (ownerId === caller.id) return true;
    return (
      ownerId !== null &&
      caller.roles.includes('host') &&
      (await read(db, 'managerProfiles', ownerId))?.hidden === false
    );
  }
  const cleaning = await read(db, 'cleanings', target.cleaningId);
  return [cleaning?.hostId, cleaning?.managerId].includes(caller.id);
}

/** The right to a link comes from the upload record, never from a client's document that names the photo. */
export const photoLinks: Handler<'photoLinks'> = async ({ db, media }, caller, { photoIds }) => {
  const photos = [...(await readMany(db, 'photos', photoIds)).values()]
    .map(({ value }) => value)
    .filter(({ stored }) => stored);
  const links: Record<string, string> = {};
  await Promise.all(
    [...groupBy(photos, ({ ownerId, target }) => JSON.stringify([ownerId, target])).values()].map(
      async (group) => {
        if (!(await maySee(db, caller, group[0]))) return;
        await Promise.all(
          group.map(async (photo) => (links[photo.id] = await media.urlFor(photo.storageKey))),
        );
      },
    ),
  );
  return links;
};
