import { z } from 'zod';
import { day, id } from './fields';
import { instant, orNull, reference } from './stored';
import { MINUTE } from './time';

const LONG_EDGE = 1600;
/** The largest original that the app will open. */
export const MAX_ORIGINAL_BYTES = 40 * 1024 * 1024;
/** The largest resized photo that the server will store. */
export const MAX_PHOTO_BYTES = 4 * 1024 * 1024;
export const LINK_LIFETIME = 15 * MINUTE;
export const MAX_LINKS_PER_CALL = 50;

export const RUN_PHOTO_KINDS = ['before', 'after'] as const;
export type RunPhotoKind = (typeof RUN_PHOTO_KINDS)[number];

/** What a photo is uploaded for, which decides who may ever see it. */
export const photoTarget = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(RUN_PHOTO_KINDS), cleaningId: id, date: day }),
  z.object({ kind: z.literal('chat'), threadId: z.string().regex(/^[A-Za-z0-9][\w-]{0,128}$/) }),
  z.object({ kind: z.literal('portfolio') }),
]);
export type PhotoTarget = z.output<typeof photoTarget>;

/** The server's record of an upload. */
export const photoSchema = z.object({
  id: reference,
  /** Null on a report's photo once its manager is purged. */
  ownerId: reference.nullable(),
  target: photoTarget,
  storageKey: z.string(),
  /** False until the bytes are in the store. */
  stored: z.boolean(),
  uploadedAt: instant,
  /** When to look whether anything shows it. Null once something does for good. */
  checkAt: orNull(instant),
});
export type Photo = z.output<typeof photoSchema>;

export interface Size {
  width: number;
  height: number;
}

/** Never enlarges. */
export function fitLongEdge({ width, height }: Size): Size {
  const scale = Math.min(1, LONG_EDGE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
