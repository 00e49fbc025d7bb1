import { expect } from '@playwright/test';
import { Timestamp } from 'firebase-admin/firestore';
import { finishRun, startRun } from '../../dev/actors';
import { PORTS } from '../../dev/addresses';
import { button, card, field, pickPhoto, tab, tap, text } from '../../dev/browser';
import { drawRoom } from '../../dev/drawRoom';
import { choose, confirm, expectPhoto, test } from './fixtures';

async function postJob(host, region) {
  await tap(host, 'Post a job');
  await choose(host, host, 'Region', region);
  await field(host, 'Fee per cleaning (₩)').fill('45,000');
  await field(host, 'Description').fill('Three checkouts a week');
  await tap(host, 'Post', new RegExp(`^${region}.*Open`));
}

test('acceptance check 9: two done cleanings and an outside one make 110,000', async ({ world, phone }) => {
  const place = await world.addPlace();
  for (const date of ['2026-09-01', '2026-09-30', '2026-10-01']) {
    world.setTime(`${date} 00:30`);
    const cleaning = await world.addCleaning(place, date, 'accept');
    await startRun(world, cleaning);
    await finishRun(world, cleaning);
  }
  const manager = await phone(world.manager);
  const total = card(manager, 'Monthly total');
  await tab(manager, 'Earnings').click();
  await expect(total).toContainText('₩40,000');
  await tap(manager, 'Previous month', 'Add outside cleaning');
  await field(manager, 'Date').fill('2026-09-15');
  await field(manager, 'Place').fill('A villa in Yeonhui');
  await field(manager, 'Fee (₩)').fill('30,000');
  await tap(manager, 'Save');
  await expect(total).toContainText('₩110,000');

  await tap(manager, /^A villa/);
  await field(manager, 'Fee (₩)').fill('35000');
  await tap(manager, 'Save');
  await expect(total).toContainText('₩115,000');
  await tap(manager, /^A villa/, 'Remove');
  await confirm(manager, 'Remove');
  await expect(total).toContainText('₩80,000');

  await tap(manager, /^Settlement account/);
  await field(manager, 'Bank').fill('Woori');
  await field(manager, 'Account number').fill('1002-345-678901');
  await tap(manager, 'Save');
  await expect(button(manager, /^Settlement account/)).toContainText('Woori •••• 8901 · Park Jisoo');
});

