import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import {
  chooseOption,
  flushUpdates,
  getNextAction,
  getStatus,
  openTab,
  pressButtons,
  renderApp,
  renderWithHistory,
  resumeAt,
  createSeededServices,
} from '@test/support/renderApp';
import { createHistoryData } from '@test/support/historyData';

describe('browsing days', () => {
  test('shows the selected day and its entry', async () => {
    await renderWithHistory('2027-02-05T12:00', {
      entries: { '2027-02-04': { note: 'Slept well' } },
    });
    await pressButtons('Previous day');
    expect(screen.getByLabelText(/Day 4 of 28.*Thursday 4 February/)).toBeOnTheScreen();
    expect(screen.getByText('Slept well')).toBeOnTheScreen();
  });

  test('keeps the status of the current time', async () => {
    await renderWithHistory('2027-02-09T12:00');
    await pressButtons('Previous day', 'Previous day');
    expect(getStatus()).toHaveTextContent(/^Late right now/);
  });

  test('opens a future day read-only', async () => {
    await renderWithHistory('2027-02-05T12:00');
    await pressButtons('Next day', /Day 6 of 28/);
    expect(screen.getByText(/once this day has come/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Note')).toBeNull();
  });
});

describe('the clock', () => {
  test('updates the status while the app stays open', async () => {
    const { clock } = await renderWithHistory('2027-02-08T23:59');
    clock.setWallTime('2027-02-09T00:00');
    await flushUpdates(undefined, 1000);
    expect(getStatus()).toHaveTextContent(/^Late/);
  });

  test('renders no screen on a tick that changes nothing', async () => {
    const handleRender = jest.fn();
    const services = createSeededServices('2027-02-03T12:00', createHistoryData());
    await renderApp(services, (app) => (
      <Profiler id="app" onRender={handleRender}>
        {app}
      </Profiler>
    ));
    for (const tabName of ['Calendar', 'Statistics', 'Report', 'Settings']) {
      await openTab(tabName);
    }
    await flushUpdates(undefined, 1000);
    handleRender.mockClear();
    services.clock.setWallTime('2027-02-03T12:01');
    await flushUpdates(undefined, 1000);
    expect(handleRender).not.toHaveBeenCalled();
  });

  test('can be confirmed, which removes the records made under a wrong date', async () => {
    const services = await renderWithHistory('2027-05-11T12:00');
    await chooseOption('Yes, on schedule');
    await pressButtons('Save', 'Patch changed', 'Save');
    await resumeAt(services, '2027-02-03T12:00');
    await pressButtons('My phone’s date is right', 'Remove them');
    expect(getNextAction()).toHaveTextContent('Change patch Mon 8 Feb, 09:00');
  });

  test('claims no status when it is set far back', async () => {
    await resumeAt(await renderWithHistory('2027-02-03T12:00'), '2026-06-01T12:00');
    expect(screen.getByText('Check your phone’s date')).toBeOnTheScreen();
    expect(screen.queryByTestId('protection-status')).toBeNull();
  });
});

describe('skip period', () => {
  test.each([
    ['in week 2', '2027-02-14T12:00', { week: 2 }],
    ['in mode 28/0', '2027-02-20T12:00', { week: 3, settings: { mode: '28/0' } }],
  ] as const)('is not offered %s', async (_title, now, history) => {
    await renderWithHistory(now, history);
    expect(screen.queryByRole('button', { name: 'Skip period' })).toBeNull();
  });

  test('says that a new patch is needed first during a lapse', async () => {
    await renderWithHistory('2027-02-19T12:00', { week: 2 });
    await pressButtons('Skip period');
    expect(screen.getByText('Put on a new patch now')).toBeOnTheScreen();
  });

  test('can be undone from its row', async () => {
    await renderWithHistory('2027-02-20T12:00', { week: 3 });
    await pressButtons('Skip period', 'Save', 'Undo skip', 'Save');
    expect(getNextAction()).toHaveTextContent('Remove patch Mon 22 Feb, 09:00');
  });

  test('records a new patch during the break', async () => {
    await renderWithHistory('2027-02-25T12:00', { week: 4 });
    await pressButtons('Skip period', 'Save');
    expect(screen.getByLabelText(/Day 1 of 28/)).toBeOnTheScreen();
  });

  test('names the leaflet limit on a second skip in a row', async () => {
    const records = ['02-22', '03-01', '03-08'].map((date): ['newPatch', string] => [
      'newPatch',
      `2027-${date}T09:00`,
    ]);
    await renderWithHistory('2027-03-10T12:00', { week: 3, records });
    await pressButtons('Skip period');
    expect(screen.getByText(/at most 6 patches in a row/)).toBeOnTheScreen();
  });
});

describe('adjust cycle day', () => {
  test('39: "No, or not sure" leaves the dates and the lapse', async () => {
    await renderWithHistory('2027-02-11T12:01');
    await pressButtons('Adjust cycle day');
    await chooseOption('Day 3');
    await chooseOption('No, or not sure');
    await pressButtons('Save');
    expect(screen.getByLabelText(/Day 11 of 28/)).toBeOnTheScreen();
    expect(getStatus()).toHaveTextContent(/^Reduced/);
  });

  test('says why a day cannot be chosen', async () => {
    await renderWithHistory('2027-02-27T12:00', { week: 4 });
    await pressButtons('Adjust cycle day');
    expect(screen.getByRole('radio', { name: 'Day 22' })).toBeDisabled();
    expect(screen.getByText(/longer than 7 days/)).toBeOnTheScreen();
  });
});
