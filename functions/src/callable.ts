import type { User } from '@domain/account';
import type { CallableInput, CallableName, CallableResult } from '@domain/callables';
import type { Work } from './services';

export type Caller = Pick<User, 'id' | 'roles'>;

export type Handler<Name extends CallableName> = (
  work: Work,
  caller: Caller,
  input: CallableInput<Name>,
) => Promise<CallableResult<Name>>;
