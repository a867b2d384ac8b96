import { addDays } from '@domain/dates';
import { createEvent } from '@domain/events';
import { MAX_REMINDER_COUNT, planReminders } from '@domain/reminderPlan';
import type { Settings } from '@domain/schemas';
import { defaultMessages, notificationBodies, notificationTitles } from '@i18n/notifications';
import {
  onboardWith,
  recordOff,
  recordPatch,
  runAt,
  skipPeriod,
  startInWeek,
} from '@test/support/scenario';
import { createOnboardedStore, type StoreDriver } from '@test/support/StoreDriver';

const setLead =
  (leadMinutes: Settings['leadMinutes']) =>
  ({ actions }: StoreDriver) =>
    actions.updateSettings({ leadMinutes });
const enterCount =
  (count: number) =>
  ({ actions }: StoreDriver) =>
    actions.setPatchInventoryCount(count);
const openApp = (time: string) => runAt(time, () => Promise.resolve());
const snoozeChange = runAt('02-08 09:10', async ({ actions }) => {
  await actions.snoozeEvent('change:2027-02-08');
});

const snoozeApply = runAt('03-01 23:30', async ({ actions }) => {
  await actions.snoozeEvent('apply:2027-03-01');
});

/** Returns the times of the reminders of `kind` as `MM-DD HH:mm`. */
async function getShortTimes(driver: StoreDriver, kind: string): Promise<string[]> {
  const wallTimes = await driver.getReminderTimes(kind);
  return wallTimes.map((wallTime) => wallTime.slice(5).replace('T', ' '));
}

describe('the first reminders', () => {
  test('cover the active cycle and the next two', async () => {
    // prettier-ignore
    const dates = ['02-08', '02-15', '02-22', '03-01', '03-08', '03-15', '03-22', '03-29', '04-05', '04-12', '04-19'];
    const times = await getShortTimes(await createOnboardedStore(), 'first');
    expect(times).toEqual(dates.map((date) => `${date} 09:00`));
  });

  // prettier-ignore
  test.each([
    ['fire early by the lead time', startInWeek(1, setLead(30)), '02-08 08:30'],
    ['fire no earlier than 00:00 of the due date', onboardWith({ reminderTime: '00:20' }, setLead(60)), '02-08 00:00'],
    ['omit a time that has passed', startInWeek(1, openApp('02-08 09:00')), '02-15 09:00'],
    ['follow a restart', startInWeek(1, recordPatch('02-11 10:00')), '02-18 09:00'],
  ])('%s', async (_title, buildHistory, expectedTime) => {
    expect((await getShortTimes(await buildHistory(), 'first'))[0]).toBe(expectedTime);
  });

  // prettier-ignore
  test.each([
    ['a skip', startInWeek(3, skipPeriod('02-20 12:00')), 'change:2027-02-22'],
    ['a pending mode change', startInWeek(4, ({ actions }) => actions.setNextMode('28/0')), 'change:2027-03-22'],
  ])('ask for a change on day 22 after %s', async (_title, buildHistory, expectedKey) => {
    const { actions, services } = await buildHistory();
    await actions.rescheduleReminders();
    const eventKeys = services.reminderScheduler.getScheduled().map(({ eventKey }) => eventKey);
    expect(eventKeys).toContain(expectedKey);
  });
});

// prettier-ignore
test.each([
  ['fire after 3 h and on the next day', startInWeek(1), ['02-08 12:00', '02-09 09:00']],
  ['count from the lead time', startInWeek(1, setLead(60)), ['02-08 11:00', '02-09 08:00']],
  ['remain once the event is overdue', onboardWith({ reminderTime: '23:00' }, openApp('02-09 00:30')), ['02-09 02:00', '02-09 23:00']],
])('the follow-ups %s', async (_title, buildHistory, expectedTimes) => {
  const times = await getShortTimes(await buildHistory(), 'followUp');
  expect(times.slice(0, 2)).toEqual(expectedTimes);
});

