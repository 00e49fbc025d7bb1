import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { answerRequest, sayOnMyWay } from '@domain/answers';
import { nextCandidate } from '@domain/asking';
import { askedAt, closesAt, isNotStarted, isOpen, opensAt } from '@domain/cleaning';
import { askBackup, reassign } from '@domain/hostChoices';
import { isAlert } from '@domain/notices/kinds';
import { addCleaning, cancelCleaning, moveCleaning } from '@domain/schedule';
import { addDays, DAY, HOUR, MINUTE } from '@domain/time';
import { transition } from '@domain/transitions';
import { living, scheduleWith } from '../support/schedule';

const DAYS = 14;
const STEP = 10 * MINUTE;
const WINDOWS = [
  ['11:00', '15:00'],
  ['07:00', '09:00'],
  ['12:00', '13:00'],
];

const booking = fc.record({
  day: fc.integer({ min: 2, max: DAYS }),
  window: fc.constantFrom(...WINDOWS),
  // In steps before the window starts. Below zero it has begun.
  madeAhead: fc.oneof(fc.integer({ min: -3, max: 100 }), fc.integer({ min: 100, max: 1000 })),
  change: fc.option(
    fc.record({ type: fc.constantFrom('move', 'cancel', 'reassign', 'askBackup'), after: fc.nat(200) }),
  ),
  habits: fc.tuple(
    ...[1, 2, 3].map(() =>
      fc.constantFrom('prompt', 'slow', 'silent', 'ill', 'absent', 'stalling', 'abandoning'),
    ),
  ),
});

/** What a manager with this habit does about a cleaning now, if anything. */
function deedOf(habit, managerId, cleaning, schedule) {
  const { now } = schedule;
  const asked = askedAt(cleaning, managerId);
  if (asked !== null) {
    const answers =
      habit !== 'silent' &&
      now >= asked + (habit === 'slow' ? 5 * HOUR : 0) &&
      now < closesAt(cleaning) - HOUR / 2;
    return answers && (() => answerRequest(schedule, cleaning, managerId, 'accept'));
  }
  if (cleaning.managerId !== managerId) return null;
  if (cleaning.status === 'in_progress')
    return habit !== 'abandoning' && (() => transition(cleaning, 'finish', { finishedAt: now }));
  if (habit === 'ill')
    return (
      now >= opensAt(cleaning) - 2 * HOUR && (() => answerRequest(schedule, cleaning, managerId, 'decline'))
    );
  if (habit === 'stalling')
    return cleaning.steps.nudge && !cleaning.onMyWayAt && (() => sayOnMyWay(schedule, cleaning));
  return (
    habit !== 'absent' &&
    now >= opensAt(cleaning) &&
    (() => transition(cleaning, 'start', { startedAt: now }))
  );
}

function disturb(type, cleaning, schedule) {
  if (type === 'move') moveCleaning(schedule, cleaning, addDays(cleaning.date, 1));
  if (type === 'cancel') cancelCleaning(cleaning, 'stay_gone');
  if (type === 'reassign' && schedule.now < opensAt(cleaning)) reassign(schedule, cleaning, 'other');
  if (type === 'askBackup' && cleaning.managerId && nextCandidate(schedule, cleaning))
    askBackup(schedule, cleaning);
}

/** Lives through the weeks, and calls `atWindowEnd` with each cleaning that is open when its window ends. */
function live(bookings, atWindowEnd) {
  const { schedule, change, until, told } = living(scheduleWith([]));
  const plans = bookings.map(({ day, window: [windowStart, windowEnd], madeAhead, ...plan }) => {
    const fields = { date: addDays('2027-03-01', day), windowStart, windowEnd };
    return { ...plan, fields, madeAt: Math.max(schedule.now, opensAt(fields) - madeAhead * STEP) };
  });

  for (let now = schedule.now, end = now + (DAYS + 2) * DAY; now < end; now += STEP) {
    until(now);
    for (const plan of plans) {
      if (now === plan.madeAt) change(() => (plan.cleaning = addCleaning(schedule, plan.fields)));
      const { cleaning } = plan;
      if (!cleaning || !isOpen(cleaning) || now > closesAt(cleaning)) continue;
      if (now === closesAt(cleaning))
        atWindowEnd(
          cleaning,
          told.filter(
            ({ userId, subject }) =>
              userId === 'host' &&
              subject.cleaning.id === cleaning.id &&
              subject.cleaning.date === cleaning.date,
          ),
        );
      else if (plan.change && now === plan.madeAt + plan.change.after * STEP && isNotStarted(cleaning))
        change(() => disturb(plan.change.type, cleaning, schedule));
      ['dedicated', 'backup', 'other'].forEach((managerId, index) => {
        const deed = isOpen(cleaning) && deedOf(plan.habits[index], managerId, cleaning, schedule);
        if (deed) change(deed, managerId);
      });
    }
  }
  return { schedule, told };
}

test('no window ends on an unstarted cleaning without a timely alert, or on an unfinished one in silence', () => {
  const seen = new Set();
  const property = fc.property(fc.array(booking, { minLength: 4, maxLength: 8 }), (bookings) => {
    live(bookings, (cleaning, toHost) => {
      seen.add(cleaning.status);
      expect(toHost.at(-1)).toMatchObject({ kind: 'overdue', createdAt: closesAt(cleaning) });
      if (cleaning.status === 'in_progress') return;
      // An alert that was since answered with "covered" does not count.
      const standing = toHost.slice(toHost.findLastIndex(({ kind }) => kind === 'covered') + 1);
      // For a cleaning made within its window, the word of its making is the alert.
      const alert = standing.find(
        ({ kind, createdAt }) => isAlert(kind) || (kind === 'short_notice' && createdAt > opensAt(cleaning)),
      );
      expect(alert.createdAt).toBeLessThanOrEqual(closesAt(cleaning) - STEP);
    });
  });
  fc.assert(property, { numRuns: 40 });
  expect(seen).toEqual(new Set(['unassigned', 'requested', 'accepted', 'in_progress']));
});

test('weeks in which everyone is prompt raise no alert', () => {
  const property = fc.property(fc.array(booking, { minLength: 4, maxLength: 8 }), (bookings) => {
    const smooth = bookings.map((each) => ({
      ...each,
      madeAhead: Math.max(1, each.madeAhead),
      habits: ['prompt', 'prompt', 'prompt'],
    }));
    const { schedule, told } = live(smooth, () => expect.unreachable());
    expect(told.filter(({ kind }) => isAlert(kind) || kind === 'nudge')).toEqual([]);
    expect(schedule.cleanings.filter(isOpen)).toEqual([]);
  });
  fc.assert(property, { numRuns: 15 });
});
