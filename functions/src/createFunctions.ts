import { onDocumentCreated, onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';
import { type CallableFunction, onCall } from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction, type ScheduleOptions } from 'firebase-functions/scheduler';
import { type CallableName, type CallableResult, FUNCTIONS_REGION } from '@domain/callables';
import { requestDeletion } from './accounts/deletion';
import { followUser } from './accounts/followUser';
import { purgeAccounts } from './accounts/purge';
import { addRole } from './accounts/roles';
import { saveSettlementAccount } from './accounts/settlement';
import { assignDue, followPlace } from './schedule/triggers';
import { answerCall, type Audience, type Handler } from './callable';
import { noteLastMessage } from './chat/lastMessage';
import { addCleaning, answerRequest, cancelCleaning, reassignCleaning } from './cleanings/actions';
import { recordRun } from './cleanings/recordRun';
import { syncFeeds, syncNow, unlinkFeed } from './feeds/actions';
import { chooseApplicant } from './postings/chooseApplicant';
import { photoLinks } from './media/links';
import { uploadPhoto } from './media/upload';
import { registerPushToken, releasePushToken } from './push/tokens';
import { noteOpened } from './reminders/opened';
import { sendReminders, sweep } from './reminders/ticks';
import type { Services } from './services';

const COMMON = { region: FUNCTIONS_REGION, memory: '512MiB' } as const;

type Callables = { [Name in CallableName]: CallableFunction<unknown, Promise<CallableResult<Name>>> };
export type JobName = 'syncFeeds' | 'assign' | 'sendReminders' | 'sweepOutbox' | 'purgeAccounts';
type TriggerName = 'onPlaceChanged' | 'onUserChanged' | 'onInboxOpened' | 'onMessageSent';
export type Functions = Callables & Record<JobName, ScheduleFunction> & Record<TriggerName, object>;

/** `services` is first called on an invocation, when settings and secrets can be read. */
export function createFunctions(services: () => Services): Functions {
  const callable = <Name extends CallableName>(
    name: Name,
    audience: Audience,
    handler: Handler<Name>,
  ): CallableFunction<unknown, Promise<CallableResult<Name>>> =>
    onCall<unknown, Promise<CallableResult<Name>>>(COMMON, (request) =>
      answerCall(services(), name, audience, handler, request),
    );

  const job = (run: (given: Services) => Promise<void>, options: ScheduleOptions): ScheduleFunction =>
    onSchedule({ ...COMMON, timeZone: 'Asia/Seoul', timeoutSeconds: 540, ...options }, () => run(services()));

  const trigger = { ...COMMON, retry: true };

  return {
    addRole: callable('addRole', 'newcomer', addRole),
    registerPushToken: callable('registerPushToken', 'member', registerPushToken),
    releasePushToken: callable('releasePushToken', 'member', releasePushToken),
    saveSettlementAccount: callable('saveSettlementAccount', 'manager', saveSettlementAccount),
    requestDeletion: callable('requestDeletion', 'member', requestDeletion),
    syncNow: callable('syncNow', 'host', syncNow),
    unlinkFeed: callable('unlinkFeed', 'host', unlinkFeed),
    addCleaning: callable('addCleaning', 'host', addCleaning),
    reassignCleaning: callable('reassignCleaning', 'host', reassignCleaning),
    cancelCleaning: callable('cancelCleaning', 'host', cancelCleaning),
    answerRequest: callable('answerRequest', 'manager', answerRequest),
    recordRun: callable('recordRun', 'manager', recordRun),
    uploadPhoto: callable('uploadPhoto', 'member', uploadPhoto),
    photoLinks: callable('photoLinks', 'member', photoLinks),
    chooseApplicant: callable('chooseApplicant', 'host', chooseApplicant),

    // A job that runs every few minutes needs no retry: its next run is one.
    syncFeeds: job(syncFeeds, { schedule: '*/30 * * * *', retryCount: 1, memory: '1GiB' }),
    assign: job(assignDue, { schedule: '*/5 * * * *', retryCount: 0 }),
    sendReminders: job(sendReminders, { schedule: '0 8,18 * * *', retryCount: 3 }),
    sweepOutbox: job(sweep, { schedule: '* * * * *', retryCount: 0 }),
    purgeAccounts: job(purgeAccounts, { schedule: '0 4 * * *', retryCount: 3 }),

    onPlaceChanged: onDocumentWritten({ ...trigger, document: 'accommodations/{id}' }, ({ data }) =>
      followPlace(services(), data?.before.data(), data?.after.data()),
    ),
    onUserChanged: onDocumentUpdated({ ...trigger, document: 'users/{id}' }, ({ data }) =>
      followUser(services(), data?.before.data(), data?.after.data()),
    ),
    onInboxOpened: onDocumentUpdated({ ...trigger, document: 'inbox/{id}' }, ({ params }) =>
      noteOpened(services(), params.id),
    ),
    onMessageSent: onDocumentCreated(
      { ...trigger, document: 'threads/{threadId}/messages/{id}' },
      ({ params }) => noteLastMessage(services(), params.threadId),
    ),
  };
}
