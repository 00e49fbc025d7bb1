import { byStartTime, type Cleaning, type Decline, isOpen } from './cleaning';
import { type Slot, SLOTS } from './place';
import { Refusal } from './refusal';
import { cancelCleaning, NOBODY, type Schedule, upcoming } from './schedule';
import { DAY, type Day, endOfDay, HOUR, type Instant, instantOf } from './time';
import { REFUSAL_IN, transition } from './transitions';

const ANSWER_TIME = 12 * HOUR;

export const answerDeadline = ({ status, requestedAt }: Cleaning): Instant =>
  status === 'requested' && requestedAt !== null ? requestedAt + ANSWER_TIME : Infinity;

/** An hour before the first reminder, so that the reminder has a manager to go to. */
const lastCall = (cleaning: Cleaning): Instant => instantOf(cleaning.date, '17:00') - DAY;

interface Candidate {
  slot: Slot | null;
  managerId: string;
}

function filledSlots({ place, managerNames }: Schedule): Candidate[] {
  return SLOTS.flatMap((slot) => {
    const managerId = place[`${slot}ManagerId`];
    return managerId && managerNames.has(managerId) ? [{ slot, managerId }] : [];
  });
}

const declinesOn = ({ cleanings }: Schedule, date: Day): Decline[] =>
  cleanings.flatMap((cleaning) => cleaning.declines).filter((decline) => decline.date === date);

function firstCandidate(schedule: Schedule, cleaning: Cleaning): Candidate | undefined {
  const declined = declinesOn(schedule, cleaning.date).map((decline) => decline.managerId);
  return filledSlots(schedule).find(
    ({ managerId }) => managerId === cleaning.managerId || !declined.includes(managerId),
  );
}

function request(schedule: Schedule, cleaning: Cleaning, { slot, managerId }: Candidate): void {
  const managerName = schedule.managerNames.get(managerId);
  if (managerName === undefined) throw new Refusal('manager_unavailable');
  transition(cleaning, 'request', {
    managerId,
    managerName,
    requestedTo: slot,
    requestedAt: schedule.now,
    hadTurn: true,
  });
}

function recordDecline(cleaning: Cleaning, how: Decline['how']): void {
  if (cleaning.managerId) cleaning.declines.push({ managerId: cleaning.managerId, date: cleaning.date, how });
  transition(cleaning, 'release', NOBODY);
}

/** Refuses a manager who acts on a cleaning that is no longer what their phone showed. */
export function assertStillTheirs(cleaning: Cleaning, managerId: string, date: Day): void {
  if (cleaning.managerId !== managerId) {
    const timedOut = cleaning.declines.some(
      (decline) => decline.managerId === managerId && decline.date === date && decline.how === 'timed_out',
    );
    throw new Refusal(timedOut ? 'request_expired' : 'reassigned');
  }
  if (cleaning.status === 'cancelled') throw new Refusal('cancelled');
  if (cleaning.date !== date) throw new Refusal('moved');
}

export function answerRequest({ now }: Schedule, cleaning: Cleaning, answer: 'accept' | 'decline'): void {
  if (cleaning.status === 'accepted') {
    if (answer === 'accept') return;
    throw new Refusal('already_accepted');
  }
  if (cleaning.status !== 'requested') throw new Refusal(REFUSAL_IN[cleaning.status]);
  if (now >= answerDeadline(cleaning)) throw new Refusal('request_expired');
  if (answer === 'accept') transition(cleaning, 'accept');
  else recordDecline(cleaning, 'declined');
}

/** The host's own pick. Whoever is taken off is not asked again automatically for that date. */
export function reassign(schedule: Schedule, cleaning: Cleaning, managerId: string): void {
  if (cleaning.managerId && cleaning.managerId !== managerId) recordDecline(cleaning, 'declined');
  request(schedule, cleaning, { slot: null, managerId });
}

function refreshCopies({ place, hostName, managerNames }: Schedule, cleaning: Cleaning): void {
  Object.assign(cleaning, { placeName: place.name, region: place.region, hostName });
  if (cleaning.managerId) cleaning.managerName = managerNames.get(cleaning.managerId) ?? null;
  if (cleaning.requestedAt === null) cleaning.fee = place.feeAmount;
}

/** Takes the cleaning from a manager who has left, has not answered in time or no longer holds the slot. */
function withdrawStaleRequest(schedule: Schedule, cleaning: Cleaning): void {
  if (!cleaning.managerId) return;
  if (!schedule.managerNames.has(cleaning.managerId)) {
    transition(cleaning, cleaning.status === 'in_progress' ? 'abandon' : 'release', NOBODY);
  } else if (schedule.now >= answerDeadline(cleaning)) {
    recordDecline(cleaning, 'timed_out');
  } else if (cleaning.status === 'requested' && cleaning.requestedTo) {
    const candidate = firstCandidate(schedule, cleaning);
    if (candidate?.managerId === cleaning.managerId) cleaning.requestedTo = candidate.slot;
    else transition(cleaning, 'release', NOBODY);
  }
}

function offer(schedule: Schedule, cleaning: Cleaning): void {
  const candidate = cleaning.date >= schedule.today ? firstCandidate(schedule, cleaning) : undefined;
  if (!candidate) cleaning.unassignedReason = declinesOn(schedule, cleaning.date).at(-1)?.how ?? 'no_manager';
  else if (cleaning.hadTurn) request(schedule, cleaning, candidate);
  else cleaning.unassignedReason = 'waiting';
}

/** Brings a schedule to where the rules want it now. It looks only at state, so running it twice changes nothing. */
export function assign(schedule: Schedule): void {
  const closedBecause = schedule.hostName === null ? 'host_left' : schedule.place.archived && 'archived';
  if (closedBecause) {
    upcoming(schedule).forEach((cleaning) => cancelCleaning(cleaning, closedBecause));
    // Once restored, the place needs its cleanings back even from an unchanged feed.
    schedule.place.syncDigest = null;
  }

  let earlierOneIsHeld = false;
  for (const cleaning of schedule.cleanings.filter(isOpen).sort(byStartTime)) {
    const isCurrent = cleaning.date >= schedule.today;
    refreshCopies(schedule, cleaning);
    withdrawStaleRequest(schedule, cleaning);
    if (isCurrent && (!earlierOneIsHeld || schedule.now >= lastCall(cleaning))) cleaning.hadTurn = true;
    if (cleaning.status === 'unassigned') offer(schedule, cleaning);
    // One that everyone refused lets the next go ahead. With no manager set, one alert at a time is enough.
    if (isCurrent && (cleaning.managerId || cleaning.unassignedReason === 'no_manager'))
      earlierOneIsHeld = true;
  }
}

/** The next moment at which the passing of time alone can change the schedule. */
export function nextCheckAt({ cleanings, now }: Schedule): Instant | null {
  const moments = cleanings
    .filter(isOpen)
    .flatMap((cleaning) => [
      answerDeadline(cleaning),
      endOfDay(cleaning.date),
      cleaning.hadTurn ? Infinity : lastCall(cleaning),
    ]);
  const next = Math.min(...moments.filter((moment) => moment > now));
  return Number.isFinite(next) ? next : null;
}
