import { groupBy, unique } from '../lists';
import { LOUDNESSES, type PushData } from '../ports';
import type { Instant } from '../time';
import type { Item } from './item';
import { isReminder } from './kinds';
import { loudnessOf } from './loudness';
import { hasRow, inboxIdOf } from './outbox';
import { reminderExpiry, type Tick } from './reminders';
import { cleaningIn, targetOf } from './subject';

/** What one push tells one person. */
export type Bundle = [Item, ...Item[]];

/** The tick that an item belongs to, if it does to one. */
export function tickOf({ delivery: { kind }, subject }: Item): Tick | null {
  if (subject.type === 'calendar' && kind === 'calendar_still_down')
    return { kind: 'day_before', date: subject.date };
  return subject.type === 'cleaning' && isReminder(kind) ? { kind, date: subject.cleaning.date } : null;
}

function topicOf(item: Item): string {
  const tick = tickOf(item);
  if (tick) return `${tick.date}_${tick.kind}`;
  return item.subject.type === 'message' && !item.delivery.encore ? item.subject.threadId : 'news';
}

function sortKey({ subject }: Item): string {
  const cleaning = cleaningIn(subject);
  return cleaning
    ? `${cleaning.date} ${Number(!cleaning.guestArrives)} ${cleaning.windowStart} ${subject.placeName}`
    : '';
}

/** For each person: one bundle a tick, one a chat and one for all other news, each in date order. */
export const bundle = (items: Item[]): Bundle[] =>
  [...groupBy(items, (item) => `${item.delivery.userId} ${topicOf(item)}`).values()].map((group) =>
    group.sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1)),
  );

// APNs takes no longer a key.
const MAX_KEY_LENGTH = 64;

/** Where a bundle's push leads, what it replaces in the tray, how long it is worth sending and how loud it is. */
export function envelopeOf(items: Bundle, now: Instant): Omit<PushData, 'device'> {
  const [first] = items;
  const { entry, delivery } = first;
  const { userId, role } = delivery;
  const tick = tickOf(first);
  const targets = items.map(({ subject }) => Object.values(targetOf(subject)).join());
  const isAboutOne = unique(targets).length === 1;
  const louds = items.map((item) => loudnessOf(item, now));
  const expiry = Math.max(
    ...items.map(({ cleaning }) => (tick && cleaning ? reminderExpiry(tick.kind, cleaning) : 0)),
  );
  return {
    userId,
    role,
    ...(items.length === 1 && hasRow(delivery) && { inboxId: inboxIdOf(entry, userId) }),
    ...(isAboutOne ? targetOf(first.subject) : tick && { date: tick.date }),
    collapseKey: collapseKeyOf(first, isAboutOne).slice(-MAX_KEY_LENGTH),
    expiresAt: expiry || null,
    loudness: LOUDNESSES.find((loudness) => louds.includes(loudness)) ?? 'normal',
  };
}

function collapseKeyOf(first: Item, isAboutOne: boolean): string {
  const { subject, entry } = first;
  if (isAboutOne && subject.type === 'cleaning') return subject.cleaning.id;
  if (isAboutOne && subject.type === 'message') return `${subject.threadId}_chat`;
  return tickOf(first) ? topicOf(first) : entry.id;
}
