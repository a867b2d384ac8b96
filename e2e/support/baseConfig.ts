import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 360, height: 640 };

export const DEV_SERVER_PORT = 5274;
const BUILD_SERVER_PORT = 5273;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  }
  return executablePath;
}

/** `--bypass-lock` lets the server run beside a developer's own preview. */
export function createServer(command: string, port: number, nodeEnvironment = 'development') {
  return {
    command: `${command} --port ${port} --strictPort --bypass-lock`,
    env: { NODE_ENV: nodeEnvironment },
    cwd: PROJECT_DIRECTORY,
    url: `http://127.0.0.1:${port}`,
    timeout: 120_000,
  };
}

/** Serves a build of the preview, which loads faster than the dev server's separate modules. */
export function createBuildServer(mode: 'development' | 'production') {
  const options = `--config dev/vite.config.mts --mode ${mode}`;
  return createServer(
    `npx vite build ${options} --logLevel error && npx vite preview ${options}`,
    BUILD_SERVER_PORT,
    mode,
  );
}

export const baseConfig: PlaywrightTestConfig = {
  testDir: path.join(PROJECT_DIRECTORY, 'e2e'),
  outputDir: path.join(PROJECT_DIRECTORY, 'build/playwright'),
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${BUILD_SERVER_PORT}`,
    viewport: PHONE_VIEWPORT,
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
};
