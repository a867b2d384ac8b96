import { findRecordTimeError } from '@domain/recordTime';
import { createOnboardedStore, createStoreInWeek } from '@test/support/StoreDriver';

test.each([
  ['2027-02-08T08:59', 'beforePreviousRecord'],
  ['2027-02-08T09:00', null],
  ['2027-02-10T12:00', null],
  ['2027-02-10T12:01', 'future'],
])('between the previous record and now, %s has the error %s', async (wallTime, expectedError) => {
  const driver = await createStoreInWeek(2);
  await driver.resumeAt('2027-02-10T12:00');
  const { clock } = driver.services;
  const error = findRecordTimeError(driver.data, clock.toInstant(wallTime), clock.getTime());
  expect(error).toBe(expectedError);
});

test.each([
  ['2027-01-31T23:59', 'beforePreviousRecord'],
  ['2027-02-01T00:00', null],
])('for the first patch, %s has the error %s', async (wallTime, expectedError) => {
  const { data, services } = await createOnboardedStore({ answer: 'notAppliedYet' });
  const { clock } = services;
  expect(findRecordTimeError(data, clock.toInstant(wallTime), clock.getTime())).toBe(expectedError);
});

test('a new patch in the future is refused', async () => {
  const { actions, services } = await createOnboardedStore();
  const doneAt = services.clock.now + 1;
  await expect(actions.recordNewPatch({ doneAt })).rejects.toThrow(RangeError);
});

test('a detachment before the previous record is refused', async () => {
  const { actions, services } = await createOnboardedStore();
  await expect(actions.recordPatchOff(services.clock.now - 1)).rejects.toThrow(RangeError);
});
