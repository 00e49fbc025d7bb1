import { assign } from '@domain/assignment';
import type { Cleaning } from '@domain/cleaning';
import { Refusal } from '@domain/refusal';
import type { Schedule } from '@domain/schedule';
import type { Write } from '../data/collections';
import { retryLostRaces } from '../data/races';
import { deliverOrLeave } from '../push/deliver';
import { commitWithNotices } from '../push/outbox';
import type { Services } from '../services';
import { difference } from './difference';
import { type Extras, loadSchedule } from './loadSchedule';

interface Options extends Extras {
  actorId?: string;
}

/** Edits the working copy, and adds to `writes` whatever must be saved with it. It may run more than once. */
type Edit = (schedule: Schedule, writes: Write[]) => void | Promise<void>;

/**
 * The one way in which cleanings change. It applies `edit`, runs assignment, and saves the result with its
 * notices, threads and access rights in a single commit. Pushes go out after that commit.
 */
export async function changeSchedule(
  services: Services,
  accommodationId: string,
  edit?: Edit,
  options: Options = {},
): Promise<void> {
  const leased = await retryLostRaces(async () => {
    const loaded = await loadSchedule(services, accommodationId, options);
    if (!loaded) return [];
    const extra: Write[] = [];
    await edit?.(loaded.schedule, extra);
    assign(loaded.schedule);
    const { writes, notices } = difference(services.db, loaded, options.actorId ?? null, extra);
    return commitWithNotices(services, notices, writes);
  });
  await deliverOrLeave(services, leased);
}

/** `changeSchedule` for an edit of one cleaning, which it hands over as it stands in the working copy. */
export function changeCleaning(
  services: Services,
  { id, accommodationId }: Cleaning,
  edit: (cleaning: Cleaning, ...rest: Parameters<Edit>) => ReturnType<Edit>,
  options: Options = {},
): Promise<void> {
  const editOne: Edit = (schedule, writes) => {
    const cleaning = schedule.cleanings.find((candidate) => candidate.id === id);
    if (!cleaning) throw new Refusal('not_yours');
    return edit(cleaning, schedule, writes);
  };
  return changeSchedule(services, accommodationId, editOne, { ...options, cleaningIds: [id] });
}
