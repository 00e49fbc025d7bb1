import { isDeepStrictEqual } from 'node:util';
import type { Firestore } from 'firebase-admin/firestore';
import { type ThreadHead, withHead } from '@domain/chat';
import { present } from '@domain/lists';
import type { Instant } from '@domain/time';
import { readMany, table, type Write } from '../data/collections';
import { saveIfUnchanged } from '../data/races';

export type HeadChange = [before: ThreadHead | undefined, after: ThreadHead];

/** The writes that bring threads in line with their heads. An unreadable thread is left as it is. */
export async function threadWrites(
  db: Firestore,
  changes: HeadChange[],
  databaseNow: Instant,
): Promise<Write[]> {
  const changed = changes.filter(([before, after]) => !isDeepStrictEqual(before, after));
  const stored = await readMany(db, 'threads', present(changed.map(([before]) => before?.id)));
  return changed
    .filter(([, { id }]) => !stored.unreadable.includes(id))
    .map(([, head]) => {
      const thread = stored.get(head.id);
      return saveIfUnchanged(
        table(db, 'threads').doc(head.id),
        withHead(thread?.value, head, databaseNow),
        thread?.version,
      );
    });
}
