import { expect, test } from 'vitest';
import { createGatewaySender } from '@server/notices/gateway';
import { mockGateway } from '../../dev/standIns/gateway';
import { serve } from '../support/http';
import { seoul } from '../support/schedule';

const linkFor = (userId) => ({ userId, role: 'host', inboxId: `row-${userId}`, cleaningId: 'cleaning' });

/** A user's id is their token, and starts with their platform. */
async function setUp(behaviour = {}, { handler, ...settings } = {}) {
  const gateway = mockGateway(behaviour);
  const sender = createGatewaySender({
    url: `${await serve(handler ?? gateway.app)}/`,
    token: gateway.token,
    bundleId: 'com.example.danjang',
    clock: { now: () => seoul('2027-03-01 18:00') },
    ...settings,
  });
  const send = (userId, expiresAt = seoul('2027-03-02 00:00'), loudness = 'normal') =>
    sender.send(userId, '내일 청소가 있어요', 'A "loft"', {
      ...linkFor(userId),
      collapseKey: 'cleaning',
      expiresAt,
      loudness,
      device: { token: userId, platform: userId.split('-')[0] },
    });
  return { send, requests: gateway.requests };
}

const common = (userId) => ({
  notif_id: expect.any(String),
  tokens: [userId],
  title: '내일 청소가 있어요',
  message: 'A "loft"',
});

test('an iOS push has the bundle id, a collapse id and an expiry', async () => {
  const { send, requests } = await setUp();
  expect(await send('ios')).toBe('sent');
  expect(requests.flat()).toEqual([
    {
      ...common('ios'),
      platform: 1,
      topic: 'com.example.danjang',
      collapse_id: 'cleaning',
      expiration: Date.parse('2027-03-01T15:00:00Z') / 1000,
      push_type: 'alert',
      priority: 'high',
      sound: 'default',
      interruption_level: 'active',
      data: { body: linkFor('ios') },
    },
  ]);
});

test('an Android push has a tag, a channel and a time to live, and no topic', async () => {
  const { send, requests } = await setUp();
  expect(await send('android')).toBe('sent');
  expect(requests.flat()).toEqual([
    {
      ...common('android'),
      platform: 2,
      data: { body: linkFor('android'), tag: 'cleaning' },
      android: {
        priority: 'high',
        ttl: '21600s',
        notification: { tag: 'cleaning', channel_id: 'normal' },
      },
    },
  ]);
});

test('a notice that does not expire carries no expiry', async () => {
  const { send, requests } = await setUp();
  await Promise.all([send('ios', null), send('android', null)]);
  expect(requests).toHaveLength(2);
  expect(JSON.stringify(requests)).not.toMatch(/expiration|ttl/);
});

test.each([
  ['urgent', 'time-sensitive', 'default'],
  ['quiet', 'passive', undefined],
])('%s has its own channel and interruption level', async (loudness, level, sound) => {
  const { send, requests } = await setUp();
  for (const platform of ['ios', 'android']) await send(platform, null, loudness);
  const [ios, { android }] = requests.flat();
  expect([ios.interruption_level, ios.sound, android.notification.channel_id]).toEqual([
    level,
    sound,
    loudness,
  ]);
});

test('at most two requests are in flight', async () => {
  const { send, requests } = await setUp({ delay: 1000 });
  const sent = Promise.all(Array.from({ length: 300 }, (_, n) => send(`ios-${n}`)));
  await expect.poll(() => requests.length).toBe(2);
  await sent;
  expect(requests).toHaveLength(3);
});

test('pushes sent together go a hundred to a request', async () => {
  const { send, requests } = await setUp();
  await Promise.all(Array.from({ length: 230 }, (_, n) => send(`ios-${n}`)));
  expect(requests.map(({ length }) => length).sort()).toEqual([100, 100, 30]);
});

test('each push of one request gets its own outcome', async () => {
  const { send } = await setUp({ errorFor: (token) => token.split('-')[1] });
  const outcomes = {
    ios: 'sent',
    'ios-Unregistered': 'dead_token',
    'ios-ExpiredToken': 'dead_token',
    'ios-BadDeviceToken': 'worth a retry',
    'ios-ServiceUnavailable': 'worth a retry',
    android: 'sent',
    'android-NotRegistered': 'dead_token',
    'android-Requested entity was not found.': 'dead_token',
  };
  const results = Object.keys(outcomes).map((userId) => send(userId).catch(() => 'worth a retry'));
  expect(await Promise.all(results)).toEqual(Object.values(outcomes));
});

test.each([
  ['a 5xx', { handler: (_request, response) => response.writeHead(503).end() }, /503/],
  ['a wrong bearer token', { token: 'wrong' }, /401/],
  ['no answer in time', { handler: () => undefined, timeout: 100 }, /in time/],
  ["a proxy's page", { handler: (_request, response) => response.end('<html>') }, /JSON/],
  [
    'a disabled platform',
    { handler: (_request, response) => response.end('{"counts":0,"logs":[]}') },
    /0 of 1/,
  ],
])('%s is a failure, not "sent"', async (_name, settings, message) => {
  await expect((await setUp({}, settings)).send('ios')).rejects.toThrow(message);
});
