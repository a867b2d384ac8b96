import { needsScheduleConfirmation } from '@domain/adjustCycleDay';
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
} from '@test/support/scenario';
import { createStoreInWeek } from '@test/support/StoreDriver';

const unprotectedStart = onboardWith({ answer: 'other' });
const restartedOnDay11 = startInWeek(1, recordPatch('02-11 10:00'));
const detachedOnDay4 = startInWeek(1, recordOff('02-04 10:00'));
const skippedOnDay20 = startInWeek(3, skipPeriod('02-20 12:00'));

// prettier-ignore
describe('the weekly change', () => {
  testScenarios([
    ['1: day 1 is protected', startInWeek(1), '02-01 12:00', { level: 'protected', nextEvent: 'change 02-08' }],
    ['2: another way of starting needs backup', unprotectedStart, '02-03 12:00', { level: 'reduced', backupUntil: '02-08 09:00' }],
    ['3: that backup period ends after 7 days', unprotectedStart, '02-08 12:00', { level: 'actionDue' }],
    ['4: a change is due from the start of its day', startInWeek(1), '02-08 00:00', { level: 'actionDue' }],
    ['5: a change is due until the end of its day', startInWeek(1), '02-08 23:59', { level: 'actionDue' }],
    ['6: a change is late on the next day', startInWeek(1), '02-09 00:00', { level: 'late' }],
    ['7: exactly 48 h overdue is still late', startInWeek(1), '02-10 09:00', { level: 'late' }],
    ['8: over 48 h overdue is reduced', startInWeek(1), '02-10 09:01', { level: 'reduced' }],
    ['9: a change within 48 h keeps the schedule', startInWeek(1, recordPatch('02-09 20:00')), '02-09 20:01', { level: 'protected', nextEvent: 'change 02-15', isLatestRecordLate: true }],
    ['10: a change during a lapse restarts the cycle', restartedOnDay11, '02-11 10:01', { level: 'reduced', cycleDay: 1, backupUntil: '02-18 10:00' }],
    ['11: protection returns after the backup period', extendHistory(restartedOnDay11, recordPatch('02-18 09:00')), '02-18 10:00', { level: 'protected', nextThreeEvents: ['change 02-25', 'remove 03-04', 'apply 03-11'] }],
    ['12: undo reverses a restart', extendHistory(restartedOnDay11, undoRecord), '02-11 10:02', { level: 'reduced', cycleDay: 11, cycleCount: 1, nextEvent: 'change 02-08' }],
    ['13: a change backdated to its due time is on time', startInWeek(1, recordPatch('02-11 11:00', '02-08 09:00')), '02-11 12:00', { level: 'protected', cycleDay: 11, isLatestRecordLate: false }],
    ['14: a restart in week 3 cancels the removal', startInWeek(2, recordPatch('02-18 09:00')), '02-22 12:00', { level: 'reduced', cycleDay: 5, nextEvent: 'change 02-25' }],
    ['15: the patch-free week gives no credit', startInWeek(2), '02-24 12:00', { level: 'reduced' }],
  ]);
});

