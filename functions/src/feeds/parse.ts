import { createHash } from 'node:crypto';
import { createContext, Script } from 'node:vm';
import ICAL from 'ical.js';
import { z } from 'zod';
import { MAX_DAYS_AHEAD } from '@domain/cleaning';
import { isBlockTitle } from '@domain/feeds/blockTitles';
import {
  exportsClosedNights,
  type FeedPlatform,
  MAX_CLOSED_NIGHTS,
  platformOf,
} from '@domain/feeds/platforms';
import type { FetchedCalendar, Nights, Stay } from '@domain/feeds/stays';
import { SyncFailure } from '@domain/feeds/syncError';
import { present } from '@domain/lists';
import { addDays, type Day, dayOf, daysBetween, type Instant } from '@domain/time';
import { daysIn, readNights, ruleDays, TEN_YEARS } from './eventDates';
import { readEvents, textOf } from './readEvents';

/** More stays than this in one place's future is not a calendar of one place. */
const MAX_FUTURE_STAYS = 1000;
const MAX_REPEATS = 10_000;
const MAX_PASSED_OVER = 30;

interface Expansion {
  lastDay: Day;
  /** The repeats that another event stands in for, each as its stay's UID. */
  replaced: Set<string>;
  repeatsLeft: number;
}

const uidOf = (event: ICAL.Component, repeat = daysIn(event, 'recurrence-id')[0]): string =>
  present([textOf(event, 'uid').slice(0, 500), repeat]).join('/');

function staysOf(event: ICAL.Component, nights: Nights, expansion: Expansion): Stay[] {
  if (!event.hasProperty('rrule') && !event.hasProperty('rdate')) return [{ uid: uidOf(event), ...nights }];
  const days = new Set([nights.checkIn, ...daysIn(event, 'rdate')]);
  for (const each of ruleDays(event, expansion.lastDay)) {
    if (--expansion.repeatsLeft < 0) throw new SyncFailure('too_complex');
    days.add(each);
  }
  daysIn(event, 'exdate').forEach((each) => days.delete(each));
  const length = daysBetween(nights.checkIn, nights.checkOut);
  return [...days]
    .map((checkIn) => ({ uid: uidOf(event, checkIn), checkIn, checkOut: addDays(checkIn, length) }))
    .filter(({ uid }) => !expansion.replaced.has(uid));
}

/** A block's dates are only shown to the host, so unreadable ones do no harm. */
function blockNights(event: ICAL.Component): Nights[] {
  try {
    return [readNights(event)];
  } catch {
    return [];
  }
}

function readCalendar(body: string, today: Day, known: FeedPlatform): FetchedCalendar {
  const { prodId, events } = readEvents(body);
  const platform = platformOf(
    prodId,
    events.map((event) => textOf(event, 'summary')),
    known,
  );
  const isClosedNights = exportsClosedNights(platform);
  const replaced = new Set(
    events.filter((event) => event.hasProperty('recurrence-id')).map((event) => uidOf(event)),
  );
  const expansion = { lastDay: addDays(today, MAX_DAYS_AHEAD), replaced, repeatsLeft: MAX_REPEATS };
  const others: Nights[] = [];

  const stays = events
    .filter((event) => textOf(event, 'status').toUpperCase() !== 'CANCELLED')
    .flatMap((event) => {
      if (!isClosedNights && isBlockTitle(textOf(event, 'summary'))) {
        others.push(...blockNights(event));
        return [];
      }
      const nights = readNights(event);
      const count = daysBetween(nights.checkIn, nights.checkOut);
      if (count > 0 && !(isClosedNights && count > MAX_CLOSED_NIGHTS))
        return staysOf(event, nights, expansion);
      others.push(nights);
      return [];
    });

  if (!stays.every(({ checkOut }) => daysBetween(today, checkOut) <= TEN_YEARS))
    throw new SyncFailure('unreadable_dates');
  if (stays.filter(({ checkOut }) => checkOut >= today).length > MAX_FUTURE_STAYS)
    throw new SyncFailure('too_many_stays');
  const lines = [...stays, ...others].map((each) => JSON.stringify(each)).sort();
  return {
    platform,
    stays,
    passedOver: others
      .filter(({ checkOut }) => checkOut >= today && checkOut <= expansion.lastDay)
      .sort((a, b) => (a.checkIn < b.checkIn ? -1 : 1))
      .slice(0, MAX_PASSED_OVER),
    digest: createHash('sha256').update(lines.join()).digest('base64'),
  };
}

// ical.js never returns from some repeat rules, such as every 31 February, and only a script can be interrupted.
const TIME_LIMIT = 800;
const [caller, context] = [new Script('read()'), createContext()];

/** Throws a `SyncFailure` for anything but a whole calendar. `known` is the platform that it was last seen to be from. */
export function parseFeed(body: string, fetchedAt: Instant, known: FeedPlatform = 'other'): FetchedCalendar {
  context.read = (): FetchedCalendar => readCalendar(body, dayOf(fetchedAt), known);
  try {
    return caller.runInContext(context, { timeout: TIME_LIMIT }) as FetchedCalendar;
  } catch (error) {
    if (error instanceof SyncFailure) throw error;
    // Passing over a stay would cancel its cleaning without a word.
    throw new SyncFailure(
      z.object({ code: z.literal('ERR_SCRIPT_EXECUTION_TIMEOUT') }).safeParse(error).success
        ? 'too_complex'
        : 'unreadable_dates',
    );
  }
}
