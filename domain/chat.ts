import { z } from 'zod';
import type { Cleaning } from './cleaning';
import { day, requiredText } from './fields';
import { present, unique } from './lists';
import type { Schedule } from './schedule';
import { databaseTime, instant, reference } from './stored';
import { type Instant, MINUTE } from './time';

export const messageText = requiredText(2000);

export const messageSchema = z.object({
  id: reference,
  senderId: reference,
  senderName: z.string(),
  text: z.string().nullable(),
  photoId: reference.nullable(),
  sentAt: databaseTime,
  /** By the sender's clock. A photo can be sent after lines that were written later. */
  writtenAt: instant.optional(),
});
export type Message = z.output<typeof messageSchema>;

/** The part of a thread that follows from the schedule. */
export const threadHeadSchema = z.object({
  id: reference,
  accommodationId: reference,
  cleaningId: reference.nullable(),
  placeName: z.string(),
  date: day.nullable(),
  cancelled: z.boolean().default(false),
  /** The host comes first. */
  memberIds: z.array(reference),
});
export type ThreadHead = z.output<typeof threadHeadSchema>;

const span = z.object({ from: instant, to: instant.nullable() });
export type Span = z.output<typeof span>;

export const threadSchema = threadHeadSchema.extend({
  /** When each manager has been a member, the latest first, on the database's clock. The security rules read this. */
  spans: z.record(z.string(), z.array(span)).default({}),
  /** Absent until someone writes. Its text is empty if a member may not read it. */
  lastMessage: messageSchema.pick({ senderId: true, senderName: true, text: true, sentAt: true }).optional(),
  /** When it last got a message. */
  activeAt: instant.optional(),
  /** For each member, the last message that they were pushed, and when. */
  told: z.record(z.string(), z.object({ sentAt: instant, at: instant })).default({}),
});
export type Thread = z.output<typeof threadSchema>;

export const readMarkSchema = z.object({
  id: reference,
  userId: reference,
  threadId: reference,
  /** When the newest message that the user has read was sent. */
  readAt: instant,
  /** Until when the room counts as open on their phone. */
  openUntil: instant,
});
export type ReadMark = z.output<typeof readMarkSchema>;

export const readMarkId = (threadId: string, userId: string): string => `${threadId}_${userId}`;

/** How long a room counts as open unless its phone says so again. */
export const OPEN_FOR = MINUTE;

export const ALWAYS: Span = { from: 0, to: null };

// The security rules cannot loop, and look at this many.
const MAX_SPANS = 3;

/** The times from which a member may read messages. The host reads them all. */
export function spansOf({ memberIds, spans }: Thread, userId: string): Span[] {
  if (!memberIds.includes(userId)) return [];
  return userId === memberIds[0] ? [ALWAYS] : (spans[userId] ?? []);
}

export const mayRead = (thread: Thread, userId: string, sentAt: Instant): boolean =>
  spansOf(thread, userId).some(({ from, to }) => from <= sentAt && sentAt < (to ?? Infinity));

/** A message as the thread itself may show it to all of its members. */
export const previewOf = (
  thread: Thread,
  { senderId, senderName, text, sentAt }: NonNullable<Thread['lastMessage']>,
): Thread['lastMessage'] => ({
  senderId,
  senderName,
  sentAt,
  text: thread.memberIds.every((userId) => mayRead(thread, userId, sentAt)) ? text : '',
});

/** A thread once its head has changed at `at`. A manager who joins reads only from then on. */
export function withHead(stored: Thread | undefined, head: ThreadHead, at: Instant): Thread {
  const spans = { ...stored?.spans };
  for (const managerId of unique([...Object.keys(spans), ...head.memberIds.slice(1)])) {
    const earlier = spans[managerId] ?? [];
    if (!head.memberIds.includes(managerId))
      spans[managerId] = earlier.map(({ from, to }) => ({ from, to: to ?? at }));
    else if (earlier[0]?.to !== null)
      spans[managerId] = [stored ? { from: at, to: null } : ALWAYS, ...earlier].slice(0, MAX_SPANS);
  }
  const thread = { told: {}, ...stored, ...head, spans };
  return thread.lastMessage ? { ...thread, lastMessage: previewOf(thread, thread.lastMessage) } : thread;
}

/** The thread's newest message, if this member may read it. */
export const latestFor = (thread: Thread, userId: string): Thread['lastMessage'] =>
  thread.lastMessage && mayRead(thread, userId, thread.lastMessage.sentAt) ? thread.lastMessage : undefined;

export function isUnread(thread: Thread, userId: string, mark: ReadMark | null | undefined): boolean {
  const latest = latestFor(thread, userId);
  return latest !== undefined && latest.senderId !== userId && latest.sentAt > (mark?.readAt ?? 0);
}

/** Messages within this time of a push that is still unread belong to its burst. */
const BURST = 5 * MINUTE;

export function isOwedPush(
  thread: Thread,
  { senderId, sentAt }: Message,
  userId: string,
  mark: ReadMark | undefined,
  now: Instant,
): boolean {
  const told = thread.told[userId];
  const isInBurst = told && now - told.at < BURST && (mark?.readAt ?? 0) < told.sentAt;
  return userId !== senderId && mayRead(thread, userId, sentAt) && !isInBurst;
}

/** Takes messages in the order sent, and moves each before those that its sender wrote later. */
export function inWrittenOrder<Line extends Message>(sent: Line[]): Line[] {
  const lines: Line[] = [];
  for (const line of sent) {
    let place = lines.length;
    for (let index = place - 1; index >= 0; index--) {
      const other = lines[index];
      if (other?.senderId !== line.senderId) continue;
      if ((other.writtenAt ?? 0) <= (line.writtenAt ?? Infinity)) break;
      place = index;
    }
    lines.splice(place, 0, line);
  }
  return lines;
}

export const placeThread = ({ place, teamIds }: Schedule): ThreadHead => ({
  id: place.id,
  accommodationId: place.id,
  cleaningId: null,
  placeName: place.name,
  date: null,
  cancelled: false,
  memberIds: unique([place.hostId, ...teamIds]),
});

export const cleaningThread = (cleaning: Cleaning): ThreadHead => ({
  id: cleaningThreadId(cleaning),
  accommodationId: cleaning.accommodationId,
  cleaningId: cleaning.id,
  placeName: cleaning.placeName ?? '',
  date: cleaning.date,
  cancelled: cleaning.status === 'cancelled',
  memberIds: unique(present([cleaning.hostId, cleaning.managerId])),
});

/** Clients choose the ids of places and manual cleanings; the underscore keeps either from naming the other's thread. */
export const cleaningThreadId = ({ accommodationId, id }: Cleaning): string => `${accommodationId}_${id}`;
