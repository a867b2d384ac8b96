import { defineConfig } from '@playwright/test';
import { baseConfig, createBuildServer } from './support/baseConfig';

export default defineConfig(baseConfig, {
  testMatch: 'captureScreenshots.ts',
  webServer: createBuildServer('production'),
});
