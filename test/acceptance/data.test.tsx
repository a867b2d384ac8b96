import { screen } from '@testing-library/react-native';
import {
  chooseOption,
  enterText,
  getScheduledTimes,
  openSetting,
  openTab,
  pressButtons,
  renderWithHistory,
} from '@test/support/renderApp';

test.each([
  ['in the cycle', /Tuesday 2 February/, 'Day 2'],
  ['before the first cycle', /Sunday 31 January/, 'Earlier'],
])(
  'check 8: an entry on a past day %s reaches Calendar and Statistics',
  async (_title, dayName, column) => {
    await renderWithHistory('2027-02-05T12:00');
    await openTab('Calendar');
    if (column === 'Earlier') {
      await pressButtons('Previous month');
    }
    await pressButtons(dayName);
    await chooseOption('Bad');
    await chooseOption('Heavy');
    enterText('Note', 'Cramps');
    await pressButtons('Save');
    expect(screen.getByLabelText(dayName)).toHaveAccessibleName(
      /Wellbeing: Bad\. Logged flow: Heavy\. Has a note/,
    );

    await openTab('Statistics');
    expect(screen.getByLabelText(/^Wellbeing chart/)).toHaveAccessibleName(
      new RegExp(`${column}: Bad`),
    );
    expect(screen.getByLabelText(/^Flow chart/)).toHaveAccessibleName(
      new RegExp(`${column}: Heavy`),
    );
  },
);

test('check 12: deleting all data returns to Onboarding with no reminders and no history', async () => {
  const services = await renderWithHistory('2027-03-01T12:00', { week: 4 });
  await openSetting('Delete all data', 'Delete everything');
  expect(screen.getByText('Welcome to Sennight')).toBeOnTheScreen();
  expect(getScheduledTimes(services)).toEqual([]);
  expect(services.storage.values.size).toBe(0);

  await pressButtons('Continue', 'Continue');
  await chooseOption('I was already using the patch');
  await pressButtons('Continue', 'Start');
  await openTab('Report');
  expect(screen.getByText('Finished cycles will appear here.')).toBeOnTheScreen();
});
