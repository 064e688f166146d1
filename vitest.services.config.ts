import { defineConfig } from 'vitest/config';

/** The production build against throwaway instances of MariaDB, Redis, Kannel and Garage. */
export default defineConfig({
  test: {
    include: ['{apps,test}/**/*.services.test.ts'],
    globalSetup: 'test/services/buildServer.ts',
    fileParallelism: false,
    testTimeout: 180_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
