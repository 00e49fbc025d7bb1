import { randomUUID } from 'expo-crypto';
import * as ImagePicker from 'expo-image-picker';
import { z } from 'zod';
import { cleaningSchema } from '@domain/cleaning';
import { RUN_PHOTO_KINDS } from '@domain/photo';
import { load, remove, save } from '@/features/offline/storage';
import { queue } from '@/features/queue';
import { takeStep } from '@/features/run/useRun';
import { currentUser } from '@/store/session';
import { photoFiles } from './files';
import { type PhotoOrigin, pick, shrink } from './pick';

/** What a photo is being taken for. */
const purposeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('run'),
    cleaning: cleaningSchema,
    kind: z.enum(RUN_PHOTO_KINDS),
    zone: z.string().nullable(),
  }),
  z.object({ type: z.literal('chat'), threadId: z.string() }),
  z.object({ type: z.literal('replacement'), photoId: z.string() }),
]);
type Purpose = z.output<typeof purposeSchema>;

export const captureKey = (userId: string): string => `${userId}/capture`;

async function hand(base64: string, purpose: Purpose): Promise<void> {
  const photoId = purpose.type === 'replacement' ? purpose.photoId : randomUUID();
  await photoFiles.write(photoId, base64);
  if (purpose.type === 'chat') queue.say(purpose.threadId, { photoId });
  else if (purpose.type === 'replacement') queue.retry({ id: photoId });
  else if (!takeStep(purpose.cleaning, { type: 'photo', photoId, kind: purpose.kind, zone: purpose.zone }))
    await photoFiles.remove(photoId);
}

/** Has the user take or pick a photo, and queues it. Its purpose is saved first, because Android may kill the app behind the camera. */
export async function capture(origin: PhotoOrigin, purpose: Purpose): Promise<void> {
  const key = captureKey(currentUser().id);
  await save(key, purpose);
  try {
    const base64 = await pick(origin);
    if (base64) await hand(base64, purpose);
  } finally {
    await remove(key);
  }
}

/** Queues the photo that was being taken when the app was killed. */
export async function resumeCapture(userId: string): Promise<void> {
  const purpose = await load(captureKey(userId), purposeSchema.parse);
  if (!purpose) return;
  const result = await ImagePicker.getPendingResultAsync();
  const asset = result && 'assets' in result && result.assets?.[0];
  if (asset) await hand(await shrink(asset), purpose);
  await remove(captureKey(userId));
}
