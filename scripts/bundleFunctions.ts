import { join } from 'node:path';
import type { BuildOptions } from 'esbuild';

export const ROOT = join(__dirname, '..');

/** The Functions runtime loads the first two itself, and the third is native. Everything else goes into the bundle. */
export const RUNTIME_PACKAGES = ['firebase-admin', 'firebase-functions', 'sharp'] as const;

export const functionsBundle = (entry: string, outfile: string): BuildOptions => ({
  absWorkingDir: ROOT,
  entryPoints: [entry],
  outfile,
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: [...RUNTIME_PACKAGES],
});
