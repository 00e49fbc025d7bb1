import pMap from 'p-map';
import { SLOTS } from '@domain/place';
import { changeSchedule } from '../schedule/changeSchedule';
import { assignAround, EACH_PLACE } from '../schedule/triggers';
import type { Handler } from '../callable';
import { updateAll } from '../data/bulk';
import { each, table } from '../data/collections';
import { NO_TOKEN } from '../push/tokens';
import type { Services } from '../services';

function leavePlace(services: Services, accommodationId: string, userId: string): Promise<void> {
  return changeSchedule(
    services,
    accommodationId,
    ({ place }, writes) => {
      for (const slot of SLOTS) {
        if (place[`${slot}ManagerId`] === userId) place[`${slot}ManagerId`] = null;
      }
      if (place.hostId !== userId) return;
      place.archived = true;
      writes.push((batch) => batch.delete(table(services.db, 'feeds').doc(accommodationId)));
    },
    { actorId: userId },
  );
}

/** Takes a user who has asked for deletion out of everyone's plans. Running it again finishes an interrupted run. */
export async function withdraw(services: Services, userId: string): Promise<void> {
  const { db } = services;
  for (const field of ['hostId', 'dedicatedManagerId', 'backupManagerId']) {
    const places = each(table(db, 'accommodations').where(field, '==', userId));
    await pMap(places, ({ ref }) => leavePlace(services, ref.id, userId), EACH_PLACE);
  }
  await assignAround(services, userId);
  await updateAll(table(db, 'jobPostings').where('hostId', '==', userId).where('status', '==', 'open'), {
    status: 'closed',
  });
}

export const requestDeletion: Handler<'requestDeletion'> = async (services, { id, roles }) => {
  const { db, auth, clock } = services;
  const batch = db
    .batch()
    .update(table(db, 'users').doc(id), { deletionRequestedAt: clock.now(), ...NO_TOKEN });
  if (roles.includes('manager')) batch.update(table(db, 'managerProfiles').doc(id), { hidden: true });
  await batch.commit();
  await Promise.all([auth.updateUser(id, { disabled: true }), withdraw(services, id)]);
};
