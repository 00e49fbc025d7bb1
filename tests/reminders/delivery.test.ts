import { describe, expect, test } from 'vitest';
import { wordNotice } from '@domain/notices/wording';
import { MINUTE, timeOf } from '@domain/time';
import { seoul } from '../support/schedule';
import { createWorld } from '../support/world';
import { deliveries, failPushes, reminderRows, remindersTo, sweepFor, throughGateway } from './faults';

test('the fourth failure is the last, and the inbox row stays', async () => {
  const world = await createWorld();
  const cleaning = await world.accepted('2027-03-02');
  const failed = failPushes(world, ({ userId }) => userId === world.manager);
  await world.run('sendReminders', '2027-03-01 18:00');
  await sweepFor(world, 20);
  expect(failed.map(({ at }) => timeOf(at))).toEqual(['18:00', '18:01', '18:03', '18:07']);
  expect((await deliveries(world, cleaning))[world.manager]).toMatchObject({ state: 'failed', failures: 4 });
  expect(await reminderRows(world)).toHaveLength(2);
});

test("one recipient's failure neither holds up nor repeats the other's push", async () => {
  const world = await createWorld();
  const cleaning = await world.accepted('2027-03-02');
  let down = true;
  failPushes(world, ({ userId }) => down && userId === world.host);
  await world.run('sendReminders', '2027-03-01 18:00');
  expect(await deliveries(world, cleaning)).toMatchObject({
    [world.host]: { state: 'retrying' },
    [world.manager]: { state: 'sent' },
  });

  down = false;
  await world.run('sweepOutbox', '2027-03-01 18:01');
  expect(remindersTo(world, world.host)).toHaveLength(1);
  expect(remindersTo(world, world.manager)).toHaveLength(1);
});

test('a failed push does not block the status change, and goes later', async () => {
  const world = await createWorld();
  const cleaning = await world.addCleaning('2027-03-05');
  let down = true;
  failPushes(world, () => down);
  expect(await world.answer(cleaning, 'decline')).toMatchObject({
    status: 'requested',
    managerId: world.backup,
  });
  down = false;
  await world.run('sweepOutbox', '2027-03-01 09:01');
  expect(world.titlesTo(world.backup)).toEqual(['Cleaning request']);
});

test('a switch mutes its own kind of push and keeps the inbox row', async () => {
  const world = await createWorld();
  await world.db.doc(`users/${world.manager}`).update({ 'notify.day_before': false, 'notify.other': false });
  const cleaning = await world.accepted('2027-03-02');
  await world.run('sendReminders', '2027-03-01 18:00');
  await world.run('sendReminders', '2027-03-02 08:00');
  expect(world.titlesTo(world.manager)).toEqual(['Cleaning request', 'Cleaning today']);
  expect((await deliveries(world, cleaning))[world.manager].state).toBe('muted');
  expect((await world.inboxOf(world.manager)).map(({ kind }) => kind).sort()).toEqual([
    'day_before',
    'day_of',
    'request',
  ]);
});

test('opened means that the person saw the cleaning as the notice left it, and not that they cleared their inbox', async () => {
  const world = await createWorld();
  const cleaning = await world.accepted('2027-03-02');
  await world.run('sendReminders', '2027-03-01 18:00');
  world.wait(MINUTE);
  await world.cancel(cleaning);
  world.wait(10 * MINUTE);
  await world.call(world.host, 'readInbox', {});
  await world.call(world.manager, 'markSeen', {
    cleaningId: cleaning.id,
    revision: cleaning.revision,
    ago: 5 * MINUTE,
  });

  expect(await deliveries(world, cleaning)).toMatchObject({
    [world.host]: { openedAt: null },
    [world.manager]: { openedAt: seoul('2027-03-01 18:06') },
  });
  const unread = (await world.all('inbox')).filter(({ openedAt }) => openedAt === null);
  expect(unread.filter(({ overtaken }) => !overtaken)).toMatchObject([{ kind: 'cancelled' }]);
});

test('an inbox row that events have overtaken says so', async () => {
  const world = await createWorld();
  const cleaning = await world.addCleaning('2027-03-02');
  await world.run('sendReminders', '2027-03-01 18:00');
  await world.answer(cleaning, 'accept');
  await world.run('sendReminders', '2027-03-02 08:00');
  await world.cancel(cleaning);
  const endings = (await world.inboxOf(world.manager)).map((row) => [
    row.kind,
    wordNotice(row, row.subject, 'en', world.now(), row).body.split('15:00. ')[1],
  ]);
  expect(Object.fromEntries(endings)).toEqual({
    request: 'It has since been answered.',
    day_before: 'It has since been answered.',
    day_of: 'It has since been cancelled.',
    cancelled: 'You do not need to go.',
  });
});

