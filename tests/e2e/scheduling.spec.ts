import { expect } from '@playwright/test';
import { urlOf } from '../../dev/addresses';
import { button, card, field, tab, tap, text } from '../../dev/browser';
import { calendarUrl } from '../../dev/standIns/calendars';
import { choose, confirm, test } from './fixtures';

async function syncLink(host, url) {
  await field(host, 'Calendar feed URL').fill(url);
  await tap(host, 'Sync now');
}

test('acceptance check 1: linking a calendar makes a requested cleaning', async ({ world, phone }) => {
  await world.control('calendars/first', { checkIn: '2026-08-31', checkOut: '2026-09-03' });
  const host = await phone();
  await tap(host, 'Create an account');
  await field(host, 'E-mail').fill(' New.Host@danjang.test ');
  await field(host, 'Password').fill('a long password');
  await tap(host, 'Sign up');
  await field(host, 'Your name').fill('Han Bora');
  await tap(host, 'Continue');

  await expect(text(host, 'Add your first place')).toBeVisible();
  await tap(host, 'Add a place');
  await field(host, 'Name').fill('Hongdae Loft');
  await choose(host, host, 'Region', 'Mapo');
  await field(host, 'Fee (₩)').fill('40,000');
  await tap(host, /^Dedicated manager/);
  await tap(card(host, 'Park Jisoo'), 'Choose');
  await tap(host, 'Save');

  await expect(text(host, 'Link a calendar or add a cleaning')).toBeVisible();
  await tap(host, 'Link a calendar');
  await syncLink(host, ` ${calendarUrl('first')} `);
  await expect(text(host, /^Last synced Tue, Sep 1 09:/)).toBeVisible();
  await tap(host, 'Back');
  await expect(button(host, /^Hongdae Loft/)).toHaveText([
    /₩40,000.*Thu, Sep 3 · 11:00–15:00.*Park Jisoo.*Requested/,
  ]);

  const manager = await phone(world.manager);
  await tap(card(manager, 'Request: Hongdae Loft, Thu, Sep 3'), 'Accept');
  await expect(button(host, /^Hongdae Loft/)).toContainText('Accepted');
  await tab(manager, 'Calendar').click();
  await tap(manager, 'Thu, Sep 3, 1 cleaning');
  await expect(button(manager, /^Hongdae Loft/)).toContainText('Han Bora');
});

test('acceptance check 2: three rows of the bulk editor save together', async ({ world, phone }) => {
  const host = await phone(world.host);
  await tab(host, 'Places').click();
  await tap(host, 'Add a place');
  const rows = [
    ['Loft', '40,000'],
    ['북촌 한옥', '55.000'],
    ['<b>Studio</b>', '₩35000'],
  ];
  for (const [index, [name, fee]] of rows.entries()) {
    if (index > 0) await tap(host, 'Add row');
    const row = card(host, `Place ${index + 1}`);
    await field(row, 'Name').fill(name);
    await choose(host, row, 'Region', 'Jongno');
    await field(row, 'Fee (₩)').fill(fee);
  }

  await tap(host, 'Save');
  await expect(text(host, 'Nothing was saved. Check place 2.')).toBeVisible();
  await expect(card(host, 'Place 2')).toContainText('Use whole won, such as 40,000.');
  expect((await world.db.collection('accommodations').get()).size).toBe(0);

  await field(card(host, 'Place 2'), 'Fee (₩)').fill('55,000원');
  await tap(host, 'Save');
  await expect(button(host, /No calendar/)).toHaveText([
    /^<b>Studio<\/b>₩35,000/,
    /^Loft₩40,000/,
    /^북촌 한옥₩55,000/,
  ]);
});

test('acceptance check 3: a decline passes the request to the backup', async ({ world, phone }) => {
  await world.addCleaning(await world.addPlace(), '2026-09-03');
  const [manager, backup] = [await phone(world.manager), await phone(world.backup)];
  await expect(text(backup, 'No cleanings yet')).toBeVisible();
  await tap(manager, 'Decline');
  await confirm(manager, 'Decline');
  await expect(card(backup, 'Request: Hongdae Loft, Thu, Sep 3')).toContainText('Requested');
  await expect.poll(() => world.titlesTo(world.backup)).toEqual(['Cleaning request']);
  await expect(text(manager, 'No cleanings yet')).toBeVisible();
});

