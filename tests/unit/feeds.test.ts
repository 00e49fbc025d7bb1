import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseFeed } from '@server/feeds/parse';
import { after, airbnb, booking, closed, event, march, replayed, stay } from '../support/ical';
import { seoul } from '../support/schedule';

describe('reading a feed', () => {
  test('blocks, holds, cancelled events and stays that are over make no cleaning', () => {
    const titles = ['Airbnb (Not available)', 'Blocked', 'Unavailable', 'Tentative - Kim'];
    const others = [
      ...titles.map((title, n) => stay(n, 10 + n, 11 + n, title)),
      stay('c', 20, 21, 'Reserved', 'STATUS:CANCELLED'),
    ];
    expect(
      after([3, airbnb(stay('over', 1, 2), stay('today', 2, 3), stay('named', 4, 6, '김민지'), ...others)]),
    ).toBe('3 6');
  });

  test.each([
    '예약 불가',
    '예약불가',
    '차단',
    '호스트 차단',
    '공사로 막음',
    'Indisponible',
    'Provisoire - Léa',
    'Closed Period',
    'Blocked by owner',
    'Nicht verfügbar',
    '예약 불가'.normalize('NFD'),
  ])('"%s" is a block', (title) => {
    expect(after([1, airbnb(stay('a', 2, 5, title))])).toBe('');
  });

  test.each([
    '차단비',
    '김차단',
    '차단 님',
    'Anna Block',
    'Tom Blocked',
    'Reserved - Provisoire',
    '예약됨',
    'Closed Kim',
    '',
  ])('"%s" is a stay', (title) => {
    expect(after([1, airbnb(stay('a', 2, 5, title))])).toBe('5');
  });

  test('blocks and events that span no night are listed as passed over', () => {
    const visit = event('UID:gas', 'DTSTART:20270311T050000Z', 'DTEND:20270311T053000Z');
    expect(
      parseFeed(
        airbnb(visit, stay('old', -5, -2, 'Blocked'), stay('b', 4, 7, 'Blocked')),
        seoul('2027-03-01 09:00'),
      ),
    ).toMatchObject({
      stays: [],
      passedOver: [
        { checkIn: march(4), checkOut: march(7) },
        { checkIn: march(11), checkOut: march(11) },
      ],
    });
  });

  const weekend = (...lines) => stay('a', 5, 7, 'Guest', ...lines);
  test.each([
    ['7 21 28', weekend('RRULE:FREQ=WEEKLY;COUNT=4', 'EXDATE;VALUE=DATE:20270312')],
    ['7 12', weekend('RDATE;VALUE=DATE:20270310')],
    [
      '7 15 21',
      weekend('RRULE:FREQ=WEEKLY;COUNT=3'),
      stay('a', 12, 15, 'Guest', 'RECURRENCE-ID;VALUE=DATE:20270312'),
    ],
    [
      '7',
      weekend('RRULE:FREQ=WEEKLY;COUNT=2'),
      stay('a', 12, 14, 'Guest', 'RECURRENCE-ID;VALUE=DATE:20270312', 'STATUS:CANCELLED'),
    ],
    [
      '7 14',
      event(
        'UID:a',
        'DTSTART;TZID=Asia/Seoul:20270305T150000',
        'DTEND;TZID=Asia/Seoul:20270307T110000',
        'RRULE:FREQ=WEEKLY;UNTIL=20270312T145959Z',
      ),
    ],
  ])('a recurring stay gives %s (%#)', (days, ...events) => {
    expect(after([1, airbnb(...events)])).toBe(days);
  });

  test('a stay that recurs for ever is followed for two years', () => {
    expect(replayed([1, airbnb(weekend('RRULE:FREQ=WEEKLY'))]).cleanings).toHaveLength(104);
  });

  test('on Booking.com every range of up to 90 nights is a stay', () => {
    expect(after([1, booking(closed('a', 2, 5), closed('long', -80, 10), closed('closure', 20, 111))])).toBe(
      '5 10',
    );
  });

  test.each([
    ['DTEND:20270304T150000Z', '5'],
    ['DTEND:20270304T145959Z', '4'],
    ['DTEND;TZID=America/New_York:20270304T230000', '4'],
    ['DTEND:20270304', '4'],
    ['DURATION:P3D', '5'],
  ])('%s checks out on the %sth', (end, day) => {
    expect(after([1, airbnb(event('UID:a', 'DTSTART:20270302', end))])).toBe(day);
  });

  test.each([
    ['bare line feeds', (body) => body.replaceAll('\r\n', '\n')],
    ['bare carriage returns', (body) => body.replaceAll('\r\n', '\r')],
    ['a byte order mark and blank lines', (body) => `\uFEFF\r\n${body.replaceAll('\r\n', '\r\n\r\n')}`],
    ['spaces at line ends', (body) => body.replaceAll('\r\n', '  \r\n')],
    ['folded lines', (body) => body.replaceAll('DATE:2027', 'DATE:20\r\n 27')],
    [
      'a raw break in a description',
      (body) => body.replace('SUMMARY', 'DESCRIPTION:Late arrival\nbring towels\r\nSUMMARY'),
    ],
  ])('%s change nothing', (_name, rewrite) => {
    expect(after([1, rewrite(airbnb(stay('a', 2, 5), stay('b', 5, 9)))])).toBe('5 9');
  });

  test.each([
    ['not_a_calendar', ''],
    ['not_a_calendar', '{"error":"Too many requests"}'],
    ['cut_off', airbnb(stay('a', 2, 5)).replace('END:VCALENDAR', '')],
    ['unreadable_dates', airbnb(stay('a', 2, 5).replace('20270305', '20270231'))],
    ['unreadable_dates', airbnb(stay('a', 5, 2))],
    ['too_many_stays', airbnb(...Array.from({ length: 1001 }, (_, n) => stay(n, n + 1, n + 2)))],
  ])('%s is named as the cause', (reason, body) => {
    expect(() => parseFeed(body, seoul('2027-03-01 09:00'))).toThrow(reason);
  });

  test('a feed cut off anywhere cancels nothing', () => {
    const whole = airbnb(stay('a', 2, 5), stay('b', 5, 9));
    fc.assert(
      fc.property(fc.nat(whole.trim().length - 1), (length) => {
        expect(after([1, whole], [2, whole.slice(0, length)])).toBe('5 9; 1 failed');
      }),
    );
  });
});

