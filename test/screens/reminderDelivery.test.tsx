import { screen } from '@testing-library/react-native';
import type { DeliveryRestrictions } from '@services/reminderScheduler';
import { createHistoryData } from '@test/support/historyData';
import {
  createSeededServices,
  enterText,
  flushUpdates,
  getNextAction,
  getScheduledTimes,
  getStatus,
  openSetting,
  openTab,
  pressButtons,
  renderApp,
  renderWithHistory,
  restartApp,
  resumeAt,
} from '@test/support/renderApp';

const DONE_ACTION = { type: 'done', eventKey: 'change:2027-02-08' } as const;

function renderWithRestrictions(restrictions: Partial<DeliveryRestrictions>) {
  const services = createSeededServices('2027-02-03T12:00', createHistoryData());
  services.reminderScheduler.restrictions = {
    isChannelBlocked: false,
    isExactAlarmDenied: false,
    isBatteryOptimized: false,
    ...restrictions,
  };
  return renderApp(services);
}

describe('a notification action', () => {
  test('"Done" records from a cold start', async () => {
    const services = createSeededServices('2027-02-08T09:05', createHistoryData());
    services.reminderScheduler.pressAction(DONE_ACTION);
    await renderApp(services);
    expect(getNextAction()).toHaveTextContent('Change patch Mon 15 Feb, 09:00');
  });

  test('"Done" delivered three times records once', async () => {
    const { reminderScheduler, haptics } = await renderWithHistory('2027-02-08T09:05');
    for (let pressCount = 0; pressCount < 3; pressCount += 1) {
      await flushUpdates(() => {
        reminderScheduler.pressAction(DONE_ACTION);
      });
    }
    expect(haptics.triggerConfirmation).toHaveBeenCalledTimes(1);
    expect(getNextAction()).toHaveTextContent('Change patch Mon 15 Feb, 09:00');
  });

  test('"Done" after the due date asks when, from any tab', async () => {
    const { reminderScheduler } = await renderWithHistory('2027-02-09T09:05');
    await openTab('Settings');
    await flushUpdates(() => {
      reminderScheduler.pressAction(DONE_ACTION);
    });
    await pressButtons('Save');
    expect(getStatus()).toHaveTextContent(/^Protected/);
  });

  test('"Done" leaves a form with unsaved input open', async () => {
    const { reminderScheduler } = await renderWithHistory('2027-02-08T09:05');
    await pressButtons('How do you feel today?');
    enterText('Note', 'Headache');
    await flushUpdates(() => {
      reminderScheduler.pressAction(DONE_ACTION);
    });
    expect(screen.getByText('New patch recorded')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Headache');
  });

  test('"Done" closes a sheet that would cover its result', async () => {
    const { reminderScheduler } = await renderWithHistory('2027-02-08T09:05');
    await openSetting('Sound');
    await flushUpdates(() => {
      reminderScheduler.pressAction(DONE_ACTION);
    });
    expect(getStatus()).toHaveTextContent(/^Protected/);
  });

  test('"Remind me in 1 hour" works from a cold start', async () => {
    const services = createSeededServices('2027-02-08T09:05', createHistoryData());
    services.reminderScheduler.pressAction({ ...DONE_ACTION, type: 'snooze' });
    await renderApp(services);
    expect(getScheduledTimes(services)[0]).toBe('2027-02-08T10:05');
  });

  test('the reminder about a detachment is dismissed by the new patch', async () => {
    const services = await renderWithHistory('2027-02-04T10:05', {
      records: [['patchOff', '2027-02-04T10:00']],
    });
    await resumeAt(services, '2027-02-04T13:30');
    expect(services.reminderScheduler.getDisplayed()).toHaveLength(1);
    await pressButtons('Patch applied', 'Save');
    expect(services.reminderScheduler.getDisplayed()).toEqual([]);
  });
});

describe('the banner on Today', () => {
  test('opens the channel settings when the channel is blocked', async () => {
    const { systemSettings } = await renderWithRestrictions({ isChannelBlocked: true });
    await pressButtons('Open settings');
    expect(systemSettings.openChannelSettings).toHaveBeenCalledWith('marimba');
  });

  test('stays dismissed when reminders may only come late', async () => {
    const services = await renderWithRestrictions({ isExactAlarmDenied: true });
    await pressButtons('Dismiss');
    await restartApp(services);
    expect(screen.queryByText('Reminders may come late')).toBeNull();
  });

  test('reports a failed schedule call', async () => {
    const services = await renderWithHistory('2027-02-03T12:00');
    services.reminderScheduler.failsScheduling = true;
    await resumeAt(services, '2027-02-03T13:00');
    expect(screen.getByText('Reminders couldn’t be set')).toBeOnTheScreen();
  });
});

describe('"Check my reminders"', () => {
  test.each([
    ['Notifications', 'openNotificationSettings'],
    ['Reminder category', 'openChannelSettings'],
    ['Exact alarms', 'openExactAlarmSettings'],
    ['Battery optimisation', 'openBatterySettings'],
  ] as const)('opens the system page for %s', async (title, methodName) => {
    const { systemSettings } = await renderWithRestrictions({});
    await openSetting('Check my reminders', `Open settings for ${title}`);
    expect(systemSettings[methodName]).toHaveBeenCalledTimes(1);
  });

  test('lists only the permission on a platform without restrictions', async () => {
    await renderWithHistory('2027-02-03T12:00');
    await openSetting('Check my reminders');
    expect(screen.getAllByRole('button', { name: /^Open settings for/ })).toHaveLength(1);
  });

  test('sends a test reminder', async () => {
    const { clock, reminderScheduler } = await renderWithHistory('2027-02-03T12:00');
    await openSetting('Check my reminders', 'Send a test reminder');
    clock.now += 5000;
    expect(reminderScheduler.getFired()).toMatchObject([{ title: 'Test reminder' }]);
  });
});
