import type { SettlementAccount } from '@domain/account';
import type { OutsideCleaning } from '@domain/earnings';
import type { Month } from '@domain/time';
import type { Source } from '@/store/live';
import { currentUser } from '@/store/session';
import { serverAction } from './call';
import { inMonth } from './cleanings';
import { documentSource, listSource, ref, write } from './firestore';

export const outsideMonthSource = (managerId: string, month: Month): Source<OutsideCleaning[]> =>
  listSource('outsideCleanings', {
    filters: [['managerId', '==', managerId], ...inMonth(month)],
    order: ['date'],
  });

export const settlementSource = (managerId: string): Source<SettlementAccount | null> =>
  documentSource('settlementAccounts', managerId);

export const saveOutsideCleaning = (fields: Omit<OutsideCleaning, 'managerId'>): Promise<void> =>
  write((batch) => batch.set(ref('outsideCleanings', fields.id), { ...fields, managerId: currentUser().id }));

export const removeOutsideCleaning = (id: string): Promise<void> =>
  write((batch) => batch.delete(ref('outsideCleanings', id)));

export const saveSettlementAccount = serverAction('saveSettlementAccount');
