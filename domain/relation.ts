import { z } from 'zod';
import { day } from './fields';
import { unique } from './lists';
import { orNull, reference } from './stored';
import type { Day } from './time';

/** What has passed between one host and one manager. */
export const relationSchema = z.object({
  id: reference,
  hostId: reference,
  hostName: z.string(),
  managerId: reference,
  /** Whether she has ever accepted a cleaning of theirs. */
  accepted: z.boolean().default(false),
  finished: z.boolean().default(false),
  /** Whether she has stopped working with them. */
  stopped: z.boolean().default(false),
  /** The pushes that they have caused her on one day, until she first accepts. */
  pushes: orNull(z.object({ day, keys: z.array(z.string()) })),
});
export type Relation = z.output<typeof relationSchema>;

export const relationId = (hostId: string, managerId: string): string => `${hostId}_${managerId}`;

const STRANGERS_PUSHES = 5;

/** The day's count with this push in it, or null if it is one too many. A push tried again counts once. */
export function countPush({ pushes }: Relation, key: string, today: Day): Relation['pushes'] {
  const keys = unique([...(pushes?.day === today ? pushes.keys : []), key]);
  return keys.length > STRANGERS_PUSHES ? null : { day: today, keys };
}
