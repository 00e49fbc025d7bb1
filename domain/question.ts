import { z } from 'zod';
import { day } from './fields';
import { reference } from './stored';
import type { Day } from './time';

/** What sync could not tell from a feed. */
export const SYNC_DOUBTS = ['joined_stays', 'guest_arrived'] as const;
export type SyncDoubt = (typeof SYNC_DOUBTS)[number];

/** Something that only the host can settle. It stays on their Home until they do. */
export const questionSchema = z.object({
  id: reference,
  hostId: reference,
  accommodationId: reference,
  placeName: z.string(),
  kind: z.enum([...SYNC_DOUBTS, 'change_code', 'offered_run']),
  date: day,
  /** The last day on which it is worth asking. */
  until: day,
});
export type HostQuestion = z.output<typeof questionSchema>;

export const LAST_DAY = '9999-12-31';

/** A place has one question about each date, and one about its door code. */
export const questionId = (accommodationId: string, about: Day | 'code'): string =>
  `${accommodationId}_${about}`;
