import ICAL from 'ical.js';
import { z } from 'zod';
import type { Nights } from '@domain/feeds/stays';
import { day } from '@domain/fields';
import { present } from '@domain/lists';
import { type Day, DAY, dayOf, SECOND } from '@domain/time';

/** No stay lasts longer, or ends further ahead. */
export const TEN_YEARS = 3650;

const dayOfTime = (time: ICAL.Time): Day =>
  time.zone === ICAL.Timezone.utcTimezone && !time.isDate
    ? dayOf(time.toUnixTime() * SECOND)
    : time.toString().slice(0, 10);

/** Throws for dates that cannot be meant. */
export function readNights(component: ICAL.Component): Nights {
  // ical.js would roll an impossible date over into the next month, and count through any length month by month.
  for (const property of present(['dtstart', 'dtend'].map((name) => component.getFirstProperty(name))))
    day.parse(String(property.toJSON()[3]).slice(0, 10));
  const length = component.getFirstPropertyValue('duration');
  if (length instanceof ICAL.Duration && !(Math.abs(length.toSeconds()) * SECOND <= TEN_YEARS * DAY))
    throw new RangeError('The event is absurdly long');

  const event = new ICAL.Event(component, { exceptions: [] });
  const nights = { checkIn: dayOfTime(event.startDate), checkOut: day.parse(dayOfTime(event.endDate)) };
  if (nights.checkIn > nights.checkOut) throw new RangeError('The event ends before it begins');
  return nights;
}

export const daysIn = (component: ICAL.Component, name: string): Day[] =>
  component
    .getAllProperties(name)
    .flatMap((property): unknown[] => property.getValues())
    .map((value) =>
      dayOfTime(value instanceof ICAL.Period ? value.start : z.instanceof(ICAL.Time).parse(value)),
    );

/** The days on which an event's rules make it begin, up to `lastDay`. */
export function* ruleDays(component: ICAL.Component, lastDay: Day): Generator<Day> {
  const { startDate } = new ICAL.Event(component, { exceptions: [] });
  for (const property of component.getAllProperties('rrule')) {
    const rule = z.instanceof(ICAL.Recur).parse(property.getFirstValue());
    // Zones are not read, so a local start is compared with the end as Seoul's clocks have it.
    if (rule.until?.zone === ICAL.Timezone.utcTimezone && startDate.zone !== ICAL.Timezone.utcTimezone)
      rule.until.adjust(0, 9, 0, 0);
    const starts = rule.iterator(startDate);
    for (let start = starts.next(); start && dayOfTime(start) <= lastDay; start = starts.next())
      yield dayOfTime(start);
  }
}
