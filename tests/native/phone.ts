import { Platform } from 'react-native';

/** The phone's side of notifications. `log` lists what the app asked of it, in order. */
export const phone = {};

export function resetPhone() {
  Object.assign(phone, {
    log: [],
    permission: 'undetermined',
    userAllows: true,
    token: 'first-token',
    lastResponse: null,
    channels: [{ id: 'cleanings' }],
    unregistersToFail: 0,
    tokenListeners: new Set(),
    tapListeners: new Set(),
  });
}

const deviceToken = () => ({ type: Platform.OS, data: phone.token });

export function rotateToken(token) {
  phone.token = token;
  phone.tokenListeners.forEach((listener) => listener(deviceToken()));
}

export function tapPush(data, date = Math.random()) {
  phone.lastResponse = { notification: { date, request: { identifier: 'push', content: { data } } } };
  phone.tapListeners.forEach((listener) => listener(phone.lastResponse));
}

const permission = () => ({
  granted: phone.permission === 'granted',
  canAskAgain: phone.permission === 'undetermined',
});

const listenOn = (name) => (listener) => {
  const listeners = phone[name].add(listener);
  return { remove: () => listeners.delete(listener) };
};

export const notifications = {
  AndroidImportance: { HIGH: 'high', DEFAULT: 'default', LOW: 'low', NONE: 'none' },
  getNotificationChannelsAsync: async () => phone.channels,
  deleteNotificationChannelAsync: async (id) => phone.log.push(`delete ${id}`),
  setNotificationHandler: (handler) => (phone.handler = handler),
  setNotificationChannelAsync: async (id, { importance }) => phone.log.push(`channel ${id} ${importance}`),
  getPermissionsAsync: async () => permission(),
  async requestPermissionsAsync() {
    phone.log.push('ask');
    phone.permission = phone.userAllows ? 'granted' : 'denied';
    return permission();
  },
  // As on a phone, getting the token also calls the token listeners.
  async getDevicePushTokenAsync() {
    phone.log.push('token');
    if (phone.log.length > 50) throw new Error('The token was asked for in a loop');
    rotateToken(phone.token);
    return deviceToken();
  },
  addPushTokenListener: listenOn('tokenListeners'),
  addNotificationResponseReceivedListener: listenOn('tapListeners'),
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => (phone.lastResponse = null),
  dismissAllNotificationsAsync: async () => phone.log.push('empty tray'),
  async unregisterForNotificationsAsync() {
    if (phone.unregistersToFail-- > 0) throw new Error('SERVICE_NOT_AVAILABLE');
    phone.log.push('unregister');
  },
};
