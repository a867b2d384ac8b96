import { expect } from '@playwright/test';
import { DESKTOP_VIEWPORT, test } from './support/AppPage';
import { DEV_SERVER_PORT } from './support/baseConfig';

test.use({ baseURL: `http://127.0.0.1:${DEV_SERVER_PORT}` });

test('the dev server shows Onboarding alone at phone width', async ({ app }) => {
  await app.launch();
  await expect(app.getText('Welcome to Sennight')).toBeVisible();
  await expect(app.panel).toBeHidden();
});

test('the developer panel loads a sample history and advances the clock', async ({ app, page }) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await app.launch();
  await app.panel.getByRole('button', { name: 'Load 1 year' }).click();
  await expect(page.getByLabel('Day 9 of 28')).toBeVisible();
  await app.panel.getByRole('button', { name: '+1 week' }).click();
  await expect(app.status).toHaveText(/^Late/);
});
