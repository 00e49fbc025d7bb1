import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { parseStored } from './collections';
import type { TableName, Tables } from './schemas';
import { passOver } from './unreadable';

/** A document on either side of a write. A side is undefined where the document was absent or unreadable. */
export interface Change<T> {
  before: T | undefined;
  after: T | undefined;
}

/** Parses what a trigger was handed. */
export function changeOf<N extends TableName>(
  name: N,
  snapshots: Change<DocumentSnapshot> | undefined,
): Change<Tables[N]> {
  function parse(snapshot: DocumentSnapshot | undefined): Tables[N] | undefined {
    try {
      return snapshot?.exists ? parseStored(name, snapshot.ref.path, snapshot.data()) : undefined;
    } catch (error) {
      return passOver(error);
    }
  }
  return { before: parse(snapshots?.before), after: parse(snapshots?.after) };
}
