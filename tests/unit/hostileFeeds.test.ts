import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { nightsSchema } from '@domain/feeds/stays';
import { SyncFailure } from '@domain/feeds/syncError';
import { parseFeed } from '@server/feeds/parse';
import { airbnb, event, march } from '../support/ical';
import { seoul } from '../support/schedule';

const NOW = seoul('2027-03-01 09:00');
const from = (...lines) => airbnb(event('UID:a', 'DTSTART;VALUE=DATE:20270303', ...lines));

test.each([
  ['an endless length', 'unreadable_dates', from('DURATION:P999999999999W')],
  ['a length of millennia', 'unreadable_dates', from('DURATION:P9999999D')],
  ['a checkout in the year 9999', 'unreadable_dates', from('DTEND:99991230')],
  ['a 4 MB line of parameters', 'too_complex', from(`SUMMARY${';A=b'.repeat(1e6)}:x`)],
  ['a hundred thousand events', 'too_complex', airbnb(`${event('DTSTART:20200101')}\r\n`.repeat(1e5))],
  [
    'a stay every second',
    'too_complex',
    airbnb(event('DTSTART:20270303T100000Z', 'DURATION:P1D', 'RRULE:FREQ=SECONDLY')),
  ],
  ['a rule with no next date', 'too_complex', from('RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=31')],
])('%s is refused as %s', (_name, reason, body) => {
  expect(() => parseFeed(body, NOW)).toThrow(reason);
});

test('whatever a feed holds, it gives sound stays or a named fault', () => {
  const number = fc.oneof(fc.nat(40), fc.nat(), fc.constant(-1));
  const time = fc.oneof(
    {
      weight: 5,
      arbitrary: fc
        .tuple(fc.integer({ min: -400, max: 900 }), fc.constantFrom('', 'T150000', 'T230000Z'))
        .map(([day, clock]) => march(day).replaceAll('-', '') + clock),
    },
    fc.stringMatching(/^[0-9TZ/-]{0,16}$/),
  );
  const joined = (...parts) =>
    fc
      .tuple(...parts.map((part) => (typeof part === 'string' ? fc.constantFrom(...part.split('|')) : part)))
      .map((values) => values.join(''));
  const line = fc.oneof(
    joined('DTEND|EXDATE|RDATE|RECURRENCE-ID', ':|;VALUE=DATE:|;TZID=Asia/Seoul:|;VALUE=PERIOD:', time),
    joined('DURATION:P|DURATION:-P|DURATION:PT', number, 'D|W|H'),
    joined('RRULE:FREQ=', 'DAILY|WEEKLY|MONTHLY|YEARLY|NEVER', ';COUNT=|;BYMONTH=|;BYDAY=|;UNTIL=', number),
    joined(
      'SUMMARY:|UID;|STATUS:|BEGIN:|END:|',
      fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('VEVENT', 'VALARM', 'Blocked')),
    ),
  );
  const events = fc.array(fc.tuple(time, fc.array(line, { maxLength: 3 })), { maxLength: 3 });
  const outcomes = new Set();

  fc.assert(
    fc.property(events, (all) => {
      let stays = [];
      try {
        ({ stays } = parseFeed(
          airbnb(...all.map(([start, lines]) => event(`DTSTART:${start}`, ...lines))),
          NOW,
        ));
      } catch (error) {
        expect(error).toBeInstanceOf(SyncFailure);
        outcomes.add(error.reason);
      }
      if (stays.length > 0) outcomes.add('stays');
      expect(
        stays.filter(
          (each) =>
            !nightsSchema.safeParse(each).success ||
            each.checkIn >= each.checkOut ||
            each.checkOut > '2037-03-01',
        ),
      ).toEqual([]);
    }),
    { numRuns: 500 },
  );
  expect([...outcomes]).toEqual(expect.arrayContaining(['stays', 'unreadable_dates', 'not_a_calendar']));
});
