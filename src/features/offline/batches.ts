import { groupBy } from '@domain/lists';
import { MAX_STEPS_PER_CALL } from '@domain/run';
import type { QueueItem } from './queue';

/** Items of one lane go in order. Lanes go side by side, so that no photo holds up a line of chat. */
export function laneOf(item: QueueItem): string {
  if (item.type === 'step') return item.cleaningId;
  return `${item.threadId}/${item.draft.photoId ? 'photos' : 'text'}`;
}

const isPhotoStep = (item: QueueItem): boolean => item.type === 'step' && item.step.action.type === 'photo';

function firstBatch(lane: [QueueItem, ...QueueItem[]]): QueueItem[] {
  const [head] = lane;
  // Messages pass one that was refused. Steps cannot, because they build on each other.
  if (head.type === 'message') return lane.filter((item) => !item.refusal).slice(0, 1);
  if (head.refusal) return [];
  const nextPhoto = lane.findIndex((item) => item !== head && isPhotoStep(item));
  return lane.slice(0, Math.min(MAX_STEPS_PER_CALL, nextPhoto < 0 ? lane.length : nextPhoto));
}

/** What each lane sends next: one message, or steps of which only the first may be a photo. */
export function nextBatches(items: QueueItem[]): Map<string, QueueItem[]> {
  const batches = [...groupBy(items, laneOf)].map(([lane, queued]) => [lane, firstBatch(queued)] as const);
  return new Map(batches.filter(([, batch]) => batch.length > 0));
}
