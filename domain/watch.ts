import { hasDeclined, nextCandidate } from './asking';
import { type Cleaning, isOverdue, needsHost, type WatchStep } from './cleaning';
import { watchDeadlines, widensAt } from './deadlines';
import type { Schedule } from './schedule';
import type { Instant } from './time';

/** The steps that have yet to be taken, with when each falls due. */
export function stepsAhead({ managers }: Schedule, cleaning: Cleaning): [WatchStep, Instant][] {
  const deadlines = watchDeadlines(cleaning, managers.get(cleaning.managerId ?? '')?.busyUntil ?? 0);
  return (Object.entries(deadlines) as [WatchStep, Instant][]).filter(([step]) => !(step in cleaning.steps));
}

/** Whom to ask as well about a request that is still open, and when. */
export function secondAhead(
  schedule: Schedule,
  cleaning: Cleaning,
): { managerId: string; at: Instant } | null {
  const { status, managerId, secondId, unreached, takenOffIds } = cleaning;
  const other = status === 'requested' && !secondId && nextCandidate(schedule, cleaning);
  if (!other || !managerId) return null;
  const canHear = !unreached && schedule.managers.get(managerId)?.hasDevice;
  // Someone whom the host has only just taken off is not asked in the same breath.
  return {
    managerId: other.managerId,
    at: widensAt(cleaning, canHear || takenOffIds.includes(other.managerId)),
  };
}

function troubleWith(cleaning: Cleaning, now: Instant): Cleaning['trouble'] {
  const { status, steps, acceptedIds } = cleaning;
  if (isOverdue(cleaning, now)) return 'overdue';
  if (needsHost(cleaning)) return 'unassigned';
  if (status === 'accepted') return steps.no_start ? 'no_start' : null;
  const wasHandedBack = acceptedIds.some((managerId) => hasDeclined(cleaning, managerId));
  return status === 'requested' && (steps.unanswered || steps.window_open || wasHandedBack)
    ? 'unanswered'
    : null;
}

/** Takes the steps that are due for an open cleaning. Each is taken once, and its notice follows from that. */
export function watch(schedule: Schedule, cleaning: Cleaning): void {
  const due = stepsAhead(schedule, cleaning).filter(([, at]) => at <= schedule.now);
  cleaning.steps = { ...cleaning.steps, ...Object.fromEntries(due) };
  cleaning.trouble = troubleWith(cleaning, schedule.now);
}
