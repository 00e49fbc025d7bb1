import type { Firestore, Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { Cleaning } from '@domain/cleaning';
import { calendarNotice } from '@domain/feeds/sync';
import { present, unique } from '@domain/lists';
import type { ReminderKind } from '@domain/notices/kinds';
import { createNotice, type OutboxEntry } from '@domain/notices/outbox';
import {
  EARLY_NOTICE,
  reminderId,
  reminderRecipients,
  type Tick,
  ticksDue,
  tickTime,
} from '@domain/notices/reminders';
import { cleaningIn, subjectOf } from '@domain/notices/subject';
import { addDays, type Day, dayOf, type Instant, instantOf, MINUTE, timeOf } from '@domain/time';
import { pages, read, readable, readMany, table, type Versioned } from '../data/collections';
import { retryLostRaces } from '../data/races';
import { passOver } from '../data/unreadable';
import type { Services } from '../services';
import { type NoticeToSave, saveNotices } from './outbox';

type Recorded = Versioned<OutboxEntry>[];

export const PAGES_AT_ONCE = 4;

// A cleaning made at 17:59:59 can be saved after the 18:00 scan has passed it, so a tick is scanned once more.
const SECOND_LOOK = 3 * MINUTE;

/** What the stored reminder lacks for the cleaning's present date and people. */
function missingPart(
  kind: ReminderKind,
  cleaning: Cleaning,
  stored: Versioned<OutboxEntry> | undefined,
  now: Instant,
): NoticeToSave | null {
  const earlier =
    stored && cleaningIn(stored.value.subject)?.date === cleaning.date ? stored.value : undefined;
  const owed = reminderRecipients(kind, cleaning, now).filter(({ userId }) => !earlier?.deliveries[userId]);
  if (owed.length === 0) return null;

  const { entry, rows } = createNotice(reminderId(cleaning.id, kind), subjectOf(cleaning), owed, now);
  const merged = earlier && {
    ...earlier,
    deliveries: { ...earlier.deliveries, ...entry.deliveries },
    people: unique([...earlier.people, ...entry.people]),
    dueAt: now,
  };
  return { entry: merged ?? entry, rows, replaces: stored?.version };
}

/** Records each reminder and its inbox rows unless they exist. */
function recordPage({ db, clock }: Services, kind: ReminderKind, cleanings: Cleaning[]): Promise<Recorded> {
  const idOf = (cleaning: Cleaning): string => reminderId(cleaning.id, kind);
  return retryLostRaces(async () => {
    const stored = await readMany(db, 'outbox', cleanings.map(idOf));
    const now = clock.now();
    const sound = cleanings.filter((cleaning) => !stored.unreadable.includes(idOf(cleaning)));
    return saveNotices(
      db,
      present(sound.map((cleaning) => missingPart(kind, cleaning, stored.get(idOf(cleaning)), now))),
    );
  });
}

/** Has the evening push name each place whose calendar is still failing, whether or not it has a cleaning on `date`. */
async function recordFailingCalendars(
  { db, clock }: Services,
  date: Day,
  take: (recorded: Recorded) => Promise<unknown>,
): Promise<void> {
  const idOf = (accommodationId: string): string => `${accommodationId}_${date}_calendar`;
  for await (const page of pages(table(db, 'feeds').where('alerted', '==', true))) {
    const ids = page.map(({ id }) => id);
    const [places, stored] = await Promise.all([
      readMany(db, 'accommodations', ids),
      readMany(db, 'outbox', ids.map(idOf)),
    ]);
    const owed = [...places.values()].filter(
      ({ value: { id } }) => !stored.has(idOf(id)) && !stored.unreadable.includes(idOf(id)),
    );
    await take(
      await saveNotices(
        db,
        owed.map(({ value }) =>
          calendarNotice(idOf(value.id), value, 'calendar_still_down', date, clock.now()),
        ),
      ),
    );
  }
}

interface Scan {
  id: string;
  kind: ReminderKind;
  /** The cleanings to look at, or null if the scan at `scannedAt` left none. */
  select(scannedAt: Instant | undefined): Query<Cleaning> | null;
}

function tickScan(db: Firestore, { kind, date }: Tick, now: Instant): Scan {
  const secondLookAt = tickTime(kind, date) + SECOND_LOOK;
  return {
    id: `${date}_${kind}`,
    kind,
    select: (scannedAt) =>
      scannedAt === undefined || (scannedAt < secondLookAt && now >= secondLookAt)
        ? table(db, 'cleanings').where('date', '==', date)
        : null,
  };
}

/** For the windows that start before the day-of tick and have come within an hour since the last scan. */
function earlyScan(db: Firestore, now: Instant): Scan | null {
  const date = dayOf(now + EARLY_NOTICE);
  const tick = tickTime('day_of', date);
  if (now >= tick) return null;
  return {
    id: `${date}_early`,
    kind: 'day_of',
    select: (scannedAt = 0) =>
      table(db, 'cleanings')
        .where('date', '==', date)
        .where('windowStart', '>=', timeOf(Math.max(instantOf(date), scannedAt + EARLY_NOTICE - SECOND_LOOK)))
        .where('windowStart', '<=', timeOf(Math.min(now + EARLY_NOTICE, tick - MINUTE))),
  };
}

/** Records the reminders whose time has come, and hands each page of them to `take`. Date and kind come from the clock, because a forced run can carry the next tick's schedule time. */
export async function recordReminders(
  services: Services,
  take: (recorded: Recorded) => Promise<unknown>,
): Promise<void> {
  const { db, clock } = services;
  const now = clock.now();
  for (const { id, kind, select } of present([
    ...ticksDue(now).map((tick) => tickScan(db, tick, now)),
    earlyScan(db, now),
  ])) {
    const cleanings = select((await read(db, 'reminderTicks', id).catch(passOver))?.scannedAt);
    if (!cleanings) continue;
    await pMap(
      pages(cleanings),
      async (page) =>
        take(
          await recordPage(
            services,
            kind,
            readable(page).map(({ value }) => value),
          ),
        ),
      { concurrency: PAGES_AT_ONCE, stopOnError: false },
    );
    if (kind === 'day_before') await recordFailingCalendars(services, addDays(dayOf(now), 1), take);
    await table(db, 'reminderTicks').doc(id).set({ scannedAt: now });
  }
}
