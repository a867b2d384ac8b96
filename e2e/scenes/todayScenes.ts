import {
  chooseOption,
  createScene,
  scrollToText,
  startAt,
  startWithTenYears,
  type Scene,
} from './scene';

const freshInstall = () => ({ now: '2027-02-09T12:00' });
const detached = { records: [['patchOff', '2027-02-04T10:00']] } satisfies Parameters<
  typeof startAt
>[1];
const lowInventory = { patchInventory: { count: 1, countedAt: '2027-02-01T12:00:00.000Z' } };
const answerStart = chooseOption('I was already');

// prettier-ignore
export const todayScenes: Record<string, Scene> = {
  'onboarding-welcome': createScene(freshInstall),
  'onboarding-mode': createScene(freshInstall, 'Continue'),
  'onboarding-mode-continuous': createScene(freshInstall, 'Continue', chooseOption('28/0')),
  'onboarding-start': createScene(freshInstall, 'Continue', 'Continue'),
  'onboarding-start-earlier': createScene(freshInstall, 'Continue', 'Continue', (app) => app.pickDateTime('Start date', '2027-01-25'), chooseOption('Yes')),
  'onboarding-reminders': createScene(freshInstall, 'Continue', 'Continue', answerStart, 'Continue'),
  'today-protected': createScene(startWithTenYears),
  'today-rows': createScene(startAt('02-16T12:00', { week: 3, settings: lowInventory }), scrollToText('Adjust cycle day')),
  'today-browsing': createScene(startWithTenYears, 'Previous day', 'Previous day'),
  'today-patch-free': createScene(startAt('02-24T12:00', { week: 4 })),
  'today-removal-overdue': createScene(startAt('02-25T12:00', { week: 3 })),
  'today-change-due': createScene(startAt('02-15T09:30', { week: 2 })),
  'today-apply-due': createScene(startAt('03-01T09:30', { week: 4 })),
  'today-recorded': createScene(startAt('02-15T09:30', { week: 2 }), 'Patch changed'),
  'today-late': createScene(startAt('02-09T12:00')),
  'today-detached': createScene(startAt('02-04T15:00', detached)),
  'today-change-overdue': createScene(startAt('02-11T10:00')),
  'today-wear-limit': createScene(startAt('02-17T05:00', { records: [['newPatch', '2027-02-08T01:00']] })),
  'today-apply-overdue': createScene(startAt('03-02T10:00', { week: 4 })),
  'today-detached-too-long': createScene(startAt('02-05T15:00', detached)),
  'today-detached-unknown': createScene(startAt('02-04T15:00'), 'Patch came off', chooseOption('Not sure'), 'Save', scrollToText('Thursday 4')),
  'today-backup': createScene(startAt('02-12T10:00', { records: [['newPatch', '2027-02-11T10:00']] })),
  'today-forgotten': createScene(startAt('02-16T12:00')),
  'today-continuous': createScene(startAt('02-24T12:00', { week: 4, settings: { mode: '28/0', timeFormat: '12h' } })),
  'today-skipped': createScene(startAt('02-20T12:00', { week: 3 }), 'Skip period', 'Save', scrollToText('Saturday 20')),
  'today-blocked': createScene(startAt('02-08T12:00', {}, { device: { deniesPermission: true } })),
  'today-may-be-late': createScene(startAt('02-09T12:00', {}, { device: { deniesExactAlarms: true } })),
  'today-scheduling-failed': createScene(startAt('02-03T12:00', {}, { device: { failsScheduling: true } })),
  'today-save-failed': createScene(startAt('02-08T12:00', {}, { device: { failsWrites: true } }), 'Patch changed'),
  'today-wrong-date': createScene(startAt('02-03T12:00'), (app) => app.resumeAt('2026-06-01T12:00')),
  'today-backup-interrupted': createScene(startAt('02-18T11:00', { records: [['newPatch', '2027-02-11T10:00'], ['patchOff', '2027-02-17T20:00']] })),
  'sheet-wrong-date': createScene(startAt('02-03T12:00', { week: 3 }), 'My phone’s date is right'),
  'sheet-replacement': createScene(startAt('02-05T12:00'), 'Patch changed'),
  'sheet-restart': createScene(startAt('02-11T10:00'), 'Patch changed'),
  'sheet-another-time': createScene(startAt('02-09T10:00'), 'Patch changed', chooseOption('Another time'), (app) => app.pickDateTime('Time', '23:00')),
  'sheet-first-patch': createScene(startAt('02-01T10:00', { answer: 'notAppliedYet' }), 'Patch applied', chooseOption('Another way')),
  'sheet-came-off': createScene(startAt('02-04T10:00'), 'Patch came off'),
  'sheet-overdue-question': createScene(startAt('02-09T10:00'), 'Patch came off'),
  'sheet-schedule-question': createScene(startAt('05-20T12:00'), chooseOption('Yes')),
  'sheet-skip': createScene(startAt('02-20T12:00', { week: 3 }), 'Skip period'),
  'sheet-skip-with-patch': createScene(startAt('02-25T12:00', { week: 4 }), 'Skip period'),
  'sheet-undo-skip': createScene(startAt('02-20T12:00', { week: 3 }), 'Skip period', 'Save', 'Undo skip'),
  'sheet-adjust': createScene(startAt('02-03T12:00'), 'Adjust cycle day', chooseOption('Day 10')),
  'sheet-adjust-limited': createScene(startAt('02-27T12:00', { week: 4 }), 'Adjust cycle day', chooseOption('Day 28')),
  'sheet-site': createScene(startWithTenYears, /Where your patch is now/, chooseOption('Right upper back')),
};
