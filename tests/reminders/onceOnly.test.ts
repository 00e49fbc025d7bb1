import { describe, expect, test } from 'vitest';
import { MINUTE } from '@domain/time';
import { PAGE_SIZE } from '@server/data/collections';
import { LEASE } from '@server/notices/lease';
import { addPlace } from '../../dev/actors';
import { seoul } from '../support/schedule';
import { createWorld } from '../support/world';
import { deliveries, freezeAt, isReminder, reminderRows, remindersTo, STEPS, sweepFor } from './faults';

async function expectOneEach(world, toHost = 1, toManager = 1) {
  const rows = await reminderRows(world);
  expect(rows.map((row) => row.userId).sort()).toEqual([world.host, world.manager].sort());
  expect(remindersTo(world, world.host)).toHaveLength(toHost);
  expect(remindersTo(world, world.manager)).toHaveLength(toManager);
}

test('nothing goes before 18:00, and one reminder each goes at it', async () => {
  const world = await createWorld();
  const cleaning = await world.accepted('2027-03-02');
  await world.addCleaning('2027-03-03');
  await world.run('sweepOutbox', '2027-03-01 17:59');
  expect(await reminderRows(world)).toEqual([]);

  await world.run('sendReminders', '2027-03-01 18:00');
  await expectOneEach(world);
  expect(await world.read('outbox', `${cleaning.id}_day_before`)).toMatchObject({
    subject: { cleaning: { date: '2027-03-02' } },
    deliveries: { [world.host]: { state: 'sent' }, [world.manager]: { state: 'sent' } },
  });
});

test('four overlapping runs, and any repeats after them, send each reminder once', async () => {
  const world = await createWorld();
  await world.accepted('2027-03-02');
  world.setTime('2027-03-01 18:00');
  const runs = await Promise.all([1, 2, 3, 4].map(() => freezeAt(world, 'before record')));
  expect(runs.filter((run) => run.isFrozen)).toHaveLength(1);
  await Promise.all(runs.map((run) => run.resume()));
  for (const time of ['18:01', '18:05', '23:59']) {
    await Promise.all(['sendReminders', 'sweepOutbox'].map((job) => world.run(job, `2027-03-01 ${time}`)));
  }
  await expectOneEach(world);
});

test.each(STEPS)('a crash %s loses nothing once the sweep has run', async (step) => {
  const world = await createWorld();
  const cleaning = await world.accepted('2027-03-02');
  world.setTime('2027-03-01 18:00');
  expect((await freezeAt(world, step)).isFrozen).toBe(true);
  await sweepFor(world, 5);

  // A push that the gateway had taken goes again. The manager's goes first.
  await expectOneEach(
    world,
    step === 'before outcome' ? 2 : 1,
    ['after send', 'before outcome'].includes(step) ? 2 : 1,
  );
  expect(new Set(world.pushes.map(({ data }) => data.collapseKey))).toEqual(new Set([cleaning.id]));
  expect(Object.values(await deliveries(world, cleaning)).map(({ state }) => state)).toEqual([
    'sent',
    'sent',
  ]);
});

test('the sweep leaves a reminder to the slow worker that holds its lease', async () => {
  const world = await createWorld();
  await world.accepted('2027-03-02');
  world.setTime('2027-03-01 18:00');
  const slow = await freezeAt(world, 'before send');
  world.wait(LEASE - 1);
  await world.run('sweepOutbox');
  await slow.resume();
  await expectOneEach(world);
});

test('two sweeps that find one abandoned reminder send it once', async () => {
  const world = await createWorld();
  await world.accepted('2027-03-02');
  world.setTime('2027-03-01 18:00');
  await freezeAt(world, 'after record');
  world.wait(LEASE);
  const sweeps = await Promise.all([1, 2].map(() => freezeAt(world, 'before record', 'sweepOutbox')));
  for (const sweep of sweeps) await sweep.resume();
  await expectOneEach(world);
});

test('a worker that has lost its lease does not overwrite the outcome', async () => {
  const world = await createWorld();
  const cleaning = await world.accepted('2027-03-02');
  world.setTime('2027-03-01 18:00');
  const slow = await freezeAt(world, 'after record');
  world.wait(LEASE);
  await world.run('sweepOutbox');
  await world.cancel(cleaning);
  await slow.resume();
  expect((await deliveries(world, cleaning))[world.manager].state).toBe('sent');
});

test('the sweep makes up for a tick that never ran', async () => {
  const world = await createWorld();
  await world.accepted('2027-03-02');
  await world.run('sweepOutbox', '2027-03-01 21:30');
  await expectOneEach(world);
});

test('a cleaning saved just after the scan has passed is still reminded', async () => {
  const world = await createWorld();
  await world.run('sendReminders', '2027-03-01 18:00');
  world.setTime('2027-03-01 17:59:59');
  await world.accepted('2027-03-02');
  await world.run('sweepOutbox', '2027-03-01 18:03');
  await expectOneEach(world);
});

