import type { Query } from 'firebase-admin/firestore';
import { NOTICE_LIFETIME_DAYS, SHARDS } from '@domain/notices/outbox';
import { DAY, dayOf } from '@domain/time';
import { deleteAll } from '../data/bulk';
import { table } from '../data/collections';
import type { Services } from '../services';
import { removeUnattachedPhotos } from './photos';

const TICK_LIFETIME = 7 * DAY;

/** Removes what has outlived its use. Cleanings, reports, earnings and chat stay. */
export async function tidy(services: Services): Promise<void> {
  const { db, clock } = services;
  const now = clock.now();
  const longAgo = now - NOTICE_LIFETIME_DAYS * DAY;
  const outlived: Query[] = [
    ...(['inbox', 'outbox'] as const).map((name) =>
      table(db, name).where('shard', 'in', SHARDS).where('createdAt', '<', longAgo),
    ),
    table(db, 'bookings').where('checkOut', '<', dayOf(longAgo)),
    table(db, 'offeredRuns').where('offeredAt', '<', longAgo),
    table(db, 'questions').where('until', '<', dayOf(now)),
    table(db, 'reminderTicks').where('scannedAt', '<', now - TICK_LIFETIME),
    ...(['quotas', 'platformPauses'] as const).map((name) => table(db, name).where('until', '<', now)),
  ];
  await Promise.all(outlived.map(deleteAll));
  await removeUnattachedPhotos(services);
}
