import { takeBack } from './asking';
import type { Slot } from './place';
import { Refusal } from './refusal';
import type { Schedule } from './schedule';
import type { Day } from './time';

interface Hire {
  managerId: string;
  slot: Slot;
  fee: number;
  from: Day;
  /** Whether the previous holder keeps what she has accepted from then on. */
  keep: boolean;
}

/** Puts a manager in a slot at an agreed fee. Cleanings before `from` remain the previous holder's, if there is one. */
export function hire(schedule: Schedule, { managerId, slot, fee, from, keep }: Hire): void {
  const { place, terms, today } = schedule;
  const previousId = place[`${slot}ManagerId`];
  if (!schedule.managers.has(managerId)) throw new Refusal('manager_unavailable');

  place[`${slot}ManagerId`] = managerId;
  if (fee === place.feeAmount) delete terms.fees[managerId];
  else terms.fees[managerId] = fee;
  if (!previousId || previousId === managerId) return;

  if (from > today) terms.handovers.push({ slot, previousId, from });
  place.keptIds = keep ? [previousId] : [];
  takeBack(schedule, previousId, keep);
}

/** A manager's agreed fee gives way to the place's, or her last weeks in a slot end now. */
export function endTerm({ terms }: Schedule, managerId: string, term: 'fee' | 'handover'): void {
  if (term === 'fee') delete terms.fees[managerId];
  else terms.handovers = terms.handovers.filter(({ previousId }) => previousId !== managerId);
}
