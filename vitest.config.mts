import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  cacheDir: '.cache/vite',
  resolve: { alias: { '@domain': folder('domain'), '@server': folder('functions/src'), '@': folder('src') } },
  test: {
    projects: [
      { extends: true, test: { name: 'unit', include: ['tests/unit/*.test.ts'] } },
      // These mock no module, so their files can share a warm worker.
      {
        extends: true,
        test: { name: 'emulators', include: ['tests/{rules,server,reminders}/*.test.ts'], isolate: false },
      },
    ],
    setupFiles: ['tests/support/setup.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    silent: 'passed-only',
    maxWorkers: 2,
    server: { deps: { inline: ['expo-auth-session'] } },
  },
});
