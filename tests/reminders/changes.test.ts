import { describe, expect, test } from 'vitest';
import { MINUTE } from '@domain/time';
import { startRun } from '../../dev/actors';
import { newStay } from '../../dev/standIns/calendars';
import { createWorld } from '../support/world';
import { deliveries, failPushes, freezeAt, isReminder, reminderRows, remindersTo } from './faults';

const skipped = (skipReason) => ({ state: 'skipped', skipReason });
const stay = newStay('2027-02-27', '2027-03-02');

describe('a cancelled cleaning is not reminded', () => {
  test('when it is cancelled before the tick', async () => {
    const world = await createWorld();
    await world.cancel(await world.accepted('2027-03-02'));
    await world.run('sendReminders', '2027-03-01 18:00');
    await world.run('sendReminders', '2027-03-02 08:00');
    expect(await reminderRows(world)).toEqual([]);
    expect(world.titlesTo(world.manager)).toEqual(['Cleaning request', 'Cleaning cancelled']);
    expect(world.titlesTo(world.host)).toEqual([]);
  });

  test('when it is cancelled after the record', async () => {
    const world = await createWorld();
    const cleaning = await world.accepted('2027-03-02');
    world.setTime('2027-03-01 18:00');
    const job = await freezeAt(world, 'after record');
    await world.cancel(cleaning);
    await job.resume();
    expect(world.pushes.filter(isReminder)).toEqual([]);
    expect(Object.values(await deliveries(world, cleaning))).toMatchObject([
      skipped('cancelled'),
      skipped('cancelled'),
    ]);
  });

  test('when it is cancelled between retries', async () => {
    const world = await createWorld();
    const cleaning = await world.accepted('2027-03-02');
    let down = true;
    failPushes(world, () => down);
    await world.run('sendReminders', '2027-03-01 18:00');
    down = false;
    await world.cancel(cleaning);
    await world.run('sweepOutbox', '2027-03-01 18:01');
    expect(world.pushes.filter(isReminder)).toEqual([]);
    expect((await deliveries(world, cleaning))[world.manager]).toMatchObject(skipped('cancelled'));
  });
});

test('a cancellation by sync tells both at once, in the place of the reminder in the tray', async () => {
  const world = await createWorld();
  await world.sync(stay);
  await world.run('sendReminders', '2027-03-01 18:00');
  await world.sync();
  for (const userId of [world.host, world.manager]) {
    const [reminder, cancellation] = world.pushesTo(userId).slice(-2);
    expect([isReminder(reminder), cancellation.title]).toEqual([true, 'Cleaning cancelled']);
    expect(cancellation.data.collapseKey).toBe(reminder.data.collapseKey);
  }
});

test('a cancellation is still told when a reminder was recorded just after it', async () => {
  const world = await createWorld();
  const cleaning = await world.accepted('2027-03-02');
  world.setTime('2027-03-01 18:00');
  const job = await freezeAt(world, 'before record');
  let down = true;
  failPushes(world, () => down);
  await world.cancel(cleaning);
  down = false;
  await job.resume();
  await world.run('sweepOutbox', '2027-03-01 18:01');
  expect(world.titlesTo(world.manager)).toEqual(['Cleaning request', 'Cleaning cancelled']);
});

describe('a moved cleaning', () => {
  test('is reminded for its new date and never for the old', async () => {
    const world = await createWorld();
    const [cleaning] = await world.sync(stay);
    world.setTime('2027-03-01 18:00');
    const job = await freezeAt(world, 'after record');
    await world.sync({ ...stay, checkOut: '2027-03-04' });
    await job.resume();
    expect((await deliveries(world, cleaning))[world.manager]).toMatchObject(skipped('moved'));
    expect(world.titlesTo(world.host)).toEqual(['Cleaning moved']);
    expect(world.pushesTo(world.manager).at(-1).body).toContain(
      'Moved from Tue, Mar 2. Please accept or decline.',
    );

    await world.run('sendReminders', '2027-03-02 08:00');
    await world.run('sendReminders', '2027-03-03 18:00');
    expect(remindersTo(world, world.manager)).toMatchObject([
      { body: expect.stringContaining('Thu, Mar 4') },
    ]);
  });

  test('that comes back to its date is told as a move, with no second row', async () => {
    const world = await createWorld();
    await world.sync(stay);
    await world.run('sendReminders', '2027-03-01 18:00');
    for (const checkOut of ['2027-03-04', '2027-03-02']) {
      world.wait(MINUTE);
      await world.sync({ ...stay, checkOut });
    }
    await world.run('sweepOutbox', '2027-03-01 18:10');
    await world.run('sendReminders', '2027-03-02 08:00');

    expect(await reminderRows(world)).toHaveLength(4);
    expect(world.titlesTo(world.manager).slice(1)).toEqual([
      'Your answer is needed',
      'Cleaning moved',
      'Cleaning moved',
      'Your answer is needed',
    ]);
    expect(world.titlesTo(world.host)).toEqual([
      'Cleaning not confirmed yet',
      'Cleaning moved',
      'Short-notice cleaning',
      'Cleaning not confirmed yet',
    ]);
  });
});

