import type { Cleaning, Status } from './cleaning';
import { Refusal, type RefusalReason } from './refusal';

type CleaningEvent = 'request' | 'release' | 'accept' | 'start' | 'finish' | 'close' | 'cancel' | 'revive';

const WHILE_OPEN = {
  request: 'requested',
  release: 'unassigned',
  close: 'done',
  cancel: 'cancelled',
} as const;

const TRANSITIONS: Record<Status, Partial<Record<CleaningEvent, Status>>> = {
  unassigned: WHILE_OPEN,
  requested: { ...WHILE_OPEN, accept: 'accepted' },
  accepted: { ...WHILE_OPEN, start: 'in_progress' },
  in_progress: { ...WHILE_OPEN, finish: 'done' },
  done: {},
  cancelled: { revive: 'unassigned', close: 'done' },
};

export const NOBODY = { managerId: null, managerName: null, requestedTo: null } as const;

export const NO_SECOND = { secondId: null, secondName: null, secondFee: null, secondAskedAt: null } as const;

const UNCONFIRMED = { acceptedAt: null, onMyWayAt: null, startedAt: null } as const;

export const REFUSAL_IN: Record<Status, RefusalReason> = {
  unassigned: 'not_accepted',
  requested: 'not_accepted',
  accepted: 'not_started',
  in_progress: 'already_started',
  done: 'already_done',
  cancelled: 'cancelled',
};

/** The only way a cleaning changes status. It ends the request to anyone who was asked as well. */
export function transition(cleaning: Cleaning, event: CleaningEvent, changes: Partial<Cleaning> = {}): void {
  const status = TRANSITIONS[cleaning.status][event];
  if (!status) throw new Refusal(REFUSAL_IN[cleaning.status]);
  const unassignedReason = status === 'unassigned' ? 'waiting' : null;
  const isAsking = status === 'unassigned' || status === 'requested';
  const cleared = { ...NO_SECOND, expectedId: null, unreached: false, trouble: null, cancelReason: null };
  Object.assign(cleaning, cleared, isAsking && UNCONFIRMED, { unassignedReason, ...changes, status });
}
