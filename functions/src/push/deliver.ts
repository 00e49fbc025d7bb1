import * as logger from 'firebase-functions/logger';
import type { User } from '@domain/account';
import type { Cleaning } from '@domain/cleaning';
import { present } from '@domain/lists';
import {
  type Delivery,
  inboxIdOf,
  isReminder,
  type OutboxEntry,
  type Outcome,
  type SkipReason,
  subjectOf,
  switchFor,
} from '@domain/notices/outbox';
import { reminderExpiry, staleReason } from '@domain/notices/reminders';
import { wordNotice } from '@domain/notices/wording';
import type { PushSender } from '@domain/ports';
import { dayOf } from '@domain/time';
import { readMany, table } from '../data/collections';
import type { Services } from '../services';
import { type Leased, type Outcomes, settle } from './outbox';
import { clearToken, tokenOf } from './tokens';

interface Attempt {
  entry: OutboxEntry;
  delivery: Delivery;
  /** As just read. Only reminders and requests have one. */
  cleaning?: Cleaning;
  user?: User;
}

/** Reminders and requests speak of the present. The other notices report something that happened. */
const mustBeCurrent = ({ kind }: Delivery): boolean => isReminder(kind) || kind === 'request';

// A reminder supersedes nothing: one recorded just after a cancellation is itself skipped, and then nobody would be told.
async function isSuperseded(
  { db }: Services,
  { entry, delivery }: Attempt,
  cleaningId: string,
): Promise<boolean> {
  const { docs } = await table(db, 'inbox')
    .where('userId', '==', delivery.userId)
    .where('subject.cleaning.id', '==', cleaningId)
    .get();
  const own = docs.find((row) => row.id === inboxIdOf(entry, delivery.userId));
  return docs.some((row) => own && row.createTime > own.createTime && !isReminder(row.data().kind));
}

async function reasonToSkip(services: Services, attempt: Attempt): Promise<SkipReason | null> {
  const recorded = attempt.entry.subject.cleaning;
  if (!recorded) return null;
  if (mustBeCurrent(attempt.delivery))
    return staleReason(attempt.delivery, recorded, attempt.cleaning, services.clock.now());
  return (await isSuperseded(services, attempt, recorded.id)) ? 'superseded' : null;
}

async function send(
  services: Services,
  sender: Pick<PushSender, 'send'>,
  attempt: Attempt,
): Promise<Outcome> {
  const { entry, delivery, cleaning, user } = attempt;
  const { kind, role, userId } = delivery;
  if (!user) return { state: 'no_device' };
  if (!user.notify[switchFor(kind)]) return { state: 'muted' };

  const subject = cleaning && isReminder(kind) ? subjectOf(cleaning) : entry.subject;
  const { title, body } = wordNotice(delivery, subject, user.language, dayOf(services.clock.now()));
  try {
    const result = await sender.send(userId, title, body, {
      userId,
      role,
      inboxId: inboxIdOf(entry, userId),
      cleaningId: subject.cleaning?.id ?? null,
      collapseKey: subject.cleaning?.id ?? entry.id,
      expiresAt: subject.cleaning && isReminder(kind) ? reminderExpiry(kind, subject.cleaning) : null,
    });
    if (result === 'dead_token' && user.pushToken) await clearToken(services, userId, user.pushToken);
    return { state: result === 'sent' ? 'sent' : 'no_device' };
  } catch (error) {
    logger.warn('Push failed', {
      entryId: entry.id,
      userId,
      attempt: delivery.failures + 1,
      cause: String(error),
    });
    return { state: 'failed' };
  }
}

/** Sends what is due in entries that this worker has claimed, then records each outcome. */
export async function deliver(services: Services, leased: Leased[]): Promise<void> {
  if (leased.length === 0) return;
  const now = services.clock.now();
  const due = leased.flatMap(({ value: entry }) =>
    Object.values(entry.deliveries)
      .filter(({ dueAt }) => dueAt !== null && dueAt <= now)
      .map((delivery) => ({
        entry,
        delivery,
        cleaningId: mustBeCurrent(delivery) ? entry.subject.cleaning?.id : undefined,
      })),
  );
  const [cleanings, users] = await Promise.all([
    readMany(services.db, 'cleanings', present(due.map(({ cleaningId }) => cleaningId))),
    readMany(
      services.db,
      'users',
      due.map(({ delivery }) => delivery.userId),
    ),
  ]);

  const sender = services.pushSender((userId) => tokenOf(users.get(userId)?.value));
  const outcomes: Outcomes = new Map(leased.map(({ value }) => [value.id, new Map()]));
  await Promise.all(
    due.map(async ({ entry, delivery, cleaningId }) => {
      const cleaning = cleaningId ? cleanings.get(cleaningId)?.value : undefined;
      const attempt = { entry, delivery, cleaning, user: users.get(delivery.userId)?.value };
      const skipReason = await reasonToSkip(services, attempt);
      const outcome: Outcome = skipReason
        ? { state: 'skipped', skipReason }
        : await send(services, sender, attempt);
      outcomes.get(entry.id)?.set(delivery.userId, outcome);
    }),
  );
  await settle(services, leased, outcomes);
}

/** For a caller whose own change is already saved and must not fail: what goes wrong here is left to the sweep. */
export async function deliverOrLeave(
  services: Services,
  leased: Leased[] | Promise<Leased[]>,
): Promise<void> {
  try {
    await deliver(services, await leased);
  } catch (error) {
    logger.error('Delivery interrupted', error);
  }
}