test('a tick covers more cleanings than one page holds', async () => {
  const world = await createWorld();
  const cleaning = await world.accepted('2027-03-02');
  const batch = world.db.batch();
  for (let n = 0; n < PAGE_SIZE; n++)
    batch.create(world.db.doc(`cleanings/copy${n}`), { ...cleaning, id: `copy${n}` });
  await batch.commit();

  await world.run('sendReminders', '2027-03-01 18:00');
  expect(world.pushes.filter(isReminder).map(({ title }) => title)).toEqual(
    Array(2).fill('201 cleanings tomorrow'),
  );
  expect(await reminderRows(world)).toHaveLength(2 * (PAGE_SIZE + 1));
});

test('a host who is their own manager gets one', async () => {
  const world = await createWorld();
  await world.call(world.host, 'addRole', {
    role: 'manager',
    displayName: 'Kim Minji',
    area: 'seoul-mapo',
    language: 'en',
  });
  const accommodationId = await addPlace(world, { hostId: world.host, dedicatedManagerId: world.host });
  await world.addCleaning('2027-03-02', { accommodationId });
  await world.run('sendReminders', '2027-03-01 18:00');
  expect(await reminderRows(world)).toMatchObject([{ userId: world.host, role: 'manager' }]);
  expect(remindersTo(world, world.host)).toHaveLength(1);
});

test('editing the fee, the name or the note sends nothing again', async () => {
  const world = await createWorld();
  const cleaning = await world.accepted('2027-03-02');
  await world.run('sendReminders', '2027-03-01 18:00');
  const sent = world.pushes.length;
  await world.db.doc(`cleanings/${cleaning.id}`).update({ note: 'Bring a mop' });
  await world.edit('onPlaceChanged', `accommodations/${world.place}`, { feeAmount: 50_000, name: 'Attic' });
  await world.run('sweepOutbox', '2027-03-01 18:10');
  expect(world.pushes).toHaveLength(sent);
  await expectOneEach(world);
});

test('a run that adds a new manager to a reminder does not resend what another worker is sending', async () => {
  const world = await createWorld();
  const cleaning = await world.accepted('2027-03-02');
  world.setTime('2027-03-01 18:00');
  const first = await freezeAt(world, 'before send');
  await world.reassign(cleaning, world.backup);
  await world.run('sendReminders');
  await first.resume();
  await world.run('sweepOutbox', '2027-03-01 18:03');
  for (const userId of [world.host, world.backup]) expect(remindersTo(world, userId)).toHaveLength(1);
});

test('a manager asked just after 18:00 gets the request, and not the reminder as well', async () => {
  const world = await createWorld();
  const cleaning = await world.accepted('2027-03-02');
  await world.run('sendReminders', '2027-03-01 18:00');
  world.wait(MINUTE);
  await world.reassign(cleaning, world.backup);
  await sweepFor(world, 4);
  expect(world.titlesTo(world.backup)).toEqual(['Cleaning request']);
});

describe('expiry', () => {
  test('nobody is told "tomorrow" on the day, whether the tick was missed or interrupted', async () => {
    const world = await createWorld();
    const interrupted = await world.accepted('2027-03-02');
    world.setTime('2027-03-01 23:59');
    await freezeAt(world, 'after record');
    await world.db.doc('cleanings/missed').create({ ...interrupted, id: 'missed' });

    await world.run('sweepOutbox', '2027-03-02 00:01');
    expect(world.pushes.filter(isReminder)).toEqual([]);
    expect((await deliveries(world, interrupted))[world.host]).toMatchObject({
      state: 'skipped',
      skipReason: 'expired',
    });
  });

  test('a day-of reminder goes until the window ends', async () => {
    const world = await createWorld();
    await world.addCleaning('2027-03-02', { windowEnd: '13:00' });
    const later = await world.addCleaning('2027-03-02', { windowEnd: '13:01' });
    await world.run('sweepOutbox', '2027-03-02 13:00');
    expect(remindersTo(world, world.host).map(({ data }) => data.cleaningId)).toEqual([later.id]);
    const recorded = (await reminderRows(world)).map(({ entryId }) => entryId);
    expect(new Set(recorded)).toEqual(new Set([`${later.id}_day_of`]));
  });
});

describe('Seoul time, on a machine in another zone', () => {
  test.each([
    ['an ordinary day', '2027-03-01', '2027-03-02'],
    ['year end', '2027-12-31', '2028-01-01'],
    ['the eve of a leap day', '2028-02-28', '2028-02-29'],
    ['a leap day', '2028-02-29', '2028-03-01'],
    ["the machine's change to summer time", '2027-03-14', '2027-03-15'],
  ])('%s', async (_name, eve, date) => {
    expect(new Date().getTimezoneOffset()).not.toBe(-540);
    const world = await createWorld(`${eve} 09:00`);
    await world.accepted(date);
    // 08:00 in Seoul is still the day before in UTC.
    for (const time of [`${eve} 17:59`, `${eve} 18:00`, `${date} 07:59`, `${date} 08:00`, `${date} 18:00`]) {
      await world.run('sendReminders', time);
    }
    expect(remindersTo(world, world.manager)).toMatchObject([
      { title: 'Cleaning tomorrow', at: seoul(`${eve} 18:00`), data: { expiresAt: seoul(`${date} 00:00`) } },
      { title: 'Cleaning today', at: seoul(`${date} 08:00`), data: { expiresAt: seoul(`${date} 15:00`) } },
    ]);
  });
});
