import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['src/**/*.spec.ts', '*.spec.ts'],
    // `npm run test:long` runs those.
    testNamePattern: /^(?!.*@slow)/,
    // Date tests switch `TZ`, which Node honours in a process but not in a worker thread.
    pool: 'forks',
    maxWorkers: '100%',
    setupFiles: ['src/models/words.fixture.ts'],
    unstubEnvs: true,
    testTimeout: 60_000,
  },
});
