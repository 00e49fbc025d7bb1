export const REMINDER_KINDS = ['day_before', 'day_of'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** What tells a host that a cleaning is at risk. */
const ALERTS = [
  'unassigned',
  'unanswered',
  'window_open',
  'handed_back',
  'manager_left',
  'no_start',
  'backup_declined',
  'overdue',
] as const;

/** What tells a manager that a cleaning is not hers any more. */
const PARTINGS = ['taken_off', 'ran_out', 'taken', 'replaced', 'withdrawn'] as const;

export const NOTICE_KINDS = [
  ...REMINDER_KINDS,
  ...ALERTS,
  ...PARTINGS,
  'request',
  'nudge',
  'short_notice',
  'moved',
  'window_changed',
  'note_changed',
  'cancelled',
  'covered',
  'started',
  'finished',
  'marked_done',
  'host_left',
  'message',
  'calendar_down',
  'calendar_still_down',
  'hidden_checkout',
  'applied',
  'chosen',
  'not_chosen',
  'manager_stopped',
  'run_offered',
  'run_taken',
  'run_left',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export const isReminder = (kind: NoticeKind): kind is ReminderKind =>
  kind === 'day_before' || kind === 'day_of';

export const isAlert = (kind: NoticeKind): boolean => ALERTS.some((alert) => alert === kind);

export const isParting = (kind: NoticeKind): boolean => PARTINGS.some((parting) => parting === kind);

export const SKIP_REASONS = [
  'cancelled',
  'moved',
  'started',
  'done',
  'off_cleaning',
  'answered',
  'expired',
  'superseded',
  'short_notice',
  'asked_later',
  'seen',
  'gone',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];
