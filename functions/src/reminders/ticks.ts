import pMap from 'p-map';
import { reminderTime, type Tick, ticksDue } from '@domain/notices/reminders';
import { MINUTE } from '@domain/time';
import { PAGE_SIZE, pages, read, readable, table } from '../data/collections';
import { retryLostRaces } from '../data/races';
import { deliver } from '../push/deliver';
import { claim, type Leased } from '../push/outbox';
import type { Services } from '../services';
import { recordReminders } from './record';

export const PAGES_AT_ONCE = 4;
const EACH_PAGE = { concurrency: PAGES_AT_ONCE, stopOnError: false };

// A cleaning made at 17:59:59 can be saved after the 18:00 scan has passed it, so a tick is scanned once more.
const SECOND_LOOK = 3 * MINUTE;

async function runTick(services: Services, { kind, date }: Tick): Promise<void> {
  const { db, clock } = services;
  const tickId = `${date}_${kind}`;
  const now = clock.now();
  const secondLookAt = reminderTime(kind, date) + SECOND_LOOK;
  const last = await read(db, 'reminderTicks', tickId);
  if (last && (last.scannedAt >= secondLookAt || now < secondLookAt)) return;

  await pMap(
    pages(table(db, 'cleanings').where('date', '==', date)),
    async (page) =>
      deliver(
        services,
        await recordReminders(
          services,
          kind,
          readable(page).map(({ value }) => value),
        ),
      ),
    EACH_PAGE,
  );
  await table(db, 'reminderTicks').doc(tickId).set({ scannedAt: now });
}

/** Date and kind come from the clock, because a forced run can carry the next tick's schedule time. */
export async function sendReminders(services: Services): Promise<void> {
  await pMap(ticksDue(services.clock.now()), (tick) => runTick(services, tick), {
    concurrency: 1,
    stopOnError: false,
  });
}

async function* claimDue(services: Services): AsyncGenerator<Leased[]> {
  const due = table(services.db, 'outbox').where('dueAt', '<=', services.clock.now()).limit(PAGE_SIZE);
  for (;;) {
    const leased = await retryLostRaces(async () => {
      const { docs } = await due.get();
      return claim(services, readable(docs));
    });
    if (leased.length === 0) return;
    yield leased;
  }
}

/** Finishes missed and interrupted ticks, then sends due retries and whatever a dead worker had claimed. */
export async function sweep(services: Services): Promise<void> {
  try {
    await sendReminders(services);
  } finally {
    await pMap(claimDue(services), (leased) => deliver(services, leased), EACH_PAGE);
  }
}
