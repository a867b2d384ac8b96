import { expect } from '@playwright/test';
import { createHistoryData } from '@test/support/historyData';
import { test } from './support/AppPage';

test('a new PIN is required at the next launch', async ({ app, page }) => {
  await app.launch({ data: createHistoryData() });
  await app.openSetting('App lock', 'Set up a PIN');
  await app.enterPin('24682468');
  await expect(app.getText('App lock is on')).toBeVisible();
  await page.reload();
  await expect(app.getText('Enter your PIN')).toBeVisible();
  await expect(app.status).toHaveCount(0);
  await app.enterPin('2468');
  await expect(app.status).toBeVisible();
});

test.describe('with the lock on', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ now: '2027-02-01T12:00', data: createHistoryData(), pin: '2468' });
  });

  test('a minute in the background hides an open sheet until the unlock', async ({ app }) => {
    await app.enterPin('2468');
    await app.pressButtons('Adjust cycle day');
    await app.chooseOption('Day 5');
    await app.resumeAt('2027-02-01T12:05');
    await expect(app.getText('Enter your PIN')).toBeVisible();
    await expect(app.getText(/Adjust cycle day|Protected/)).toHaveCount(0);
    await app.enterPin('2468');
    await expect(app.getControl('radio', 'Day 5')).toBeChecked();
  });

  test('the delay after five wrong tries survives a reload', async ({ app, page }) => {
    for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
      await app.enterPin('0000');
      await expect(app.alert).toBeVisible();
    }
    await expect(app.alert).toHaveText('Too many wrong tries.');
    await page.reload();
    await expect(app.getControl('button', '2')).toBeDisabled();
  });

  test('the PIN switches the lock off', async ({ app, page }) => {
    await app.enterPin('2468');
    await app.openSetting('App lock', 'Switch off app lock');
    await app.enterPin('2468');
    await expect(app.getText('App lock is off')).toBeVisible();
    await page.reload();
    await expect(app.status).toBeVisible();
  });

  test('"Forgot PIN" deletes the data and the PIN', async ({ app, page }) => {
    await app.pressButtons('Forgot PIN', 'Delete everything');
    await expect(app.getText('Welcome to Sennight')).toBeVisible();
    await page.reload();
    await expect(app.getText('Welcome to Sennight')).toBeVisible();
  });
});
