import { expect, test, vi } from 'vitest';
import { SyncFailure } from '@domain/feeds/syncError';
import { addPlace } from '../../dev/actors';
import { airbnbCalendar, newStay } from '../../dev/standIns/calendars';
import { seoul } from '../support/schedule';
import { createWorld, dump } from '../support/world';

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

test('a feed with the same stays reads no bookings and changes one document', async () => {
  const world = await createWorld();
  await world.sync(...stays);
  await world.link(() => airbnbCalendar(stays.toReversed()));
  const expected = await dump(world);
  expected[`accommodations/${world.place}`].lastSyncAt = seoul('2027-03-01 09:30');
  const opened = vi.spyOn(world.db, 'collection');
  await world.run('syncFeeds', '2027-03-01 09:30');
  expect(new Set(opened.mock.calls.flat())).toEqual(new Set(['release', 'feeds', 'accommodations']));
  expect(await dump(world)).toEqual(expected);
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
  await world.edit('onPlaceChanged', `accommodations/${world.place}`, { archived: true });
  await world.run('syncFeeds');
  expect(await statuses(world)).toEqual(['cancelled']);
  await world.edit('onPlaceChanged', `accommodations/${world.place}`, { archived: false });
  expect(await statuses(world)).toEqual(['requested']);
  expect(world.titlesTo(world.manager)).toEqual([
    'Cleaning request',
    'Cleaning cancelled',
    'Cleaning request',
  ]);
});
