import { mkdirSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { context } from 'esbuild';
import pMap from 'p-map';
import { FUNCTIONS_REGION } from '@domain/callables';
import { functionsBundle } from '../scripts/bundleFunctions';
import { PORTS, PROJECT_ID, urlOf } from './addresses';
import { writeEmulatorConfig } from './emulatorConfig';
import { assertEmulatorTools, assertPortsFree } from './prerequisites';
import { onExit, startServer } from './processes';
import { SCRATCH } from './scratch';
import { serveStandIns } from './server';
import { type Backend, createBackend } from './standIns';
import { devClock, setClockOffset } from './standIns/clock';

const NO_METADATA = { METADATA_SERVER_DETECTION: 'none' };

async function bundleAndWatch(): Promise<void> {
  // The process in which the CLI discovers the functions does not inherit the environment.
  const banner = { js: `Object.assign(process.env, ${JSON.stringify(NO_METADATA)});` };
  const bundler = await context({
    ...functionsBundle('dev/functions/index.ts', 'dev/functions/lib/index.js'),
    banner,
  });
  onExit(() => bundler.dispose());
  await bundler.rebuild();
  await bundler.watch();
}

/** Starts the emulators and the stand-ins. Call it under `supervise`, which stops them. */
export async function startStack(): Promise<Backend> {
  assertEmulatorTools();
  await assertPortsFree(Object.values(PORTS));
  mkdirSync(SCRATCH, { recursive: true });
  setClockOffset(0);
  await bundleAndWatch();

  const backend = createBackend(PROJECT_ID, devClock);
  await serveStandIns(backend);
  // The CLI finds a running stack by a file in the temporary folder, so each stack gets its own.
  const temporary = join(tmpdir(), `danjang-${userInfo().username}-${PORTS.hub}`);
  mkdirSync(temporary, { recursive: true });
  const args = [
    'emulators:start',
    '--config',
    writeEmulatorConfig(),
    '--project',
    PROJECT_ID,
    '--only',
    'auth,firestore,functions',
  ];
  await startServer(
    'emulators',
    'firebase',
    args,
    { ...NO_METADATA, FUNCTIONS_DISCOVERY_TIMEOUT: '120', TMPDIR: temporary, DANJANG_SCRATCH: SCRATCH },
    /All emulators ready/,
  );
  return backend;
}

/** The emulator starts a worker on a function's first call, which takes seconds. A signed-out call does that now. */
export async function warmCallables(): Promise<void> {
  const request = {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: { name: 'syncNow', input: null } }),
  };
  await pMap(['act', 'syncNow'], async (name) => {
    const { status } = await fetch(
      `${urlOf('functions')}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`,
      request,
    );
    if (status !== 401)
      throw new Error(`The function ${name} did not load. See emulators.log in ${SCRATCH}.`);
  });
}
