import type { NoticeSwitch, Role } from '../account';
import type { Cleaning } from '../cleaning';
import { present, unique } from '../lists';
import type { SyncDoubt } from '../schedule';
import { type Day, type Instant, MINUTE } from '../time';

export const REMINDER_KINDS = ['day_before', 'day_of'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export type NoticeKind =
  | ReminderKind
  | 'request'
  | 'short_notice'
  | 'unassigned'
  | 'moved'
  | 'cancelled'
  | 'taken_off'
  | 'started'
  | 'finished'
  | 'chosen';

export const isReminder = (kind: NoticeKind): kind is ReminderKind =>
  kind === 'day_before' || kind === 'day_of';

export const switchFor = (kind: NoticeKind): NoticeSwitch => (isReminder(kind) ? kind : 'other');

/** All that a notice may say about a cleaning. The note stays out, because hosts put door codes in it. */
const FACTS = [
  'id',
  'accommodationId',
  'date',
  'windowStart',
  'windowEnd',
  'status',
  'unassignedReason',
  'managerId',
  'managerName',
  'requestedAt',
] as const;
export type CleaningFacts = Pick<Cleaning, (typeof FACTS)[number]>;

export interface Subject {
  hostId: string | null;
  placeName: string | null;
  cleaning: CleaningFacts | null;
  /** The date that the cleaning had before this change moved it. */
  movedFrom: Day | null;
  doubt: SyncDoubt | null;
}

export interface Recipient {
  userId: string;
  role: Role;
  kind: NoticeKind;
}

export type SkipReason =
  | 'cancelled'
  | 'moved'
  | 'started'
  | 'done'
  | 'off_cleaning'
  | 'answered'
  | 'expired'
  | 'superseded'
  | 'short_notice'
  | 'asked_later';

export interface Delivery extends Recipient {
  state: 'pending' | 'retrying' | 'sent' | 'failed' | 'no_device' | 'muted' | 'skipped';
  skipReason: SkipReason | null;
  failures: number;
  /** When to try next, or null once the state is final. */
  dueAt: Instant | null;
  changedAt: Instant;
  openedAt: Instant | null;
}

/** One event and its delivery to each person. A `Reminder` is the entry whose id is cleaning plus kind. */
export interface OutboxEntry {
  id: string;
  subject: Subject;
  deliveries: Record<string, Delivery>;
  /** Everyone it names or goes to, so that a purge can find it. */
  people: string[];
  createdAt: Instant;
  /** When the sweep should pick it up: the end of its lease, or its earliest due delivery. */
  dueAt: Instant | null;
  leaseId: string | null;
}

export interface InboxRow extends Recipient {
  id: string;
  entryId: string;
  subject: Subject;
  createdAt: Instant;
  openedAt: Instant | null;
}

export const subjectOf = (cleaning: Cleaning): Subject => ({
  hostId: cleaning.hostId,
  placeName: cleaning.placeName,
  cleaning: Object.fromEntries(FACTS.map((fact) => [fact, cleaning[fact]])) as CleaningFacts,
  movedFrom: null,
  doubt: null,
});

/** An outbox entry with the inbox rows that must be saved in the same commit. */
export interface Notice {
  entry: OutboxEntry;
  rows: InboxRow[];
}

export const inboxIdOf = ({ id, subject }: OutboxEntry, userId: string): string =>
  present([id, subject.cleaning?.date, userId]).join('_');

export function createNotice(id: string, subject: Subject, recipients: Recipient[], now: Instant): Notice {
  const pending = {
    state: 'pending',
    skipReason: null,
    failures: 0,
    dueAt: now,
    changedAt: now,
    openedAt: null,
  } as const;
  const userIds = recipients.map((recipient) => recipient.userId);
  const entry: OutboxEntry = {
    id,
    subject,
    deliveries: Object.fromEntries(
      recipients.map((recipient) => [recipient.userId, { ...recipient, ...pending }]),
    ),
    people: unique(present([...userIds, subject.hostId, subject.cleaning?.managerId])),
    createdAt: now,
    dueAt: now,
    leaseId: null,
  };
  const rows = recipients.map((recipient) => ({
    ...recipient,
    id: inboxIdOf(entry, recipient.userId),
    entryId: id,
    subject,
    createdAt: now,
    openedAt: null,
  }));
  return { entry, rows };
}

/** The wait before each of the three retries. */
const BACKOFF = [MINUTE, 2 * MINUTE, 4 * MINUTE];

export type Outcome =
  { state: 'sent' | 'no_device' | 'muted' | 'failed' } | { state: 'skipped'; skipReason: SkipReason };

export function afterAttempt(delivery: Delivery, outcome: Outcome, now: Instant): Delivery {
  const settled = { ...delivery, ...outcome, dueAt: null, changedAt: now };
  if (outcome.state !== 'failed') return settled;
  const wait = BACKOFF[delivery.failures];
  const failed = { ...settled, failures: delivery.failures + 1 };
  return wait === undefined ? failed : { ...failed, state: 'retrying', dueAt: now + wait };
}

export function earliestDue(deliveries: Record<string, Delivery>): Instant | null {
  const times = present(Object.values(deliveries).map((delivery) => delivery.dueAt));
  return times.length > 0 ? Math.min(...times) : null;
}