test('reassigning tells the manager who is taken off, and reminds only the new one', async () => {
  const world = await createWorld();
  const cleaning = await world.accepted('2027-03-02');
  world.setTime('2027-03-01 18:00');
  const job = await freezeAt(world, 'after record');
  await world.reassign(cleaning, world.backup);
  await job.resume();
  await world.run('sendReminders', '2027-03-02 08:00');

  expect((await deliveries(world, cleaning))[world.manager]).toMatchObject(skipped('off_cleaning'));
  expect(world.titlesTo(world.manager)).toEqual(['Cleaning request', 'No longer your cleaning']);
  expect(world.titlesTo(world.backup)).toEqual(['Cleaning request', 'Your answer is needed']);
  expect(remindersTo(world, world.host)[0].body).toContain('Still awaiting an answer from Lee Hyunwoo');
});

test('a cleaning that has started is not reminded', async () => {
  const world = await createWorld();
  const cleaning = await world.accepted('2027-03-02');
  world.setTime('2027-03-02 08:00');
  const job = await freezeAt(world, 'after record');
  await startRun(world, cleaning);
  await job.resume();
  expect(world.titlesTo(world.host)).toEqual(['Cleaning started']);
  expect((await deliveries(world, cleaning, 'day_of'))[world.host]).toMatchObject(skipped('started'));
});

test('a checkout that appears after 18:00 the day before is told at once, in place of that reminder', async () => {
  const world = await createWorld('2027-03-01 20:30');
  await world.sync(stay);
  expect(world.titlesTo(world.manager)).toEqual(['Cleaning request']);
  await world.run('sweepOutbox', '2027-03-01 20:31');
  await world.run('sendReminders', '2027-03-02 08:00');
  expect(world.titlesTo(world.host)).toEqual(['Short-notice cleaning', 'Cleaning not confirmed yet']);
});

describe('a notice that waits for a retry', () => {
  async function whileGatewayIsDown(act) {
    const world = await createWorld();
    let down = true;
    failPushes(world, () => down);
    await act(world);
    down = false;
    await world.run('sweepOutbox', '2027-03-01 09:05');
    return world;
  }

  test('is dropped if it is a request for a cleaning since cancelled', async () => {
    const world = await whileGatewayIsDown(async ({ cancel, addCleaning }) =>
      cancel(await addCleaning('2027-03-05')),
    );
    expect(world.titlesTo(world.manager)).toEqual(['Cleaning cancelled']);
  });

  test('is dropped if it is a request to a manager since taken off', async () => {
    const world = await whileGatewayIsDown(async ({ reassign, addCleaning, backup }) =>
      reassign(await addCleaning('2027-03-05'), backup),
    );
    expect(world.titlesTo(world.manager)).toEqual(['No longer your cleaning']);
  });

  test('is dropped if it is a request since made again', async () => {
    const world = await whileGatewayIsDown(async ({ reassign, addCleaning, manager, backup, wait }) => {
      const cleaning = await addCleaning('2027-03-05');
      wait(MINUTE);
      await reassign(cleaning, backup);
      await reassign(cleaning, manager);
    });
    expect(world.titlesTo(world.manager)).toEqual(['Cleaning request']);
  });

  test('is dropped if it is a request since answered', async () => {
    const world = await whileGatewayIsDown(({ accepted }) => accepted('2027-03-05'));
    expect(world.pushes).toEqual([]);
  });

  test('gives way only to a newer one for the same person and cleaning', async () => {
    const other = newStay('2027-03-10', '2027-03-12');
    const world = await whileGatewayIsDown(async ({ sync }) => {
      await sync(stay, other);
      await sync({ ...stay, checkOut: '2027-03-04' }, { ...other, checkOut: '2027-03-13' });
      await sync({ ...other, checkOut: '2027-03-13' });
    });
    expect(world.pushesTo(world.host).map(({ body }) => body)).toEqual([
      'Cleaning cancelled · Hongdae Loft · Thu, Mar 4\nCleaning moved · Hongdae Loft · Sat, Mar 13',
    ]);
  });
});
