import {
  chooseOption,
  createScene,
  fillField,
  LONG_TEXT,
  openTab,
  scrollToText,
  startAt,
  startWithTenYears,
  type Scene,
} from './scene';

const firstDay = startAt('02-01T12:00');
const oneEntry = startAt('02-03T12:00', {
  entries: { '2027-01-28': { wellbeing: 2, flow: 'heavy', note: LONG_TEXT.slice(0, 400) } },
});
const restarted = startAt('02-14T12:00', {
  records: [
    ['patchOff', '2027-02-04T10:00'],
    ['newPatch', '2027-02-04T18:00'],
    ['newPatch', '2027-02-11T10:00'],
  ],
  entries: { '2027-02-04': { wellbeing: 1, flow: 'spotting', note: LONG_TEXT.slice(0, 400) } },
});

// prettier-ignore
export const historyScenes: Record<string, Scene> = {
  'entry-empty': createScene(firstDay, 'How do you feel'),
  'entry-filled': createScene(firstDay, 'How do you feel', chooseOption('Good'), chooseOption('Spotting'), fillField('Note', 'Slept well')),
  'entry-longest': createScene(firstDay, 'How do you feel', fillField('Note', LONG_TEXT), scrollToText('Only 500')),
  'entry-save-failed': createScene(startAt('02-01T12:00', {}, { device: { failsWrites: true } }), 'How do you feel', chooseOption('Bad'), 'Save'),
  'entry-discard': createScene(firstDay, 'How do you feel', chooseOption('Bad'), 'Close'),
  'calendar-first-day': createScene(firstDay, openTab('Calendar')),
  'calendar-history': createScene(startWithTenYears, openTab('Calendar'), 'Previous month'),
  'calendar-restarted': createScene(restarted, openTab('Calendar')),
  'calendar-continuous': createScene(startAt('02-03T12:00', { settings: { mode: '28/0', firstWeekday: 0 } }), openTab('Calendar')),
  'calendar-preview': createScene(firstDay, openTab('Calendar'), 'Wednesday 24 February'),
  'statistics-empty': createScene(firstDay, openTab('Statistics')),
  'statistics-one-entry': createScene(oneEntry, openTab('Statistics')),
  'statistics-history': createScene(startWithTenYears, openTab('Statistics')),
  'statistics-phases': createScene(startWithTenYears, openTab('Statistics'), chooseOption('All'), scrollToText('Patch week 3')),
  'report-empty': createScene(firstDay, openTab('Report')),
  'report-history': createScene(startWithTenYears, openTab('Report')),
  'cycle-detail': createScene(restarted, openTab('Report'), '1 Feb'),
  'cycle-detail-ongoing': createScene(restarted, openTab('Report'), '11 Feb'),
  'cycle-detail-undo': createScene(restarted, openTab('Report'), '11 Feb', 'Undo latest record'),
};
