import { beforeEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { provideServices } from '@/config/services';
import { createDevicePush } from '@/features/push/device';
import { deviceMemory } from '@/features/push/deviceMemory';
import { usePush } from '@/features/push/registration';
import { useSession } from '@/store/session';
import { App } from '../../App';
import { scheduleWith, seoul } from '../support/schedule';
import { resetBackend } from './backend';
import { resetPhone } from './phone';

configure({ asyncUtilTimeout: 20_000 });

const stateListeners = new Set();

beforeEach(async () => {
  resetPhone();
  await AsyncStorage.clear();
  for (const store of [useSession, usePush, deviceMemory]) store.setState(store.getInitialState());
  jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
    stateListeners.add(listener);
    return { remove: () => stateListeners.delete(listener) };
  });
});

export const setAppState = (state) => act(async () => stateListeners.forEach((listener) => listener(state)));

export const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

/** Starts the whole app, signed in as someone who has been asked to clean "Loft" today. */
export async function launch({ user, cleaning } = {}) {
  resetBackend({
    'users/me': {
      id: 'me',
      authId: 'me',
      language: 'en',
      createdAt: 0,
      deletionRequestedAt: null,
      displayName: 'Jisoo',
      roles: ['host', 'manager'],
      notify: { day_before: true, day_of: true, other: true },
      pushToken: null,
      ...user,
    },
    'cleanings/id1': { ...scheduleWith(['2027-03-01']).cleanings[0], managerId: 'me', ...cleaning },
  });
  provideServices({
    firebase: { auth: { currentUser: { email: 'jisoo@example.com', displayName: 'Jisoo' } } },
    clock: { now: () => seoul('2027-03-01 10:00') },
    push: createDevicePush(),
    social: null,
  });
  await renderAsync(<App />);
}
