import { askedAt, type Cleaning, hasSameWindow, managersOf } from '../cleaning';
import type { Instant } from '../time';
import { isParting, isReminder, type NoticeKind, type SkipReason } from './kinds';
import type { Recipient } from './outbox';
import { reminderExpiry, SKIP_IN } from './reminders';
import type { CleaningFacts } from './subject';

/** These report something that happened, and stay true. */
const LASTING: NoticeKind[] = ['finished', 'marked_done', 'host_left'];

function whileNotStarted(
  { kind, userId }: Recipient,
  then: CleaningFacts,
  cleaning: Cleaning,
  now: Instant,
): SkipReason | null {
  const isAccepted = cleaning.status === 'accepted';
  const isSameAcceptance =
    isAccepted && cleaning.managerId === then.managerId && hasSameWindow(cleaning, then);
  switch (kind) {
    case 'day_before':
    case 'day_of':
      return now >= reminderExpiry(kind, cleaning) ? 'expired' : null;
    case 'request':
      if (askedAt(cleaning, userId) === null) return 'answered';
      return askedAt(cleaning, userId) === askedAt(then, userId) ? null : 'superseded';
    case 'unassigned':
      return cleaning.managerId ? 'superseded' : null;
    case 'unanswered':
    case 'window_open':
    case 'handed_back':
    case 'manager_left':
      return isAccepted ? 'answered' : null;
    case 'nudge':
      if (!isSameAcceptance) return 'superseded';
      return cleaning.onMyWayAt === null ? null : 'answered';
    case 'no_start':
    case 'backup_declined':
    case 'covered':
      return isSameAcceptance ? null : 'superseded';
    default:
      return null;
  }
}

/** Why a notice, recorded when its cleaning was `then`, must not be sent now. */
export function staleReason(
  recipient: Recipient,
  then: CleaningFacts,
  cleaning: Cleaning | undefined,
  now: Instant,
): SkipReason | null {
  const { kind, role, userId } = recipient;
  const isOn = cleaning !== undefined && managersOf(cleaning).includes(userId);
  if (LASTING.includes(kind)) return null;
  if (isParting(kind)) return isOn ? 'superseded' : null;
  if (kind === 'cancelled')
    return cleaning && cleaning.status !== 'cancelled' && (isOn || role === 'host') ? 'superseded' : null;
  if (!cleaning) return 'gone';

  const holdsInRun = ['started', 'overdue', 'window_changed', 'note_changed'].includes(kind);
  const ended = SKIP_IN[cleaning.status];
  if (ended && !(holdsInRun && ended === 'started')) return ended;
  if (cleaning.date !== then.date) return 'moved';
  if (role === 'manager' && !isOn && !(isReminder(kind) && cleaning.hostId === userId)) return 'off_cleaning';
  if (kind === 'started') return ended ? null : 'superseded';
  if (kind === 'overdue' || kind === 'window_changed')
    return hasSameWindow(cleaning, then) ? null : 'superseded';
  return whileNotStarted(recipient, then, cleaning, now);
}

/** A push is worded afresh as it is sent, but an inbox row keeps its words, so more can overtake it. */
export function overtakenBy(
  recipient: Recipient,
  then: CleaningFacts,
  cleaning: Cleaning,
): SkipReason | null {
  const stale = staleReason(recipient, then, cleaning, -Infinity);
  const namesWhoHasIt = isReminder(recipient.kind) || recipient.kind === 'short_notice';
  if (stale || !namesWhoHasIt) return stale;
  if (then.status !== 'accepted' && cleaning.status === 'accepted') return 'answered';
  return then.managerId === cleaning.managerId && hasSameWindow(cleaning, then) ? null : 'superseded';
}
