import type { CallableInput } from '@domain/callables';
import type { Cleaning } from '@domain/cleaning';
import type { PhotoTarget } from '@domain/photo';
import type { Clock } from '@domain/ports';
import { Refusal } from '@domain/refusal';
import type { RunStep } from '@domain/run';
import type { Draft } from '@/api/chat';
import type { PhotoFiles } from '@/features/photos/photoFiles';
import type { TextStorage } from './shelf';
import { itemsOf, type QueueItem, type QueueState } from './state';

/** Each call rejects with a `Refusal` when the server said no, and with anything else when it may not have heard. */
export interface Transport {
  recordSteps(cleaning: Cleaning, steps: RunStep[]): Promise<unknown>;
  uploadPhoto(photo: CallableInput<'uploadPhoto'>): Promise<unknown>;
  postMessage(threadId: string, draft: Draft): Promise<unknown>;
  markSeen(seen: CallableInput<'markSeen'>): Promise<unknown>;
}

export interface QueueParts {
  storage: TextStorage;
  files: Pick<PhotoFiles, 'read' | 'remove'>;
  transport: Transport;
  clock: Clock;
  newId(): string;
  /** Called when a save fails. The queue is still in memory, so work goes on. */
  onStorageFull(): void;
}

/** Sends one lane's batch. `current` gives the queue as it is by then. */
export async function transmit(
  { files, transport, clock }: QueueParts,
  batch: QueueItem[],
  current: () => QueueState,
): Promise<unknown> {
  async function upload(photoId: string, target: PhotoTarget): Promise<unknown> {
    const base64 = await files.read(photoId);
    if (base64 === null) throw new Refusal('photo_missing');
    return transport.uploadPhoto({ photoId, target, base64 });
  }

  const [item] = batch;
  switch (item?.type) {
    case 'step': {
      const local = current().runs.find(({ cleaning }) => cleaning.id === item.cleaningId);
      if (!local) throw new Refusal('not_started');
      return transport.recordSteps(
        local.cleaning,
        itemsOf(batch, 'step').map(({ step }) => step),
      );
    }
    case 'upload':
      return upload(item.id, { kind: item.kind, cleaningId: item.cleaningId, date: item.date });
    case 'seen':
      return transport.markSeen({
        cleaningId: item.cleaningId,
        revision: item.revision,
        ago: Math.max(0, clock.now() - item.at),
      });
    case 'message': {
      const { id, threadId, draft, at } = item;
      if (draft.photoId) await upload(draft.photoId, { kind: 'chat', threadId });
      const isDiscarded = !current().items.some((other) => other.id === id);
      return isDiscarded || transport.postMessage(threadId, { ...draft, writtenAt: at });
    }
  }
}
