import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { feedSchema } from '@domain/feeds/feed';
import { read, readAll, table } from '@server/data/collections';
import { addPerson, addPlace, answer, callAs, cleaningsAt } from '../../dev/actors';
import { runJob } from '../../dev/jobs';
import { freshProject } from '../../dev/services';
import { createBackend } from '../../dev/standIns';
import { airbnbCalendar } from '../../dev/standIns/calendars';
import { indexUsage } from './indexes';
import { seoul } from './schedule';

/**
 * The real functions, run in this process on an emulator project of their own, with a clock that the test
 * sets. It starts with a host, two managers who all have phones, and one place.
 */
export async function createWorld(startsAt = '2027-03-01 09:00') {
  const projectId = freshProject();
  let now = seoul(startsAt);
  const backend = createBackend(projectId, { now: () => now });
  const { db } = backend.services;
  onTestFinished(async () => {
    await db.terminate();
    expect((await indexUsage(projectId)).missing).toEqual([]);
  });

  const feeds = new Map();
  backend.services.downloadFeed = async (url) => feeds.get(url)();
  const call = (userId, name, data) => callAs(backend, userId, name, data);

  async function person(role, name) {
    const { id } = await addPerson(backend, role, name);
    await call(id, 'registerPushToken', { token: `phone-${id}`, platform: 'ios', language: 'en' });
    return id;
  }

  const host = await person('host', 'Kim Minji');
  const manager = await person('manager', 'Park Jisoo');
  const backup = await person('manager', 'Lee Hyunwoo');
  const place = await addPlace(backend, {
    hostId: host,
    dedicatedManagerId: manager,
    backupManagerId: backup,
  });

  const world = {
    ...backend,
    projectId,
    db,
    host,
    manager,
    backup,
    place,
    call,
    person,
    feeds,
    now: () => now,
    wait: (duration) => void (now += duration),
    setTime: (time) => void (now = seoul(time)),
    read: (name, id) => read(db, name, id),
    all: (name) => readAll(table(db, name)),
    cleanings: () => cleaningsAt(backend, place),

    async run(job, time?) {
      if (time) world.setTime(time);
      await runJob(backend.functions, job);
    },

    async addCleaning(date, fields = {}) {
      const input = {
        id: randomUUID(),
        accommodationId: place,
        date,
        windowStart: '11:00',
        windowEnd: '15:00',
        note: '',
        ...fields,
      };
      await call(host, 'addCleaning', input);
      return world.read('cleanings', input.id);
    },

    async answer({ id }, given) {
      await answer(backend, await world.read('cleanings', id), given);
      return world.read('cleanings', id);
    },

    accepted: async (date) => world.answer(await world.addCleaning(date), 'accept'),
    cancel: ({ id }) => call(host, 'cancelCleaning', { cleaningId: id }),
    reassign: ({ id }, managerId) => call(host, 'reassignCleaning', { cleaningId: id, managerId }),

    /** `download` gives the feed's body each time that it is fetched. */
    async link(download, accommodationId = place, server = 'calendar.example') {
      const url = `https://${server}/secret-${accommodationId}.ics`;
      feeds.set(url, download);
      const calendars = (await world.read('feeds', accommodationId))?.calendars ?? [];
      if (calendars.some((calendar) => calendar.url === url)) return;
      await table(db, 'feeds')
        .doc(accommodationId)
        .set(feedSchema.parse({ id: accommodationId, calendars: [...calendars, { id: randomUUID(), url }] }));
    },

    async sync(...stays) {
      await world.link(() => airbnbCalendar(stays));
      await call(host, 'syncNow', { accommodationId: place });
      return world.cleanings();
    },

    /** Writes as the app would, then runs the trigger, which the emulator fires only for the dev project. */
    async edit(trigger, path, changes) {
      const ref = db.doc(path);
      const before = await ref.get();
      await ref.update(changes);
      await backend.functions[trigger].run({
        params: { id: ref.id },
        data: { before, after: await ref.get() },
      });
    },

    pushesTo: (userId) => backend.pushes.filter(({ data }) => data.userId === userId),
    titlesTo: (userId) => world.pushesTo(userId).map(({ title }) => title),
    inboxOf: async (userId) => (await world.all('inbox')).filter((row) => row.userId === userId),
  };
  return world;
}

/** Every document in the database, by path. */
export async function dump({ db }) {
  const names = [...(await db.listCollections()).map(({ id }) => id), 'checklist', 'supplies', 'messages'];
  const groups = await Promise.all(names.map((name) => db.collectionGroup(name).get()));
  return Object.fromEntries(groups.flatMap(({ docs }) => docs).map((doc) => [doc.ref.path, doc.data()]));
}

/** Why a call was refused, or null if it was not. */
export const refusalOf = (call) =>
  call.then(
    () => null,
    (error) => error.details?.reason ?? Promise.reject(error),
  );
