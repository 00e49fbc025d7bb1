import { expect } from '@playwright/test';
import { answerTo, button, card, field, isAction, pickPhoto, tab, tap, text } from '../../dev/browser';
import { drawRoom } from '../../dev/drawRoom';
import { addPhoto, confirm, expectPhoto, onPhone, SERVER, test, tick, todaysCleaning } from './fixtures';

/** As a phone held upright saves it: on its side, with an Exif tag that says so. */
function sidewaysPhoto() {
  const jpeg = drawRoom('before', 2000, 1500);
  const exif = Buffer.from('ffe100224578696600004d4d002a00000008000101120003000000010006000000000000', 'hex');
  return Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)]);
}

async function untilKept(manager) {
  for (const part of ['4821*', 'hall cupboard', 'Sort the recycling', 'Shampoo', 'runs/'])
    await expect.poll(() => onPhone(manager)).toContain(part);
}

test('acceptance check 5: Start needs a before photo, and then tells the host', async ({ world, phone }) => {
  const cleaning = await todaysCleaning(world);
  const [host, manager] = [await phone(world.host), await phone(world.manager)];
  await tap(manager, /^Hongdae Loft/, 'Begin cleaning', 'Start');
  await expect(text(manager, 'At least one before photo is needed.')).toBeVisible();
  await pickPhoto(manager, 'Add photo', Buffer.from('not a picture'));
  await expect(text(manager, 'That file cannot be opened as a photo.')).toBeVisible();
  expect((await world.read('cleanings', cleaning.id)).status).toBe('accepted');

  await addPhoto(manager, 'before');
  await tap(manager, 'Start');
  await expect(button(host, /^Hongdae Loft/)).toContainText('In progress');
  await expect.poll(() => world.titlesTo(world.host)).toEqual(['Cleaning started']);
});

test('acceptance check 6: finishing builds the report and requests the next cleaning', async ({
  world,
  phone,
}) => {
  const { accommodationId } = await todaysCleaning(world);
  await world.addCleaning(accommodationId, '2026-09-07');
  const [host, manager] = [await phone(world.host), await phone(world.manager)];
  await expect(button(host, /^Hongdae Loft.*Sep 7/)).toContainText('Scheduled');

  await tap(manager, /^Hongdae Loft.*Today/, 'Begin cleaning');
  await tab(manager, 'Bedroom').click();
  await pickPhoto(manager, 'Add photo', sidewaysPhoto());
  await expectPhoto(manager, 'Before photo', '1200x1600');
  // Finishing too soon leads back to what is missing.
  await tap(manager, 'Start', 'Next', 'Next', 'Next', 'Finish');
  await tick(manager, 'bedding', 'Vacuum', 'shower', 'towels', 'fridge', 'recycling');
  await tap(manager, 'Next', 'One more missing: Toilet paper', 'One more missing: Toilet paper', 'Next');
  await addPhoto(manager, 'after');
  await tap(manager, 'Next', 'Finish');

  await expect(button(host, /^Hongdae Loft.*Sep 7/)).toContainText(/Park Jisoo.*Requested/);
  await tap(host, /^Hongdae Loft.*Done/, 'Report');
  await expect(text(host, '6 of 6 items done')).toBeVisible();
  await expect(text(host, /^Started Thu, Sep 3 11:0/)).toBeVisible();
  await expect(card(host, 'Supply shortages')).toContainText(/Toilet paper.*2 missing/);
  await expect(card(host, 'Checklist')).toContainText(/Bathroom.*Scrub the shower/);
  await card(host, 'Photos').scrollIntoViewIfNeeded();
  await expect(card(host, 'Photos')).toContainText(/Bedroom.*Whole place/);
  await expectPhoto(host, 'After photo', '320x240');
  await tap(host, 'Enlarge: Before photo');
  await expectPhoto(host.getByRole('dialog'), 'Before photo', '1200x1600');
});

test('acceptance check 10: in airplane mode work shows "pending upload", and syncs afterwards', async ({
  world,
  phone,
}) => {
  const cleaning = await todaysCleaning(world);
  const manager = await phone(world.manager, { failingRequests: true });
  await untilKept(manager);
  await manager.context().setOffline(true);
  await tap(manager, /^Hongdae Loft/, 'Begin cleaning');
  await addPhoto(manager, 'before');
  await expectPhoto(manager, 'Before photo', '320x240');
  await tap(manager, 'Start');
  await tick(manager, 'bedding', 'Vacuum');
  await expect(text(manager, 'pending upload · 4')).toBeVisible();

  await world.control('switches', { storage: false });
  await Promise.all([answerTo(manager, 'uploadPhoto'), manager.context().setOffline(false)]);
  await expect(text(manager, 'pending upload · 1')).toBeVisible();
  expect((await world.read('cleanings', cleaning.id)).status).toBe('in_progress');

  await world.control('switches', { storage: true });
  await expect(text(manager, /pending upload/)).toBeHidden({ timeout: 60_000 });
  const run = await world.read('runs', cleaning.id);
  expect([run.photos.length, Object.keys(run.answers).length]).toEqual([1, 2]);
});

