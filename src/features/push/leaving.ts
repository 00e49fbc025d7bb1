import { forgetDevice } from '@/api/devices';
import { withinPatience } from '@/api/firestore';
import { services, type Stop } from '@/config/services';
import { onReconnect } from '@/store/connection';
import { backoff } from '@/store/live';
import { deviceMemory, recall } from './deviceMemory';

let attempt: Promise<void> | null = null;

async function leave(): Promise<void> {
  const { leaving } = await recall();
  if (!leaving) return;
  const { userId, token } = leaving;
  await Promise.all([token && forgetDevice({ userId, token }), services().push.unregister()]);
  deviceMemory.setState({ leaving: null });
}

/** Rejects until both the server and the push service know of the last sign-out. */
export const finishLeaving = (): Promise<void> =>
  (attempt ??= withinPatience(leave()).finally(() => (attempt = null)));

/** Sign-out goes ahead even if nobody can be told now. */
export async function releasePush(userId: string): Promise<void> {
  deviceMemory.setState({ token: null, leaving: { userId, token: (await recall()).token } });
  await finishLeaving().catch(() => undefined);
}

/** Keeps trying to finish a sign-out, across restarts, until stopped. */
export function keepLeaving(): Stop {
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function tryNow(): void {
    finishLeaving().then(
      () => (failures = 0),
      () => {
        clearTimeout(timer);
        timer = setTimeout(tryNow, backoff(failures++));
      },
    );
  }

  tryNow();
  const stops = [onReconnect(tryNow), deviceMemory.subscribe(({ leaving }) => leaving && tryNow())];
  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
