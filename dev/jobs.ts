import { DAY, HOUR, type Instant, MINUTE, timeOf } from '@domain/time';
import type { Functions, JobName } from '@server/createFunctions';
import { clockOffset, devClock, setClockOffset } from './standIns/clock';

/** The emulator never fires scheduled functions, so they are run from here. */
export async function runJob(functions: Functions, name: JobName): Promise<void> {
  await functions[name].run({ scheduleTime: new Date().toISOString() });
}

/** Runs the jobs whose time has come since `from`. */
export async function runDueJobs(functions: Functions, from: Instant): Promise<void> {
  const now = devClock.now();
  const passed = (period: number): boolean => Math.floor(now / period) > Math.floor(from / period);
  const struck = (hour: string): boolean => passed(HOUR) && timeOf(now).startsWith(hour);
  if (passed(30 * MINUTE)) await runJob(functions, 'syncFeeds');
  if (passed(5 * MINUTE)) await runJob(functions, 'assign');
  if (struck('08') || struck('18')) await runJob(functions, 'sendReminders');
  if (struck('04')) await runJob(functions, 'purgeAccounts');
  await runJob(functions, 'sweepOutbox');
}

/** Moves the clock forward an hour at a time, so that every job on the way runs at its own time. */
export async function advanceClock(functions: Functions, to: Instant): Promise<void> {
  if (to - devClock.now() > 31 * DAY) throw new Error('The clock moves at most 31 days at a time.');
  for (let from = devClock.now(); from < to; from = devClock.now()) {
    const next = Math.min(to, (Math.floor(from / HOUR) + 1) * HOUR);
    setClockOffset(clockOffset() + next - from);
    await runDueJobs(functions, from);
  }
}
