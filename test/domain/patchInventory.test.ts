import { getInventoryForecast } from '@domain/patchInventory';
import {
  confirmSchedule,
  onboardWith,
  recordOff,
  recordPatch,
  runAt,
  skipPeriod,
  startInWeek,
  undoRecord,
} from '@test/support/scenario';
import type { StoreDriver } from '@test/support/StoreDriver';

const enterCount = (time: string, count: number) =>
  runAt(time, ({ actions }) => actions.setPatchInventoryCount(count));
const addBox = ({ actions }: StoreDriver) => actions.addPatchBox();

function getForecast({ data, summary }: StoreDriver) {
  return getInventoryForecast(data, summary.today);
}

test('is off until a count is entered', async () => {
  expect(getForecast(await startInWeek(2)())).toBeNull();
});

// prettier-ignore
test.each([
  ['excludes the patch that was recorded at the same instant', startInWeek(2, enterCount('02-08 09:00', 3)), 3],
  ['falls with a change', startInWeek(1, enterCount('02-02 12:00', 3), recordPatch('02-08 09:00')), 2],
  ['falls with a replacement', startInWeek(1, enterCount('02-02 12:00', 3), recordPatch('02-04 09:00')), 2],
  ['falls with each inferred patch', startInWeek(1, enterCount('02-02 12:00', 3), confirmSchedule('02-22 12:00')), 1],
  ['ignores a patch that went on before the count', startInWeek(1, enterCount('02-09 12:00', 3), recordPatch('02-09 13:00', '02-08 09:00')), 3],
  ['ignores a removal', startInWeek(3, enterCount('02-16 12:00', 3), recordOff('02-22 09:00')), 3],
  ['rises again after an undo', startInWeek(1, enterCount('02-02 12:00', 3), recordPatch('02-08 09:00'), undoRecord), 3],
  ['never falls below zero', startInWeek(1, enterCount('02-02 12:00', 0), recordPatch('02-08 09:00')), 0],
  ['rises by three with a box', startInWeek(1, enterCount('02-02 12:00', 2), recordPatch('02-08 09:00'), addBox), 4],
  ['is three after a box, however many were missing', startInWeek(1, enterCount('02-02 12:00', 0), recordPatch('02-08 09:00'), addBox), 3],
])('the count %s', async (_title, buildHistory, expectedCount) => {
  expect(getForecast(await buildHistory())?.patchInventoryCount).toBe(expectedCount);
});

// prettier-ignore
test.each([
  ['the next change without a patch left', startInWeek(1, enterCount('02-02 12:00', 0)), '2027-02-08'],
  ['after the break in 21/7', startInWeek(1, enterCount('02-02 12:00', 2)), '2027-03-01'],
  ['day 22 in 28/0', onboardWith({ mode: '28/0' }, enterCount('02-02 12:00', 2)), '2027-02-22'],
  ['day 22 after a skip', startInWeek(3, enterCount('02-16 12:00', 0), skipPeriod('02-17 12:00')), '2027-02-22'],
  ['today for an overdue change', startInWeek(1, enterCount('02-09 12:00', 0)), '2027-02-09'],
  ['earlier during a detachment', startInWeek(1, enterCount('02-02 12:00', 1), recordOff('02-04 10:00')), '2027-02-08'],
  ['33 cycles ahead for the largest count', startInWeek(1, enterCount('02-02 12:00', 99)), '2029-08-20'],
])('the run-out date is %s', async (_title, buildHistory, expectedDate) => {
  expect(getForecast(await buildHistory())?.runOutDate).toBe(expectedDate);
});

test('the refill date is 14 days before the run-out date', async () => {
  const driver = await startInWeek(1, enterCount('02-02 12:00', 2))();
  expect(getForecast(driver)?.refillDate).toBe('2027-02-15');
});
