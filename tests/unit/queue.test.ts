import { setImmediate as turn } from 'node:timers/promises';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { Refusal } from '@domain/refusal';
import { applyStep, emptyRun } from '@domain/run';
import { countOf } from '@/features/queue/state';
import { phoneQueue } from '../support/phoneQueue';
import { confirmedStory } from '../support/story';

const { cleaning } = confirmedStory();
const start = { type: 'start', checklist: [{ id: 'bed', zone: 'Bedroom', label: 'Make the bed' }] };
const tick = { type: 'answer', itemId: 'bed', answer: { done: true, note: '' } };
const photo = (photoId) => ({ type: 'photo', photoId, kind: photoId.replace(/\d/, ''), zone: null });

/** A phone, and a server in memory whose calls go through `line`. */
async function setUp(stored?) {
  const server = {
    run: emptyRun(cleaning.id),
    uploads: new Set(),
    messages: [],
    line: (_name, call) => call(),
  };
  const over =
    (name, call) =>
    async (...given) =>
      server.line(name, () => call(...given), ...given);
  let shown = server.run;
  const phone = await phoneQueue(
    {
      recordSteps: (...given) =>
        over(
          'steps',
          (_, steps) => (server.run = steps.reduce(applyStep, server.run)),
        )(...given).then((run) => (shown = run)),
      uploadPhoto: over('upload', ({ photoId }) => server.uploads.add(photoId)),
      postMessage: over('message', (_, draft) => server.messages.push(draft.text ?? draft.photoId)),
    },
    stored,
  );

  async function take(...actions) {
    for (const action of actions) {
      if (action.type === 'photo') phone.files.set(action.photoId, 'bytes');
      phone.queue.takeStep(cleaning, shown, action);
    }
    await turn();
  }
  return { ...phone, server, take, refused: () => phone.state().items.filter(({ refusal }) => refusal) };
}

const refusing = (what, reason) => (name, call) =>
  name === what ? Promise.reject(new Refusal(reason)) : call();

test("whichever calls and replies are lost, and through restarts, the server ends with the phone's run", async () => {
  const kinds = fc.constantFrom('before', 'after');
  const deed = fc.oneof(
    kinds,
    fc.constantFrom(start, tick, { type: 'finish' }, { ...tick, answer: null }, 'remove', 'restart'),
  );
  let finished = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(deed, { maxLength: 40, size: 'max' }),
      fc.array(fc.nat(2), { maxLength: 30 }),
      async (deeds, fates) => {
        const { queue, server, take, state } = await setUp();
        let calls = 0;
        server.line = (_name, call) => {
          const fate = fates[calls++] ?? 0;
          const result = fate < 2 && call();
          return fate === 0 ? result : Promise.reject(new Error('No answer'));
        };

        let photos = 0;
        for (const each of deeds) {
          if (each === 'restart') await (queue.close(), queue.open('queue'));
          else if (each === 'remove')
            await take({ type: 'removePhoto', photoId: state().runs[0]?.run.photos[0]?.id ?? 'none' });
          else await take(typeof each === 'string' ? { ...photo(each), photoId: `p${photos++}` } : each);
        }
        while (state().items.length > 0) await (queue.wake(), turn());

        expect(server.run).toEqual(state().runs[0]?.run ?? emptyRun(cleaning.id));
        expect(server.run.photos.filter(({ id }) => !server.uploads.has(id))).toEqual([]);
        finished += Number(server.run.finishedAt !== null);
      },
    ),
    { numRuns: 150 },
  );
  expect(finished).toBeGreaterThan(10);
});

test('with the photo store down, the start still goes', async () => {
  const { server, take, state } = await setUp();
  server.line = (name, call) => (name === 'upload' ? Promise.reject(new Error('The store is down')) : call());
  await take(photo('before1'), start, tick);
  expect([server.run.startedAt !== null, countOf(state().items)]).toEqual([true, 1]);
});

test('only the step that the server names is marked, and the run goes on once it is discarded', async () => {
  const { queue, server, take, refused } = await setUp();
  await take(photo('before1'));
  server.run = applyStep(server.run, { id: 'other-phone', at: 0, action: start });
  await take(start, tick);
  expect(refused()).toMatchObject([{ refusal: 'already_started', step: { action: start } }]);
  queue.discard(refused()[0]);
  await turn();
  expect(server.run.answers.bed.done).toBe(true);
});

test('after a refused, sole before photo is discarded, a replacement rescues the run', async () => {
  const { queue, server, take, refused, state } = await setUp();
  server.line = refusing('steps', 'photo_missing');
  await take(photo('before1'), start, tick, photo('after1'), { type: 'finish' });
  server.line = (_name, call) => call();
  queue.discard(refused()[0]);
  await turn();
  await take(photo('before2'));
  expect([server.run.finishedAt !== null, [...server.uploads].sort(), state().items]).toEqual([
    true,
    ['after1', 'before2'],
    [],
  ]);
});

test('an interrupted run is kept whole, whether a refusal or the cleaning brings the news', async () => {
  for (const online of [false, true]) {
    const { queue, server, take, state, files } = await setUp();
    if (!online) server.line = refusing('steps', 'cancelled');
    await take(photo('before1'), photo('before2'), { type: 'removePhoto', photoId: 'before1' }, start, tick, {
      type: 'shortage',
      supplyItemId: 'soap',
      name: 'Soap',
      missingQty: 2,
    });
    queue.follow(cleaning.id, { ...cleaning, status: 'cancelled' });
    expect(state()).toMatchObject({
      items: [],
      interrupted: [
        {
          reason: 'cancelled',
          run: { photos: [{ id: 'before2' }], answers: { bed: {} }, shortages: { soap: {} } },
        },
      ],
    });
    expect([...files.keys()]).toEqual(['before2']);
  }
});

test('a photo discarded during its upload is not delivered, and holds up no text', async () => {
  const { queue, server, state, files } = await setUp();
  let finishUpload;
  server.line = (name, call) =>
    name === 'upload' ? new Promise((resolve) => (finishUpload = resolve)) : call();
  files.set('private', 'bytes');
  queue.say('thread', { photoId: 'private' });
  queue.say('thread', { text: 'Hello' });
  await turn();
  queue.discard(state().items[0]);
  finishUpload();
  await turn();
  expect([server.messages, files.size]).toEqual([['Hello'], 0]);
});

test.each(['{"items": [', '{"format": 3}', 'null'])(
  'a queue that reads %s is set aside, and outlives new work and a sign-out',
  async (text) => {
    const { queue, server, storage } = await setUp({ queue: text });
    expect(queue.setAside).toBe(1);
    queue.say('thread', { text: 'Hello' });
    await turn();
    await queue.erase('queue');
    expect([server.messages, [...storage]]).toEqual([['Hello'], [['queue', text]]]);
  },
);
