import {
  adjustToDay,
  confirmSchedule,
  extendHistory,
  onboardWith,
  recordOff,
  recordPatch,
  runAt,
  skipPeriod,
  skipWithPatch,
  startInWeek,
  testScenarios,
  undoRecord,
  undoSkip,
} from '@test/support/scenario';

const chooseContinuousMode = runAt('02-16 12:00', ({ actions }) => actions.setNextMode('28/0'));
const setEveningReminder = runAt('02-05 08:00', ({ actions }) => actions.setReminderTime('20:00'));
const openApp = (time: string) => runAt(time, () => Promise.resolve());
const removedInWeek1 = startInWeek(
  4,
  adjustToDay('02-22 12:00', 1),
  recordPatch('02-22 12:01'),
  recordPatch('03-01 09:00'),
  recordPatch('03-08 09:00'),
);
const notAppliedYet = { now: '2027-02-01T07:00', answer: 'notAppliedYet' } as const;

// prettier-ignore
describe('backdating across a rollover', () => {
  testScenarios([
    ['an apply during the break moves day 1 back', startInWeek(4, recordPatch('03-03 12:00', '02-26 09:00')), '03-03 12:00', { level: 'protected', cycleDay: 6, cycleCount: 2 }],
    ['a removal on day 21 moves day 29 back', startInWeek(3, recordOff('03-01 12:00', '02-21 20:00')), '03-01 12:00', { level: 'reduced', nextEvent: 'apply 02-28' }],
    ['a change during a lapse restarts on its own date', startInWeek(2, recordPatch('03-02 12:00', '02-26 09:00')), '03-02 12:00', { cycleDay: 5, cycleCount: 2, backupUntil: '03-05 09:00' }],
    ['a new patch can precede the report of an unknown detachment', startInWeek(1, recordOff('02-04 18:00', null), recordPatch('02-04 18:01', '02-04 08:00')), '02-04 19:00', { backupUntil: '02-11 08:00' }],
    ['a new patch before the cycle of an unknown detachment restarts on its own date', startInWeek(3, recordOff('03-01 12:00', null), recordPatch('03-01 12:01', '02-20 09:00')), '03-01 12:01', { level: 'reduced', cycleDay: 10, nextEvent: 'change 02-27' }],
    ['a restart before the start of the first cycle moves that start', startInWeek(2, recordOff('02-12 12:00', null), adjustToDay('02-12 12:01', 1), recordPatch('02-12 12:02', '02-10 09:00')), '02-12 13:00', { cycleDay: 3, cycleCount: 1, nextEvent: 'change 02-17' }],
  ]);
});

// prettier-ignore
describe('the first patch', () => {
  testScenarios([
    ['needs backup when its start method is not given', onboardWith(notAppliedYet, recordPatch('02-01 08:00')), '02-01 08:00', { backupUntil: '02-08 08:00', isAfterLapse: false }],
    ['needs backup when it is inferred', onboardWith(notAppliedYet, confirmSchedule('02-08 07:00')), '02-08 07:00', { backupUntil: '02-08 09:00' }],
    ['needs 7 days of backup from the time at which it is inferred', onboardWith({ answer: 'other' }, recordPatch('02-02 09:00'), adjustToDay('02-05 07:00', 1), setEveningReminder, confirmSchedule('02-12 12:00')), '02-12 12:00', { backupUntil: '02-12 20:00' }],
    ['moves the start when it is days late', onboardWith(notAppliedYet, recordPatch('02-03 10:00')), '02-03 10:00', { cycleDay: 1, cycleCount: 1, backupUntil: '02-10 10:00' }],
  ]);
});

