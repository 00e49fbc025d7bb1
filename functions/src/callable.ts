import { type CallableRequest, type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';
import type { Role, User } from '@domain/account';
import {
  CALLABLE_INPUTS,
  type CallableInput,
  type CallableName,
  type CallableResult,
} from '@domain/callables';
import { Refusal, type RefusalReason } from '@domain/refusal';
import { read } from './data/collections';
import type { Services } from './services';

export type Caller = Pick<User, 'id' | 'roles'>;

export type Handler<Name extends CallableName> = (
  services: Services,
  caller: Caller,
  input: CallableInput<Name>,
) => Promise<CallableResult<Name>>;

/** A `member` has any role. A `newcomer` is signed in, with or without one. */
export type Audience = Role | 'member' | 'newcomer';

const CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  signed_out: 'unauthenticated',
  account_deleted: 'permission-denied',
  wrong_role: 'permission-denied',
  not_yours: 'permission-denied',
  invalid_input: 'invalid-argument',
};

async function admit({ db }: Services, userId: string | undefined, audience: Audience): Promise<Caller> {
  if (!userId) throw new Refusal('signed_out');
  const user = await read(db, 'users', userId);
  if (user?.deletionRequestedAt) throw new Refusal('account_deleted');
  const roles = user?.roles ?? [];
  const fits =
    audience === 'newcomer' || (audience === 'member' ? roles.length > 0 : roles.includes(audience));
  if (!fits) throw new Refusal('wrong_role');
  return { id: userId, roles };
}

/** Checks the caller and the input, runs the handler, and passes a refusal's reason on to the app. */
export async function answerCall<Name extends CallableName>(
  services: Services,
  name: Name,
  audience: Audience,
  handler: Handler<Name>,
  request: CallableRequest<unknown>,
): Promise<CallableResult<Name>> {
  try {
    const caller = await admit(services, request.auth?.uid, audience);
    const input = CALLABLE_INPUTS[name].safeParse(request.data);
    if (!input.success) throw new Refusal('invalid_input');
    return await handler(services, caller, input.data as CallableInput<Name>);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    throw new HttpsError(CODES[error.reason] ?? 'failed-precondition', error.reason, {
      reason: error.reason,
    });
  }
}
