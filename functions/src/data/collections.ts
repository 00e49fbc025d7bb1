import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  FirestoreDataConverter,
  Query,
  QueryDocumentSnapshot,
  Timestamp,
  WriteBatch,
} from 'firebase-admin/firestore';
import { collectionPath } from '@domain/documents';
import { present, unique } from '@domain/lists';
import { SCHEMAS, type TableName, type Tables } from './schemas';
import { passOver, UnreadableDocument } from './unreadable';

export type Write = (batch: WriteBatch) => void;

/** A document as it was read. A write made on condition of its `version` fails if it has changed since. */
export interface Versioned<T> {
  value: T;
  version: Timestamp;
}

export interface Found<T> extends Versioned<T> {
  ref: DocumentReference<T>;
}

export function parseStored<N extends TableName>(name: N, path: string, data: unknown): Tables[N] {
  const result = SCHEMAS[name].safeParse(data);
  if (!result.success) throw new UnreadableDocument(path, result.error);
  return result.data;
}

const converterOf = <N extends TableName>(name: N): FirestoreDataConverter<Tables[N]> => ({
  toFirestore: (value) => value as DocumentData,
  fromFirestore: (snapshot) => parseStored(name, snapshot.ref.path, snapshot.data()),
});

export const table = <N extends TableName>(
  db: Firestore,
  name: N,
  parentId?: string,
): CollectionReference<Tables[N]> =>
  db.collection(collectionPath(name, parentId)).withConverter(converterOf(name));

function found<T>(snapshot: DocumentSnapshot<T>): Found<T> | undefined {
  const value = snapshot.data();
  return value && snapshot.updateTime
    ? { value, version: snapshot.updateTime, ref: snapshot.ref }
    : undefined;
}

/** Those that exist and fit their schema. */
export function readable<T>(snapshots: DocumentSnapshot<T>[]): Found<T>[] {
  return present(
    snapshots.map((snapshot) => {
      try {
        return found(snapshot);
      } catch (error) {
        return passOver(error);
      }
    }),
  );
}

/** Rejects for an unreadable document, which must not be taken for a missing one. */
export const readVersioned = async <N extends TableName>(
  db: Firestore,
  name: N,
  id: string,
): Promise<Found<Tables[N]> | undefined> => found(await table(db, name).doc(id).get());

export const read = async <N extends TableName>(
  db: Firestore,
  name: N,
  id: string,
): Promise<Tables[N] | undefined> => (await readVersioned(db, name, id))?.value;

/** Documents by id, with the ids of those that exist and cannot be read. */
export type ById<T> = Map<string, Found<T>> & { unreadable: string[] };

/** The documents among `ids`, in one round trip. */
export async function readMany<N extends TableName>(
  db: Firestore,
  name: N,
  ids: string[],
): Promise<ById<Tables[N]>> {
  const collection = table(db, name);
  const refs = unique(ids).map((id) => collection.doc(id));
  const snapshots = (refs.length > 0 ? await db.getAll(...refs) : []) as DocumentSnapshot<Tables[N]>[];
  const byId = new Map(readable(snapshots).map((document) => [document.ref.id, document]));
  return Object.assign(byId, {
    unreadable: snapshots.filter(({ exists, id }) => exists && !byId.has(id)).map(({ id }) => id),
  });
}

export const readAll = async <T>(query: Query<T>): Promise<T[]> =>
  readable((await query.get()).docs).map(({ value }) => value);

export const MAX_IN_FILTER = 30;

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

export async function* each<T>(query: Query<T>): AsyncGenerator<Found<T>> {
  for await (const page of pages(query)) yield* readable(page);
}
