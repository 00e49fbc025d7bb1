import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { type Delivery, earliestDue, isUnreached, type OutboxEntry } from '@domain/notices/outbox';
import type { Instant } from '@domain/time';
import { readMany, table, type Versioned } from '../data/collections';
import { retryLostRaces } from '../data/races';
import type { Services } from '../services';
import type { Outcomes } from './check';
import { noteSkipped } from './inbox';

/** A request that reached no phone spares the next manager the wait, so the schedule is told and looked at again. */
function noteUnreached(
  db: Firestore,
  { subject }: OutboxEntry,
  delivery: Delivery,
  now: Instant,
): Promise<unknown> | null {
  if (subject.type !== 'cleaning' || delivery.kind !== 'request' || !isUnreached(delivery)) return null;
  const unreached = FieldValue.arrayUnion({ cleaningId: subject.cleaning.id, managerId: delivery.userId });
  return table(db, 'schedules').doc(subject.cleaning.accommodationId).update({ unreached, nextCheckAt: now });
}

const isSameStage = (a: Delivery, b: Delivery): boolean => a.state === b.state && a.dueAt === b.dueAt;

/** Records what became of a round's deliveries, in the database and in `entries`. One that another worker has moved on is left to it. */
export async function settle(
  { db, clock }: Services,
  entries: Versioned<OutboxEntry>[],
  outcomes: Outcomes,
): Promise<void> {
  const outbox = table(db, 'outbox');
  const changes = entries.map((held) => ({
    held,
    moves: Object.values(held.value.deliveries).flatMap((from) => {
      const to = outcomes.get(from);
      return to ? [{ from, to }] : [];
    }),
  }));
  let isFirstTry = true;

  await retryLostRaces(async () => {
    const reread = isFirstTry
      ? null
      : await readMany(
          db,
          'outbox',
          entries.map(({ value }) => value.id),
        );
    isFirstTry = false;
    const batch = db.batch();
    const saved = changes.flatMap(({ held, moves }) => {
      const stored = reread ? reread.get(held.value.id) : held;
      if (!stored) return [];
      const deliveries = { ...stored.value.deliveries };
      for (const { from, to } of moves) {
        const current = deliveries[from.userId];
        if (current && isSameStage(current, from))
          deliveries[from.userId] = { ...to, openedAt: current.openedAt };
      }
      const fields = { deliveries, dueAt: earliestDue(deliveries) };
      batch.update(outbox.doc(held.value.id), fields, { lastUpdateTime: stored.version });
      return [{ held, value: { ...stored.value, ...fields } }];
    });
    const results = await batch.commit();
    saved.forEach(({ held, value }, index) =>
      Object.assign(held, { value, version: results[index]?.writeTime }),
    );
  });

  // Neither of these may undo the round: the place or the row can have been purged.
  await Promise.allSettled(
    changes.flatMap(({ held: { value: entry }, moves }) =>
      moves.flatMap(({ to }) => [noteUnreached(db, entry, to, clock.now()), noteSkipped(db, entry, to)]),
    ),
  );
}
