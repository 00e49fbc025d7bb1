import { randomUUID } from 'node:crypto';
import type { Firestore, Timestamp, Transaction } from 'firebase-admin/firestore';
import {
  afterAttempt,
  earliestDue,
  type Notice,
  type OutboxEntry,
  type Outcome,
} from '@domain/notices/outbox';
import { type Instant, MINUTE } from '@domain/time';
import { readMany, table, type Versioned, type Write } from '../data/collections';
import { retryLostRaces, saveIfUnchanged } from '../data/races';
import type { Services } from '../services';

/** How long a worker has to send what it claimed, before the sweep takes it over. */
export const LEASE = 2 * MINUTE;

/** An entry that this worker has claimed. */
export type Leased = Versioned<OutboxEntry>;

export interface NoticeToSave extends Notice {
  /** The version of the stored entry that it takes the place of. */
  replaces?: Timestamp;
}

const isHeld = ({ leaseId, dueAt }: OutboxEntry, now: Instant): boolean =>
  leaseId !== null && (dueAt ?? 0) > now;

/** Saves notices and the writes that caused them in one commit, and claims the entries that nobody holds. */
export async function commitWithNotices(
  { db, clock }: Services,
  notices: NoticeToSave[],
  writes: Write[] = [],
): Promise<Leased[]> {
  if (notices.length + writes.length === 0) return [];
  const now = clock.now();
  const leaseId = randomUUID();
  const [outbox, inbox] = [table(db, 'outbox'), table(db, 'inbox')];
  const batch = db.batch();

  // Entries go first, so that the commit's results line up with them.
  const entries = notices.map(({ entry, replaces }) => {
    const saved = isHeld(entry, now) ? entry : { ...entry, leaseId, dueAt: now + LEASE };
    saveIfUnchanged(outbox.doc(entry.id), saved, replaces)(batch);
    return saved;
  });
  for (const row of notices.flatMap(({ rows }) => rows)) batch.create(inbox.doc(row.id), row);
  for (const write of writes) write(batch);

  return (await batch.commit()).flatMap(({ writeTime }, index) => {
    const value = entries[index];
    return value?.leaseId === leaseId ? [{ value, version: writeTime }] : [];
  });
}

/** Adds a notice to a transaction, unclaimed. */
export function enqueue(db: Firestore, transaction: Transaction, { entry, rows }: Notice): void {
  transaction.create(table(db, 'outbox').doc(entry.id), entry);
  for (const row of rows) transaction.create(table(db, 'inbox').doc(row.id), row);
}

/** Claims stored entries. It loses the race, and claims none, if any has changed since it was read. */
export const claim = (services: Services, stored: Versioned<OutboxEntry>[]): Promise<Leased[]> =>
  commitWithNotices(
    services,
    stored.map(({ value, version }) => ({ entry: value, rows: [], replaces: version })),
  );

/** By entry id, then by user id. */
export type Outcomes = Map<string, Map<string, Outcome>>;

/** Records what became of each attempt and gives up the lease. An entry that another worker has taken over is left to it. */
export async function settle({ db, clock }: Services, leased: Leased[], outcomes: Outcomes): Promise<void> {
  const leaseIds = new Map(leased.map(({ value }) => [value.id, value.leaseId]));
  let known: Leased[] | null = leased;

  await retryLostRaces(async () => {
    const current = known ?? [...(await readMany(db, 'outbox', [...leaseIds.keys()])).values()];
    known = null;
    const now = clock.now();
    const batch = db.batch();
    for (const { value: entry, version } of current) {
      if (entry.leaseId !== leaseIds.get(entry.id)) continue;
      const deliveries = { ...entry.deliveries };
      for (const delivery of Object.values(entry.deliveries)) {
        const outcome = outcomes.get(entry.id)?.get(delivery.userId);
        if (outcome) deliveries[delivery.userId] = afterAttempt(delivery, outcome, now);
      }
      const changes = { deliveries, dueAt: earliestDue(deliveries), leaseId: null };
      batch.update(table(db, 'outbox').doc(entry.id), changes, { lastUpdateTime: version });
    }
    await batch.commit();
  });
}
