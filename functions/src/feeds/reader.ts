import * as logger from 'firebase-functions/logger';
import pLimit, { type LimitFunction } from 'p-limit';
import type { LinkedCalendar } from '@domain/feeds/feed';
import type { Reading } from '@domain/feeds/sync';
import { SyncFailure } from '@domain/feeds/syncError';
import { readAll, table } from '../data/collections';
import type { Services } from '../services';
import { parseFeed } from './parse';

const DOWNLOADS_AT_ONCE = 64;
export const AT_ONCE_PER_PLATFORM = 16;

/** Null for a calendar that was not tried: its platform has asked for a pause, or the time has run out. */
export type CalendarReader = (calendar: LinkedCalendar) => Promise<Reading | null>;

const serverOf = (url: string): string => (URL.canParse(url) ? new URL(url).host : 'none');

/** Reads calendars until `deadline`. Each platform has its own queue, so a slow one holds up no other. */
export async function createReader(
  { db, clock, downloadFeed }: Services,
  deadline = Infinity,
): Promise<CalendarReader> {
  const pauses = table(db, 'platformPauses');
  const pausedUntil = new Map(
    (await readAll(pauses.where('until', '>', clock.now()))).map(({ server, until }) => [server, until]),
  );
  const [overall, queues] = [pLimit(DOWNLOADS_AT_ONCE), new Map<string, LimitFunction>()];

  async function attempt(
    { id: calendarId, url, platform }: LinkedCalendar,
    server: string,
  ): Promise<Reading | null> {
    const at = clock.now();
    if (at > deadline || at < (pausedUntil.get(server) ?? 0)) return null;
    try {
      return { calendarId, at, result: parseFeed(await downloadFeed(url), at, platform) };
    } catch (error) {
      if (!(error instanceof SyncFailure)) throw error;
      logger.warn('Sync failed', { calendarId, reason: error.reason });
      if (error.retryAt) {
        pausedUntil.set(server, error.retryAt);
        await pauses.doc(`at ${server}`).set({ server, until: error.retryAt });
      }
      return { calendarId, at, result: error.reason };
    }
  }

  return (calendar) => {
    const server = serverOf(calendar.url);
    const queue = queues.get(server) ?? pLimit(AT_ONCE_PER_PLATFORM);
    queues.set(server, queue);
    return queue(() => overall(() => attempt(calendar, server)));
  };
}
