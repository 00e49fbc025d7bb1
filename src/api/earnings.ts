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

export const outsideSource = (id: string): Source<OutsideCleaning | null> =>
  documentSource('outsideCleanings', id);

/** Of a stored one, only the given fields change. */
export const saveOutsideCleaning = (id: string, fields: Partial<OutsideCleaning>): Promise<void> =>
  write((transaction) =>
    transaction.set(
      ref('outsideCleanings', id),
      { ...fields, id, managerId: currentUser().id },
      { merge: true },
    ),
  );

export const removeOutsideCleaning = (id: string): Promise<void> =>
  write((transaction) => transaction.delete(ref('outsideCleanings', id)));

export const saveSettlementAccount = serverAction('saveSettlementAccount');

export const shareSettlementAccount = serverAction('shareSettlementAccount');
export const showSettlementAccount = serverAction('showSettlementAccount');
