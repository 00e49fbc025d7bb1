import * as answers from '@domain/answers';
import { hasDeclined } from '@domain/asking';
import type { Cleaning } from '@domain/cleaning';
import * as choices from '@domain/hostChoices';
import { Refusal } from '@domain/refusal';
import type { Schedule } from '@domain/schedule';
import { spend } from '../accounts/quotas';
import type { Caller, Handler } from '../callable';
import { read } from '../data/collections';
import { markSeen } from '../notices/inbox';
import { changeCleaning, changeSchedule } from '../schedule/changeSchedule';
import type { Work } from '../services';
import { readAsHost, readAsManager } from './ownership';

/** An action of a host on one of their cleanings. */
async function asHost(
  work: Work,
  caller: Caller,
  { cleaningId, managerId }: { cleaningId: string; managerId?: string | null },
  choose: (schedule: Schedule, cleaning: Cleaning) => void | Promise<void>,
): Promise<void> {
  const found = await readAsHost(work.db, caller, 'cleanings', cleaningId);
  await changeCleaning(work, found, (cleaning, schedule) => choose(schedule, cleaning), {
    managerId,
    actorId: caller.id,
  });
}

/** The app chooses the id, so a call sent twice adds one cleaning. */
export const addCleaning: Handler<'addCleaning'> = async (work, caller, { accommodationId, ...plan }) => {
  await readAsHost(work.db, caller, 'accommodations', accommodationId);
  await spend(work, caller.id, 'cleanings');
  await changeSchedule(work, accommodationId, async (schedule) => {
    const existing = await read(work.db, 'cleanings', plan.id);
    if (existing?.accommodationId === accommodationId) return;
    if (existing) throw new Refusal('not_yours');
    choices.addByHand(schedule, plan);
  });
};

export const editCleaning: Handler<'editCleaning'> = (work, caller, input) =>
  asHost(work, caller, input, (schedule, cleaning) => choices.editPlan(schedule, cleaning, input));

export const reassignCleaning: Handler<'reassignCleaning'> = (work, caller, input) =>
  asHost(work, caller, input, (schedule, cleaning) => choices.reassign(schedule, cleaning, input.managerId));

export const cancelCleaning: Handler<'cancelCleaning'> = (work, caller, input) =>
  asHost(work, caller, input, choices.cancelByHost);

export const askBackup: Handler<'askBackup'> = (work, caller, input) =>
  asHost(work, caller, input, choices.askBackup);

export const markDone: Handler<'markDone'> = (work, caller, input) =>
  asHost(work, caller, input, (schedule, cleaning) => choices.markDone(schedule, cleaning, input.managerId));

export const answerRequest: Handler<'answerRequest'> = async (work, caller, { cleaningId, date, answer }) => {
  const found = await read(work.db, 'cleanings', cleaningId);
  if (!found) throw new Refusal('cancelled');
  const assertAsked = (cleaning: Cleaning): void =>
    answers.assertStillTheirs(cleaning, caller.id, date, answers.mayAnswerIds(cleaning));
  // A decline whose reply was lost is sent again.
  if (
    answer === 'decline' &&
    hasDeclined(found, caller.id) &&
    !answers.mayAnswerIds(found).includes(caller.id)
  )
    return;
  assertAsked(found);
  await changeCleaning(
    work,
    found,
    (cleaning, schedule) => {
      assertAsked(cleaning);
      answers.answerRequest(schedule, cleaning, caller.id, answer);
    },
    { actorId: caller.id },
  );
  await markSeen(work, caller, { cleaningId, revision: found.revision, ago: 0 });
};

export const sayOnMyWay: Handler<'sayOnMyWay'> = async (work, caller, { cleaningId, date }) => {
  await changeCleaning(work, await readAsManager(work.db, caller, cleaningId, date), (cleaning, schedule) => {
    answers.assertStillTheirs(cleaning, caller.id, date);
    answers.sayOnMyWay(schedule, cleaning);
  });
};
