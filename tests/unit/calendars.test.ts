import { describe, expect, test } from 'vitest';
import { after, airbnb, booking, closed, replayed, stay, trip } from '../support/ical';

const doubted = (...syncs) =>
  [...replayed(...syncs).doubts].map(([date, doubt]) => `${+date.slice(8)} ${doubt}`);
const far = closed('far', 20, 23);

describe('several calendars', () => {
  test('each brings its stays, and a shared checkout has one cleaning until the last lets it go', () => {
    const both = [
      [1, airbnb(stay('a', 3, 5))],
      [1, booking(closed('echo', 2, 5), far)],
    ];
    expect(after(...both)).toBe('5 23');
    expect(after(...both, [1, airbnb(), '10:00'])).toBe('5 23');
    expect(
      after(...both, [1, airbnb(), '10:00'], [1, booking(far), '10:00'], [1, booking(far), '11:01']),
    ).toBe('(5) 23');
  });

  test('a failing one keeps its stays and holds up no other', () => {
    expect(
      after(
        [1, airbnb(stay('a', 3, 5))],
        [1, booking(far)],
        [2, 'Bad Gateway', '09:00', 'booking'],
        [2, airbnb(stay('a', 3, 6))],
      ),
    ).toBe('6 23; 1 failed');
  });

  test('closed nights that end inside a reservation are no checkout, for as long as it stands', () => {
    const both = [
      [1, airbnb(stay('a', 5, 8))],
      [1, trip([5, 7])],
    ];
    expect(after(...both)).toBe('8');
    expect(after(...both, [2, airbnb()])).toBe('7 (8)');
  });

  test('reservations that overlap are never merged', () => {
    expect(after([1, airbnb(stay('a', 5, 8))], [1, airbnb(stay('b', 4, 7)), '09:00', 'second'])).toBe('7 8');
  });

  test("where a range grows by another calendar's reservation its old checkout stands, whichever is read first", () => {
    const [range, grown, reserved] = [
      [1, booking(closed('a', 3, 5))],
      [2, booking(closed('b', 3, 8))],
      [2, airbnb(stay('c', 5, 8))],
    ];
    expect([after(range, reserved, grown), doubted(range, reserved, grown)]).toEqual(['5 8', []]);
    expect(after(range, grown, reserved)).toBe('5 8');
  });

  test('a cleaning knows when the next guest arrives that day', () => {
    const { cleanings } = replayed([1, airbnb(stay('a', 3, 5))], [1, booking(closed('b', 5, 7))]);
    expect(cleanings.map(({ guestArrives }) => guestArrives)).toEqual([true, false]);
  });
});

describe('closed nights', () => {
  const first = [1, booking(closed('a', 3, 5), far)];

  test('a range counts as gone only after more than an hour', () => {
    const gone = (time) => [1, booking(far), time];
    expect(after(first, gone('10:00'), gone('11:00'))).toBe('5 23');
    expect(after(first, gone('10:00'), [...first, '10:30'], gone('11:30'))).toBe('5 23');
    expect(after(first, gone('10:00'), gone('11:01'))).toBe('(5) 23');
  });

  test('Trip.com has the same rules, and is remembered through an empty feed', () => {
    expect(after([1, trip([3, 5], [30, 200])], [1, trip(), '10:00'])).toBe('5');
  });

  test('a stay that a feed beginning tomorrow trims away has ended, unlike one that a feed of tonight drops', () => {
    const gone = [
      [4, booking(far), '04:00'],
      [4, booking(far), '09:00'],
    ];
    expect(after(first, [3, booking(closed('b', 4, 5), far), '04:00'], ...gone)).toBe('5 23');
    expect(after(first, [4, booking(closed('b', 4, 5), far), '01:00'], ...gone)).toBe('(5) 23');
  });

  test.each([
    ['its end', 3, 7, ['5 joined_stays']],
    ['its front', 2, 5, ['3 joined_stays']],
  ])('the host is asked when a range grows at %s', (_end, from, to, expected) => {
    expect(doubted(first, [1, booking(closed('b', from, to), far), '10:00'])).toEqual(expected);
  });
});
