import { present } from '@domain/lists';
import { RELEASE_ID } from '@domain/release';
import { HOUR, MINUTE } from '@domain/time';
import { read, readVersioned } from '../data/collections';
import { isMigrated } from '../data/format';
import { dueBy } from '../notices/sweep';
import type { Services } from '../services';

/** How long each job may go without finishing. The reminders' ticks are the sweep's work too. */
const PATIENCE = {
  assign: 10 * MINUTE,
  sweepOutbox: 10 * MINUTE,
  syncFeeds: 75 * MINUTE,
  purgeAccounts: 26 * HOUR,
  tidy: 26 * HOUR,
};

const STUCK_AFTER = 30 * MINUTE;

/** The names of the checks that fail. Nothing else leaves here, so it holds no personal data. */
export async function failingChecks({ db, clock, push, media }: Services): Promise<string[]> {
  const now = clock.now();

  async function isOnTime(job: string, patience: number): Promise<boolean> {
    // A job that has never run is waited for from when the project was set up.
    const last =
      (await read(db, 'heartbeats', job))?.at ??
      (await readVersioned(db, 'release', RELEASE_ID))?.version.toMillis() ??
      0;
    return now - last <= patience;
  }

  const checks: [string, Promise<unknown>][] = [
    ['format', isMigrated(db)],
    ...Object.entries(PATIENCE).map(([job, patience]): [string, Promise<boolean>] => [
      job,
      isOnTime(job, patience),
    ]),
    [
      'outbox',
      dueBy(db, now - STUCK_AFTER)
        .limit(1)
        .get()
        .then(({ empty }) => empty),
    ],
    ['gateway', push.probe()],
    ['storage', media.remove('health/nothing')],
  ];
  return present(
    await Promise.all(
      checks.map(([name, check]) =>
        check.then(
          (passed) => (passed === false ? name : null),
          () => name,
        ),
      ),
    ),
  );
}
