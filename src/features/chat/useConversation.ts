import { inWrittenOrder, type Message, type Thread } from '@domain/chat';
import { messagesSource } from '@/api/chat';
import { useQueue } from '@/features/queue';
import { itemsOf, type Queued } from '@/features/queue/state';
import { type Paged, usePaged } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { useReadMark } from './useReadMark';

export interface Line extends Message {
  /** Set until the server has it. */
  queued?: Queued<'message'>;
}

/** The user's messages to a thread that the server has yet to get, oldest first. */
export function useUnsentLines(threadId: string): Line[] {
  const { user } = useMember();
  return useQueue(({ items }) => itemsOf(items, 'message'))
    .filter((queued) => queued.threadId === threadId)
    .map((queued) => ({
      ...queued.draft,
      senderId: user.id,
      senderName: user.displayName,
      sentAt: queued.at,
      writtenAt: queued.at,
      queued,
    }));
}

/** A thread's messages with the user's unsent ones, newest first. */
export function useConversation(thread: Thread): Paged<Line> {
  const { user } = useMember();
  const sent = usePaged((max) => messagesSource(thread, user.id, max));
  // A thread that nobody has written in is known to be empty, offline too.
  const known = sent.data ?? (thread.lastMessage ? undefined : []);
  const unsent = useUnsentLines(thread.id).filter((line) => !known?.some(({ id }) => id === line.id));
  useReadMark(thread.id, sent.data && (sent.data[0]?.sentAt ?? 0));
  return {
    ...sent,
    data:
      known || unsent.length > 0
        ? inWrittenOrder<Line>([...[...(known ?? [])].reverse(), ...unsent]).reverse()
        : undefined,
  };
}
