import { z } from 'zod';
import { because, day, id, optionalText, timeOfDay } from './fields';
import type { Slot } from './place';
import type { Day, Instant, TimeOfDay } from './time';

export const DEFAULT_WINDOW = { windowStart: '11:00', windowEnd: '15:00' } as const;

const NOT_STARTED = ['unassigned', 'requested', 'accepted'] as const;
export const OPEN = [...NOT_STARTED, 'in_progress'] as const;
export type Status = (typeof OPEN)[number] | 'done' | 'cancelled';

export const NEEDS_HOST = ['no_manager', 'declined', 'timed_out'] as const;
export type UnassignedReason = (typeof NEEDS_HOST)[number] | 'waiting';

export type CancelReason = 'host' | 'stay_gone' | 'unlinked' | 'archived' | 'host_left';

export interface Decline {
  managerId: string;
  date: Day;
  how: 'declined' | 'timed_out';
}

export interface Cleaning {
  id: string;
  accommodationId: string;
  bookingId: string | null;
  source: 'booking' | 'manual';
  date: Day;
  windowStart: TimeOfDay;
  windowEnd: TimeOfDay;
  note: string;
  fee: number;
  status: Status;
  unassignedReason: UnassignedReason | null;
  cancelReason: CancelReason | null;
  /** Whether it has stopped waiting behind an earlier cleaning. */
  hadTurn: boolean;
  declines: Decline[];
  /** Null on a request to a manager whom the host picked for this cleaning. */
  requestedTo: Slot | null;
  /** When it was put on its date: made, moved or brought back. */
  scheduledAt: Instant;
  requestedAt: Instant | null;
  startedAt: Instant | null;
  finishedAt: Instant | null;
  region: string;
  // Names are copied here so that a list needs no other read. A purge sets a person's id and names to null.
  placeName: string | null;
  hostId: string | null;
  hostName: string | null;
  managerId: string | null;
  managerName: string | null;
}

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
