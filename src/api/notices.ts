import { updateDoc } from 'firebase/firestore';
import type { InboxRow, OutboxEntry, ReminderKind } from '@domain/notices/outbox';
import { reminderId } from '@domain/notices/reminders';
import { services } from '@/config/services';
import type { Source } from '@/store/live';
import { serverAction } from './call';
import { documentSource, listSource, ref } from './firestore';

export const inboxSource = (userId: string, max: number): Source<InboxRow[]> =>
  listSource('inbox', { filters: [['userId', '==', userId]], order: ['createdAt', 'desc'], max });

export const inboxRowSource = (rowId: string): Source<InboxRow | null> => documentSource('inbox', rowId);

export const reminderSource = (cleaningId: string, kind: ReminderKind): Source<OutboxEntry | null> =>
  documentSource('outbox', reminderId(cleaningId, kind));

/** Nothing waits for this. Offline it goes on reconnect, and the rules refuse it for a row that was opened before. */
export function markOpened(rowId: string): void {
  updateDoc(ref('inbox', rowId), { openedAt: services().clock.now() }).catch(() => undefined);
}

export const registerPushToken = serverAction('registerPushToken');
export const releasePushToken = serverAction('releasePushToken');
