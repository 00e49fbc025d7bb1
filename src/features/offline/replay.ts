import { isConfirmed } from '@domain/cleaning';
import { managerOpenSource } from '@/api/cleanings';
import type { Stop } from '@/config/services';
import { onReconnect } from '@/store/connection';
import { backoff, peek, useLiveStore } from '@/store/live';
import { useSession } from '@/store/session';
import { laneOf, nextBatches } from './batches';
import {
  changeQueue,
  type LocalRun,
  markItems,
  type QueueItem,
  queueSaved,
  stepsOf,
  useQueue,
} from './queue';
import { transmit } from './transmit';

interface Lane {
  sending: boolean;
  failures: number;
  /** Set while it sits out a backoff. */
  timer?: ReturnType<typeof setTimeout>;
}

const lanes = new Map<string, Lane>();

async function send(name: string, lane: Lane, batch: QueueItem[]): Promise<void> {
  lane.sending = true;
  try {
    await queueSaved();
    await transmit(batch);
    lane.failures = 0;
  } catch {
    lane.timer = setTimeout(() => wake(lane), backoff(lane.failures++));
    const waiting = useQueue.getState().items.filter((item) => laneOf(item) === name && !item.stalled);
    if (waiting.length > 0)
      markItems(
        waiting.map(({ id }) => id),
        { stalled: true },
      );
  }
  lane.sending = false;
  pump();
}

function pump(): void {
  for (const [name, batch] of nextBatches(useQueue.getState().items)) {
    const lane = lanes.get(name) ?? { sending: false, failures: 0 };
    lanes.set(name, lane);
    if (!lane.sending && !lane.timer) void send(name, lane, batch);
  }
}

function wake(lane: Lane): void {
  clearTimeout(lane.timer);
  lane.timer = undefined;
  pump();
}

export function retryItem(item: QueueItem): void {
  markItems([item.id], { refusal: undefined, stalled: false });
  lanes.forEach(wake);
}

/** Lets go of the runs that are wholly on the server and no longer under way. */
function releaseEndedRuns(): void {
  const userId = useSession.getState().member?.user.id;
  const { items, runs } = useQueue.getState();
  const open = userId && runs.length > 0 ? peek(managerOpenSource(userId)).data : undefined;
  if (!open) return;
  const isLive = ({ cleaning: { id, requestedAt } }: LocalRun): boolean =>
    stepsOf(items, id).length > 0 ||
    open.some(
      (cleaning) => cleaning.id === id && cleaning.requestedAt === requestedAt && isConfirmed(cleaning),
    );
  if (!runs.every(isLive)) changeQueue(() => ({ runs: runs.filter(isLive) }));
}

/** Sends whatever is queued, now and whenever more is, until stopped. */
export function replayQueue(): Stop {
  const stops = [
    useQueue.subscribe(pump),
    useQueue.subscribe(releaseEndedRuns),
    useLiveStore.subscribe(releaseEndedRuns),
    onReconnect(() => lanes.forEach(wake)),
  ];
  pump();
  return () => {
    stops.forEach((stop) => stop());
    lanes.forEach(({ timer }) => clearTimeout(timer));
    lanes.clear();
  };
}
