import { AppState } from 'react-native';
import { create } from 'zustand';
import type { PushToken } from '@domain/ports';
import { withinPatience } from '@/api/firestore';
import { registerPushToken, releasePushToken } from '@/api/notices';
import { services, type Stop } from '@/config/services';
import { language } from '@/i18n';
import { backoff } from '@/store/live';
import { useSession } from '@/store/session';

interface PushState {
  denied: boolean;
  /** This phone's token, once it is known. */
  device: PushToken | null;
}

export const usePush = create<PushState>(() => ({ denied: false, device: null }));

/** Asks for permission, then keeps this phone's token stored for the user. */
export function keepPushRegistered(userId: string): Stop {
  const { push } = services();
  let stopped = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let stored: string | undefined;

  async function store(device: PushToken | null): Promise<void> {
    if (stopped || !device) return;
    usePush.setState({ device });
    const isStored = stored === device.token && useSession.getState().member?.user.pushToken === device.token;
    if (!isStored) await registerPushToken({ ...device, language: language() });
    stored = device.token;
  }

  async function refresh(permission: Promise<boolean>): Promise<void> {
    const allowed = await permission;
    usePush.setState({ denied: !allowed });
    if (allowed) return store(await push.register(userId));
    // A push to a phone that shows none must read "no device", not "sent".
    const device = useSession.getState().member?.user.pushToken ? await push.register(userId) : null;
    if (device && !stopped) await releasePushToken(device);
  }

  function persist(attempt: Promise<void>): void {
    clearTimeout(retry);
    attempt.then(
      () => (failures = 0),
      () => {
        if (!stopped) retry = setTimeout(() => persist(refresh(push.hasPermission())), backoff(failures++));
      },
    );
  }

  persist(refresh(push.ensurePermission()));
  // The phone also reports here the token that `refresh` has just asked for.
  const stopRotation = push.onTokenChange((reported) => {
    const { denied, device } = usePush.getState();
    if (!denied && device && device.token !== reported.token) persist(store(reported));
  });
  // The user may be back from changing the permission in the phone's settings.
  const foreground = AppState.addEventListener(
    'change',
    (state) => state === 'active' && persist(refresh(push.hasPermission())),
  );

  return () => {
    stopped = true;
    clearTimeout(retry);
    stopRotation();
    foreground.remove();
  };
}

/** Sign-out goes ahead even if the server cannot be told: the device unregisters, so its stored token leads nowhere. */
export async function releasePush(): Promise<void> {
  const { device } = usePush.getState();
  usePush.setState({ device: null, denied: false });
  await Promise.allSettled([
    device && useSession.getState().member && withinPatience(releasePushToken(device)),
    withinPatience(services().push.unregister()),
  ]);
}
