import { askAsWell, nameOf, nextCandidate, request } from './asking';
import {
  type Cleaning,
  hasSameWindow,
  isInHostsHands,
  isNotStarted,
  isOpen,
  managersOf,
  MAX_DAYS_AHEAD,
  MAX_HAND_ADDED,
} from './cleaning';
import { unique } from './lists';
import { Refusal } from './refusal';
import { addCleaning, cancelCleaning, moveCleaning, restartWatch, type Schedule, upcoming } from './schedule';
import { feeOf } from './team';
import { type Day, dayOf, daysBetween, endOfDay, type Instant, instantOf, MINUTE, timeOf } from './time';
import { REFUSAL_IN, transition } from './transitions';

function assertInHostsHands({ now }: Schedule, cleaning: Cleaning): void {
  if (!isInHostsHands(cleaning, now)) throw new Refusal(REFUSAL_IN[cleaning.status]);
}

function assertPlannable({ today }: Schedule, date: Day): void {
  if (date < today) throw new Refusal('past_date');
  if (daysBetween(today, date) > MAX_DAYS_AHEAD) throw new Refusal('too_far_ahead');
}

type Plan = Pick<Cleaning, 'date' | 'windowStart' | 'windowEnd' | 'note'>;

export function addByHand(schedule: Schedule, plan: Plan & Pick<Cleaning, 'id'>): void {
  if (schedule.place.archived) throw new Refusal('archived');
  assertPlannable(schedule, plan.date);
  if (upcoming(schedule).filter(({ source }) => source === 'manual').length >= MAX_HAND_ADDED)
    throw new Refusal('too_many_cleanings');
  addCleaning(schedule, plan);
}

/** Its manager stays confirmed unless the date changes. */
export function editPlan(schedule: Schedule, cleaning: Cleaning, changes: Partial<Plan>): void {
  const plan = { ...cleaning, ...changes };
  const { date, windowStart, windowEnd, note } = plan;
  if (windowStart >= windowEnd) throw new Refusal('invalid_input');
  const { bookingId, date: formerDate } = cleaning;
  const isMove = date !== formerDate;
  if (!(isMove ? isNotStarted(cleaning) : isOpen(cleaning))) throw new Refusal(REFUSAL_IN[cleaning.status]);
  if (isMove && cleaning.source === 'booking') throw new Refusal('follows_stay');

  cleaning.note = note;
  if (!hasSameWindow(cleaning, plan)) {
    Object.assign(cleaning, {
      windowStart,
      windowEnd,
      ownWindow: true,
      scheduledAt: schedule.now,
      onMyWayAt: null,
    });
    restartWatch(schedule, cleaning);
    // Those who turned down the old hours may be free at the new ones.
    if (!cleaning.managerId) cleaning.declines = [];
  }
  if (!isMove) return;
  assertPlannable(schedule, date);
  moveCleaning(schedule, cleaning, date);
  // A checkout that it served needs a cleaning of its own now.
  cleaning.bookingId = null;
  if (bookingId && formerDate >= schedule.today) addCleaning(schedule, { date: formerDate, bookingId });
}

export function cancelByHost(schedule: Schedule, cleaning: Cleaning): void {
  if (cleaning.status === 'cancelled') return;
  assertInHostsHands(schedule, cleaning);
  cancelCleaning(cleaning, 'host');
}

/** The host's own pick. Picking the manager who has it changes nothing. */
export function reassign(schedule: Schedule, cleaning: Cleaning, managerId: string): void {
  assertInHostsHands(schedule, cleaning);
  if (cleaning.managerId === managerId) return;
  cleaning.takenOffIds = unique([...cleaning.takenOffIds, ...managersOf(cleaning)]);
  request(schedule, cleaning, { slot: null, managerId });
  restartWatch(schedule, cleaning);
}

/** The first manager keeps the cleaning until the other accepts, so that two are never sent. */
export function askBackup(schedule: Schedule, cleaning: Cleaning): void {
  if (!isNotStarted(cleaning)) throw new Refusal(REFUSAL_IN[cleaning.status]);
  if (cleaning.secondId) return;
  const other = cleaning.managerId && nextCandidate(schedule, cleaning);
  if (!other) throw new Refusal('no_backup');
  askAsWell(schedule, cleaning, other.managerId);
}

/** Closes a cleaning that was done without the app. Only `managerId` is credited, or nobody if it is null. */
export function markDone(schedule: Schedule, cleaning: Cleaning, managerId: string | null): void {
  if (cleaning.closedByHost && cleaning.managerId === managerId) return;
  assertInHostsHands(schedule, cleaning);
  if (schedule.today < cleaning.date) throw new Refusal('too_early');
  const another = managerId !== cleaning.managerId && {
    managerId,
    managerName: managerId && nameOf(schedule, managerId),
    fee: feeOf(schedule, managerId),
    requestedAt: null,
    acceptedAt: null,
    startedAt: null,
  };
  transition(cleaning, 'close', { ...another, closedByHost: true, finishedAt: schedule.now });
}

const ROUND_TO = 10 * MINUTE;

/** The place's usual window. Once that has begun today, one as long from now on. */
export function offeredWindow(
  usual: Pick<Plan, 'windowStart' | 'windowEnd'>,
  date: Day,
  now: Instant,
): typeof usual {
  const { windowStart, windowEnd } = usual;
  if (date !== dayOf(now) || timeOf(now) <= windowStart) return { windowStart, windowEnd };
  const lastMinute = endOfDay(date) - MINUTE;
  const start = Math.min(Math.ceil(now / ROUND_TO) * ROUND_TO, lastMinute - MINUTE);
  const length = instantOf(date, windowEnd) - instantOf(date, windowStart);
  return { windowStart: timeOf(start), windowEnd: timeOf(Math.min(start + length, lastMinute)) };
}
