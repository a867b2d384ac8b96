import { APP_LOCK_KEY } from '@store/persistence';
import type { FakeServices } from '@test/fakes/createFakeServices';
import { flushPromises, loadStore } from '@test/support/StoreDriver';
import { ACTION_CASES, createDay20Store, LOCK_CASES, type FaultCase } from './faultCases';
import { getStoredTexts } from './storeFixtures';

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Returns what the next launch reads, with the random ids removed so that runs are comparable. */
function captureStoredState(services: FakeServices): string {
  const texts = getStoredTexts(services);
  const pin = APP_LOCK_KEY in texts ? services.secretStorage.secret : null;
  return JSON.stringify({ texts, pin }).replaceAll(UUID_PATTERN, 'id');
}

/** Runs the operation with its storage call at `failingCallIndex` failing, or none when null. */
async function runCase(
  { createDriver = createDay20Store, run }: FaultCase,
  failingCallIndex: number | null,
) {
  const { appStore, services } = await createDriver();
  await flushPromises();
  const oldState = captureStoredState(services);
  services.storage.callCount = 0;
  services.storage.failingCallIndex = failingCallIndex;
  const [{ status }] = await Promise.allSettled([run(appStore)]);
  await flushPromises();
  const { callCount } = services.storage;
  const newState = captureStoredState(services);
  services.storage.failingCallIndex = null;
  return { services, oldState, newState, callCount, isRejected: status === 'rejected' };
}

async function runWithEachFault(faultCase: FaultCase) {
  const { callCount } = await runCase(faultCase, null);
  return Promise.all(Array.from({ length: callCount }, (_, index) => runCase(faultCase, index)));
}

describe.each(Object.entries({ ...ACTION_CASES, ...LOCK_CASES }))('%s', (_name, faultCase) => {
  test('succeeds without a fault, and changes the stored data unless it is read-only', async () => {
    const { oldState, newState, isRejected } = await runCase(faultCase, null);
    expect(isRejected).toBe(false);
    expect(newState === oldState).toBe(faultCase.isReadOnly ?? false);
  });

  test('leaves the old or the new data when any one storage call fails', async () => {
    const { oldState, newState } = await runCase(faultCase, null);
    for (const result of await runWithEachFault(faultCase)) {
      expect(result.isRejected ? [oldState] : [oldState, newState]).toContain(result.newState);
    }
  });

  test('leaves data that the next launch loads when any one storage call fails', async () => {
    for (const { services } of await runWithEachFault(faultCase)) {
      const { store, lock } = (await loadStore(services)).appStore;
      expect(store.getState().loadStatus).toBe('ready');
      expect(lock.store.getState().status).not.toBe('unavailable');
    }
  });
});
