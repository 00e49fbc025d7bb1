import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import type { Clock } from '@domain/ports';
import { SECOND } from '@domain/time';
import type { DevicePush } from '@/config/services';
import { isWorthShowing } from '@/features/push/audience';
import type { RecordedPush } from '../standIns/pushRecorder';
import { addressOf } from './origin';

/** What the dev server tells one phone. */
export interface PhoneReport {
  offset: number;
  notificationsAllowed: boolean;
  latestPush: RecordedPush | null;
}

interface Phone extends PhoneReport {
  ready: boolean;
  /** The push that the tray is showing. */
  shown: RecordedPush | null;
}

export const usePhone = create<Phone>(() => ({
  ready: false,
  offset: 0,
  notificationsAllowed: true,
  latestPush: null,
  shown: null,
}));

const TOKEN_KEY = 'dev/token';

const token = AsyncStorage.getItem(TOKEN_KEY).then(async (stored) => {
  const value = stored ?? `dev-${randomUUID()}`;
  await AsyncStorage.setItem(TOKEN_KEY, value);
  return value;
});

export async function followStandIns(): Promise<void> {
  try {
    const report = (await (
      await fetch(`${addressOf('standIns')}/phones/${await token}`)
    ).json()) as PhoneReport;
    const { ready, latestPush, shown } = usePhone.getState();
    const isNew = ready && JSON.stringify(report.latestPush) !== JSON.stringify(latestPush);
    usePhone.setState({
      ...report,
      ready: true,
      shown: isNew && isWorthShowing(report.latestPush?.data) ? report.latestPush : shown,
    });
  } catch {
    usePhone.setState({ ready: true });
  }
  setTimeout(() => void followStandIns(), SECOND);
}

export const offsetClock: Clock = { now: () => Date.now() + usePhone.getState().offset };

export const tapListeners = new Set<(data: unknown) => void>();

const hasPermission = async (): Promise<boolean> => usePhone.getState().notificationsAllowed;

export const fakePush: DevicePush = {
  hasPermission,
  ensurePermission: hasPermission,
  hasChannelOff: async () => false,
  register: async () => ({ token: await token, platform: 'android' }),
  onTokenChange: () => () => undefined,
  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
  unregister: async () => usePhone.setState({ shown: null }),
};
