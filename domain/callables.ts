import { z } from 'zod';
import { PUSH_PLATFORMS, roleForm, settlementForm } from './account';
import { cleaningForm } from './cleaning';
import { feedUrl, type LinkedCalendar } from './feeds/feed';
import type { SyncError } from './feeds/syncError';
import { day, id, MAX_FEE } from './fields';
import { LANGUAGES } from './language';
import type { DeviceResult } from './notices/attempts';
import { MAX_LINKS_PER_CALL, photoTarget } from './photo';
import { SLOTS } from './place';
import { MAX_STEPS_PER_CALL, type Run, runSchema, runStep } from './run';

export const FUNCTIONS_REGION = 'asia-northeast3';

const language = z.enum(LANGUAGES);
const token = z.string().min(1).max(1000);

/** What the app may ask of the server. */
export const CALLABLE_INPUTS = {
  addRole: roleForm.safeExtend({ language }),
  registerPushToken: z.object({ token, platform: z.enum(PUSH_PLATFORMS), language }),
  releasePushToken: z.object({ token }),
  forgetDevice: z.object({ userId: id, token }),
  sendTestPush: z.object({ token }),
  /** `ago` is how long before this call the cleaning was on screen, since a phone's clock may be wrong. */
  markSeen: z.object({ cleaningId: id, revision: z.int().nonnegative(), ago: z.int().nonnegative() }),
  readInbox: z.object({}),
  stopWorkingWith: z.object({ hostId: id, stopped: z.boolean() }),
  saveSettlementAccount: settlementForm,
  shareSettlementAccount: z.object({ shared: z.boolean() }),
  showSettlementAccount: z.object({ managerId: id }),
  requestDeletion: z.object({ confirmed: z.literal(true) }),
  /** With `url`, that calendar is linked first. */
  syncNow: z.object({ accommodationId: id, url: feedUrl.nullish() }),
  previewCalendar: z.object({ accommodationId: id, url: feedUrl }),
  /** Without `calendarId`, all of the place's calendars go. */
  unlinkFeed: z.object({ accommodationId: id, calendarId: id.optional() }),
  addCleaning: cleaningForm,
  editCleaning: z
    .object(cleaningForm.shape)
    .omit({ id: true, accommodationId: true })
    .partial()
    .extend({ cleaningId: id }),
  askBackup: z.object({ cleaningId: id }),
  markDone: z.object({ cleaningId: id, managerId: id.nullable() }),
  reassignCleaning: z.object({ cleaningId: id, managerId: id }),
  cancelCleaning: z.object({ cleaningId: id }),
  answerRequest: z.object({ cleaningId: id, date: day, answer: z.enum(['accept', 'decline']) }),
  sayOnMyWay: z.object({ cleaningId: id, date: day }),
  recordRun: z.object({ cleaningId: id, date: day, steps: z.array(runStep).min(1).max(MAX_STEPS_PER_CALL) }),
  offerRun: z.object({ offerId: id, cleaningId: id, date: day, run: runSchema }),
  judgeRun: z.object({ offerId: id, take: z.boolean() }),
  uploadPhoto: z.object({ photoId: id, target: photoTarget, base64: z.string() }),
  photoLinks: z.object({ photoIds: z.array(id).min(1).max(MAX_LINKS_PER_CALL) }),
  chooseApplicant: z.object({
    postingId: id,
    managerId: id,
    accommodationId: id,
    slot: z.enum(SLOTS),
    fee: z.int().min(0).max(MAX_FEE).optional(),
    keep: z.boolean().optional(),
  }),
  endTerm: z.object({ accommodationId: id, managerId: id, term: z.enum(['fee', 'handover']) }),
};

interface Results {
  showSettlementAccount: z.output<typeof settlementForm> | null;
  syncNow: { error: SyncError | null };
  previewCalendar: { error: SyncError } | Pick<LinkedCalendar, 'platform' | 'checkouts'>;
  recordRun: Run;
  /** The photos whose bytes the server lacks. */
  offerRun: string[];
  sendTestPush: DeviceResult;
  /** Links by photo id, without the photos that the caller may not see. */
  photoLinks: Record<string, string>;
}

export type CallableName = keyof typeof CALLABLE_INPUTS;
export type CallableInput<Name extends CallableName> = z.output<(typeof CALLABLE_INPUTS)[Name]>;
export type CallableResult<Name extends CallableName> = Name extends keyof Results ? Results[Name] : void;
