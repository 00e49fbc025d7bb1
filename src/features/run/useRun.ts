import { randomUUID } from 'expo-crypto';
import { useCallback, useMemo } from 'react';
import type { Cleaning } from '@domain/cleaning';
import { applyStep, emptyRun, obstacle, type Run, type RunAction } from '@domain/run';
import { runSource } from '@/api/cleanings';
import { services } from '@/config/services';
import { changeQueue, type QueuedStep, stepsOf, useQueue } from '@/features/offline/queue';
import { useLive } from '@/hooks/useLive';
import { t } from '@/i18n';
import { type Live, peek } from '@/store/live';
import { toast } from '@/store/prompts';

/** The server's run with the queued steps on top. */
const withQueued = (run: Run, queued: QueuedStep[]): Run =>
  queued.reduce((sofar, { step }) => (obstacle(sofar, step.action) ? sofar : applyStep(sofar, step)), run);

/** Queues a step. If the run cannot take it, it tells the user why and returns false. */
function takeStep(cleaning: Cleaning, action: RunAction): boolean {
  const saved = peek(runSource(cleaning)).data ?? emptyRun(cleaning.id);
  const reason = obstacle(withQueued(saved, stepsOf(useQueue.getState().items, cleaning.id)), action);
  if (reason) {
    toast(t(`problem.${reason}`), 'danger');
    return false;
  }
  const step = { id: randomUUID(), at: services().clock.now(), action };
  changeQueue(({ items, runs }) => {
    const local = runs.find((run) => run.cleaning.id === cleaning.id) ?? { cleaning, photoIds: [] };
    const photoIds = action.type === 'photo' ? [...local.photoIds, action.photoId] : local.photoIds;
    return {
      items: [...items, { id: step.id, type: 'step', cleaningId: cleaning.id, step }],
      runs: [...runs.filter((run) => run !== local), { ...local, photoIds }],
    };
  });
  return true;
}

export interface RunInHand {
  cleaning: Cleaning;
  run: Run;
  queued: QueuedStep[];
  take(action: RunAction): boolean;
}

export function useRun(cleaning: Cleaning): Live<RunInHand> {
  const { data: saved, error } = useLive(runSource(cleaning));
  const items = useQueue((queue) => queue.items);
  const take = useCallback((action: RunAction) => takeStep(cleaning, action), [cleaning]);
  const data = useMemo(() => {
    if (saved === undefined) return undefined;
    const queued = stepsOf(items, cleaning.id);
    return { cleaning, run: withQueued(saved ?? emptyRun(cleaning.id), queued), queued, take };
  }, [cleaning, items, saved, take]);
  return { data, error };
}
