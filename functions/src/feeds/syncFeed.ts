import * as logger from 'firebase-functions/logger';
import { applyCalendar, type FetchedCalendar, syncFailed, syncSucceeded } from '@domain/feeds/sync';
import { SyncFailure } from '@domain/feeds/syncError';
import type { Accommodation, Feed, SyncState } from '@domain/place';
import type { Instant } from '@domain/time';
import { read, readVersioned, table, type Versioned } from '../data/collections';
import { isLostRace } from '../data/races';
import { changeSchedule } from '../schedule/changeSchedule';
import type { Services, Work } from '../services';
import { editBookings } from './bookings';
import { parseFeed } from './parse';

async function fetchCalendar(
  services: Work,
  feed: Feed,
  now: Instant,
): Promise<FetchedCalendar | SyncFailure> {
  try {
    return parseFeed(await services.downloadFeed(feed.url), now);
  } catch (error) {
    if (!(error instanceof SyncFailure)) throw error;
    logger.warn('Sync failed', { accommodationId: feed.id, reason: error.reason });
    return error;
  }
}

/** The single write of a sync that changes no cleaning. False if the place has changed since it was read. */
async function noteOnly(
  { db }: Services,
  place: Versioned<Accommodation>,
  state: Partial<SyncState>,
): Promise<boolean> {
  try {
    await table(db, 'accommodations').doc(place.value.id).update(state, { lastUpdateTime: place.version });
    return true;
  } catch (error) {
    if (isLostRace(error)) return false;
    throw error;
  }
}

export async function syncFeed(services: Work, feed: Feed, place: Versioned<Accommodation>): Promise<void> {
  if (place.value.archived) return;
  const startedAt = services.clock.now();
  const result = await fetchCalendar(services, feed, startedAt);
  const failed = result instanceof SyncFailure;
  const changesNothing = failed || result.digest === place.value.syncDigest;
  if (
    changesNothing &&
    (await noteOnly(services, place, failed ? syncFailed(result.reason) : syncSucceeded(result)))
  )
    return;

  await changeSchedule(services, feed.id, async (schedule, writes) => {
    const isOvertaken = (schedule.place.lastSyncAt ?? 0) > startedAt;
    if (isOvertaken || (await read(services.db, 'feeds', feed.id))?.url !== feed.url) return;
    if (failed) Object.assign(schedule.place, syncFailed(result.reason));
    else
      writes.push(
        ...(await editBookings(services.db, schedule, (known) => applyCalendar(schedule, known, result))),
      );
  });
}

/** False when the place has no feed. */
export async function syncPlace(services: Work, accommodationId: string): Promise<boolean> {
  const [feed, place] = await Promise.all([
    read(services.db, 'feeds', accommodationId),
    readVersioned(services.db, 'accommodations', accommodationId),
  ]);
  if (!feed || !place) return false;
  await syncFeed(services, feed, place);
  return true;
}
