import type { Role } from '../account';
import { nameOf } from '../asking';
import {
  askedAt,
  type Cleaning,
  closesAt,
  type Decline,
  hasSameWindow,
  isOpen,
  managersOf,
  needsHost,
  type WatchStep,
} from '../cleaning';
import type { Schedule } from '../schedule';
import { isAlert, type NoticeKind } from './kinds';
import { createNotice, type Notice, type Recipient } from './outbox';
import { cameAfter } from './reminders';
import { type Subject, subjectOf } from './subject';

interface CleaningChange {
  schedule: Schedule;
  /** Undefined for a cleaning that is new or has come back. */
  before: Cleaning | undefined;
  after: Cleaning;
  actorId: string | null;
}

const isStuck = (cleaning: Cleaning | undefined): boolean =>
  cleaning !== undefined && needsHost(cleaning) && cleaning.hadTurn;

const tookStep = ({ before, after }: CleaningChange, step: WatchStep): boolean =>
  step in after.steps && after.steps[step] !== before?.steps[step];

const newDecline = ({ before, after }: CleaningChange): Decline | undefined =>
  before && after.declines[before.declines.length];

const isNewlyAccepted = ({ before, after }: CleaningChange): boolean =>
  after.status === 'accepted' && (before?.status !== 'accepted' || before.managerId !== after.managerId);

function backingOut(change: CleaningChange): NoticeKind | null {
  const { schedule, before } = change;
  if (before?.managerId && !schedule.managers.has(before.managerId)) return 'manager_left';
  const decline = before?.status === 'accepted' && newDecline(change);
  if (!decline) return null;
  return decline.managerId === before.managerId ? 'handed_back' : 'backup_declined';
}

function hostNews(change: CleaningChange): NoticeKind | null {
  const { before, after, actorId } = change;
  if (after.status === 'cancelled') return before && after.cancelReason === 'stay_gone' ? 'cancelled' : null;
  if (after.status === 'done') return actorId === after.hostId ? null : 'finished';
  if (after.status === 'in_progress' && before?.status !== 'in_progress' && !tookStep(change, 'overdue'))
    return 'started';
  if (isNewlyAccepted(change)) return after.hostAlerted ? 'covered' : null;

  const isMoved = before !== undefined && before.date !== after.date;
  if ((!before || isMoved) && cameAfter('day_before', after)) return 'short_notice';
  if (isMoved && actorId !== after.hostId) return 'moved';
  return (
    backingOut(change) ??
    (['overdue', 'no_start', 'window_open', 'unanswered'] as const).find((step) => tookStep(change, step)) ??
    (isStuck(after) && (isMoved || !isStuck(before)) ? 'unassigned' : null)
  );
}

/** For a manager who is on the cleaning after the change. */
function managerNews(change: CleaningChange, managerId: string): NoticeKind | null {
  const { schedule, before, after } = change;
  if (after.status === 'cancelled') return before ? 'cancelled' : null;
  if (after.status === 'done') return after.closedByHost ? 'marked_done' : null;

  const asked = askedAt(after, managerId);
  if (!before || (asked !== null && (asked !== askedAt(before, managerId) || before.date !== after.date)))
    return 'request';
  if (schedule.hostLeft && before.hostName !== after.hostName) return 'host_left';

  const isFirst = managerId === after.managerId;
  const isNudged = isFirst && tookStep(change, 'nudge') && after.onMyWayAt === null;
  // One who took it on overdue knows that the window has ended.
  if (isNudged && after.watchedSince >= closesAt(after)) return 'nudge';
  if (isFirst && tookStep(change, 'overdue')) return 'overdue';
  if (isNudged) return 'nudge';
  if (!hasSameWindow(before, after)) return 'window_changed';
  return before.note === after.note ? null : 'note_changed';
}

/** For a manager who was on the cleaning before the change, and is not now. */
function partingNews(change: CleaningChange, managerId: string): NoticeKind {
  const { before, after } = change;
  const wasFirst = before?.managerId === managerId;
  if (after.status === 'cancelled') return 'cancelled';
  if (newDecline(change)?.managerId === managerId) return 'ran_out';
  if (isNewlyAccepted(change)) return wasFirst && before.status === 'accepted' ? 'replaced' : 'taken';
  return wasFirst ? 'taken_off' : 'withdrawn';
}

function recipientsOf(change: CleaningChange): Recipient[] {
  const { schedule, before, after, actorId } = change;
  const recipients = new Map<string, Recipient>();
  const tell = (userId: string | null, role: Role, kind: NoticeKind | null): void => {
    if (userId && kind && (kind === 'request' || !recipients.has(userId)))
      recipients.set(userId, { userId, role, kind });
  };

  if (!schedule.hostLeft) tell(after.hostId, 'host', hostNews(change));
  for (const managerId of managersOf(after)) tell(managerId, 'manager', managerNews(change, managerId));
  for (const managerId of before ? managersOf(before) : []) {
    const knows = managerId === actorId || !schedule.managers.has(managerId);
    if (!knows && !managersOf(after).includes(managerId))
      tell(managerId, 'manager', partingNews(change, managerId));
  }
  return [...recipients.values()];
}

function subjectFor(change: CleaningChange, { kind, role }: Recipient): Subject {
  const { schedule, before, after } = change;
  const movedFrom = before && before.date !== after.date ? before.date : null;
  const backedOutId =
    kind === 'handed_back' || kind === 'backup_declined' ? newDecline(change)?.managerId : null;
  const tellsOfLoss = role === 'host' && (movedFrom !== null || kind === 'cancelled');
  return {
    ...subjectOf(after),
    movedFrom,
    doubt: (tellsOfLoss && schedule.doubts.get(movedFrom ?? after.date)) || null,
    person: backedOutId ? { id: backedOutId, name: nameOf(schedule, backedOutId) } : null,
    happenedAt: after.finishedAt ?? after.startedAt,
    findings: after.findings,
  };
}

/**
 * What to tell whom about one cleaning's change: at most one notice a person. It also notes on the cleaning that it has
 * changed, and whether its host now awaits word. `actorId` made the change, and is not told that they took themselves off.
 */
export function announce(
  schedule: Schedule,
  stored: Cleaning | undefined,
  after: Cleaning,
  actorId: string | null,
): Notice[] {
  after.revision += 1;
  if (stored?.status === 'done') return [];
  const change = { schedule, before: stored && isOpen(stored) ? stored : undefined, after, actorId };
  const recipients = recipientsOf(change);

  if (isNewlyAccepted(change)) after.hostAlerted = false;
  if (recipients.some(({ kind, role }) => role === 'host' && (isAlert(kind) || kind === 'short_notice')))
    after.hostAlerted = true;
  return recipients.map((recipient) =>
    createNotice(schedule.newId(), subjectFor(change, recipient), [recipient], schedule.now),
  );
}