test('a whole run survives no server, a restart and a lost reply, with nothing twice', async ({
  world,
  phone,
}) => {
  const cleaning = await todaysCleaning(world);
  const [host, manager] = [await phone(world.host), await phone(world.manager, { failingRequests: true })];
  await untilKept(manager);
  await manager.route(SERVER, (route) => route.abort());
  await manager.reload();

  await tap(manager, /^Hongdae Loft/, 'Begin cleaning', 'Place info');
  await expect(manager.getByRole('dialog')).toContainText(/12 Wausan-ro.*4821\*.*hall cupboard/);
  await tap(manager, 'Close');
  await addPhoto(manager, 'before');
  await tap(manager, 'Start');
  await tick(manager, 'bedding', 'Vacuum', 'shower');

  world.setTime('2026-09-03 12:30');
  await manager.reload();
  await expect(manager.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await tick(manager, 'towels', 'fridge');
  await tap(manager, 'Note or not done: Sort the recycling');
  await field(manager, 'Note').fill('No bags left');
  await tap(manager, 'Save');
  await expect(text(manager, 'Choose Done or Not done.')).toBeVisible();
  await manager.getByRole('radio', { name: 'Not done' }).click();
  await tap(manager, 'Save', 'Next', 'One more missing: Shampoo', 'Next');
  await addPhoto(manager, 'after');
  await tap(manager, 'Next', 'Finish');
  await expect(text(manager, 'pending upload · 11')).toBeVisible();

  await manager.goto('/');
  await expect(button(manager, /^Hongdae Loft/)).toContainText(/Done.*pending upload/);

  world.setTime('2026-09-03 14:00');
  let finishes = 0;
  await manager.route('**/act', async (route) => {
    if (!route.request().postData().includes('"finish"') || finishes++ > 0) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await manager.unroute(SERVER);
  await manager.reload();
  await expect.poll(() => finishes).toBe(2);
  await expect(text(manager, /pending upload|upload failed/)).toBeHidden();

  await tap(host, /^Hongdae Loft.*Done/, 'Report');
  await expect(text(host, /^Started Thu, Sep 3 11:0/)).toBeVisible();
  await expect(text(host, /^Finished Thu, Sep 3 12:3/)).toBeVisible();
  await expect(text(host, '5 of 6 items done')).toBeVisible();
  await expect(card(host, 'Checklist')).toContainText('Not done: No bags left');
  await card(host, 'Photos').scrollIntoViewIfNeeded();
  for (const name of ['Before photo', 'After photo']) await expectPhoto(host, name, '320x240');
  expect((await world.read('runs', cleaning.id)).revision).toBe(11);
  expect(await world.titlesTo(world.host)).toEqual(['Cleaning finished, with something to check']);
});

test('a run whose cleaning was cancelled meanwhile is kept whole, can become the report, and counts once', async ({
  world,
  phone,
}) => {
  const cleaning = await todaysCleaning(world);
  const manager = await phone(world.manager, { failingRequests: true });
  await untilKept(manager);
  await manager.route(SERVER, (route) => route.abort());
  await manager.goto(`/cleanings/${cleaning.id}/run`);
  await addPhoto(manager, 'before');
  await tap(manager, 'Start');
  await tick(manager, 'bedding');
  await world.call(world.host, 'cancelCleaning', { cleaningId: cleaning.id });

  await manager.unroute(SERVER);
  await manager.goto('/');
  await tap(manager, /^Your work at Hongdae Loft was not recorded.*This cleaning was cancelled/);
  await expect(text(manager, '1 of 6 items done')).toBeVisible();
  await expect.poll(() => onPhone(manager)).not.toContain('4821*');
  await tap(manager, 'Add outside cleaning', 'Save');
  await expect(text(manager, 'Your work at Hongdae Loft is in your earnings')).toBeVisible();
  await expect(button(manager, 'Add outside cleaning')).toBeHidden();
  await tap(manager, 'Send to the host');

  const host = await phone(world.host);
  await tap(host, 'See the work', 'Take as report');
  await confirm(host, 'Take as report');
  await card(host, 'Photos').scrollIntoViewIfNeeded();
  await expectPhoto(host, 'Before photo', '320x240');
  await expect(text(manager, 'The host took your work at Hongdae Loft as the report')).toBeVisible();
  await tap(manager, 'Back');
  await tab(manager, 'Earnings').click();
  await expect(card(manager, 'Monthly total')).toContainText('₩40,000');
});

test('a refused step shows as failed with a retry, and sign-out warns before it clears the phone', async ({
  world,
  phone,
}) => {
  await todaysCleaning(world);
  const manager = await phone(world.manager, { failingRequests: true });
  await untilKept(manager);
  // The phone's clock stays a day ahead of the server's.
  await manager.route('**/phones/*', (route) => route.abort());
  await tap(manager, /^Hongdae Loft/, 'Begin cleaning');
  world.setTime('2026-09-02 11:00');
  await addPhoto(manager, 'before');
  await expect(text(manager, 'upload failed')).toBeVisible();
  await expect(text(manager, 'A cleaning cannot start before its date.')).toBeVisible();
  world.setTime('2026-09-03 11:00');
  await tap(manager, 'Retry');
  await expect(text(manager, /pending upload|upload failed/)).toBeHidden();

  await manager.route('**/act', (route) =>
    isAction(route.request(), 'recordRun') ? route.abort() : route.continue(),
  );
  await tap(manager, 'Start', 'Back', 'Back');
  await tab(manager, 'Settings').click();
  await tap(manager, 'Sign out');
  await expect(manager.getByRole('dialog')).toContainText('1 item is only on this phone.');
  await confirm(manager, 'Sign out and lose it');
  await expect(button(manager, 'Sign in')).toBeVisible();
  await expect.poll(() => onPhone(manager)).not.toContain('danjang/');
  expect((await world.read('users', world.manager.id)).pushToken).toBeNull();
});

test("what a host enters in a place's tabs is what its manager sees on site", async ({ world, phone }) => {
  const place = await world.addPlace();
  const host = await phone(world.host);
  const save = async (path, saved) => {
    await tap(host, 'Save');
    await expect
      .poll(async () => JSON.stringify((await world.db.collection(path).get()).docs.map((doc) => doc.data())))
      .toContain(saved);
  };
  await tap(host, 'Link a calendar');

  await tab(host, 'Checklist').click();
  await tap(card(host, 'Zone 2'), 'Remove Zone name');
  await tap(card(host, 'Zone 1'), 'Move Item 2 up');
  await tap(host, 'Add zone');
  await field(card(host, 'Zone 3'), 'Zone name').fill('Balcony');
  await field(card(host, 'Zone 3'), 'Item 1').fill('Water the plants');
  await save(`accommodations/${place}/checklist`, 'Balcony');

  await tab(host, 'Manual').click();
  await field(host, 'Manual').fill(
    '<img src=x onerror=alert(1)>\n\nMind the <b>step</b> 10~20분, 2~3장 #302*5678*\n\n',
  );
  await tap(host, 'Bold');
  await expect(card(host, 'Preview')).toContainText('Mind the <b>step</b>');
  await save('manuals', '4:1');

  await tab(host, 'Supplies').click();
  await tap(host, 'Add supply');
  await field(card(host, 'Supply 4'), 'Name').fill('Coffee pods');
  await save(`accommodations/${place}/supplies`, 'Coffee pods');

  await tab(host, 'Access').click();
  await field(host, 'Door code').fill(' 0077# ');
  await save('accessInfo', '"0077#"');

  await todaysCleaning(world, place);
  const manager = await phone(world.manager);
  await tap(manager, /^Hongdae Loft/, 'Begin cleaning');
  await addPhoto(manager, 'before');
  await tap(manager, 'Start');
  await expect(manager.getByRole('checkbox')).toHaveText([
    /Vacuum/,
    /bedding/,
    /fridge/,
    /recycling/,
    /Water the plants/,
  ]);
  await tap(manager, 'Next');
  await expect(card(manager, 'Coffee pods')).toContainText('Should have 1');
  await tap(manager, 'Place info');
  await expect(manager.getByRole('dialog')).toContainText(
    /0077#.*<img src=x onerror=alert\(1\)>.*Mind the <b>step<\/b> 10~20분, 2~3장 #302\*5678\*/s,
  );
});
