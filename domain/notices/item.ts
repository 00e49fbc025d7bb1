import type { Cleaning } from '../cleaning';
import { isParting } from './kinds';
import type { Delivery, OutboxEntry } from './outbox';
import { type Subject, subjectOf } from './subject';

/** One person's part of an outbox entry, on its way into a push. */
export interface Item {
  entry: OutboxEntry;
  delivery: Delivery;
  /** The entry's subject, with its cleaning as it is now. */
  subject: Subject;
  /** The cleaning that it concerns, as just read. */
  cleaning: Cleaning | undefined;
  /** Whether it is a host's reminder, and no push reached the confirmed manager, who has not opened the cleaning. */
  managerUnreached?: boolean;
}

export function itemOf(entry: OutboxEntry, delivery: Delivery, cleaning: Cleaning | undefined): Item {
  const { subject } = entry;
  const isPast = isParting(delivery.kind) || delivery.kind === 'cancelled';
  return {
    entry,
    delivery,
    cleaning,
    subject:
      subject.type === 'cleaning' && cleaning && !isPast ? { ...subject, ...subjectOf(cleaning) } : subject,
  };
}
