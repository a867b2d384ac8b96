import { expect } from '@playwright/test';
import { createHistoryData } from '@test/support/historyData';
import { DESKTOP_VIEWPORT, test, type AppPage } from './support/AppPage';

test.use({ viewport: DESKTOP_VIEWPORT });

async function enterCount(app: AppPage, count: string) {
  await app.openSetting('Patches left');
  await app.getField('Unused patches').fill(count);
  await app.pressButtons('Save');
}

test.beforeEach(async ({ app }) => {
  await app.launch({ now: '2027-02-08T09:05', data: createHistoryData() });
});

test('a count schedules one refill reminder 14 days before the first missing patch', async ({
  app,
}) => {
  await enterCount(app, '3');
  await app.pressButtons('Patches left');
  await expect(app.getText(/none for Mon 8 Mar/)).toBeVisible();
  await expect(app.getScheduledReminders().filter({ hasText: 'order more' })).toHaveText([
    /^Mon 22 Feb, 09:00/,
  ]);
});

test('Today shows no row before the refill date', async ({ app }) => {
  await enterCount(app, '3');
  await app.openTab('Today');
  await expect(app.status).toBeVisible();
  await expect(app.getControl('button', 'Add a box')).toBeHidden();
});

test('a new patch uses one and undo gives it back', async ({ app }) => {
  await enterCount(app, '1');
  await app.openTab('Today');
  await app.pressButtons('Patch changed');
  await expect(app.getText('No patches left')).toBeVisible();
  await app.pressButtons('Undo');
  await expect(app.getText('1 patch left')).toBeVisible();
});

test('a box is added in one step and survives a reload', async ({ app, page }) => {
  await enterCount(app, '1');
  await app.openTab('Today');
  await app.pressButtons('Add a box');
  await expect(app.getControl('button', 'Add a box')).toBeHidden();
  await page.reload();
  await app.openTab('Settings');
  await expect(app.getControl('button', 'Patches left')).toContainText('4 patches left');
});

for (const count of ['-1', '2.5', '100', 'three']) {
  test(`the count "${count}" is refused`, async ({ app }) => {
    await enterCount(app, count);
    await expect(app.alert).toHaveText('Enter a whole number from 0 to 99.');
  });
}
