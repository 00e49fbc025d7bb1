import { randomUUID } from 'node:crypto';
import { expect, test as base } from '@playwright/test';
import { createFunctions } from '@server/createFunctions';
import { read } from '@server/data/collections';
import { addPerson, addPlace, answer, callAs, describePlace } from '../../dev/actors';
import { PORTS, PROJECT_ID, urlOf } from '../../dev/addresses';
import { answerTo, field, hideTray, PHONE, pickPhoto, signIn, tap, text } from '../../dev/browser';
import { drawRoom } from '../../dev/drawRoom';
import { detailsOf } from '../../dev/seed';
import { emptyProject } from '../../dev/services';
import { setClockOffset } from '../../dev/standIns/clock';
import { remoteServices } from '../../dev/standIns/remote';
import { indexUsage } from '../support/indexes';
import { seoul } from '../support/schedule';

const services = remoteServices();
const backend = { services, functions: createFunctions(() => services) };

async function control(path, fields) {
  const response = await fetch(`${urlOf('standIns')}/controls/${path}`, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  expect(response.status).toBe(200);
}

async function pushesTo({ id }) {
  const pushes = await (await fetch(`${urlOf('standIns')}/pushes`)).json();
  return pushes.filter(({ data }) => data.userId === id);
}

/** An empty database on 1 September 2026 at 09:00, then a host and two managers. */
async function createWorld() {
  await emptyProject(PROJECT_ID);
  await control('switches', { notifications: true, storage: true, gateway: true });
  const setTime = (time) => setClockOffset(seoul(time) - Date.now());
  setTime('2026-09-01 09:00');

  const host = await addPerson(backend, 'host', 'Kim Minji');
  const manager = await addPerson(backend, 'manager', 'Park Jisoo');
  const backup = await addPerson(backend, 'manager', 'Lee Hyunwoo');
  return {
    ...backend,
    host,
    manager,
    backup,
    control,
    setTime,
    db: services.db,
    read: (name, id) => read(services.db, name, id),
    call: (person, name, input) => callAs(backend, person.id, name, input),
    advanceTo: (time) => control('clock', { to: seoul(time) }),

    async addPlace(fields = {}) {
      const id = await addPlace(backend, {
        hostId: host.id,
        dedicatedManagerId: manager.id,
        backupManagerId: backup.id,
        ...fields,
      });
      await describePlace(backend, id, detailsOf('12 Wausan-ro', '4821*'));
      return id;
    },

    async addCleaning(accommodationId, date, given?, fields = {}) {
      const input = {
        id: randomUUID(),
        accommodationId,
        date,
        windowStart: '11:00',
        windowEnd: '15:00',
        note: '',
        ...fields,
      };
      await callAs(backend, host.id, 'addCleaning', input);
      const cleaning = await read(services.db, 'cleanings', input.id);
      if (given) await answer(backend, cleaning, given);
      return cleaning;
    },

    pushesTo,
    titlesTo: async (person) => (await pushesTo(person)).map(({ title }) => title),
  };
}

// What the browser and the Firestore SDK log about a request that a test makes fail.
const FAILED_REQUEST = /Failed to load resource|@firebase\/firestore/;

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  world: async ({}, provide) => provide(await createWorld()),

  /** Opens the app on a phone of its own. The test fails if that phone's console shows an error. */
  phone: async ({ browser, world }, provide) => {
    const [contexts, errors] = [[], []];
    await provide(async (person, { tray, failingRequests, ...options } = {}) => {
      const context = await browser.newContext({ ...PHONE, ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack));
      page.on('console', (message) => {
        if (message.type() === 'error' && !(failingRequests && FAILED_REQUEST.test(message.text())))
          errors.push(message.text());
      });
      if (!tray) await hideTray(page);
      await page.goto('/');
      if (person) {
        await Promise.all([answerTo(page, 'registerPushToken'), signIn(page, person.email)]);
      }
      return Object.assign(page, { errors });
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
    expect((await indexUsage(PROJECT_ID)).missing).toEqual([]);
  },
});

/** Picks from a searchable list, such as the regions. */
export async function choose(page, scope, label, search) {
  await tap(scope, new RegExp(`^${label}`));
  await field(page, 'Search').fill(search);
  await page.getByRole('radio', { name: search }).click();
}

export const confirm = (page, action) => tap(page.getByRole('dialog'), action);

export const SERVER = new RegExp(`:(${PORTS.auth}|${PORTS.firestore}|${PORTS.functions})/`);

export const onPhone = (page) => page.evaluate(() => JSON.stringify(localStorage));

export async function todaysCleaning(world, place?) {
  const cleaning = await world.addCleaning(place ?? (await world.addPlace()), '2026-09-03', 'accept');
  world.setTime('2026-09-03 11:00');
  return cleaning;
}

export async function addPhoto(manager, kind) {
  await pickPhoto(manager, 'Add photo', drawRoom(kind));
  await expect(text(manager, '1 of 20 photos')).toBeVisible();
}

export async function tick(manager, ...names) {
  for (const name of names) await manager.getByRole('checkbox', { name }).click();
}

/** Waits until a photo has really been drawn, at this size in pixels. */
export async function expectPhoto(page, name, size) {
  const sizes = () =>
    page
      .getByRole('img', { name, exact: true })
      .evaluateAll((images) => images.map((image) => `${image.naturalWidth}x${image.naturalHeight}`));
  await expect.poll(sizes).toEqual([size]);
}
