import { screen } from '@testing-library/react-native';
import {
  chooseOption,
  enterText,
  openTab,
  pressButtons,
  pressToastUndo,
  renderWithHistory,
  resumeAt,
} from '@test/support/renderApp';

async function openEmptyEntry() {
  const services = await renderWithHistory('2027-02-03T23:50');
  await pressButtons('How do you feel today?');
  return services;
}

async function clearSavedEntry() {
  await renderWithHistory('2027-02-03T12:00', {
    entries: { '2027-02-03': { note: 'Slept well' } },
  });
  await pressButtons('How you feel today', 'Clear');
}

test('a second tap deselects a level', async () => {
  await openEmptyEntry();
  await chooseOption('Good');
  await chooseOption('Good');
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('the limit counts an emoji sequence as one character and never splits it', async () => {
  await openEmptyEntry();
  enterText('Note', '👩‍👩‍👧'.repeat(501));
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('👩‍👩‍👧'.repeat(500));
});

test('a failed write keeps her input', async () => {
  const { storage } = await openEmptyEntry();
  storage.failsWrites = true;
  enterText('Note', 'Headache');
  await pressButtons('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Headache');
});

test('the date stays fixed across midnight', async () => {
  const services = await openEmptyEntry();
  await chooseOption('Okay');
  await resumeAt(services, '2027-02-04T00:10');
  await pressButtons('Save');
  await openTab('Calendar');
  expect(screen.getByLabelText(/Wellbeing: Okay/)).toHaveAccessibleName(/^Wednesday 3 February/);
});

test('"Keep editing" keeps unsaved edits', async () => {
  await openEmptyEntry();
  enterText('Note', 'Headache');
  await pressButtons('Close', 'Keep editing');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Headache');
});

test('"Discard" leaves without saving', async () => {
  await openEmptyEntry();
  enterText('Note', 'Headache');
  await pressButtons('Close', 'Discard');
  expect(screen.getByText('How do you feel today?')).toBeOnTheScreen();
});

test('"Clear" deletes the entry', async () => {
  await clearSavedEntry();
  expect(screen.getByText('How do you feel today?')).toBeOnTheScreen();
});

test('a cleared entry comes back with Undo', async () => {
  await clearSavedEntry();
  await pressToastUndo();
  expect(screen.getByText('Slept well')).toBeOnTheScreen();
});
