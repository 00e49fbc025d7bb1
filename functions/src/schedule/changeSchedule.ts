import { assign } from '@domain/assignment';
import type { Cleaning } from '@domain/cleaning';
import type { Notice } from '@domain/notices/outbox';
import { Refusal } from '@domain/refusal';
import type { Schedule } from '@domain/schedule';
import type { Write } from '../data/collections';
import { retryLostRaces } from '../data/races';
import { commitWithNotices } from '../notices/outbox';
import type { Work } from '../services';
import { difference } from './difference';
import { type Extras, loadSchedule } from './loadSchedule';

interface Options extends Extras {
  actorId?: string;
}

/** Edits the working copy, adds to `writes` whatever must be saved with it, and returns any notices of its own. It may run more than once. */
type Edit = (schedule: Schedule, writes: Write[]) => void | Notice[] | Promise<void | Notice[]>;

/**
 * Applies `edit` to a place's schedule, runs assignment and the watch, and saves the result with its
 * notices, threads and access rights in a single commit.
 */
export async function changeSchedule(
  work: Work,
  accommodationId: string,
  edit?: Edit,
  options: Options = {},
): Promise<void> {
  await retryLostRaces(async () => {
    const loaded = await loadSchedule(work, accommodationId, options);
    if (!loaded) return;
    const extra: Write[] = [];
    const told = await edit?.(loaded.schedule, extra);
    assign(loaded.schedule);
    const { writes, notices } = await difference(work.db, loaded, options.actorId ?? null, extra);
    await commitWithNotices(work, [...(told ?? []), ...notices], writes);
  });
}

/** `changeSchedule` for an edit of one cleaning, which it hands over as it stands in the working copy. */
export function changeCleaning(
  work: Work,
  { id, accommodationId }: Cleaning,
  edit: (cleaning: Cleaning, ...rest: Parameters<Edit>) => ReturnType<Edit>,
  options: Options = {},
): Promise<void> {
  const editOne: Edit = (schedule, writes) => {
    const cleaning = schedule.cleanings.find((candidate) => candidate.id === id);
    if (!cleaning) throw new Refusal('not_yours');
    return edit(cleaning, schedule, writes);
  };
  return changeSchedule(work, accommodationId, editOne, { ...options, cleaningId: id });
}
