import { runTransaction, serverTimestamp } from 'firebase/firestore';
import type { Message, Thread } from '@domain/chat';
import { collectionPath } from '@domain/documents';
import { Refusal } from '@domain/refusal';
import { services } from '@/config/services';
import type { Source } from '@/store/live';
import { currentUser } from '@/store/session';
import { documentSource, listSource, ref, withinPatience } from './firestore';
import { problemOf } from './problems';

export const threadSource = (threadId: string): Source<Thread | null> => documentSource('threads', threadId);

export const placeThreadsSource = (userId: string): Source<Thread[]> =>
  listSource('threads', {
    filters: [
      ['memberIds', 'array-contains', userId],
      ['cleaningId', '==', null],
    ],
  });

export const activeThreadsSource = (userId: string, max: number): Source<Thread[]> =>
  listSource('threads', {
    filters: [['memberIds', 'array-contains', userId]],
    order: ['activeAt', 'desc'],
    max,
  });

/** Newest first. */
export const messagesSource = (threadId: string, max: number): Source<Message[]> =>
  listSource('messages', { parentId: threadId, order: ['sentAt', 'desc'], max });

export type Draft = Pick<Message, 'id' | 'text' | 'photoId'>;

/** A transaction fails rather than waits when offline, and sees whether an earlier attempt got through. */
export async function postMessage(threadId: string, draft: Draft): Promise<void> {
  const { id: senderId, displayName: senderName } = currentUser();
  const target = ref(collectionPath('messages', threadId), draft.id);
  try {
    await withinPatience(
      runTransaction(
        services().firebase.db,
        async (transaction) => {
          if ((await transaction.get(target)).exists()) return;
          transaction.set(target, { ...draft, senderId, senderName, sentAt: serverTimestamp() });
        },
        { maxAttempts: 1 },
      ),
    );
  } catch (error) {
    throw problemOf(error) === 'not_yours' ? new Refusal('not_yours') : error;
  }
}
