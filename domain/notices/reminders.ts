import { type Cleaning, isNotStarted } from '../cleaning';
import { addDays, DAY, type Day, dayOf, type Instant, instantOf } from '../time';
import {
  type CleaningFacts,
  type Delivery,
  type OutboxEntry,
  type Recipient,
  REMINDER_KINDS,
  type ReminderKind,
  type SkipReason,
} from './outbox';

const TICKS = {
  day_before: { time: '18:00', daysAhead: 1 },
  day_of: { time: '08:00', daysAhead: 0 },
} as const;

export const reminderId = (cleaningId: string, kind: ReminderKind): string => `${cleaningId}_${kind}`;

export const reminderTime = (kind: ReminderKind, date: Day): Instant =>
  instantOf(date, TICKS[kind].time) - TICKS[kind].daysAhead * DAY;

export const reminderExpiry = (kind: ReminderKind, { date, windowEnd }: CleaningFacts): Instant =>
  instantOf(date, kind === 'day_of' ? windowEnd : '00:00');

export interface Tick {
  kind: ReminderKind;
  /** The date of the cleanings that it covers. */
  date: Day;
}

/** Today's ticks whose time has come. */
export const ticksDue = (now: Instant): Tick[] =>
  REMINDER_KINDS.map((kind) => ({ kind, date: addDays(dayOf(now), TICKS[kind].daysAhead) })).filter(
    ({ kind, date }) => reminderTime(kind, date) <= now,
  );

/** Whether the cleaning got its date after this reminder's time, so that a notice went at once instead. */
export const cameAfter = (kind: ReminderKind, cleaning: Cleaning): boolean =>
  cleaning.scheduledAt > reminderTime(kind, cleaning.date);

const SKIP_IN: Partial<Record<Cleaning['status'], SkipReason>> = {
  cancelled: 'cancelled',
  in_progress: 'started',
  done: 'done',
};

/** Who is owed this reminder now. A host who is their own manager is told once, as the manager. */
export function reminderRecipients(kind: ReminderKind, cleaning: Cleaning, now: Instant): Recipient[] {
  if (!isNotStarted(cleaning) || cameAfter(kind, cleaning) || now >= reminderExpiry(kind, cleaning))
    return [];
  const { hostId, managerId } = cleaning;
  const recipients: Recipient[] = [];
  if (hostId && hostId !== managerId) recipients.push({ userId: hostId, role: 'host', kind });
  if (managerId) recipients.push({ userId: managerId, role: 'manager', kind });
  return recipients;
}

/** Why a reminder or request, recorded when the cleaning was `then`, must not be sent now. */
export function staleReason(
  { kind, role, userId }: Recipient,
  then: CleaningFacts,
  cleaning: Cleaning | undefined,
  now: Instant,
): SkipReason | null {
  if (!cleaning) return 'cancelled';
  const ended = SKIP_IN[cleaning.status];
  if (ended) return ended;
  if (cleaning.date !== then.date) return 'moved';
  const isOff = role === 'manager' && cleaning.managerId !== userId;
  if (kind === 'day_before' || kind === 'day_of') {
    if (isOff && cleaning.hostId !== userId) return 'off_cleaning';
    return now >= reminderExpiry(kind, cleaning) ? 'expired' : null;
  }
  if (isOff) return 'off_cleaning';
  if (cleaning.requestedAt !== then.requestedAt) return 'superseded';
  return cleaning.status === 'accepted' ? 'answered' : null;
}

export type ReminderStatus =
  | { state: 'scheduled' | 'opened' | Exclude<Delivery['state'], 'skipped'>; at: Instant }
  | { state: 'skipped'; reason: SkipReason };

/** What has become of one person's reminder, or what will. `entry` is the stored `Reminder`, if there is one. */
export function reminderStatus(
  kind: ReminderKind,
  cleaning: Cleaning,
  entry: OutboxEntry | null,
  userId: string,
  now: Instant,
): ReminderStatus {
  const current = entry?.subject.cleaning?.date === cleaning.date ? entry : null;
  const delivery = current?.deliveries[userId];
  if (delivery) {
    if (delivery.openedAt !== null) return { state: 'opened', at: delivery.openedAt };
    if (delivery.state !== 'skipped') return { state: delivery.state, at: delivery.changedAt };
  }
  const at = reminderTime(kind, cleaning.date);
  const askedLater = userId !== cleaning.hostId && (cleaning.requestedAt ?? 0) > at;
  const reason =
    delivery?.skipReason ??
    (cameAfter(kind, cleaning) ? 'short_notice' : null) ??
    (askedLater ? 'asked_later' : null) ??
    SKIP_IN[cleaning.status] ??
    (now >= reminderExpiry(kind, cleaning) ? 'expired' : null);
  return reason ? { state: 'skipped', reason } : { state: 'scheduled', at };
}
