import { relative } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@domain/time';
import { ROOT } from '../scripts/bundleFunctions';
import { EXPO_ENV, expoCommand } from '../scripts/expo';
import { HOST, PORTS, urlOf } from './addresses';
import { runDueJobs } from './jobs';
import { LOGINS, PASSWORD } from './logins';
import { startServer, supervise } from './processes';
import { SCRATCH } from './scratch';
import { seed } from './seed';
import { startStack, warmCallables } from './stack';
import { devClock } from './standIns/clock';

supervise(async () => {
  console.log('Starting Danjang…');
  const backend = await startStack();
  const expo = expoCommand(
    'start',
    'dev',
    HOST === '127.0.0.1' ? '--localhost' : '--lan',
    '--port',
    String(PORTS.app),
  );
  // Expo listens on "localhost", which some systems would take to mean only IPv6.
  const expoEnv = {
    ...EXPO_ENV,
    EXPO_UNSTABLE_HEADLESS: '1',
    REACT_NATIVE_PACKAGER_HOSTNAME: HOST,
    NODE_OPTIONS: '--dns-result-order=ipv4first',
  };
  await Promise.all([
    seed(backend),
    warmCallables(),
    startServer('expo', process.execPath, expo, expoEnv, /Waiting on/),
  ]);

  console.log(`
  App       ${urlOf('app')}
  Dev page  ${urlOf('standIns')}  (clock, sample calendars, pushes)

  Logins, all with the password ${PASSWORD}:
${Object.values(LOGINS)
  .map(({ email, name, role }) => `    ${email.padEnd(22)}${name}, ${role}`)
  .join('\n')}

  Logs are in ${relative(ROOT, SCRATCH)}/. Ctrl-C stops everything and drops the data.`);

  for (let from = devClock.now(); ;) {
    await sleep(MINUTE - (devClock.now() % MINUTE));
    const now = devClock.now();
    await runDueJobs(backend.functions, from).catch(console.error);
    from = now;
  }
});
