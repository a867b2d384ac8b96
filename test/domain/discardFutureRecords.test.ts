import {
  onboardWith,
  recordOff,
  recordPatch,
  runAt,
  startInWeek,
  testScenarios,
  undoRecord,
} from '@test/support/scenario';

const discardRecords = (time: string) =>
  runAt(time, ({ actions }) => actions.discardFutureRecords());

// prettier-ignore
testScenarios([
  ['keeps the records up to now', startInWeek(4, recordPatch('03-01 09:00'), discardRecords('02-10 12:00')), '02-10 12:00', { level: 'protected', cycleCount: 1, nextEvent: 'change 02-15' }],
  ['makes an event that was missed pending again', startInWeek(1, recordPatch('02-20 09:00'), discardRecords('02-09 12:00')), '02-09 12:00', { level: 'late', missedEvents: [] }],
  ['keeps the break within its limit after an early removal', startInWeek(3, recordOff('02-21 20:00'), recordPatch('02-28 09:00'), discardRecords('02-23 12:00')), '02-23 12:00', { nextEvent: 'apply 02-28' }],
  ['starts over today when even the first cycle is in the future', onboardWith({ startDate: '2027-06-01' }, discardRecords('02-03 12:00')), '02-03 12:00', { level: 'actionDue', cycleDay: 1 }],
  ['can be undone', startInWeek(3, discardRecords('02-03 12:00'), undoRecord), '02-16 12:00', { level: 'protected', nextEvent: 'remove 02-22' }],
]);
