import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { PUSH_PLATFORMS } from '@domain/account';
import { ANDROID_CHANNEL, type PushToken } from '@domain/ports';
import type { DevicePush } from '@/config/services';
import { t } from '@/i18n';

function toPushToken({ type, data }: Notifications.DevicePushToken): PushToken | null {
  const platform = PUSH_PLATFORMS.find((known) => known === type);
  return platform && typeof data === 'string' ? { token: data, platform } : null;
}

export function createDevicePush(): DevicePush {
  // Without a handler, a push that arrives while the app is open shows nothing.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async ensurePermission() {
      // Android shows its permission prompt only once a channel exists.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, {
          name: t('inbox.channel'),
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      const current = await Notifications.getPermissionsAsync();
      return (
        !current.granted && current.canAskAgain ? await Notifications.requestPermissionsAsync() : current
      ).granted;
    },

    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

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
        listener(response.notification.request.content.data);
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
