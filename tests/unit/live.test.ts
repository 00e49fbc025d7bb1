import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { peek, resetLive, retain } from '@/store/live';

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => {
  resetLive();
  vi.useRealTimers();
});

function source() {
  const listeners = [];
  return {
    key: 'cleanings',
    listeners,
    listen(next, fail) {
      const stop = vi.fn();
      listeners.push({ next, fail, stop, second: Date.now() / 1000 });
      return stop;
    },
  };
}

test('a broken listener keeps its data and subscribes again, waiting longer each time up to 30 s', () => {
  const cleanings = source();
  retain(cleanings);
  cleanings.listeners[0].next(['a']);
  for (let failure = 0; failure < 7; failure++) {
    cleanings.listeners.at(-1).fail('broken');
    expect(peek(cleanings)).toEqual({ data: ['a'], error: 'broken' });
    vi.advanceTimersToNextTimer();
  }
  expect(cleanings.listeners.map(({ second }) => second)).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  cleanings.listeners.at(-1).next(['a']);
  expect(peek(cleanings)).toEqual({ data: ['a'] });
});

test('data goes with the right to read it', () => {
  const doorCode = source();
  retain(doorCode);
  doorCode.listeners[0].next('4821');
  doorCode.listeners[0].fail('denied');
  expect(peek(doorCode)).toEqual({ error: 'denied' });
});

test('readers share one listener, which stops with the last of them', () => {
  const cleanings = source();
  const [first, second] = [retain(cleanings), retain(cleanings)];
  expect(cleanings.listeners).toHaveLength(1);
  first();
  expect(cleanings.listeners[0].stop).not.toHaveBeenCalled();
  second();
  expect(cleanings.listeners[0].stop).toHaveBeenCalledOnce();
});
