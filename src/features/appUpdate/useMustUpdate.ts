import { isOlder } from '@domain/release';
import { releaseSource } from '@/api/network';
import { useLive } from '@/hooks/useLive';
import { expo } from '../../../app.json';

/** Whether the server has stopped serving this version of the app. Until it has said so, the app carries on. */
export function useMustUpdate(): boolean {
  const oldest = useLive(releaseSource()).data?.oldestApp;
  return oldest !== undefined && isOlder(expo.version, oldest);
}
