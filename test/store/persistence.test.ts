import { addDays } from '@domain/dates';
import type { DayEntry } from '@domain/schemas';
import { DEFAULT_DATA } from '@store/defaultData';
import { MAX_COLLECTION_BYTES } from '@store/persistence';
import { createFakeServices } from '@test/fakes/createFakeServices';
import {
  createOnboardedStore,
  createStoreInWeek,
  loadStore,
  type StoreDriver,
} from '@test/support/StoreDriver';
import { ENTRY_VALUES, getStoredTexts } from './storeFixtures';

const getState = (driver: StoreDriver) => driver.appStore.store.getState();

describe('a first launch', () => {
  test('is ready with the default data', async () => {
    const driver = await loadStore(createFakeServices());
    expect(getState(driver)).toMatchObject({ loadStatus: 'ready', data: DEFAULT_DATA });
  });

  test('writes nothing', async () => {
    const { services } = await loadStore(createFakeServices());
    expect(services.storage.values.size).toBe(0);
  });

  test('keeps a setting that is changed before onboarding', async () => {
    const driver = await loadStore(createFakeServices());
    await driver.actions.updateSettings({ themePreference: 'dark' });
    expect((await loadStore(driver.services)).data.settings.themePreference).toBe('dark');
  });
});

describe('saving', () => {
  test('gives the same data after a reload', async () => {
    const driver = await createStoreInWeek(4);
    await driver.actions.saveDayEntry('2027-02-20', ENTRY_VALUES);
    expect((await loadStore(driver.services)).data).toEqual(driver.data);
  });

  test('writes only the changed collection and the version', async () => {
    const { actions, services } = await createOnboardedStore();
    const setMany = jest.spyOn(services.storage, 'setMany');
    await actions.saveDayEntry('2027-02-01', ENTRY_VALUES);
    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
      ['schemaVersion', 'dayEntries'],
    ]);
  });

  test('keeps every entry of concurrent actions', async () => {
    const { actions, services } = await createOnboardedStore();
    const dates = ['2027-01-30', '2027-01-31', '2027-02-01'];
    await Promise.all(dates.map((date) => actions.saveDayEntry(date, ENTRY_VALUES)));
    expect((await loadStore(services)).data.dayEntries.map(({ date }) => date)).toEqual(dates);
  });

  test('publishes nothing when the write fails', async () => {
    const driver = await createOnboardedStore();
    const previousState = getState(driver);
    driver.services.storage.failsWrites = true;
    await expect(driver.actions.saveDayEntry('2027-02-01', ENTRY_VALUES)).rejects.toThrow();
    expect(getState(driver)).toBe(previousState);
  });

  test.each<[string, (actions: StoreDriver['actions']) => Promise<void>]>([
    [
      'a note of 501 characters',
      (actions) => actions.saveDayEntry('2027-02-01', { ...ENTRY_VALUES, note: 'a'.repeat(501) }),
    ],
    ['a date that does not exist', (actions) => actions.saveDayEntry('2026-02-30', ENTRY_VALUES)],
    [
      'a message of 121 characters',
      (actions) => actions.setMessages({ apply: 'a'.repeat(121), change: '', remove: '' }),
    ],
    ['an undefined setting', (actions) => actions.updateSettings({ contactName: undefined })],
    ['a reminder time without padding', (actions) => actions.setReminderTime('9:00')],
    ['a patch count that is NaN', (actions) => actions.setPatchInventoryCount(NaN)],
  ])('refuses %s, which the next launch could not load', async (_title, runAction) => {
    const { actions, services } = await createOnboardedStore();
    const storedTexts = getStoredTexts(services);
    await expect(runAction(actions)).rejects.toMatchObject({ code: 'invalidValue' });
    expect(getStoredTexts(services)).toEqual(storedTexts);
  });
});

describe.each(['schemaVersion', ...Object.keys(DEFAULT_DATA)])('the stored key %s', (key) => {
  describe.each([
    ['missing', null],
    ['truncated', '[{"id":'],
    ['of the wrong type', '"text"'],
  ])('when it is %s', (_title, text) => {
    async function loadDamagedStore() {
      const { services } = await createStoreInWeek(2);
      if (text === null) {
        services.storage.values.delete(key);
      } else {
        services.storage.values.set(key, text);
      }
      const storedValues = new Map(services.storage.values);
      const reminders = services.reminderScheduler.getScheduled();
      const driver = await loadStore(services);
      await driver.actions.refresh();
      await driver.actions.rescheduleReminders();
      return { driver, services, storedValues, reminders };
    }

    test('makes the data unreadable and is named in the error', async () => {
      const { driver } = await loadDamagedStore();
      expect(getState(driver)).toMatchObject({ loadStatus: 'unreadable' });
      expect(getState(driver).loadError).toHaveProperty('path', expect.stringContaining(key));
    });

    test('is not overwritten', async () => {
      const { driver, services, storedValues } = await loadDamagedStore();
      await expect(driver.actions.updateSettings({ soundId: 'bell' })).rejects.toThrow();
      expect(services.storage.values).toEqual(storedValues);
    });

    test('leaves the scheduled reminders alone', async () => {
      const { services, reminders } = await loadDamagedStore();
      expect(services.reminderScheduler.getScheduled()).toEqual(reminders);
    });
  });
});

