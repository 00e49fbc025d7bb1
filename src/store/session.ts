import { z } from 'zod';
import { create } from 'zustand';
import { type Role, ROLES, type User, userSchema } from '@domain/account';

export const memberSchema = z.object({
  user: userSchema,
  /** The role that the app is showing. */
  role: z.enum(ROLES),
});
export type Member = z.output<typeof memberSchema>;

interface Session {
  stage: 'loading' | 'signedOut' | 'choosingRole' | 'ready';
  /** Set while the stage is `ready`. */
  member: Member | null;
}

export const useSession = create<Session>(() => ({ stage: 'loading', member: null }));

export function currentUser(): User {
  const { member } = useSession.getState();
  if (!member) throw new Error('Nobody is signed in');
  return member.user;
}

export function switchRole(role: Role): void {
  useSession.setState(({ member }) => ({ member: member && { ...member, role } }));
}
