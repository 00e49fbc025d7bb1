import type { User } from '@domain/account';
import { OPEN_FOR, type ReadMark, readMarkId } from '@domain/chat';
import { present } from '@domain/lists';
import { afterSkip, afterWithholding } from '@domain/notices/attempts';
import { type Item, itemOf } from '@domain/notices/item';
import { isReminder, type SkipReason } from '@domain/notices/kinds';
import { switchFor } from '@domain/notices/loudness';
import type { Delivery } from '@domain/notices/outbox';
import { staleReason } from '@domain/notices/staleness';
import { cleaningIn, type Subject } from '@domain/notices/subject';
import { type Found, readMany } from '../data/collections';
import type { Services } from '../services';
import { dueIn, type Round } from './rounds';

/** What each delivery of a round has become. */
export type Outcomes = Map<Delivery, Delivery>;

export interface Checked {
  /** What is still true, and wanted. */
  items: Item[];
  users: Map<string, Found<User>>;
  outcomes: Outcomes;
}

const cleaningIdOf = (subject: Subject): string | null | undefined =>
  subject.type === 'message' ? subject.cleaningId : cleaningIn(subject)?.id;

/** Reads afresh all that a round's notices speak of, and sets aside those that are not to be pushed. */
export async function check({ db, clock }: Services, { userIds, entries }: Round): Promise<Checked> {
  const subjects = entries.map(({ value }) => value.subject);
  const messages = entries.flatMap(({ value: { subject, deliveries } }) =>
    subject.type === 'message' ? Object.keys(deliveries).map((userId) => ({ userId, ...subject })) : [],
  );
  const [users, cleanings, feeds, threads, marks] = await Promise.all([
    readMany(db, 'users', userIds),
    readMany(db, 'cleanings', present(subjects.map(cleaningIdOf))),
    readMany(
      db,
      'feeds',
      subjects.flatMap((subject) => (subject.type === 'calendar' ? subject.accommodationId : [])),
    ),
    readMany(
      db,
      'threads',
      messages.map(({ threadId }) => threadId),
    ),
    readMany(
      db,
      'readMarks',
      messages.map(({ threadId, userId }) => readMarkId(threadId, userId)),
    ),
  ]);
  const now = clock.now();

  const markOf = ({ subject, delivery }: Item): ReadMark | undefined =>
    subject.type === 'message' ? marks.get(readMarkId(subject.threadId, delivery.userId))?.value : undefined;

  function reasonToSkip(item: Item): SkipReason | null {
    const {
      entry: { subject },
      delivery,
      cleaning,
    } = item;
    if (subject.type === 'message') {
      if (!threads.get(subject.threadId)?.value.memberIds.includes(delivery.userId)) return 'off_cleaning';
      return (markOf(item)?.readAt ?? 0) >= subject.sentAt ? 'seen' : null;
    }
    if (subject.type === 'calendar' && delivery.kind !== 'hidden_checkout')
      return feeds.get(subject.accommodationId)?.value.alerted ? null : 'superseded';
    if (subject.type !== 'cleaning') return null;
    const isSeen = delivery.encore && delivery.openedAt !== null && delivery.kind !== 'request';
    return isSeen ? 'seen' : staleReason(delivery, subject.cleaning, cleaning, now);
  }

  function withoutPush(item: Item): Delivery | null {
    const { delivery } = item;
    const [reason, user, muting] = [
      reasonToSkip(item),
      users.get(delivery.userId)?.value,
      switchFor(delivery.kind),
    ];
    if (reason) return afterSkip(delivery, reason, now);
    // An open room needs no push, unless it turns out to have been left without a word.
    const openUntil = markOf(item)?.openUntil ?? 0;
    if (openUntil > now) return { ...delivery, dueAt: Math.min(openUntil, now + OPEN_FOR) };
    if (user && muting && !user.notify[muting]) return afterWithholding(delivery, 'muted', now);
    return user?.pushToken ? null : afterWithholding(delivery, 'no_device', now);
  }

  const checked: Checked = { items: [], users, outcomes: new Map() };
  for (const { value: entry } of entries) {
    for (const delivery of dueIn(entry, now).filter(({ userId }) => userIds.includes(userId))) {
      const item = itemOf(entry, delivery, cleanings.get(cleaningIdOf(entry.subject) ?? '')?.value);
      const outcome = withoutPush(item);
      if (outcome) checked.outcomes.set(delivery, outcome);
      else checked.items.push(item);
    }
  }

  // When the morning's mention comes as late as a reminder, the reminder speaks for its cleaning.
  const keyOf = ({ delivery, subject }: Item): string => `${delivery.userId} ${cleaningIn(subject)?.id}`;
  const reminded = new Set(checked.items.filter(({ delivery }) => isReminder(delivery.kind)).map(keyOf));
  for (const { delivery } of checked.items.filter(
    (item) => item.delivery.encore && reminded.has(keyOf(item)),
  ))
    checked.outcomes.set(delivery, afterSkip(delivery, 'superseded', now));
  return { ...checked, items: checked.items.filter(({ delivery }) => !checked.outcomes.has(delivery)) };
}
