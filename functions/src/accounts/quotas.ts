import { FieldValue } from 'firebase-admin/firestore';
import { Refusal } from '@domain/refusal';
import { DAY, HOUR } from '@domain/time';
import { read, table } from '../data/collections';
import type { Services } from '../services';

/** How many of something an account may do in a period. All are well above the use of a host with 200 places. */
const QUOTAS = {
  placeSyncs: { most: 30, period: HOUR },
  syncs: { most: 3000, period: DAY },
  cleanings: { most: 1000, period: DAY },
  photos: { most: 1000, period: DAY },
  profilePhotos: { most: 50, period: DAY },
  testPushes: { most: 20, period: HOUR },
};

/** Counts one use, and refuses it past the quota. A `scope` gives each of several things a count of its own. */
export async function spend(
  { db, clock }: Services,
  userId: string,
  name: keyof typeof QUOTAS,
  scope = '',
): Promise<void> {
  const { most, period } = QUOTAS[name];
  const until = (Math.floor(clock.now() / period) + 1) * period;
  const id = [userId, name, scope, until].join('_');

  // Counted before it is checked, so that calls made at once cannot all slip through.
  await table(db, 'quotas')
    .doc(id)
    .set({ userId, until, count: FieldValue.increment(1) }, { merge: true });
  if (((await read(db, 'quotas', id))?.count ?? 0) > most)
    throw new Refusal(period === DAY ? 'daily_limit' : 'hourly_limit');
}
