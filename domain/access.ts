import { z } from 'zod';
import { isConfirmed } from './cleaning';
import { day } from './fields';
import type { Schedule } from './schedule';
import { instant, reference } from './stored';
import { endOfDay, type Instant } from './time';

/**
 * Who may read an accommodation's access info and manual. A manager may while the access info was last
 * changed no later than their `readers` time, so a former manager keeps the code they knew and learns no new one.
 */
export const accessLedgerSchema = z.object({
  /** Accepted, unfinished cleanings, by cleaning id. Each lasts to the end of its date. */
  holds: z.record(z.string(), z.object({ managerId: reference, date: day, until: instant })),
  /** When each manager last finished a cleaning here. */
  served: z.record(z.string(), instant),
  /** The latest of a manager's holds and `served`. The security rules read this. */
  readers: z.record(z.string(), instant),
});
export type AccessLedger = z.output<typeof accessLedgerSchema>;

export const NO_ACCESS: AccessLedger = { holds: {}, served: {}, readers: {} };

/** Times are on the database's clock, `databaseNow`, because that is the clock that stamps the access info. */
export function updateAccess(ledger: AccessLedger, schedule: Schedule, databaseNow: Instant): AccessLedger {
  const holds = { ...ledger.holds };
  const served = { ...ledger.served };

  for (const cleaning of schedule.cleanings) {
    const { id, managerId, date } = cleaning;
    const earlier = holds[id];
    const held = earlier?.managerId === managerId && earlier.date === date ? earlier : undefined;
    delete holds[id];
    if (managerId && isConfirmed(cleaning)) {
      const timeLeft = Math.max(0, endOfDay(date) - schedule.now);
      const until = held?.until ?? databaseNow + timeLeft;
      holds[id] = { managerId, date, until: timeLeft > 0 ? until : Math.min(until, databaseNow) };
    } else if (held && cleaning.status === 'done') {
      served[held.managerId] = Math.max(served[held.managerId] ?? 0, Math.min(held.until, databaseNow));
    }
  }

  const readers = { ...served };
  for (const { managerId, until } of Object.values(holds)) {
    readers[managerId] = Math.max(readers[managerId] ?? 0, until);
  }
  return { holds, served, readers };
}
