import { getRemainingRetryDelay, SYSTEM_DIALOG_TIMEOUT_MS } from '@domain/lockPolicy';
import { createLockController, type LockController } from '@store/lockController';
import { createFakeServices, type FakeServices } from '@test/fakes/createFakeServices';
import { createOnboardedStore, loadStore } from '@test/support/StoreDriver';
import { PIN } from './storeFixtures';

const WRONG_PIN = '0000';

let services: FakeServices;
let lock: LockController;

const getStatus = () => lock.store.getState().status;
const getDelay = () => getRemainingRetryDelay(lock.store.getState().attempts, services.clock.now);

async function launchApp(): Promise<void> {
  lock = createLockController(services);
  await lock.load();
}

function stayInBackground(durationMs: number): void {
  lock.handleLifecycleChange('background');
  services.clock.now += durationMs;
  lock.handleLifecycleChange('foreground');
}

async function failAttempts(attemptCount: number): Promise<void> {
  for (let index = 0; index < attemptCount; index += 1) {
    services.clock.now += getDelay();
    await lock.verifyPin(WRONG_PIN);
  }
}

beforeEach(async () => {
  services = createFakeServices();
  await launchApp();
});

describe('without a PIN, the lock', () => {
  test('stays off after time in the background', () => {
    stayInBackground(60_000);
    expect(getStatus()).toBe('off');
  });

  test('ignores a PIN that an earlier installation left in the keychain', async () => {
    services.secretStorage.secret = PIN;
    await launchApp();
    expect(getStatus()).toBe('off');
  });
});

describe('while unlocked, the lock', () => {
  beforeEach(() => lock.setPin(PIN));

  test('keeps the PIN out of the storage', () => {
    expect([...services.storage.values.values()].join()).not.toContain(PIN);
  });

  test.each([
    [29_999, 'unlocked'],
    [30_000, 'locked'],
    [-60_000, 'locked'],
  ])('after %i ms in the background is %s', (durationMs, expectedStatus) => {
    stayInBackground(durationMs);
    expect(getStatus()).toBe(expectedStatus);
  });

  test.each([
    [60_000, 'unlocked'],
    [SYSTEM_DIALOG_TIMEOUT_MS, 'locked'],
  ])('after %i ms in a system dialog is %s', async (durationMs, expectedStatus) => {
    await lock.runSystemDialog(() => {
      stayInBackground(durationMs);
      return Promise.resolve();
    });
    expect(getStatus()).toBe(expectedStatus);
  });

  test('uses the usual timeout again after a system dialog fails', async () => {
    await expect(lock.runSystemDialog(() => Promise.reject(new Error()))).rejects.toThrow();
    stayInBackground(30_000);
    expect(getStatus()).toBe('locked');
  });

  test('accepts only the new PIN after a change', async () => {
    await lock.setPin('1379');
    await launchApp();
    expect([await lock.verifyPin(PIN), await lock.verifyPin('1379')]).toEqual([false, true]);
  });

  test('can be switched off', async () => {
    await lock.disableLock();
    await launchApp();
    expect([getStatus(), services.secretStorage.secret]).toEqual(['off', null]);
  });
});

describe('after a launch with a PIN, the lock', () => {
  beforeEach(async () => {
    await lock.setPin(PIN);
    await launchApp();
  });

  test.each([
    [PIN, 'unlocked'],
    [WRONG_PIN, 'locked'],
  ])('after entering %s is %s', async (pin, expectedStatus) => {
    await lock.verifyPin(pin);
    expect(getStatus()).toBe(expectedStatus);
  });

  test('refuses a new PIN', async () => {
    await expect(lock.setPin(WRONG_PIN)).rejects.toThrow('locked');
  });

  test('cannot be switched off', async () => {
    await expect(lock.disableLock()).rejects.toThrow('locked');
  });

  test.each([
    [4, 0],
    [5, 30_000],
    [7, 120_000],
  ])('after %i wrong attempts has a delay of %i ms', async (attemptCount, expectedDelay) => {
    await failAttempts(attemptCount);
    expect(getDelay()).toBe(expectedDelay);
  });

  test('refuses the correct PIN during the delay', async () => {
    await failAttempts(5);
    expect(await lock.verifyPin(PIN)).toBe(false);
  });

  test('counts concurrent attempts one by one', async () => {
    await Promise.all(Array.from({ length: 9 }, () => lock.verifyPin(WRONG_PIN)));
    expect(lock.store.getState().attempts.failedCount).toBe(5);
  });

  test('keeps the delay after a restart', async () => {
    await failAttempts(6);
    await launchApp();
    expect(getDelay()).toBe(60_000);
  });

  test('resets the count after the correct PIN', async () => {
    await failAttempts(4);
    await lock.verifyPin(PIN);
    await launchApp();
    await failAttempts(4);
    expect(getDelay()).toBe(0);
  });

  test('unlocks although the storage is full', async () => {
    services.storage.failsWrites = true;
    expect(await lock.verifyPin(PIN)).toBe(true);
  });

  test('stays locked when the stored attempts are damaged', async () => {
    services.storage.values.set('pinAttempts', '{');
    await launchApp();
    expect(getStatus()).toBe('locked');
  });

  test('stays locked when the keychain fails during an attempt', async () => {
    services.secretStorage.failsReads = true;
    await expect(lock.verifyPin(PIN)).rejects.toThrow();
    expect(getStatus()).toBe('locked');
  });

  test.each<[string, () => void]>([
    ['the keychain is unreadable', () => (services.secretStorage.failsReads = true)],
    ['the keychain is empty', () => (services.secretStorage.secret = null)],
    ['the storage is unreadable', () => (services.storage.failsReads = true)],
  ])('is unavailable when %s', async (_title, injectFault) => {
    injectFault();
    await launchApp();
    expect(getStatus()).toBe('unavailable');
  });

  test('accepts no attempt until a retry has loaded the delay', async () => {
    await failAttempts(5);
    services.secretStorage.failsReads = true;
    await launchApp();
    services.secretStorage.failsReads = false;
    await expect(lock.verifyPin(PIN)).rejects.toThrow('unavailable');
    await lock.load();
    expect([getStatus(), getDelay()]).toEqual(['locked', 30_000]);
  });
});

describe('deleting all data while locked', () => {
  async function createLockedStore() {
    const driver = await createOnboardedStore();
    await driver.appStore.lock.setPin(PIN);
    ({ services } = driver);
    const lockedDriver = await loadStore(services);
    ({ lock } = lockedDriver.appStore);
    return lockedDriver;
  }

  test('removes the PIN and the lock', async () => {
    await (await createLockedStore()).actions.deleteAllData();
    expect([getStatus(), services.secretStorage.secret]).toEqual(['off', null]);
  });

  test('keeps the lock when the data cannot be deleted', async () => {
    const { actions } = await createLockedStore();
    services.storage.failsWrites = true;
    await expect(actions.deleteAllData()).rejects.toThrow();
    expect([getStatus(), services.secretStorage.secret]).toEqual(['locked', PIN]);
  });

  test('leaves no key behind when an attempt runs at the same time', async () => {
    const { actions } = await createLockedStore();
    await Promise.allSettled([actions.deleteAllData(), lock.verifyPin(WRONG_PIN)]);
    expect(services.storage.values.size).toBe(0);
  });
});
