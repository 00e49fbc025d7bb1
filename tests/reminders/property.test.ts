import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE } from '@domain/time';
import { newStay } from '../../dev/standIns/calendars';
import { createWorld, refusalOf } from '../support/world';
import { failPushes, freezeAt, isReminder, reminderRows, STEPS } from './faults';

const DATE = '2027-03-02';
const which = fc.nat(2);

const event = fc.oneof(
  fc.record({ type: fc.constant('overlap'), runs: fc.integer({ min: 1, max: 4 }) }),
  fc.record({
    type: fc.constant('crash'),
    step: fc.constantFrom(...STEPS),
    job: fc.constantFrom('sendReminders', 'sweepOutbox'),
  }),
  fc.record({ type: fc.constant('wait'), minutes: fc.integer({ min: 1, max: 3 }) }),
  fc.record({ type: fc.constant('outage'), person: fc.constantFrom('host', 'manager', 'backup') }),
  fc.record({ type: fc.constantFrom('cancel', 'reassign'), which }),
  fc.record({ type: fc.constant('move'), to: fc.constantFrom(DATE, '2027-03-04') }),
);

test('in any mix of faults and changes, no reminder is lost, doubled in the inbox or sent when stale', async () => {
  const property = fc.asyncProperty(fc.array(event, { minLength: 4, maxLength: 10 }), async (events) => {
    const world = await createWorld();
    const stay = newStay('2027-02-27', DATE);
    await world.sync(stay);
    await world.addCleaning(DATE, { windowStart: '12:00' });
    await world.addCleaning(DATE, { windowStart: '13:00' });
    await world.run('assign', '2027-03-01 18:00');
    const cleanings = await world.cleanings();
    const unreachable = new Set();
    const failed = failPushes(world, ({ userId }) => unreachable.has(userId));

    const actions = {
      overlap: ({ runs }) =>
        Promise.all(
          Array.from({ length: runs }, (_, n) => world.run(n % 2 ? 'sendReminders' : 'sweepOutbox')),
        ),
      crash: ({ step, job }) => freezeAt(world, step, job),
      wait: ({ minutes }) => world.wait(minutes * MINUTE),
      outage: ({ person }) => unreachable.delete(world[person]) || unreachable.add(world[person]),
      cancel: (given) => world.cancel(cleanings[given.which]),
      reassign: (given) => refusalOf(world.reassign(cleanings[given.which], world.backup)),
      move: ({ to }) => world.sync({ ...stay, checkOut: to }),
    };

    async function play(next) {
      const [before, seen] = [await world.cleanings(), world.pushes.length];
      world.wait(1);
      await actions[next.type](next);
      for (const { data } of world.pushes.slice(seen).filter(isReminder)) {
        const cleaning = before.find(({ id }) => id === data.cleaningId);
        expect(cleaning.status).not.toBe('cancelled');
        expect(cleaning.date).toBe(DATE);
        expect([cleaning.hostId, cleaning.managerId]).toContain(data.userId);
      }
    }

    for (const next of events) await play(next);
    unreachable.clear();
    world.wait(5 * MINUTE);
    await play({ type: 'overlap', runs: 1 });

    const rows = (await reminderRows(world)).map(
      (row) => `${row.subject.cleaning.id} ${row.kind} ${row.userId}`,
    );
    expect(new Set(rows).size).toBe(rows.length);
    expect((await world.all('outbox')).filter(({ dueAt }) => dueAt !== null)).toEqual([]);

    const crashes = events.filter(({ type }) => type === 'crash').length;
    for (const cleaning of await world.cleanings()) {
      if (cleaning.status === 'cancelled' || cleaning.date !== DATE) continue;
      const original = cleanings.find(({ id }) => id === cleaning.id);
      for (const userId of [cleaning.hostId, cleaning.managerId]) {
        const isTheirs = ({ data }) => data.userId === userId && data.cleaningId === cleaning.id;
        const wasOwed =
          original?.scheduledAt === cleaning.scheduledAt &&
          [original.hostId, original.managerId].includes(userId);
        // Whoever came to the cleaning after 18:00 is owed the notice of that change instead.
        const counts = (push) =>
          isTheirs(push) && (wasOwed ? isReminder(push) : push.at >= cleaning.scheduledAt);
        const sent = world.pushes.filter(counts).length;
        expect(sent > 0 || failed.filter(counts).length >= 4).toBe(true);
        if (!wasOwed) continue;
        expect(rows).toContain(`${cleaning.id} day_before ${userId}`);
        expect(sent).toBeLessThanOrEqual(1 + crashes);
      }
    }
  });
  await fc.assert(property, { numRuns: Number(process.env.RUNS ?? 20), endOnFailure: true });
}, 600_000);
