import type { Firestore, Query } from 'firebase-admin/firestore';
import { isReminder } from '@domain/notices/kinds';
import { type OutboxEntry, SHARDS } from '@domain/notices/outbox';
import { type Instant, MINUTE } from '@domain/time';
import { pages, readable, table, type Versioned } from '../data/collections';
import type { Services } from '../services';
import { deliver } from './deliver';
import { takeSweepLease } from './lease';
import { reopenGateway } from './outage';
import { type Due, dueOf } from './rounds';
import { recordReminders } from './ticks';

/** After this a sweep makes way for the next, which takes in what has fallen due meanwhile. */
const LONGEST_PASS = 3 * MINUTE;

/** How many entries a sweep keeps whole, at about 4 KB each. */
const MOST_HELD = 10_000;

export const dueBy = (db: Firestore, at: Instant): Query<OutboxEntry> =>
  table(db, 'outbox').where('shard', 'in', SHARDS).where('dueAt', '<=', at);

const isRoutine = ({ to }: Due): boolean => to.some(({ kind }) => isReminder(kind));

/** Records the reminders that are due, then sends them with the retries and whatever a dead worker left. */
export async function sweep(services: Services): Promise<void> {
  const { db, clock } = services;
  const lease = await takeSweepLease(services);
  if (!lease) return;

  try {
    const isOpen = await reopenGateway(services);
    const due = new Map<string, Due>();
    const take = (entries: Versioned<OutboxEntry>[]): Promise<boolean> => {
      for (const { value, version } of entries)
        due.set(value.id, dueOf({ value, version }, clock.now(), due.size < MOST_HELD));
      return lease.keep();
    };

    if (isOpen) for await (const page of pages(dueBy(db, clock.now()))) await take(readable(page));
    await recordReminders(services, take).finally(() => {
      const newsFirst = [...due.values()].sort((a, b) => Number(isRoutine(a)) - Number(isRoutine(b)));
      return deliver(services, newsFirst, { lease, isOut: !isOpen, endsAt: clock.now() + LONGEST_PASS });
    });
  } finally {
    await lease.release();
  }
}
