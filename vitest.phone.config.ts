import { defineConfig } from 'vitest/config';

/** The release bundles that `npm run check:phone` has built, against a real server. */
export default defineConfig({
  test: {
    include: ['test/**/*.phone.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
