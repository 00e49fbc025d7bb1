import { groupBy } from '@domain/lists';
import { MAX_STEPS_PER_CALL } from '@domain/run';
import { photoIn, type QueueItem } from './state';

/** Items of one lane go in order. Lanes go side by side, so that no photo's bytes hold up a start or a line of chat. */
export function laneOf(item: QueueItem): string {
  return item.type === 'message'
    ? `${item.threadId}/${item.draft.photoId ? 'photos' : 'text'}`
    : `${item.cleaningId}/${item.type}`;
}

function firstBatch(lane: QueueItem[], unannounced: (string | null)[]): QueueItem[] {
  // Other items pass one that was refused. Steps cannot, because they build on each other.
  if (lane[0]?.type !== 'step')
    return lane.filter(({ id, refusal }) => !refusal && !unannounced.includes(id)).slice(0, 1);
  const refused = lane.findIndex(({ refusal }) => refusal);
  return lane.slice(0, Math.min(MAX_STEPS_PER_CALL, refused < 0 ? Infinity : refused));
}

/** What each lane sends next. A photo's bytes wait until the server has its step. */
export function nextBatches(items: QueueItem[]): [lane: string, batch: QueueItem[]][] {
  const unannounced = items.map(photoIn);
  return [...groupBy(items, laneOf)].flatMap(([lane, queued]) => {
    const batch = firstBatch(queued, unannounced);
    return batch.length > 0 ? [[lane, batch]] : [];
  });
}
