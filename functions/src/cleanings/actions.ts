import * as assignment from '@domain/assignment';
import { Refusal } from '@domain/refusal';
import * as scheduling from '@domain/schedule';
import { changeCleaning, changeSchedule } from '../schedule/changeSchedule';
import type { Handler } from '../callable';
import { read } from '../data/collections';
import { readAsHost, readAsManager } from './ownership';

/** The app chooses the id, so a call sent twice adds one cleaning. */
export const addCleaning: Handler<'addCleaning'> = async (
  services,
  caller,
  { accommodationId, ...fields },
) => {
  await readAsHost(services.db, caller, 'accommodations', accommodationId);
  await changeSchedule(services, accommodationId, async (schedule) => {
    const existing = await read(services.db, 'cleanings', fields.id);
    if (existing?.accommodationId === accommodationId) return;
    if (existing) throw new Refusal('not_yours');
    if (schedule.place.archived) throw new Refusal('archived');
    if (fields.date < schedule.today) throw new Refusal('past_date');
    scheduling.addCleaning(schedule, fields);
  });
};

export const reassignCleaning: Handler<'reassignCleaning'> = async (
  services,
  caller,
  { cleaningId, managerId },
) => {
  await changeCleaning(
    services,
    await readAsHost(services.db, caller, 'cleanings', cleaningId),
    (cleaning, schedule) => assignment.reassign(schedule, cleaning, managerId),
    { managerId, actorId: caller.id },
  );
};

export const cancelCleaning: Handler<'cancelCleaning'> = async (services, caller, { cleaningId }) => {
  await changeCleaning(
    services,
    await readAsHost(services.db, caller, 'cleanings', cleaningId),
    (cleaning) => {
      if (cleaning.status !== 'cancelled') scheduling.cancelCleaning(cleaning, 'host');
    },
  );
};

export const answerRequest: Handler<'answerRequest'> = async (
  services,
  caller,
  { cleaningId, date, answer },
) => {
  await changeCleaning(
    services,
    await readAsManager(services.db, caller, cleaningId, date),
    (cleaning, schedule) => {
      assignment.assertStillTheirs(cleaning, caller.id, date);
      assignment.answerRequest(schedule, cleaning, answer);
    },
    { actorId: caller.id },
  );
};
