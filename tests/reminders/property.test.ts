import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE } from '@domain/time';
import { updateAll } from '@server/data/bulk';
import { addPlace } from '../../dev/actors';
import { newStay } from '../../dev/standIns/calendars';
import { seoul } from '../support/schedule';
import { createWorld, refusalOf } from '../support/world';
import { failPushes, freezeAt, isReminder, reminderRows, STEPS } from './faults';

const DATE = '2027-03-02';
/** The three cleanings differ in their place's name, which is how a push for several names them. */
const names = (push, cleaning) => push.body.includes(cleaning.placeName);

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
    for (const name of ['Attic', 'Basement']) {
      await world.addCleaning(DATE, {
        accommodationId: await addPlace(world, {
          name,
          hostId: world.host,
          dedicatedManagerId: world.manager,
        }),
      });
    }
    // Both have worked for this host, so no daily allowance holds a push back.
    await updateAll(world.db.collection('relations'), { accepted: true });
    await world.run('assign', '2027-03-01 18:00');
    const cleanings = await world.all('cleanings');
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
      const [before, seen] = [await world.all('cleanings'), world.pushes.length];
      world.wait(1);
      await actions[next.type](next);
      for (const push of world.pushes.slice(seen).filter(isReminder)) {
        for (const cleaning of before.filter((each) => names(push, each))) {
          const standing = before.find(
            ({ placeName, status }) => placeName === cleaning.placeName && status !== 'cancelled',
          );
          expect(standing.date).toBe(DATE);
          expect([standing.hostId, standing.managerId]).toContain(push.data.userId);
        }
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
    expect(
      (await world.all('outbox')).filter(({ dueAt }) => dueAt !== null && dueAt < seoul(`${DATE} 07:00`)),
    ).toEqual([]);

    const crashes = events.filter(({ type }) => type === 'crash').length;
    for (const cleaning of await world.all('cleanings')) {
      if (cleaning.status === 'cancelled' || cleaning.date !== DATE) continue;
      const original = cleanings.find(({ id }) => id === cleaning.id);
      for (const userId of [cleaning.hostId, cleaning.managerId]) {
        const isTheirs = (push) => push.data.userId === userId && names(push, cleaning);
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
