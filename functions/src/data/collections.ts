import type {
  CollectionReference,
  DocumentSnapshot,
  Firestore,
  Query,
  QueryDocumentSnapshot,
  Timestamp,
  WriteBatch,
} from 'firebase-admin/firestore';
import type { AccessLedger } from '@domain/access';
import type { ThreadHead } from '@domain/chat';
import { unique } from '@domain/lists';
import type { Documents } from '@domain/documents';
import type { Photo } from '@domain/photo';
import type { Instant } from '@domain/time';

/** The server's own record of an accommodation. Every change to its cleanings rewrites it, which puts them in order. */
export interface ScheduleState {
  revision: number;
  nextCheckAt: Instant | null;
  access: AccessLedger;
  /** Everyone who holds an open cleaning here. The security rules read this. */
  managerIds: string[];
  thread: ThreadHead;
}

interface ServerDocuments extends Documents {
  schedules: ScheduleState;
  photos: Photo;
  reminderTicks: { scannedAt: Instant };
  settlementSecrets: { accountNumber: string };
}

type Name = keyof ServerDocuments;

export type Write = (batch: WriteBatch) => void;

/** A document as it was read. A write made on condition of its `version` fails if it has changed since. */
export interface Versioned<T> {
  value: T;
  version: Timestamp;
}

export const table = <N extends Name>(db: Firestore, name: N): CollectionReference<ServerDocuments[N]> =>
  db.collection(name) as CollectionReference<ServerDocuments[N]>;

function versioned<T>(snapshot: DocumentSnapshot<T>): Versioned<T> | undefined {
  const value = snapshot.data();
  return value && snapshot.updateTime ? { value, version: snapshot.updateTime } : undefined;
}

export const readVersioned = async <N extends Name>(
  db: Firestore,
  name: N,
  id: string,
): Promise<Versioned<ServerDocuments[N]> | undefined> => versioned(await table(db, name).doc(id).get());

export const read = async <N extends Name>(
  db: Firestore,
  name: N,
  id: string,
): Promise<ServerDocuments[N] | undefined> => (await readVersioned(db, name, id))?.value;

/** The documents that exist among `ids`, in one round trip. */
export async function readMany<N extends Name>(
  db: Firestore,
  name: N,
  ids: string[],
): Promise<Map<string, Versioned<ServerDocuments[N]>>> {
  const found = new Map<string, Versioned<ServerDocuments[N]>>();
  if (ids.length === 0) return found;
  const collection = table(db, name);
  for (const snapshot of await db.getAll(...unique(ids).map((id) => collection.doc(id)))) {
    const document = versioned(snapshot as DocumentSnapshot<ServerDocuments[N]>);
    if (document) found.set(snapshot.id, document);
  }
  return found;
}

export const readAll = async <T>(query: Query<T>): Promise<T[]> =>
  (await query.get()).docs.map((doc) => doc.data());

export const PAGE_SIZE = 200;

export async function* pages<T>(query: Query<T>): AsyncGenerator<QueryDocumentSnapshot<T>[]> {
  let next = query.limit(PAGE_SIZE);
  for (;;) {
    const { docs } = await next.get();
    if (docs.length > 0) yield docs;
    if (docs.length < PAGE_SIZE) return;
    next = query.startAfter(docs.at(-1)).limit(PAGE_SIZE);
  }
}

export async function* each<T>(query: Query<T>): AsyncGenerator<QueryDocumentSnapshot<T>> {
  for await (const page of pages(query)) yield* page;
}
