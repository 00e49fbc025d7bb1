import { z } from 'zod';
import { ROLES } from '../account';
import { present, unique } from '../lists';
import { instant, orNull, reference } from '../stored';
import type { Instant } from '../time';
import { NOTICE_KINDS, SKIP_REASONS } from './kinds';
import { cleaningIn, peopleIn, type Subject, subjectSchema } from './subject';

export const NOTICE_LIFETIME_DAYS = 90;

/**
 * Firestore takes 500 writes a second to an index whose values come in order, as times do. So a notice's
 * times are indexed only behind one of these, which one `in` filter can cover.
 */
export const SHARDS = Array.from({ length: 8 }, (_, shard) => shard);

export const shardOf = (id: string): number =>
  [...id].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 7919, 0) % SHARDS.length;

const recipient = z.object({ userId: reference, role: z.enum(ROLES), kind: z.enum(NOTICE_KINDS) });
export type Recipient = z.output<typeof recipient>;

/** The states in which no push has got to the person, and none will. */
export const UNREACHED = ['failed', 'no_device', 'muted', 'capped'] as const;

const delivery = recipient.extend({
  state: z.enum(['pending', 'waiting', 'retrying', 'sent', 'unconfirmed', 'skipped', ...UNREACHED]),
  skipReason: z.enum(SKIP_REASONS).nullable(),
  failures: z.int(),
  /** How many attempts the gateway did not answer. */
  unanswered: z.int().default(0),
  /** The devices that have it, and so are left out of a retry. */
  reached: z.array(z.string()).default([]),
  /** Whether it has been sent, and what is due is its mention in the morning. */
  encore: z.boolean().default(false),
  /** When to try next, or null once nothing is left to do. */
  dueAt: instant.nullable(),
  changedAt: instant,
  /** When the person saw the cleaning as this notice left it. */
  openedAt: instant.nullable(),
});
export type Delivery = z.output<typeof delivery>;

export const isUnreached = ({ state, openedAt }: Delivery): boolean =>
  openedAt === null && UNREACHED.some((unreached) => unreached === state);

const recorded = z.object({
  id: reference,
  subject: subjectSchema,
  /** Everyone it names or goes to, so that a purge can find it. */
  people: z.array(reference),
  shard: z.int(),
  createdAt: instant,
});

/** One event and its delivery to each person. A `Reminder` is the entry whose id is cleaning plus kind. */
export const outboxEntrySchema = recorded.extend({
  deliveries: z.record(z.string(), delivery),
  /** When the sweep should pick it up: once its author has had time to send it, and then at its earliest due delivery. */
  dueAt: instant.nullable(),
});
export type OutboxEntry = z.output<typeof outboxEntrySchema>;

export const inboxRowSchema = recorded.extend({
  ...recipient.shape,
  entryId: reference,
  /** When it was read, or marked as read. */
  openedAt: instant.nullable(),
  /** What has happened since that makes it untrue. */
  overtaken: orNull(z.enum(SKIP_REASONS)),
});
export type InboxRow = z.output<typeof inboxRowSchema>;

/** An outbox entry with the inbox rows that must be saved in the same commit. */
export interface Notice {
  entry: OutboxEntry;
  rows: InboxRow[];
}

export const inboxIdOf = ({ id, subject }: OutboxEntry, userId: string): string =>
  present([id, cleaningIn(subject)?.date, userId]).join('_');

/** Chat keeps its own record, and a calendar's fault has a row already. */
export const hasRow = ({ kind }: Recipient): boolean => kind !== 'message' && kind !== 'calendar_still_down';

export function createNotice(id: string, subject: Subject, recipients: Recipient[], now: Instant): Notice {
  const pending = (given: Recipient): Delivery => ({
    ...given,
    state: 'pending',
    skipReason: null,
    failures: 0,
    unanswered: 0,
    reached: [],
    encore: false,
    dueAt: now,
    changedAt: now,
    openedAt: null,
  });
  const common = { subject, shard: shardOf(id), createdAt: now };
  const entry: OutboxEntry = {
    ...common,
    id,
    people: unique([...recipients.map(({ userId }) => userId), ...peopleIn(subject)]),
    deliveries: Object.fromEntries(recipients.map((given) => [given.userId, pending(given)])),
    dueAt: now,
  };
  const rows = recipients.filter(hasRow).map((given) => ({
    ...common,
    ...given,
    id: inboxIdOf(entry, given.userId),
    people: unique([given.userId, ...peopleIn(subject)]),
    entryId: id,
    openedAt: null,
    overtaken: null,
  }));
  return { entry, rows };
}

export function earliestDue(deliveries: Record<string, Delivery>): Instant | null {
  const times = present(Object.values(deliveries).map(({ dueAt }) => dueAt));
  return times.length > 0 ? Math.min(...times) : null;
}
