import { expect } from '@playwright/test';
import { createHistoryData } from '@test/support/historyData';
import { test } from './support/AppPage';
import { createSampleData, SAMPLE_TIME } from './support/sampleData';

const NOTE = 'Größere Müdigkeit 👩‍👩‍👧\n頭痛がする';

test('a day entry survives a reload as typed', async ({ app, page }) => {
  await app.launch({ data: createHistoryData() });
  await app.pressButtons('How do you feel today?');
  await app.chooseOption('Good');
  await app.getField('Note').fill(NOTE);
  await app.pressButtons('Save');
  await expect(app.getText('Entry saved')).toBeVisible();

  await page.reload();
  await app.pressButtons('How you feel today');
  await expect(app.getControl('radio', 'Good')).toBeChecked();
  await expect(app.getField('Note')).toHaveValue(NOTE);
});

test('the calendar follows a swipe and returns to today', async ({ app }) => {
  await app.launch({ data: createHistoryData() });
  await app.openTab('Calendar');
  await app.swipe('month-grid', -160);
  await expect(app.getControl('button', /24 March 2027.*Expected period/)).toBeVisible();
  await app.pressButtons('Go to today');
  await expect(app.getText('February 2027')).toBeVisible();
});

test('an entry made in the calendar is marked after a reload', async ({ app, page }) => {
  await app.launch({ now: '2027-02-05T12:00', data: createHistoryData() });
  await app.openTab('Calendar');
  await app.pressButtons('Tuesday 2 February');
  await app.chooseOption('Heavy');
  await app.pressButtons('Save');
  await expect(app.getText('Entry saved')).toBeVisible();

  await page.reload();
  await app.openTab('Calendar');
  await expect(app.getControl('button', 'Tuesday 2 February')).toHaveAccessibleName(
    /Logged flow: Heavy/,
  );
});

test('a future day in the calendar is read-only', async ({ app }) => {
  await app.launch({ data: createHistoryData() });
  await app.openTab('Calendar');
  await app.pressButtons('Monday 15 February');
  await expect(app.sheet).toContainText('Change patch');
  await expect(app.getField('Note')).toBeHidden();
});

test.describe('with a year of history', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ now: SAMPLE_TIME, data: createSampleData(1) });
  });

  test('statistics follow the range', async ({ app }) => {
    await app.openTab('Statistics');
    await app.chooseOption('3 cycles');
    await expect(app.getText(/days logged in 3 cycles/)).toBeVisible();
  });

  test('touching a chart shows the value of that day', async ({ app, page }) => {
    await app.openTab('Statistics');
    await page.getByRole('img', { name: 'Wellbeing chart' }).click({ position: { x: 8, y: 50 } });
    await expect(app.getText(/^Day 1: .* from 6 days/)).toBeVisible();
  });

  test('the report renders older cycles as it scrolls', async ({ app, page }) => {
    await app.openTab('Report');
    await app.getControl('button', /ongoing/).hover();
    await expect(async () => {
      await page.mouse.wheel(0, 800);
      await expect(app.getControl('button', /Feb – \d+ Mar 2026/)).toBeVisible({ timeout: 500 });
    }).toPass();
  });

  test('the latest record can be undone from Cycle Detail after a reload', async ({
    app,
    page,
  }) => {
    await page.reload();
    await app.openTab('Report');
    await app.pressButtons(/ongoing/, 'Undo latest record', 'Undo');
    await expect(app.getText('Not recorded')).toBeVisible();
  });
});
