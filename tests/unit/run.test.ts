import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitLongEdge } from '@domain/photo';
import { applyStep, emptyRun, MAX_STEPS_PER_CALL, obstacle, photosOf, unanswered } from '@domain/run';
import { nextBatches } from '@/features/offline/batches';

const photoId = fc.constantFrom('1', '2', '3');
const action = fc.oneof(
  fc
    .tuple(fc.constantFrom('before', 'after'), photoId)
    .map(([kind, n]) => ({ type: 'photo', photoId: kind + n, kind, zone: null })),
  fc
    .tuple(fc.constantFrom('before', 'after'), photoId)
    .map(([kind, n]) => ({ type: 'removePhoto', photoId: kind + n })),
  fc.constant({ type: 'start', checklist: [{ id: 'bed', zone: 'Bedroom', label: 'Make the bed' }] }),
  fc
    .option(fc.constant({ done: true, note: '' }))
    .map((answer) => ({ type: 'answer', itemId: 'bed', answer })),
  fc.nat(2).map((missingQty) => ({ type: 'shortage', supplyItemId: 'soap', name: 'Soap', missingQty })),
  fc.constant({ type: 'finish' }),
);

test("whichever replies are lost, the server ends with the phone's run, and a finished run is complete", () => {
  let finished = 0;
  const property = fc.property(
    fc.array(action, { maxLength: 60, size: 'max' }),
    fc.array(fc.boolean()),
    (actions, lostReplies) => {
      let [phone, server, queue] = [emptyRun('c'), emptyRun('c'), []];
      actions.forEach((next, n) => {
        if (obstacle(phone, next)) return;
        const step = { id: `step${n}`, at: n, action: next };
        phone = applyStep(phone, step);
        queue.push({ id: step.id, type: 'step', cleaningId: 'c', step });
      });

      for (let attempt = 0; queue.length > 0; attempt++) {
        const batch = nextBatches(queue).get('c');
        server = batch.reduce((run, { step }) => applyStep(run, step), server);
        if (!lostReplies[attempt]) queue = queue.slice(batch.length);
      }

      expect(server).toEqual(phone);
      if (server.finishedAt === null) return;
      finished += 1;
      expect(unanswered(server)).toEqual([]);
      for (const kind of ['before', 'after']) expect(photosOf(server, kind)).not.toEqual([]);
    },
  );
  fc.assert(property, { numRuns: 200 });
  expect(finished).toBeGreaterThan(10);
});

test('a refused step holds up its own run only, and a refused message holds up nothing', () => {
  const tick = (cleaningId, refusal?) => ({
    type: 'step',
    cleaningId,
    refusal,
    step: { action: { type: 'answer' } },
  });
  const message = (text, refusal?) => ({ type: 'message', threadId: 't', refusal, draft: { text } });
  const many = Array.from({ length: 150 }, () => tick('free'));
  const batches = nextBatches([
    tick('held', 'invalid_input'),
    tick('held'),
    message('first', 'not_yours'),
    message('second'),
    ...many,
  ]);
  expect([...batches.values()]).toEqual([[message('second')], many.slice(0, MAX_STEPS_PER_CALL)]);
});

test('a photo is shrunk to a 1600 px long edge, keeps its shape and is never enlarged', () => {
  const side = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const fitted = fitLongEdge({ width, height });
      expect(Math.max(fitted.width, fitted.height)).toBe(Math.min(1600, Math.max(width, height)));
      expect(Math.abs(fitted.width * height - fitted.height * width)).toBeLessThanOrEqual(
        Math.max(width, height),
      );
    }),
  );
});
