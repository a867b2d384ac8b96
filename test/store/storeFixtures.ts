import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { DayEntryValues } from '@domain/dayEntries';
import { SCHEDULED_REMINDERS_KEY } from '@store/persistence';
import { createFakeServices, type FakeServices } from '@test/fakes/createFakeServices';
import { loadStore, type StoreDriver } from '@test/support/StoreDriver';

export const PIN = '2580';
export const ENTRY_VALUES: DayEntryValues = { wellbeing: 2, flow: 'heavy', note: 'Private note' };

export function readFixture(fileName: string): string {
  return readFileSync(join(__dirname, '../fixtures', fileName), 'utf8');
}

/** Returns services whose clock shows the time at which the version 1 fixtures were written. */
export function createFixtureServices(): FakeServices {
  return createFakeServices('2027-03-19T08:40', 'Europe/Berlin');
}

export function loadStoredDataFixture(): Promise<StoreDriver> {
  const services = createFixtureServices();
  const texts = JSON.parse(readFixture('storedDataV1.json')) as Record<string, string>;
  services.storage.values = new Map(Object.entries(texts));
  services.secretStorage.secret = PIN;
  return loadStore(services);
}

/** Returns the stored text of every key except the list of reminders, which each open rebuilds. */
export function getStoredTexts({ storage }: FakeServices): Record<string, string> {
  return Object.fromEntries([...storage.values].filter(([key]) => key !== SCHEDULED_REMINDERS_KEY));
}

/** Picks a file that holds `fileText` and restores it. */
export async function restoreText(driver: StoreDriver, fileText: string): Promise<void> {
  driver.services.fileDialogs.setPickedText(fileText);
  const dataExport = await driver.actions.pickDataExport();
  if (!dataExport) {
    throw new Error('Expected a data export, but pickDataExport returned null.');
  }
  await driver.actions.restoreData(dataExport.data);
}
