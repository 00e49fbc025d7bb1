import { updateDoc } from 'firebase/firestore';
import type { InboxRow, OutboxEntry } from '@domain/notices/outbox';
import { services } from '@/config/services';
import type { Source } from '@/store/live';
import { serverAction } from './call';
import { documentSource, listSource, ref } from './firestore';

export const inboxSource = (userId: string, max: number): Source<InboxRow[]> =>
  listSource('inbox', { filters: [['userId', '==', userId]], order: ['createdAt', 'desc'], max });

/** The first ten, which is as far as the bell counts. */
export const unreadSource = (userId: string): Source<InboxRow[]> =>
  listSource('inbox', {
    filters: [
      ['userId', '==', userId],
      ['openedAt', '==', null],
      ['overtaken', '==', null],
    ],
    max: 10,
  });

export const inboxRowSource = (rowId: string): Source<InboxRow | null> => documentSource('inbox', rowId);

/** The notices about a cleaning that name the user or go to them. */
export const entriesSource = (cleaningId: string, userId: string): Source<OutboxEntry[]> =>
  listSource('outbox', {
    filters: [
      ['subject.cleaning.id', '==', cleaningId],
      ['people', 'array-contains', userId],
    ],
  });

/** Nothing waits for this. Offline it goes on reconnect, and the rules refuse it for a row that was opened before. */
export function markOpened(rowId: string): void {
  updateDoc(ref('inbox', rowId), { openedAt: services().clock.now() }).catch(() => undefined);
}

export const readInbox = serverAction('readInbox');
export const markSeen = serverAction('markSeen');
