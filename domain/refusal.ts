/** Every reason for which the server turns a request down. The app has a sentence for each. */
export const REFUSAL_REASONS = [
  'upgrading',
  'signed_out',
  'account_deleted',
  'wrong_role',
  'not_yours',
  'invalid_input',
  'hourly_limit',
  'daily_limit',
  'cancelled',
  'moved',
  'reassigned',
  'request_expired',

  'already_started',
  'not_accepted',
  'not_started',
  'already_done',
  'already_offered',
  'past_date',
  'too_far_ahead',
  'too_many_cleanings',
  'follows_stay',
  'no_backup',
  'archived',
  'no_feed',
  'feed_exists',
  'too_many_feeds',
  'manager_unavailable',
  'too_early',
  'needs_before_photo',
  'needs_after_photo',
  'needs_answers',
  'too_many_photos',
  'photo_missing',
  'photo_broken',
  'photo_too_large',
  'posting_closed',
  'left_thread',
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

/** A request that was understood and turned down. Sending it again unchanged will not help. */
export class Refusal extends Error {
  /** `stepId` names the step of a run that was turned down. */
  constructor(
    readonly reason: RefusalReason,
    readonly stepId: string | null = null,
  ) {
    super(reason);
    this.name = 'Refusal';
  }
}
