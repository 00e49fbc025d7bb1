import { z } from 'zod';
import type { Cleaning } from './cleaning';
import { day, feeText, id, requiredText } from './fields';
import { reference } from './stored';

export const outsideCleaningForm = z.object({ id, date: day, placeText: requiredText(100), fee: feeText });

export const outsideCleaningSchema = z.object({
  id: reference,
  managerId: reference,
  date: day,
  placeText: z.string(),
  /** The cleaning whose interrupted run it stands for. It then has that run's id. */
  cleaningId: reference.optional(),
  fee: z.int(),
});
export type OutsideCleaning = z.output<typeof outsideCleaningSchema>;

export type Earning = Cleaning | OutsideCleaning;

/** The latest first. An outside cleaning that stands for an interrupted run is left out once the host has credited that work. */
export function earningsOf(cleanings: Cleaning[], outside: OutsideCleaning[]): Earning[] {
  const done = cleanings.filter(({ status }) => status === 'done');
  const isCredited = (work: OutsideCleaning): boolean =>
    done.some(({ id, date }) => id === work.id || (id === work.cleaningId && date === work.date));
  return [...done, ...outside.filter((work) => !isCredited(work))].sort((a, b) =>
    b.date.localeCompare(a.date),
  );
}

export const totalOf = (earnings: Earning[]): number => earnings.reduce((total, { fee }) => total + fee, 0);
