import { screen } from '@testing-library/react-native';
import { SOUND_IDS } from '@constants/sounds';
import { soundLabels } from '@i18n/sounds';
import { createFakeServices } from '@test/fakes/createFakeServices';
import {
  chooseOption,
  enterText,
  getScheduledTimes,
  openSetting,
  openTab,
  pickDateTime,
  pressButtons,
  pressControl,
  renderApp,
  renderWithHistory,
  restartApp,
} from '@test/support/renderApp';

test('check 2: reminders are scheduled on days 8, 15 and 22 with the chosen sound', async () => {
  const { reminderScheduler, clock } = await renderWithHistory('2027-02-01T12:00');
  await openSetting('Sound');
  await chooseOption('Harp');

  expect(reminderScheduler.getScheduled()).toEqual(
    expect.arrayContaining(
      ['change:2027-02-08', 'change:2027-02-15', 'remove:2027-02-22'].map((eventKey): unknown =>
        expect.objectContaining({
          eventKey,
          soundId: 'harp',
          fireAt: clock.toInstant(`${eventKey.slice(-10)}T09:00`),
        }),
      ),
    ),
  );
});

test('check 3: a reminder due in 2 minutes fires with her text and no network', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('The network is off.'));
  const { reminderScheduler, clock } = await renderWithHistory('2027-02-08T07:00');
  await openSetting('Message texts');
  enterText('Change reminder', 'Water the <b>plants</b> 🌱');
  await pressButtons('Save');
  await pickDateTime('Reminder time', '07:02');

  clock.setWallTime('2027-02-08T07:02');
  expect(reminderScheduler.getFired().map(({ body }) => body)).toEqual([
    'Water the <b>plants</b> 🌱',
  ]);
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('check 9: the switch cancels every reminder and schedules them again', async () => {
  const services = await renderWithHistory('2027-02-01T12:00');
  const originalTimes = getScheduledTimes(services);
  await openTab('Settings');

  await pressControl('switch', 'Reminders');
  expect(getScheduledTimes(services)).toEqual([]);

  await pressControl('switch', 'Reminders');
  expect(getScheduledTimes(services)).toEqual(originalTimes);
  expect(originalTimes).toContain('2027-02-08T09:00');
});

test('check 10: each of the 11 sounds plays and the choice survives a restart', async () => {
  const services = await renderWithHistory('2027-02-01T12:00');
  await openSetting('Sound');
  for (const soundId of SOUND_IDS) {
    await chooseOption(soundLabels[soundId]);
  }
  expect(new Set(services.soundPlayer.playSound.mock.calls.flat()).size).toBe(11);

  await restartApp(services);
  await openSetting('Sound');
  expect(screen.getByRole('radio', { name: 'Pulse' })).toBeChecked();
});

test('check 11: a denied permission shows a banner that opens the system settings', async () => {
  const services = createFakeServices('2027-02-01T12:00');
  services.reminderScheduler.permissionStatus = 'denied';
  await renderApp(services);
  await pressButtons('Continue', 'Continue');
  await chooseOption('I was already using the patch');
  await pressButtons('Continue', 'Start');
  expect(screen.getByText('Notifications blocked')).toBeOnTheScreen();

  await pressButtons('Open settings');
  expect(services.systemSettings.openNotificationSettings).toHaveBeenCalledTimes(1);
});
