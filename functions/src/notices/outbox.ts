import type { Firestore, Timestamp } from 'firebase-admin/firestore';
import type { Notice, OutboxEntry } from '@domain/notices/outbox';
import { table, type Versioned, type Write } from '../data/collections';
import { saveIfUnchanged } from '../data/races';
import type { Work } from '../services';
import { LEASE } from './lease';

export interface NoticeToSave extends Notice {
  /** The version of the stored entry that it takes the place of. */
  replaces?: Timestamp;
}

/** Saves notices and the writes that caused them in one commit, and returns their entries. */
export async function saveNotices(
  db: Firestore,
  notices: NoticeToSave[],
  writes: Write[] = [],
): Promise<Versioned<OutboxEntry>[]> {
  if (notices.length + writes.length === 0) return [];
  const [outbox, inbox] = [table(db, 'outbox'), table(db, 'inbox')];
  const batch = db.batch();
  // Entries go first, so that the commit's results line up with them.
  for (const { entry, replaces } of notices) saveIfUnchanged(outbox.doc(entry.id), entry, replaces)(batch);
  for (const row of notices.flatMap(({ rows }) => rows)) batch.create(inbox.doc(row.id), row);
  for (const write of writes) write(batch);

  return (await batch.commit()).flatMap(({ writeTime }, index) => {
    const notice = notices[index];
    return notice ? [{ value: notice.entry, version: writeTime }] : [];
  });
}

/** `saveNotices` for work that will push them itself. The sweep leaves them alone until it has had time to. */
export async function commitWithNotices(
  { db, clock, outgoing }: Work,
  notices: Notice[],
  writes: Write[] = [],
): Promise<void> {
  const dueAt = clock.now() + LEASE;
  outgoing.push(
    ...(await saveNotices(
      db,
      notices.map(({ entry, rows }) => ({ entry: { ...entry, dueAt }, rows })),
      writes,
    )),
  );
}
