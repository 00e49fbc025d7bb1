import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { finishRun, startRun } from '../../dev/actors';
import { button, tab, tap, text } from '../../dev/browser';
import { calendarUrl } from '../../dev/standIns/calendars';
import { test } from './fixtures';

const LONG_NAME = '연남동 경의선숲길 앞 복층 루프탑 게스트하우스 별관 302호';

/** A place with a long name, and cleanings that are done, under way and requested. */
async function furnish(world) {
  const place = await world.addPlace({ name: LONG_NAME });
  const done = await world.addCleaning(place, '2026-09-01', 'accept');
  await startRun(world, done);
  await finishRun(world, done);
  const running = await world.addCleaning(place, '2026-09-01', 'accept');
  await startRun(world, running);
  const requested = await world.addCleaning(place, '2026-09-02');
  const late = await world.addCleaning(place, '2026-09-01', 'accept', {
    windowStart: '15:00',
    windowEnd: '19:00',
  });
  await world.control('calendars/screens', { checkIn: '2026-09-01', checkOut: '2026-09-05' });
  await world.call(world.host, 'syncNow', { accommodationId: place, url: calendarUrl('screens') });
  await world.advanceTo('2026-09-01 18:00');
  const detail = `cleanings/${requested.id}`;
  return {
    host: [
      '',
      'inbox',
      detail,
      `cleanings/${done.id}/report`,
      'cleanings/new',
      `cleanings/${late.id}`,
      'payments',
      'places/edit?edit=all',
      'places',
      `places/${place}`,
      'chats',
    ],
    manager: [
      '',
      detail,
      `cleanings/${running.id}/run`,
      `chats/${place}`,
      `cleanings/${late.id}`,
      'earnings',
      'jobs',
      'settings',
    ],
  };
}

async function faultsOn(page) {
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  const clipped = await page
    .locator('[dir=auto]:visible')
    .evaluateAll((texts) =>
      texts
        .filter((each) => each.getBoundingClientRect().right > innerWidth)
        .map((each) => `clipped: ${each.textContent}`),
    );
  return [...serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`), ...clipped];
}

for (const [locale, colorScheme] of [
  ['ko-KR', 'light'],
  ['en-US', 'dark'],
]) {
  test(`the main screens fit 360 points and pass axe in ${colorScheme} ${locale}`, async ({
    world,
    phone,
  }) => {
    const paths = await furnish(world);
    expect.soft(await faultsOn(await phone(null, { locale, colorScheme })), 'sign-in').toEqual([]);
    for (const role of ['host', 'manager']) {
      const page = await phone(world[role], { locale, colorScheme });
      for (const path of paths[role]) {
        await page.goto(`/${path}`);
        expect.soft(await faultsOn(page), `${role} /${path}`).toEqual([]);
        await page.screenshot({ path: test.info().outputPath(`${role}-${paths[role].indexOf(path)}.png`) });
      }
    }
  });
}

test('a screen that crashes shows a way back', async ({ world, phone }) => {
  const cleaning = await world.addCleaning(await world.addPlace(), '2026-09-01', 'accept');
  await startRun(world, cleaning);
  await finishRun(world, cleaning);
  const host = await phone(world.host);
  await tap(host, /^Hongdae Loft/);
  // The report is the first screen here to draw a checklist.
  await host.evaluate(() => {
    const { map } = Array.prototype;
    Object.assign(Array.prototype, {
      map(...given) {
        return this[0]?.zone ? null.fail : map.apply(this, given);
      },
    });
  });
  await tap(host, 'Report');
  await expect(text(host, 'This screen ran into a problem')).toBeVisible();
  await tap(host, 'Go back');
  await expect(button(host, 'Report')).toBeVisible();
  expect(host.errors.splice(0).join()).toContain('TypeError');
});

test('in a wide browser the app keeps a column as wide as a phone', async ({ world, phone }) => {
  const host = await phone(world.host, { viewport: { width: 1280, height: 800 } });
  const [first, last] = [await tab(host, 'Home').boundingBox(), await tab(host, 'Settings').boundingBox()];
  expect(first.x).toBeGreaterThanOrEqual(400);
  expect(last.x + last.width).toBeLessThanOrEqual(880);
});
