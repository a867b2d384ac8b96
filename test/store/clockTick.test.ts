import { toWallTime, type WallTime } from '@domain/time';
import { createStoreInWeek, flushPromises, StoreDriver } from '@test/support/StoreDriver';

let driver: StoreDriver;
let stopStore: () => void;

const getState = () => driver.appStore.store.getState();

async function tickAt(wallTime: WallTime): Promise<void> {
  driver.services.clock.setWallTime(wallTime);
  jest.advanceTimersByTime(1000);
  await flushPromises();
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  const { services } = await createStoreInWeek(4, { timeZoneName: 'Europe/Berlin' });
  driver = new StoreDriver(services);
  stopStore = driver.appStore.start();
  await flushPromises();
});

afterEach(() => {
  stopStore();
  jest.useRealTimers();
});

describe('the clock tick', () => {
  test('publishes nothing within the same minute', async () => {
    const previousState = getState();
    driver.services.clock.now += 59_000;
    jest.advanceTimersByTime(1000);
    await flushPromises();
    expect(getState()).toBe(previousState);
  });

  test('changes only the time in a new minute', async () => {
    const previousState = getState();
    await tickAt('2027-02-22T09:01');
    expect(getState().time.now).toBe(driver.services.clock.now);
    expect(getState().data).toBe(previousState.data);
    expect(getState().scheduledReminders).toBe(previousState.scheduledReminders);
  });

  test('rolls over at midnight', async () => {
    await tickAt('2027-02-28T23:59');
    await tickAt('2027-03-01T00:00');
    expect(getState().data.cycles.at(-1)?.startDate).toBe('2027-03-01');
  });

  test('schedules a passed reminder again when the clock is set back', async () => {
    await tickAt('2027-03-01T10:00');
    await tickAt('2027-03-01T08:00');
    expect(await driver.getReminderTimes('first')).toContain('2027-03-01T09:00');
  });

  test('reschedules in a new time zone', async () => {
    driver.services.clock.setTimeZone('Europe/Helsinki');
    await tickAt('2027-02-22T12:00');
    expect((await driver.getReminderTimes('first'))[0]).toBe('2027-03-01T09:00');
  });

  test('stops with the store', async () => {
    const previousState = getState();
    stopStore();
    await tickAt('2027-03-01T00:00');
    expect(getState()).toBe(previousState);
  });
});

test('returning to the foreground publishes the time in the current zone', async () => {
  driver.services.clock.setTimeZone('America/Los_Angeles');
  driver.services.appLifecycle.emitState('foreground');
  await flushPromises();
  const { now, timeZone } = getState().time;
  expect(toWallTime(now, timeZone)).toBe('2027-02-22T00:00');
});

describe('a notification action', () => {
  const action = { type: 'done', eventKey: 'apply:2027-03-01' } as const;

  beforeEach(async () => {
    driver.services.clock.setWallTime('2027-03-01T09:01');
    driver.services.reminderScheduler.pressAction(action);
    await flushPromises();
  });

  test('is queued with the data rolled over, even before the foreground event', () => {
    expect(getState().queuedActions).toEqual([action]);
    expect(getState().data.cycles).toHaveLength(2);
  });

  test('is taken from the queue once', () => {
    expect(driver.actions.takeQueuedActions()).toEqual([action]);
    expect(driver.actions.takeQueuedActions()).toEqual([]);
  });
});
