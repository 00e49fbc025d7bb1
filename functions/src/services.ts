import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { OutboxEntry } from '@domain/notices/outbox';
import type { Clock, MediaStore, PushSender } from '@domain/ports';
import type { Versioned } from './data/collections';

/** What an entry point hands to the functions. */
export interface Services {
  db: Firestore;
  auth: Auth;
  clock: Clock;
  push: Omit<PushSender, 'register'>;
  media: MediaStore;
  /** Rejects with a `SyncFailure`. */
  downloadFeed(url: string): Promise<string>;
  /** 32 bytes. */
  encryptionKey: Buffer;
}

/** One action, job or trigger as it runs. */
export interface Work extends Services {
  /** The notices that it has saved. They are pushed together when it ends. */
  outgoing: Versioned<OutboxEntry>[];
}
