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
  'suddenly_empty',
] as const;
export type SyncError = (typeof SYNC_ERRORS)[number];

/** A sync that must change nothing. Its message never holds the feed's URL or text. */
export class SyncFailure extends Error {
  constructor(readonly reason: SyncError) {
    super(reason);
    this.name = 'SyncFailure';
  }
}
