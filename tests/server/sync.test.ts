import { expect, test, vi } from 'vitest';
import { syncedAt } from '@domain/feeds/feed';
import { SyncFailure } from '@domain/feeds/syncError';
import { HOUR, MINUTE, timeOf } from '@domain/time';
import { AT_ONCE_PER_PLATFORM } from '@server/feeds/reader';
import { addPlace } from '../../dev/actors';
import { airbnbCalendar, newStay } from '../../dev/standIns/calendars';
import { booking, closed } from '../support/ical';
import { seoul } from '../support/schedule';
import { createWorld, dump, refusalOf } from '../support/world';

const stays = [
  newStay('2027-03-01', '2027-03-04'),
  newStay('2027-03-04', '2027-03-08'),
  newStay('2027-03-10', '2027-03-12'),
];
const statuses = async (world) => (await world.cleanings()).map(({ status }) => status);

test('several syncs at once make each cleaning once, and store nothing about guests', async () => {
  const world = await createWorld();
  await world.link(() => airbnbCalendar(stays));
  await Promise.all([
    world.run('syncFeeds'),
    world.run('syncFeeds'),
    world.call(world.host, 'syncNow', { accommodationId: world.place }),
  ]);
  expect(await world.cleanings()).toMatchObject([
    { date: '2027-03-04', status: 'requested', windowStart: '11:00', windowEnd: '15:00', fee: 40_000 },
    { date: '2027-03-08', unassignedReason: 'waiting' },
    { date: '2027-03-12', unassignedReason: 'waiting' },
  ]);
  expect(await world.all('bookings')).toHaveLength(3);
  expect(world.pushes).toHaveLength(1);
  expect(JSON.stringify(await dump(world))).not.toMatch(/Reserved|HMSAMPLE|Phone Number/);
});

test('an unchanged calendar reads nothing of its place and writes nothing, yet has a true last-sync time', async () => {
  const world = await createWorld();
  await world.sync(...stays);
  await world.link(() => airbnbCalendar(stays.toReversed()));
  const before = await dump(world);
  const opened = vi.spyOn(world.db, 'collection');
  await world.run('syncFeeds', '2027-03-01 09:30');
  expect(
    opened.mock.calls.flat().filter((name) => /accommodations|schedules|cleanings|bookings/.test(name)),
  ).toEqual([]);
  expect(await dump(world)).toMatchObject(before);

  const lastSync = async () => {
    const feed = await world.read('feeds', world.place);
    return timeOf(syncedAt(feed, feed.calendars[0], (await world.read('syncRounds', 'last')).startedAt));
  };
  expect(await lastSync()).toBe('09:30');
  await world.link(() => 'Bad Gateway');
  await world.run('syncFeeds', '2027-03-01 10:00');
  expect(await lastSync()).toBe('09:30');
});

test.each([
  ['server_error', () => Promise.reject(new SyncFailure('server_error'))],
  ['not_a_calendar', () => '<html>Sign in</html>'],
  ['cut_off', () => airbnbCalendar(stays).slice(0, 500)],
  ['suddenly_empty', () => airbnbCalendar([])],
])('a failed sync (%s) keeps all data, and the next good one clears it', async (error, download) => {
  const world = await createWorld();
  const cleanings = await world.sync(...stays);
  await world.link(download);
  expect(await world.call(world.host, 'syncNow', { accommodationId: world.place })).toEqual({ error });
  expect((await world.read('accommodations', world.place)).syncStatus).toBe('failed');
  expect(await world.cleanings()).toEqual(cleanings);
  expect(await world.sync(...stays)).toEqual(cleanings);
  expect(await world.read('accommodations', world.place)).toMatchObject({
    syncStatus: 'ok',
    syncError: null,
  });
});

test('a slow feed delays no other', async () => {
  const world = await createWorld();
  let release;
  const slow = new Promise((resolve) => (release = resolve));
  await world.link(() => slow, await addPlace(world, { id: '0', hostId: world.host }));
  await world.link(() => airbnbCalendar(stays));
  const job = world.run('syncFeeds');
  await expect.poll(world.cleanings, { timeout: 20_000 }).toHaveLength(3);
  release(airbnbCalendar([]));
  await job;
});

test('a slow download does not undo a newer one', async () => {
  const world = await createWorld();
  let release;
  await world.link(() => new Promise((resolve) => (release = resolve)));
  const older = world.run('syncFeeds');
  await expect.poll(() => release, { timeout: 20_000 }).toBeDefined();
  world.wait(5000);
  await world.sync(stays[0]);
  release(airbnbCalendar([]));
  await older;
  expect(await statuses(world)).toEqual(['requested']);
});

test("unlinking cancels the calendar's cleanings and no others, and linking again brings them back", async () => {
  const world = await createWorld();
  await world.sync(stays[0]);
  await world.addCleaning('2027-03-20');
  await world.call(world.host, 'unlinkFeed', { accommodationId: world.place });
  await world.run('syncFeeds');
  expect(await statuses(world)).toEqual(['cancelled', 'requested']);
  await world.sync(stays[0]);
  expect(await statuses(world)).toEqual(['requested', 'requested']);
});

