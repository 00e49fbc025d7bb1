import type { NoticeSwitch } from '../account';
import { widensFrom } from '../deadlines';
import { isEarly, isNight, nextMorning } from '../night';
import type { Loudness } from '../ports';
import { dayOf, type Instant } from '../time';
import type { Item } from './item';
import { isAlert, isReminder, type NoticeKind } from './kinds';

const URGENT: NoticeKind[] = [
  'unanswered',
  'window_open',
  'nudge',
  'no_start',
  'backup_declined',
  'replaced',
  'overdue',
];

/** Changes and cancellations, which someone has to know of before they set out or go to bed. */
const isChange = (kind: NoticeKind): boolean =>
  isAlert(kind) ||
  [
    'request',
    'short_notice',
    'moved',
    'window_changed',
    'note_changed',
    'cancelled',
    'taken_off',
    'replaced',
  ].includes(kind);

/** The setting that mutes a kind, if it has one. */
export function switchFor(kind: NoticeKind): NoticeSwitch | null {
  if (isReminder(kind)) return kind;
  if (kind === 'message') return 'chat';
  return kind === 'started' || kind === 'finished' ? 'other' : null;
}

/** Whether the night keeps a push silent. It does not if the cleaning's window starts early that morning. */
function isHushed({ cleaning }: Item, now: Instant): boolean {
  return isNight(now) && !(cleaning && isEarly(cleaning) && cleaning.date === dayOf(nextMorning(now)));
}

export function loudnessOf(item: Item, now: Instant): Loudness {
  const {
    delivery: { kind },
    subject,
    cleaning,
  } = item;
  const isRoutine =
    kind === 'started' || (kind === 'finished' && subject.type === 'cleaning' && !subject.findings);
  if (isRoutine || isHushed(item, now)) return 'quiet';
  const isNear = cleaning !== undefined && now >= widensFrom(cleaning);
  return URGENT.includes(kind) || (isChange(kind) && isNear) ? 'urgent' : 'normal';
}

/** When to mention a push again if it still matters: any request, and what the night kept from sounding. */
export function encoreTime(item: Item, now: Instant): Instant | null {
  const { kind } = item.delivery;
  const mustBeHeard =
    isChange(kind) || ['nudge', 'message', 'calendar_down', 'hidden_checkout', 'run_offered'].includes(kind);
  return kind === 'request' || (mustBeHeard && isHushed(item, now)) ? nextMorning(now) : null;
}
