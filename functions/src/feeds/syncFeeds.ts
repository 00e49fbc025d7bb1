import { randomInt } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pLimit from 'p-limit';
import { type Feed, LAST_ROUND, syncedAt } from '@domain/feeds/feed';
import { applyReadings, bringNews, type Reading } from '@domain/feeds/sync';
import { present } from '@domain/lists';
import { type Instant, MINUTE } from '@domain/time';
import { each, type Found, read, readVersioned, table } from '../data/collections';
import { retryLostRaces } from '../data/races';
import type { Work } from '../services';
import { changeFeed } from './changeFeed';
import { createReader } from './reader';

/** No download begins after this, which leaves two of the function's nine minutes for saving. */
const TIME_FOR_DOWNLOADS = 7 * MINUTE;

/** Those that the last round did not get to come first. The rest begin at a different place each round. */
function inTurn(feeds: Found<Feed>[]): Found<Feed>[] {
  const start = randomInt(feeds.length + 1);
  const rank = ({ value }: Found<Feed>): number =>
    Math.min(
      Number.MAX_SAFE_INTEGER,
      ...value.calendars.filter(({ behind }) => behind).map(({ lastSyncAt }) => lastSyncAt ?? 0),
    );
  return [...feeds.slice(start), ...feeds.slice(0, start)].sort((a, b) => rank(a) - rank(b));
}

/** Keeps this round from vouching for the calendars that it did not read. */
function markBehind(
  db: Firestore,
  feedId: string,
  calendarIds: string[],
  roundAt: Instant | undefined,
): Promise<void> {
  return retryLostRaces(async () => {
    const stored = await readVersioned(db, 'feeds', feedId);
    const calendars = stored?.value.calendars.map((calendar) =>
      calendarIds.includes(calendar.id)
        ? { ...calendar, behind: true, lastSyncAt: syncedAt(stored.value, calendar, roundAt) }
        : calendar,
    );
    await stored?.ref.update({ calendars }, { lastUpdateTime: stored.version });
  });
}

export async function syncFeeds(work: Work): Promise<void> {
  const { db, clock } = work;
  const startedAt = clock.now();
  const deadline = startedAt + TIME_FOR_DOWNLOADS;
  const [readCalendar, lastRound] = await Promise.all([
    createReader(work, deadline),
    read(db, 'syncRounds', LAST_ROUND),
  ]);
  const roundAt = lastRound?.startedAt;
  const saving = pLimit(16);

  async function sync(feed: Feed): Promise<void> {
    const attempts = await Promise.all(feed.calendars.map(readCalendar));
    const missed = feed.calendars.filter((_, index) => !attempts[index]);
    // One that is missed twice running counts as failing, so that its host comes to hear of it.
    const readings = [
      ...present(attempts),
      ...missed
        .filter(({ behind }) => behind)
        .map(({ id }): Reading => ({ calendarId: id, at: clock.now(), result: 'postponed' })),
    ];
    let unread = feed.calendars;
    try {
      if (!bringNews(feed, readings)) unread = missed;
      else
        await saving(async () => {
          if (clock.now() > deadline + MINUTE) return;
          await changeFeed(work, feed.id, (...current) => applyReadings(...current, readings, { roundAt }));
          unread = missed;
        });
    } finally {
      if (unread.some(({ behind }) => !behind))
        await markBehind(
          db,
          feed.id,
          unread.map(({ id }) => id),
          roundAt,
        );
    }
  }

  const feeds: Found<Feed>[] = [];
  for await (const feed of each(table(db, 'feeds').where('paused', '==', false))) feeds.push(feed);
  await Promise.all(
    inTurn(feeds).map(({ value }) =>
      sync(value).catch((error: unknown) =>
        logger.error('A place was not synced', { accommodationId: value.id, cause: String(error) }),
      ),
    ),
  );
  await table(db, 'syncRounds').doc(LAST_ROUND).set({ startedAt });
}
