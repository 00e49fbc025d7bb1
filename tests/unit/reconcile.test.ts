import { expect, test } from 'vitest';
import { answerRequest } from '@domain/answers';
import { assign } from '@domain/assignment';
import { feedSchema } from '@domain/feeds/feed';
import { applyReadings } from '@domain/feeds/sync';
import { announce } from '@domain/notices/changes';
import { wordNotice } from '@domain/notices/wording';
import { addCleaning, cancelCleaning } from '@domain/schedule';
import { transition } from '@domain/transitions';
import { passTime, scheduleWith, seoul } from '../support/schedule';

const stay = { uid: 'a', checkIn: '2027-03-03', checkOut: '2027-03-06' };

function linked(joinsStays = false) {
  const schedule = scheduleWith([]);
  let bookings = [];
  const feed = feedSchema.parse({ id: 'place', calendars: [{ id: 'one', url: '' }] });
  /** Returns what the host is told about the first cleaning. */
  function sync(...stays) {
    const before = structuredClone(schedule.cleanings[0]);
    const result = { stays, platform: joinsStays ? 'booking' : 'airbnb', passedOver: [], digest: '' };
    ({ bookings } = applyReadings(schedule, feed, bookings, [
      { calendarId: 'one', at: schedule.now, result },
    ]));
    assign(schedule);
    const row = announce(schedule, before, schedule.cleanings[0], null)
      .flatMap(({ rows }) => rows)
      .find(({ role }) => role === 'host');
    return row && wordNotice(row, row.subject, 'en', schedule.now).body;
  }
  sync(stay);
  const standing = () =>
    schedule.cleanings.filter(({ status }) => status !== 'cancelled').map(({ date }) => date);
  return { schedule, cleaning: schedule.cleanings[0], sync, standing };
}

test.each([
  ['stays cancelled while its stay is unchanged', '03-02', [[stay]], []],
  [
    'stays cancelled through a new UID after arrival',
    '03-04',
    [[{ ...stay, uid: 'b', checkIn: '2027-03-04' }]],
    [],
  ],
  ['returns with a new UID before arrival', '03-02', [[{ ...stay, uid: 'b' }]], ['2027-03-06']],
  ['returns with a new checkout', '03-02', [[{ ...stay, checkOut: '2027-03-07' }]], ['2027-03-07']],
  ['returns once its stay has left and come back', '03-02', [[], [stay]], ['2027-03-06']],
])('a cleaning that the host cancelled %s', (_name, day, feeds, expected) => {
  const { schedule, cleaning, sync, standing } = linked();
  cancelCleaning(cleaning, 'host');
  passTime(schedule, seoul(`2027-${day} 09:00`));
  for (const stays of feeds) sync(...stays);
  expect(standing()).toEqual(expected);
});

test('a stay extended after its cleaning started gets another', () => {
  const { schedule, cleaning, sync, standing } = linked();
  answerRequest(schedule, cleaning, 'dedicated', 'accept');
  passTime(schedule, seoul('2027-03-06 11:00'));
  transition(cleaning, 'start');
  sync({ ...stay, checkOut: '2027-03-08' });
  expect(standing()).toEqual(['2027-03-06', '2027-03-08']);
});

test('an accepted cleaning that moves is requested afresh', () => {
  const { schedule, cleaning, sync } = linked();
  answerRequest(schedule, cleaning, 'dedicated', 'accept');
  passTime(schedule, seoul('2027-03-04 10:00'));
  sync({ ...stay, checkOut: '2027-03-08' });
  expect(cleaning).toMatchObject({ status: 'requested', managerId: 'dedicated', requestedAt: schedule.now });
});

test('the host is asked about a later checkout only where stays get joined', () => {
  const later = { ...stay, checkOut: '2027-03-08' };
  expect(linked(true).sync(later)).toContain('Does a guest still leave on Sat, Mar 6?');
  expect(linked(false).sync(later)).not.toContain('Does a guest');
});

test('the host is told when a vanished stay had already begun', () => {
  expect(linked().sync()).not.toContain('already arrived');
  const { schedule, sync } = linked();
  passTime(schedule, seoul('2027-03-04 10:00'));
  expect(sync()).toContain('The guest had already arrived');
});

test('a checkout uses a cleaning added by hand for that time, which stays when the stay goes', () => {
  const { schedule, sync, standing } = linked();
  const later = { uid: 'b', checkIn: '2027-03-08', checkOut: '2027-03-10' };
  addCleaning(schedule, { date: '2027-03-10', windowStart: '12:00' });
  addCleaning(schedule, { date: '2027-03-11', windowStart: '17:00', windowEnd: '19:00' });
  sync(stay, later);
  expect(standing()).toEqual(['2027-03-06', '2027-03-10', '2027-03-11']);
  sync(stay, { ...later, checkOut: '2027-03-11' });
  expect(standing()).toEqual(['2027-03-06', '2027-03-10', '2027-03-11', '2027-03-11']);
});
