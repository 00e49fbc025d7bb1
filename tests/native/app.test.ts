import { expect, jest, test } from '@jest/globals';
import { addEventListener } from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { backend } from './backend';
import { launch, press } from './launch';
import { tapPush } from './phone';

test('an action is tried although NetInfo says offline, and that word only restarts the connection', async () => {
  await launch();
  await press('Settings', 'tab');
  await act(async () => jest.mocked(addEventListener).mock.lastCall[0]({ isConnected: false }));
  await press('Send a test notification');
  await waitFor(() => expect(backend.calls.at(-1)).toEqual(['sendTestPush', { token: 'first-token' }]));
  expect(backend.restarts).toBe(1);
});

test('a multiline field grows, and leaves scrolling to the page', async () => {
  tapPush({ userId: 'me', role: 'host', cleaningId: 'id1' });
  await launch({ cleaning: { hostId: 'me' } });
  await press('Edit');
  expect((await screen.findByLabelText('Note for the manager')).props).toMatchObject({
    multiline: true,
    scrollEnabled: false,
  });
});
