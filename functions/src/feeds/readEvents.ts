import ICAL from 'ical.js';
import { SyncFailure } from '@domain/feeds/syncError';

const MAX_LINES = 50_000;
const MAX_LINE_LENGTH = 5000;

// Many exports write a date without VALUE=DATE.
ICAL.design.strict = false;

// Descriptions hold guests' details, and often raw line breaks that no parser accepts. Only these lines are read.
const NEEDED_LINE =
  /^((BEGIN|END):V(CALENDAR|EVENT|ALARM)[ \t]*$|(PRODID|UID|SUMMARY|STATUS|DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID)[:;].*)/gim;

export const textOf = (component: ICAL.Component, name: string): string =>
  String(component.getFirstPropertyValue(name) ?? '').trim();

function neededLines(body: string): string[] {
  const text = body.trim().replace(/(\r\n?|\n)[ \t]/g, '');
  if (!/^BEGIN:VCALENDAR[ \t]*([\r\n]|$)/i.test(text)) throw new SyncFailure('not_a_calendar');
  const lines = (text.match(NEEDED_LINE) ?? []).map((line) => line.trim());
  if (lines.at(-1)?.toUpperCase() !== 'END:VCALENDAR') throw new SyncFailure('cut_off');
  if (lines.length > MAX_LINES || lines.some((line) => line.length > MAX_LINE_LENGTH))
    throw new SyncFailure('too_complex');
  return lines;
}

export function readEvents(body: string): { prodId: string; events: ICAL.Component[] } {
  const lines = neededLines(body);
  try {
    // The wrapper makes one calendar and several in a row come out alike.
    const calendars = ICAL.Component.fromString(
      ['BEGIN:VCALENDAR', ...lines, 'END:VCALENDAR'].join('\r\n'),
    ).getAllSubcomponents();
    return {
      prodId: calendars.map((calendar) => textOf(calendar, 'prodid')).join(),
      events: calendars.flatMap((calendar) => calendar.getAllSubcomponents('vevent')),
    };
  } catch {
    throw new SyncFailure('not_a_calendar');
  }
}