// prettier-ignore
describe('skip period', () => {
  testScenarios([
    ['is not offered on day 14', startInWeek(2), '02-14 12:00', { skipMethod: null }],
    ['is planned from day 15', startInWeek(3), '02-15 12:00', { skipMethod: 'planned' }],
    ['needs a new patch from day 23', startInWeek(3), '02-23 12:00', { skipMethod: 'newPatch' }],
    ['follows from a change on the removal day', startInWeek(3, recordPatch('02-22 10:00')), '02-22 10:00', { cycleDay: 1, isPreviousCycleSkipped: true, missedEvents: [] }],
    ['clears no lapse', startInWeek(2, skipPeriod('02-20 12:00')), '02-22 12:00', { level: 'reduced' }],
    ['is undone before it begins', startInWeek(3, skipPeriod('02-20 12:00'), undoSkip('02-21 12:00')), '02-21 12:00', { nextEvent: 'remove 02-22', nextPatch: 'apply 03-01' }],
    ['is undone after the day-22 change', startInWeek(3, skipPeriod('02-20 12:00'), recordPatch('02-22 09:00'), undoSkip('02-22 20:00')), '02-22 20:00', { level: 'actionDue', cycleDay: 22, nextEvent: 'remove 02-22', nextPatch: 'apply 03-01' }],
    ['is undone after the patch was taken off on day 22', startInWeek(3, skipPeriod('02-20 12:00'), recordOff('02-22 09:00'), undoSkip('02-22 09:05')), '02-24 12:00', { level: 'protected', reason: 'patchFree' }],
    ['is undone on the day of a patch in the break', startInWeek(4, skipWithPatch('02-25 12:00'), undoSkip('02-25 13:00')), '02-25 13:00', { nextEvent: 'remove 02-25', nextPatch: 'apply 03-01' }],
    ['cannot be undone on day 2', startInWeek(3, skipPeriod('02-20 12:00')), '02-23 00:00', { canUndoSkip: false }],
    ['cannot be undone after a restart', startInWeek(2, skipPeriod('02-16 12:00'), recordPatch('02-22 09:00')), '02-22 10:00', { canUndoSkip: false }],
    ['is undone while the clock is behind a detachment', startInWeek(3, skipPeriod('02-18 12:00'), recordOff('02-19 12:00'), undoSkip('02-19 10:00')), '02-19 13:00', { reason: 'detached', nextEvent: 'remove 02-22' }],
    ['is planned although an adjustment left a removal in week 1', removedInWeek1, '03-08 12:00', { skipMethod: 'planned' }],
    ['is undone without moving day 29 to follow that removal', extendHistory(removedInWeek1, skipPeriod('03-08 12:00'), undoSkip('03-08 13:00')), '03-08 13:00', { cycleDay: 15, nextPatch: 'apply 03-22' }],
  ]);
});

// prettier-ignore
describe('a pending mode change', () => {
  testScenarios([
    ['leaves the active cycle', startInWeek(3, chooseContinuousMode), '02-22 12:00', { mode: '21/7', nextEvent: 'remove 02-22' }],
    ['applies at the rollover', startInWeek(3, chooseContinuousMode), '03-01 12:00', { mode: '28/0', nextEvent: 'apply 03-01' }],
    ['applies at a restart', startInWeek(2, chooseContinuousMode, recordPatch('02-19 12:00')), '02-19 12:00', { mode: '28/0' }],
    ['is pending again after that restart is undone', startInWeek(2, chooseContinuousMode, recordPatch('02-19 12:00'), undoRecord), '03-01 12:00', { mode: '28/0', cycleDay: 1 }],
    ['survives a clock that goes back', startInWeek(3, chooseContinuousMode, openApp('03-02 12:00'), openApp('02-20 12:00')), '03-01 12:00', { mode: '28/0', cycleCount: 2 }],
  ]);
});

