import { isOwedPush, previewOf, readMarkId } from '@domain/chat';
import { createNotice, type Recipient } from '@domain/notices/outbox';
import { read, readMany, readVersioned, table } from '../data/collections';
import { retryLostRaces } from '../data/races';
import { commitWithNotices } from '../notices/outbox';
import type { Work } from '../services';

/** Puts a message in its thread's preview, and tells the other members. Triggers may repeat and come in any order. */
export function followMessage(work: Work, threadId: string, messageId: string): Promise<void> {
  const { db, clock } = work;
  const entryId = `${threadId}_${messageId}_message`;
  return retryLostRaces(async () => {
    const [stored, snapshot, entry] = await Promise.all([
      readVersioned(db, 'threads', threadId),
      table(db, 'messages', threadId).doc(messageId).get(),
      read(db, 'outbox', entryId),
    ]);
    const message = snapshot.data();
    if (!stored || !message || entry) return;

    const { value: thread, ref, version } = stored;
    const { memberIds, placeName, cleaningId } = thread;
    const { senderId, senderName, sentAt } = message;
    const [hostId = null] = memberIds;
    const marks = await readMany(
      db,
      'readMarks',
      memberIds.map((userId) => readMarkId(threadId, userId)),
    );
    const now = clock.now();
    const owedIds = memberIds.filter((userId) =>
      isOwedPush(thread, message, userId, marks.get(readMarkId(threadId, userId))?.value, now),
    );

    const subject = {
      type: 'message',
      hostId,
      placeName,
      threadId,
      cleaningId,
      person: { id: senderId, name: senderName },
      sentAt,
    } as const;
    const recipients = owedIds.map((userId): Recipient => ({
      userId,
      role: userId === hostId ? 'host' : 'manager',
      kind: 'message',
    }));
    const changes = {
      told: { ...thread.told, ...Object.fromEntries(owedIds.map((userId) => [userId, { sentAt, at: now }])) },
      ...(sentAt >= (thread.lastMessage?.sentAt ?? 0) && {
        lastMessage: previewOf(thread, message),
        activeAt: sentAt,
      }),
    };
    await commitWithNotices(
      work,
      owedIds.length > 0 ? [createNotice(entryId, subject, recipients, now)] : [],
      [(batch) => batch.update(ref, changes, { lastUpdateTime: version })],
    );
  });
}
