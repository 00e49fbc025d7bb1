import { useEffect, useEffectEvent } from 'react';
import type { Cleaning } from '@domain/cleaning';
import { entriesSource } from '@/api/notices';
import { queue } from '@/features/queue';
import { useIsInView } from '@/hooks/useIsInView';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { useOnline } from '@/store/connection';

/** Tells the server that the user has a cleaning before their eyes, whenever that would open a notice. */
export function useSeen(cleaning: Cleaning): void {
  const { user } = useMember();
  const entries = useLive(entriesSource(cleaning.id, user.id)).data;
  const unopened = entries?.filter(({ deliveries }) => deliveries[user.id]?.openedAt === null).length;
  const [isInView, online] = [useIsInView(), useOnline()];
  // Offline there is no telling what is unopened.
  const occasion = isInView && (unopened || !online) ? `${cleaning.revision} ${unopened}` : null;
  const note = useEffectEvent(() => queue.noteSeen(cleaning));
  useEffect(() => {
    if (occasion) note();
  }, [occasion]);
}