// prettier-ignore
describe('the removal and the break', () => {
  testScenarios([
    ['16: the removal is due on day 22', startInWeek(3), '02-22 12:00', { level: 'actionDue', nextEvent: 'remove 02-22' }],
    ['17: an overdue removal is protected', startInWeek(3), '02-25 12:00', { level: 'protected', reason: 'removalOverdue', nextPatch: 'apply 03-01' }],
    ['18: a late removal does not move day 29', startInWeek(3, recordOff('02-25 12:00')), '03-01 12:00', { level: 'actionDue', nextEvent: 'apply 03-01' }],
    ['19: a patch left on does not cover day 30', startInWeek(3), '03-02 00:00', { level: 'reduced' }],
    ['20: the whole break is protected', startInWeek(4), '02-28 23:59', { level: 'protected' }],
    ['21: the apply is due until the end of day 29', startInWeek(4), '03-01 23:59', { level: 'actionDue' }],
    ['22: an overdue apply is reduced, never late', startInWeek(4), '03-02 00:00', { level: 'reduced' }],
    ['23: a late apply moves the start of its cycle', startInWeek(4, recordPatch('03-02 07:00')), '03-02 08:00', { level: 'reduced', cycleDay: 1, backupUntil: '03-09 07:00', cycleCount: 2 }],
    ['24: an apply during the break starts the next cycle', startInWeek(4, recordPatch('02-26 09:00')), '02-26 10:00', { level: 'protected', cycleDay: 1, nextEvent: 'change 03-05' }],
    ['25: a removal on day 21 starts the next cycle a day early', startInWeek(3, recordOff('02-21 20:00')), '02-28 12:00', { level: 'actionDue', cycleDay: 1, nextEvent: 'apply 02-28' }],
    ['52: a new patch on day 29 supersedes the removal', startInWeek(3, recordPatch('03-01 10:00')), '03-02 12:00', { level: 'protected', missedEvents: ['remove 02-22'], nextEvent: 'change 03-08' }],
  ]);
});

// prettier-ignore
describe('detachment and replacement', () => {
  testScenarios([
    ['26: a removal on day 19 is a detachment', startInWeek(3, recordOff('02-19 09:00')), '02-20 09:00', { level: 'reduced', reason: 'detachmentLimitExceeded' }],
    ['27: a detachment under 24 h is late', detachedOnDay4, '02-04 15:00', { level: 'late', lapseAt: '02-05 10:00' }],
    ['28: a replacement within 24 h keeps the change day', extendHistory(detachedOnDay4, recordPatch('02-04 18:00')), '02-04 18:01', { level: 'protected', nextEvent: 'change 02-08' }],
    ['29: a new patch after 24 h restarts the cycle', extendHistory(detachedOnDay4, recordPatch('02-05 10:00')), '02-05 10:01', { level: 'reduced', cycleDay: 1, backupUntil: '02-12 10:00' }],
    ['30: a detachment of unknown length restarts the cycle', startInWeek(3, recordOff('02-19 07:00', null), recordPatch('02-19 08:00')), '02-22 12:00', { level: 'reduced', cycleDay: 4, backupUntil: '02-26 08:00' }],
    ['31: a removal on a change day has the 24 h limit', startInWeek(1, recordOff('02-08 09:00')), '02-09 10:00', { level: 'reduced' }],
    ['32: a detachment restarts a backup period', extendHistory(unprotectedStart, recordOff('02-04 10:00'), recordPatch('02-04 18:00')), '02-04 19:00', { level: 'reduced', backupUntil: '02-11 18:00', nextEvent: 'change 02-08' }],
    ['33: an early change is a replacement', startInWeek(1, recordPatch('02-05 12:00')), '02-08 12:00', { level: 'actionDue' }],
    ['50: 33 h before the removal is a detachment', startInWeek(3, recordOff('02-21 00:10')), '02-22 00:10', { level: 'reduced' }],
    ['51: a new patch on day 21 makes the removal pending again', startInWeek(3, recordOff('02-21 12:00'), recordPatch('02-21 12:30')), '02-22 12:00', { level: 'actionDue', nextEvent: 'remove 02-22', nextPatch: 'apply 03-01' }],
  ]);
});

// prettier-ignore
describe('skipping and 28/0', () => {
  testScenarios([
    ['34: after a skip, day 22 is day 1 with a change', skippedOnDay20, '02-22 12:00', { level: 'actionDue', cycleDay: 1, nextEvent: 'change 02-22' }],
    ['35: that change has the 48 h limit', skippedOnDay20, '02-24 09:01', { level: 'reduced' }],
    ['36: a skip during the break starts the cycle that day', startInWeek(4, skipWithPatch('02-25 12:00')), '02-25 12:01', { level: 'protected', cycleDay: 1, isPreviousCycleSkipped: true, previousCycleEnd: '02-24' }],
    ['37: in 28/0, day 29 is a change', () => createStoreInWeek(4, { mode: '28/0' }), '03-02 12:00', { level: 'late', nextEvent: 'change 03-01' }],
    ['53: a lapse overrides a skip', startInWeek(2, skipWithPatch('02-24 12:00')), '02-24 12:01', { level: 'reduced', cycleDay: 1, backupUntil: '03-03 12:00', isPreviousCycleSkipped: false }],
  ]);
});

