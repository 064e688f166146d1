import { playwright } from '@vitest/browser-playwright';
import { defaultExclude, defineConfig } from 'vitest/config';
import { reactNativeWeb } from './dev/preview/reactNativeWeb.ts';
import { chromiumLaunchOptions } from './test/chromium.ts';

// These need a build, or programs beyond MySQL and Chromium, so they have scripts of their own.
const exclude = [...defaultExclude, '**/*.{services,phone}.test.ts'];

const NEED_MYSQL = ['{apps/server,dev/server,dev/town}/**/*.test.ts'];

// A poll gives up after a second by default, which a busy computer can take for anything.
const expect = { poll: { timeout: 20_000 } };

export default defineConfig({
  test: {
    // By default two cores get one worker, and many cores get more than MySQL has connections for.
    maxWorkers: 2,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{packages,apps/mobile,dev,test}/**/*.test.ts'],
          exclude: [...exclude, ...NEED_MYSQL],
          testTimeout: 30_000,
          expect,
        },
      },
      {
        test: {
          name: 'server',
          include: NEED_MYSQL,
          exclude,
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect,
          // Each file has a server and a database of its own, so a worker can load TypeORM once.
          isolate: false,
        },
      },
      {
        plugins: [reactNativeWeb()],
        test: {
          name: 'components',
          include: ['{packages,apps/mobile,dev,test}/**/*.test.tsx'],
          setupFiles: ['test/components/setup.ts'],
          testTimeout: 30_000,
          expect,
          browser: {
            enabled: true,
            headless: true,
            screenshotFailures: false,
            viewport: { width: 390, height: 844 },
            provider: playwright({ launchOptions: chromiumLaunchOptions }),
            instances: [{ browser: 'chromium' }],
          },
        },
      },
    ],
  },
});
