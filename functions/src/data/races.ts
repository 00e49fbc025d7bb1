import {
  type DocumentData,
  type DocumentReference,
  GrpcStatus,
  type Timestamp,
} from 'firebase-admin/firestore';
import pRetry from 'p-retry';
import type { Write } from './collections';

const LOST_RACE: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
  GrpcStatus.NOT_FOUND,
];

export const isLostRace = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && LOST_RACE.includes(error.code);

/**
 * Runs a read-then-commit again whenever another writer got in between. Unlike a transaction it holds no
 * lock, so a worker that dies midway blocks nobody.
 */
export const retryLostRaces = <T>(attempt: () => Promise<T>): Promise<T> =>
  pRetry(attempt, {
    retries: 12,
    minTimeout: 10,
    maxTimeout: 1000,
    randomize: true,
    shouldRetry: ({ error }) => isLostRace(error),
  });

/** Saves a document only if it is still at `version`, or still absent when there is none. */
export const saveIfUnchanged =
  <T extends DocumentData>(ref: DocumentReference<T>, value: T, version: Timestamp | undefined): Write =>
  (batch) => {
    if (version) batch.update<T, DocumentData>(ref, value, { lastUpdateTime: version });
    else batch.create(ref, value);
  };