// prettier-ignore
describe('adjusting the cycle day', () => {
  testScenarios([
    ['38: the schedule follows the new start', startInWeek(1, adjustToDay('02-03 12:00', 10)), '02-03 12:01', { level: 'protected', cycleDay: 10, nextEvent: 'change 02-08' }],
    ['40: a recorded backup period stays', extendHistory(restartedOnDay11, adjustToDay('02-12 11:00', 10)), '02-12 12:00', { level: 'reduced', backupUntil: '02-18 10:00' }],
    ['54: a break over 7 days cannot be chosen', startInWeek(4), '02-27 12:00', { level: 'protected', blockedDays: [21, 22, 23, 24, 25, 26] }],
  ]);

  // TodayScreen's tests cover the answer "No, or not sure".
  test('39: with an overdue change, adjusting needs a confirmation', async () => {
    const driver = await startInWeek(1)();
    await driver.resumeAt('2027-02-11T12:01');
    expect(needsScheduleConfirmation(driver.data, '2027-02-11')).toBe(true);
    expect(driver.summary).toMatchObject({ cycleDay: 11, status: { level: 'reduced' } });
  });
});

// prettier-ignore
describe('forgotten records and onboarding', () => {
  testScenarios([
    ['42: months without a record are reduced', startInWeek(1), '05-20 12:00', { level: 'reduced', cycleDay: 25, asksAboutSchedule: true }],
    ['43: confirming them leaves the latest event to record', startInWeek(1, confirmSchedule('05-20 12:00')), '05-20 12:01', { level: 'protected', nextEvent: 'remove 05-17', nextPatch: 'apply 05-24' }],
    ['44: onboarding on day 18 infers the earlier events', onboardWith({ now: '2027-02-18T11:00', answer: 'onSchedule' }), '02-18 12:00', { level: 'protected', nextEvent: 'remove 02-22' }],
    ['47: the latest change stays pending', startInWeek(1, confirmSchedule('02-16 11:00')), '02-16 12:00', { level: 'late', inferredDates: ['02-01', '02-08'], nextEvent: 'change 02-15' }],
    ['48: confirming on a change day needs no restart', startInWeek(1, confirmSchedule('02-15 11:00')), '02-15 12:00', { level: 'actionDue', cycleCount: 1 }],
    ['49: a first patch that is not on yet is due', onboardWith({ now: '2027-02-01T07:00', answer: 'notAppliedYet' }), '02-01 07:00', { level: 'actionDue', nextReminder: '02-01 09:00' }],
  ]);
});

const travelToHonolulu = runAt('02-05 12:00', ({ services }) => {
  services.clock.setTimeZone('Pacific/Honolulu');
  return Promise.resolve();
});

// prettier-ignore
describe('time', () => {
  testScenarios([
    ['41: a new reminder time does not move an overdue change', startInWeek(1, runAt('02-10 10:00', ({ actions }) => actions.setReminderTime('23:00'))), '02-10 10:01', { level: 'reduced', reason: 'changeOverdue' }],
    ['45: wear time is elapsed time after westward travel', startInWeek(1, travelToHonolulu), '02-09 23:01', { level: 'reduced', reason: 'wearLimitExceeded' }],
    ['46: the 48 h limit is elapsed time across the end of DST', onboardWith({ startDate: '2027-10-23', timeZoneName: 'Europe/Berlin' }), '11-01 08:30', { level: 'reduced' }],
  ]);
});