test('archiving stops sync and cancels what lies ahead, and restoring brings the checkouts back', async () => {
  const world = await createWorld();
  await world.sync(stays[0]);
  await world.addCleaning('2027-03-20');
  await world.edit('onPlaceChanged', `accommodations/${world.place}`, { archived: true });
  await world.run('syncFeeds');
  expect(await statuses(world)).toEqual(['cancelled', 'cancelled']);

  await world.edit('onPlaceChanged', `accommodations/${world.place}`, { archived: false });
  expect(await statuses(world)).toEqual(['requested', 'unassigned']);
  expect(world.titlesTo(world.manager)).toEqual([
    'Cleaning request',
    'Cleaning cancelled',
    'Cleaning request',
  ]);
});

test('a link is saved only if it reads, is new and is one of six, and each can be removed alone', async () => {
  const world = await createWorld();
  const link = (name) =>
    world.call(world.host, 'syncNow', {
      accommodationId: world.place,
      url: ` webcal://calendar.example/${name} `,
    });
  for (let n = 0; n < 7; n++)
    world.feeds.set(`https://calendar.example/${n}`, () => airbnbCalendar(stays.slice(n, n + 1)));
  world.feeds.set('https://calendar.example/typo', () => Promise.reject(new SyncFailure('link_rejected')));

  expect(
    await world.call(world.host, 'previewCalendar', {
      accommodationId: world.place,
      url: 'https://calendar.example/0',
    }),
  ).toEqual({ platform: 'airbnb', checkouts: ['2027-03-04'] });
  expect(await link('typo')).toEqual({ error: 'link_rejected' });
  expect([await world.all('feeds'), await world.cleanings()]).toEqual([[], []]);

  for (let n = 0; n < 6; n++) await link(n);
  expect([await refusalOf(link(0)), await refusalOf(link(6))]).toEqual(['feed_exists', 'too_many_feeds']);
  const { calendars } = await world.read('feeds', world.place);
  await world.call(world.host, 'unlinkFeed', { accommodationId: world.place, calendarId: calendars[1].id });
  expect(await statuses(world)).toEqual(['requested', 'cancelled', 'unassigned']);
});

test('Sync now cancels an absent range at once, and its question stays until a cleaning answers it', async () => {
  const world = await createWorld();
  const sync = (...ranges) =>
    world
      .link(() => booking(...ranges))
      .then(() => world.call(world.host, 'syncNow', { accommodationId: world.place }));
  await sync(closed('a', 3, 5), closed('b', 12, 15));
  await sync(closed('c', 10, 15));
  expect(await statuses(world)).toEqual(['cancelled', 'requested']);
  expect(await world.all('questions')).toMatchObject([{ kind: 'joined_stays', date: '2027-03-12' }]);
  expect(world.pushesTo(world.host)[0].body).toContain('A checkout may be hidden');
  await world.addCleaning('2027-03-12');
  expect(await world.all('questions')).toEqual([]);
});

test('a calendar that has failed for six hours alerts once, and is named each evening until it is fixed', async () => {
  const world = await createWorld();
  await world.sync(stays[2]);
  await world.link(() => 'Gone');
  for (const time of ['09:30', '15:00', '15:30', '16:00']) await world.run('syncFeeds', `2027-03-01 ${time}`);
  for (const time of ['01 18:00', '01 18:05', '02 18:00'])
    await world.run('sendReminders', `2027-03-${time}`);
  await world.sync(stays[2]);
  await world.run('sendReminders', '2027-03-03 18:00');
  expect(world.pushesTo(world.host).map(({ at, title }) => `${timeOf(at)} ${title}`)).toEqual([
    '15:30 Calendar not syncing',
    '18:00 Calendar still not syncing',
    '18:00 Calendar still not syncing',
  ]);
});

async function withPlaces(world, count, download) {
  await Promise.all(
    Array.from({ length: count }, async (_, n) =>
      world.link(() => download(n), await addPlace(world, { hostId: world.host }), 'busy.example'),
    ),
  );
}

test('a platform gets few requests at once, and none until its Retry-After, while others go on', async () => {
  const world = await createWorld();
  let requests = 0;
  await withPlaces(world, 20, () => {
    requests += 1;
    return new Promise((_, reject) =>
      setTimeout(reject, 50, new SyncFailure('server_error', seoul('2027-03-01 09:45'))),
    );
  });
  await world.link(() => airbnbCalendar(stays));
  for (const time of ['09:00', '09:30']) await world.run('syncFeeds', `2027-03-01 ${time}`);
  expect([requests, (await world.cleanings()).length]).toEqual([AT_ONCE_PER_PLATFORM, 3]);
  await world.run('syncFeeds', '2027-03-01 10:00');
  expect(requests).toBe(AT_ONCE_PER_PLATFORM + 20);
});

test('calendars that a slow round did not get to come first in the next', async () => {
  const world = await createWorld();
  const fetched = new Set();
  await withPlaces(world, 30, async (n) => {
    fetched.add(n);
    await new Promise((resolve) => setTimeout(resolve, 50));
    world.wait(8 * MINUTE - 1 - (world.now() % HOUR));
    return airbnbCalendar([]);
  });
  await world.run('syncFeeds', '2027-03-01 10:00');
  expect(fetched.size).toBe(AT_ONCE_PER_PLATFORM);
  await world.run('syncFeeds', '2027-03-01 11:00');
  expect(fetched.size).toBe(30);
});

test('a place is synced by hand thirty times an hour at most', async () => {
  const world = await createWorld();
  for (let n = 0; n < 30; n++) await world.sync();
  expect(await refusalOf(world.sync())).toBe('hourly_limit');
  world.wait(HOUR);
  expect(await refusalOf(world.sync())).toBeNull();
});
