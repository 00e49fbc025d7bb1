import { type Cleaning, closesAt, opensAt, type WatchStep } from './cleaning';
import { afterWakingTime, isEarly } from './night';
import { DAY, HOUR, type Instant, instantOf, MINUTE, type TimeOfDay } from './time';

const ANSWER_TIME = 12 * HOUR;
const HALF_HOUR = 30 * MINUTE;
/** The least that is left of a window when its host hears that nobody has started. */
const TIME_TO_ACT = 15 * MINUTE;

/** How far ahead a manager sees the cleanings that she will be asked for. */
export const EXPECTED_DAYS = 30;

const dayBefore = ({ date }: Cleaning, time: TimeOfDay): Instant => instantOf(date, time) - DAY;

/** An hour before the first reminder, so that the reminder has a manager to go to. */
export const lastCall = (cleaning: Cleaning): Instant => dayBefore(cleaning, '17:00');

/** From here on no request runs out, and everyone who has not declined may be asked. */
export const widensFrom = (cleaning: Cleaning): Instant => dayBefore(cleaning, '19:00');

export function answerDeadline(cleaning: Cleaning): Instant {
  if (cleaning.status !== 'requested' || cleaning.requestedAt === null) return Infinity;
  const deadline = cleaning.requestedAt + ANSWER_TIME;
  return deadline < widensFrom(cleaning) ? deadline : Infinity;
}

const afterWaiting = (cleaning: Cleaning, from: Instant, wait: number): Instant =>
  isEarly(cleaning) ? from + wait : afterWakingTime(from, wait);

/** When a second manager is asked. Without `patience` the first is given no time of their own. */
export const widensAt = (cleaning: Cleaning, patience: boolean): Instant =>
  Math.max(widensFrom(cleaning), patience ? afterWaiting(cleaning, cleaning.requestedAt ?? 0, HALF_HOUR) : 0);

export type Deadlines = Partial<Record<WatchStep, Instant>>;

function startDeadlines(cleaning: Cleaning, middle: Instant, busyUntil: Instant): Deadlines {
  const end = closesAt(cleaning);
  const excusedUntil = Math.min(busyUntil, end - HOUR);
  const nudge = cleaning.steps.nudge ?? Math.max(middle, excusedUntil);
  const patient = Math.max(nudge + (cleaning.onMyWayAt === null ? 1 : 2) * HALF_HOUR, excusedUntil);
  const latest = nudge < end ? Math.max(nudge, end - TIME_TO_ACT) : Infinity;
  return { nudge, no_start: Math.min(patient, latest) };
}

/** When each step of the watch falls due for an open cleaning as it stands. */
export function watchDeadlines(cleaning: Cleaning, busyUntil: Instant): Deadlines {
  const since = cleaning.watchedSince;
  const unlessPassed = (at: Instant): Instant => (at > since ? at : since + HALF_HOUR);
  const [start, end] = [opensAt(cleaning), closesAt(cleaning)];
  const overdue = unlessPassed(end);

  if (cleaning.status === 'in_progress') return { overdue };
  if (cleaning.status === 'accepted')
    return { ...startDeadlines(cleaning, unlessPassed((start + end) / 2), busyUntil), overdue };
  return {
    unanswered: Math.max(dayBefore(cleaning, '21:00'), afterWaiting(cleaning, since, HOUR)),
    window_open: unlessPassed(start),
    overdue,
  };
}
