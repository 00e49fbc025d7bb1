import { isUnread, type Thread } from '@domain/chat';
import { activeThreadsSource, readMarksSource } from '@/api/chat';
import { FIRST_PAGE, type Paged, useLive, usePaged } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';

export interface ActiveThreads extends Paged<Thread> {
  unreadIds: string[];
}

/** The threads in which someone has written, and which of them the user has not read. */
export function useActiveThreads(): ActiveThreads {
  const { user } = useMember();
  const active = usePaged((max) => activeThreadsSource(user.id, max));
  const marks = useLive(readMarksSource(user.id, active.limit ?? FIRST_PAGE)).data;
  // Marks of threads that the user has left can crowd out others, so nothing is claimed beyond the last mark.
  const horizon = marks?.length === active.limit ? (marks?.at(-1)?.readAt ?? 0) : 0;
  const unread =
    marks &&
    active.data?.filter(
      (thread) =>
        (thread.activeAt ?? 0) >= horizon &&
        isUnread(
          thread,
          user.id,
          marks.find(({ threadId }) => threadId === thread.id),
        ),
    );
  return { ...active, unreadIds: unread?.map(({ id }) => id) ?? [] };
}
