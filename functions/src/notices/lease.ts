import { type Instant, MINUTE, SECOND } from '@domain/time';
import { readVersioned, table } from '../data/collections';
import { isLostRace } from '../data/races';
import type { Services } from '../services';

/** How long a worker that has gone silent is waited for, before the sweep takes over what it had to send. */
export const LEASE = 2 * MINUTE;

const RENEW_AFTER = 20 * SECOND;

export interface Lease {
  /** Whether this worker may still send. */
  keep(): Promise<boolean>;
}

/** One worker at a time runs the sweep, so that a person's notices are never split between two pushes. Null if another does. */
export async function takeSweepLease({
  db,
  clock,
}: Services): Promise<(Lease & { release(): Promise<unknown> }) | null> {
  const stored = await readVersioned(db, 'leases', 'sweep');
  if (stored && stored.value.until > clock.now()) return null;
  let version = stored?.version;

  async function holdUntil(until: Instant): Promise<boolean> {
    const ref = table(db, 'leases').doc('sweep');
    try {
      version = (await (version ? ref.update({ until }, { lastUpdateTime: version }) : ref.create({ until })))
        .writeTime;
      return true;
    } catch (error) {
      if (isLostRace(error)) return false;
      throw error;
    }
  }

  let renewedAt = clock.now();
  let held = holdUntil(renewedAt + LEASE);
  if (!(await held)) return null;
  return {
    keep() {
      if (clock.now() - renewedAt >= RENEW_AFTER) {
        renewedAt = clock.now();
        held = held.then((still) => still && holdUntil(renewedAt + LEASE));
      }
      return held;
    },
    release: () => held.then((still) => still && holdUntil(0)),
  };
}
