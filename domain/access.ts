import { z } from 'zod';
import { type Cleaning, isConfirmed } from './cleaning';
import { day } from './fields';
import { unique } from './lists';
import type { Schedule } from './schedule';
import { instant, reference } from './stored';
import { dayOf, endOfDay, type Instant } from './time';

/**
 * Who may read an accommodation's access info and manual. A manager may read either while it was last
 * changed no later than their `readers` time, so nobody learns what is written after their work there.
 */
export const accessLedgerSchema = z.object({
  /** Accepted, unfinished cleanings, by cleaning id. */
  holds: z.record(z.string(), z.object({ managerId: reference, date: day, until: instant })),
  /** When each manager last finished a cleaning here. */
  served: z.record(z.string(), instant),
  /** The latest of a manager's holds and `served`. The security rules read this. */
  readers: z.record(z.string(), instant),
  /** Those who have been shown the door code, and have not been locked out since. */
  shownIds: z.array(reference).default([]),
  /** Those who have lost their slot and still hold a cleaning. */
  leavingIds: z.array(reference).default([]),
});
export type AccessLedger = z.output<typeof accessLedgerSchema>;

export const NO_ACCESS: AccessLedger = { holds: {}, served: {}, readers: {}, shownIds: [], leavingIds: [] };

const FOREVER = Number.MAX_SAFE_INTEGER;

/** A slot holder's lasts as long as the cleaning is open. Another's ends with its date, or with the day on which she took it on overdue. */
function holdEnd(
  schedule: Schedule,
  cleaning: Cleaning,
  earlier: Instant | undefined,
  databaseNow: Instant,
): Instant {
  if (schedule.teamIds.includes(cleaning.managerId ?? '')) return FOREVER;
  const timeLeft =
    Math.max(endOfDay(cleaning.date), endOfDay(dayOf(cleaning.acceptedAt ?? 0))) - schedule.now;
  if (timeLeft <= 0) return Math.min(earlier ?? FOREVER, databaseNow);
  return earlier === undefined || earlier === FOREVER ? databaseNow + timeLeft : earlier;
}

/**
 * `formerTeamIds` held a slot before this change. Times are on the database's clock, `databaseNow`, because
 * that is the clock that stamps the access info.
 */
export function updateAccess(
  ledger: AccessLedger,
  schedule: Schedule,
  formerTeamIds: string[],
  databaseNow: Instant,
): AccessLedger {
  const holds = { ...ledger.holds };
  const served = { ...ledger.served };

  for (const cleaning of schedule.cleanings) {
    const { id, managerId, date } = cleaning;
    const earlier = holds[id];
    const held = earlier?.managerId === managerId && earlier.date === date ? earlier : undefined;
    delete holds[id];
    if (managerId && isConfirmed(cleaning)) {
      holds[id] = { managerId, date, until: holdEnd(schedule, cleaning, held?.until, databaseNow) };
    } else if (held && cleaning.status === 'done') {
      served[held.managerId] = Math.max(served[held.managerId] ?? 0, Math.min(held.until, databaseNow));
    }
  }

  const holderIds = Object.values(holds).map(({ managerId }) => managerId);
  const goneIds = ledger.shownIds.filter((managerId) => !schedule.managers.has(managerId));
  const outIds = unique([...ledger.leavingIds, ...formerTeamIds, ...goneIds]).filter(
    (managerId) => !schedule.teamIds.includes(managerId),
  );
  for (const managerId of outIds) delete served[managerId];

  const readers = { ...served };
  for (const { managerId, until } of Object.values(holds))
    readers[managerId] = Math.max(readers[managerId] ?? 0, until);

  return {
    holds,
    served,
    readers,
    shownIds: unique([
      ...ledger.shownIds.filter((managerId) => !outIds.includes(managerId)),
      ...holderIds,
    ]).sort(),
    leavingIds: outIds.filter((managerId) => holderIds.includes(managerId)),
  };
}
