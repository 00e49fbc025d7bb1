import { assign } from '@domain/assignment';
import { byStartTime, type Cleaning } from '@domain/cleaning';
import type { Booking } from '@domain/feeds/stays';
import { applyCalendar, syncFailed, syncSucceeded } from '@domain/feeds/sync';
import { SyncFailure } from '@domain/feeds/syncError';
import { accommodationSchema, NEVER_SYNCED } from '@domain/place';
import { LOOKBACK_DAYS, type Schedule } from '@domain/schedule';
import { addDays, dayOf, type Instant } from '@domain/time';
import { parseFeed } from '@server/feeds/parse';

export interface Sync {
  at: Instant;
  body: string;
}

/** Runs one accommodation's syncs through the production parser and rules, with memory in place of Firestore. */
export function replay(syncs: Sync[]): { cleanings: Cleaning[]; failedSyncs: number } {
  const place = accommodationSchema.parse({
    id: 'place',
    hostId: 'host',
    name: 'Place',
    region: '',
    feeAmount: 0,
    dedicatedManagerId: null,
    backupManagerId: null,
    archived: false,
    ...NEVER_SYNCED,
  });
  const cleanings = new Set<Cleaning>();
  const bookings = new Map<string, Booking>();
  let lastId = 0;

  function sync({ at, body }: Sync): void {
    const calendar = parseFeed(body, at);
    if (calendar.digest === place.syncDigest) {
      Object.assign(place, syncSucceeded(calendar));
      return;
    }
    const today = dayOf(at);
    const from = addDays(today, -LOOKBACK_DAYS);
    const schedule: Schedule = {
      place,
      cleanings: [...cleanings].filter(({ date }) => date >= from),
      hostName: 'Host',
      hostLeft: false,
      managers: new Map(),
      teamIds: [],
      terms: { fees: {}, handovers: [] },
      doubts: new Map(),
      now: at,
      today,
      newId: () => String(++lastId),
    };
    const known = [...bookings.values()].filter(({ checkOut }) => checkOut >= from);
    for (const booking of applyCalendar(schedule, known, calendar)) bookings.set(booking.id, booking);
    assign(schedule);
    for (const cleaning of schedule.cleanings) cleanings.add(cleaning);
  }

  let failedSyncs = 0;
  for (const next of syncs) {
    try {
      sync(next);
    } catch (error) {
      if (!(error instanceof SyncFailure)) throw error;
      Object.assign(place, syncFailed(error.reason));
    }
    if (place.syncStatus === 'failed') failedSyncs += 1;
  }
  return { cleanings: [...cleanings].sort(byStartTime), failedSyncs };
}
