import type { PhotoTarget } from '@domain/photo';
import { Refusal, type RefusalReason } from '@domain/refusal';
import { postMessage } from '@/api/chat';
import { recordRun, runSource } from '@/api/cleanings';
import { uploadPhoto } from '@/api/photos';
import { photoFiles } from '@/features/photos/files';
import { publish } from '@/store/live';
import {
  changeQueue,
  dropItems,
  type LocalRun,
  markItems,
  type QueuedMessage,
  type QueuedStep,
  type QueueItem,
  stepsOf,
  useQueue,
} from './queue';

/** The cleaning is no longer the one that the manager set out to do. */
const INTERRUPTIONS: RefusalReason[] = [
  'cancelled',
  'moved',
  'reassigned',
  'request_expired',
  'not_accepted',
];

async function upload(photoId: string, target: PhotoTarget): Promise<void> {
  const base64 = await photoFiles.read(photoId);
  if (base64 === null) throw new Refusal('photo_missing');
  await uploadPhoto({ photoId, target, base64 });
}

async function sendMessage({ threadId, draft }: QueuedMessage): Promise<void> {
  if (draft.photoId) await upload(draft.photoId, { kind: 'chat', threadId });
  await postMessage(threadId, draft);
}

async function sendSteps({ cleaning }: LocalRun, queued: QueuedStep[]): Promise<void> {
  const target = { cleaningId: cleaning.id, date: cleaning.date };
  const steps = queued.map(({ step }) => step);
  for (const { action } of steps) {
    if (action.type === 'photo') await upload(action.photoId, { kind: action.kind, ...target });
  }
  // The reply is shown before the steps leave the queue, or they would blink out until the listener caught up.
  publish(runSource(cleaning), await recordRun({ ...target, steps }));
}

function interrupt(first: QueuedStep, reason: RefusalReason): void {
  const isIt = (run: LocalRun): boolean => run.cleaning.id === first.cleaningId;
  changeQueue(({ items, runs, interrupted }) => ({
    items: items.filter((item) => item.type !== 'step' || item.cleaningId !== first.cleaningId),
    runs: runs.filter((run) => !isIt(run)),
    interrupted: [...interrupted, ...runs.filter(isIt).map((run) => ({ ...run, id: first.id, reason }))],
  }));
}

/** Sends one batch and records the server's answer. It rejects when there was none. */
export async function transmit(batch: QueueItem[]): Promise<void> {
  const [head] = batch;
  if (!head) return;
  try {
    if (head.type === 'message') {
      await sendMessage(head);
    } else {
      const run = useQueue.getState().runs.find(({ cleaning }) => cleaning.id === head.cleaningId);
      if (!run) throw new Refusal('not_started');
      await sendSteps(run, stepsOf(batch, head.cleaningId));
    }
    dropItems(batch.map(({ id }) => id));
  } catch (error) {
    // A token that could not be refreshed in a weak signal reads as being signed out.
    if (!(error instanceof Refusal) || error.reason === 'signed_out') throw error;
    if (head.type === 'step' && INTERRUPTIONS.includes(error.reason)) interrupt(head, error.reason);
    // Halving finds the step that was refused.
    else if (batch.length > 1) await transmit(batch.slice(0, batch.length / 2));
    else markItems([head.id], { refusal: error.reason });
  }
}
