import { z } from 'zod';
import type { Cleaning } from './cleaning';
import { day, feeText, id, requiredText } from './fields';
import { reference } from './stored';
import { type Month, monthOf } from './time';

export const outsideCleaningForm = z.object({ id, date: day, placeText: requiredText(100), fee: feeText });

export const outsideCleaningSchema = z.object({
  id: reference,
  managerId: reference,
  date: day,
  placeText: z.string(),
  fee: z.int(),
});
export type OutsideCleaning = z.output<typeof outsideCleaningSchema>;

export function monthlyTotal(month: Month, cleanings: Cleaning[], outside: OutsideCleaning[]): number {
  return [...cleanings.filter(({ status }) => status === 'done'), ...outside]
    .filter(({ date }) => monthOf(date) === month)
    .reduce((total, { fee }) => total + fee, 0);
}
