import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['src/**/*.spec.ts', '*.spec.ts'],
    // Date tests switch `TZ`, which Node honours in a process but not in a worker thread.
    pool: 'forks',
    maxWorkers: '100%',
    setupFiles: ['src/models/words.fixture.ts'],
    unstubEnvs: true,
    testTimeout: 60_000,
  },
});
