import { assertStillTheirs } from '@domain/answers';
import { type Cleaning, isConfirmed } from '@domain/cleaning';
import type { Photo } from '@domain/photo';
import { Refusal } from '@domain/refusal';
import { applyStep, emptyRun, findingsOf, type RunStep } from '@domain/run';
import { type Instant, instantOf } from '@domain/time';
import { transition } from '@domain/transitions';
import type { Handler } from '../callable';
import { readMany, readVersioned, table, type Write } from '../data/collections';
import { retryLostRaces, saveIfUnchanged } from '../data/races';
import { removePhoto } from '../media/remove';
import { commitWithNotices } from '../notices/outbox';
import { changeCleaning } from '../schedule/changeSchedule';
import type { Services } from '../services';
import { readAsManager } from './ownership';

/** A finished run passes, so that a step whose reply was lost can be sent again. */
export function assertRunnable(cleaning: Cleaning, now: Instant): void {
  if (!isConfirmed(cleaning) && cleaning.status !== 'done') throw new Refusal('not_accepted');
  if (now < instantOf(cleaning.date)) throw new Refusal('too_early');
}

/** The photos that the steps name, as far as this cleaning's manager uploaded them for it. */
async function uploadsOf({ db }: Services, cleaning: Cleaning, steps: RunStep[]): Promise<Photo[]> {
  const ids = steps.flatMap(({ action }) => ('photoId' in action ? [action.photoId] : []));
  return [...(await readMany(db, 'photos', ids)).values()]
    .map(({ value }) => value)
    .filter(({ ownerId, stored }) => stored && ownerId === cleaning.managerId)
    .filter(({ target }) => 'cleaningId' in target && target.cleaningId === cleaning.id);
}

export const recordRun: Handler<'recordRun'> = async (services, caller, { cleaningId, date, steps }) => {
  const { db, clock } = services;
  const found = await readAsManager(db, caller, cleaningId, date);
  const uploads = await uploadsOf(services, found, steps);
  let run = emptyRun(cleaningId);

  const advance = async (cleaning: Cleaning): Promise<Write> => {
    const now = clock.now();
    assertStillTheirs(cleaning, caller.id, date);
    assertRunnable(cleaning, now);
    const stored = await readVersioned(db, 'runs', cleaningId);
    run = stored?.value ?? emptyRun(cleaningId);
    for (const { id, at, action } of steps.filter((step) => !run.stepIds.includes(step.id))) {
      const isUploaded = (photo: Photo): boolean =>
        action.type === 'photo' && photo.id === action.photoId && photo.target.kind === action.kind;
      if (action.type === 'photo' && !uploads.some(isUploaded)) throw new Refusal('photo_missing');
      // The phone's time stands, as long as it lies between the start of the cleaning's day and now.
      run = applyStep(run, { id, action, at: Math.min(now, Math.max(at, instantOf(date))) });
    }
    return saveIfUnchanged(table(db, 'runs').doc(cleaningId), run, stored?.version);
  };

  // Ticks change nothing of the cleaning, so they need not load its schedule.
  if (found.status === 'in_progress' && steps.every(({ action }) => action.type !== 'finish')) {
    await retryLostRaces(async () => {
      const current = await readVersioned(db, 'cleanings', cleaningId);
      if (!current) throw new Refusal('cancelled');
      // This stores nothing, but fails if the host has just taken the cleaning over.
      const unchanged: Write = (batch) =>
        batch.update(current.ref, { id: cleaningId }, { lastUpdateTime: current.version });
      await commitWithNotices(services, [], [await advance(current.value), unchanged]);
    });
  } else {
    await changeCleaning(services, found, async (cleaning, _schedule, writes) => {
      writes.push(await advance(cleaning));
      const { startedAt, finishedAt } = run;
      if (cleaning.status === 'accepted' && startedAt !== null) transition(cleaning, 'start', { startedAt });
      if (cleaning.status === 'in_progress' && finishedAt !== null)
        transition(cleaning, 'finish', { finishedAt });
      if (finishedAt !== null) cleaning.findings = findingsOf(run);
    });
  }

  const removed = uploads.filter((upload) => run.photos.every((photo) => photo.id !== upload.id));
  await Promise.all(removed.map((photo) => removePhoto(services, photo)));
  return run;
};
