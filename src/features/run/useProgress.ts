import { type Cleaning, isConfirmed, type Status } from '@domain/cleaning';
import { useQueue } from '@/features/queue';
import { stepsOf } from '@/features/queue/state';

/** A cleaning's status with what this phone has yet to send on top. */
export function useProgress({ id, status }: Cleaning): Status {
  return useQueue(({ items }) => {
    const unsent = isConfirmed({ status }) ? stepsOf(items, id).map(({ step }) => step.action.type) : [];
    if (unsent.includes('finish')) return 'done';
    return unsent.includes('start') ? 'in_progress' : status;
  });
}
