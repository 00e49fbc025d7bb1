import { randomUUID } from 'node:crypto';
import {
  LAST_ROUND,
  type LinkedCalendar,
  linkedCalendarSchema,
  MAX_CALENDARS,
  nextCheckouts,
} from '@domain/feeds/feed';
import { applyReadings, type Reading, unlinkCalendars } from '@domain/feeds/sync';
import type { SyncError } from '@domain/feeds/syncError';
import { present } from '@domain/lists';
import type { Accommodation } from '@domain/place';
import { Refusal } from '@domain/refusal';
import { dayOf } from '@domain/time';
import { spend } from '../accounts/quotas';
import type { Caller, Handler } from '../callable';
import { readAsHost } from '../cleanings/ownership';
import { read } from '../data/collections';
import type { Work } from '../services';
import { changeFeed } from './changeFeed';
import { type CalendarReader, createReader } from './reader';

const readOrPostpone = async (
  work: Work,
  readCalendar: CalendarReader,
  calendar: LinkedCalendar,
): Promise<Reading> =>
  (await readCalendar(calendar)) ?? { calendarId: calendar.id, at: work.clock.now(), result: 'postponed' };

function assertMayLink(calendars: LinkedCalendar[], url: string): void {
  const plain = (link: string): string =>
    link.replace(/^https?:\/\/[^/]+/i, (origin) => origin.toLowerCase().replace('http:', 'https:'));
  if (calendars.some((calendar) => plain(calendar.url) === plain(url))) throw new Refusal('feed_exists');
  if (calendars.length >= MAX_CALENDARS) throw new Refusal('too_many_feeds');
}

/** The calendars of the caller's place, once they may have a download made for it. */
async function admitDownload(work: Work, caller: Caller, accommodationId: string): Promise<LinkedCalendar[]> {
  const place = await readAsHost(work.db, caller, 'accommodations', accommodationId);
  if (place.archived) throw new Refusal('archived');
  const [feed] = await Promise.all([
    read(work.db, 'feeds', accommodationId),
    spend(work, caller.id, 'placeSyncs', accommodationId),
    spend(work, caller.id, 'syncs'),
  ]);
  return feed?.calendars ?? [];
}

/** Syncs a place's calendars, and links `added` if it can be read. If it cannot, nothing changes. */
async function syncCalendars(
  work: Work,
  accommodationId: string,
  calendars: LinkedCalendar[],
  added?: LinkedCalendar,
): Promise<SyncError | null> {
  const [readCalendar, round] = await Promise.all([
    createReader(work),
    read(work.db, 'syncRounds', LAST_ROUND),
  ]);
  const readings = await Promise.all(
    present([added, ...calendars]).map((calendar) => readOrPostpone(work, readCalendar, calendar)),
  );
  if (added && typeof readings[0]?.result === 'string') return readings[0].result;

  let error: SyncError | null = null;
  await changeFeed(work, accommodationId, (schedule, feed, bookings) => {
    if (added) {
      assertMayLink(feed.calendars, added.url);
      feed.calendars.push({ ...added });
    }
    const synced = applyReadings(schedule, feed, bookings, readings, {
      byHost: true,
      roundAt: round?.startedAt,
    });
    error = added ? null : schedule.place.syncError;
    return synced;
  });
  return error;
}

/** Pauses the calendars of a place that has been archived, and syncs those of one that has been restored. */
export async function followArchiving(work: Work, { id, archived }: Accommodation): Promise<void> {
  await syncCalendars(work, id, (!archived && (await read(work.db, 'feeds', id))?.calendars) || []);
}

function calendarToLink(calendars: LinkedCalendar[], url: string): LinkedCalendar {
  assertMayLink(calendars, url);
  return linkedCalendarSchema.parse({ id: randomUUID(), url });
}

export const syncNow: Handler<'syncNow'> = async (work, caller, { accommodationId, url }) => {
  const calendars = await admitDownload(work, caller, accommodationId);
  if (!url && calendars.length === 0) throw new Refusal('no_feed');
  return {
    error: await syncCalendars(
      work,
      accommodationId,
      calendars,
      url ? calendarToLink(calendars, url) : undefined,
    ),
  };
};

export const previewCalendar: Handler<'previewCalendar'> = async (work, caller, { accommodationId, url }) => {
  const calendar = calendarToLink(await admitDownload(work, caller, accommodationId), url);
  const { at, result } = await readOrPostpone(work, await createReader(work), calendar);
  return typeof result === 'string'
    ? { error: result }
    : { platform: result.platform, checkouts: nextCheckouts(result.stays, dayOf(at)) };
};

export const unlinkFeed: Handler<'unlinkFeed'> = async (work, caller, { accommodationId, calendarId }) => {
  await readAsHost(work.db, caller, 'accommodations', accommodationId);
  await changeFeed(work, accommodationId, (...current) => unlinkCalendars(...current, calendarId));
};
