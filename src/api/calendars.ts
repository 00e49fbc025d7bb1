import type { Documents } from '@domain/documents';
import { type Feed, LAST_ROUND } from '@domain/feeds/feed';
import type { Source } from '@/store/live';
import { serverAction } from './call';
import { documentSource } from './firestore';

export const feedSource = (accommodationId: string): Source<Feed | null> =>
  documentSource('feeds', accommodationId);

export const lastRoundSource = (): Source<Documents['syncRounds'] | null> =>
  documentSource('syncRounds', LAST_ROUND);

export const syncNow = serverAction('syncNow');
export const previewCalendar = serverAction('previewCalendar');
export const unlinkFeed = serverAction('unlinkFeed');
