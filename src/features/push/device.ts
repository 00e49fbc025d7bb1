import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { PUSH_PLATFORMS } from '@domain/account';
import { unique } from '@domain/lists';
import { LOUDNESSES, type PushToken } from '@domain/ports';
import type { DevicePush } from '@/config/services';
import { t } from '@/i18n';
import { isWorthShowing } from './audience';
import { deviceMemory, recall } from './deviceMemory';

function toPushToken({ type, data }: Notifications.DevicePushToken): PushToken | null {
  const platform = PUSH_PLATFORMS.find((known) => known === type);
  return platform && typeof data === 'string' ? { token: data, platform } : null;
}

const REMEMBERED_TAPS = 20;

const hasChannels = (): boolean => Platform.OS === 'android';

async function createChannels(): Promise<void> {
  const { HIGH, DEFAULT, LOW } = Notifications.AndroidImportance;
  const importances = { urgent: HIGH, normal: DEFAULT, quiet: LOW };
  for (const { id } of await Notifications.getNotificationChannelsAsync()) {
    if (!(id in importances)) await Notifications.deleteNotificationChannelAsync(id);
  }
  for (const loudness of LOUDNESSES)
    await Notifications.setNotificationChannelAsync(loudness, {
      name: t(`inbox.channels.${loudness}`),
      importance: importances[loudness],
    });
}

/** Android hands over the launch tap again whenever it recreates the activity, in a new process too. */
async function isNewTap({
  notification: { request, date },
}: Notifications.NotificationResponse): Promise<boolean> {
  await recall();
  const { taps } = deviceMemory.getState();
  const tap = `${request.identifier}@${date}`;
  deviceMemory.setState({ taps: unique([tap, ...taps]).slice(0, REMEMBERED_TAPS) });
  return !taps.includes(tap);
}

export function createDevicePush(): DevicePush {
  // Without a handler, a push that arrives while the app is open shows nothing.
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const show = isWorthShowing(request.content.data);
      return { shouldShowBanner: show, shouldShowList: show, shouldPlaySound: show, shouldSetBadge: false };
    },
  });

  return {
    async ensurePermission() {
      // Android shows its permission prompt only once a channel exists.
      if (hasChannels()) await createChannels();
      const current = await Notifications.getPermissionsAsync();
      return (
        !current.granted && current.canAskAgain ? await Notifications.requestPermissionsAsync() : current
      ).granted;
    },

    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

    hasChannelOff: async () =>
      hasChannels() &&
      (await Notifications.getNotificationChannelsAsync()).some(
        ({ importance }) => importance === Notifications.AndroidImportance.NONE,
      ),

    register: async () => toPushToken(await Notifications.getDevicePushTokenAsync()),

    onTokenChange(listener) {
      const subscription = Notifications.addPushTokenListener((device) => {
        const token = toPushToken(device);
        if (token) listener(token);
      });
      return () => subscription.remove();
    },

    onTap(listener) {
      const report = (response: Notifications.NotificationResponse): void => {
        Notifications.clearLastNotificationResponse();
        void isNewTap(response).then(
          (isNew) => isNew && listener(response.notification.request.content.data),
        );
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      const launch = Notifications.getLastNotificationResponse();
      if (launch) report(launch);
      return () => subscription.remove();
    },

    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },
  };
}