// prettier-ignore
test.each([
  ['deadline', 'fires 3 h before a lapse in the daytime', onboardWith({ reminderTime: '15:00', now: '2027-02-01T15:00' }), ['02-10 12:00']],
  ['deadline', 'moves from the early morning to the evening before', startInWeek(1), ['02-09 20:00']],
  ['deadline', 'moves from the late evening to 20:00 for an apply', startInWeek(4), ['03-01 20:00']],
  ['deadline', 'follows the wear limit when that comes first', onboardWith({ reminderTime: '20:00', now: '2027-02-01T14:00' }), ['02-10 11:00']],
  ['deadline', 'is not for a removal', startInWeek(3), ['03-01 20:00']],
  ['deadline', 'is absent during a lapse', startInWeek(1, openApp('02-11 09:00')), []],
  ['detachment', 'fires 3 h after the patch came off', startInWeek(1, recordOff('02-04 11:00', '02-04 10:00')), ['02-04 13:00']],
  ['detachment', 'fires 3 h after the report of an unknown time', startInWeek(1, recordOff('02-04 11:00', null)), ['02-04 14:00']],
  ['detachment', 'warns of the limit when it is recorded over 3 h later', startInWeek(1, recordOff('02-03 08:00', '02-03 04:00')), ['02-03 20:00']],
  ['snooze', 'ends before the apply becomes a lapse', startInWeek(4, snoozeApply), ['03-01 23:45']],
  ['detachment', 'ends with the new patch', startInWeek(1, recordOff('02-04 10:00'), recordPatch('02-04 10:30')), []],
  ['detachment', 'is not for a removal', startInWeek(4), []],
  ['refill', 'fires 14 days before the patches run out', startInWeek(1, enterCount(2)), ['02-15 09:00']],
  ['refill', 'is not repeated', startInWeek(1, enterCount(2), recordPatch('02-08 09:00'), recordPatch('02-15 10:00')), []],
  ['refill', 'is absent while the inventory is off', startInWeek(1), []],
  ['renewal', 'fires on the last day that the plan covers', startInWeek(1), ['04-25 09:00']],
  ['renewal', 'moves on with each cycle', startInWeek(4, openApp('03-01 08:00')), ['05-23 09:00']],
  ['snooze', 'fires after 1 h', startInWeek(1, snoozeChange), ['02-08 10:10']],
  ['snooze', 'survives a reschedule', startInWeek(1, snoozeChange, openApp('02-08 09:30'), setLead(15)), ['02-08 10:10']],
  ['snooze', 'ends when the event is recorded', startInWeek(1, snoozeChange, recordPatch('02-08 09:30')), []],
  ['snooze', 'is not repeated', startInWeek(1, snoozeChange, openApp('02-08 10:10')), []],
])('the %s reminder %s', async (kind, _title, buildHistory, expectedTimes) => {
  expect(await getShortTimes(await buildHistory(), kind)).toEqual(expectedTimes);
});

describe('a plan with every kind of reminder', () => {
  const buildHistory = startInWeek(1, enterCount(5), recordOff('02-02 10:00'), async (driver) => {
    await driver.actions.snoozeEvent('change:2027-02-08');
  });

  test('stays within the limit', async () => {
    const times = await (await buildHistory()).getReminderTimes();
    expect(times.length).toBeLessThanOrEqual(MAX_REMINDER_COUNT);
  });

  test('is scheduled soonest first', async () => {
    const times = await (await buildHistory()).getReminderTimes();
    expect(times).toEqual([...times].sort());
  });

  test('ends with the renewal', async () => {
    const driver = await buildHistory();
    const times = await driver.getReminderTimes();
    expect(times.slice(-1)).toEqual(await driver.getReminderTimes('renewal'));
  });

  test('is empty while reminders are off', async () => {
    const driver = await buildHistory();
    await driver.actions.updateSettings({ remindersOn: false });
    expect(await driver.getReminderTimes()).toEqual([]);
  });

  test('returns when reminders are switched on again', async () => {
    const driver = await buildHistory();
    const previousTimes = await driver.getReminderTimes();
    await driver.actions.updateSettings({ remindersOn: false });
    await driver.actions.updateSettings({ remindersOn: true });
    expect(await driver.getReminderTimes()).toEqual(previousTimes);
  });
});

test('no default text names the patch, a period or contraception', () => {
  const texts = [defaultMessages, notificationTitles, notificationBodies].flatMap((textsByKind) =>
    Object.values<string>(textsByKind),
  );
  expect(texts.filter((text) => /patch|period|contracept/i.test(text))).toEqual([]);
});

test('the renewal is kept when the other reminders exceed the limit', async () => {
  const { data, services } = await createOnboardedStore();
  const extraEvents = Array.from({ length: 20 }, (_, index) => {
    const dueAt = `${addDays('2027-02-02', index)}T10:00`;
    return createEvent({ id: `extra-${index}`, cycleId: 'cycle', type: 'change', dueAt });
  });
  const events = [...data.events, ...extraEvents];
  const reminders = planReminders({ ...data, events }, services.clock.getTime());
  expect(reminders.slice(MAX_REMINDER_COUNT - 1)).toMatchObject([{ kind: 'renewal' }]);
});
