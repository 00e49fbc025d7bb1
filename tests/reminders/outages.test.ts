import { fork } from 'node:child_process';
import { once } from 'node:events';
import { FieldValue } from 'firebase-admin/firestore';
import { expect, onTestFinished, test } from 'vitest';
import { SECOND } from '@domain/time';
import { createWorld } from '../support/world';
import { crowd, deliveries, reminderRows, sweepFor, throughGateway } from './faults';

const tokensIn = (gateway) => gateway.requests.flat().map(({ tokens }) => tokens[0]);

test.each([
  [10, 1, 503],
  [120, 15, 429],
])(
  'after an outage of %i minutes, what is still true goes at the next sweep, once',
  async (minutes, every, status) => {
    const world = await createWorld();
    const cleaning = await crowd(world, 20);
    const gateway = await throughGateway(world);
    gateway.outage = { status };
    await world.run('sendReminders', '2027-03-01 18:00');
    await world.cancel(cleaning);
    await sweepFor(world, minutes, every);
    expect((await deliveries(world, { id: 'copy1' })).manager1).toMatchObject({
      state: 'waiting',
      failures: 0,
    });

    gateway.outage = null;
    await sweepFor(world, 1);
    const expected = ['Cleaning cancelled', ...Array(38).fill('Cleaning tomorrow')];
    expect(gateway.titles().sort()).toEqual(expected);
    await sweepFor(world, 3);
    expect(gateway.titles().sort()).toEqual(expected);
  },
);

test('Retry-After is honoured by the sweep and by actions', async () => {
  const world = await createWorld();
  const gateway = await throughGateway(world);
  gateway.outage = { status: 429, retryAfter: '300' };
  await world.addCleaning('2027-03-09');
  gateway.outage = null;
  await world.addCleaning('2027-03-05');
  await sweepFor(world, 4);
  expect(gateway.titles()).toEqual([]);
  await sweepFor(world, 1);
  expect(gateway.titles()).toEqual(['Cleaning request (2)']);
});

test('at 15 pushes a second nothing repeats, with sweeps beside the tick and a clock that runs fast', async () => {
  const world = await createWorld();
  await crowd(world, 110);
  const gateway = await throughGateway(world, { perSecond: 15 });
  const tick = world.run('sendReminders', '2027-03-01 18:00');
  const sweeps = [];
  const timer = setInterval(() => {
    world.wait(10 * SECOND);
    sweeps.push(world.run('sweepOutbox'));
  }, SECOND);
  await tick.finally(() => clearInterval(timer));
  await Promise.all(sweeps);
  await sweepFor(world, 3);
  expect([tokensIn(gateway).length, new Set(tokensIn(gateway)).size]).toEqual([220, 220]);
});

test('a push that the gateway never answers is sent once more, and claims neither success nor failure', async () => {
  const world = await createWorld();
  const gateway = await throughGateway(world, { delay: 3000 }, { timeout: 1000 });
  await world.addCleaning('2027-03-05');
  await sweepFor(world, 8);
  expect(gateway.titles()).toHaveLength(2);
  expect((await world.all('outbox'))[0].deliveries[world.manager].state).toBe('unconfirmed');
});

test('a worker process killed mid-tick loses nothing, and repeats only what it had in hand', async () => {
  const world = await createWorld();
  await crowd(world, 400);
  const gateway = await throughGateway(world, { perSecond: 300 });
  world.setTime('2027-03-01 18:00');
  const worker = fork(
    'tests/reminders/worker.ts',
    [world.projectId, gateway.url, gateway.token, world.now()],
    { execArgv: ['--import=tsx'] },
  );
  onTestFinished(() => worker.kill('SIGKILL'));
  await expect.poll(() => tokensIn(gateway).length, { timeout: 90_000, interval: 10 }).toBeGreaterThan(400);
  worker.kill('SIGKILL');
  await once(worker, 'exit');
  expect(tokensIn(gateway).length).toBeLessThan(800);
  const recorded = (await world.all('outbox'))
    .flatMap((entry) => Object.values(entry.deliveries))
    .filter(({ kind, state }) => kind === 'day_before' && state === 'sent');
  const inHand = tokensIn(gateway).length - recorded.length;

  await sweepFor(world, 3);
  expect(recorded.length).toBeGreaterThan(0);
  expect(new Set(tokensIn(gateway)).size).toBe(800);
  expect(tokensIn(gateway).length).toBeLessThanOrEqual(800 + inHand);
  expect(await reminderRows(world)).toHaveLength(800);
});

test.each([
  ['users/manager1', 'notify', 19],
  ['cleanings/copy1', 'requestedAt', 18],
])('%s without its %s harms only itself', async (path, field, pushes) => {
  const world = await createWorld();
  await crowd(world, 10);
  await world.db.doc(path).update({ [field]: FieldValue.delete() });
  await world.db.doc('outbox/broken').create({ shard: 0, dueAt: 0 });
  await world.run('sendReminders', '2027-03-01 18:00');
  await sweepFor(world, 20, 2);
  expect([world.pushes.length, new Set(world.pushes.map(({ token }) => token)).size]).toEqual([
    pushes,
    pushes,
  ]);
});
