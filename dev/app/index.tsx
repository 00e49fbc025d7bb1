import { registerRootComponent } from 'expo';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { ReactElement } from 'react';
import { connectFirebase } from '@/api/firebase';
import { provideServices } from '@/config/services';
import { App } from '../../App';
import { PROJECT_ID } from '../addresses';
import { addressOf, stack } from './origin';
import { fakePush, followStandIns, offsetClock, usePhone } from './phone';
import { Tray } from './Tray';

const firebase = connectFirebase({ projectId: PROJECT_ID, apiKey: 'unused' });
connectAuthEmulator(firebase.auth, addressOf('auth'), { disableWarnings: true });
connectFirestoreEmulator(firebase.db, stack.host, stack.ports.firestore);
connectFunctionsEmulator(firebase.functions, stack.host, stack.ports.functions);

// The Auth emulator takes plain JSON for an ID token.
const idToken = JSON.stringify({
  sub: 'social',
  email: 'social@danjang.test',
  email_verified: true,
  name: 'Choi Yuna',
});

provideServices({
  firebase,
  clock: offsetClock,
  push: fakePush,
  social: { name: 'Google', providerId: 'google.com', requestIdToken: async () => ({ idToken }) },
});
void followStandIns();

function DevApp(): ReactElement | null {
  return usePhone((phone) => phone.ready) ? (
    <>
      <App />
      <Tray />
    </>
  ) : null;
}

registerRootComponent(DevApp);
