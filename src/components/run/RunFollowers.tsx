import { type ReactElement, useEffect } from 'react';
import { cleaningSource } from '@/api/cleanings';
import { queue, useQueue } from '@/features/queue';
import { workOf } from '@/features/queue/state';
import { useLive } from '@/hooks/useLive';

function Follower({ cleaningId }: { cleaningId: string }): null {
  const { data, error } = useLive(cleaningSource(cleaningId));
  const cleaning = error === 'denied' ? null : data;
  const isSent = useQueue(({ items }) => workOf(items, cleaningId).length === 0);
  useEffect(() => {
    if (isSent && cleaning !== undefined) queue.follow(cleaningId, cleaning);
  }, [cleaningId, cleaning, isSent]);
  return null;
}

/** Draws nothing. It tells the queue what becomes of the cleanings whose runs it holds. */
export function RunFollowers(): ReactElement[] {
  return useQueue(({ runs }) => runs).map(({ cleaning }) => (
    <Follower key={cleaning.id} cleaningId={cleaning.id} />
  ));
}