// prettier-ignore
describe('adjusting the cycle day', () => {
  testScenarios([
    ['leaves an event due today pending', startInWeek(1, adjustToDay('02-03 12:00', 8)), '02-03 12:00', { level: 'actionDue' }],
    ['counts a change recorded today', startInWeek(2, adjustToDay('02-08 12:00', 15)), '02-08 12:00', { level: 'protected', nextEvent: 'remove 02-15' }],
    ['keeps a detachment open', startInWeek(1, recordOff('02-04 10:00'), adjustToDay('02-06 12:00', 9)), '02-06 12:00', { level: 'reduced' }],
    ['moves the backup period of onboarding', onboardWith({ answer: 'other' }, adjustToDay('02-05 12:00', 2)), '02-05 12:00', { backupUntil: '02-11 09:00' }],
    ['keeps that backup period when day 1 becomes today', onboardWith({ answer: 'other' }, adjustToDay('02-05 12:00', 1), recordPatch('02-05 13:00')), '02-05 13:00', { backupUntil: '02-12 13:00' }],
    ['cancels a planned skip', startInWeek(3, skipPeriod('02-17 12:00'), adjustToDay('02-18 12:00', 19)), '02-18 12:00', { nextEvent: 'remove 02-21', canUndoSkip: false }],
    ['merges a cycle that is left with no days', startInWeek(1, recordPatch('02-11 10:00'), adjustToDay('02-12 12:00', 20)), '02-12 12:00', { cycleCount: 1, cycleDay: 20 }],
    ['treats a removal in a patch week as a detachment', startInWeek(4, adjustToDay('02-24 12:00', 11)), '02-24 12:00', { level: 'reduced' }],
    ['does not reopen an early removal in the new schedule', startInWeek(3, recordOff('02-21 12:00'), adjustToDay('02-21 13:00', 1), recordPatch('02-21 14:00')), '02-22 12:00', { level: 'protected', nextEvent: 'change 02-28' }],
  ]);
});

// prettier-ignore
describe('a clock that goes back', () => {
  testScenarios([
    ['drops the cycles that began by rollover', startInWeek(4, openApp('05-20 12:00')), '02-25 12:00', { level: 'protected', cycleDay: 25, cycleCount: 1 }],
    ['shows day 1 on the day before a recorded start', startInWeek(4, recordPatch('03-01 09:00')), '02-28 23:00', { cycleDay: 1, cycleCount: 2 }],
  ]);
});

// prettier-ignore
describe('undoing a record', () => {
  testScenarios([
    ['reverses a removal that was tapped twice', startInWeek(4, recordOff('02-22 09:00'), undoRecord), '02-22 09:00', { nextEvent: 'remove 02-22' }],
  ]);

  test('rolls over at once when the restored cycle has ended', async () => {
    const driver = await startInWeek(4, recordPatch('02-26 09:00'), runAt('03-03 12:00', undoRecord))();
    expect(driver.summary).toMatchObject({ cycleDay: 3, status: { reason: 'applyOverdue' } });
  });
});

// prettier-ignore
describe('the question about forgotten records', () => {
  testScenarios([
    ['is not asked when a removal follows the overdue apply', startInWeek(3, recordOff('03-08 08:00')), '03-08 12:00', { level: 'reduced', asksAboutSchedule: false }],
    ['is asked when the removal was on the due date of that apply', startInWeek(3, recordOff('03-01 15:00')), '03-08 12:00', { asksAboutSchedule: true }],
    ['is not asked during a detachment', startInWeek(1, recordOff('02-04 10:00')), '02-15 12:00', { asksAboutSchedule: false }],
  ]);
});

// prettier-ignore
describe('an adjustment cannot hide a lapse', () => {
  testScenarios([
    ['by stretching one recorded patch', startInWeek(2), '02-20 12:00', { blockedDays: [1, 2, 3] }],
    ['by stretching a break whose removal was not recorded', startInWeek(3), '03-04 12:00', { blockedDays: [1, 2, 3] }],
    ['by inferring a first patch without a backup period', onboardWith(notAppliedYet, adjustToDay('02-01 12:00', 2)), '02-01 12:00', { backupUntil: '02-07 09:00' }],
  ]);
});

// prettier-ignore
describe('a detachment inside a backup period', () => {
  testScenarios([
    ['stays reduced after the period would have ended', startInWeek(1, recordPatch('02-11 10:00'), recordOff('02-17 20:00')), '02-18 11:00', { level: 'reduced', reason: 'backupInterrupted' }],
  ]);
});
