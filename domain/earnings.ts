import { z } from 'zod';
import type { Cleaning } from './cleaning';
import { day, feeText, id, requiredText } from './fields';
import { type Month, monthOf } from './time';

export const outsideCleaningForm = z.object({ id, date: day, placeText: requiredText(100), fee: feeText });

export interface OutsideCleaning extends z.output<typeof outsideCleaningForm> {
  managerId: string;
}

export function monthlyTotal(month: Month, cleanings: Cleaning[], outside: OutsideCleaning[]): number {
  return [...cleanings.filter(({ status }) => status === 'done'), ...outside]
    .filter(({ date }) => monthOf(date) === month)
    .reduce((total, { fee }) => total + fee, 0);
}
