import { emulators } from '../firebase.dev.json';

/** Firebase never contacts a real service for a project id that starts with `demo-`. */
export const PROJECT_ID = 'demo-danjang';

export const HOST = '127.0.0.1';

export const PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
  hub: emulators.hub.port,
  standIns: 4100,
  app: 8081,
};

export const urlOf = (server: keyof typeof PORTS): string => `http://${HOST}:${PORTS[server]}`;
