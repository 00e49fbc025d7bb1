import { assertStillTheirs } from '@domain/answers';
import { type Cleaning, isConfirmed } from '@domain/cleaning';
import type { Photo } from '@domain/photo';
import { Refusal } from '@domain/refusal';
import { applyStep, emptyRun, findingsOf } from '@domain/run';
import { type Instant, instantOf } from '@domain/time';
import { transition } from '@domain/transitions';
import type { Handler } from '../callable';
import { readMany, readVersioned, table, type Write } from '../data/collections';
import { retryLostRaces, saveIfUnchanged } from '../data/races';
import { isOwnRunPhoto, reservePhotos } from '../media/records';
import { removePhoto } from '../media/remove';
import { commitWithNotices } from '../notices/outbox';
import { changeCleaning } from '../schedule/changeSchedule';
import { readAsManager } from './ownership';

/** A finished run passes, so that a step whose reply was lost can be sent again. */
export function assertRunnable(cleaning: Cleaning, now: Instant): void {
  if (!isConfirmed(cleaning) && cleaning.status !== 'done') throw new Refusal('not_accepted');
  if (now < instantOf(cleaning.date)) throw new Refusal('too_early');
}

export const recordRun: Handler<'recordRun'> = async (services, caller, { cleaningId, date, steps }) => {
  const { db, clock } = services;
  const found = await readAsManager(db, caller, cleaningId, date);
  const photoIds = steps.flatMap(({ action }) => ('photoId' in action ? [action.photoId] : []));
  let own: Photo[] = [];
  let run = emptyRun(cleaningId);

  const advance = async (cleaning: Cleaning): Promise<Write[]> => {
    const now = clock.now();
    assertStillTheirs(cleaning, caller.id, date);
    assertRunnable(cleaning, now);
    const [stored, records] = await Promise.all([
      readVersioned(db, 'runs', cleaningId),
      readMany(db, 'photos', photoIds),
    ]);
    own = [...records.values()]
      .map(({ value }) => value)
      .filter((photo) => isOwnRunPhoto(photo, caller.id, cleaningId));
    run = stored?.value ?? emptyRun(cleaningId);
    for (const { id, at, action } of steps.filter((step) => !run.stepIds.includes(step.id))) {
      if (action.type === 'photo') {
        const record = records.get(action.photoId)?.value;
        const isUsable = record ? own.includes(record) && record.target.kind === action.kind : true;
        if (!isUsable || !(action.pending || record?.stored)) throw new Refusal('photo_missing', id);
      }
      // The phone's time stands, as long as it lies between the start of the cleaning's day and now.
      run = applyStep(run, { id, action, at: Math.min(now, Math.max(at, instantOf(date))) });
    }
    const added = run.photos.filter((photo) => photoIds.includes(photo.id));
    return [
      saveIfUnchanged(table(db, 'runs').doc(cleaningId), run, stored?.version),
      ...reservePhotos(services, added, records, { managerId: caller.id, cleaningId, date }),
    ];
  };

  // Ticks change nothing of the cleaning, so they need not load its schedule.
  if (found.status === 'in_progress' && steps.every(({ action }) => action.type !== 'finish')) {
    await retryLostRaces(async () => {
      const current = await readVersioned(db, 'cleanings', cleaningId);
      if (!current) throw new Refusal('cancelled');
      // This stores nothing, but fails if the host has just taken the cleaning over.
      const unchanged: Write = (batch) =>
        batch.update(current.ref, { id: cleaningId }, { lastUpdateTime: current.version });
      await commitWithNotices(services, [], [...(await advance(current.value)), unchanged]);
    });
  } else {
    await changeCleaning(services, found, async (cleaning, _schedule, writes) => {
      writes.push(...(await advance(cleaning)));
      const { startedAt, finishedAt } = run;
      if (cleaning.status === 'accepted' && startedAt !== null) transition(cleaning, 'start', { startedAt });
      if (cleaning.status === 'in_progress' && finishedAt !== null)
        transition(cleaning, 'finish', { finishedAt });
      if (finishedAt !== null) cleaning.findings = findingsOf(run);
    });
  }

  // What a store that is down does not remove now goes with the unattached photos.
  const removed = own.filter((record) => run.photos.every((photo) => photo.id !== record.id));
  await Promise.allSettled(removed.map((photo) => removePhoto(services, photo)));
  return run;
};
