import type { DocumentData, DocumentReference, Query, WriteBatch } from 'firebase-admin/firestore';
import { pages } from './collections';

async function writeAll(
  query: Query,
  write: (batch: WriteBatch, ref: DocumentReference) => void,
): Promise<void> {
  for await (const page of pages(query)) {
    const batch = query.firestore.batch();
    for (const { ref } of page) write(batch, ref);
    await batch.commit();
  }
}

export const updateAll = (query: Query, changes: DocumentData): Promise<void> =>
  writeAll(query, (batch, ref) => batch.update(ref, changes));

export const deleteAll = (query: Query): Promise<void> => writeAll(query, (batch, ref) => batch.delete(ref));
