import { useCallback, useMemo } from 'react';
import type { Cleaning } from '@domain/cleaning';
import { emptyRun, type Run, type RunAction } from '@domain/run';
import { runSource } from '@/api/cleanings';
import { queue, useQueue } from '@/features/queue';
import { withSteps } from '@/features/queue/edits';
import { stepsOf } from '@/features/queue/state';
import { useLive } from '@/hooks/useLive';
import { t } from '@/i18n';
import { type Live, peek } from '@/store/live';
import { toast } from '@/store/prompts';

/** Queues a step. If the run cannot take it, it tells the user why and returns false. */
export function takeStep(cleaning: Cleaning, action: RunAction): boolean {
  const reason = queue.takeStep(cleaning, peek(runSource(cleaning)).data ?? emptyRun(cleaning.id), action);
  if (reason) toast(t(`problem.${reason}`), 'danger');
  return !reason;
}

export interface RunInHand {
  cleaning: Cleaning;
  run: Run;

  take(action: RunAction): boolean;
}

export function useRun(cleaning: Cleaning): Live<RunInHand> {
  const { data: saved, error } = useLive(runSource(cleaning));
  const items = useQueue((state) => state.items);
  const take = useCallback((action: RunAction) => takeStep(cleaning, action), [cleaning]);
  const data = useMemo(() => {
    if (saved === undefined) return undefined;
    const queued = stepsOf(items, cleaning.id);
    return { cleaning, run: withSteps(saved ?? emptyRun(cleaning.id), queued), take };
  }, [cleaning, items, saved, take]);
  return { data, error };
}
