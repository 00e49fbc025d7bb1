import { create } from 'zustand';
import { pushLink } from '@domain/ports';
import { useSession } from '@/store/session';

/** The chat room that is on screen. */
export const useOpenRoom = create<{ threadId: string | null }>(() => ({ threadId: null }));

/** Whether to show a push that arrives while the app is open. */
export function isWorthShowing(data: unknown): boolean {
  const link = pushLink.safeParse(data).data;
  return (
    link !== undefined &&
    link.userId === useSession.getState().member?.user.id &&
    link.threadId !== useOpenRoom.getState().threadId
  );
}
