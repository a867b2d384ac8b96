import { expect } from '@playwright/test';
import { createHistoryData } from '@test/support/historyData';
import { DESKTOP_VIEWPORT, test, type AppPage } from './support/AppPage';

test.use({ viewport: DESKTOP_VIEWPORT });

test.beforeEach(async ({ app }) => {
  await app.launch({ now: '2027-02-08T08:00', data: createHistoryData() });
  await expect(app.getScheduledReminders().first()).toContainText('Mon 8 Feb, 09:00');
});

function getNotification(app: AppPage) {
  return app.panel.getByRole('group', { name: 'Notification' });
}

function pressAction(app: AppPage, name: string) {
  return getNotification(app).getByRole('button', { name }).click();
}

test('"Done" on the due date records at once and cancels the follow-ups', async ({ app }) => {
  await app.resumeAt('2027-02-08T09:05');
  await pressAction(app, 'Done');
  await expect(app.status).toHaveText(/^Protected/);
  await expect(app.getScheduledReminders().first()).toContainText('Mon 15 Feb, 09:00');
});

test('"Done" on a later date asks when', async ({ app }) => {
  await app.resumeAt('2027-02-09T09:05');
  await pressAction(app, 'Done');
  await expect(app.sheet).toContainText('When did you change it?');
});

test('recording in the app dismisses the notification', async ({ app }) => {
  await app.resumeAt('2027-02-08T09:05');
  await expect(getNotification(app)).toContainText('Time for your weekly change');
  await app.pressButtons('Patch changed');
  await expect(getNotification(app)).toBeHidden();
});

test('a snooze survives a reload and ends with the record', async ({ app, page }) => {
  await app.resumeAt('2027-02-08T09:05');
  await pressAction(app, 'Remind me in 1 hour');
  await expect(app.getScheduledReminders().first()).toContainText('Mon 8 Feb, 10:05');
  await page.reload();
  await expect(app.getScheduledReminders().first()).toContainText('Mon 8 Feb, 10:05');
  await app.pressButtons('Patch changed');
  await expect(app.getScheduledReminders().first()).toContainText('Mon 15 Feb, 09:00');
});

test('a deadline reminder comes the evening before the lapse', async ({ app }) => {
  await expect(app.getScheduledReminders().filter({ hasText: 'time is nearly up' })).toHaveText([
    /^Tue 9 Feb, 20:00/,
  ]);
});

test('the last reminder asks her to open the app', async ({ app }) => {
  await expect(app.getScheduledReminders().last()).toContainText('Open Sennight today');
});

test('a detachment is followed up after 3 hours', async ({ app }) => {
  await app.pressButtons('Patch came off', 'Save');
  await expect(app.getScheduledReminders().filter({ hasText: 'replaced it yet' })).toHaveText([
    /^Mon 8 Feb, 11:00/,
  ]);
});

test('a test reminder arrives', async ({ app }) => {
  await app.openSetting('Check my reminders', 'Send a test reminder');
  await expect(getNotification(app)).toContainText('Test reminder');
});

test('the banner leads to the check that explains a late reminder', async ({ app }) => {
  await app.panel.getByLabel('Deny exact alarms').check();
  await app.pressButtons('Check', 'Open settings for Exact alarms');
  await expect(app.panel).toContainText('System page: exact alarms');
});
