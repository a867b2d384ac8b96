import { serializeDataExport } from '@store/dataExport';
import { createSampleData } from '../support/sampleData';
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

const weekTwo = startAt('02-09T12:00', { week: 2 });
const locked = startAt('02-09T12:00', {}, { pin: '1234' });
const openSettings = openTab('Settings');
const inventory = { patchInventory: { count: 6, countedAt: '2027-02-01T12:00:00.000Z' } };
const pickExport: Scene = (app) =>
  app.pickFile(
    serializeDataExport({ exportedAt: '2027-02-09T10:00:00.000Z', data: createSampleData(1) }),
  );
const enterWrongPin: Scene = (app) => app.enterPin('0000');

// prettier-ignore
export const settingsScenes: Record<string, Scene> = {
  'settings': createScene(startAt('02-09T12:00', { week: 2, settings: { pendingModeChange: '28/0', leadMinutes: 15 } }), openSettings),
  'settings-middle': createScene(weekTwo, openSettings, scrollToText('Your data')),
  'settings-end': createScene(weekTwo, openSettings, scrollToText('Delete all data')),
  'settings-blocked': createScene(startAt('02-03T12:00', {}, { device: { deniesPermission: true } }), openSettings),
  'settings-mode': createScene(startAt('02-03T12:00', { settings: { pendingModeChange: '28/0' } }), openSettings, 'Cycle mode'),
  'settings-advance': createScene(weekTwo, openSettings, 'Advance reminder'),
  'settings-sound': createScene(weekTwo, openSettings, 'Sound'),
  'settings-messages': createScene(weekTwo, openSettings, 'Message texts', fillField('Change reminder', LONG_TEXT), fillField('Remove reminder', '')),
  'settings-contact': createScene(weekTwo, openSettings, 'Contact options', fillField('Reply address', 'name@'), 'Save'),
  'compose': createScene(weekTwo, openSettings, 'Message the developer'),
  'compose-no-mail-app': createScene(startAt('02-03T12:00', {}, { device: { lacksMailApp: true } }), openSettings, 'Message the developer', fillField('Message', 'Hello'), 'Open mail app'),
  'reminder-check': createScene(startAt('02-03T12:00', {}, { device: { deniesExactAlarms: true } }), openSettings, 'Check my reminders'),
  'reminder-check-off': createScene(startAt('02-03T12:00', { settings: { remindersOn: false } }), openSettings, 'Check my reminders'),
  'inventory-off': createScene(weekTwo, openSettings, 'Patches left', 'Save'),
  'inventory': createScene(startAt('02-09T12:00', { week: 2, settings: inventory }), openSettings, 'Patches left'),
  'sites': createScene(startAt('02-03T12:00', { settings: { disabledSites: ['leftArm', 'rightArm'] } }), openSettings, 'Patch sites'),
  'guide': createScene(weekTwo, 'Open the guide'),
  'guide-urgent': createScene(weekTwo, 'Open the guide', scrollToText('Chest pain')),
  'guide-topic': createScene(startAt('02-09T12:00'), 'Open the guide'),
  'about': createScene(weekTwo, openSettings, 'About'),
  'privacy': createScene(weekTwo, openSettings, 'About', 'Privacy'),
  'font-licence': createScene(weekTwo, openSettings, 'About', 'Font licence'),
  'export': createScene(weekTwo, openSettings, 'Export my data'),
  'spreadsheet': createScene(weekTwo, openSettings, 'Export as spreadsheet', chooseOption('All')),
  'restore': createScene(weekTwo, openSettings, pickExport),
  'restore-rejected': createScene(weekTwo, openSettings, (app) => app.pickFile('{"name":"other"}')),
  'delete': createScene(startWithTenYears, openSettings, 'Delete all data'),
  'unreadable': createScene(startAt('02-03T12:00', {}, { storedValues: { cycles: '[{' } })),
  'lock-setup': createScene(weekTwo, openSettings, 'App lock'),
  'lock-choose': createScene(weekTwo, openSettings, 'App lock', 'Set up a PIN', (app) => app.enterPin('12')),
  'lock-on': createScene(locked, (app) => app.enterPin('1234'), openSettings, 'App lock'),
  'locked': createScene(locked),
  'locked-delay': createScene(locked, ...Array.from({ length: 5 }, () => enterWrongPin)),
  'locked-forgot': createScene(locked, 'Forgot PIN'),
  'locked-unavailable': createScene(startAt('02-03T12:00', {}, { storedValues: { pinAttempts: '{}' } })),
};
