import sharp from 'sharp';
import { MAX_PHOTO_BYTES, type Photo } from '@domain/photo';
import { Refusal } from '@domain/refusal';
import { emptyRun, MAX_PHOTOS_PER_KIND, obstacle } from '@domain/run';
import { spend } from '../accounts/quotas';
import type { Caller, Handler } from '../callable';
import { readAsManager } from '../cleanings/ownership';
import { assertRunnable } from '../cleanings/recordRun';
import { read, readAll, table } from '../data/collections';
import { retryLostRaces } from '../data/races';
import type { Services } from '../services';
import { newPhoto } from './records';
import { removePhoto } from './remove';

sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer'] });

/** Decodes all of it, at a small size, so that a header alone does not pass. */
async function isJpeg(bytes: Buffer): Promise<boolean> {
  try {
    return (
      (await sharp(bytes, { limitInputPixels: 50e6 }).resize(8, 8, { fit: 'fill' }).raw().toBuffer()).length >
      0
    );
  } catch {
    return false;
  }
}

async function assertMayUpload(
  { db, clock }: Services,
  caller: Caller,
  { id, target }: Photo,
): Promise<void> {
  if (target.kind === 'chat') {
    if (!(await read(db, 'threads', target.threadId))?.memberIds.includes(caller.id))
      throw new Refusal('not_yours');
    return;
  }
  if (!caller.roles.includes('manager')) throw new Refusal('wrong_role');
  if (target.kind === 'portfolio') return;

  assertRunnable(await readAsManager(db, caller, target.cleaningId, target.date), clock.now());
  const run = (await read(db, 'runs', target.cleaningId)) ?? emptyRun(target.cleaningId);
  const reason = obstacle(run, { type: 'photo', photoId: id, kind: target.kind, zone: null });
  if (reason) throw new Refusal(reason);
}

/** Counted once its record is there, so that uploads made at once cannot all slip through. */
async function assertWithinRun(services: Services, photo: Photo): Promise<void> {
  const { ownerId, target } = photo;
  if (!('cleaningId' in target)) return;
  const ofCleaning = await readAll(
    table(services.db, 'photos').where('target.cleaningId', '==', target.cleaningId),
  );
  if (
    ofCleaning.filter((other) => other.ownerId === ownerId && other.target.kind === target.kind).length <=
    MAX_PHOTOS_PER_KIND
  )
    return;
  await removePhoto(services, photo);
  throw new Refusal('too_many_photos');
}

/** The app chooses the id, so an upload sent twice stores one photo. */
export const uploadPhoto: Handler<'uploadPhoto'> = async (services, caller, { photoId, target, base64 }) => {
  const { db, clock, media } = services;
  if (Buffer.byteLength(base64, 'base64') > MAX_PHOTO_BYTES) throw new Refusal('photo_too_large');
  const bytes = Buffer.from(base64, 'base64');
  if (!(await isJpeg(bytes))) throw new Refusal('photo_broken');
  const ref = table(db, 'photos').doc(photoId);

  // The record comes before the bytes, so that a purge finds whatever an interrupted upload left in the store.
  const photo = await retryLostRaces(async () => {
    const earlier = await read(db, 'photos', photoId);
    if (earlier && (earlier.ownerId !== caller.id || earlier.target.kind !== target.kind))
      throw new Refusal('not_yours');
    if (earlier) return earlier;
    const fresh = newPhoto(photoId, caller.id, target, clock.now());
    await assertMayUpload(services, caller, fresh);
    await spend(services, caller.id, target.kind === 'portfolio' ? 'profilePhotos' : 'photos');
    await ref.create(fresh);
    await assertWithinRun(services, fresh);
    return fresh;
  });
  if (photo.stored) return;

  const storageKey = await media.put(photo.storageKey, bytes, 'image/jpeg');
  try {
    await ref.update({ storageKey, stored: true });
  } catch (error) {
    // The photo can have been removed while its bytes were on their way.
    if (!(await ref.get()).exists) await media.remove(storageKey);
    else throw error;
  }
};
