import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { earningsOf, totalOf } from '@domain/earnings';
import { createNotice } from '@domain/notices/outbox';
import { reminderStatus } from '@domain/notices/reminders';
import { subjectOf } from '@domain/notices/subject';
import { wordNotice } from '@domain/notices/wording';
import { dayOf, instantOf, MINUTE, monthOf, timeOf } from '@domain/time';
import { scheduleWith, seoul } from '../support/schedule';

test("Seoul dates and times agree with the system's zone database", () => {
  const reference = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Asia/Seoul',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2060, 0) });
  fc.assert(
    fc.property(instants, (at) => {
      expect(`${dayOf(at)} ${timeOf(at)}`).toBe(reference.format(at));
      expect(instantOf(dayOf(at), timeOf(at))).toBe(at - (at % MINUTE));
    }),
    { numRuns: 500 },
  );
});

test("a month's total counts its done and outside cleanings, and no others", () => {
  const cleanings = [
    { date: '2026-09-01', status: 'done', fee: 40_000 },
    { date: '2026-09-30', status: 'done', fee: 40_000 },
    { date: '2026-10-01', status: 'done', fee: 1 },
    { date: '2026-09-10', status: 'in_progress', fee: 2 },
    { date: '2026-09-11', status: 'cancelled', fee: 4 },
  ];
  expect(
    totalOf(
      earningsOf(
        cleanings
          .filter(({ date }) => monthOf(date) === '2026-09')
          .map((each) => ({ ...each, id: each.date })),
        [{ id: 'outside', date: '2026-09-15', fee: 30_000 }],
      ),
    ),
  ).toBe(110_000);
});

const [cleaning] = scheduleWith(['2027-03-02']).cleanings;
const reader = { userId: 'dedicated', role: 'manager', kind: 'day_before' };

test('an inbox row stops saying "tomorrow" when that is no longer true', () => {
  const titleOn = (today) =>
    wordNotice(reader, subjectOf({ ...cleaning, status: 'accepted' }), 'en', seoul(`${today} 12:00`)).title;
  expect(['2027-03-01', '2027-03-02'].map(titleOn)).toEqual(['Cleaning tomorrow', 'Cleaning reminder']);
});

test.each([
  [{}, { state: 'scheduled', at: seoul('2027-03-01 18:00') }],
  [{ status: 'cancelled' }, { state: 'skipped', reason: 'cancelled' }],
  [{ scheduledAt: seoul('2027-03-01 18:01') }, { state: 'skipped', reason: 'short_notice' }],
  [{ requestedAt: seoul('2027-03-01 18:30') }, { state: 'skipped', reason: 'asked_later' }],
])('a reminder that is not yet recorded, for a cleaning with %j, reads %j', (changes, status) => {
  expect(
    reminderStatus('day_before', { ...cleaning, ...changes }, null, 'dedicated', seoul('2027-03-01 19:00')),
  ).toEqual(status);
});

test("the reminder for a cleaning's old date says nothing about its new one", () => {
  const now = seoul('2027-03-01 19:00');
  const { entry } = createNotice('id', subjectOf(cleaning), [reader], now);
  expect(reminderStatus('day_before', cleaning, entry, 'dedicated', now).state).toBe('pending');
  expect(reminderStatus('day_before', { ...cleaning, date: '2027-03-09' }, entry, 'dedicated', now)).toEqual({
    state: 'scheduled',
    at: seoul('2027-03-08 18:00'),
  });
});
