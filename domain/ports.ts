import { z } from 'zod';
import { type Device, ROLES } from './account';
import { day } from './fields';
import { reference } from './stored';
import type { Instant } from './time';

export interface Clock {
  now(): Instant;
}

/** Each is an Android channel and an iOS interruption level, the loudest first. */
export const LOUDNESSES = ['urgent', 'normal', 'quiet'] as const;
export type Loudness = (typeof LOUDNESSES)[number];

export type PushToken = Pick<Device, 'token' | 'platform'>;

/** What a tap on a push needs. It names things and holds no state, so the app reads the truth afresh. */
export const pushLink = z.object({
  userId: reference,
  role: z.enum(ROLES),
  inboxId: reference.optional(),
  // What to open. With none of these, it is the inbox.
  cleaningId: reference.optional(),
  date: day.optional(),
  threadId: reference.optional(),
  accommodationId: reference.optional(),
  postingId: reference.optional(),
  offerId: reference.optional(),
});
export type PushLink = z.output<typeof pushLink>;

export interface PushData extends PushLink {
  device: PushToken;
  /** Pushes with one key replace each other in the tray. */
  collapseKey: string;
  expiresAt: Instant | null;
  loudness: Loudness;
}

export type PushResult = 'sent' | 'dead_token';

/** The gateway took no push, or with `unanswered` did not say whether it had. It is no fault of the push. */
export class GatewayOutage extends Error {
  constructor(
    cause: string,
    readonly details: { retryAt?: Instant; unanswered?: boolean } = {},
  ) {
    super(`The push gateway ${cause}`);
  }
}

/** The phone implements `register`, and the server the rest. */
export interface PushSender {
  /** This device's token, or null where it cannot have one. */
  register(userId: string): Promise<PushToken | null>;
  /** Sends to one of the user's devices. Rejects with a `GatewayOutage`, or with anything else when the push itself failed. */
  send(userId: string, title: string, body: string, data: PushData): Promise<PushResult>;
  /** Rejects with a `GatewayOutage` while pushes could not be sent. */
  probe(): Promise<void>;
}

export interface MediaStore {
  /** Returns the storage key. Putting a key again replaces its bytes. */
  put(key: string, bytes: Uint8Array<ArrayBuffer>, contentType: string): Promise<string>;
  /** A link that works for `LINK_LIFETIME`. */
  urlFor(storageKey: string): Promise<string>;
  /** Removing what is not there succeeds. */
  remove(storageKey: string): Promise<void>;
}
