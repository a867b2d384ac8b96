import { createOnboardedStore, flushPromises, type StoreDriver } from '@test/support/StoreDriver';

const BERLIN = 'Europe/Berlin';

async function getFirstRemindersOn(driver: StoreDriver, date: string): Promise<string[]> {
  const wallTimes = await driver.getReminderTimes('first');
  return wallTimes.filter((wallTime) => wallTime.startsWith(date));
}

test.each([
  ['2027-03-21', '2027-03-28T07:00Z'],
  ['2027-10-24', '2027-10-31T08:00Z'],
])('in Berlin from %s, day 8 fires at %s', async (startDate, expectedInstant) => {
  const { services } = await createOnboardedStore({ startDate, timeZoneName: BERLIN });
  expect(services.reminderScheduler.getScheduled()[0]?.fireAt).toBe(Date.parse(expectedInstant));
});

test.each([
  ['skips', '2027-03-21', '2027-03-28', '03:30'],
  ['repeats', '2027-10-24', '2027-10-31', '02:30'],
])('when DST %s 02:30, there is one first reminder', async (_title, startDate, dueDate, time) => {
  const options = { startDate, timeZoneName: BERLIN, reminderTime: '02:30' };
  const driver = await createOnboardedStore(options);
  expect(await getFirstRemindersOn(driver, dueDate)).toEqual([`${dueDate}T${time}`]);
});

test('a reminder that fired at the first 02:30 is not scheduled for the second', async () => {
  const options = { startDate: '2027-10-24', timeZoneName: BERLIN, reminderTime: '02:30' };
  const driver = await createOnboardedStore(options);
  driver.services.clock.now = Date.parse('2027-10-31T01:10Z');
  await driver.actions.refresh();
  expect(await getFirstRemindersOn(driver, '2027-10-31')).toEqual([]);
});

test('after travel from Berlin to Los Angeles, day 8 fires at 09:00 local time', async () => {
  const driver = await createOnboardedStore({ timeZoneName: BERLIN });
  driver.services.clock.setTimeZone('America/Los_Angeles');
  await driver.resumeAt('2027-02-06T12:00');
  const [reminder] = driver.services.reminderScheduler.getScheduled();
  expect(reminder?.fireAt).toBe(Date.parse('2027-02-08T09:00-08:00'));
});

test('a time that is set during a reschedule replaces the old one', async () => {
  const driver = await createOnboardedStore();
  await driver.resumeAt('2027-02-08T08:00');
  const { actions } = driver;
  await Promise.all([actions.rescheduleReminders(), actions.setReminderTime('17:50')]);
  const wallTimes = await driver.getReminderTimes();
  expect(wallTimes.slice(0, 2)).toEqual(['2027-02-08T17:50', '2027-02-08T20:50']);
});

// prettier-ignore
test.each([
  ['the change is recorded', ({ actions }: StoreDriver) => actions.recordDueEvent('change:2027-02-08')],
  ['reminders are switched off', ({ actions }: StoreDriver) => actions.updateSettings({ remindersOn: false })],
])('no follow-up fires after %s', async (_title, performAction) => {
  const driver = await createOnboardedStore();
  const { clock, reminderScheduler } = driver.services;
  await driver.resumeAt('2027-02-08T09:05');
  await performAction(driver);
  await flushPromises();
  clock.setWallTime('2027-02-14T12:00');
  const fireTimes = reminderScheduler.getFired().map(({ fireAt }) => fireAt);
  expect(fireTimes).toEqual([clock.toInstant('2027-02-08T09:00')]);
});

test('recording an event dismisses its displayed reminder', async () => {
  const driver = await createOnboardedStore();
  await driver.recordNewPatchAt('2027-02-08T09:05');
  expect(driver.services.reminderScheduler.getDisplayed()).toEqual([]);
});
