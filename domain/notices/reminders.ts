import {
  askedAt,
  type Cleaning,
  closesAt,
  isNotStarted,
  managersOf,
  opensAt,
  type Status,
} from '../cleaning';
import { addDays, type Day, DAY, dayOf, HOUR, type Instant, instantOf } from '../time';
import { REMINDER_KINDS, type ReminderKind, type SkipReason } from './kinds';
import type { Delivery, OutboxEntry, Recipient } from './outbox';
import { type CleaningFacts, cleaningIn } from './subject';

const TICKS = {
  day_before: { time: '18:00', daysAhead: 1 },
  day_of: { time: '08:00', daysAhead: 0 },
} as const;

/** A window that starts before the day-of tick gets its reminder this long before it. */
export const EARLY_NOTICE = HOUR;

export const reminderId = (cleaningId: string, kind: ReminderKind): string => `${cleaningId}_${kind}`;

export const tickTime = (kind: ReminderKind, date: Day): Instant =>
  instantOf(date, TICKS[kind].time) - TICKS[kind].daysAhead * DAY;

export function reminderTime(kind: ReminderKind, cleaning: CleaningFacts): Instant {
  const [tick, start] = [tickTime(kind, cleaning.date), opensAt(cleaning)];
  return start < tick ? start - EARLY_NOTICE : tick;
}

export const reminderExpiry = (kind: ReminderKind, cleaning: CleaningFacts): Instant =>
  kind === 'day_of' ? closesAt(cleaning) : instantOf(cleaning.date);

export interface Tick {
  kind: ReminderKind;
  /** The date of the cleanings that it covers. */
  date: Day;
}

/** Today's ticks whose time has come. */
export const ticksDue = (now: Instant): Tick[] =>
  REMINDER_KINDS.map((kind) => ({ kind, date: addDays(dayOf(now), TICKS[kind].daysAhead) })).filter(
    ({ kind, date }) => tickTime(kind, date) <= now,
  );

/** Whether the cleaning got its date or window after this reminder's time, so that a notice of that is owed instead. */
export const cameAfter = (kind: ReminderKind, cleaning: Cleaning): boolean =>
  cleaning.scheduledAt > reminderTime(kind, cleaning);

const wasAskedLater = (kind: ReminderKind, cleaning: Cleaning, managerId: string): boolean =>
  (askedAt(cleaning, managerId) ?? cleaning.requestedAt ?? 0) > reminderTime(kind, cleaning);

export const SKIP_IN: Partial<Record<Status, SkipReason>> = {
  cancelled: 'cancelled',
  in_progress: 'started',
  done: 'done',
};

/** Who is owed this reminder now. A host who is their own manager is told once, as the manager. */
export function reminderRecipients(kind: ReminderKind, cleaning: Cleaning, now: Instant): Recipient[] {
  if (!isNotStarted(cleaning) || cameAfter(kind, cleaning) || now >= reminderExpiry(kind, cleaning))
    return [];
  const { hostId } = cleaning;
  const managerIds = managersOf(cleaning).filter((managerId) => !wasAskedLater(kind, cleaning, managerId));
  const recipients = managerIds.map((userId): Recipient => ({ userId, role: 'manager', kind }));
  return hostId && !managerIds.includes(hostId)
    ? [{ userId: hostId, role: 'host', kind }, ...recipients]
    : recipients;
}

export type DeliveryStatus =
  | { state: 'scheduled' | 'opened' | Exclude<Delivery['state'], 'skipped'>; at: Instant }
  | { state: 'skipped'; reason: SkipReason };

export function deliveryStatus({ state, openedAt, changedAt, skipReason }: Delivery): DeliveryStatus {
  if (openedAt !== null) return { state: 'opened', at: openedAt };
  return state === 'skipped' ? { state, reason: skipReason ?? 'superseded' } : { state, at: changedAt };
}

/** What has become of one person's reminder, or what will. `entry` is the stored `Reminder`, if there is one. */
export function reminderStatus(
  kind: ReminderKind,
  cleaning: Cleaning,
  entry: OutboxEntry | undefined,
  userId: string,
  now: Instant,
): DeliveryStatus {
  const delivery = entry && cleaningIn(entry.subject)?.date === cleaning.date && entry.deliveries[userId];
  if (delivery) return deliveryStatus(delivery);

  const reason =
    (cameAfter(kind, cleaning) ? 'short_notice' : null) ??
    (userId !== cleaning.hostId && wasAskedLater(kind, cleaning, userId) ? 'asked_later' : null) ??
    SKIP_IN[cleaning.status] ??
    (now >= reminderExpiry(kind, cleaning) ? 'expired' : null);
  return reason ? { state: 'skipped', reason } : { state: 'scheduled', at: reminderTime(kind, cleaning) };
}
