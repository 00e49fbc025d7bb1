import { describe, expect, test } from 'vitest';
import { answerRequest, sayOnMyWay } from '@domain/answers';
import { hire } from '@domain/hiring';
import { askBackup, cancelByHost, editPlan, markDone, offeredWindow, reassign } from '@domain/hostChoices';
import { DEFAULT_WINDOW } from '@domain/place';
import { addCleaning, cancelCleaning, moveCleaning, reviveCleaning } from '@domain/schedule';
import { transition } from '@domain/transitions';
import { living, scheduleWith, seoul } from '../support/schedule';
import { confirmedStory, story } from '../support/story';

const start = ({ now }, cleaning) => transition(cleaning, 'start', { startedAt: now });
const finish = ({ now }, cleaning) => transition(cleaning, 'finish', { finishedAt: now });

describe('while nobody has accepted', () => {
  test.each([
    ['4 14:50', ['4 19:00 backup request', '4 21:00 host unanswered']],
    ['4 20:45', ['4 21:15 backup request', '4 21:45 host unanswered']],
    ['4 21:45', ['5 07:15 backup request', '5 07:45 host unanswered']],
    ['5 02:00', ['5 07:30 backup request', '5 08:00 host unanswered']],
    ['5 08:30', ['5 09:00 backup request', '5 09:30 host unanswered']],
  ])('a request made on the %s widens, and never runs out', (madeAt, expected) => {
    const { toldBy, cleaning } = story(madeAt);
    toldBy(madeAt);
    expect(toldBy('9 00:00')).toEqual([
      ...expected,
      '5 11:00 host window_open',
      '5 15:00 host overdue',
      '5 15:00 dedicated overdue',
    ]);
    expect(cleaning).toMatchObject({ managerId: 'dedicated', secondId: 'backup', trouble: 'overdue' });
  });

  test('the night counts before an early window', () => {
    const { toldBy } = story('4 23:00', { windowStart: '08:30' });
    expect(toldBy('5 08:00').slice(2)).toEqual(['4 23:30 backup request', '5 00:00 host unanswered']);
  });

  test('a request that runs out says so, and its manager is asked again at 19:00 the day before', () => {
    expect(story('3 20:00').toldBy('4 20:00')).toEqual([
      '3 20:00 dedicated request',
      '4 08:00 backup request',
      '4 08:00 dedicated ran_out',
      '4 19:00 dedicated request',
    ]);
  });

  test('one who declined is not asked again, and a late decline does not put the alert off', () => {
    const { at, toldBy } = story('4 15:00');
    at('4 20:50', answerRequest, 'dedicated', 'decline');
    expect(toldBy('5 10:00').slice(1)).toEqual(['4 19:00 backup request', '4 21:00 host unanswered']);
  });

  test('a manager whom no push can reach is given no half hour', () => {
    const { at, toldBy } = story('5 08:30');
    at('5 08:30', ({ managers }) => (managers.get('dedicated').hasDevice = false));
    expect(toldBy('5 08:30')).toContain('5 08:30 backup request');
  });

  test('the first to accept has it, the other is told, and so is a host who was worried', () => {
    const { at, toldBy, cleaning } = story('4 14:50');
    toldBy('4 21:10');
    at('4 21:10', answerRequest, 'backup', 'accept');
    expect(toldBy('5 12:00')).toEqual(['4 21:10 host covered', '4 21:10 dedicated taken']);
    expect(cleaning).toMatchObject({
      status: 'accepted',
      managerId: 'backup',
      secondId: null,
      trouble: null,
    });
  });

  test('it widens after a reassignment too, which is no decline', () => {
    const { at, toldBy, cleaning } = confirmedStory();
    at('5 08:00', reassign, 'other');
    expect(toldBy('5 10:00')).toEqual([
      '5 08:00 other request',
      '5 08:00 dedicated taken_off',
      '5 08:30 dedicated request',
      '5 09:00 host unanswered',
    ]);
    expect(cleaning.declines).toEqual([]);
  });

  test('a cleaning that is a week overdue can be requested, and is watched again', () => {
    const { at, toldBy } = confirmedStory();
    toldBy('12 10:00');
    at('12 10:00', reassign, 'other');
    expect(toldBy('12 12:00')).toEqual(
      expect.arrayContaining(['12 10:30 host overdue', '12 11:00 host unanswered']),
    );
    at('12 12:00', answerRequest, 'other', 'accept');
    expect(toldBy('12 14:00')).toEqual(
      expect.arrayContaining(['12 12:30 other nudge', '12 13:00 host no_start']),
    );
  });
});

