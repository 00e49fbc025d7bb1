import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { answerRequest } from '@domain/answers';
import { assign, nextCheckAt } from '@domain/assignment';
import { byStartTime, isOpen, needsHost } from '@domain/cleaning';
import { reassign } from '@domain/hostChoices';
import { announce } from '@domain/notices/changes';
import { Refusal } from '@domain/refusal';
import { addCleaning, cancelCleaning } from '@domain/schedule';
import { addDays, HOUR } from '@domain/time';
import { passTime, scheduleWith, seoul } from '../support/schedule';

const holders = ({ cleanings }) =>
  cleanings.map((cleaning) => cleaning.unassignedReason ?? `${cleaning.status} ${cleaning.managerId}`);

function answer(schedule, index, given) {
  answerRequest(schedule, schedule.cleanings[index], schedule.cleanings[index].managerId, given);
  assign(schedule);
}

test('only the next cleaning is requested, and one that everyone refused does not jam the rest', () => {
  const schedule = scheduleWith(['2027-03-05', '2027-03-08']);
  expect(holders(schedule)).toEqual(['requested dedicated', 'waiting']);
  answer(schedule, 0, 'decline');
  expect(holders(schedule)).toEqual(['requested backup', 'waiting']);
  answer(schedule, 0, 'decline');
  expect(holders(schedule)).toEqual(['declined', 'requested dedicated']);
});

test('a past cleaning left open does not jam the rest', () => {
  const schedule = scheduleWith(['2027-03-01', '2027-03-08']);
  answer(schedule, 0, 'accept');
  passTime(schedule, seoul('2027-03-02 00:00'));
  expect(holders(schedule)).toEqual(['accepted dedicated', 'requested dedicated']);
});

test('an earlier newcomer is requested without undoing a later acceptance', () => {
  const schedule = scheduleWith(['2027-03-08']);
  answer(schedule, 0, 'accept');
  addCleaning(schedule, { date: '2027-03-04' });
  assign(schedule);
  expect(holders(schedule)).toEqual(['accepted dedicated', 'requested dedicated']);
});

test('an empty or repeated slot is skipped, and filling a slot runs assignment again', () => {
  expect(holders(scheduleWith(['2027-03-05'], { dedicatedManagerId: null }))).toEqual(['requested backup']);
  expect(holders(scheduleWith(['2027-03-05'], { dedicatedManagerId: null, backupManagerId: null }))).toEqual([
    'no_manager',
  ]);

  const schedule = scheduleWith(['2027-03-05'], { backupManagerId: 'dedicated' });
  answer(schedule, 0, 'decline');
  expect(holders(schedule)).toEqual(['declined']);
  schedule.place.backupManagerId = 'other';
  assign(schedule);
  expect(holders(schedule)).toEqual(['requested other']);
});

test('a fee edit reaches only cleanings that have not been requested', () => {
  const schedule = scheduleWith(['2027-03-05', '2027-03-08']);
  schedule.place.feeAmount = 55_000;
  assign(schedule);
  expect(schedule.cleanings.map(({ fee }) => fee)).toEqual([40_000, 55_000]);
});

test('after any history, no cleaning is left without someone having been told', () => {
  const manager = fc.constantFrom('dedicated', 'backup', 'other');
  const step = fc.record({
    type: fc.constantFrom('add', 'wait', 'accept', 'decline', 'decline', 'cancel', 'reassign', 'slot'),
    n: fc.nat(5),
    manager: fc.option(manager),
  });

  function take(schedule, { type, n, manager: managerId }) {
    const cleaning = schedule.cleanings[n % schedule.cleanings.length];
    try {
      if (type === 'add') addCleaning(schedule, { date: addDays(schedule.today, n) });
      else if (type === 'wait') passTime(schedule, schedule.now + n * 5 * HOUR);
      else if (type === 'cancel') cancelCleaning(cleaning, 'host');
      else if (type === 'reassign') reassign(schedule, cleaning, managerId ?? 'other');
      else if (type === 'slot') schedule.place[n % 2 ? 'backupManagerId' : 'dedicatedManagerId'] = managerId;
      else if (cleaning.managerId)
        answerRequest(schedule, cleaning, cleaning.secondId ?? cleaning.managerId, type);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return false;
    }
    assign(schedule);
    return true;
  }

  const property = fc.property(fc.array(step, { maxLength: 25, size: 'max' }), (steps) => {
    const schedule = scheduleWith(['2027-03-02', '2027-03-04']);
    const told = new Set([`${schedule.cleanings[0].id} dedicated`]);
    for (const next of steps) {
      const before = structuredClone(schedule.cleanings);
      const checkAt = nextCheckAt(schedule) ?? Infinity;
      // The server saves nothing of a refused change.
      if (!take(schedule, next)) schedule.cleanings = before;
      if (next.type === 'wait' && schedule.now < checkAt) expect(schedule.cleanings).toEqual(before);

      schedule.cleanings.forEach((cleaning, index) => {
        const rows = announce(schedule, before[index], cleaning, null).flatMap((notice) => notice.rows);
        for (const { userId } of rows) told.add(`${cleaning.id} ${userId}`);
        const formerManager = before[index] && isOpen(before[index]) && before[index].managerId;
        if (formerManager && (formerManager !== cleaning.managerId || !isOpen(cleaning))) {
          expect(rows.map(({ userId }) => userId)).toContain(formerManager);
        }
      });

      const current = schedule.cleanings
        .filter((cleaning) => isOpen(cleaning) && cleaning.date >= schedule.today)
        .sort(byStartTime);
      for (const cleaning of current) {
        const isDue = cleaning === current[0] || schedule.now >= seoul(`${cleaning.date} 17:00`) - 24 * HOUR;
        if (!isDue) continue;
        expect(Boolean(cleaning.managerId)).toBe(!needsHost(cleaning));
        expect(told).toContain(`${cleaning.id} ${cleaning.managerId ?? 'host'}`);
      }

      const settled = structuredClone(schedule.cleanings);
      assign(schedule);
      expect(schedule.cleanings).toEqual(settled);
    }
  });
  fc.assert(property, { numRuns: 200 });
});
