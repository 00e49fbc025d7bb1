import pLimit from 'p-limit';
import { useEffect, useEffectEvent } from 'react';
import { OPEN_FOR } from '@domain/chat';
import type { Instant } from '@domain/time';
import { saveReadMark } from '@/api/chat';
import { services } from '@/config/services';
import { useOpenRoom } from '@/features/push/audience';
import { useIsInView } from '@/hooks/useIsInView';
import { useMember } from '@/hooks/useMember';
import { useOnline } from '@/store/connection';
import { useSession } from '@/store/session';

// A room's closing must not overtake its opening.
const inOrder = pLimit(1);

/** While a room is in view, says so, and that it has been read as far as `readAt`. */
export function useReadMark(threadId: string, readAt: Instant | undefined): void {
  const { user } = useMember();
  const [isInView, online] = [useIsInView(), useOnline()];
  const isOpen = isInView && online && readAt !== undefined;
  const mark = useEffectEvent((open: boolean) => {
    const fields = {
      threadId,
      userId: user.id,
      readAt: readAt ?? 0,
      openUntil: open ? services().clock.now() + OPEN_FOR : 0,
    };
    // A mark that is lost costs one push too many.
    if (useSession.getState().member) inOrder(() => saveReadMark(fields)).catch(() => undefined);
  });

  useEffect(() => {
    if (isOpen) mark(true);
  }, [isOpen, readAt]);

  useEffect(() => {
    if (!isOpen) return undefined;
    useOpenRoom.setState({ threadId });
    const timer = setInterval(() => mark(true), OPEN_FOR * 0.75);
    return () => {
      clearInterval(timer);
      useOpenRoom.setState({ threadId: null });
      mark(false);
    };
  }, [isOpen, threadId]);
}