describe('on the day', () => {
  test('a day that goes well raises no alert', () => {
    const { at, toldBy } = confirmedStory();
    at('5 12:59', start);
    at('5 14:59', finish);
    expect(toldBy('9 00:00')).toEqual(['5 12:59 host started', '5 14:59 host finished']);
  });

  test('with no start the manager is asked, then the host alerted, then both told', () => {
    expect(confirmedStory().toldBy('9 00:00')).toEqual([
      '5 13:00 dedicated nudge',
      '5 13:30 host no_start',
      '5 15:00 host overdue',
      '5 15:00 dedicated overdue',
    ]);
  });

  test('On my way puts the alert off once', () => {
    const { at, toldBy } = confirmedStory();
    at('5 13:10', sayOnMyWay);
    at('5 13:55', sayOnMyWay);
    expect(toldBy('5 14:59')).toEqual(['5 13:00 dedicated nudge', '5 14:00 host no_start']);
  });

  test('a manager who is busy elsewhere has until the last hour, and the host still has time to act', () => {
    const { at, toldBy } = confirmedStory();
    at('5 12:00', ({ managers }) => (managers.get('dedicated').busyUntil = Infinity));
    at('5 14:05', sayOnMyWay);
    expect(toldBy('5 14:59')).toEqual(['5 14:00 dedicated nudge', '5 14:45 host no_start']);
  });

  test('a step whose time has passed at an acceptance comes half an hour after it', () => {
    const { at, toldBy } = story('5 13:05');
    at('5 13:10', answerRequest, 'dedicated', 'accept');
    expect(toldBy('5 14:59').slice(2)).toEqual([
      '5 13:10 host covered',
      '5 13:40 dedicated nudge',
      '5 14:10 host no_start',
    ]);
  });

  test.each([
    [answerRequest, ['backup', 'accept'], ['host covered', 'dedicated replaced'], 'backup'],
    [answerRequest, ['backup', 'decline'], ['host backup_declined'], 'dedicated'],
    [answerRequest, ['dedicated', 'decline'], ['host handed_back'], 'backup'],
    [start, [], ['host started', 'backup withdrawn'], 'dedicated'],
  ])('after Ask backup only one person is sent (%#)', (rule, rest, told, managerId) => {
    const { at, toldBy, cleaning } = confirmedStory();
    at('5 13:35', askBackup);
    expect(toldBy('5 13:35').at(-1)).toBe('5 13:35 backup request');
    at('5 13:40', rule, ...rest);
    expect(toldBy('5 13:40')).toEqual(told.map((each) => `5 13:40 ${each}`));
    expect(cleaning).toMatchObject({ managerId, secondId: null });
  });
});

describe('ways out', () => {
  test('a manager who cannot come hands it back, until she has started', () => {
    const { at, toldBy, cleaning } = confirmedStory();
    at('5 07:00', answerRequest, 'dedicated', 'decline');
    expect(toldBy('5 07:00')).toEqual(['5 07:00 host handed_back', '5 07:00 backup request']);
    expect(cleaning.trouble).toBe('unanswered');
    at('5 07:10', answerRequest, 'backup', 'accept');
    at('5 11:00', start);
    expect(() => at('5 11:10', answerRequest, 'backup', 'decline')).toThrow('already_started');
  });

  test.each([
    [cancelByHost, 'cancelled'],
    [reassign, 'requested'],
    [markDone, 'done'],
  ])('the host takes over a run only once its window has ended (%#)', (rule, status) => {
    const { at, cleaning } = confirmedStory();
    at('5 11:00', start);
    expect(() => at('5 14:59', rule, 'backup')).toThrow('already_started');
    at('5 15:00', rule, 'backup');
    expect(cleaning.status).toBe(status);
  });

  test('Mark done credits one person, once', () => {
    const { at, toldBy, cleaning } = confirmedStory();
    expect(() => at('4 12:00', markDone, 'backup')).toThrow('too_early');
    at('5 12:00', markDone, 'backup');
    at('5 12:00', markDone, 'backup');
    expect(() => at('5 12:00', markDone, 'dedicated')).toThrow('already_done');
    expect(toldBy('9 00:00')).toEqual(['5 12:00 backup marked_done', '5 12:00 dedicated taken_off']);
    expect(cleaning).toMatchObject({ managerId: 'backup', closedByHost: true });
  });

  test('a new window keeps the acceptance and moves the watch, and a new date asks again', () => {
    const { at, toldBy, cleaning } = confirmedStory();
    at('5 09:00', editPlan, { windowStart: '14:00', windowEnd: '18:00' });
    expect(toldBy('5 16:00')).toEqual(['5 09:00 dedicated window_changed', '5 16:00 dedicated nudge']);
    expect(cleaning.status).toBe('accepted');
    at('5 16:10', editPlan, { date: '2027-03-09' });
    expect(toldBy('5 20:00')).toEqual(['5 16:10 dedicated request']);
    expect(() =>
      confirmedStory({ bookingId: 'stay' }).at('2 09:00', editPlan, { date: '2027-03-09' }),
    ).toThrow('follows_stay');
  });

  test("a calendar's cleanings follow the place's usual window, unless the host has set their own", () => {
    const { at, cleaning } = confirmedStory({ bookingId: 'stay' }, { windowStart: '10:00' });
    expect(cleaning.windowStart).toBe('10:00');
    at('2 09:00', ({ place }) => (place.windowStart = '12:00'));
    expect(cleaning.windowStart).toBe('12:00');
    at('2 10:00', editPlan, { windowStart: '13:00' });
    expect(cleaning.windowStart).toBe('13:00');
  });

  test('late in the day the offered window starts from now', () => {
    const offered = (time) => Object.values(offeredWindow(DEFAULT_WINDOW, '2027-03-05', seoul(time))).join();
    expect(
      ['2027-03-04 19:00', '2027-03-05 09:00', '2027-03-05 18:53', '2027-03-05 23:57'].map(offered),
    ).toEqual(['11:00,15:00', '11:00,15:00', '19:00,23:00', '23:58,23:59']);
  });
});

