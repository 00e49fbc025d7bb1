import { FieldPath, type Firestore } from 'firebase-admin/firestore';
import type { Cleaning } from '@domain/cleaning';
import { chunks } from '@domain/lists';
import { isReminder } from '@domain/notices/kinds';
import { type Delivery, inboxIdOf, type InboxRow, type OutboxEntry } from '@domain/notices/outbox';
import { overtakenBy } from '@domain/notices/staleness';
import { cleaningIn } from '@domain/notices/subject';
import type { Handler } from '../callable';
import { updateAll } from '../data/bulk';
import { type Found, MAX_IN_FILTER, readable, readAll, table, type Write } from '../data/collections';
import { retryLostRaces } from '../data/races';
import type { Tables } from '../data/schemas';

/** The writes that mark the inbox rows which these cleanings, as they now are, make untrue. */
export async function overtakeRows(db: Firestore, cleanings: Cleaning[]): Promise<Write[]> {
  const inbox = table(db, 'inbox');
  const byId = new Map(cleanings.map((cleaning) => [cleaning.id, cleaning]));
  const rows = await Promise.all(
    chunks([...byId.keys()], MAX_IN_FILTER).map((ids) =>
      readAll(inbox.where('subject.cleaning.id', 'in', ids).where('overtaken', '==', null)),
    ),
  );
  return rows.flat().flatMap((row): Write[] => {
    const then = cleaningIn(row.subject);
    const cleaning = byId.get(then?.id ?? '');
    const overtaken = then && cleaning && overtakenBy(row, then, cleaning);
    return overtaken ? [(batch) => batch.update(inbox.doc(row.id), { overtaken })] : [];
  });
}

/** A reminder can be recorded just after the change that overtakes it, which then did not find its row. */
export function noteSkipped(
  db: Firestore,
  entry: OutboxEntry,
  { kind, userId, skipReason }: Delivery,
): Promise<unknown> | null {
  if (!isReminder(kind) || !skipReason || skipReason === 'expired' || skipReason === 'gone') return null;
  return table(db, 'inbox').doc(inboxIdOf(entry, userId)).update({ overtaken: skipReason });
}

/** Marks every row as read. That says nothing of having seen a cleaning, so nobody else is shown it. */
export const readInbox: Handler<'readInbox'> = ({ db, clock }, caller) =>
  updateAll(
    table(db, 'inbox')
      .where('userId', '==', caller.id)
      .where('openedAt', '==', null)
      .where('overtaken', '==', null),
    { openedAt: clock.now() },
  );

/** Opens the caller's notices about a cleaning, as far as they came before what the caller saw. */
export const markSeen: Handler<'markSeen'> = ({ db, clock }, caller, { cleaningId, revision, ago }) => {
  const openedAt = clock.now() - ago;
  const wasSeen = ({ subject, createdAt }: OutboxEntry | InboxRow): boolean =>
    createdAt <= openedAt && (cleaningIn(subject)?.revision ?? 0) <= revision;
  const about = async <N extends 'outbox' | 'inbox'>(name: N): Promise<Found<Tables[N]>[]> =>
    readable(
      (
        await table(db, name)
          .where('subject.cleaning.id', '==', cleaningId)
          .where('people', 'array-contains', caller.id)
          .get()
      ).docs,
    ).filter(({ value }) => wasSeen(value));

  return retryLostRaces(async () => {
    const [entries, rows] = await Promise.all([about('outbox'), about('inbox')]);
    const batch = db.batch();
    for (const { ref, value, version } of entries) {
      if (value.deliveries[caller.id]?.openedAt === null)
        batch.update(ref, new FieldPath('deliveries', caller.id, 'openedAt'), openedAt, {
          lastUpdateTime: version,
        });
    }
    for (const { ref, value } of rows) {
      if (value.userId === caller.id && value.openedAt === null) batch.update(ref, { openedAt });
    }
    await batch.commit();
  });
};
