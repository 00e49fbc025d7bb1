import { createContext, useContext } from 'react';
import type { Member } from '@/store/session';

export const MemberContext = createContext<Member | null>(null);

/** The signed-in user, for the screens that exist only while there is one. */
export function useMember(): Member {
  const member = useContext(MemberContext);
  if (!member) throw new Error('This screen needs a signed-in user');
  return member;
}
