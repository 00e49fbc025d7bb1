import { randomUUID } from 'expo-crypto';
import type { Message } from '@domain/chat';
import { messagesSource } from '@/api/chat';
import { services } from '@/config/services';
import { changeQueue, type QueuedMessage, useQueue } from '@/features/offline/queue';
import { type Paged, usePaged } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';

export interface Line extends Message {
  /** Set until the server has it. */
  queued?: QueuedMessage;
}

export function queueMessage(threadId: string, content: { text: string } | { photoId: string }): void {
  const draft = { id: randomUUID(), text: null, photoId: null, ...content };
  changeQueue(({ items }) => ({
    items: [...items, { id: draft.id, type: 'message', threadId, draft, at: services().clock.now() }],
  }));
}

/** A thread's messages with the user's unsent ones, newest first. */
export function useConversation(threadId: string): Paged<Line> {
  const { user } = useMember();
  const sent = usePaged((max) => messagesSource(threadId, max));
  const unsent = useQueue((queue) => queue.items)
    .flatMap((item) => (item.type === 'message' && item.threadId === threadId ? [item] : []))
    .filter((item) => !sent.data?.some((message) => message.id === item.id))
    .map((queued) => ({
      ...queued.draft,
      senderId: user.id,
      senderName: user.displayName,
      sentAt: queued.at,
      queued,
    }))
    .reverse();
  return { ...sent, data: unsent.length > 0 ? [...unsent, ...(sent.data ?? [])] : sent.data };
}
