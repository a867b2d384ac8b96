import { expect } from '@playwright/test';
import { createHistoryData } from '@test/support/historyData';
import { todayScenes } from './scenes/todayScenes';
import { test } from './support/AppPage';
import { SMALL_PHONE_VIEWPORT } from './support/baseConfig';

test('a new user goes from Onboarding through a whole cycle with a late change', async ({
  app,
  page,
}) => {
  await app.launch({ now: '2027-02-01T12:00' });
  await app.pressButtons('Continue', 'Continue');
  await app.chooseOption('First patch, on the first day of my period');
  await app.pressButtons('Continue');
  await app.pickDateTime('Reminder time', '08:00');
  await app.pressButtons('Start');
  await expect(app.status).toHaveText(/^Protected/);
  await expect(app.nextAction).toHaveText('Change patch Mon 8 Feb, 08:00');

  await app.resumeAt('2027-02-08T08:05');
  await expect(app.status).toHaveText(/^Action due/);
  await app.pressButtons('Patch changed');
  await expect(app.nextAction).toHaveText('Change patch Mon 15 Feb, 08:00');

  await app.resumeAt('2027-02-16T19:00');
  await expect(app.status).toHaveText(/^Late/);
  await app.pressButtons('Patch changed', 'Save');
  await expect(app.status).toHaveText(/^Protected/);

  await app.resumeAt('2027-02-22T08:05');
  await expect(app.status).toHaveText(/^Action due/);
  await app.pressButtons('Patch removed');
  await expect(app.nextAction).toHaveText('Apply patch Mon 1 Mar, 08:00');

  await app.resumeAt('2027-03-01T08:05');
  await expect(app.status).toHaveText(/^Action due/);
  await app.pressButtons('Patch applied');
  await expect(app.status).toHaveText(/^Protected/);

  await page.reload();
  await expect(page.getByLabel('Day 1 of 28')).toBeVisible();
  await app.openTab('Report');
  await expect(app.getControl('button', '1 Feb – 28 Feb')).toContainText('1 late change');
});

test('a swipe across the ring selects the next day without opening it', async ({ app, page }) => {
  await app.launch({ now: '2027-02-03T12:00', data: createHistoryData() });
  await app.swipe('day-browser', -120);
  await expect(page.getByLabel('Day 4 of 28')).toBeVisible();
  await expect(app.sheet).toBeHidden();
});

for (const sceneName of [
  'today-change-due',
  'today-blocked',
  'today-may-be-late',
  'today-detached-too-long',
  'today-change-overdue',
]) {
  test(`${sceneName} shows the status and the due button on a small phone`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(SMALL_PHONE_VIEWPORT);
    await todayScenes[sceneName]?.(app);
    await expect(app.status).toBeInViewport({ ratio: 1 });
    await expect(app.getControl('button', /^Patch (changed|applied)$/)).toBeInViewport({
      ratio: 1,
    });
  });
}
