import { FieldValue } from 'firebase-admin/firestore';
import { type Message, previewOf, readMarkId } from '@domain/chat';
import type { Cleaning } from '@domain/cleaning';
import { present } from '@domain/lists';
import type { Instant } from '@domain/time';
import { read, readAll, table } from '../data/collections';
import { passOver } from '../data/unreadable';
import { completed, type Upgrade } from './step';

/**
 * Format 1 did not record when a manager joined. Where nothing shows that there was another before her, she has
 * always been there. Otherwise she reads from the first sign of her.
 */
function joinedAt(
  managerId: string,
  memberIds: string[],
  cleanings: Cleaning[],
  messages: Message[],
  hadOthers: boolean,
): Instant {
  const lastByOther = messages.findLast(({ senderId }) => !memberIds.includes(senderId))?.sentAt;
  if (!hadOthers && lastByOther === undefined) return 0;
  const signs = [
    ...cleanings.filter((cleaning) => cleaning.managerId === managerId).map(({ requestedAt }) => requestedAt),
    ...messages.filter(({ senderId }) => senderId === managerId).map(({ sentAt }) => sentAt),
  ];
  return Math.min(
    (messages.at(-1)?.sentAt ?? 0) + 1,
    ...present(signs).filter((at) => at > (lastByOther ?? 0)),
  );
}

export const upgradeThread: Upgrade = async (old, { db, batch }) => {
  const thread = completed('threads', old, { lastMessage: undefined });
  const { id, accommodationId, cleaningId, memberIds } = thread;
  const [messages, own] = await Promise.all([
    readAll(table(db, 'messages', id).orderBy('sentAt')),
    cleaningId ? read(db, 'cleanings', cleaningId).catch(passOver) : undefined,
  ]);
  const newest = messages.at(-1);

  const atPlace = newest
    ? await readAll(table(db, 'cleanings').where('accommodationId', '==', accommodationId))
    : [];
  const cleanings = cleaningId ? present([own]) : atPlace;
  const teamIds = (newest && (await read(db, 'schedules', accommodationId))?.thread.memberIds) || [];
  const hadOthers =
    cleanings.some(({ declines }) => declines.some(({ managerId }) => !memberIds.includes(managerId))) ||
    atPlace.some(({ managerId }) => managerId && ![...memberIds, ...teamIds].includes(managerId));
  const spans = Object.fromEntries(
    memberIds
      .slice(1)
      .map((managerId) => [
        managerId,
        [{ from: joinedAt(managerId, memberIds, cleanings, messages, hadOthers), to: null }],
      ]),
  );

  // What was written before there were read marks does not become unread.
  for (const userId of newest ? memberIds : []) {
    const mark = {
      id: readMarkId(id, userId),
      userId,
      threadId: id,
      readAt: newest?.sentAt ?? 0,
      openUntil: 0,
    };
    batch.set(table(db, 'readMarks').doc(mark.id), mark);
  }
  return {
    spans,
    told: {},
    cancelled: own?.status === 'cancelled',
    lastMessage: newest ? previewOf({ ...thread, spans }, newest) : FieldValue.delete(),
    activeAt: newest?.sentAt ?? FieldValue.delete(),
  };
};
