import { useSyncExternalStore } from 'react';
import { type Day, dayOf, type Instant, MINUTE, SECOND } from '@domain/time';
import { services, type Stop } from '@/config/services';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void): Stop {
  if (listeners.size === 0) timer = setInterval(() => listeners.forEach((notify) => notify()), 5 * SECOND);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** The time, to the minute. */
export const useNow = (): Instant =>
  useSyncExternalStore(subscribe, () => Math.floor(services().clock.now() / MINUTE) * MINUTE);

export const useToday = (): Day => useSyncExternalStore(subscribe, () => dayOf(services().clock.now()));