test('acceptance check 4: when the backup declines too, Host Home counts one', async ({ world, phone }) => {
  const place = await world.addPlace();
  await world.addCleaning(place, '2026-09-03', 'decline');
  for (const date of ['2026-09-06', '2026-09-09']) await world.addCleaning(place, date);
  const [host, backup] = [await phone(world.host), await phone(world.backup)];
  await tap(backup, 'Decline');
  await confirm(backup, 'Decline');
  await tap(host, '1 unassigned cleaning', /^Needs a manager.*Hongdae Loft/);
  await expect.poll(() => world.titlesTo(world.host)).toEqual(['Cleaning needs a manager']);

  await tap(host, 'Reassign');
  await field(host, 'Search by name').fill(' lee');
  await expect(card(host, 'Park Jisoo')).toBeHidden();
  await expect(card(host, 'Lee Hyunwoo')).toContainText('Declined this cleaning');
  await tap(card(host, 'Lee Hyunwoo'), 'Choose');
  await expect(card(host, 'Summary')).toContainText(/Lee Hyunwoo.*Requested/);
});

test('acceptance check 8: a booking that leaves the feed cancels its cleaning', async ({
  world,
  phone,
  page: devPage,
}) => {
  await world.control('calendars/gone', { checkIn: '2026-09-02', checkOut: '2026-09-04' });
  await world.addPlace();
  const host = await phone(world.host);
  await tap(host, 'Link a calendar');
  await syncLink(host, calendarUrl('mistyped'));
  await expect(text(host, 'The platform rejected the link. Copy it again from there.')).toBeVisible();
  await field(host, 'Calendar feed URL').fill(calendarUrl('gone'));
  await expect(text(host, 'Next checkouts: Fri, Sep 4')).toBeVisible();
  expect((await world.db.collection('feeds').get()).size).toBe(0);
  await tap(host, 'Sync now');
  await expect(text(host, /^Last synced/)).toBeVisible();
  await tap(host, 'Back');
  await expect(button(host, /^Hongdae Loft/)).toContainText('Requested');

  await devPage.goto(urlOf('standIns'));
  await tap(devPage.locator('[action$=gone]'), 'Remove');
  await tap(devPage, 'Sync all feeds now');
  await tap(host, 'Show 1 cancelled');
  await expect(button(host, /^Hongdae Loft/)).toContainText('Cancelled');
});

test('a host adds a cleaning by hand and cancels it, and its manager sees both', async ({ world, phone }) => {
  await world.addPlace();
  const [host, manager] = [await phone(world.host), await phone(world.manager)];
  await tap(host, 'Add cleaning');
  await field(host, 'Date').fill('2026-09-05');
  await field(host, 'From').fill('16:00');
  await field(host, 'Note for the manager').fill('Deep clean');
  await tap(host, 'Save');
  await expect(text(host, 'It must end after it starts.')).toBeVisible();
  await tap(host, 'Back');
  await confirm(host, 'Not now');
  await field(host, 'Until').fill('18:30');
  await tap(host, 'Save');

  await tap(card(manager, /^Request/), /^Hongdae Loft/);
  await expect(card(manager, 'Summary')).toContainText(/Sat, Sep 5 · 16:00–18:30.*Deep clean/);
  await tap(host, /^Hongdae Loft/, 'Cancel cleaning');
  await confirm(host, 'Cancel cleaning');
  await expect(card(manager, 'Summary')).toContainText('The host cancelled it.');
  await expect(card(host, 'Day before: Park Jisoo')).toContainText(/The cleaning was cancelled.*Skipped/);
});

test('archiving and unlinking cancel after a confirmation, and restoring brings the cleaning back', async ({
  world,
  phone,
}) => {
  await world.control('calendars/kept', { checkIn: '2026-09-02', checkOut: '2026-09-04' });
  await world.addPlace();
  const [host, manager] = [await phone(world.host), await phone(world.manager)];
  const request = card(manager, 'Request: Hongdae Loft, Fri, Sep 4');
  await tap(host, 'Link a calendar');
  await syncLink(host, calendarUrl('kept'));
  await expect(request).toBeVisible();

  await tap(host, 'Archive');
  await confirm(host, 'Archive');
  await expect(request).toBeHidden();
  await tap(host, /^Archived/);
  await tap(request, /^Hongdae Loft/);

  await tap(host, 'Remove');
  await confirm(host, 'Remove');
  await expect(card(manager, 'Summary')).toContainText('The calendar was unlinked.');
  await expect(field(host, 'Calendar feed URL')).toHaveValue('');
});
