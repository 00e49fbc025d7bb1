import { groupBy, present } from '@domain/lists';
import { bundle } from '@domain/notices/bundles';
import type { Item } from '@domain/notices/item';
import { isReminder } from '@domain/notices/kinds';
import { reminderTime, tickTime } from '@domain/notices/reminders';
import { cleaningIn } from '@domain/notices/subject';
import { countPush, relationId } from '@domain/relation';
import { dayOf } from '@domain/time';
import { readMany, readVersioned } from '../data/collections';
import { retryLostRaces } from '../data/races';
import type { Services } from '../services';

/** The relation whose daily allowance an item draws on, if any. The two ticks are free, and so is the outcome of her own application. */
function allowanceOf({ delivery: { kind, role, userId }, subject }: Item): string | null {
  const cleaning = cleaningIn(subject);
  const isAtTick =
    isReminder(kind) && cleaning && reminderTime(kind, cleaning) === tickTime(kind, cleaning.date);
  if (role !== 'manager' || isAtTick || subject.type === 'posting') return null;
  return subject.hostId && subject.hostId !== userId ? relationId(subject.hostId, userId) : null;
}

function drawOn({ db, clock }: Services, id: string, key: string): Promise<boolean> {
  return retryLostRaces(async () => {
    const relation = await readVersioned(db, 'relations', id);
    if (!relation) return true;
    const pushes = countPush(relation.value, key, dayOf(clock.now()));
    if (pushes) await relation.ref.update({ pushes }, { lastUpdateTime: relation.version });
    return pushes !== null;
  });
}

/** The items that come from a host for whom their manager has never accepted a cleaning, past that host's pushes for the day. */
export async function overAllowance(services: Services, items: Item[]): Promise<Set<Item>> {
  const relations = await readMany(services.db, 'relations', present(items.map(allowanceOf)));
  const fromStrangers = items.filter(
    (item) => relations.get(allowanceOf(item) ?? '')?.value.accepted === false,
  );
  const over = await Promise.all(
    [...groupBy(fromStrangers, (item) => allowanceOf(item) ?? '')].flatMap(([id, theirs]) =>
      bundle(theirs).map(async (together) =>
        (await drawOn(services, id, together[0].entry.id)) ? [] : together,
      ),
    ),
  );
  return new Set(over.flat());
}
