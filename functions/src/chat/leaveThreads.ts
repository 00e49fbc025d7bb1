import type { Firestore } from 'firebase-admin/firestore';
import { withHead } from '@domain/chat';
import { pages, readable, table } from '../data/collections';

/** Takes a manager out of all of a host's threads, those of cleanings that are over included. */
export async function leaveThreads(db: Firestore, hostId: string, managerId: string): Promise<void> {
  for await (const page of pages(table(db, 'threads').where('memberIds', 'array-contains', managerId))) {
    const batch = db.batch();
    for (const { ref, value } of readable(page).filter((thread) => thread.value.memberIds[0] === hostId)) {
      const { memberIds, spans } = withHead(
        value,
        { ...value, memberIds: value.memberIds.filter((id) => id !== managerId) },
        page[0]?.readTime.toMillis() ?? 0,
      );
      batch.update(ref, { memberIds, spans });
    }
    await batch.commit();
  }
}
