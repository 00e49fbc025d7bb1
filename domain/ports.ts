import type { PUSH_PLATFORMS, Role } from './account';
import type { Instant } from './time';

export interface Clock {
  now(): Instant;
}

export const ANDROID_CHANNEL = 'cleanings';

export interface PushToken {
  token: string;
  platform: (typeof PUSH_PLATFORMS)[number];
}

/** What a tap on a push needs. It names things and holds no state, so the app reads the truth afresh. */
export interface PushLink {
  userId: string;
  role: Role;
  inboxId: string;
  cleaningId: string | null;
}

export interface PushData extends PushLink {
  /** Pushes with one key replace each other in the tray. */
  collapseKey: string;
  expiresAt: Instant | null;
}

export type PushResult = 'sent' | 'no_device' | 'dead_token';

/** The phone implements `register` and the server implements `send`. */
export interface PushSender {
  /** This device's token, or null where it cannot have one. */
  register(userId: string): Promise<PushToken | null>;
  /** Rejects when the attempt failed and another is worth making. */
  send(userId: string, title: string, body: string, data: PushData): Promise<PushResult>;
}

export interface MediaStore {
  /** Returns the storage key. Putting a key again replaces its bytes. */
  put(key: string, bytes: Uint8Array<ArrayBuffer>, contentType: string): Promise<string>;
  /** A link that works for `LINK_LIFETIME`. */
  urlFor(storageKey: string): Promise<string>;
  /** Removing what is not there succeeds. */
  remove(storageKey: string): Promise<void>;
}
