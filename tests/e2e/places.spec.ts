import { expect } from '@playwright/test';
import { cleaningsAt } from '../../dev/actors';
import { button, card, field, tab, tap, text } from '../../dev/browser';
import { calendarUrl } from '../../dev/standIns/calendars';
import { choose, confirm, test, tick } from './fixtures';

test('eight flats are set up in 200 taps and entries or fewer', async ({ world, phone }) => {
  const host = await phone(world.host);
  let count = 0;
  const press = (scope, ...names) => ((count += names.length), tap(scope, ...names));
  const enter = (scope, name, value) => (count++, field(scope, name).fill(value));
  const open = (name) => (count++, tab(host, name).click());
  const saved = (path) => async () => (await world.db.collectionGroup(path).get()).size;

  await open('Places');
  await press(host, 'Add a place');
  await enter(host, 'Name', 'Flat 1');
  await choose(host, host, 'Region', 'Mapo');
  count += 3;
  await enter(host, 'Fee (₩)', '4만원');
  for (const [slot, name] of [
    [/^Dedicated/, 'Park Jisoo'],
    [/^Backup/, 'Lee Hyunwoo'],
  ]) {
    await press(host, slot);
    await press(card(host, name), 'Choose');
  }
  for (let n = 2; n <= 8; n++) {
    await press(host, 'Add row');
    await enter(card(host, `Place ${n}`), 'Name', `Flat ${n}`);
  }
  await press(host, 'Add row', 'Save', /^Flat 1/);

  await open('Checklist');
  await press(host, 'Use the starter checklist', 'Add zone');
  await enter(card(host, 'Zone 5'), 'Zone name', 'Balcony');
  await enter(card(host, 'Zone 5'), 'Item 1', 'Sweep\r\n\r\n Water the plants \r\n');
  await press(host, 'Save');
  await open('Supplies');
  await press(host, 'Add supply');
  await enter(host, 'Name', 'Soap\nShampoo\nWater');
  await press(host, 'Save');
  await open('Manual');
  await enter(host, 'Manual', '환기는 10~20분');
  await press(host, 'Save');
  await expect.poll(saved('manuals')).toBe(1);
  await press(host, 'Copy to other places');
  await tick(host, 'All other places');
  count += 1;
  await press(host, 'Copy');
  await expect(text(host, 'Copied')).toBeVisible();
  expect(await Promise.all(['checklist', 'supplies', 'manuals'].map((path) => saved(path)()))).toEqual([
    8 * 14,
    8 * 3,
    8,
  ]);
  await press(host, 'Back');

  // What each flat needs for itself is done for one.
  const shared = count;
  await world.control('calendars/flat', { checkIn: '2026-09-02', checkOut: '2026-09-04' });
  await press(host, /^Flat 2/);
  await enter(host, 'Calendar feed URL', calendarUrl('flat'));
  await press(host, 'Sync now');
  await expect(text(host, /^Last synced/)).toBeVisible();
  await open('Access');
  for (const name of ['Street address', 'Door code', 'Instructions']) await enter(host, name, '1234');
  await press(host, 'Save');
  await expect.poll(saved('accessInfo')).toBe(1);
  await press(host, 'Back');
  expect(shared + 8 * (count - shared)).toBeLessThanOrEqual(200);
});

test('a form never writes back what its user did not change, or leaves a save pending behind an error', async ({
  world,
  phone,
}) => {
  const place = await world.addPlace();
  const host = await phone(world.host, { failingRequests: true });
  const stored = () => world.read('accessInfo', place);
  await tap(host, 'Link a calendar');
  await tab(host, 'Access').click();
  await field(host, 'Instructions').fill('Knock first');
  await world.db.doc(`accessInfo/${place}`).update({ doorCode: '9999#' });
  await expect(field(host, 'Door code')).toHaveValue('9999#');
  await tap(host, 'Save');
  await expect.poll(stored).toMatchObject({ doorCode: '9999#', instructions: 'Knock first' });

  await host.route(/:(batchGet|commit)|\/Write\//, (route) => route.abort());
  await field(host, 'Door code').fill('0000*');
  await tap(host, 'Save');
  await expect(text(host, /^There is no connection/)).toBeVisible();
  await tap(host, 'Back');
  await confirm(host, 'Discard');
  await host.unrouteAll();
  await tap(host, 'Link a calendar');
  await tab(host, 'Access').click();
  await expect(field(host, 'Door code')).toHaveValue('9999#');

  await tab(host, 'Checklist').click();
  await field(card(host, 'Zone 1'), 'Zone name').fill('');
  await tap(card(host, 'Zone 3'), 'Remove Item 2', 'Remove Item 1');
  await button(host, 'Add zone').scrollIntoViewIfNeeded();
  await tap(host, 'Save');
  await expect(text(host, 'This is needed.')).toBeInViewport();
  await expect(card(host, 'Zone 3')).toContainText('Add an item, or remove this zone.');
  expect((await stored()).doorCode).toBe('9999#');
});

test('replacing a manager at two places takes her cleanings back in one push, and asks for new door codes', async ({
  world,
  phone,
}) => {
  for (const name of ['Attic', 'Basement'])
    await world.addCleaning(await world.addPlace({ name }), '2026-09-05', 'accept');
  const [host, manager] = [await phone(world.host), await phone(world.manager)];
  await tab(host, 'Places').click();
  await tap(host, 'Edit all');
  for (const row of ['Place 1', 'Place 2']) {
    await tap(card(host, row), /^Dedicated manager/);
    await tap(host, 'Leave empty');
  }
  await field(card(host, 'Place 2'), 'Fee (₩)').fill('4');
  await tap(host, 'Save');
  await expect(host.getByRole('dialog')).toContainText('The fee of Basement is only ₩4.');
  await confirm(host, 'Save anyway');
  await confirm(host, 'Take them back');

  await expect(text(manager, 'No cleanings yet')).toBeVisible();
  await expect.poll(() => world.titlesTo(world.manager)).toEqual(['No longer your cleaning (2)']);
  await tab(host, 'Home').click();
  await tap(card(host, 'Change the door code: Attic'), 'Change code');
  await field(host, 'Door code').fill('5555*');
  await tap(host, 'Save');
  await expect.poll(async () => (await world.db.collection('questions').get()).size).toBe(1);
});

test('a manager sees her coming weeks, answers ahead, sets a day off, and can stop working with a host', async ({
  world,
  phone,
}) => {
  const place = await world.addPlace();
  for (const date of ['2026-09-03', '2026-09-06', '2026-09-08']) await world.addCleaning(place, date);
  const manager = await phone(world.manager);
  await tap(manager, 'Accept');
  await expect(text(manager, 'Sun, Sep 6 · 1 cleaning')).toBeVisible();
  await tap(manager, /Sep 8.*Expected/, 'Accept');
  await expect(card(manager, 'Summary')).toContainText('Accepted');
  await tap(manager, 'Back');

  await tab(manager, 'Settings').click();
  await tick(manager, 'Sun');
  await expect.poll(async () => (await cleaningsAt(world, place))[1].expectedId).toBe(world.backup.id);
  await tap(manager, 'My hosts', 'Stop working with this host');
  await confirm(manager, 'Stop working with this host');
  await expect(card(manager, 'Kim Minji')).toContainText('Stopped');
  await tap(manager, 'Back');
  await tab(manager, 'Home').click();
  await expect(text(manager, 'No cleanings yet')).toBeVisible();
});
