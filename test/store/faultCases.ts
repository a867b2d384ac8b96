import type { WallTime } from '@domain/time';
import type { AppStore } from '@store/createAppStore';
import { parseDataExport } from '@store/dataExport';
import type { LockController } from '@store/lockController';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { createStoreInWeek, loadStore, type StoreDriver } from '@test/support/StoreDriver';
import { ENTRY_VALUES, PIN, readFixture } from './storeFixtures';

export interface FaultCase {
  /** Defaults to `createDay20Store`. */
  createDriver?: () => Promise<StoreDriver>;
  run: (appStore: AppStore) => unknown;
  /** True when the operation changes no stored data. */
  isReadOnly?: boolean;
}

/** Day 20, with an entry, an inventory, a record to undo and an unlocked lock. */
export async function createDay20Store(): Promise<StoreDriver> {
  const driver = await createStoreInWeek(3);
  await driver.resumeAt('2027-02-20T12:00');
  await driver.actions.saveDayEntry('2027-02-19', ENTRY_VALUES);
  await driver.actions.setPatchInventoryCount(4);
  await driver.appStore.lock.setPin(PIN);
  driver.services.fileDialogs.setPickedText(readFixture('exportV1.json'));
  return driver;
}

const createEmptyStore = () => loadStore(createFakeServices());

/** Sets the clock without a refresh, so that the operation also has to roll over. */
const createStoreAt = (wallTime: WallTime) => async () => {
  const driver = await createDay20Store();
  driver.services.clock.setWallTime(wallTime);
  return driver;
};
const createDay29Store = createStoreAt('2027-03-01T12:00');

async function createSkippedStore(): Promise<StoreDriver> {
  const driver = await createDay20Store();
  await driver.actions.skipPeriod();
  return driver;
}

const firstCycleInput = {
  mode: '21/7',
  reminderTime: '09:00',
  remindersOn: true,
  startDate: '2027-02-01',
  answer: 'alreadyUsing',
} as const;

// prettier-ignore
export const ACTION_CASES: Record<keyof AppStore['actions'], FaultCase> = {
  startFirstCycle: { createDriver: createEmptyStore, run: ({ actions }) => actions.startFirstCycle(firstCycleInput) },
  recordDueEvent: { createDriver: createDay29Store, run: ({ actions }) => actions.recordDueEvent('apply:2027-03-01') },
  recordNewPatch: { run: ({ actions, services }) => actions.recordNewPatch({ doneAt: services.clock.getTime().now }) },
  recordPatchOff: { run: ({ actions }) => actions.recordPatchOff(null) },
  reconcileOverdueEvents: { createDriver: createStoreAt('2027-03-08T12:00'), run: ({ actions }) => actions.reconcileOverdueEvents('2027-03-01') },
  undoLatestRecord: { run: ({ actions }) => actions.undoLatestRecord() },
  skipPeriod: { run: ({ actions }) => actions.skipPeriod() },
  undoSkip: { createDriver: createSkippedStore, run: ({ actions }) => actions.undoSkip() },
  adjustCycleDay: { run: ({ actions }) => actions.adjustCycleDay(18) },
  discardFutureRecords: { createDriver: createStoreAt('2027-02-10T12:00'), run: ({ actions }) => actions.discardFutureRecords() },
  snoozeEvent: { createDriver: createDay29Store, run: ({ actions }) => actions.snoozeEvent('apply:2027-03-01') },
  saveDayEntry: { createDriver: createDay29Store, run: ({ actions }) => actions.saveDayEntry('2027-03-01', ENTRY_VALUES) },
  setApplicationSite: { run: ({ actions }) => actions.setApplicationSite('leftArm') },
  updateSettings: { run: ({ actions }) => actions.updateSettings({ remindersOn: false }) },
  setNextMode: { run: ({ actions }) => actions.setNextMode('28/0') },
  setReminderTime: { run: ({ actions }) => actions.setReminderTime('18:00') },
  setMessages: { run: ({ actions }) => actions.setMessages({ apply: 'Private message', change: '', remove: '' }) },
  setPatchInventoryCount: { run: ({ actions }) => actions.setPatchInventoryCount(9) },
  addPatchBox: { run: ({ actions }) => actions.addPatchBox() },
  exportData: { run: ({ actions }) => actions.exportData() },
  exportSpreadsheet: { isReadOnly: true, run: ({ actions }) => actions.exportSpreadsheet({ range: 'all', includesNotes: true }) },
  exportRawData: { isReadOnly: true, run: ({ actions }) => actions.exportRawData() },
  pickDataExport: { isReadOnly: true, run: ({ actions }) => actions.pickDataExport() },
  rescheduleReminders: { isReadOnly: true, run: ({ actions }) => actions.rescheduleReminders() },
  requestNotificationPermission: { isReadOnly: true, run: ({ actions }) => actions.requestNotificationPermission() },
  sendTestReminder: { isReadOnly: true, run: ({ actions }) => actions.sendTestReminder() },
  takeQueuedActions: { isReadOnly: true, run: ({ actions }) => actions.takeQueuedActions() },
  loadData: { createDriver: createDay29Store, run: ({ actions }) => actions.loadData() },
  refresh: { createDriver: createDay29Store, run: ({ actions }) => actions.refresh() },
  restoreData: { createDriver: createStoreAt('2027-04-10T12:00'), run: ({ actions }) => actions.restoreData(parseDataExport(readFixture('exportV1.json')).data) },
  deleteAllData: { run: ({ actions }) => actions.deleteAllData() },
};

// prettier-ignore
export const LOCK_CASES: Record<Exclude<keyof LockController, 'store'>, FaultCase> = {
  load: { isReadOnly: true, run: ({ lock }) => lock.load() },
  verifyPin: { run: ({ lock }) => lock.verifyPin('0000') },
  setPin: { createDriver: createEmptyStore, run: ({ lock }) => lock.setPin(PIN) },
  disableLock: { run: ({ lock }) => lock.disableLock() },
  removeLock: { run: ({ lock, services }) => lock.removeLock(() => services.storage.removeMany(['pinAttempts'])) },
  handleLifecycleChange: { isReadOnly: true, run: ({ lock }) => { lock.handleLifecycleChange('background'); } },
  runSystemDialog: { isReadOnly: true, run: ({ lock }) => lock.runSystemDialog(() => Promise.resolve()) },
};
