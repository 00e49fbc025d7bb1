import type { Cleaning } from '@domain/cleaning';
import { present, unique } from '@domain/lists';
import { createNotice, type OutboxEntry, type ReminderKind, subjectOf } from '@domain/notices/outbox';
import { reminderId, reminderRecipients } from '@domain/notices/reminders';
import type { Instant } from '@domain/time';
import { readMany, type Versioned } from '../data/collections';
import { retryLostRaces } from '../data/races';
import { commitWithNotices, type Leased, type NoticeToSave } from '../push/outbox';
import type { Services } from '../services';

/** What the stored reminder lacks for the cleaning's present date and people. */
function missingPart(
  kind: ReminderKind,
  cleaning: Cleaning,
  stored: Versioned<OutboxEntry> | undefined,
  now: Instant,
): NoticeToSave | null {
  const earlier = stored?.value.subject.cleaning?.date === cleaning.date ? stored.value : undefined;
  const owed = reminderRecipients(kind, cleaning, now).filter(({ userId }) => !earlier?.deliveries[userId]);
  if (owed.length === 0) return null;

  const { entry, rows } = createNotice(reminderId(cleaning.id, kind), subjectOf(cleaning), owed, now);
  const merged = earlier && {
    ...earlier,
    deliveries: { ...earlier.deliveries, ...entry.deliveries },
    people: unique([...earlier.people, ...entry.people]),
  };
  return { entry: merged ?? entry, rows, replaces: stored?.version };
}

/** Records each reminder and its inbox rows unless they exist, and returns those that this worker must now send. */
export function recordReminders(
  services: Services,
  kind: ReminderKind,
  cleanings: Cleaning[],
): Promise<Leased[]> {
  const idOf = (cleaning: Cleaning): string => reminderId(cleaning.id, kind);
  return retryLostRaces(async () => {
    const stored = await readMany(services.db, 'outbox', cleanings.map(idOf));
    const now = services.clock.now();
    const notices = cleanings.map((cleaning) => missingPart(kind, cleaning, stored.get(idOf(cleaning)), now));
    return commitWithNotices(services, present(notices));
  });
}
