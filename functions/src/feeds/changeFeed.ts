import { isDeepStrictEqual } from 'node:util';
import { type Feed, feedSchema } from '@domain/feeds/feed';
import type { Booking } from '@domain/feeds/stays';
import type { Synced } from '@domain/feeds/sync';
import { LOOKBACK_DAYS, type Schedule } from '@domain/schedule';
import { addDays } from '@domain/time';
import { readAll, readVersioned, table } from '../data/collections';
import { saveIfUnchanged } from '../data/races';
import { changeSchedule } from '../schedule/changeSchedule';
import type { Work } from '../services';

/** `changeSchedule` for a step that also changes the place's feed and bookings. */
export function changeFeed(
  work: Work,
  accommodationId: string,
  step: (schedule: Schedule, feed: Feed, bookings: Booking[]) => Synced,
): Promise<void> {
  const { db } = work;
  const [ref, bookings] = [table(db, 'feeds').doc(accommodationId), table(db, 'bookings')];
  return changeSchedule(work, accommodationId, async (schedule, writes) => {
    const [stored, before] = await Promise.all([
      readVersioned(db, 'feeds', accommodationId),
      readAll(
        bookings
          .where('accommodationId', '==', accommodationId)
          .where('checkOut', '>=', addDays(schedule.today, -LOOKBACK_DAYS)),
      ),
    ]);
    const feed = feedSchema.parse(stored?.value ?? { id: accommodationId, calendars: [] });
    const synced = step(schedule, feed, before);

    const known = new Map(before.map((booking) => [booking.id, booking]));
    for (const booking of synced.bookings) {
      if (!isDeepStrictEqual(known.get(booking.id), booking))
        writes.push((batch) => batch.set(bookings.doc(booking.id), booking));
    }
    if (feed.calendars.length > 0) writes.push(saveIfUnchanged(ref, feed, stored?.version));
    else if (stored) writes.push((batch) => batch.delete(ref));
    return synced.notices;
  });
}
