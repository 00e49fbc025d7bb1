import { FieldPath } from 'firebase-admin/firestore';
import { inboxIdOf, isReminder } from '@domain/notices/outbox';
import { read, readVersioned, table } from '../data/collections';
import { retryLostRaces } from '../data/races';
import type { Services } from '../services';

/** Copies "opened" from a private inbox row to the reminder, where host and manager both see it. */
export async function noteOpened({ db }: Services, rowId: string): Promise<void> {
  const row = await read(db, 'inbox', rowId);
  if (!row?.openedAt || !isReminder(row.kind)) return;
  await retryLostRaces(async () => {
    const entry = await readVersioned(db, 'outbox', row.entryId);
    if (!entry || inboxIdOf(entry.value, row.userId) !== row.id) return;
    await table(db, 'outbox')
      .doc(row.entryId)
      .update(new FieldPath('deliveries', row.userId, 'openedAt'), row.openedAt, {
        lastUpdateTime: entry.version,
      });
  });
}
