import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import defaults from '../firebase.dev.json';
import { ROOT } from '../scripts/bundleFunctions';
import { HOST, PORTS } from './addresses';
import { onExit } from './processes';

const EMULATORS = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const;

/** Writes firebase.dev.json with this stack's addresses, beside it because the CLI reads no file above its config. */
export function writeEmulatorConfig(): string {
  const file = join(ROOT, `.firebase.${PORTS.hub}.json`);
  const moved = Object.fromEntries(EMULATORS.map((name) => [name, { host: HOST, port: PORTS[name] }]));
  const firestore = { ...moved.firestore, websocketPort: PORTS.firestoreSocket };
  writeFileSync(
    file,
    JSON.stringify({ ...defaults, emulators: { ...defaults.emulators, ...moved, firestore } }),
  );
  onExit(() => rmSync(file));
  return file;
}