test('acceptance check 11: a chosen applicant fills the posting and becomes the dedicated manager', async ({
  world,
  phone,
}) => {
  await world.addPlace({ dedicatedManagerId: null, backupManagerId: null });
  const [host, manager] = [await phone(world.host), await phone(world.manager)];
  await tab(host, 'Jobs').click();
  await postJob(host, 'Jongno');

  await tab(manager, 'Jobs').click();
  await expect(text(manager, 'No postings in your areas')).toBeVisible();
  await tap(manager, 'Edit my areas');
  await field(manager, 'About you').fill('Five years in hotels');
  await choose(manager, manager, 'Add area', 'Jongno');
  await pickPhoto(manager, 'Add photo', drawRoom('after'));
  await expect(button(manager, 'Enlarge: Portfolio photo')).toBeVisible();
  await tap(manager, 'Save', 'Apply');
  await field(manager, 'Message to the host').fill('I live nearby');
  await tap(manager, 'Send application');
  await tab(manager, 'My applications').click();

  await expect(card(host, 'Park Jisoo')).toContainText(/Five years in hotels.*I live nearby/);
  await expectPhoto(host, 'Portfolio photo', '320x240');
  await tap(host, 'Choose');
  await choose(host, host, 'Accommodation', 'Hongdae');
  await tap(host, 'Confirm');
  await expect(host.getByRole('dialog')).toBeHidden();
  await expect(text(host, 'Filled')).toBeVisible();
  await expect(text(manager, 'Chosen')).toBeVisible();
  await expect.poll(() => world.titlesTo(world.manager)).toEqual(['You were chosen']);
  await tap(host, 'Back');
  await tab(host, 'Places').click();
  await expect(text(host, /^Dedicated manager: Park Jisoo #/)).toBeVisible();
});

test("acceptance check 12: a photo in a cleaning's thread reaches the other party", async ({
  world,
  phone,
}) => {
  await world.addCleaning(await world.addPlace(), '2026-09-03', 'accept');
  const [host, manager] = [await phone(world.host), await phone(world.manager)];
  for (const page of [host, manager]) await tap(page, /^Hongdae Loft/, 'Chat');

  // The three seconds that it may take are measured by `npm run bench`.
  await pickPhoto(manager, 'Choose from library', drawRoom('before'));
  await expectPhoto(host, 'Photo', '320x240');
  await field(host, 'Message').fill('Thanks! <b>수고하셨어요</b>');
  await tap(host, 'Send', 'Back', 'Back');
  await tab(host, 'Chat').click();
  await expect(text(manager, 'Thanks! <b>수고하셨어요</b>')).toBeVisible();
  await expect(button(card(host, 'Hongdae Loft'), /^Cleaning on/)).toContainText('Thanks!');
});

test('an unsent message shows "not sent", survives a restart and a lost reply, and arrives once', async ({
  world,
  phone,
}) => {
  const place = await world.addPlace();
  const manager = await phone(world.manager, { failingRequests: true });
  const commits = new RegExp(`:${PORTS.firestore}/.*:commit`);
  await manager.route(commits, (route) => route.abort());
  await manager.goto(`/chats/${place}`);
  await field(manager, 'Message').fill('The boiler is off');
  await tap(manager, 'Send');
  await expect(text(manager, 'not sent')).toBeVisible();
  await manager.reload();
  await Promise.all([manager.waitForRequest(commits), tap(manager, 'Retry')]);
  await expect(text(manager, 'not sent')).toBeVisible();

  await manager.route(commits, (route) => route.fetch().then(() => route.abort()));
  await expect(text(manager, 'not sent')).toBeHidden();
  await manager.unrouteAll({ behavior: 'wait' });
  await manager.reload();
  const queue = () => manager.evaluate((id) => localStorage[`danjang/v1/${id}/queue`], world.manager.id);
  await expect.poll(queue).not.toContain('boiler');
  await expect(text(manager, 'The boiler is off')).toHaveCount(1);
  expect((await world.db.collection(`threads/${place}/messages`).get()).size).toBe(1);
});

test('older messages and older cleanings load on scrolling', async ({ world, phone }) => {
  const place = await world.addPlace();
  const cleaning = await world.addCleaning(place, '2026-09-03');
  const batch = world.db.batch();
  for (let n = 1; n <= 30; n++) {
    const [id, date] = [`n${n}`, `2026-08-${String(n).padStart(2, '0')}`];
    const message = {
      id,
      senderId: world.manager.id,
      senderName: 'Park Jisoo',
      text: `Line ${n}`,
      photoId: null,
    };
    batch.create(world.db.doc(`threads/${place}/messages/${id}`), {
      ...message,
      sentAt: Timestamp.fromDate(new Date(date)),
    });
    batch.create(world.db.doc(`cleanings/${id}`), { ...cleaning, id, date, status: 'done' });
  }
  await batch.commit();

  const host = await phone(world.host);
  async function scrollTo(newest, oldest, by) {
    await expect(newest).toBeInViewport();
    await expect(oldest).toHaveCount(0);
    await newest.hover();
    await expect.poll(() => host.mouse.wheel(0, by).then(() => oldest.count()), { intervals: [100] }).toBe(1);
  }
  await tab(host, 'Past').click();
  await scrollTo(button(host, /Aug 30 /), button(host, /Aug 1 /), 2000);
  await tab(host, 'Chat').click();
  await tap(host, /^About the place/);
  await scrollTo(text(host, 'Line 30'), text(host, 'Line 1'), -2000);
});

test('a posting that its host closes leaves the job board', async ({ world, phone }) => {
  const [host, manager] = [await phone(world.host), await phone(world.manager)];
  for (const page of [host, manager]) await tab(page, 'Jobs').click();
  await postJob(host, 'Mapo');
  await expect(button(manager, 'Apply')).toBeVisible();
  await tap(host, 'Close posting');
  await confirm(host, 'Close posting');
  await expect(text(manager, 'No postings in your areas')).toBeVisible();
});
