import { hasDeclined, nextCandidate, recordDecline, request } from './asking';
import { type Cleaning, isConfirmed, isNotStarted } from './cleaning';
import { answerDeadline } from './deadlines';
import { unique } from './lists';
import { Refusal } from './refusal';
import { restartWatch, type Schedule } from './schedule';
import { holderOn } from './team';
import type { Day } from './time';
import { REFUSAL_IN, transition } from './transitions';

/** Refuses a manager who acts on a cleaning that is no longer what their phone showed. `holderIds` are those who may act. */
export function assertStillTheirs(
  cleaning: Cleaning,
  managerId: string,
  date: Day,
  holderIds = [cleaning.managerId],
): void {
  if (!holderIds.includes(managerId) && cleaning.status !== 'cancelled')
    throw new Refusal(hasDeclined(cleaning, managerId, 'timed_out') ? 'request_expired' : 'reassigned');
  if (cleaning.status === 'cancelled') throw new Refusal('cancelled');
  if (cleaning.date !== date) throw new Refusal('moved');
}

export const mayAnswerIds = ({ managerId, secondId, expectedId }: Cleaning): (string | null)[] => [
  managerId,
  secondId,
  expectedId,
];

function accept(schedule: Schedule, cleaning: Cleaning, managerId: string): void {
  if (cleaning.managerId !== managerId)
    request(schedule, cleaning, holderOn(schedule, cleaning.date, managerId) ?? { slot: null, managerId });
  transition(cleaning, 'accept', {
    acceptedAt: schedule.now,
    acceptedIds: unique([...cleaning.acceptedIds, managerId]),
    declines: cleaning.declines.filter((decline) => decline.managerId !== managerId),
  });
  restartWatch(schedule, cleaning);
}

/** The answer of its manager, of one who was asked as well, or of one who answers ahead. Until the start, an acceptance can be taken back. */
export function answerRequest(
  schedule: Schedule,
  cleaning: Cleaning,
  managerId: string,
  answer: 'accept' | 'decline',
): void {
  if (answer === 'accept' && isConfirmed(cleaning) && cleaning.managerId === managerId) return;
  if (!isNotStarted(cleaning)) throw new Refusal(REFUSAL_IN[cleaning.status]);
  if (cleaning.managerId === managerId && schedule.now >= answerDeadline(cleaning))
    throw new Refusal('request_expired');

  if (answer === 'accept') return accept(schedule, cleaning, managerId);
  recordDecline(schedule, cleaning, managerId, 'declined');
  // With nobody left, the host is told now and not when its turn comes.
  if (!nextCandidate(schedule, cleaning)) cleaning.hadTurn = true;
}

export function sayOnMyWay({ now, today }: Schedule, cleaning: Cleaning): void {
  if (cleaning.status !== 'accepted') throw new Refusal(REFUSAL_IN[cleaning.status]);
  if (today < cleaning.date) throw new Refusal('too_early');
  cleaning.onMyWayAt ??= now;
}
