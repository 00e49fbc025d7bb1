import { onDocumentCreated, onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';
import { type CallableFunction, type HttpsFunction, onCall, onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { onSchedule, type ScheduleFunction, type ScheduleOptions } from 'firebase-functions/scheduler';
import { FUNCTIONS_REGION } from '@domain/callables';
import { followProfile } from './accounts/followProfile';
import { followUser } from './accounts/followUser';
import { purgeAccounts } from './accounts/purge';
import { act } from './act';
import { followMessage } from './chat/followMessage';
import { changeOf } from './data/change';
import { table } from './data/collections';
import { isMigrated } from './data/format';
import { passOver } from './data/unreadable';
import { syncFeeds } from './feeds/syncFeeds';
import { withDelivery } from './notices/deliver';
import { sweep } from './notices/sweep';
import { followPosting } from './postings/applications';
import { assignDue, followPlace } from './schedule/triggers';
import type { Services, Work } from './services';
import { failingChecks } from './upkeep/health';
import { tidy } from './upkeep/tidy';

const COMMON = { region: FUNCTIONS_REGION, memory: '512MiB', maxInstances: 10 } as const;

type Callable = CallableFunction<unknown, Promise<unknown>>;

// A job that runs every minute needs no retry: its next run is one.
const JOBS = {
  syncFeeds: [syncFeeds, { schedule: '*/30 * * * *', retryCount: 1, memory: '1GiB' }],
  assign: [assignDue, { schedule: '* * * * *', retryCount: 0 }],
  sendReminders: [sweep, { schedule: '0 8,18 * * *', retryCount: 3 }],
  sweepOutbox: [sweep, { schedule: '* * * * *', retryCount: 0 }],
  purgeAccounts: [purgeAccounts, { schedule: '0 4 * * *', retryCount: 3 }],
  tidy: [tidy, { schedule: '0 3 * * *', retryCount: 1 }],
} satisfies Record<string, [(work: Work) => Promise<void>, ScheduleOptions]>;
export type JobName = keyof typeof JOBS;

export type Functions = Record<'act' | 'syncNow', Callable> & { health: HttpsFunction } & Record<
    JobName,
    ScheduleFunction
  > &
  Record<`on${string}`, object>;

/** `services` is first called on an invocation, when settings and secrets can be read. */
export function createFunctions(services: () => Services): Functions {
  /** Background work leaves data alone until it is migrated, and is not tried again for an unreadable document. */
  async function work<Given extends unknown[]>(
    run: (given: Work, ...rest: Given) => Promise<void>,
    ...rest: Given
  ): Promise<void> {
    if (await isMigrated(services().db))
      await withDelivery(services(), (given) => run(given, ...rest)).catch(passOver);
    else logger.warn('The stored data is in another format. Run npm run migrate.');
  }

  const jobs = Object.entries(JOBS).map(([name, [run, options]]) => [
    name,
    onSchedule({ ...COMMON, timeZone: 'Asia/Seoul', timeoutSeconds: 540, ...options }, () =>
      work(async (given) => {
        await run(given);
        await table(given.db, 'heartbeats').doc(name).set({ at: given.clock.now() });
      }),
    ),
  ]);

  const trigger = { ...COMMON, retry: true };

  return {
    act: onCall(COMMON, ({ auth, data }) => act(services(), auth?.uid, data)),
    syncNow: onCall(COMMON, ({ auth, data }) => act(services(), auth?.uid, { name: 'syncNow', input: data })),

    health: onRequest({ ...COMMON, maxInstances: 1 }, async (_request, response) => {
      const failing = await failingChecks(services());
      response.status(failing.length > 0 ? 503 : 200).json({ failing });
    }),
    ...(Object.fromEntries(jobs) as Record<JobName, ScheduleFunction>),

    onPlaceChanged: onDocumentWritten({ ...trigger, document: 'accommodations/{id}' }, ({ data }) =>
      work(followPlace, changeOf('accommodations', data)),
    ),
    onUserChanged: onDocumentUpdated({ ...trigger, document: 'users/{id}' }, ({ data }) =>
      work(followUser, changeOf('users', data)),
    ),
    onProfileChanged: onDocumentUpdated({ ...trigger, document: 'managerProfiles/{id}' }, ({ data }) =>
      work(followProfile, changeOf('managerProfiles', data)),
    ),
    onPostingChanged: onDocumentUpdated({ ...trigger, document: 'jobPostings/{id}' }, ({ params }) =>
      work(followPosting, params.id),
    ),
    onApplicationChanged: onDocumentWritten({ ...trigger, document: 'applications/{id}' }, ({ params }) =>
      work(followPosting, params.id.replace(/_.*/, '')),
    ),
    onMessageSent: onDocumentCreated(
      { ...trigger, document: 'threads/{threadId}/messages/{id}' },
      ({ params }) => work(followMessage, params.threadId, params.id),
    ),
  };
}
