import type { DocumentData, Firestore, QueryDocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import type { Instant } from '@domain/time';
import { parseStored } from '../data/collections';
import type { TableName, Tables } from '../data/schemas';

export interface Upgrading {
  db: Firestore;
  now: Instant;
  /** Commits with the rest of the page. */
  batch: WriteBatch;
}

/** Gives the fields of one format 1 document that change. It may add other writes to the batch. */
export type Upgrade = (
  old: QueryDocumentSnapshot,
  upgrading: Upgrading,
) => DocumentData | Promise<DocumentData>;

/** A document as format 2 reads it once it has these fields. What it lacks besides takes its default. */
export const completed = <N extends TableName>(
  name: N,
  old: QueryDocumentSnapshot,
  fields: object = {},
): Tables[N] => parseStored(name, old.ref.path, { ...old.data(), ...fields });
