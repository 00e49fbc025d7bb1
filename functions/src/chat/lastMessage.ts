import { FieldValue, type Timestamp } from 'firebase-admin/firestore';
import type { Message } from '@domain/chat';
import { readVersioned, table } from '../data/collections';
import { retryLostRaces } from '../data/races';
import type { Services } from '../services';

type StoredMessage = Omit<Message, 'sentAt'> & { sentAt: Timestamp };

/** Copies a thread's newest message to it for the chat list. It reads the thread afresh, so order does not matter. */
export function noteLastMessage({ db }: Services, threadId: string): Promise<void> {
  return retryLostRaces(async () => {
    const thread = await readVersioned(db, 'threads', threadId);
    if (!thread) return;
    const ref = table(db, 'threads').doc(threadId);
    const { docs } = await ref.collection('messages').orderBy('sentAt', 'desc').limit(1).get();
    const newest = docs[0]?.data() as StoredMessage | undefined;
    const sentAt = newest?.sentAt.toMillis();
    const changes = newest
      ? { lastMessage: { senderId: newest.senderId, text: newest.text, sentAt }, activeAt: sentAt }
      : { lastMessage: FieldValue.delete() };
    await ref.update(changes, { lastUpdateTime: thread.version });
  });
}
