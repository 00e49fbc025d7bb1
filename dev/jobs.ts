import type { Firestore } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { present } from '@domain/lists';
import { SHARDS } from '@domain/notices/outbox';
import { reminderTime } from '@domain/notices/reminders';
import { DAY, dayOf, HOUR, type Instant, MINUTE, timeOf } from '@domain/time';
import type { Functions, JobName } from '@server/createFunctions';
import { readAll, table } from '@server/data/collections';
import type { Server } from './actors';
import { clockOffset, devClock, setClockOffset } from './standIns/clock';

/** The emulator never fires scheduled functions, so they are run from here. */
export async function runJob(functions: Functions, name: JobName): Promise<void> {
  await functions[name].run({ scheduleTime: new Date().toISOString() });
}

// The minute's own run must not hold the sweep's lease against the dev page's.
const inTurn = pLimit(1);

/** Runs the jobs whose time has come since `from`. */
export const runDueJobs = (functions: Functions, from: Instant): Promise<void> =>
  inTurn(async () => {
    const now = devClock.now();
    const passed = (period: number): boolean => Math.floor(now / period) > Math.floor(from / period);
    const struck = (hour: string): boolean => passed(HOUR) && timeOf(now).startsWith(hour);

    if (passed(30 * MINUTE)) await runJob(functions, 'syncFeeds');
    await runJob(functions, 'assign');
    if (struck('03')) await runJob(functions, 'tidy');
    if (struck('04')) await runJob(functions, 'purgeAccounts');
    await runJob(functions, struck('08') || struck('18') ? 'sendReminders' : 'sweepOutbox');
  });

/** The next moment after `now` at which a schedule, the outbox or an early reminder has something due. */
async function nextDeadline(db: Firestore, now: Instant): Promise<Instant> {
  const [[schedule], [entry], early] = await Promise.all([
    readAll(table(db, 'schedules').where('nextCheckAt', '>=', 0).limit(1)),
    readAll(table(db, 'outbox').where('shard', 'in', SHARDS).where('dueAt', '>', now).limit(1)),
    readAll(
      table(db, 'cleanings')
        .where('date', '==', dayOf(now + 2 * HOUR))
        .where('windowStart', '<', '08:00'),
    ),
  ]);
  const checkAt = schedule?.nextCheckAt ?? Infinity;
  const moments = [
    checkAt > now ? checkAt : now + MINUTE,
    entry?.dueAt,
    ...early.map((cleaning) => reminderTime('day_of', cleaning)),
  ];
  return Math.min(...present(moments).filter((moment) => moment > now));
}

/** Moves the clock forward, stopping at each deadline and each full hour, so that every job on the way runs at its own time. */
export async function advanceClock({ functions, services }: Server, to: Instant): Promise<void> {
  if (to - devClock.now() > 31 * DAY) throw new Error('The clock moves at most 31 days at a time.');
  let from = devClock.now();
  while (from < to) {
    const next = Math.min(to, await nextDeadline(services.db, from), (Math.floor(from / HOUR) + 1) * HOUR);
    setClockOffset(Math.max(clockOffset(), next - Date.now()));
    // Read before the jobs run, so that a deadline that passes meanwhile is the next stop.
    const reached = devClock.now();
    await runDueJobs(functions, from);
    from = reached;
  }
}
