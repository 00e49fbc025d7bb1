import { serverTimestamp } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { cleaningThreadId, inWrittenOrder, readMarkId } from '@domain/chat';
import { MINUTE } from '@domain/time';
import { sweepFor } from '../reminders/faults';
import { clientsOf, isAllowed } from '../support/clients';
import { JPEG } from '../support/furnish';
import { createWorld } from '../support/world';

async function setUp() {
  const world = await createWorld();
  const as = await clientsOf(world);
  const cleaning = await world.accepted('2027-03-05');
  const threadId = cleaningThreadId(cleaning);

  async function say(senderId, id, fields = {}, to = threadId) {
    const senderName = (await world.read('users', senderId)).displayName;
    await as(senderId)
      .doc(`threads/${to}/messages/${id}`)
      .set({
        id,
        senderId,
        senderName,
        text: `Secret ${id}`,
        photoId: null,
        sentAt: serverTimestamp(),
        ...fields,
      });
    for (let times = 0; times < 2; times++)
      await world.functions.onMessageSent.run({ params: { threadId: to, id } });
  }

  async function readBy(userId, from = threadId) {
    const { docs } = await world.db.collection(`threads/${from}/messages`).orderBy('sentAt').get();
    const allowed = await Promise.all(docs.map(({ ref }) => isAllowed(as(userId).doc(ref.path).get())));
    return docs
      .filter((_, index) => allowed[index])
      .map(({ id }) => id)
      .join(' ');
  }

  async function mark(userId, openFor) {
    const id = readMarkId(threadId, userId);
    const readAt = (await world.read('threads', threadId)).activeAt ?? 0;
    await as(userId)
      .doc(`readMarks/${id}`)
      .set({ id, userId, threadId, readAt, openUntil: world.now() + openFor });
  }
  return { ...world, as, cleaning, threadId, say, readBy, mark };
}

test('a manager reads only what was written while she was a member, photos and preview included', async () => {
  const { host, manager, backup, threadId, say, readBy, ...world } = await setUp();
  await world.call(manager, 'uploadPhoto', {
    photoId: 'bankbook',
    target: { kind: 'chat', threadId },
    base64: JPEG,
  });
  await say(manager, 'photo', { text: null, photoId: 'bankbook' });
  await say(host, 'first');
  await world.reassign(world.cleaning, backup);

  expect(JSON.stringify((await world.as(backup).doc(`threads/${threadId}`).get()).data())).not.toContain(
    'Secret',
  );
  expect(await isAllowed(world.as(backup).collection(`threads/${threadId}/messages`).get())).toBe(false);
  expect(await world.call(backup, 'photoLinks', { photoIds: ['bankbook'] })).toEqual({});
  await say(host, 'second');
  expect([await readBy(manager), await readBy(backup)]).toEqual(['', 'second']);

  await world.reassign(world.cleaning, manager);
  await say(host, 'third');
  expect([await readBy(manager), await readBy(host)]).toEqual([
    'photo first third',
    'photo first second third',
  ]);
  for (const { from, to } of (await world.read('threads', threadId)).spans[manager]) {
    const since = world
      .as(manager)
      .collection(`threads/${threadId}/messages`)
      .where('sentAt', '>=', new Date(from));
    expect(await isAllowed((to ? since.where('sentAt', '<', new Date(to)) : since).get())).toBe(true);
  }
});

test("a place's thread is the same for a new slot holder", async () => {
  const { host, backup, place, say, readBy, ...world } = await setUp();
  const newcomer = await world.person('manager', 'Choi Yuna');
  await say(host, 'before', {}, place);
  await world.edit('onPlaceChanged', `accommodations/${place}`, { dedicatedManagerId: newcomer });
  await say(host, 'after', {}, place);
  expect([await readBy(newcomer, place), await readBy(backup, place)]).toEqual(['after', 'before after']);
});

test('a burst sounds once and names no text, and an open room is pushed only if it was left unread', async () => {
  const { host, manager, say, mark, ...world } = await setUp();
  for (const id of ['a', 'b', 'c']) await say(manager, id);
  expect(world.pushesTo(host)).toMatchObject([
    { body: 'Park Jisoo wrote about Hongdae Loft.', data: { threadId: world.threadId } },
  ]);

  await mark(host, MINUTE);
  await say(manager, 'read');
  await mark(host, MINUTE);
  await sweepFor(world, 2);
  expect(world.pushesTo(host)).toHaveLength(1);

  await mark(host, MINUTE);
  await say(manager, 'missed');
  expect(world.pushesTo(host)).toHaveLength(1);
  await sweepFor(world, 2);
  expect(world.pushesTo(host)).toHaveLength(2);
  expect(JSON.stringify([world.pushes, await world.all('outbox')])).not.toContain('Secret');
});

test("a photo that arrives late stands where it was written, among its sender's lines", () => {
  const sent = [
    ['a', 2],
    ['b', 0],
    ['a', 4],
    ['a', 1],
    ['a', 3],
  ].map(([senderId, writtenAt]) => ({ senderId, writtenAt }));
  expect(inWrittenOrder(sent).map(({ writtenAt }) => writtenAt)).toEqual([1, 2, 0, 3, 4]);
});
