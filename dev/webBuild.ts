import { once } from 'node:events';
import { join } from 'node:path';
import express, { static as serveFolder } from 'express';
import { ROOT } from '../scripts/bundleFunctions';
import { EXPO_ENV, expoCommand } from '../scripts/expo';
import { PORTS } from './addresses';
import { listen } from './listen';
import { launch, logTo } from './processes';

/** Exports the dev entry as an optimised web build, and serves it at the app's address. */
export async function serveWebBuild(): Promise<void> {
  const exporter = launch(
    process.execPath,
    expoCommand('export', 'dev', '--platform', 'web'),
    EXPO_ENV,
    'pipe',
  );
  const log = logTo(exporter, 'export');
  const [code] = await once(exporter, 'exit');
  if (code !== 0) throw new Error(`The web build failed. See ${log}.`);

  const root = join(ROOT, 'dev', 'dist');
  const app = express()
    .use(serveFolder(root))
    .use((_request, response) => response.sendFile('index.html', { root }));
  await listen(app, PORTS.app);
}
