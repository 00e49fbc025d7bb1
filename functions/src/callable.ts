import type { User } from '@domain/account';
import type { CallableInput, CallableName, CallableResult } from '@domain/callables';
import type { Services } from './services';

export type Caller = Pick<User, 'id' | 'roles'>;

export type Handler<Name extends CallableName> = (
  services: Services,
  caller: Caller,
  input: CallableInput<Name>,
) => Promise<CallableResult<Name>>;
