import { screen } from '@testing-library/react-native';
import { createHistoryData } from '@test/support/historyData';
import {
  chooseOption,
  createSeededServices,
  enterText,
  getNextAction,
  getScheduledTimes,
  openSetting,
  openTab,
  pressButtons,
  renderApp,
  renderWithHistory,
} from '@test/support/renderApp';

const NOW = '2027-02-03T12:00';

describe('the cycle mode', () => {
  test('shows a change as pending', async () => {
    await renderWithHistory(NOW);
    await openSetting('Cycle mode');
    await chooseOption('28/0');
    await pressButtons('Save');
    expect(screen.getByText('21/7, then 28/0 from 1 March')).toBeOnTheScreen();
  });

  test('lets a pending change be cancelled', async () => {
    await renderWithHistory(NOW, { settings: { pendingModeChange: '28/0' } });
    await openSetting('Cycle mode', 'Cancel the change');
    expect(screen.getByRole('button', { name: 'Cycle mode' })).toHaveTextContent(/21\/7$/);
  });
});

describe('reminders', () => {
  test('stay switched on and say so when notifications are blocked', async () => {
    const services = createSeededServices(NOW, createHistoryData());
    services.reminderScheduler.permissionStatus = 'denied';
    await renderApp(services);
    await openTab('Settings');
    expect(screen.getByRole('switch', { name: 'Notifications blocked' })).toBeChecked();
  });

  test('fire early with an advance reminder', async () => {
    const services = await renderWithHistory(NOW);
    await openSetting('Advance reminder');
    await chooseOption('15 minutes early');
    expect(getScheduledTimes(services)[0]).toBe('2027-02-08T08:45');
  });

  test('fall back to the default text for a blank message', async () => {
    const messages = { apply: 'A', change: 'B', remove: 'C' };
    const { reminderScheduler } = await renderWithHistory(NOW, { settings: { messages } });
    await openSetting('Message texts');
    enterText('Change reminder', ' \n ');
    await pressButtons('Save');
    expect(reminderScheduler.getScheduled()[0]?.body).toBe('Time for your weekly change');
  });
});

test('the 12-hour format applies on Today', async () => {
  await renderWithHistory(NOW);
  await openSetting('Time format');
  await chooseOption('12-hour');
  await openTab('Today');
  expect(getNextAction()).toHaveTextContent('Change patch Mon 8 Feb, 9:00 AM');
});

test('a malformed reply address is refused with its cause', async () => {
  await renderWithHistory(NOW);
  await openSetting('Contact options');
  enterText('Reply address', 'name@example');
  await pressButtons('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/doesn’t look like an email address/);
});

describe('a message to the developer', () => {
  async function composeMessage() {
    const settings = { contactName: 'Test', contactReply: 'reply@example.com' };
    const services = await renderWithHistory(NOW, { settings });
    await openSetting('Message the developer');
    enterText('Subject', 'A&cc=other@example.com');
    enterText('Message', '50% #1?\n🙂');
    return services;
  }

  test('holds her text and contact options, and nothing else', async () => {
    const { mailComposer } = await composeMessage();
    await pressButtons('Open mail app');
    const url = new URL(mailComposer.openComposer.mock.calls[0]?.[0] ?? '');
    expect([url.pathname, ...url.searchParams]).toEqual([
      'support@sennight.example',
      ['subject', 'A&cc=other@example.com'],
      ['body', '50% #1?\r\n🙂\r\n\r\nTest\r\nReply to: reply@example.com'],
    ]);
  });

  test('can be copied when there is no mail app', async () => {
    const { mailComposer, clipboard } = await composeMessage();
    mailComposer.openComposer.mockResolvedValue(false);
    await pressButtons('Open mail app');
    expect(screen.getByText('No mail app available')).toBeOnTheScreen();
    await pressButtons('Copy');
    expect(clipboard.copyText).toHaveBeenCalledWith(expect.stringContaining('50% #1?\n🙂'));
  });
});
