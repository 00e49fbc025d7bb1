import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../scripts/bundleFunctions';
import { SCRATCH } from './scratch';

const cleanups: (() => unknown)[] = [];
let stopping: Promise<never> | undefined;

export function onExit(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

function exit(code: number, error?: unknown): Promise<never> {
  stopping ??= (async () => {
    if (error) console.error(error instanceof Error && error.message ? error.message : error);
    await Promise.allSettled(cleanups.map(async (cleanup) => cleanup()));
    process.exit(code);
  })();
  return stopping;
}

/** Runs a command's body, and stops all that it started when it ends, fails or is interrupted. */
export function supervise(body: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void exit(130));
  process.on('uncaughtException', (error) => void exit(1, error));
  body().then(
    () => exit(0),
    (error: unknown) => exit(1, error),
  );
}

const isRunning = (child: ChildProcess): boolean => child.exitCode === null && child.signalCode === null;

/** The child gets its own process group, so that Ctrl-C reaches it once, from here, and it can shut down cleanly. */
export function launch(
  command: string,
  args: string[],
  env: Record<string, string>,
  output: 'pipe' | 'inherit',
): ChildProcess {
  const child = spawn(command, args, {
    cwd: ROOT,
    env: { ...process.env, ...env },
    stdio: ['ignore', output, output],
    detached: true,
  });
  onExit(async () => {
    const { pid } = child;
    if (!pid || !isRunning(child)) return;
    const force = setTimeout(() => process.kill(-pid, 'SIGKILL'), 20_000);
    child.kill('SIGINT');
    await once(child, 'exit');
    clearTimeout(force);
  });
  return child;
}

/** Writes the child's output to a file under .cache, and returns that file's name. */
export function logTo(child: ChildProcess, name: string): string {
  const file = join(SCRATCH, `${name}.log`);
  const log = createWriteStream(file);
  for (const stream of [child.stdout, child.stderr]) stream?.pipe(log, { end: false });
  return file;
}

/** Starts a server and resolves once it prints `ready`. If it ever stops by itself, everything stops. */
export function startServer(
  name: string,
  command: string,
  args: string[],
  env: Record<string, string>,
  ready: RegExp,
): Promise<void> {
  const child = launch(command, args, env, 'pipe');
  const log = logTo(child, name);
  child.on('exit', () => void exit(1, new Error(`The ${name} process stopped. See ${log}.`)));
  return new Promise((resolve) =>
    child.stdout?.on('data', (chunk) => ready.test(String(chunk)) && resolve()),
  );
}
