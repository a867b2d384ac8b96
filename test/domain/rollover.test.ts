import { getEventKey, isDone } from '@domain/events';
import { getTodaySummary } from '@domain/todaySummary';
import { createOnboardedStore, createStoreInWeek } from '@test/support/StoreDriver';

describe('a clock that moves forward', () => {
  test('changes nothing before the end of day 28', async () => {
    const driver = await createStoreInWeek(4);
    const previousData = driver.data;
    await driver.resumeAt('2027-02-28T23:59');
    expect(driver.data).toBe(previousData);
  });

  test('creates every cycle that has begun', async () => {
    const driver = await createOnboardedStore();
    await driver.resumeAt('2027-03-29T00:00');
    expect(driver.data.cycles).toMatchObject([
      { startDate: '2027-02-01', endDate: '2027-02-28', status: 'done' },
      { startDate: '2027-03-01', endDate: '2027-03-28', status: 'done' },
      { startDate: '2027-03-29', endDate: null, status: 'active' },
    ]);
  });

  test('completes no event', async () => {
    const driver = await createOnboardedStore();
    await driver.resumeAt('2028-02-01T12:00');
    expect(driver.data.events.filter(isDone).map(getEventKey)).toEqual(['apply:2027-02-01']);
  });

  test('discards the undo snapshot at the rollover', async () => {
    const driver = await createStoreInWeek(4);
    await driver.resumeAt('2027-03-01T00:00');
    expect(driver.data.undoSnapshot).toBeNull();
  });
});

describe('a clock that is far behind the records', () => {
  const wallTimes = ['2027-02-20T12:00', '2027-01-30T12:00', '2001-01-01T00:00'];

  async function createStoreInSecondCycle() {
    const driver = await createStoreInWeek(4);
    await driver.resumeAt('2027-03-01T08:00');
    return driver;
  }

  test.each(wallTimes)('rewrites nothing at %s', async (wallTime) => {
    const driver = await createStoreInSecondCycle();
    const previousData = driver.data;
    await driver.resumeAt(wallTime);
    expect(driver.data).toBe(previousData);
  });

  test.each(wallTimes)('gives no summary at %s', async (wallTime) => {
    const driver = await createStoreInSecondCycle();
    await driver.resumeAt(wallTime);
    expect(getTodaySummary(driver.data, driver.services.clock.getTime())).toBeNull();
  });

  test('gives the summary again once it is corrected', async () => {
    const driver = await createStoreInSecondCycle();
    await driver.resumeAt('2001-01-01T00:00');
    await driver.resumeAt('2027-03-01T09:00');
    expect(driver.summary).toMatchObject({ cycleDay: 1, status: { level: 'actionDue' } });
  });
});

test('a clock that goes back keeps a cycle that an adjustment started', async () => {
  const driver = await createStoreInWeek(4, { mode: '28/0' });
  await driver.resumeAt('2027-03-02T00:30');
  await driver.actions.adjustCycleDay(1);
  await driver.resumeAt('2027-03-01T23:30');
  expect(driver.summary).toMatchObject({ cycle: { startDate: '2027-03-02' }, cycleDay: 1 });
});
