import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Clock, MediaStore, PushSender, PushToken } from '@domain/ports';

export type TokenLookup = (userId: string) => PushToken | null;

/** What an entry point hands to the functions. */
export interface Services {
  db: Firestore;
  auth: Auth;
  clock: Clock;
  /** A sender for one round of pushes, over the tokens that the round has just read. */
  pushSender(tokenOf: TokenLookup): Pick<PushSender, 'send'>;
  media: MediaStore;
  /** Rejects with a `SyncFailure`. */
  downloadFeed(url: string): Promise<string>;
  /** 32 bytes. */
  encryptionKey: Buffer;
}
