import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { MINUTE, SECOND } from '@domain/time';
import type { Stop } from '@/config/services';

/** Server data that can be listened to. Sources with one key share one listener. */
export interface Source<T> {
  key: string;
  listen(next: (value: T) => void, fail: (cause: 'denied' | 'broken') => void): Stop;
  /** Whether `known` is further along than `arriving`, and so should stay. */
  isNewer?(known: T, arriving: T): boolean;
  /** Its value from a copy kept on the phone, which an earlier version of the app may have made. Throws for one that it cannot read. */
  restore(kept: unknown): T;
}

export interface Live<T> {
  /** Undefined until the server has answered. */
  data?: T;
  error?: 'denied' | 'broken';
}

export const useLiveStore = create<Record<string, Live<unknown> | undefined>>(() => ({}));

export const backoff = (failures: number): number => Math.min(30 * SECOND, SECOND * 2 ** failures);

/** How long a value outlasts its last reader, so that going back to a screen shows it at once. */
const WARM_FOR = 10 * MINUTE;

interface Subscription {
  readers: number;
  failures: number;
  stop?: Stop;
  timer?: ReturnType<typeof setTimeout>;
}

const subscriptions = new Map<string, Subscription>();

export const peek = <T>({ key }: Source<T>): Live<T> => (useLiveStore.getState()[key] ?? {}) as Live<T>;

export function publish<T>(source: Source<T>, value: T): void {
  const known = peek(source);
  const isStale = known.data !== undefined && source.isNewer?.(known.data, value);
  const data = isStale ? known.data : replaceEqualDeep(known.data, value);
  if (data !== known.data || known.error) useLiveStore.setState({ [source.key]: { data } });
}

function halt(subscription: Subscription): void {
  clearTimeout(subscription.timer);
  subscription.stop?.();
  subscription.stop = undefined;
}

function subscribe<T>(source: Source<T>, subscription: Subscription): void {
  halt(subscription);
  subscription.stop = source.listen(
    (value) => {
      subscription.failures = 0;
      publish(source, value);
    },
    (error) => {
      halt(subscription);
      subscription.timer = setTimeout(
        () => subscribe(source, subscription),
        backoff(subscription.failures++),
      );
      // Data outlives a broken listener, but not the right to read it.
      useLiveStore.setState({
        [source.key]: { data: error === 'denied' ? undefined : peek(source).data, error },
      });
    },
  );
}

/** Drops a value that nobody is listening to. */
export function forget(key: string): void {
  if (subscriptions.get(key)?.readers) return;
  clearTimeout(subscriptions.get(key)?.timer);
  subscriptions.delete(key);
  useLiveStore.setState(
    (all) => Object.fromEntries(Object.entries(all).filter(([other]) => other !== key)),
    true,
  );
}

/** Keeps a source's value current until the returned function is called. */
export function retain<T>(source: Source<T>): Stop {
  const subscription = subscriptions.get(source.key) ?? { readers: 0, failures: 0 };
  subscriptions.set(source.key, subscription);
  subscription.readers += 1;
  if (!subscription.stop) subscribe(source, subscription);
  return () => {
    subscription.readers -= 1;
    if (subscription.readers > 0 || subscriptions.get(source.key) !== subscription) return;
    halt(subscription);
    if (peek(source).error) forget(source.key);
    else subscription.timer = setTimeout(() => forget(source.key), WARM_FOR);
  };
}

export function resetLive(): void {
  subscriptions.forEach(halt);
  subscriptions.clear();
  useLiveStore.setState({}, true);
}
