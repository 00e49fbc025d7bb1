import dayjs from 'dayjs';
import 'dayjs/locale/ko';
import utc from 'dayjs/plugin/utc';
import type { Language } from './language';

dayjs.extend(utc);

/** A Seoul calendar date, `YYYY-MM-DD`. */
export type Day = string;
/** A Seoul wall-clock time, `HH:mm`. */
export type TimeOfDay = string;
/** A Seoul calendar month, `YYYY-MM`. */
export type Month = string;
/** Milliseconds since the Unix epoch. */
export type Instant = number;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Seoul has no daylight saving, and dayjs's timezone plugin is unreliable on Hermes.
const SEOUL_OFFSET = 9 * HOUR;

const seoulStamp = (at: Instant): string => new Date(at + SEOUL_OFFSET).toISOString();

export const dayOf = (at: Instant): Day => seoulStamp(at).slice(0, 10);

export const timeOf = (at: Instant): TimeOfDay => seoulStamp(at).slice(11, 16);

export const instantOf = (day: Day, time: TimeOfDay = '00:00'): Instant =>
  Date.parse(`${day}T${time}:00Z`) - SEOUL_OFFSET;

export const endOfDay = (day: Day): Instant => instantOf(day) + DAY;

export const addDays = (day: Day, days: number): Day => dayOf(instantOf(day) + days * DAY);

export const daysBetween = (from: Day, to: Day): number => (instantOf(to) - instantOf(from)) / DAY;

/** From 0 for Sunday. */
export const weekdayOf = (day: Day): number => dayjs.utc(day).day();

/** The next moment after `now` at which a Seoul clock reads `time`. */
export function nextTime(now: Instant, time: TimeOfDay): Instant {
  const today = instantOf(dayOf(now), time);
  return today > now ? today : today + DAY;
}

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const addMonths = (month: Month, months: number): Month =>
  dayjs.utc(`${month}-01`).add(months, 'month').format('YYYY-MM');

const FORMATS = {
  en: { day: 'ddd, MMM D', dayWithYear: 'ddd, MMM D, YYYY', month: 'MMMM YYYY' },
  ko: { day: 'M월 D일 (ddd)', dayWithYear: 'YYYY년 M월 D일 (ddd)', month: 'YYYY년 M월' },
} as const;

/** Names the year only when it is not today's. */
export function formatDay(day: Day, language: Language, today: Day): string {
  const format = day.slice(0, 4) === today.slice(0, 4) ? 'day' : 'dayWithYear';
  return dayjs.utc(day).locale(language).format(FORMATS[language][format]);
}

export const formatMonth = (month: Month, language: Language): string =>
  dayjs.utc(`${month}-01`).locale(language).format(FORMATS[language].month);

/** Short weekday names from Sunday on. */
export const weekdayNames = (language: Language): string[] =>
  Array.from({ length: 7 }, (_, index) => dayjs.utc(0).day(index).locale(language).format('ddd'));
