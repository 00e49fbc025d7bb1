import { z } from 'zod';
import { emulators } from '../firebase.dev.json';

/** Firebase never contacts a real service for a project id that starts with `demo-`. */
export const PROJECT_ID = 'demo-danjang';

const DEFAULT_PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  firestoreSocket: emulators.firestore.websocketPort,
  functions: emulators.functions.port,
  hub: emulators.hub.port,
  logging: emulators.logging.port,
  eventarc: emulators.eventarc.port,
  tasks: emulators.tasks.port,
  standIns: 4100,
  app: 8081,
};
export type Ports = typeof DEFAULT_PORTS;

const portsAt = (offset: number): Ports =>
  Object.fromEntries(Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + offset])) as Ports;

/** The ports of the stack whose app is served at `appPort`. */
export const portsBeside = (appPort: number): Ports => portsAt(appPort - DEFAULT_PORTS.app);

const settings = z
  .object({
    DANJANG_HOST: z.ipv4().default('127.0.0.1'),
    DANJANG_PORT_OFFSET: z.coerce.number().int().min(0).max(50_000).default(0),
  })
  .safeParse(process.env);
if (!settings.success) throw new Error(z.prettifyError(settings.error));

export const { DANJANG_HOST: HOST, DANJANG_PORT_OFFSET: PORT_OFFSET } = settings.data;

export const PORTS = portsAt(PORT_OFFSET);

export const urlOf = (server: keyof Ports): string => `http://${HOST}:${PORTS[server]}`;
