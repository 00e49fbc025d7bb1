import { z } from 'zod';
import { day, id, optionalText, timeOfDay, WINDOW_IN_ORDER } from './fields';
import { present } from './lists';
import { SLOTS } from './place';
import { instant, orNull, reference } from './stored';
import { type Instant, instantOf } from './time';

const NOT_STARTED = ['unassigned', 'requested', 'accepted'] as const;
export const OPEN = [...NOT_STARTED, 'in_progress'] as const;
const STATUSES = [...OPEN, 'done', 'cancelled'] as const;
export type Status = (typeof STATUSES)[number];

const NEEDS_HOST = ['no_manager', 'declined', 'timed_out', 'day_off'] as const;

const CANCEL_REASONS = ['host', 'stay_gone', 'unlinked', 'archived', 'host_left'] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

const WATCH_STEPS = ['unanswered', 'window_open', 'nudge', 'no_start', 'overdue'] as const;
export type WatchStep = (typeof WATCH_STEPS)[number];

/** Why a cleaning needs its host while there is still time. */
export const TROUBLES = ['no_start', 'unanswered', 'unassigned'] as const;

const decline = z.object({ managerId: reference, date: day, how: z.enum(['declined', 'timed_out']) });
export type Decline = z.output<typeof decline>;

export const cleaningSchema = z.object({
  id: reference,
  accommodationId: reference,
  bookingId: reference.nullable(),
  source: z.enum(['booking', 'manual']),
  date: day,
  windowStart: timeOfDay,
  windowEnd: timeOfDay,
  note: z.string(),
  fee: z.int(),
  status: z.enum(STATUSES),
  unassignedReason: z.enum([...NEEDS_HOST, 'waiting']).nullable(),
  cancelReason: z.enum(CANCEL_REASONS).nullable(),
  /** Whether it has stopped waiting behind an earlier cleaning. */
  hadTurn: z.boolean(),
  declines: z.array(decline),
  /** Null on a request to a manager whom the host picked for this cleaning. */
  requestedTo: z.enum(SLOTS).nullable(),
  /** When it got its date and window: made, moved, edited or brought back. */
  scheduledAt: instant,
  requestedAt: instant.nullable(),
  startedAt: instant.nullable(),
  finishedAt: instant.nullable(),
  acceptedAt: orNull(instant),
  onMyWayAt: orNull(instant),
  /** Everyone who has ever accepted it, and so may hold a run of it on their phone. */
  acceptedIds: z.array(reference).default([]),
  /** Those whom the host took off it on this date. */
  takenOffIds: z.array(reference).default([]),
  /** Who will be asked when its turn comes, and may answer ahead. */
  expectedId: orNull(reference),
  // The manager who is asked as well. The first to accept has it.
  secondId: orNull(reference),
  secondName: orNull(z.string()),
  secondFee: orNull(z.int()),
  secondAskedAt: orNull(instant),
  /** When the present round of asking began. */
  watchedSince: instant.default(0),
  /** When each step of the watch that has been taken fell due. */
  steps: z.partialRecord(z.enum(WATCH_STEPS), instant).default({}),
  /** Whether the request's push got to no phone of its manager. */
  unreached: z.boolean().default(false),
  /** Whether the host has been given cause to worry, and so is owed word of an acceptance. */
  hostAlerted: z.boolean().default(false),
  trouble: orNull(z.enum([...TROUBLES, 'overdue'])),
  /** Whether the next guest arrives on its date. */
  guestArrives: z.boolean().default(false),
  /** Whether the host set its window, which then does not follow the place's. */
  ownWindow: z.boolean().default(false),
  closedByHost: z.boolean().default(false),
  /** The supplies that were short and the items that were not done. */
  findings: z
    .object({ missing: z.array(z.string()), notDone: z.array(z.string()) })
    .nullable()
    .default(null),
  /** Counts its changes, so that a notice can be placed before or after what someone saw. */
  revision: z.int().default(0),
  region: z.string(),
  // Names are copied here so that a list needs no other read. A purge sets a person's id and names to null.
  placeName: z.string().nullable(),
  hostId: reference.nullable(),
  hostName: z.string().nullable(),
  managerId: reference.nullable(),
  managerName: z.string().nullable(),
});
export type Cleaning = z.output<typeof cleaningSchema>;

export const MAX_DAYS_AHEAD = 730;
export const MAX_HAND_ADDED = 400;

export const cleaningForm = z
  .object({
    id,
    accommodationId: id,
    date: day,
    windowStart: timeOfDay,
    windowEnd: timeOfDay,
    note: optionalText(500),
  })
  .refine(...WINDOW_IN_ORDER);

type HasStatus = Pick<Cleaning, 'status'>;

export const isNotStarted = ({ status }: HasStatus): boolean => NOT_STARTED.some((value) => value === status);

export const isOpen = ({ status }: HasStatus): boolean => OPEN.some((value) => value === status);

/** Accepted by its manager and not finished. */
export const isConfirmed = ({ status }: HasStatus): boolean =>
  status === 'accepted' || status === 'in_progress';

export const needsHost = ({ unassignedReason }: Cleaning): boolean =>
  NEEDS_HOST.some((value) => value === unassignedReason);

type Timing = Pick<Cleaning, 'date' | 'windowStart' | 'windowEnd'>;

export const opensAt = ({ date, windowStart }: Timing): Instant => instantOf(date, windowStart);

export const closesAt = ({ date, windowEnd }: Timing): Instant => instantOf(date, windowEnd);

export const hasSameWindow = (a: Timing, b: Timing): boolean =>
  a.windowStart === b.windowStart && a.windowEnd === b.windowEnd;

export const isOverdue = (cleaning: Cleaning, now: Instant): boolean =>
  isOpen(cleaning) && now >= closesAt(cleaning);

/** A run is its manager's until the window ends. After that the host can take over. */
export const isInHostsHands = (cleaning: Cleaning, now: Instant): boolean =>
  isNotStarted(cleaning) || isOverdue(cleaning, now);

type Asking = Pick<Cleaning, 'status' | 'managerId' | 'requestedAt' | 'secondId' | 'secondAskedAt'>;

/** When the request that this manager has yet to answer was made, or null if there is none. */
export function askedAt(cleaning: Asking, managerId: string): Instant | null {
  if (cleaning.secondId === managerId) return cleaning.secondAskedAt;
  return cleaning.status === 'requested' && cleaning.managerId === managerId ? cleaning.requestedAt : null;
}

export const managersOf = ({ managerId, secondId }: Asking): string[] => present([managerId, secondId]);

export const byStartTime = (a: Cleaning, b: Cleaning): number =>
  `${a.date} ${a.windowStart} ${a.id}` < `${b.date} ${b.windowStart} ${b.id}` ? -1 : 1;

/** By date, with those whose next guest arrives that day first. */
export const byUrgency = (a: Cleaning, b: Cleaning): number =>
  (a.date === b.date && Number(b.guestArrives) - Number(a.guestArrives)) || byStartTime(a, b);
