import { AppState } from 'react-native';
import { create } from 'zustand';
import type { Device } from '@domain/account';
import type { PushToken } from '@domain/ports';
import { registerPushToken, releasePushToken } from '@/api/devices';
import { services, type Stop } from '@/config/services';
import { language } from '@/i18n';
import { backoff } from '@/store/live';
import { useSession } from '@/store/session';
import { deviceMemory, recall } from './deviceMemory';
import { finishLeaving } from './leaving';

/** What the phone's own settings keep from showing. */
export const usePush = create(() => ({ denied: false, channelOff: false }));

const storedDevice = (token: string | null): Device | undefined =>
  Object.values(useSession.getState().member?.user.devices ?? {}).find((device) => device.token === token);

/** Asks for permission, then keeps this phone's token stored for the user. */
export function keepPushRegistered(userId: string): Stop {
  const { push } = services();
  let stopped = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let stored: string | undefined;
  let latest: string | undefined;

  async function store(device: PushToken | null): Promise<void> {
    if (stopped || !device) return;
    latest = device.token;
    const { token: former } = deviceMemory.getState();
    if (former !== device.token && former && storedDevice(former)) await releasePushToken({ token: former });
    deviceMemory.setState({ token: device.token });
    const isStored = stored === device.token && storedDevice(stored);
    if (!isStored) await registerPushToken({ ...device, language: language() });
    stored = device.token;
  }

  async function refresh(permission: Promise<boolean>): Promise<void> {
    const allowed = await permission;
    usePush.setState({ denied: !allowed, channelOff: await push.hasChannelOff() });
    // Done any later, the last sign-out would take the new token with it.
    await finishLeaving();
    if (allowed) return store(await push.register(userId));
    // A push to a phone that shows none must read "no device", not "sent".
    const device = storedDevice((await recall()).token);
    if (device && !stopped) await releasePushToken({ token: device.token });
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
    if (!usePush.getState().denied && latest && latest !== reported.token) persist(store(reported));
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
