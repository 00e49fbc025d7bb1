import { isDeepStrictEqual } from 'node:util';
import { MAX_PHOTO_BYTES, type Photo } from '@domain/photo';
import { Refusal } from '@domain/refusal';
import { emptyRun, obstacle } from '@domain/run';
import type { Caller, Handler } from '../callable';
import { readAsManager } from '../cleanings/ownership';
import { assertRunnable } from '../cleanings/recordRun';
import { read, table } from '../data/collections';
import { retryLostRaces } from '../data/races';
import type { Services } from '../services';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

async function assertMayUpload(
  { db, clock }: Services,
  caller: Caller,
  { id, target }: Photo,
): Promise<void> {
  if (target.kind === 'chat') {
    const thread = await read(db, 'threads', target.threadId);
    if (!thread?.memberIds.includes(caller.id)) throw new Refusal('not_yours');
    return;
  }
  if (!caller.roles.includes('manager')) throw new Refusal('wrong_role');
  if (target.kind === 'portfolio') return;

  assertRunnable(await readAsManager(db, caller, target.cleaningId, target.date), clock.now());
  const run = (await read(db, 'runs', target.cleaningId)) ?? emptyRun(target.cleaningId);
  const reason = obstacle(run, { type: 'photo', photoId: id, kind: target.kind, zone: null });
  if (reason) throw new Refusal(reason);
}

/** The app chooses the id, so an upload sent twice stores one photo. */
export const uploadPhoto: Handler<'uploadPhoto'> = async (services, caller, { photoId, target, base64 }) => {
  const { db, clock, media } = services;
  if (Buffer.byteLength(base64, 'base64') > MAX_PHOTO_BYTES) throw new Refusal('photo_too_large');
  const bytes = Buffer.from(base64, 'base64');
  if (!bytes.subarray(0, JPEG_START.length).equals(JPEG_START)) throw new Refusal('photo_broken');

  const ref = table(db, 'photos').doc(photoId);
  const storageKey = `photos/${photoId}.jpg`;
  const fresh: Photo = {
    id: photoId,
    ownerId: caller.id,
    target,
    storageKey,
    stored: false,
    uploadedAt: clock.now(),
  };

  // The record comes before the bytes, so that a purge finds whatever an interrupted upload left in the store.
  const photo = await retryLostRaces(async () => {
    const earlier = await read(db, 'photos', photoId);
    if (earlier && (earlier.ownerId !== caller.id || !isDeepStrictEqual(earlier.target, target)))
      throw new Refusal('not_yours');
    if (!earlier?.stored) await assertMayUpload(services, caller, fresh);
    if (!earlier) await ref.create(fresh);
    return earlier ?? fresh;
  });
  if (!photo.stored)
    await ref.update({ storageKey: await media.put(storageKey, bytes, 'image/jpeg'), stored: true });
};
