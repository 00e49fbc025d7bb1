import pMap from 'p-map';
import { type Accommodation, type Feed, NEVER_SYNCED } from '@domain/place';
import { Refusal } from '@domain/refusal';
import { cancelCleaning, upcoming } from '@domain/schedule';
import type { Handler } from '../callable';
import { readAsHost } from '../cleanings/ownership';
import { pages, read, readable, readMany, table, type Versioned } from '../data/collections';
import { changeSchedule } from '../schedule/changeSchedule';
import type { Services, Work } from '../services';
import { editBookings } from './bookings';
import { syncFeed, syncPlace } from './syncFeed';

const FEEDS_AT_ONCE = 64;

async function* linkedPlaces({ db }: Services): AsyncGenerator<[Feed, Versioned<Accommodation>]> {
  for await (const page of pages(table(db, 'feeds'))) {
    const places = await readMany(
      db,
      'accommodations',
      page.map(({ id }) => id),
    );
    for (const feed of readable(page)) {
      const place = places.get(feed.ref.id);
      if (place) yield [feed.value, place];
    }
  }
}

export async function syncFeeds(services: Work): Promise<void> {
  await pMap(linkedPlaces(services), ([feed, place]) => syncFeed(services, feed, place), {
    concurrency: FEEDS_AT_ONCE,
    stopOnError: false,
  });
}

export const syncNow: Handler<'syncNow'> = async (services, caller, { accommodationId }) => {
  const place = await readAsHost(services.db, caller, 'accommodations', accommodationId);
  if (place.archived) throw new Refusal('archived');
  if (!(await syncPlace(services, accommodationId))) throw new Refusal('no_feed');
  return { error: (await read(services.db, 'accommodations', accommodationId))?.syncError ?? null };
};

export const unlinkFeed: Handler<'unlinkFeed'> = async (services, caller, { accommodationId }) => {
  const { db } = services;
  await readAsHost(db, caller, 'accommodations', accommodationId);
  await changeSchedule(services, accommodationId, async (schedule, writes) => {
    Object.assign(schedule.place, NEVER_SYNCED);
    for (const cleaning of upcoming(schedule)) {
      if (cleaning.source === 'booking') cancelCleaning(cleaning, 'unlinked');
    }
    const cancellations = await editBookings(db, schedule, (bookings) =>
      bookings
        .filter(({ checkOut }) => checkOut >= schedule.today)
        .map((booking) => ({ ...booking, cancelled: true })),
    );
    writes.push(...cancellations, (batch) => batch.delete(table(db, 'feeds').doc(accommodationId)));
  });
};
