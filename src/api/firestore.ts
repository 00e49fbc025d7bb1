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
  runTransaction,
  type Transaction,
  where,
  type WhereFilterOp,
} from 'firebase/firestore';
import pTimeout from 'p-timeout';
import type { z } from 'zod';
import { collectionPath, type Documents, DOCUMENTS } from '@domain/documents';
import { present } from '@domain/lists';
import { RELEASE_ID } from '@domain/release';
import { SECOND } from '@domain/time';
import { services, type Stop } from '@/config/services';
import type { Source } from '@/store/live';
import { LocalProblem } from './problems';

export const ref = (path: string, id: string): DocumentReference => doc(services().firebase.db, path, id);

const PATIENCE = 15 * SECOND;

export const withinPatience = <T>(request: Promise<T>): Promise<T> =>
  pTimeout(request, { milliseconds: PATIENCE });

/**
 * Saves all or nothing. Unlike a batch, a transaction is not kept to be sent later. It begins with a read, so that
 * over a line that hangs nothing is on its way by the time that the user is told so.
 */
export async function write(fill: (transaction: Transaction) => unknown): Promise<void> {
  let isOver = false;
  const attempt = runTransaction(
    services().firebase.db,
    async (transaction) => {
      await transaction.get(ref('release', RELEASE_ID));
      await fill(transaction);
      if (isOver) throw new LocalProblem('timed_out');
    },
    { maxAttempts: 1 },
  );
  await withinPatience(attempt).finally(() => (isOver = true));
}

const WITH_METADATA = { includeMetadataChanges: true };

/** Passes on only what the server has confirmed: offline, Firestore reports an empty result as if it were the answer. */
function observer<Snapshot extends DocumentSnapshot | QuerySnapshot, T>(
  read: (snapshot: Snapshot) => T,
  ...[next, fail]: Parameters<Source<T>['listen']>
): { next(snapshot: Snapshot): void; error(error: FirestoreError): void } {
  return {
    next: (snapshot) =>
      snapshot.metadata.fromCache || snapshot.metadata.hasPendingWrites ? undefined : next(read(snapshot)),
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
    restore: (kept) => SCHEMAS[name].nullable().parse(kept),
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
    restore: (kept) => SCHEMAS[name].array().parse(kept),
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
  restore: (kept) => convert(source.restore(kept)),
  listen: (next, fail) => source.listen((value) => next(convert(value)), fail),
});

/** The lists of several sources end to end, once all have answered. */
export const joinSources = <T>(sources: Source<T[]>[]): Source<T[]> => ({
  key: sources.map(({ key }) => key).join(),
  restore: (kept) => sources[0]?.restore(kept) ?? [],
  listen(next, fail) {
    const lists: (T[] | undefined)[] = sources.map(() => undefined);
    const stops = sources.map((source, index) =>
      source.listen((list) => {
        lists[index] = list;
        if (lists.every(Boolean)) next(present(lists).flat());
      }, fail),
    );
    return () => stops.forEach((stop) => stop());
  },
});

/** What a source holds on the server now. */
export async function readOnce<T>(source: Source<T>): Promise<T> {
  let stop: Stop | undefined;
  try {
    return await withinPatience(new Promise<T>((resolve, reject) => (stop = source.listen(resolve, reject))));
  } finally {
    stop?.();
  }
}
