import { z } from 'zod';
import { because, day, requiredText } from '../fields';
import { unique } from '../lists';
import { instant, orNull, reference } from '../stored';
import type { Day, Instant } from '../time';
import { FEED_PLATFORMS } from './platforms';
import { nightsSchema, type Stay } from './stays';
import { SYNC_ERRORS } from './syncError';

export const MAX_CALENDARS = 6;

export const feedUrl = requiredText(2000)
  .overwrite((text) => text.replace(/^webcals?:\/\//i, 'https://'))
  .regex(/^https?:\/\/[^\s/]\S*$/i, because('feed_url'));

/** With nothing typed, Sync now syncs the calendars that are there. */
export const feedForm = z.object({
  url: z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(feedUrl.nullable()),
});

export const linkedCalendarSchema = z.object({
  id: reference,
  url: z.string(),
  platform: z.enum(FEED_PLATFORMS).default('other'),
  /** Whether its closed nights are known to include tonight. Some feeds begin tomorrow. */
  listsTonight: z.boolean().default(false),
  /** Of its events at the last sync. Null while a rule is waiting, so that the next sync is not skipped. */
  digest: orNull(z.string()),
  checkouts: z.array(day).default([]),
  passedOver: z.array(nightsSchema).default([]),
  /** A sync that finds no change does not write this. See `syncedAt`. */
  lastSyncAt: orNull(instant),
  /** Whether the last round of the job did not get to it. */
  behind: z.boolean().default(false),
  error: orNull(z.enum(SYNC_ERRORS)),
  failingSince: orNull(instant),
  /** Whether the host has been told that it is failing. */
  alerted: z.boolean().default(false),
  /** Since when it has been empty after being full. */
  emptySince: orNull(instant),
});
export type LinkedCalendar = z.output<typeof linkedCalendarSchema>;

/** A place's calendars. Their links are secrets. */
export const feedSchema = z.object({
  /** The accommodation's id. */
  id: reference,
  calendars: z.array(linkedCalendarSchema),
  /** Whether the place is archived. */
  paused: z.boolean().default(false),
  /** Whether any of them is `alerted`. */
  alerted: z.boolean().default(false),
});
export type Feed = z.output<typeof feedSchema>;

/** When the last whole round of the job began. It vouches for every calendar that is neither failing nor behind. */
export const syncRoundSchema = z.object({ startedAt: instant });
export const LAST_ROUND = 'last';

/** When a calendar was last read without fault. */
export const syncedAt = (
  { paused }: Feed,
  { lastSyncAt, error, behind }: LinkedCalendar,
  roundAt: Instant | undefined,
): Instant | null =>
  paused || error || behind || lastSyncAt === null ? lastSyncAt : Math.max(lastSyncAt, roundAt ?? 0);

const LISTED_CHECKOUTS = 20;

export const nextCheckouts = (stays: Stay[], today: Day): Day[] =>
  unique(stays.map(({ checkOut }) => checkOut).filter((date) => date >= today))
    .sort()
    .slice(0, LISTED_CHECKOUTS);
