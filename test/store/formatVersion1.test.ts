import { loadStore } from '@test/support/StoreDriver';
import {
  createFixtureServices,
  loadStoredDataFixture,
  PIN,
  readFixture,
  restoreText,
} from './storeFixtures';

// The fixtures stand for data on users' phones. Every later version must open them unmodified.

async function loadExportFixture() {
  const driver = await loadStore(createFixtureServices());
  await restoreText(driver, readFixture('exportV1.json'));
  return driver;
}

describe.each([
  ['stored data', loadStoredDataFixture],
  ['export file', loadExportFixture],
])('the version 1 %s', (_title, loadFixture) => {
  test('holds three cycles', async () => {
    expect((await loadFixture()).data.cycles).toMatchObject([
      { startDate: '2027-02-01', endDate: '2027-02-21', skippedPeriod: true, status: 'done' },
      { startDate: '2027-02-22', endDate: '2027-03-04', skippedPeriod: false, status: 'done' },
      { startDate: '2027-03-05', endDate: null, mode: '21/7', status: 'active' },
    ]);
  });

  test('holds every kind of event', async () => {
    expect((await loadFixture()).data.events).toMatchObject([
      { type: 'apply', dueAt: '2027-02-01T09:00', eventSource: 'inferred' },
      { type: 'detach', doneAt: '2027-02-04T10:00:00.000+01:00', isTimeUnknown: false },
      { type: 'replace', eventSource: 'recorded', applicationSite: 'leftArm' },
      { type: 'change', doneAt: '2027-02-09T20:00:00.000+01:00', late: true },
      { type: 'change', dueAt: '2027-02-15T09:00', late: false },
      { type: 'change', dueAt: '2027-03-01T09:00', doneAt: null, isMissed: true },
      { type: 'change', dueAt: '2027-02-22T09:00', isMissed: false },
      { type: 'detach', dueAt: '2027-02-28T12:00', isTimeUnknown: true },
      { type: 'change', dueAt: '2027-03-19T08:30', doneAt: null },
      { type: 'remove', dueAt: '2027-03-26T08:30', doneAt: null },
      { backupContraceptionEndsAt: '2027-03-12T10:00:00.000+01:00', isAfterLapse: true },
      { type: 'change', dueAt: '2027-03-12T08:30', applicationSite: 'rightAbdomen' },
    ]);
  });

  test('holds three day entries', async () => {
    expect((await loadFixture()).data.dayEntries).toMatchObject([
      { date: '2027-01-30', wellbeing: 2, flow: 'heavy', note: 'Cramps, then a café visit 🙂' },
      {
        date: '2027-02-04',
        wellbeing: null,
        flow: null,
        note: 'Came off at the pool.\n"New one" at six',
      },
      {
        date: '2027-02-22',
        wellbeing: 5,
        flow: 'none',
        note: '',
        updatedAt: '2027-02-22T09:00:00.000+01:00',
      },
    ]);
  });

  test('holds her settings', async () => {
    expect((await loadFixture()).data.settings).toEqual({
      mode: '21/7',
      pendingModeChange: '28/0',
      remindersOn: true,
      reminderTime: '08:30',
      leadMinutes: 15,
      soundId: 'harp',
      messages: { apply: 'New week ✨', change: 'Swap time', remove: 'Week off' },
      contactName: 'Zoë',
      contactReply: 'zoe@example.com',
      onboarded: true,
      themePreference: 'dark',
      timeFormat: '12h',
      firstWeekday: 0,
      disabledSites: ['leftBack', 'rightBack'],
      patchInventory: { count: 5, countedAt: '2027-03-05T10:00:00.001+01:00' },
      isDelayWarningDismissed: true,
      lastExportedAt: '2027-03-19T08:40:00.000+01:00',
    });
  });

  test('shows the change that is due on day 15', async () => {
    expect((await loadFixture()).summary).toMatchObject({
      cycleDay: 15,
      status: { level: 'actionDue', eventType: 'change' },
    });
  });

  test('schedules the snoozed reminder', async () => {
    expect(await (await loadFixture()).getReminderTimes('snooze')).toEqual(['2027-03-19T09:40']);
  });

  test('can undo its latest record', async () => {
    const driver = await loadFixture();
    await driver.actions.undoLatestRecord();
    expect(driver.summary.nextEvent.dueAt).toBe('2027-03-12T08:30');
  });
});

test('the version 1 stored data opens locked and accepts the PIN', async () => {
  const { lock } = (await loadStoredDataFixture()).appStore;
  expect(lock.store.getState().status).toBe('locked');
  expect(await lock.verifyPin(PIN)).toBe(true);
});
