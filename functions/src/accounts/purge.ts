import { FieldValue, type Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { Cleaning } from '@domain/cleaning';
import type { Photo } from '@domain/photo';
import { DAY } from '@domain/time';
import { deleteAll, updateAll } from '../data/bulk';
import { each, type Found, read, table } from '../data/collections';
import { removePhoto } from '../media/remove';
import type { Services, Work } from '../services';
import { withdraw } from './deletion';

// By then the user's tokens have run out, and no reminder that names them is still being sent.
const WAIT = DAY;

async function forEach<T>(query: Query<T>, act: (doc: Found<T>) => Promise<unknown>): Promise<void> {
  await pMap(each(query), act, { concurrency: 8 });
}

const removePhotos = (services: Services, field: string, value: string): Promise<void> =>
  forEach(table(services.db, 'photos').where(field, '==', value), (photo) =>
    removePhoto(services, photo.value),
  );

async function removeCleaning(services: Services, { id }: Cleaning): Promise<void> {
  const { db } = services;
  await removePhotos(services, 'target.cleaningId', id);
  await db.batch().delete(table(db, 'runs').doc(id)).delete(table(db, 'cleanings').doc(id)).commit();
}

async function purgeHost(services: Services, userId: string): Promise<void> {
  const { db } = services;
  await forEach(table(db, 'accommodations').where('hostId', '==', userId), async (place) => {
    await forEach(table(db, 'threads').where('accommodationId', '==', place.ref.id), async (thread) => {
      await removePhotos(services, 'target.threadId', thread.ref.id);
      await deleteAll(thread.ref.collection('messages'));
      await deleteAll(table(db, 'readMarks').where('threadId', '==', thread.ref.id));
      await thread.ref.delete();
    });
    for (const name of ['checklist', 'supplies']) await deleteAll(place.ref.collection(name));
    const batch = db.batch();
    for (const name of ['feeds', 'accessInfo', 'manuals', 'schedules', 'accommodations'] as const) {
      batch.delete(table(db, name).doc(place.ref.id));
    }
    await batch.commit();
  });
  for (const name of [
    'bookings',
    'applications',
    'jobPostings',
    'questions',
    'relations',
    'offeredRuns',
  ] as const) {
    await deleteAll(table(db, name).where('hostId', '==', userId));
  }

  await forEach(table(db, 'cleanings').where('hostId', '==', userId), (doc) => {
    const cleaning = doc.value;
    const isEarnedByAnother = cleaning.status === 'done' && ![null, userId].includes(cleaning.managerId);
    return isEarnedByAnother
      ? doc.ref.update({
          hostId: null,
          hostName: null,
          placeName: null,
          note: '',
          declines: [],
          acceptedIds: [],
          takenOffIds: [],
        })
      : removeCleaning(services, cleaning);
  });
}

async function isInReport({ db }: Services, { id, target }: Photo): Promise<boolean> {
  const run = 'cleaningId' in target ? await read(db, 'runs', target.cleaningId) : undefined;
  return Boolean(run?.finishedAt && run.photos.some((photo) => photo.id === id));
}

/** A cleaning can name her in lists that no query reaches, so those of every host that she knows are looked through. */
async function forgetOnCleanings({ db }: Services, userId: string): Promise<void> {
  await forEach(table(db, 'relations').where('managerId', '==', userId), ({ value: { hostId } }) =>
    forEach(
      table(db, 'cleanings').where('hostId', '==', hostId),
      async ({ ref, value: { declines, acceptedIds, takenOffIds } }) => {
        const hers = declines.filter(({ managerId }) => managerId === userId);
        if (hers.length === 0 && ![...acceptedIds, ...takenOffIds].includes(userId)) return;
        const without = FieldValue.arrayRemove(userId);
        await ref.update({
          acceptedIds: without,
          takenOffIds: without,
          ...(hers.length > 0 && { declines: FieldValue.arrayRemove(...hers) }),
        });
      },
    ),
  );
  await updateAll(table(db, 'accommodations').where('keptIds', 'array-contains', userId), {
    keptIds: FieldValue.arrayRemove(userId),
  });
}

async function purgeManager(services: Services, userId: string): Promise<void> {
  const { db } = services;
  await forEach(table(db, 'cleanings').where('managerId', '==', userId), (doc) =>
    doc.value.hostId
      ? doc.ref.update({ managerId: null, managerName: null })
      : removeCleaning(services, doc.value),
  );
  await forgetOnCleanings(services, userId);
  await forEach(table(db, 'offeredRuns').where('managerId', '==', userId), ({ ref }) =>
    table(db, 'questions').doc(ref.id).delete(),
  );
  for (const name of ['outsideCleanings', 'applications', 'relations', 'offeredRuns'] as const) {
    await deleteAll(table(db, name).where('managerId', '==', userId));
  }
}

/** Whatever leads to other data goes after that data, and the user document last of all, so a rerun finds the rest. */
async function purge(services: Work, userId: string): Promise<void> {
  const { db, auth } = services;
  await withdraw(services, userId);

  await purgeHost(services, userId);
  await purgeManager(services, userId);

  await forEach(table(db, 'photos').where('ownerId', '==', userId), async (doc) =>
    (await isInReport(services, doc.value))
      ? doc.ref.update({ ownerId: null })
      : removePhoto(services, doc.value),
  );
  const threads = table(db, 'threads');
  for (const field of ['spans', 'told'])
    await updateAll(threads.orderBy(`${field}.${userId}`), { [`${field}.${userId}`]: FieldValue.delete() });
  await deleteAll(db.collectionGroup('messages').where('senderId', '==', userId));
  await updateAll(threads.where('lastMessage.senderId', '==', userId), { lastMessage: FieldValue.delete() });
  await updateAll(threads.where('memberIds', 'array-contains', userId), {
    memberIds: FieldValue.arrayRemove(userId),
  });
  for (const name of ['outbox', 'inbox'] as const)
    await deleteAll(table(db, name).where('people', 'array-contains', userId));

  for (const name of ['quotas', 'readMarks'] as const)
    await deleteAll(table(db, name).where('userId', '==', userId));

  const { errors } = await auth.deleteUsers([userId]);
  if (errors[0]) throw new Error(errors[0].error.message);
  const batch = db.batch();
  for (const name of ['managerProfiles', 'settlementAccounts', 'settlementSecrets', 'users'] as const) {
    batch.delete(table(db, name).doc(userId));
  }
  await batch.commit();
}

export async function purgeAccounts(services: Work): Promise<void> {
  const due = table(services.db, 'users').where('deletionRequestedAt', '<=', services.clock.now() - WAIT);
  await pMap(each(due), ({ ref }) => purge(services, ref.id), { concurrency: 1, stopOnError: false });
}
