import { createHash } from 'node:crypto';
import ICAL from 'ical.js';
import { present } from '@domain/lists';
import { type FeedRules, platformOf } from '@domain/feeds/platforms';
import type { Stay } from '@domain/feeds/stays';
import type { FetchedCalendar } from '@domain/feeds/sync';
import { SyncFailure } from '@domain/feeds/syncError';
import { day } from '@domain/fields';
import { type Day, dayOf, daysBetween, type Instant, SECOND } from '@domain/time';

/** More stays than this in one place's future is not a calendar of one place. */
const MAX_FUTURE_STAYS = 1000;

// Many exports write a date without VALUE=DATE.
ICAL.design.strict = false;

// Descriptions hold guests' details, and often raw line breaks that no parser accepts. Only these lines are read.
const NEEDED_LINE =
  /^((BEGIN|END):V(CALENDAR|EVENT|ALARM)$|(PRODID|UID|SUMMARY|STATUS|DTSTART|DTEND|DURATION)[:;])/i;

function readCalendars(body: string): ICAL.Component[] {
  const lines = body
    .trim()
    .replace(/\r\n?/g, '\n')
    .replace(/\n[ \t]/g, '')
    .split('\n')
    .map((line) => line.trim());
  if (lines[0]?.toUpperCase() !== 'BEGIN:VCALENDAR') throw new SyncFailure('not_a_calendar');
  const needed = lines.filter((line) => NEEDED_LINE.test(line));
  if (needed.at(-1)?.toUpperCase() !== 'END:VCALENDAR') throw new SyncFailure('cut_off');
  try {
    // The wrapper makes one calendar and several in a row come out alike.
    return ICAL.Component.fromString(
      ['BEGIN:VCALENDAR', ...needed, 'END:VCALENDAR'].join('\r\n'),
    ).getAllSubcomponents();
  } catch {
    throw new SyncFailure('not_a_calendar');
  }
}

const dayOfTime = (time: ICAL.Time): Day =>
  time.zone === ICAL.Timezone.utcTimezone && !time.isDate
    ? dayOf(time.toUnixTime() * SECOND)
    : time.toString().slice(0, 10);

function readDates(component: ICAL.Component): Pick<Stay, 'checkIn' | 'checkOut'> {
  try {
    // ical.js would roll an impossible date over into the next month.
    for (const property of present(['dtstart', 'dtend'].map((name) => component.getFirstProperty(name)))) {
      day.parse(String(property.toJSON()[3]).slice(0, 10));
    }
    const event = new ICAL.Event(component, { exceptions: [] });
    const dates = { checkIn: dayOfTime(event.startDate), checkOut: dayOfTime(event.endDate) };
    if (dates.checkIn > dates.checkOut) throw new RangeError('The stay ends before it begins');
    return dates;
  } catch {
    // Passing over the event would cancel its cleaning without a word.
    throw new SyncFailure('unreadable_dates');
  }
}

const textOf = (component: ICAL.Component, name: string): string =>
  String(component.getFirstPropertyValue(name) ?? '').trim();

function readStay(event: ICAL.Component, platform: FeedRules): Stay | null {
  if (textOf(event, 'status').toUpperCase() === 'CANCELLED') return null;
  if (platform.blockTitle?.test(textOf(event, 'summary'))) return null;
  const { checkIn, checkOut } = readDates(event);
  if (daysBetween(checkIn, checkOut) > platform.maxNights) return null;
  return { uid: textOf(event, 'uid').slice(0, 500), checkIn, checkOut };
}

/** Throws a `SyncFailure` for anything but a whole calendar. */
export function parseFeed(body: string, fetchedAt: Instant): FetchedCalendar {
  const calendars = readCalendars(body).map((calendar) => ({
    calendar,
    platform: platformOf(textOf(calendar, 'prodid')),
  }));
  const stays = calendars.flatMap(({ calendar, platform }) =>
    present(calendar.getAllSubcomponents('vevent').map((event) => readStay(event, platform))),
  );
  const today = dayOf(fetchedAt);
  if (stays.filter((stay) => stay.checkOut >= today).length > MAX_FUTURE_STAYS)
    throw new SyncFailure('too_many_stays');

  const lines = stays.map((stay) => JSON.stringify(stay)).sort();
  return {
    stays,
    joinsStays: calendars.some(({ platform }) => platform.joinsStays),
    digest: createHash('sha256').update(lines.join()).digest('base64'),
    fetchedAt,
  };
}
