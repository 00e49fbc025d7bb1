import type { Cleaning, Status } from './cleaning';
import { Refusal, type RefusalReason } from './refusal';

export type CleaningEvent =
  'request' | 'release' | 'accept' | 'start' | 'finish' | 'cancel' | 'revive' | 'abandon';

const TRANSITIONS: Record<Status, Partial<Record<CleaningEvent, Status>>> = {
  unassigned: { request: 'requested', cancel: 'cancelled' },
  requested: { request: 'requested', release: 'unassigned', accept: 'accepted', cancel: 'cancelled' },
  accepted: { request: 'requested', release: 'unassigned', start: 'in_progress', cancel: 'cancelled' },
  // A run is abandoned only when its manager deletes their account.
  in_progress: { finish: 'done', abandon: 'unassigned' },
  done: {},
  cancelled: { revive: 'unassigned' },
};

export const REFUSAL_IN: Record<Status, RefusalReason> = {
  unassigned: 'not_accepted',
  requested: 'not_accepted',
  accepted: 'not_started',
  in_progress: 'already_started',
  done: 'already_done',
  cancelled: 'cancelled',
};

/** The only way a cleaning changes status. */
export function transition(cleaning: Cleaning, event: CleaningEvent, changes: Partial<Cleaning> = {}): void {
  const status = TRANSITIONS[cleaning.status][event];
  if (!status) throw new Refusal(REFUSAL_IN[cleaning.status]);
  const unassignedReason = status === 'unassigned' ? 'waiting' : null;
  Object.assign(cleaning, { unassignedReason, cancelReason: null, ...changes, status });
}
