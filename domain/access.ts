import { isConfirmed } from './cleaning';
import type { Schedule } from './schedule';
import { type Day, endOfDay, type Instant } from './time';

interface Hold {
  managerId: string;
  date: Day;
  until: Instant;
}

/**
 * Who may read an accommodation's access info and manual. A manager may while the access info was last
 * changed no later than their `readers` time, so a former manager keeps the code they knew and learns no new one.
 */
export interface AccessLedger {
  /** Accepted, unfinished cleanings, by cleaning id. Each lasts to the end of its date. */
  holds: Record<string, Hold>;
  /** When each manager last finished a cleaning here. */
  served: Record<string, Instant>;
  /** The latest of a manager's holds and `served`. The security rules read this. */
  readers: Record<string, Instant>;
}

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
