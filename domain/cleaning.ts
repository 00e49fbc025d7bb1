import { z } from 'zod';
import { because, day, id, optionalText, timeOfDay } from './fields';
import { SLOTS } from './place';
import { instant, reference } from './stored';
import type { Day } from './time';

export const DEFAULT_WINDOW = { windowStart: '11:00', windowEnd: '15:00' } as const;

const NOT_STARTED = ['unassigned', 'requested', 'accepted'] as const;
export const OPEN = [...NOT_STARTED, 'in_progress'] as const;
const STATUSES = [...OPEN, 'done', 'cancelled'] as const;
export type Status = (typeof STATUSES)[number];

export const NEEDS_HOST = ['no_manager', 'declined', 'timed_out'] as const;

const CANCEL_REASONS = ['host', 'stay_gone', 'unlinked', 'archived', 'host_left'] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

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
  region: z.string(),
  // Names are copied here so that a list needs no other read. A purge sets a person's id and names to null.
  placeName: z.string().nullable(),
  hostId: reference.nullable(),
  hostName: z.string().nullable(),
  managerId: reference.nullable(),
  managerName: z.string().nullable(),
});
export type Cleaning = z.output<typeof cleaningSchema>;

export const cleaningForm = z
  .object({
    id,
    accommodationId: id,
    date: day,
    windowStart: timeOfDay,
    windowEnd: timeOfDay,
    note: optionalText(500),
  })
  .refine((form) => form.windowStart < form.windowEnd, { path: ['windowEnd'], ...because('window_order') });

type HasStatus = Pick<Cleaning, 'status'>;

export const isNotStarted = ({ status }: HasStatus): boolean => NOT_STARTED.some((value) => value === status);

export const isOpen = ({ status }: HasStatus): boolean => OPEN.some((value) => value === status);

/** Accepted by its manager and not finished. */
export const isConfirmed = ({ status }: HasStatus): boolean =>
  status === 'accepted' || status === 'in_progress';

export const needsHost = ({ unassignedReason }: Cleaning): boolean =>
  NEEDS_HOST.some((value) => value === unassignedReason);

export const isOverdue = (cleaning: Cleaning, today: Day): boolean =>
  isOpen(cleaning) && cleaning.date < today;

export const byStartTime = (a: Cleaning, b: Cleaning): number =>
  `${a.date} ${a.windowStart} ${a.id}` < `${b.date} ${b.windowStart} ${b.id}` ? -1 : 1;
