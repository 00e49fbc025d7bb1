import { FieldValue, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { unique } from '@domain/lists';
import { shardOf } from '@domain/notices/outbox';
import { overtakenBy } from '@domain/notices/staleness';
import { peopleIn, type SubjectOf } from '@domain/notices/subject';
import { questionId } from '@domain/question';
import { dayOf } from '@domain/time';
import { read, readAll, table } from '../data/collections';
import { passOver } from '../data/unreadable';
import { askHost } from '../schedule/questions';
import { completed, type Upgrade, type Upgrading } from './step';

/** A format 1 notice is about a cleaning, or else says that an applicant was chosen. */
function typedSubject(old: QueryDocumentSnapshot): object {
  const posting = { type: 'posting', postingId: old.id.replace(/_.*/, ''), region: '', slot: null };
  return { ...old.get('subject'), ...(old.get('subject.cleaning') ? { type: 'cleaning' } : posting) };
}

export const upgradeEntry: Upgrade = (old) => ({
  ...completed('outbox', old, { subject: typedSubject(old), shard: shardOf(old.id) }),
  leaseId: FieldValue.delete(),
});

/** Sync's questions were part of inbox rows. Those still open go to Home. */
async function carryDoubt(
  { cleaning: { accommodationId, date: cleaningDate }, movedFrom, doubt }: SubjectOf<'cleaning'>,
  { db, now, batch }: Upgrading,
): Promise<void> {
  const date = movedFrom ?? cleaningDate;
  if (!doubt || date < dayOf(now)) return;
  const [place, ofDate] = await Promise.all([
    read(db, 'accommodations', accommodationId),
    readAll(table(db, 'cleanings').where('accommodationId', '==', accommodationId).where('date', '==', date)),
  ]);
  if (!place || ofDate.some(({ status }) => status !== 'cancelled')) return;
  askHost(db, place, { id: questionId(place.id, date), kind: doubt, date, until: date })(batch);
  batch.update(table(db, 'schedules').doc(place.id), { doubted: FieldValue.arrayUnion(date) });
}

export const upgradeRow: Upgrade = async (old, upgrading) => {
  const row = completed('inbox', old, { subject: typedSubject(old), shard: shardOf(old.id), people: [] });
  const { subject } = row;
  row.people = unique([row.userId, ...peopleIn(subject)]);
  if (subject.type !== 'cleaning') return row;

  if (row.role === 'host') await carryDoubt(subject, upgrading).catch(passOver);
  const cleaning = await read(upgrading.db, 'cleanings', subject.cleaning.id).catch(passOver);
  return { ...row, overtaken: cleaning ? overtakenBy(row, subject.cleaning, cleaning) : null };
};
