import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { HOST } from './addresses';

const find = (command: string): string | null => which.sync(command, { nothrow: true });

export function assertEmulatorTools(): void {
  if (!find('firebase'))
    throw new Error('The Firebase CLI is not on PATH. Install it with: npm install -g firebase-tools@14');
  if (!find('java'))
    throw new Error('Java is not on PATH. The Firestore emulator needs version 17 or later.');
}

export function chromiumPath(): string {
  const names = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  const path = names.map(find).find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to the browser.');
  return path;
}

export async function assertPortsFree(ports: number[]): Promise<void> {
  for (const port of ports) {
    const probe = createServer().listen(port, HOST);
    try {
      await once(probe, 'listening');
    } catch {
      throw new Error(
        `Port ${port} is in use. Stop what holds it (another npm run dev or npm test?) or set DANJANG_PORT_OFFSET.`,
      );
    }
    await once(probe.close(), 'close');
  }
}
