import { defineConfig } from '@playwright/test';
import {
  baseConfig,
  createBuildServer,
  createServer,
  DEV_SERVER_PORT,
} from './e2e/support/baseConfig';

export default defineConfig(baseConfig, {
  testMatch: '*.spec.ts',
  // A development build reports React's warnings, which fail a test.
  webServer: [createBuildServer('development'), createServer('npm run dev --', DEV_SERVER_PORT)],
});
