import {
  collection,
  doc,
  type DocumentReference,
  type DocumentSnapshot,
  type FirestoreError,
  limit,
  onSnapshot,
  orderBy,
  type OrderByDirection,
  query,
  type QuerySnapshot,
  where,
  type WhereFilterOp,
  writeBatch,
  type WriteBatch,
} from 'firebase/firestore';
import pTimeout from 'p-timeout';
import type { z } from 'zod';
import { collectionPath, type Documents, DOCUMENTS } from '@domain/documents';
import { present } from '@domain/lists';
import { SECOND } from '@domain/time';
import { services, type Stop } from '@/config/services';
import { onlineNow } from '@/store/connection';
import type { Source } from '@/store/live';
import { LocalProblem } from './problems';

export const ref = (path: string, id: string): DocumentReference => doc(services().firebase.db, path, id);

export const withinPatience = <T>(request: Promise<T>): Promise<T> =>
  pTimeout(request, { milliseconds: 15 * SECOND });

/** Saves in one atomic batch. Offline, Firestore would hold the batch in memory and never answer, so it is refused. */
export async function write(fill: (batch: WriteBatch) => unknown): Promise<void> {
  if (!onlineNow()) throw new LocalProblem('offline');
  const batch = writeBatch(services().firebase.db);
  fill(batch);
  await withinPatience(batch.commit());
}

const WITH_METADATA = { includeMetadataChanges: true };

/** Passes on only what the server has confirmed: offline, Firestore reports an empty result as if it were the answer. */
function observer<Snapshot extends DocumentSnapshot | QuerySnapshot, T>(
  read: (snapshot: Snapshot) => T,
  ...[next, fail]: Parameters<Source<T>['listen']>
): { next(snapshot: Snapshot): void; error(error: FirestoreError): void } {
  return {
    next: (snapshot) => (snapshot.metadata.fromCache ? undefined : next(read(snapshot))),
    error: ({ code }) => fail(code === 'permission-denied' ? 'denied' : 'broken'),
  };
}

const SCHEMAS: { [Name in keyof Documents]: z.ZodType<Documents[Name]> } = DOCUMENTS;

/** Null for a document that is missing or unreadable, so that a bad one takes no list down with it. */
const parse = <Name extends keyof Documents>(
  name: Name,
  snapshot: DocumentSnapshot,
): Documents[Name] | null => SCHEMAS[name].safeParse(snapshot.data()).data ?? null;

/** Null while the document does not exist. */
export function documentSource<Name extends keyof Documents>(
  name: Name,
  id: string,
): Source<Documents[Name] | null> {
  const read = (snapshot: DocumentSnapshot): Documents[Name] | null => parse(name, snapshot);
  return {
    key: `${name}/${id}`,
    listen: (...handlers) => onSnapshot(ref(name, id), WITH_METADATA, observer(read, ...handlers)),
  };
}

export type Filter = [field: string, operator: WhereFilterOp, value: unknown];

export interface Selection {
  /** The document that the collection lies under, if it lies under one. */
  parentId?: string;
  filters?: Filter[];
  order?: [field: string, direction?: OrderByDirection];
  max?: number;
}

export function listSource<Name extends keyof Documents>(
  name: Name,
  { parentId, ...selection }: Selection,
): Source<Documents[Name][]> {
  const { filters = [], order, max } = selection;
  const path = collectionPath(name, parentId);
  const read = (snapshot: QuerySnapshot): Documents[Name][] =>
    present(snapshot.docs.map((document) => parse(name, document)));
  return {
    key: `${path}?${JSON.stringify(selection)}`,
    listen(...handlers) {
      const selected = query(
        collection(services().firebase.db, path),
        ...filters.map((filter) => where(...filter)),
        ...(order ? [orderBy(...order)] : []),
        ...(max ? [limit(max)] : []),
      );
      return onSnapshot(selected, WITH_METADATA, observer(read, ...handlers));
    },
  };
}

export const mapSource = <From, To>(source: Source<From>, convert: (value: From) => To): Source<To> => ({
  key: source.key,
  listen: (next, fail) => source.listen((value) => next(convert(value)), fail),
});

/** Reports whether the server is answering, by whether a document that is listened to anyway is in step with it. */
export const watchReachable = (userId: string, report: (reachable: boolean) => void): (() => void) =>
  onSnapshot(
    ref('users', userId),
    WITH_METADATA,
    ({ metadata }) => report(!metadata.fromCache),
    () => report(true),
  );

/** What a source holds on the server now. */
export async function readOnce<T>(source: Source<T>): Promise<T> {
  let stop: Stop | undefined;
  try {
    return await withinPatience(new Promise<T>((resolve, reject) => (stop = source.listen(resolve, reject))));
  } finally {
    stop?.();
  }
}
