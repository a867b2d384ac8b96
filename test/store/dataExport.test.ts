import type { AppData } from '@domain/schemas';
import { MAX_FILE_BYTES, parseDataExport, serializeDataExport } from '@store/dataExport';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { createOnboardedStore, loadStore } from '@test/support/StoreDriver';
import {
  createFixtureServices,
  ENTRY_VALUES,
  getStoredTexts,
  loadStoredDataFixture,
  PIN,
  readFixture,
  restoreText,
} from './storeFixtures';

const fileText = readFixture('exportV1.json');
const fixture = parseDataExport(fileText);

function replaceData(changes: Partial<AppData>): string {
  return serializeDataExport({ ...fixture, data: { ...fixture.data, ...changes } });
}

describe('exporting', () => {
  test('saves a JSON file that is named after the date', async () => {
    const { actions, services } = await createOnboardedStore();
    await actions.exportData();
    expect(services.fileDialogs.savedFiles).toMatchObject([
      { name: 'sennight-2027-02-01.json', mimeType: 'application/json' },
    ]);
  });

  test.each([
    ['stores the time of the export', false, '2027-02-01T09:00:00.000+00:00'],
    ['stores no time when the dialog is cancelled', true, null],
  ])('%s', async (_title, cancelsSave, expectedTime) => {
    const driver = await createOnboardedStore();
    driver.services.fileDialogs.cancelsSave = cancelsSave;
    expect(await driver.actions.exportData()).toBe(!cancelsSave);
    expect(driver.data.settings.lastExportedAt).toBe(expectedTime);
  });

  test.each(['exportData', 'exportRawData'] as const)('%s never includes the PIN', async (name) => {
    const { actions, appStore, services } = await createOnboardedStore();
    // Unlike four digits, this value cannot occur in a random id.
    await appStore.lock.setPin('secret-pin');
    await actions[name]();
    expect(services.fileDialogs.getLastSavedText()).not.toMatch(/secret-pin|pinAttempts/);
  });
});

describe('restoring', () => {
  test('gives the same state, status and reminder times after deleting all data', async () => {
    const driver = await loadStoredDataFixture();
    await driver.actions.exportData();
    const { data, summary } = driver;
    const reminderTimes = await driver.getReminderTimes();
    await driver.actions.deleteAllData();
    await restoreText(driver, driver.services.fileDialogs.getLastSavedText());
    expect(driver.data).toEqual(data);
    expect(driver.summary).toEqual(summary);
    expect(await driver.getReminderTimes()).toEqual(reminderTimes);
  });

  test.each(['👩🏽‍⚕️ Zoë\r\n"a" \\ \t', 'A real \uFFFD', 'Half an emoji \uD83D'])(
    'keeps the note %j through UTF-8',
    async (note) => {
      const driver = await createOnboardedStore();
      await driver.actions.saveDayEntry('2027-02-01', { ...ENTRY_VALUES, note });
      await driver.actions.exportData();
      const decodedText = Buffer.from(driver.services.fileDialogs.getLastSavedText()).toString();
      expect(parseDataExport(decodedText).data.dayEntries[0]?.note).toBe(note);
    },
  );

  test.each([
    ['is minified', JSON.stringify(JSON.parse(fileText))],
    ['is indented with tabs', JSON.stringify(JSON.parse(fileText), null, '\t')],
    ['has CRLF line ends', fileText.replaceAll('\n', '\r\n')],
    ['has a byte-order mark', `\uFEFF${fileText}`],
  ])('gives the same data for a file that %s', (_title, text) => {
    expect(parseDataExport(text)).toEqual(fixture);
  });

  test('rolls over to today', async () => {
    const driver = await loadStore(createFakeServices('2027-04-10T12:00', 'Europe/Berlin'));
    await restoreText(driver, fileText);
    expect(driver.summary).toMatchObject({ cycleDay: 9, status: { level: 'reduced' } });
  });

  test('replaces unreadable data', async () => {
    const services = createFixtureServices();
    services.storage.values.set('cycles', '[');
    await restoreText(await loadStore(services), fileText);
    expect((await loadStore(services)).data).toEqual(fixture.data);
  });

  test('keeps the lock of this phone', async () => {
    const driver = await loadStore(createFixtureServices());
    await driver.appStore.lock.setPin(PIN);
    await restoreText(driver, fileText);
    expect((await loadStore(driver.services)).appStore.lock.store.getState().status).toBe('locked');
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with remindersOn %s requests the permission %i times', async (remindersOn, expectedCount) => {
    const driver = await loadStore(createFixtureServices());
    await restoreText(driver, replaceData({ settings: { ...fixture.data.settings, remindersOn } }));
    expect(driver.services.reminderScheduler.permissionRequestCount).toBe(expectedCount);
  });
});

