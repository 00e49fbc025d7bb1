import { randomUUID } from 'node:crypto';
import { assign } from '@domain/assignment';
import { byStartTime, type Cleaning } from '@domain/cleaning';
import { feedSchema, type LinkedCalendar, linkedCalendarSchema } from '@domain/feeds/feed';
import type { Booking } from '@domain/feeds/stays';
import { applyReadings, bringNews, type Reading } from '@domain/feeds/sync';
import { SyncFailure } from '@domain/feeds/syncError';
import { unique } from '@domain/lists';
import { accommodationSchema, NEVER_SYNCED } from '@domain/place';
import { LOOKBACK_DAYS, type Schedule } from '@domain/schedule';
import { addDays, dayOf, type Instant } from '@domain/time';
import { parseFeed } from '@server/feeds/parse';

export interface Sync {
  at: Instant;
  /** Tells a place's calendars apart. */
  calendar?: string;
  body: string;
}

function readingOf({ at, body }: Sync, { id: calendarId, platform }: LinkedCalendar): Reading {
  try {
    return { calendarId, at, result: parseFeed(body, at, platform) };
  } catch (error) {
    if (!(error instanceof SyncFailure)) throw error;
    return { calendarId, at, result: error.reason };
  }
}

/** Runs one accommodation's syncs through the production parser and sync step, with memory in place of Firestore. */
export function replay(syncs: Sync[]): {
  cleanings: Cleaning[];
  failedSyncs: number;
  doubts: Schedule['doubts'];
} {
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
  const feed = feedSchema.parse({ id: place.id, calendars: [] });
  const lasting = {
    place,
    hostName: 'Host',
    hostLeft: false,
    managers: new Map(),
    teamIds: [],
    terms: { fees: {}, handovers: [] },
    arrivals: [],
    doubts: new Map(),
    newId: randomUUID,
  };
  const cleanings = new Set<Cleaning>();
  let bookings: Booking[] = [];
  let failedSyncs = 0;

  for (const sync of syncs) {
    const url = sync.calendar ?? '';
    const calendar =
      feed.calendars.find((linked) => linked.url === url) ??
      linkedCalendarSchema.parse({ id: randomUUID(), url });
    feed.calendars = unique([...feed.calendars, calendar]);
    const readings = [readingOf(sync, calendar)];

    if (bringNews(feed, readings)) {
      const today = dayOf(sync.at);
      const from = addDays(today, -LOOKBACK_DAYS);
      const schedule: Schedule = {
        ...lasting,
        cleanings: [...cleanings].filter(({ date }) => date >= from),
        now: sync.at,
        today,
      };
      ({ bookings } = applyReadings(
        schedule,
        feed,
        bookings.filter(({ checkOut }) => checkOut >= from),
        readings,
      ));
      assign(schedule);
      for (const cleaning of schedule.cleanings) cleanings.add(cleaning);
    }
    if (calendar.error) failedSyncs += 1;
  }
  return { cleanings: [...cleanings].sort(byStartTime), failedSyncs, doubts: lasting.doubts };
}
