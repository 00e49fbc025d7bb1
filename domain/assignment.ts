import {
  askAsWell,
  isDayOff,
  nextCandidate,
  recordDecline,
  release,
  request,
  takeBack,
  whyNobody,
} from './asking';
import { byStartTime, type Cleaning, closesAt, isConfirmed, isOpen, needsHost } from './cleaning';
import { answerDeadline, EXPECTED_DAYS, lastCall, widensFrom } from './deadlines';
import { cancelCleaning, restartWatch, reviveCleaning, type Schedule, upcoming } from './schedule';
import { type Candidate, feeOf, holderOn, refreshTeam } from './team';
import { DAY, endOfDay, type Instant, instantOf } from './time';
import { NO_SECOND } from './transitions';
import { secondAhead, stepsAhead, watch } from './watch';

/** A past cleaning is asked about only on a day on which its host took it up again. */
const isCurrent = ({ today, hostLeft, place }: Schedule, { date, watchedSince }: Cleaning): boolean =>
  !hostLeft && !place.archived && (date >= today || watchedSince >= instantOf(today));

const expectedFrom = ({ date }: Cleaning): Instant => instantOf(date) - EXPECTED_DAYS * DAY;

function followClosing(schedule: Schedule): void {
  const closedBecause = schedule.hostLeft ? 'host_left' : schedule.place.archived && 'archived';

  if (closedBecause) return upcoming(schedule).forEach((cleaning) => cancelCleaning(cleaning, closedBecause));
  // Sync brings back a restored place's other cleanings.
  for (const cleaning of schedule.cleanings) {
    if (
      cleaning.cancelReason === 'archived' &&
      cleaning.source === 'manual' &&
      cleaning.date >= schedule.today
    )
      reviveCleaning(schedule, cleaning);
  }
}

function refreshCopies(
  { place, hostName, hostLeft, managers, arrivals, today }: Schedule,
  cleaning: Cleaning,
): void {
  Object.assign(cleaning, {
    placeName: place.name,
    region: place.region,
    hostName: hostLeft ? null : hostName,
  });
  cleaning.guestArrives = arrivals.includes(cleaning.date);
  if (cleaning.managerId) cleaning.managerName = managers.get(cleaning.managerId)?.name ?? null;
  if (cleaning.source === 'booking' && !cleaning.ownWindow && cleaning.date > today)
    Object.assign(cleaning, { windowStart: place.windowStart, windowEnd: place.windowEnd });
}

/** Ends the requests to managers who have left, have not answered in time, or are no longer the ones to ask. */
function withdrawStaleRequests(schedule: Schedule, cleaning: Cleaning): void {
  const { managerId, secondId, date } = cleaning;
  const onDuty = (id: string): Candidate | undefined =>
    isDayOff(schedule, id, date) ? undefined : holderOn(schedule, date, id);
  if (secondId && !onDuty(secondId)) Object.assign(cleaning, NO_SECOND);
  if (!managerId) return;

  if (!schedule.managers.has(managerId)) {
    release(schedule, cleaning);
  } else if (schedule.now >= answerDeadline(cleaning)) {
    recordDecline(schedule, cleaning, managerId, 'timed_out');
  } else if (cleaning.status === 'requested' && cleaning.requestedTo) {
    const holder = onDuty(managerId);
    if (holder) cleaning.requestedTo = holder.slot;
    else release(schedule, cleaning);
  }
}

function offer(schedule: Schedule, cleaning: Cleaning): void {
  const candidate = isCurrent(schedule, cleaning) ? nextCandidate(schedule, cleaning) : undefined;
  if (candidate && cleaning.hadTurn) {
    if (needsHost(cleaning)) restartWatch(schedule, cleaning);
    return request(schedule, cleaning, candidate);
  }
  cleaning.unassignedReason = candidate ? 'waiting' : whyNobody(schedule, cleaning);
  cleaning.expectedId = candidate && schedule.now >= expectedFrom(cleaning) ? candidate.managerId : null;
  cleaning.fee = feeOf(schedule, candidate?.managerId ?? null);
}

/** Brings a schedule to where the rules want it now. It looks only at state, so running it twice changes nothing. */
export function assign(schedule: Schedule): void {
  const { now, today, place } = schedule;
  for (const managerId of refreshTeam(schedule))
    takeBack(schedule, managerId, place.keptIds.includes(managerId));
  followClosing(schedule);

  let earlierOneIsHeld = false;
  for (const cleaning of schedule.cleanings.filter(isOpen).sort(byStartTime)) {
    const isAhead = cleaning.date >= today;
    refreshCopies(schedule, cleaning);
    withdrawStaleRequests(schedule, cleaning);
    if (isAhead && (!earlierOneIsHeld || now >= lastCall(cleaning))) cleaning.hadTurn = true;
    if (cleaning.status === 'unassigned') offer(schedule, cleaning);

    const second = isCurrent(schedule, cleaning) && secondAhead(schedule, cleaning);
    if (second && second.at <= now) askAsWell(schedule, cleaning, second.managerId);
    watch(schedule, cleaning);

    // One that everyone refused lets the next go ahead. With no manager set, one alert at a time is enough.
    if (isAhead && (cleaning.managerId || cleaning.unassignedReason === 'no_manager'))
      earlierOneIsHeld = true;
  }
}

/** The next moment at which the passing of time alone can change the schedule. */
export function nextCheckAt(schedule: Schedule): Instant | null {
  const moments = schedule.cleanings
    .filter(isOpen)
    .flatMap((cleaning) => [
      ...(cleaning.hadTurn ? [] : [expectedFrom(cleaning), lastCall(cleaning)]),
      ...(isConfirmed(cleaning) ? [] : [widensFrom(cleaning)]),
      answerDeadline(cleaning),
      secondAhead(schedule, cleaning)?.at ?? Infinity,
      ...stepsAhead(schedule, cleaning).map(([, at]) => at),
      closesAt(cleaning),
      endOfDay(cleaning.date),
    ]);
  const handovers = schedule.terms.handovers.map(({ from }) => instantOf(from));
  const next = Math.min(...[...moments, ...handovers].filter((moment) => moment > schedule.now));
  return Number.isFinite(next) ? next : null;
}
