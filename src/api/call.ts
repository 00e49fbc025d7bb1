import { httpsCallable } from 'firebase/functions';
import { z } from 'zod';
import type { CallableInput, CallableName, CallableResult } from '@domain/callables';
import { Refusal, REFUSAL_REASONS } from '@domain/refusal';
import { services } from '@/config/services';

const refused = z.object({
  details: z.object({ reason: z.enum(REFUSAL_REASONS), stepId: z.string().nullish() }),
});

/** Rejects with a `Refusal` when the server said no, and with anything else when it may not have heard. */
async function call<Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>,
): Promise<CallableResult<Name>> {
  try {
    const [callable, data] = name === 'syncNow' ? [name, input] : ['act', { name, input }];
    return (await httpsCallable<unknown, CallableResult<Name>>(services().firebase.functions, callable)(data))
      .data;
  } catch (error) {
    const refusal = refused.safeParse(error);
    throw refusal.success ? new Refusal(refusal.data.details.reason, refusal.data.details.stepId) : error;
  }
}

/** One of the server's actions, as a function for an api module to export. */
export const serverAction =
  <Name extends CallableName>(name: Name) =>
  (input: CallableInput<Name>): Promise<CallableResult<Name>> =>
    call(name, input);
