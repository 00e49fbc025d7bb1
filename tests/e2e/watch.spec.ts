import { expect } from '@playwright/test';
import { timeOf } from '@domain/time';
import { addPerson, answer, startRun } from '../../dev/actors';
import { answerTo, button, card, field, tap, text } from '../../dev/browser';
import { confirm, test, todaysCleaning } from './fixtures';

/** A place whose people all have phones, of which a test opens those that it looks at. */
async function setUp(world) {
  for (const person of [world.host, world.manager, world.backup])
    await world.call(person, 'registerPushToken', {
      token: `phone-${person.id}`,
      platform: 'ios',
      language: 'en',
    });
  const toldTo = async ({ id }) =>
    (await world.pushesTo({ id }))
      .filter(({ token }) => token === `phone-${id}`)
      .map(({ at, title }) => `${timeOf(at)} ${title}`);
  return { place: await world.addPlace(), toldTo };
}

test('booked at 08:30 with the manager silent, the backup is asked at 09:00 and the host learns that it is covered', async ({
  world,
  phone,
}) => {
  const { place, toldTo } = await setUp(world);
  world.setTime('2026-09-03 08:30');
  await world.addCleaning(place, '2026-09-03');
  await world.advanceTo('2026-09-03 09:35');
  const [host, backup] = [await phone(world.host), await phone(world.backup)];
  await expect(card(host, 'Nobody has accepted: Hongdae Loft')).toContainText('Lee Hyunwoo is asked too');

  await tap(backup, 'Accept');
  await expect(text(host, 'Today and tomorrow are covered.')).toBeVisible();
  await expect
    .poll(() => toldTo(world.host))
    .toEqual(['08:30 Short-notice cleaning', '09:30 Nobody has accepted', '09:35 Cleaning covered']);
  expect([await toldTo(world.backup), (await toldTo(world.manager)).at(-1)]).toEqual([
    ['09:00 Cleaning request'],
    '09:35 Request taken',
  ]);
});

test('requested at 14:50 the day before with both silent, the host is alerted at 21:00 and finds someone', async ({
  world,
  phone,
}) => {
  const { place, toldTo } = await setUp(world);
  await addPerson(world, 'manager', '한소라');
  world.setTime('2026-09-02 14:50');
  const { id } = await world.addCleaning(place, '2026-09-03');
  await world.advanceTo('2026-09-02 21:05');
  expect([await toldTo(world.backup), await toldTo(world.host)]).toEqual([
    ['19:00 Cleaning request'],
    ['18:00 Cleaning not confirmed yet', '21:00 Nobody has accepted'],
  ]);

  const host = await phone(world.host);
  await tap(host, 'Reassign');
  await expect(card(host, 'Park Jisoo')).toContainText('Current manager');
  await field(host, 'Search by name').fill('소라');
  await Promise.all([answerTo(host, 'reassignCleaning'), tap(card(host, '한소라'), 'Choose')]);
  await answer(world, await world.read('cleanings', id), 'accept');
  await expect(text(host, 'Today and tomorrow are covered.')).toBeVisible();
});

test('accepted and never started, the manager is asked, the host alerted, and only the backup goes', async ({
  world,
  phone,
}) => {
  const { place, toldTo } = await setUp(world);
  const { id: cleaningId, date } = await todaysCleaning(world, place);
  await world.advanceTo('2026-09-03 13:05');
  const [host, manager] = [await phone(world.host), await phone(world.manager)];
  await Promise.all([answerTo(manager, 'sayOnMyWay'), tap(manager, 'On my way')]);
  await world.advanceTo('2026-09-03 14:05');
  expect((await toldTo(world.host)).at(-1)).toBe('14:00 No start has reached us');

  await Promise.all([
    answerTo(host, 'askBackup'),
    tap(card(host, 'No start has reached us: Hongdae Loft'), 'Ask backup'),
  ]);
  await world.call(world.backup, 'answerRequest', { cleaningId, date, answer: 'accept' });
  await expect(button(host, /^Hongdae Loft/)).toContainText(/Lee Hyunwoo.*Accepted/);
  await tap(manager, /^Inbox/, /^Do not go/);
  await expect(text(manager, /Another manager has accepted it. You do not need to go.$/)).toBeVisible();
  await tap(host, /^Hongdae Loft/);
  await expect(card(host, 'Latest change: Another manager')).toContainText('Opened');
});

test('a manager who is ill at 07:00 says so, and at 08:00 the host does not read "Confirmed"', async ({
  world,
  phone,
}) => {
  const { place, toldTo } = await setUp(world);
  await world.addCleaning(place, '2026-09-03', 'accept');
  world.setTime('2026-09-03 07:00');
  const manager = await phone(world.manager);
  await tap(manager, /^Hongdae Loft/);
  await expect(card(manager, 'Getting in')).toContainText(/12 Wausan-ro.*4821\*/);
  await tap(manager, "I can't come");
  await Promise.all([answerTo(manager, 'answerRequest'), confirm(manager, "I can't come")]);

  await world.advanceTo('2026-09-03 08:00');
  expect(await toldTo(world.host)).toEqual([
    '07:00 Your manager cannot come',
    '08:00 Cleaning not confirmed yet',
  ]);
  expect((await toldTo(world.backup))[0]).toBe('07:00 Cleaning request');
});

test('started and never finished, both are told, and the host closes it and sees whom to pay', async ({
  world,
  phone,
}) => {
  const { place, toldTo } = await setUp(world);
  await startRun(world, await todaysCleaning(world, place));
  await world.call(world.manager, 'saveSettlementAccount', {
    bankName: 'Woori',
    accountNumber: '1002345678901',
    holderName: 'Park Jisoo',
  });
  await world.call(world.manager, 'shareSettlementAccount', { shared: true });
  await world.advanceTo('2026-09-03 15:05');
  for (const person of [world.host, world.manager])
    expect((await toldTo(person)).at(-1)).toBe('15:00 Cleaning overdue');

  const host = await phone(world.host, { permissions: ['clipboard-read', 'clipboard-write'] });
  await expect(button(host, /^Hongdae Loft/)).toContainText('Overdue');
  await tap(host, 'Mark done');
  await host.getByRole('radio', { name: 'Park Jisoo' }).click();
  await confirm(host, 'Mark done');
  await tap(host, 'Monthly totals', 'Copy account');
  expect(await host.evaluate(() => navigator.clipboard.readText())).toBe('Woori 1002345678901');
  await tap(host, /^Park Jisoo.*1 cleaning.*₩40,000/, /^Hongdae Loft/);
  await expect(text(host, /^Marked done by the host/)).toBeVisible();
});

test('a late checkout is an edit, and a second cleaning that evening is questioned and starts from now', async ({
  world,
  phone,
}) => {
  await todaysCleaning(world);
  world.setTime('2026-09-03 18:55');
  const host = await phone(world.host);
  await tap(host, /^Hongdae Loft/, 'Edit');
  await field(host, 'Until').fill('20:00');
  await tap(host, 'Save');
  await expect(card(host, 'Summary')).toContainText(/11:00–20:00.*Accepted/);
  await expect(card(host, 'Latest change: Park Jisoo')).toContainText('No device');

  await tap(host, 'Back', 'Add cleaning');
  await field(host, 'Date').fill('2026-09-03');
  await expect(field(host, 'From')).toHaveValue('19:00');
  await tap(host, 'Save');
  await confirm(host, 'Add another');
  await expect(button(host, /^Hongdae Loft.*19:00–23:00/)).toBeVisible();
});
