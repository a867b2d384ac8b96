import { expect } from '@playwright/test';
import { createHistoryData } from '@test/support/historyData';
import { test, type AppPage } from './support/AppPage';

async function saveSite(app: AppPage, site: string) {
  await app.pressButtons('Where did you put it?');
  await app.chooseOption(site);
  await app.pressButtons('Save');
  await expect(app.sheet).toBeHidden();
}

test.beforeEach(async ({ app }) => {
  await app.launch({ now: '2027-02-08T09:05', data: createHistoryData() });
  await app.pressButtons('Patch changed');
});

test('Today shows the site of the current patch after a reload', async ({ app, page }) => {
  await saveSite(app, 'Right buttock');
  await page.reload();
  await expect(app.getControl('button', 'Right buttock')).toContainText('Where your patch is now');
});

test('Cycle Detail shows the site of a patch', async ({ app }) => {
  await saveSite(app, 'Left upper back');
  await app.openTab('Report');
  await app.pressButtons('1 Feb');
  await expect(app.getText('Left upper back')).toBeVisible();
});

test('the next patch marks the last site and suggests another', async ({ app }) => {
  await saveSite(app, 'Left abdomen');
  await app.resumeAt('2027-02-15T09:05');
  await expect(app.status).toHaveText(/^Action due/);
  await app.pressButtons('Patch changed', 'Where did you put it?');
  await expect(app.getControl('radio', 'Left abdomen, Last time')).toBeVisible();
  await expect(app.getControl('radio', 'Right abdomen, Suggested')).toBeVisible();
});

test('a site that is switched off is not offered', async ({ app }) => {
  await app.pressButtons('Where did you put it?');
  await expect(app.sheet.getByRole('radio')).toHaveCount(8);
  await app.pressButtons('Choose which sites you use');
  await app.getControl('switch', 'Left upper outer arm').click();
  await expect(app.getControl('switch', 'Left upper outer arm')).not.toBeChecked();
  await app.pressButtons('Back', 'Where did you put it?');
  await expect(app.sheet.getByRole('radio')).toHaveCount(7);
});