describe('unreadable data', () => {
  test('reports a newer version whatever its collections hold', async () => {
    const { services } = await createOnboardedStore();
    services.storage.values.set('schemaVersion', '2').set('events', 'not JSON');
    expect(getState(await loadStore(services)).loadError).toMatchObject({ code: 'newerVersion' });
  });

  test('loads on a retry after a failed read', async () => {
    const { services, data } = await createOnboardedStore();
    services.storage.failsReads = true;
    const driver = await loadStore(services);
    expect(getState(driver).loadStatus).toBe('unreadable');
    services.storage.failsReads = false;
    await driver.actions.loadData();
    expect(getState(driver)).toMatchObject({ loadStatus: 'ready', loadError: null, data });
  });

  test('can be saved as raw text', async () => {
    const { services } = await createOnboardedStore();
    services.storage.values.set('dayEntries', '[{"note":"Half a no');
    await (await loadStore(services)).actions.exportRawData();
    expect(services.fileDialogs.getLastSavedText()).toContain('[dayEntries]\n[{"note":"Half a no');
  });

  test('can be deleted to start over', async () => {
    const { services } = await createOnboardedStore();
    services.storage.values.set('cycles', '');
    const driver = await loadStore(services);
    await driver.actions.deleteAllData();
    expect(getState(driver)).toMatchObject({ loadStatus: 'ready', data: DEFAULT_DATA });
  });
});

describe('the size limit of a collection', () => {
  /** The three-byte characters make the limit one of bytes rather than of `length`. */
  const note = '語'.repeat(500);

  async function createFullStore(): Promise<StoreDriver> {
    const driver = await createOnboardedStore();
    const createEntry = (date: string): DayEntry => ({
      ...ENTRY_VALUES,
      date,
      note,
      updatedAt: '2027-02-01T09:00:00.000+00:00',
    });
    const entryByteCount = Buffer.byteLength(JSON.stringify(createEntry('2020-01-01'))) + 1;
    const length = Math.floor((MAX_COLLECTION_BYTES - 1) / entryByteCount);
    const dayEntries = Array.from({ length }, (_, index) =>
      createEntry(addDays('2020-01-01', index)),
    );
    await driver.actions.restoreData({ ...driver.data, dayEntries });
    return driver;
  }

  test('refuses the entry that would exceed it', async () => {
    const { actions, services } = await createFullStore();
    const storedTexts = getStoredTexts(services);
    await expect(
      actions.saveDayEntry('2027-02-01', { ...ENTRY_VALUES, note }),
    ).rejects.toMatchObject({ code: 'collectionTooLarge', path: 'dayEntries' });
    expect(getStoredTexts(services)).toEqual(storedTexts);
  });

  test('does not prevent a patch record', async () => {
    const driver = await createFullStore();
    await driver.recordNewPatchAt('2027-02-08T09:00');
    expect(driver.summary.status.level).toBe('protected');
  });
});

describe('a rollover whose write fails', () => {
  async function failRollover(): Promise<StoreDriver> {
    const driver = await createStoreInWeek(4);
    driver.services.storage.failsWrites = true;
    await driver.resumeAt('2027-03-02T08:00');
    driver.services.storage.failsWrites = false;
    return driver;
  }

  test('still shows the lapse in the new cycle', async () => {
    const { summary } = await failRollover();
    expect(summary).toMatchObject({ cycleDay: 2, status: { reason: 'applyOverdue' } });
  });

  test('is logged', async () => {
    const { services } = await failRollover();
    expect(services.logger.logError).toHaveBeenCalledWith('saveRollover', expect.any(Error));
  });

  test('is written with the next action', async () => {
    const driver = await failRollover();
    await driver.actions.saveDayEntry('2027-03-02', ENTRY_VALUES);
    expect((await loadStore(driver.services)).data).toEqual(driver.data);
  });
});
