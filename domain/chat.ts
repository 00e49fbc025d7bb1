import { z } from 'zod';
import type { Cleaning } from './cleaning';
import { requiredText } from './fields';
import { present, unique } from './lists';
import type { Schedule } from './schedule';
import { databaseTime, reference } from './stored';
import type { Day, Instant } from './time';

export const messageText = requiredText(2000);

/** The part of a thread that follows from the schedule. */
export interface ThreadHead {
  id: string;
  accommodationId: string;
  cleaningId: string | null;
  placeName: string;
  date: Day | null;
  memberIds: string[];
}

export interface Thread extends ThreadHead {
  /** Absent until someone writes. */
  lastMessage?: Pick<Message, 'senderId' | 'text' | 'sentAt'>;
  /** When it got a manager or a message. A thread without it is not listed. */
  activeAt?: Instant;
}

export const messageSchema = z.object({
  id: reference,
  senderId: reference,
  senderName: z.string(),
  text: z.string().nullable(),
  photoId: reference.nullable(),
  sentAt: databaseTime,
});
export type Message = z.output<typeof messageSchema>;

export function placeThread({ place, teamIds }: Schedule): ThreadHead {
  return {
    id: place.id,
    accommodationId: place.id,
    cleaningId: null,
    placeName: place.name,
    date: null,
    memberIds: unique([place.hostId, ...teamIds]),
  };
}

export const cleaningThread = (cleaning: Cleaning): ThreadHead => ({
  id: cleaningThreadId(cleaning),
  accommodationId: cleaning.accommodationId,
  cleaningId: cleaning.id,
  placeName: cleaning.placeName ?? '',
  date: cleaning.date,
  memberIds: unique(present([cleaning.hostId, cleaning.managerId])),
});

/** Clients choose the ids of places and manual cleanings; the underscore keeps either from naming the other's thread. */
export const cleaningThreadId = ({ accommodationId, id }: Cleaning): string => `${accommodationId}_${id}`;
