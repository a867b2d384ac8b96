import { screen } from '@testing-library/react-native';
import { createHistoryData } from '@test/support/historyData';
import {
  createSeededServices,
  enterText,
  flushUpdates,
  getStatus,
  openSetting,
  pressButtons,
  renderApp,
  renderWithHistory,
  restartApp,
  resumeAt,
} from '@test/support/renderApp';

const PIN = '1234';

function enterPin(pin: string) {
  return pressButtons(...pin.split(''));
}

function createLockedServices() {
  const services = createSeededServices('2027-02-08T09:05', createHistoryData());
  services.storage.values.set('pinAttempts', '{"failedCount":0,"lastFailedAt":0}');
  services.secretStorage.secret = PIN;
  return services;
}

async function renderUnlockedApp() {
  const services = await renderApp(createLockedServices());
  await enterPin(PIN);
  return services;
}

test('two different entries set no PIN', async () => {
  const { secretStorage } = await renderWithHistory('2027-02-03T12:00');
  await openSetting('App lock', 'Set up a PIN');
  await enterPin('12341235');
  expect(screen.getByRole('alert')).toHaveTextContent(/didn’t match/);
  expect(secretStorage.secret).toBeNull();
});

test('an open sheet cannot be reached while locked', async () => {
  const services = await renderUnlockedApp();
  await pressButtons('Adjust cycle day');
  await resumeAt(services, '2027-02-08T09:06');
  expect(screen.queryByText('Adjust cycle day')).toBeNull();
});

test('unsaved input survives a lock', async () => {
  const services = await renderUnlockedApp();
  await pressButtons('How do you feel today?');
  enterText('Note', 'Headache');
  await resumeAt(services, '2027-02-08T09:06');
  await enterPin(PIN);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Headache');
});

test('a notification action that arrives in the background waits for the unlock', async () => {
  const services = await renderUnlockedApp();
  await flushUpdates(() => {
    services.appLifecycle.emitState('background');
    services.reminderScheduler.pressAction({ type: 'done', eventKey: 'change:2027-02-08' });
  });
  await resumeAt(services, '2027-02-08T09:10');
  expect(services.haptics.triggerConfirmation).not.toHaveBeenCalled();
  await enterPin(PIN);
  expect(getStatus()).toHaveTextContent(/^Protected/);
});

test('an unreadable keychain keeps the app locked until a retry succeeds', async () => {
  const services = createLockedServices();
  services.secretStorage.failsReads = true;
  await renderApp(services);
  expect(screen.getByRole('alert')).toHaveTextContent(/stays locked/);
  services.secretStorage.failsReads = false;
  await pressButtons('Try again');
  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});

test('a wrong PIN does not switch the lock off', async () => {
  const { secretStorage } = await renderUnlockedApp();
  await openSetting('App lock', 'Switch off app lock');
  await enterPin('0000');
  expect(secretStorage.secret).toBe(PIN);
});

test('a changed PIN unlocks after a restart', async () => {
  const services = await renderUnlockedApp();
  await openSetting('App lock', 'Change PIN');
  await enterPin(`${PIN}56785678`);
  await restartApp(services);
  await enterPin('5678');
  expect(getStatus()).toBeOnTheScreen();
});
