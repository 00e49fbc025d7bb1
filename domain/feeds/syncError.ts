import type { Instant } from '../time';

export const SYNC_ERRORS = [
  'unreachable',
  'private_address',
  'link_rejected',
  'server_error',
  'timed_out',
  'too_large',
  'not_a_calendar',
  'cut_off',
  'unreadable_dates',
  'too_many_stays',
  'too_complex',
  'postponed',
  'suddenly_empty',
] as const;
export type SyncError = (typeof SYNC_ERRORS)[number];

/** A sync that must change nothing. Its message never holds the feed's URL or text. */
export class SyncFailure extends Error {
  /** `retryAt` is when the platform asked to be tried again. */
  constructor(
    readonly reason: SyncError,
    readonly retryAt?: Instant,
  ) {
    super(reason);
    this.name = 'SyncFailure';
  }
}
