import { expect } from '@playwright/test';
import { urlOf } from '../../dev/addresses';
import { button, card, signIn, tab, tap } from '../../dev/browser';
import { calendarUrl } from '../../dev/standIns/calendars';
import { test } from './fixtures';

test('acceptance check 7: at 18:00 host and manager each get one reminder', async ({
  world,
  phone,
  page: devPage,
}) => {
  await world.addCleaning(await world.addPlace(), '2026-09-02', 'accept');
  const phones = [await phone(world.host), await phone(world.manager)];
  await devPage.goto(urlOf('standIns'));
  await tap(devPage, 'Next 18:00', '+30 minutes');
  await expect(devPage.getByRole('heading', { name: 'Clock: 2026-09-01 18:3' })).toBeVisible();

  for (const person of [world.host, world.manager])
    expect(await world.titlesTo(person)).toEqual(['Cleaning tomorrow']);
  for (const page of phones) {
    await tap(page, /^Inbox/);
    await expect(button(page, /^Cleaning tomorrow/)).toHaveText([
      /18:00.*Hongdae Loft · Wed, Sep 2 · 11:00–15:00/,
    ]);
    await tap(page, 'Mark all read', 'Back');
    await expect(button(page, 'Inbox')).toBeVisible();
  }
});

test('a reminder goes from 18:00 to the manager tapping it, and the host sees "Opened"', async ({
  world,
  phone,
}) => {
  await world.addCleaning(await world.addPlace(), '2026-09-02', 'accept');
  const [host, manager] = [await phone(world.host), await phone(world.manager, { tray: true })];
  await tab(host, 'Settings').click();
  await host.getByRole('switch', { name: 'Day-before reminder' }).click();
  await expect.poll(async () => (await world.read('users', world.host.id)).notify.day_before).toBe(false);
  await tab(host, 'Home').click();
  await expect(button(host, /^Reminders are muted/)).toBeVisible();
  await tap(host, /^Hongdae Loft/);
  const reminder = card(host, 'Day before: Park Jisoo');
  await expect(reminder).toContainText(/Tue, Sep 1 18:00.*Scheduled/);

  await world.advanceTo('2026-09-01 18:00');
  await expect(reminder).toContainText('Sent');
  expect(await world.titlesTo(world.host)).toEqual([]);

  await tap(manager, /^Cleaning tomorrow/);
  await expect(card(manager, 'Summary')).toContainText(/Hongdae Loft.*Accepted/);
  await expect(reminder).toContainText('Opened');
  await expect(card(host, 'Day before: You')).toContainText('Opened');
  await expect(card(host, 'On the day: Park Jisoo')).toContainText(/Wed, Sep 2 08:00.*Scheduled/);
});

test('with notifications denied, Home says so and the inbox still gets the reminder', async ({
  world,
  phone,
}) => {
  await world.addCleaning(await world.addPlace(), '2026-09-02');
  await world.control('switches', { notifications: false });
  const manager = await phone();
  await signIn(manager, world.manager.email);
  await expect(button(manager, /^Notifications are off/)).toBeVisible();

  await world.advanceTo('2026-09-01 18:00');
  await tap(manager, 'Inbox, 2 unread', /^Your answer is needed.*Please accept or decline/, 'Accept');
  await expect(card(manager, 'Summary')).toContainText('Accepted');
  await expect(card(manager, 'Day before: Kim Minji')).toContainText('No device');
  expect(await world.titlesTo(world.manager)).toEqual([]);
});

test('when a stay vanishes after its guest arrived, Home asks until a cleaning is added', async ({
  world,
  phone,
  page: devPage,
}) => {
  await world.control('calendars/arrived', { checkIn: '2026-08-31', checkOut: '2026-09-04' });
  const id = await world.addPlace();
  await world.call(world.host, 'syncNow', { accommodationId: id, url: calendarUrl('arrived') });
  await devPage.goto(urlOf('standIns'));
  await tap(devPage.locator('[action$=arrived]'), 'Remove');
  await tap(devPage, 'Sync all feeds now');

  const host = await phone(world.host);
  const question = card(host, 'A stay ended early: Hongdae Loft');
  await tap(question, 'Add cleaning');
  await tap(host, 'Save');
  await expect(button(host, /^Hongdae Loft/)).toContainText('Today');
  await expect(question).toBeHidden();
});
