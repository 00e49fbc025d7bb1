import type { User } from '@domain/account';
import { present } from '@domain/lists';
import { afterSkip, afterWithholding } from '@domain/notices/attempts';
import { type Item, itemOf } from '@domain/notices/item';
import type { SkipReason } from '@domain/notices/kinds';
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
  const [users, cleanings, feeds] = await Promise.all([
    readMany(db, 'users', userIds),
    readMany(db, 'cleanings', present(subjects.map(cleaningIdOf))),
    readMany(
      db,
      'feeds',
      subjects.flatMap((subject) => (subject.type === 'calendar' ? subject.accommodationId : [])),
    ),
  ]);
  const now = clock.now();

  function reasonToSkip({ entry: { subject }, delivery, cleaning }: Item): SkipReason | null {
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
  return checked;
}
