import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';
import { z } from 'zod';
import type { Role } from '@domain/account';
import {
  CALLABLE_INPUTS,
  type CallableInput,
  type CallableName,
  type CallableResult,
} from '@domain/callables';
import { Refusal, type RefusalReason } from '@domain/refusal';
import { requestDeletion } from './accounts/deletion';
import { stopWorkingWith } from './accounts/relations';
import { addRole } from './accounts/roles';
import { saveSettlementAccount, shareSettlementAccount, showSettlementAccount } from './accounts/settlement';
import type { Caller, Handler } from './callable';
import {
  addCleaning,
  answerRequest,
  askBackup,
  cancelCleaning,
  editCleaning,
  markDone,
  reassignCleaning,
  sayOnMyWay,
} from './cleanings/actions';
import { judgeRun, offerRun } from './cleanings/offeredRuns';
import { recordRun } from './cleanings/recordRun';
import { read } from './data/collections';
import { isMigrated } from './data/format';
import { previewCalendar, syncNow, unlinkFeed } from './feeds/actions';
import { photoLinks } from './media/links';
import { uploadPhoto } from './media/upload';
import { withDelivery } from './notices/deliver';
import { forgetDevice, registerPushToken, releasePushToken } from './notices/devices';
import { sendTestPush } from './notices/testPush';
import { markSeen, readInbox } from './notices/inbox';
import { chooseApplicant, endTerm } from './postings/hiring';
import type { Services } from './services';

/** A `member` has any role. A `newcomer` is signed in, with or without one. */
type Audience = Role | 'member' | 'newcomer' | 'anyone';

const ACTIONS: { [Name in CallableName]: [Audience, Handler<Name>] } = {
  addRole: ['newcomer', addRole],
  requestDeletion: ['member', requestDeletion],
  saveSettlementAccount: ['manager', saveSettlementAccount],
  shareSettlementAccount: ['manager', shareSettlementAccount],
  showSettlementAccount: ['host', showSettlementAccount],
  registerPushToken: ['member', registerPushToken],
  releasePushToken: ['member', releasePushToken],
  forgetDevice: ['anyone', forgetDevice],
  sendTestPush: ['member', sendTestPush],
  markSeen: ['member', markSeen],
  readInbox: ['member', readInbox],
  stopWorkingWith: ['manager', stopWorkingWith],
  syncNow: ['host', syncNow],
  previewCalendar: ['host', previewCalendar],
  unlinkFeed: ['host', unlinkFeed],
  addCleaning: ['host', addCleaning],
  reassignCleaning: ['host', reassignCleaning],
  cancelCleaning: ['host', cancelCleaning],
  editCleaning: ['host', editCleaning],
  askBackup: ['host', askBackup],
  markDone: ['host', markDone],
  sayOnMyWay: ['manager', sayOnMyWay],
  answerRequest: ['manager', answerRequest],
  recordRun: ['manager', recordRun],
  offerRun: ['manager', offerRun],
  judgeRun: ['host', judgeRun],
  uploadPhoto: ['member', uploadPhoto],
  photoLinks: ['member', photoLinks],
  chooseApplicant: ['host', chooseApplicant],
  endTerm: ['host', endTerm],
};

const envelope = z.object({ name: z.object(CALLABLE_INPUTS).keyof(), input: z.unknown() });

const CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  upgrading: 'unavailable',
  signed_out: 'unauthenticated',
  account_deleted: 'permission-denied',
  wrong_role: 'permission-denied',
  not_yours: 'permission-denied',
  invalid_input: 'invalid-argument',
};

function parsed<T>(schema: z.ZodType<T>, data: unknown): T {
  const result = schema.safeParse(data);
  if (!result.success) throw new Refusal('invalid_input');
  return result.data;
}

async function admit({ db }: Services, userId: string | undefined, audience: Audience): Promise<Caller> {
  if (!userId && audience !== 'anyone') throw new Refusal('signed_out');
  const [user, migrated] = await Promise.all([
    userId ? read(db, 'users', userId) : undefined,
    isMigrated(db),
  ]);
  if (!migrated) throw new Refusal('upgrading');
  if (user?.deletionRequestedAt) throw new Refusal('account_deleted');
  const roles = user?.roles ?? [];
  const fits =
    audience === 'anyone' ||
    audience === 'newcomer' ||
    (audience === 'member' ? roles.length > 0 : roles.includes(audience));
  if (!fits) throw new Refusal('wrong_role');
  return { id: userId ?? '', roles };
}

async function perform<Name extends CallableName>(
  services: Services,
  userId: string | undefined,
  name: Name,
  input: unknown,
): Promise<CallableResult<Name>> {
  const [audience, handler] = ACTIONS[name];
  const caller = await admit(services, userId, audience);
  const checked = parsed<unknown>(CALLABLE_INPUTS[name], input) as CallableInput<Name>;
  return withDelivery(services, (work) => handler(work, caller, checked));
}

/** Checks the caller and the input, runs the named action, and passes a refusal's reason on to the app. */
export async function act(services: Services, userId: string | undefined, data: unknown): Promise<unknown> {
  try {
    const { name, input } = parsed(envelope, data);
    return await perform(services, userId, name, input);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { reason, stepId } = error;
    throw new HttpsError(CODES[reason] ?? 'failed-precondition', reason, { reason, stepId });
  }
}
