import { FirebaseError } from 'firebase/app';
import { TimeoutError } from 'p-timeout';
import { Refusal, type RefusalReason } from '@domain/refusal';
import { onlineNow } from '@/store/connection';

const BY_CODE = {
  'auth/invalid-credential': 'wrong_login',
  'auth/wrong-password': 'wrong_login',
  'auth/user-not-found': 'wrong_login',
  'auth/invalid-email': 'wrong_login',
  'auth/email-already-in-use': 'email_taken',
  'auth/account-exists-with-different-credential': 'email_taken',
  'auth/weak-password': 'weak_password',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/user-disabled': 'account_deleted',
  'auth/too-many-requests': 'too_many_tries',
  'auth/network-request-failed': 'offline',
  'functions/deadline-exceeded': 'timed_out',
  'permission-denied': 'not_yours',
  unavailable: 'offline',
} as const;

export type Problem =
  RefusalReason | (typeof BY_CODE)[keyof typeof BY_CODE] | 'no_location' | 'too_many_places' | 'unknown';

/** A failure that the phone finds by itself. */
export class LocalProblem extends Error {
  constructor(readonly problem: Problem) {
    super(problem);
  }
}

export function problemOf(error: unknown): Problem {
  if (error instanceof Refusal) return error.reason;
  if (error instanceof LocalProblem) return error.problem;
  if (error instanceof TimeoutError) return 'timed_out';
  const known: Partial<Record<string, Problem>> = BY_CODE;
  return (error instanceof FirebaseError && known[error.code]) || (onlineNow() ? 'unknown' : 'offline');
}
