import { httpsCallable } from 'firebase/functions';
import { z } from 'zod';
import type { CallableInput, CallableName, CallableResult } from '@domain/callables';
import { Refusal, REFUSAL_REASONS } from '@domain/refusal';
import { services } from '@/config/services';
import { useConnection } from '@/store/connection';
import { LocalProblem } from './problems';

const refused = z.object({ details: z.object({ reason: z.enum(REFUSAL_REASONS) }) });

/** Rejects with a `Refusal` when the server said no, and with anything else when it may not have heard. */
async function call<Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>,
): Promise<CallableResult<Name>> {
  if (!useConnection.getState().connected) throw new LocalProblem('offline');
  try {
    const [callable, data] = name === 'syncNow' ? [name, input] : ['act', { name, input }];
    return (await httpsCallable<unknown, CallableResult<Name>>(services().firebase.functions, callable)(data))
      .data;
  } catch (error) {
    const refusal = refused.safeParse(error);
    throw refusal.success ? new Refusal(refusal.data.details.reason) : error;
  }
}

/** One of the server's actions, as a function for an api module to export. */
export const serverAction =
  <Name extends CallableName>(name: Name) =>
  (input: CallableInput<Name>): Promise<CallableResult<Name>> =>
    call(name, input);
