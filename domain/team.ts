import { present, unique } from './lists';
import { type Slot, SLOTS } from './place';
import type { Schedule } from './schedule';
import type { Day } from './time';

export interface Candidate {
  /** Null for a manager whom the host picked for one cleaning. */
  slot: Slot | null;
  managerId: string;
}

/** Who holds the slots on a date, the dedicated manager first. */
export const holdersOn = ({ place, terms, managers }: Schedule, date: Day): Candidate[] =>
  SLOTS.flatMap((slot) => {
    const handover = terms.handovers.find((each) => each.slot === slot && date < each.from);
    const managerId = handover?.previousId ?? place[`${slot}ManagerId`];
    return managerId && managers.has(managerId) ? [{ slot, managerId }] : [];
  });

export const holderOn = (schedule: Schedule, date: Day, managerId: string | null): Candidate | undefined =>
  holdersOn(schedule, date).find((holder) => holder.managerId === managerId);

export const feeOf = ({ place, terms }: Schedule, managerId: string | null): number =>
  terms.fees[managerId ?? ''] ?? place.feeAmount;

/** Drops from slots and terms whoever has left, and brings `teamIds` up to date. Returns those no longer in it. */
export function refreshTeam(schedule: Schedule): string[] {
  const { place, terms, managers, today, teamIds: before } = schedule;
  terms.handovers = terms.handovers.filter(
    ({ previousId, from }) => from > today && managers.has(previousId),
  );
  for (const slot of SLOTS) {
    const field = `${slot}ManagerId` as const;
    // If a hire leaves before they begin, the slot stays with its previous holder.
    if (place[field] && !managers.has(place[field]))
      place[field] = terms.handovers.findLast((each) => each.slot === slot)?.previousId ?? null;
  }
  terms.handovers = terms.handovers.filter(
    ({ slot, previousId }) => previousId !== place[`${slot}ManagerId`],
  );

  const teamIds = unique(
    present([
      place.dedicatedManagerId,
      place.backupManagerId,
      ...terms.handovers.map(({ previousId }) => previousId),
    ]),
  );
  terms.fees = Object.fromEntries(
    Object.entries(terms.fees).filter(([managerId]) => teamIds.includes(managerId)),
  );
  schedule.teamIds = teamIds;
  return before.filter((managerId) => !teamIds.includes(managerId));
}
