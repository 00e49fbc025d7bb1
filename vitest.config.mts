import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  cacheDir: '.cache/vite',
  resolve: { alias: { '@domain': folder('domain'), '@server': folder('functions/src'), '@': folder('src') } },
  test: {
    include: ['tests/{unit,rules,server,reminders}/*.test.ts'],
    setupFiles: ['tests/support/setup.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    silent: 'passed-only',
    maxWorkers: 2,
    server: { deps: { inline: ['expo-auth-session'] } },
  },
});
