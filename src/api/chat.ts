import { serverTimestamp } from 'firebase/firestore';
import { type Message, type ReadMark, readMarkId, type Span, spansOf, type Thread } from '@domain/chat';
import { collectionPath } from '@domain/documents';
import { Refusal } from '@domain/refusal';
import type { Source } from '@/store/live';
import { currentUser } from '@/store/session';
import { documentSource, type Filter, joinSources, listSource, mapSource, ref, write } from './firestore';
import { problemOf } from './problems';

export const threadSource = (threadId: string): Source<Thread | null> => documentSource('threads', threadId);

export const placeThreadsSource = (userId: string, max: number): Source<Thread[]> =>
  listSource('threads', {
    filters: [
      ['memberIds', 'array-contains', userId],
      ['cleaningId', '==', null],
    ],
    order: ['placeName'],
    max,
  });

/** The threads in which someone has written, the latest first. */
export const activeThreadsSource = (userId: string, max: number): Source<Thread[]> =>
  listSource('threads', {
    filters: [['memberIds', 'array-contains', userId]],
    order: ['activeAt', 'desc'],
    max,
  });

/** A mark is never later than its thread's last message, so these cover as many of the active threads. */
export const readMarksSource = (userId: string, max: number): Source<ReadMark[]> =>
  listSource('readMarks', { filters: [['userId', '==', userId]], order: ['readAt', 'desc'], max });

export const readMarkSource = (threadId: string, userId: string): Source<ReadMark | null> =>
  documentSource('readMarks', readMarkId(threadId, userId));

/** What a member may read of a thread, newest first. */
export function messagesSource(thread: Thread, userId: string, max: number): Source<Message[]> {
  const within = ({ from, to }: Span): Filter[] => [
    ['sentAt', '>=', new Date(from)],
    ...(to === null ? [] : [['sentAt', '<', new Date(to)] satisfies Filter]),
  ];
  const parts = spansOf(thread, userId).map((span) =>
    listSource('messages', { parentId: thread.id, filters: within(span), order: ['sentAt', 'desc'], max }),
  );
  return mapSource(joinSources(parts), (messages) => messages.slice(0, max));
}

export type Draft = Pick<Message, 'id' | 'text' | 'photoId' | 'writtenAt'>;

/** It first looks whether an earlier attempt got through. */
export async function postMessage(threadId: string, draft: Draft): Promise<void> {
  const { id: senderId, displayName: senderName } = currentUser();
  const target = ref(collectionPath('messages', threadId), draft.id);
  try {
    await write(async (transaction) => {
      if (!(await transaction.get(target)).exists())
        transaction.set(target, { ...draft, senderId, senderName, sentAt: serverTimestamp() });
    });
  } catch (error) {
    throw problemOf(error) === 'not_yours' ? new Refusal('left_thread') : error;
  }
}

export function saveReadMark(mark: Omit<ReadMark, 'id'>): Promise<void> {
  const id = readMarkId(mark.threadId, mark.userId);
  return write((transaction) => transaction.set(ref('readMarks', id), { id, ...mark }));
}
