import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { z } from 'zod';
import { serverSettings } from '@server/settings';
import { nativeSettings, readSettings } from '@/config/settings';
import { functionsBundle, ROOT, RUNTIME_PACKAGES } from './bundleFunctions';
import { EXPO_ENV, expoCommand } from './expo';
import { main } from './main';

const DIST = join(ROOT, 'dist');

const readJson = <T>(schema: z.ZodType<T>, ...path: string[]): T =>
  schema.parse(JSON.parse(readFileSync(join(...path), 'utf8')));

async function buildFunctions(): Promise<void> {
  const folder = join(DIST, 'functions');
  await build({ ...functionsBundle('functions/src/index.ts', join(folder, 'index.js')), sourcemap: true });

  const installed = (name: string): string =>
    readJson(z.object({ version: z.string() }), ROOT, 'node_modules', name, 'package.json').version;
  const manifest = {
    name: 'danjang-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: Object.fromEntries(RUNTIME_PACKAGES.map((name) => [name, installed(name)])),
  };
  const settings = Object.entries(readSettings(serverSettings, process.env));
  writeFileSync(join(folder, 'package.json'), JSON.stringify(manifest, null, 2));
  writeFileSync(
    join(folder, '.env'),
    settings.map(([name, value]) => `${name}=${JSON.stringify(value)}\n`).join(''),
  );
}

/** Reads each bundle's source map, which lists every file that went into it. */
function assertNothingFromDev(): void {
  const maps = readdirSync(DIST, { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith('.map'),
  );
  if (maps.length < 3) throw new Error('Expected source maps for iOS, Android and the functions.');
  for (const map of maps) {
    const { sources } = readJson(z.object({ sources: z.array(z.string()) }), DIST, map);
    const strays = sources.filter((source) => /^[./]*dev\//.test(source.replace(ROOT, '')));
    if (strays.length > 0) throw new Error(`${map} holds files from dev/: ${strays.join(', ')}`);
    console.log(`${map.replace(/\.map$/, '')}: ${sources.length} source files, none from dev/`);
  }
}

main(async () => {
  if (existsSync(join(ROOT, '.env'))) process.loadEnvFile(join(ROOT, '.env'));
  readSettings(nativeSettings.extend(serverSettings.shape), process.env);

  rmSync(DIST, { recursive: true, force: true });
  await buildFunctions();
  // Metro's cache holds the settings of the build that filled it. Bytecode is left to the native build.
  const flags = ['--platform', 'ios', '--platform', 'android', '--clear', '--no-bytecode', '--source-maps'];
  execFileSync(process.execPath, expoCommand('export', ...flags, '--output-dir', 'dist/app'), {
    cwd: ROOT,
    env: { ...process.env, ...EXPO_ENV },
    stdio: 'inherit',
  });
  assertNothingFromDev();
});