describe('following a stay', () => {
  const first = [1, airbnb(stay('a', 2, 5))];

  test.each([
    ['a new checkout moves its cleaning', [[2, airbnb(stay('a', 2, 7))]], '7'],
    ['a new UID changes nothing', [[2, airbnb(stay('b', 2, 5))]], '5'],
    ['a new UID on overlapping nights is a move', [[2, airbnb(stay('b', 3, 6))]], '6'],
    ['vanishing before checkout day cancels', [[4, airbnb(), '23:59']], '(5)'],
    ['vanishing on checkout day is an ending', [[5, airbnb(), '00:00']], '5'],
    ['a checkout corrected to the past keeps its cleaning', [[4, airbnb(stay('a', 2, 3))]], '5'],
    [
      'coming back revives its cleaning',
      [
        [2, airbnb()],
        [3, airbnb(stay('a', 2, 5))],
      ],
      '5',
    ],
    [
      'a second stay with that checkout shares the cleaning',
      [
        [2, airbnb(stay('a', 2, 5), stay('b', 4, 5))],
        [3, airbnb(stay('b', 4, 5))],
      ],
      '5',
    ],
    ['a UID used again after the stay is a new stay', [[5, airbnb(stay('a', 8, 11))]], '5 11'],
  ])('%s', (_name, later, expected) => {
    expect(after(first, ...later)).toBe(expected);
  });

  test('a Booking.com stay keeps its cleaning through a new UID each night', () => {
    const nights = [2, 3, 4].map((day) => [day, booking(closed(`night-${day}`, day, 5))]);
    expect(after(...nights, [5, booking(), '00:30'])).toBe('5');
  });

  test('a full feed that goes empty is believed only after three hours', () => {
    const full = [1, airbnb(stay('a', 2, 5), stay('b', 5, 7), stay('c', 8, 9))];
    const empty = (time) => [1, airbnb(), time];
    expect(after(full, empty('10:00'), empty('12:59'))).toBe('5 7 9; 2 failed');
    expect(after(full, empty('10:00'), empty('13:00'))).toBe('(5) (7) (9); 1 failed');
    expect(after(full, empty('10:00'), [...full, '11:00'], empty('13:00'))).toBe('5 7 9; 2 failed');
  });

  test('whatever came before, each future checkout has one cleaning and no other future day has any', () => {
    const stays = fc.array(
      fc.tuple(
        fc.constantFrom('a', 'b', 'c', 'd', ''),
        fc.integer({ min: 1, max: 14 }),
        fc.integer({ min: 1, max: 5 }),
      ),
      { maxLength: 5 },
    );
    fc.assert(
      fc.property(fc.array(stays, { minLength: 1, maxLength: 8 }), fc.boolean(), (feeds, isBooking) => {
        const [wrap, make] = isBooking ? [booking, closed] : [airbnb, stay];
        const syncs = feeds.map((feed, n) => [
          n + 1,
          wrap(make('far', 25, 28), ...feed.map(([uid, from, nights]) => make(uid, from, from + nights))),
        ]);
        const today = feeds.length;
        const standing = after(...syncs, [...syncs.at(-1), '10:01'])
          .split(' ')
          .map(Number)
          .filter(Boolean);
        const checkouts = new Set([28, ...feeds.at(-1).map(([, from, nights]) => from + nights)]);

        expect(new Set(standing).size).toBe(standing.length);
        expect([...checkouts].filter((day) => day >= today && !standing.includes(day))).toEqual([]);
        // A stay corrected to a past date keeps its cleaning, so extra days are ruled out only without one.
        const hasPastStay = feeds.some((feed, n) => feed.some(([, from, nights]) => from + nights < n + 1));
        if (!hasPastStay)
          expect(standing.filter((day) => day > today + Number(isBooking) && !checkouts.has(day))).toEqual(
            [],
          );
      }),
      { numRuns: 300 },
    );
  });
});
