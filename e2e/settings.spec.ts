import { expect } from '@playwright/test';
import { createHistoryData } from '@test/support/historyData';
import { DESKTOP_VIEWPORT, test } from './support/AppPage';

test.use({ viewport: DESKTOP_VIEWPORT });

test.beforeEach(async ({ app }) => {
  await app.launch({ data: createHistoryData() });
});

test('the reminder time and text reach the schedule after a reload', async ({ app, page }) => {
  await app.openSetting('Message texts');
  await app.getField('Change reminder').fill('Water the plants');
  await app.pressButtons('Save');
  await app.pickDateTime('Reminder time', '17:50');
  await expect(app.getControl('button', 'Reminder time')).toContainText('17:50');

  await page.reload();
  await expect(app.getScheduledReminders().first()).toHaveText(
    'Mon 8 Feb, 17:50 · Water the plants',
  );
});

test('tapping a sound loads its file and selects it', async ({ app, page }) => {
  await app.openSetting('Sound');
  const response = page.waitForResponse(/kalimba.*\.wav/);
  await app.chooseOption('Kalimba');
  expect((await response).ok()).toBe(true);
  await expect(app.getControl('radio', 'Kalimba')).toBeChecked();
});

test('the dark theme survives a reload', async ({ app, page }) => {
  await app.openSetting('Theme');
  await app.chooseOption('Dark');
  await expect(app.sheet).toBeHidden();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toHaveCSS(
    'color',
    'rgb(230, 232, 234)',
  );
});

test('the week can start on Sunday', async ({ app }) => {
  await app.openSetting('First day of the week');
  await app.chooseOption('Sunday');
  await app.openTab('Calendar');
  const getBox = (name: string) => app.getControl('button', name).boundingBox();
  expect((await getBox('Sunday 7 February'))?.y).toBe((await getBox('Monday 8 February'))?.y);
});

test('a message to the developer becomes a mailto link', async ({ app, page }) => {
  // No mail app is installed to take the link.
  await page.evaluate(() => (window.open = () => null));
  await app.openSetting('Message the developer');
  await app.getField('Subject').fill('Q&A');
  await app.getField('Message').fill('100%?');
  await app.pressButtons('Open mail app');
  await expect(app.panel).toContainText(
    'mailto:support@sennight.example?subject=Q%26A&body=100%25%3F',
  );
});

test('the guide opens a topic', async ({ app }) => {
  await app.openSetting('Guide', 'A patch that came off');
  await expect(app.getText('Off for less than 24 hours')).toBeVisible();
});

test('deleted data stays deleted after a reload', async ({ app, page }) => {
  await app.openSetting('Delete all data', 'Delete everything');
  await expect(app.getText('Welcome to Sennight')).toBeVisible();
  await page.reload();
  await expect(app.getText('Welcome to Sennight')).toBeVisible();
});