describe('who is asked', () => {
  test('picking the current manager changes nothing', () => {
    const { at, toldBy, cleaning } = confirmedStory();
    at('2 09:00', reassign, 'dedicated');
    expect([cleaning.status, toldBy('2 09:00')]).toEqual(['accepted', []]);
  });

  test('a refusal is of one cleaning, which a raised fee reaches', () => {
    const { at, schedule } = story('1 09:00');
    for (const managerId of ['dedicated', 'backup']) at('1 10:00', answerRequest, managerId, 'decline');
    at('1 11:00', ({ place }) => (place.feeAmount = 60_000));
    at('1 11:00', () =>
      addCleaning(schedule, { date: '2027-03-05', windowStart: '16:00', windowEnd: '19:00' }),
    );
    expect(schedule.cleanings).toMatchObject([
      { unassignedReason: 'declined', fee: 60_000 },
      { managerId: 'dedicated' },
    ]);
  });

  test('a move or a return goes first to the backup who had accepted', () => {
    const { at, cleaning } = story('1 09:00');
    at('1 10:00', answerRequest, 'dedicated', 'decline');
    at('1 10:00', answerRequest, 'backup', 'accept');
    at('2 10:00', moveCleaning, '2027-03-08');
    expect(cleaning).toMatchObject({ status: 'requested', managerId: 'backup' });
    at('2 11:00', () => cancelCleaning(cleaning, 'stay_gone'));
    at('2 12:00', reviveCleaning);
    expect(cleaning).toMatchObject({ status: 'requested', managerId: 'backup' });
  });

  test('a manager sees thirty days ahead and can answer there, while requests stay one at a time', () => {
    const { schedule, change, until, told } = living(
      scheduleWith(['2027-03-04', '2027-03-06', '2027-03-07', '2027-03-09', '2027-04-01']),
    );
    const [, second, , fourth, far] = schedule.cleanings;
    change(({ managers }) => (managers.get('dedicated').daysOff = [0]));
    expect(schedule.cleanings.map(({ expectedId }) => expectedId)).toEqual([
      null,
      'dedicated',
      'backup',
      'dedicated',
      null,
    ]);

    change(() => answerRequest(schedule, second, 'dedicated', 'accept'));
    change(() => answerRequest(schedule, fourth, 'dedicated', 'decline'));
    expect([second.status, fourth.status, fourth.expectedId, told]).toEqual([
      'accepted',
      'unassigned',
      'backup',
      [],
    ]);
    until('2027-03-02 00:00');
    expect(far.expectedId).toBe('dedicated');
  });

  test.each([
    [[], 'requested other'],
    [['dedicated'], 'accepted dedicated'],
  ])(
    'replacing a manager takes back her cleanings, unless they are left to her (%j)',
    (keptIds, expected) => {
      const { at, cleaning } = confirmedStory();
      at('2 09:00', ({ place }) => Object.assign(place, { dedicatedManagerId: 'other', keptIds }));
      expect(`${cleaning.status} ${cleaning.managerId}`).toBe(expected);
    },
  );

  test("a hire is paid the agreed fee, and begins on the posting's date", () => {
    const { schedule, change, until } = living(scheduleWith(['2027-03-04', '2027-03-09', '2027-03-10']));
    change(() =>
      hire(schedule, { managerId: 'other', slot: 'dedicated', fee: 55_000, from: '2027-03-10', keep: false }),
    );
    expect(
      schedule.cleanings.map(({ managerId, expectedId, fee }) => `${managerId ?? expectedId} ${fee}`),
    ).toEqual(['dedicated 40000', 'dedicated 40000', 'other 55000']);
    until('2027-03-10 00:00');
    expect(schedule.teamIds).toEqual(['other', 'backup']);
  });
});
