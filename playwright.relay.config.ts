import { defineConfig } from '@playwright/test';
import journeys from './playwright.config';

/** The journeys of connected calls again, through a throwaway coturn and by no other route. */
export default defineConfig(journeys, {
  testMatch: 'callMedia.spec.ts',
  globalSetup: ['./test/journeys/support/previewBuild.ts', './test/relay/coturn.ts'],
});
