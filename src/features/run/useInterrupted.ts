import type { OutsideCleaning } from '@domain/earnings';
import type { OfferedRun } from '@domain/offeredRun';
import { offeredRunSource } from '@/api/cleanings';
import { outsideSource } from '@/api/earnings';
import { useLive } from '@/hooks/useLive';

export interface InterruptedState {
  offer: OfferedRun | null | undefined;
  outside: OutsideCleaning | null | undefined;
  /** What has become of the work, as far as the phone knows. */
  standing: 'unrecorded' | 'counted' | OfferedRun['status'];
}

export function useInterrupted(runId: string): InterruptedState {
  const offer = useLive(offeredRunSource(runId)).data;
  const outside = useLive(outsideSource(runId)).data;
  const standing =
    outside && (!offer || offer.status === 'left') ? 'counted' : (offer?.status ?? 'unrecorded');
  return { offer, outside, standing };
}
