import pMap from 'p-map';
import type { Handler } from '../callable';
import { updateAll } from '../data/bulk';
import { each, table } from '../data/collections';
import { passOver } from '../data/unreadable';
import { deviceFields } from '../notices/devices';
import { changeSchedule } from '../schedule/changeSchedule';
import { assignAround } from '../schedule/triggers';
import type { Work } from '../services';

const closePlace = (work: Work, accommodationId: string): Promise<void> =>
  changeSchedule(work, accommodationId, ({ place }, writes) => {
    place.archived = true;
    writes.push((batch) => batch.delete(table(work.db, 'feeds').doc(accommodationId)));
  }).catch(passOver);

/** Takes a user who has asked for deletion out of everyone's plans. Running it again finishes an interrupted run. */
export async function withdraw(work: Work, userId: string): Promise<void> {
  const { db } = work;
  await pMap(
    each(table(db, 'accommodations').where('hostId', '==', userId)),
    ({ ref }) => closePlace(work, ref.id),
    { concurrency: 16 },
  );
  await assignAround(work, userId);
  await updateAll(table(db, 'jobPostings').where('hostId', '==', userId).where('status', '==', 'open'), {
    status: 'closed',
  });
}

export const requestDeletion: Handler<'requestDeletion'> = async (services, { id, roles }) => {
  const { db, auth, clock } = services;
  const batch = db
    .batch()
    .update(table(db, 'users').doc(id), { deletionRequestedAt: clock.now(), ...deviceFields([]) });
  if (roles.includes('manager')) batch.update(table(db, 'managerProfiles').doc(id), { hidden: true });
  await batch.commit();
  await Promise.all([auth.updateUser(id, { disabled: true }), withdraw(services, id)]);
};
