import { askedAt, type Cleaning, type Decline, isConfirmed, isNotStarted } from './cleaning';
import { widensFrom } from './deadlines';
import { Refusal } from './refusal';
import { restartWatch, type Schedule } from './schedule';
import { type Candidate, feeOf, holderOn, holdersOn } from './team';
import { type Day, weekdayOf } from './time';
import { NO_SECOND, NOBODY, transition } from './transitions';

const declinesOf = ({ declines, date }: Cleaning): Decline[] =>
  declines.filter((decline) => decline.date === date);

export const hasDeclined = (
  cleaning: Cleaning,
  managerId: string,
  how: Decline['how'] = 'declined',
): boolean => declinesOf(cleaning).some((decline) => decline.managerId === managerId && decline.how === how);

export const isDayOff = ({ managers }: Schedule, managerId: string, date: Day): boolean =>
  managers.get(managerId)?.daysOff.includes(weekdayOf(date)) ?? false;

/** The slot holder to ask next. One who let it run out or was taken off is asked only once time is short. */
export function nextCandidate(schedule: Schedule, cleaning: Cleaning): Candidate | undefined {
  const isUrgent = schedule.now >= widensFrom(cleaning);
  return holdersOn(schedule, cleaning.date).find(({ managerId }) => {
    const wasPassedOver =
      hasDeclined(cleaning, managerId, 'timed_out') || cleaning.takenOffIds.includes(managerId);
    const isUnwilling = hasDeclined(cleaning, managerId) || isDayOff(schedule, managerId, cleaning.date);
    return managerId !== cleaning.managerId && !isUnwilling && (isUrgent || !wasPassedOver);
  });
}

export function whyNobody(schedule: Schedule, cleaning: Cleaning): Cleaning['unassignedReason'] {
  const isOff = holdersOn(schedule, cleaning.date).some(({ managerId }) =>
    isDayOff(schedule, managerId, cleaning.date),
  );
  return declinesOf(cleaning).at(-1)?.how ?? (isOff ? 'day_off' : 'no_manager');
}

export function nameOf({ managers }: Schedule, managerId: string): string {
  const manager = managers.get(managerId);
  if (!manager) throw new Refusal('manager_unavailable');
  return manager.name;
}

export function request(schedule: Schedule, cleaning: Cleaning, { slot, managerId }: Candidate): void {
  transition(cleaning, 'request', {
    managerId,
    managerName: nameOf(schedule, managerId),
    fee: feeOf(schedule, managerId),
    requestedTo: slot,
    requestedAt: askedAt(cleaning, managerId) ?? schedule.now,
    hadTurn: true,
  });
}

export function askAsWell(schedule: Schedule, cleaning: Cleaning, managerId: string): void {
  Object.assign(cleaning, {
    secondId: managerId,
    secondName: nameOf(schedule, managerId),
    secondFee: feeOf(schedule, managerId),
    secondAskedAt: schedule.now,
  });
}

/** Takes the cleaning from its manager. A request that is open to a second one becomes the first. */
export function release(schedule: Schedule, cleaning: Cleaning): void {
  if (isConfirmed(cleaning) && cleaning.date >= schedule.today) restartWatch(schedule, cleaning);
  const second = holderOn(schedule, cleaning.date, cleaning.secondId);
  if (second) request(schedule, cleaning, second);
  else transition(cleaning, 'release', NOBODY);
}

export function recordDecline(
  schedule: Schedule,
  cleaning: Cleaning,
  managerId: string,
  how: Decline['how'],
): void {
  cleaning.declines = [...cleaning.declines, { managerId, date: cleaning.date, how }];
  if (cleaning.managerId === managerId) release(schedule, cleaning);
  else Object.assign(cleaning, NO_SECOND);
}

/** Takes a manager off what she has not started on dates on which she holds no slot. With `keep`, what she accepted stays hers. */
export function takeBack(schedule: Schedule, managerId: string, keep: boolean): void {
  for (const cleaning of schedule.cleanings.filter(isNotStarted)) {
    if (cleaning.managerId !== managerId || holderOn(schedule, cleaning.date, managerId)) continue;
    if (keep && cleaning.status === 'accepted') cleaning.requestedTo = null;
    else release(schedule, cleaning);
  }
}
