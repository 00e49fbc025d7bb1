import { type Cleaning, isOpen, needsHost } from '../cleaning';
import type { Schedule } from '../schedule';
import {
  createNotice,
  type Notice,
  type NoticeKind,
  type Recipient,
  type Subject,
  subjectOf,
} from './outbox';
import { cameAfter } from './reminders';

const isAlerted = (cleaning: Cleaning): boolean => needsHost(cleaning) && cleaning.hadTurn;

function hostNews(before: Cleaning | undefined, after: Cleaning): NoticeKind | null {
  if (after.status !== before?.status) {
    if (after.status === 'in_progress') return 'started';
    if (after.status === 'done') return 'finished';
    if (after.status === 'cancelled') return after.cancelReason === 'stay_gone' ? 'cancelled' : null;
  }
  if (!isOpen(after)) return null;
  const isNew = !before || before.status === 'cancelled';
  const isMoved = !isNew && before.date !== after.date;
  if ((isNew || isMoved) && cameAfter('day_before', after)) return 'short_notice';
  if (isMoved) return 'moved';
  return isAlerted(after) && (isNew || !isAlerted(before)) ? 'unassigned' : null;
}

function managerNews(before: Cleaning | undefined, after: Cleaning): NoticeKind | null {
  if (after.status === 'cancelled') return before?.status === 'cancelled' ? null : 'cancelled';
  if (after.status !== 'requested') return null;
  const isSameRequest =
    before?.status === 'requested' &&
    before.managerId === after.managerId &&
    before.date === after.date &&
    before.requestedAt === after.requestedAt;
  return isSameRequest ? null : 'request';
}

/**
 * What to tell whom about one cleaning's change: at most one notice a person, since later ones would
 * replace it in the tray. `actorId` made the change, and is not told that they took themselves off.
 */
export function noticeOfChange(
  schedule: Schedule,
  before: Cleaning | undefined,
  after: Cleaning,
  actorId: string | null,
): Notice | null {
  const recipients = new Map<string, Recipient>();
  const tell = (userId: string | null, role: Recipient['role'], kind: NoticeKind | null): void => {
    if (userId && kind && !recipients.has(userId)) recipients.set(userId, { userId, role, kind });
  };

  const forManager = managerNews(before, after);
  if (forManager === 'request') tell(after.managerId, 'manager', forManager);
  if (schedule.hostName !== null) tell(after.hostId, 'host', hostNews(before, after));
  tell(after.managerId, 'manager', forManager);
  if (before && isOpen(before) && ![after.managerId, actorId].includes(before.managerId)) {
    tell(before.managerId, 'manager', 'taken_off');
  }
  if (recipients.size === 0) return null;

  const subject: Subject = {
    ...subjectOf(after),
    movedFrom: before && before.date !== after.date ? before.date : null,
    doubt: schedule.doubts.get(after.id) ?? null,
  };
  return createNotice(schedule.newId(), subject, [...recipients.values()], schedule.now);
}