describe('what a reminder says', () => {
  const where = 'Hongdae Loft · Tue, Mar 2 · 11:00–15:00.';

  test.each([
    [['accept'], 'Confirmed with Park Jisoo.', ['You are confirmed for it.']],
    [[], 'Still awaiting an answer from Park Jisoo. You can reassign it.', ['Please accept or decline.']],
    [['decline', 'decline'], 'Nobody is assigned. Choose a manager.', []],
  ])('after the answers %j', async (answers, toHost, toManager) => {
    const world = await createWorld();
    const cleaning = await world.addCleaning('2027-03-02', { note: 'The code is 4821*' });
    for (const given of answers) await world.answer(cleaning, given);
    await world.run('sendReminders', '2027-03-01 18:00');
    expect(remindersTo(world, world.host).map(({ body }) => body)).toEqual([`${where} ${toHost}`]);
    expect(remindersTo(world, world.manager).map(({ body }) => body)).toEqual(
      toManager.map((text) => `${where} ${text}`),
    );
    expect(JSON.stringify([world.pushes, await world.all('inbox')])).not.toContain('4821*');
  });

  test("is in each device's language", async () => {
    const world = await createWorld();
    await world.call(world.manager, 'registerPushToken', {
      token: 'korean',
      platform: 'android',
      language: 'ko',
    });
    await world.accepted('2027-03-02');
    await world.run('sendReminders', '2027-03-01 18:00');
    expect(remindersTo(world, world.host)[0].title).toBe('Cleaning tomorrow');
    expect(remindersTo(world, world.manager).sort((a, b) => b.token.localeCompare(a.token))).toMatchObject([
      { title: 'Cleaning tomorrow' },
      { title: '내일 청소가 있어요', body: 'Hongdae Loft · 3월 2일 (화) · 11:00–15:00. 수락하신 청소예요.' },
    ]);
  });
});

describe('tokens', () => {
  const tokenOf = async (world, userId) => (await world.read('users', userId)).pushToken;

  test('registering takes a token from the account that had it, which then reads "no device"', async () => {
    const world = await createWorld();
    const token = await tokenOf(world, world.manager);
    await world.call(world.backup, 'registerPushToken', { token, platform: 'ios', language: 'en' });
    const cleaning = await world.accepted('2027-03-02');
    await world.run('sendReminders', '2027-03-01 18:00');
    expect(await tokenOf(world, world.backup)).toBe(token);
    expect(world.pushes.map((push) => push.token)).not.toContain(token);
    expect((await deliveries(world, cleaning))[world.manager].state).toBe('no_device');
  });

  test('an account keeps its five latest devices, and a sign-out takes only its own, even one made offline', async () => {
    const world = await createWorld();
    for (const token of ['a', 'b', 'c', 'd', 'e']) {
      world.wait(1);
      await world.call(world.manager, 'registerPushToken', { token, platform: 'ios', language: 'en' });
    }
    await world.call(world.manager, 'releasePushToken', { token: 'e' });
    await world.call(null, 'forgetDevice', { userId: world.manager, token: 'a' });
    await world.call(null, 'forgetDevice', { userId: world.manager, token: 'a guess' });
    await world.addCleaning('2027-03-05');
    expect(world.pushes.map(({ token }) => token).sort()).toEqual(['b', 'c', 'd']);
  });

  test('a retry goes only to the device that failed', async () => {
    const world = await createWorld();
    await world.call(world.manager, 'registerPushToken', {
      token: 'tablet',
      platform: 'ios',
      language: 'en',
    });
    failPushes(world, ({ device }) => device.token === 'tablet' && timeOf(world.now()) === '09:00');
    await world.addCleaning('2027-03-05');
    await sweepFor(world, 3);
    expect(world.pushes.map(({ token }) => token)).toEqual([`phone-${world.manager}`, 'tablet']);
  });

  test('a token that the gateway calls dead is cleared and not tried again', async () => {
    const world = await createWorld();
    const cleaning = await world.accepted('2027-03-02');
    const dead = await tokenOf(world, world.manager);
    const gateway = await throughGateway(world, {
      errorFor: (token) => (token === dead ? 'Unregistered' : undefined),
    });

    await world.run('sendReminders', '2027-03-01 18:00');
    await world.run('sweepOutbox', '2027-03-01 18:10');
    expect(gateway.requests.flat()).toHaveLength(2);
    expect(await tokenOf(world, world.manager)).toBeNull();
    expect(await deliveries(world, cleaning)).toMatchObject({
      [world.host]: { state: 'sent' },
      [world.manager]: { state: 'no_device' },
    });
  });
});
