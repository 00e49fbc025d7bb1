import { expect } from '@playwright/test';
import { PROJECT_ID } from '../../dev/addresses';
import { button, card, field, tap, text } from '../../dev/browser';
import { emptyProject } from '../../dev/services';
import { formatOne, loadFormatOne, runMigration } from '../support/formatOne';
import { addPhoto, expectPhoto, onPhone, SERVER, test, tick } from './fixtures';

const { host, manager } = formatOne.people;

/** Leaves on a signed-in phone what 1.0.0 had stored there. */
async function storeAsBefore(page, { storage, files }) {
  await page.goto('/metadata.json');
  await page.evaluate(
    async (given) => {
      Object.assign(localStorage, given.storage);
      const opening = indexedDB.open('danjang');
      opening.onupgradeneeded = () => {
        const photos = opening.result.createObjectStore('photos');
        for (const [id, base64] of Object.entries(given.files)) photos.put(base64, id);
      };
      await new Promise((resolve) => (opening.onsuccess = resolve));
    },
    { storage, files },
  );
}

test('a format 1 project and phone open whole: the unsent run and message go, and the next reminder comes once', async ({
  world,
  phone,
}) => {
  await emptyProject(PROJECT_ID);
  world.setTime('2026-09-03 08:02');
  await loadFormatOne(world.services);
  await runMigration(world.services, 'cleanings');
  await runMigration(world.services);

  const page = await phone(manager, { failingRequests: true });
  await storeAsBefore(page, formatOne.phone);
  await page.route(SERVER, (route) => route.abort());
  await page.goto('/');
  await tap(page, /^Hongdae Loft.*Today.*pending upload · 4/);
  await expect(card(page, 'Getting in')).toContainText('4821*');

  await page.unroute(SERVER);
  await page.reload();
  await tap(page, 'Continue cleaning');
  await tick(page, 'shower', 'towels', 'fridge', 'recycling');
  await tap(page, 'Next', 'Next');
  await addPhoto(page, 'after');
  await button(page, 'Next').dblclick();
  await expect(text(page, 'Review')).toBeVisible();
  await tap(page, 'Finish');

  const hosts = await phone(host);
  await tap(hosts, /^Hongdae Loft.*Done/, 'Chat: new message');
  await expect(text(hosts, '조금 일찍 시작할게요')).toBeVisible();
  await tap(hosts, 'Back', 'Report');
  await expect(text(hosts, '6 of 6 items done')).toBeVisible();
  await card(hosts, 'Photos').scrollIntoViewIfNeeded();
  await expectPhoto(hosts, 'Before photo', '32x24');

  world.setTime('2026-09-03 17:59');
  await world.advanceTo('2026-09-03 18:10');
  const pushes = await world.pushesTo(manager);
  expect(pushes.map(({ title }) => title)).toEqual(['Your answer is needed', 'Your answer is needed']);
  expect(new Set(pushes.map(({ token }) => token)).size, 'her format 1 phone and this one').toBe(2);
});

test('an unreadable queue is reported and kept, and an outdated app asks to be updated and holds its unsent work', async ({
  world,
  phone,
}) => {
  const place = await world.addPlace();
  const page = await phone(world.manager, { failingRequests: true });
  await storeAsBefore(page, {
    storage: { [`danjang/v1/${world.manager.id}/queue`]: '{"cut off', 'danjang/v1/member': '{' },
    files: {},
  });
  await page.goto('/');
  await tap(page, /^Some unsent work could not be opened/);

  await page.goto(`/chats/${place}`);
  await page.route(/:batchGet/, (route) => route.abort());
  await field(page, 'Message').fill('Still here');
  await tap(page, 'Send');
  await world.db.doc('release/current').update({ oldestApp: '10.0.0' });
  await expect(text(page, 'Update Danjang')).toBeVisible();
  expect(await onPhone(page)).toMatch(/^(?=.*Still here)(?=.*cut off)/);

  await page.unroute(/:batchGet/);
  await world.db.doc('release/current').update({ oldestApp: '2.0.0' });
  await expect.poll(async () => (await world.db.collection(`threads/${place}/messages`).get()).size).toBe(1);
});
