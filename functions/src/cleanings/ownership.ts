import type { Firestore } from 'firebase-admin/firestore';
import { assertStillTheirs } from '@domain/answers';
import type { Cleaning } from '@domain/cleaning';
import type { Documents } from '@domain/documents';
import { Refusal } from '@domain/refusal';
import type { Day } from '@domain/time';
import type { Caller } from '../callable';
import { read } from '../data/collections';

/** A missing document is refused like someone else's. */
export async function readAsHost<Name extends 'accommodations' | 'cleanings' | 'jobPostings' | 'offeredRuns'>(
  db: Firestore,
  caller: Caller,
  name: Name,
  id: string,
): Promise<Documents[Name]> {
  const document = await read(db, name, id);
  if (!document || document.hostId !== caller.id) throw new Refusal('not_yours');
  return document;
}

export async function readAsManager(
  db: Firestore,
  caller: Caller,
  cleaningId: string,
  date: Day,
): Promise<Cleaning> {
  const cleaning = await read(db, 'cleanings', cleaningId);
  if (!cleaning) throw new Refusal('cancelled');
  assertStillTheirs(cleaning, caller.id, date);
  return cleaning;
}
