import { expect } from '@playwright/test';
import { serializeDataExport } from '@store/dataExport';
import { createHistoryData } from '@test/support/historyData';
import { AppPage, DESKTOP_VIEWPORT, test } from './support/AppPage';
import { createSampleData, SAMPLE_TIME } from './support/sampleData';

test.use({ viewport: DESKTOP_VIEWPORT });

const exportText = serializeDataExport({
  exportedAt: '2027-02-09T10:00:00.000Z',
  data: createSampleData(1),
});

async function exportData(app: AppPage): Promise<string> {
  await app.openSetting('Export my data');
  return app.downloadFile(/^Export$/);
}

test('an export restores the same data and reminders in a fresh browser profile', async ({
  app,
  browser,
}) => {
  await app.launch({ now: SAMPLE_TIME, data: createSampleData(1) });
  const originalText = await exportData(app);
  await expect(app.getControl('button', 'Export my data')).toContainText('Last export: 9 Feb 2027');

  const freshApp = new AppPage(await browser.newPage());
  await freshApp.launch({ now: SAMPLE_TIME });
  await freshApp.pickFile(originalText);
  await freshApp.pressButtons(/^Restore$/);
  await expect(freshApp.status).toHaveText(/^Protected/);
  await expect(freshApp.getScheduledReminders()).toHaveText(
    await app.getScheduledReminders().allTextContents(),
  );
  const removeExportTime = (text: string) => text.replace(/"(lastE|e)xportedAt": ".*"/g, '');
  expect(removeExportTime(await exportData(freshApp))).toBe(removeExportTime(originalText));
  await freshApp.page.close();
});

test('a renamed file with a byte-order mark and CRLF line ends restores', async ({ app }) => {
  await app.launch({ now: SAMPLE_TIME });
  await app.pickFile(`\uFEFF${exportText.replaceAll('\n', '\r\n')}`, 'copy (1).txt');
  await app.pressButtons(/^Restore$/);
  await expect(app.status).toHaveText(/^Protected/);
});

test('a file replaces unreadable data', async ({ app }) => {
  await app.launch({ now: SAMPLE_TIME, data: createHistoryData(), storedValues: { events: '[{' } });
  await app.pickFile(exportText);
  await app.pressButtons(/^Restore$/);
  await expect(app.status).toHaveText(/^Protected/);
});

const rejectedFiles: [description: string, text: string, expectedMessage: RegExp][] = [
  ['truncated', exportText.slice(0, 5000), /incomplete or damaged/],
  ['empty', '', /is empty/],
  ['foreign', '{"name":"another app"}', /not a Sennight export/],
  [
    'newer-version',
    exportText.replace('"schemaVersion": 1', '"schemaVersion": 2'),
    /newer version/,
  ],
  [
    'overlapping',
    exportText.replace(/"endDate": "[^"]+"/, '"endDate": "2027-01-01"'),
    /cycles that overlap/,
  ],
  ['oversized', exportText.padEnd(10_000_001), /limit is 10 MB/],
];

for (const [description, text, expectedMessage] of rejectedFiles) {
  test(`the ${description} file is refused with its cause and changes nothing`, async ({
    app,
    page,
  }) => {
    await app.launch({ now: SAMPLE_TIME, data: createHistoryData() });
    await app.openTab('Settings');
    await app.pickFile(text);
    await expect(app.alert).toHaveText(expectedMessage);
    await page.reload();
    await expect(app.status).toHaveText(/^Late/);
  });
}

test('the spreadsheet keeps a note that looks like a formula as text', async ({ app }) => {
  await app.launch({
    data: createHistoryData({ entries: { '2027-02-01': { note: '=1+1 café 🙂' } } }),
  });
  await app.openSetting('Export as spreadsheet');
  await app.getControl('switch', 'Include my notes').click();
  expect(await app.downloadFile(/^Export$/)).toMatch(
    /^\uFEFFDate,.*,Note\r\n2027-02-01,1,.*"'=1\+1 café 🙂"$/u,
  );
});
