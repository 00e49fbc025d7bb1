import { describe, expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { backend } from './backend';
import { launch, press, setAppState } from './launch';
import { phone, rotateToken, tapPush } from './phone';

const device = (token) => ({ token, platform: Platform.OS });
const registered = (token) => ['registerPushToken', { ...device(token), language: 'en' }];
const released = (token) => ['releasePushToken', { token }];
const forgotten = (token) => ['forgetDevice', { userId: 'me', token }];
const shows = async (data) =>
  (await phone.handler.handleNotification({ request: { content: { data } } })).shouldShowBanner;
const expectCalls = (...calls) => waitFor(() => expect(backend.calls).toEqual(calls));

describe('registering', () => {
  test('waits for the role, and then goes channel, permission, token', async () => {
    await launch({ user: { roles: [] } });
    await screen.findByRole('button', { name: 'Continue' });
    expect(phone.log).toEqual([]);

    await press('Continue');
    await expectCalls(['addRole', expect.anything()], registered('first-token'));
    expect(phone.log).toEqual([
      ...Platform.select({
        ios: [],
        android: ['delete cleanings', 'channel urgent high', 'channel normal default', 'channel quiet low'],
      }),
      'ask',
      'token',
    ]);
  });

  test('stores a rotated token, without asking the phone for it again', async () => {
    await launch();
    await expectCalls(registered('first-token'));
    await act(async () => rotateToken('second-token'));
    await expectCalls(registered('first-token'), released('first-token'), registered('second-token'));
    expect(phone.log.filter((entry) => entry === 'token')).toHaveLength(1);
  });

  test('tries again when the server does not answer', async () => {
    await launch();
    await expectCalls(registered('first-token'));
    backend.callsToFail = 1;
    await act(async () => rotateToken('second-token'));
    await expectCalls(registered('first-token'), released('first-token'), registered('second-token'));
  });

  test('when denied, Home leads to the settings, and coming back allowed registers', async () => {
    phone.userAllows = false;
    await launch();
    await press(/^Notifications are off/);
    expect(jest.mocked(Linking.openSettings)).toHaveBeenCalledTimes(1);
    expect(backend.calls).toEqual([]);

    phone.permission = 'granted';
    await setAppState('active');
    await expectCalls(registered('first-token'));
    expect(screen.queryByText(/^Notifications are off/)).toBeNull();
  });

  test('gives the token up when the permission is taken away', async () => {
    await launch();
    await expectCalls(registered('first-token'));
    phone.permission = 'denied';
    await setAppState('active');
    await expectCalls(registered('first-token'), released('first-token'));
  });

  test("sign-out releases this phone's token and empties the tray", async () => {
    await launch();
    await press('Settings', 'tab');
    await press('Sign out');
    await screen.findByRole('button', { name: 'Sign in' });
    await act(async () => rotateToken('second-token'));
    expect(backend.calls).toEqual([registered('first-token'), forgotten('first-token')]);
    expect(phone.log.slice(-2)).toEqual(['empty tray', 'unregister']);
    expect(screen.queryByRole('button', { name: /^Continue with/ })).toBeNull();
  });

  test('a sign-out made offline shows nothing meanwhile, and is finished later', async () => {
    await launch();
    await expectCalls(registered('first-token'));
    Object.assign(backend, { callsToFail: 1 });
    Object.assign(phone, { unregistersToFail: 1 });
    await press('Settings', 'tab');
    await press('Sign out');
    await screen.findByRole('button', { name: 'Sign in' });
    expect(await shows({ userId: 'me', role: 'host' })).toBe(false);
    await expectCalls(registered('first-token'), forgotten('first-token'));
    await waitFor(() => expect(phone.log).toContain('unregister'));
  });

  test('Home says when an Android channel is off', async () => {
    phone.channels = [{ id: 'urgent', importance: 'none' }];
    await launch();
    await expectCalls(registered('first-token'));
    expect(screen.queryByText('Some notifications are off') !== null).toBe(Platform.OS === 'android');
  });
});

describe('a push', () => {
  const link = { userId: 'me', role: 'manager', inboxId: 'id1_day_of_2027-03-01_me', cleaningId: 'id1' };
  const hostHome = () => screen.findByRole('tab', { name: 'Places' });

  const WAYS = {
    async 'the foreground'() {
      await launch();
      await hostHome();
      await act(async () => tapPush(link));
    },
    async 'the background'() {
      await launch();
      await press('Inbox');
      await setAppState('background');
      await act(async () => tapPush(link));
      await setAppState('active');
    },
    async 'a cold start'() {
      tapPush(link);
      await launch();
    },
  };

  test.each(Object.keys(WAYS))('tapped from %s opens its cleaning in its role', async (way) => {
    await WAYS[way]();
    await screen.findByRole('button', { name: 'Accept' });
    expect(screen.getByText('Loft')).toBeVisible();
    expect(backend.updated).toEqual([`inbox/${link.inboxId}`]);
    expect(phone.lastResponse).toBeNull();

    while (screen.queryByRole('button', { name: 'Back' })) await press('Back');
    expect(screen.getByRole('tab', { name: 'Earnings' })).toBeVisible();
  });

  test('opens the cleaning as it is now, not as the push described it', async () => {
    tapPush(link);
    await launch({ cleaning: { status: 'cancelled', cancelReason: 'host' } });
    expect(await screen.findByText('The host cancelled it.')).toBeVisible();
  });

  test('for another account, or with data that is not ours, opens nothing', async () => {
    await launch();
    await hostHome();
    for (const data of [{ ...link, userId: 'other' }, { ...link, inboxId: '../users/me' }, null])
      await act(async () => tapPush(data));
    expect(await hostHome()).toBeVisible();
    expect(backend.updated).toEqual([]);
  });

  test('that arrives while the app is open shows a banner', async () => {
    await launch();
    await hostHome();
    expect(await shows(link)).toBe(true);
  });

  test('whose tap is handed over again at a later launch opens nothing', async () => {
    tapPush(link, 1);
    await launch();
    await screen.findByRole('button', { name: 'Accept' });
    await screen.unmountAsync();
    tapPush(link, 1);
    await launch();
    await expectCalls(registered('first-token'));
    expect([screen.queryByRole('button', { name: 'Back' }), backend.updated]).toEqual([null, []]);
  });

  test('for several cleanings opens their day', async () => {
    tapPush({ userId: 'me', role: 'host', date: '2027-03-02' });
    await launch();
    expect(await screen.findByText('Tomorrow · Tue, Mar 2')).toBeVisible();
  });
});
