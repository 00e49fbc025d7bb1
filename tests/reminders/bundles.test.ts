import { describe, expect, test } from 'vitest';
import { deliver } from '@server/notices/deliver';
import { dueOf } from '@server/notices/rounds';
import { recordReminders } from '@server/notices/ticks';
import { addDays, timeOf } from '@domain/time';
import { addPlace, finishRun, photograph, startRun, takeSteps } from '../../dev/actors';
import { newStay } from '../../dev/standIns/calendars';
import { seoul } from '../support/schedule';
import { createWorld } from '../support/world';
import { freezeAt, isReminder, reminderRows, remindersTo, sweepFor } from './faults';

const loudness = (world, userId) =>
  world.pushesTo(userId).map(({ at, title, data }) => `${timeOf(at)} ${data.loudness} ${title}`);

test('a tick gives each person one push with trouble first, and each cleaning its own row', async () => {
  const world = await createWorld();
  for (const name of ['Attic', 'Basement', 'Seochon Hanok']) {
    const accommodationId = await addPlace(world, {
      name,
      hostId: world.host,
      dedicatedManagerId: world.manager,
    });
    const cleaning = await world.addCleaning('2027-03-02', { accommodationId });
    if (name !== 'Seochon Hanok') await world.answer(cleaning, 'accept');
  }
  await world.run('sendReminders', '2027-03-01 18:00');

  const common = { title: '3 cleanings tomorrow', data: { date: '2027-03-02' } };
  expect(remindersTo(world, world.host)).toMatchObject([
    { ...common, body: 'Seochon Hanok is not confirmed. Attic 11:00. Basement 11:00.' },
  ]);
  expect(remindersTo(world, world.manager)).toMatchObject([
    { ...common, body: expect.stringMatching(/^Seochon Hanok needs your answer/) },
  ]);
  expect(await reminderRows(world)).toHaveLength(6);
});

test("the host's reminder says when no push reached the confirmed manager", async () => {
  const world = await createWorld();
  await world.accepted('2027-03-02');
  await world.call(world.manager, 'releasePushToken', { token: `phone-${world.manager}` });
  await world.run('sendReminders', '2027-03-01 18:00');
  expect(world.titlesTo(world.host)).toEqual(['Manager not reached']);
});

test('a sync that moves sixty stays sends each person one push, in date order', async () => {
  const world = await createWorld();
  const stays = Array.from({ length: 60 }, (_, n) =>
    newStay(addDays('2027-03-03', 3 * n), addDays('2027-03-05', 3 * n)),
  ).reverse();
  await world.sync(...stays);
  world.pushes.length = 0;
  await world.sync(...stays.map((stay) => ({ ...stay, checkOut: addDays(stay.checkOut, 1) })));
  expect(world.pushes).toHaveLength(2);
  expect(world.pushesTo(world.host)).toMatchObject([
    {
      title: 'Cleaning moved (60)',
      body: expect.stringMatching(/Mar 6\n.*Mar 9\n.*Mar 12\n.*Mar 15\nAnd 56 more/),
    },
  ]);
});

test('the alerts of one minute go together, and are checked again before they are sent', async () => {
  const world = await createWorld();
  const accommodationId = await addPlace(world, {
    name: 'Attic',
    hostId: world.host,
    dedicatedManagerId: world.backup,
  });
  await world.answer(await world.addCleaning('2027-03-03', { accommodationId }), 'accept');
  const late = await world.accepted('2027-03-03');
  world.switches.gateway = false;
  await world.run('assign', '2027-03-03 13:30');
  await startRun(world, late);
  world.switches.gateway = true;
  await world.run('sweepOutbox', '2027-03-03 13:31');
  await Promise.all([1, 2].map(() => world.run('assign', '2027-03-03 14:00')));
  await world.run('assign', '2027-03-03 15:00');

  expect(world.pushesTo(world.host).filter((push) => !isReminder(push))).toMatchObject([
    { body: 'No start has reached us · Attic · Wed, Mar 3\nCleaning started · Hongdae Loft · Wed, Mar 3' },
    { title: 'Cleaning overdue (2)', data: { loudness: 'urgent' } },
  ]);
});

test('an alert whose worker dies before sending it goes within five minutes', async () => {
  const world = await createWorld();
  await world.accepted('2027-03-03');
  await world.run('sendReminders', '2027-03-03 08:00');
  world.setTime('2027-03-03 13:30');
  expect((await freezeAt(world, 'after record', 'assign')).isFrozen).toBe(true);
  await sweepFor(world, 5);
  expect(loudness(world, world.host)).toEqual([
    '08:00 normal Cleaning today',
    '13:32 urgent No start has reached us',
  ]);
});