describe('picking a file', () => {
  const { cycles, events, dayEntries, settings } = fixture.data;

  test.each([
    ['is empty', '', 'emptyFile'],
    ['holds only a byte-order mark', '\uFEFF\r\n', 'emptyFile'],
    ['is truncated', fileText.slice(0, fileText.length / 2), 'truncatedFile'],
    ['is a spreadsheet', 'Date,Cycle day\r\n2027-02-01,1', 'foreignFile'],
    ['is the JSON of another app', '{"schemaVersion":1,"data":{}}', 'foreignFile'],
    ['is JSON null', 'null', 'foreignFile'],
    [
      'was saved as Latin-1',
      Buffer.from(fileText.replaceAll(/[✨🙂]/gu, ''), 'latin1').toString(),
      'wrongEncoding',
    ],
    [
      'has a newer version',
      fileText.replace('"schemaVersion": 1', '"schemaVersion": 2'),
      'newerVersion',
    ],
    [
      'has overlapping cycles',
      fileText.replace('"endDate": "2027-02-21"', '"endDate": "2027-02-22"'),
      'cycleOverlap',
    ],
    [
      'has a gap between cycles',
      fileText.replace('"endDate": "2027-02-21"', '"endDate": "2027-02-20"'),
      'cycleGap',
    ],
    [
      'has no cycle',
      replaceData({ cycles: [], events: [], settings: { ...settings, onboarded: false } }),
      'activeCycle',
    ],
    ['lacks the cycle of an event', replaceData({ cycles: cycles.slice(1) }), 'eventCycle'],
    [
      'has a repeated day entry',
      replaceData({ dayEntries: [...dayEntries, ...dayEntries] }),
      'dayEntryOrder',
    ],
    [
      'has a date that does not exist',
      fileText.replace('"date": "2027-02-22"', '"date": "2027-02-29"'),
      'invalidValue',
    ],
    [
      'has a detachment without a time',
      replaceData({
        events: events.map((event) =>
          event.type === 'detach' ? { ...event, doneAt: null } : event,
        ),
      }),
      'invalidValue',
    ],
  ])('that %s is refused and changes nothing', async (_title, text, code) => {
    const driver = await createOnboardedStore();
    const storedTexts = getStoredTexts(driver.services);
    await expect(restoreText(driver, text)).rejects.toMatchObject({ code });
    expect(getStoredTexts(driver.services)).toEqual(storedTexts);
  });

  test('over 10 MB is refused before it is read', async () => {
    const { actions, services } = await createOnboardedStore();
    const readText = jest.fn(() => Promise.resolve(fileText));
    services.fileDialogs.pickedFile = { byteCount: MAX_FILE_BYTES + 1, readText };
    await expect(actions.pickDataExport()).rejects.toMatchObject({ code: 'fileTooLarge' });
    expect(readText).not.toHaveBeenCalled();
  });

  test('resolves with null when the dialog is cancelled', async () => {
    const { actions } = await createOnboardedStore();
    expect(await actions.pickDataExport()).toBeNull();
  });
});
