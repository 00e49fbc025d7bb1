import { z } from 'zod';
import { nameOf } from './asking';
import { type Cleaning, isInHostsHands } from './cleaning';
import { day } from './fields';
import { Refusal } from './refusal';
import { findingsOf, runSchema } from './run';
import { addCleaning, type Schedule } from './schedule';
import { instant, reference } from './stored';
import { REFUSAL_IN, transition } from './transitions';

/** A run that its manager sent after its cleaning had been cancelled, moved or given to another. */
export const offeredRunSchema = z.object({
  id: reference,
  cleaningId: reference,
  hostId: reference,
  managerId: reference,
  managerName: z.string(),
  placeName: z.string(),
  date: day,
  fee: z.int(),
  run: runSchema,
  status: z.enum(['offered', 'taken', 'left']),
  offeredAt: instant,
});
export type OfferedRun = z.output<typeof offeredRunSchema>;

/**
 * Makes an offered run the report, and returns the cleaning that it is the report of. Where the cleaning has moved,
 * its new date still needs cleaning, so the work gets one of its own.
 */
export function takeRun(
  schedule: Schedule,
  offeredFor: Cleaning,
  { id, date, managerId, fee, run }: OfferedRun,
): Cleaning {
  const cleaning = offeredFor.date === date ? offeredFor : addCleaning(schedule, { id, date });
  const credit = {
    managerId,
    managerName: nameOf(schedule, managerId),
    fee,
    requestedAt: null,
    acceptedAt: null,
    startedAt: run.startedAt,
    finishedAt: run.finishedAt ?? schedule.now,
    findings: findingsOf(run),
  };

  if (cleaning.closedByHost && [null, managerId].includes(cleaning.managerId))
    Object.assign(cleaning, credit);
  else if (cleaning.status === 'cancelled' || isInHostsHands(cleaning, schedule.now))
    transition(cleaning, 'close', credit);
  else throw new Refusal(REFUSAL_IN[cleaning.status]);
  return cleaning;
}