test('a routine start and finish are silent and give their real time, and a shortage is named and sounds', async () => {
  const world = await createWorld();
  const cleaning = await world.accepted('2027-03-03');
  world.setTime('2027-03-03 14:00');
  const steps = [await photograph(world, cleaning, 'before'), { type: 'start', checklist: [] }].map(
    (action, n) => ({ id: `s${n}`, at: seoul('2027-03-03 11:05'), action }),
  );
  await world.call(world.manager, 'recordRun', { cleaningId: cleaning.id, date: cleaning.date, steps });
  await takeSteps(world, cleaning, { type: 'shortage', supplyItemId: 'soap', name: 'Soap', missingQty: 1 });
  await finishRun(world, cleaning);
  expect(world.pushesTo(world.host)).toMatchObject([
    { body: expect.stringContaining('at 11:05'), data: { loudness: 'quiet' } },
    { body: expect.stringContaining('Short of: Soap.'), data: { loudness: 'normal' } },
  ]);
});

describe('at night', () => {
  test('pushes are silent, and at 07:00 one sounds for what is unopened or unanswered', async () => {
    const world = await createWorld();
    const [seen, unseen] = [await world.accepted('2027-03-09'), await world.accepted('2027-03-08')];
    world.pushes.length = 0;
    world.setTime('2027-03-01 23:00');
    for (const cleaning of [seen, unseen]) await world.cancel(cleaning);
    await world.addCleaning('2027-03-10');
    await world.call(world.manager, 'markSeen', { cleaningId: seen.id, revision: seen.revision + 1, ago: 0 });
    for (const time of ['06:59', '07:00', '07:01']) await world.run('sweepOutbox', `2027-03-02 ${time}`);

    expect(loudness(world, world.manager)).toEqual([
      '23:00 quiet Cleaning cancelled',
      '23:00 quiet Cleaning cancelled',
      '23:00 quiet Cleaning request',
      '07:00 normal 2 updates',
    ]);
    expect(world.pushes.at(-1).body).toMatch(/cancelled.*Mar 8\n.*request.*Mar 10$/);
  });

  test('news of a window that starts before 09:00 that morning sounds', async () => {
    const world = await createWorld('2027-03-01 23:00');
    await world.addCleaning('2027-03-02', { windowStart: '08:30' });
    expect(loudness(world, world.manager)).toEqual(['23:00 urgent Cleaning request']);
  });

  test('a window before 08:00 gets its day-of reminder an hour ahead, once', async () => {
    const world = await createWorld();
    await world.answer(await world.addCleaning('2027-03-03', { windowStart: '06:30' }), 'accept');
    for (const time of ['05:29', '05:30', '05:31', '08:00'])
      await world.run('sweepOutbox', `2027-03-03 ${time}`);
    expect(loudness(world, world.host)).toEqual(['05:30 normal Cleaning today']);
  });
});

test('a host for whom she has never accepted causes a manager five pushes a day, besides the reminders', async () => {
  const world = await createWorld();
  for (let n = 0; n < 4; n++) await world.cancel(await world.addCleaning('2027-03-09'));
  const cleaning = await world.addCleaning('2027-03-02');
  await world.run('sendReminders', '2027-03-01 18:00');
  expect(world.titlesTo(world.manager).slice(4)).toEqual(['Cleaning request', 'Your answer is needed']);
  await world.run('assign');
  expect((await world.read('cleanings', cleaning.id)).unreached).toBe(true);

  await world.cancel(await world.answer(cleaning, 'accept'));
  expect(world.titlesTo(world.manager).at(-1)).toBe('Cleaning cancelled');
});

test('entries that a very large tick cannot keep in memory are read again, and still make one push a person', async () => {
  const world = await createWorld('2027-03-01 17:30');
  const cleanings = [await world.accepted('2027-03-02'), await world.accepted('2027-03-02')];
  world.pushes.length = 0;
  world.setTime('2027-03-01 18:00');
  const dues = [];
  await recordReminders(world.services, async (page) =>
    dues.push(...page.map((stored) => dueOf(stored, world.now(), false))),
  );
  await deliver(world.services, dues, { lease: { keep: async () => true }, isOut: false, endsAt: Infinity });
  await world.run('sweepOutbox', '2027-03-01 18:05');
  for (const person of [world.host, world.manager])
    expect(world.titlesTo(person)).toEqual([`${cleanings.length} cleanings tomorrow`]);
});

test('a short-notice row stops saying that nobody has answered once somebody has', async () => {
  const world = await createWorld();
  await world.accepted('2027-03-01');
  const rows = await world.inboxOf(world.host);
  expect(rows.find(({ kind }) => kind === 'short_notice').overtaken).toBe('answered');
});
