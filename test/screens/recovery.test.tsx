import { screen } from '@testing-library/react-native';
import { createHistoryData } from '@test/support/historyData';
import {
  chooseOption,
  createSeededServices,
  getStatus,
  pressButtons,
  renderApp,
} from '@test/support/renderApp';

const createServices = () => createSeededServices('2027-02-03T12:00', createHistoryData());

function renderWithDamagedCycles() {
  const services = createServices();
  services.storage.values.set('cycles', '[{"id":');
  return renderApp(services);
}

test('unreadable data shows an error, never Onboarding, and is not overwritten', async () => {
  const { storage } = await renderWithDamagedCycles();
  expect(screen.getByText('Your data can’t be read')).toBeOnTheScreen();
  expect(storage.values.get('cycles')).toBe('[{"id":');
});

test('a retry opens the data once storage responds', async () => {
  const services = createServices();
  services.storage.failsReads = true;
  await renderApp(services);
  services.storage.failsReads = false;
  await pressButtons('Try again');
  expect(getStatus()).toHaveTextContent(/^Protected/);
});

test('the stored text can be saved as it is', async () => {
  const { fileDialogs } = await renderWithDamagedCycles();
  await pressButtons('Save the stored text');
  expect(fileDialogs.getLastSavedText()).toContain('[cycles]\n[{"id":\n');
});

test('starting over opens Onboarding after a confirmation', async () => {
  await renderWithDamagedCycles();
  await pressButtons('Start over', 'Delete everything');
  expect(screen.getByText('Welcome to Sennight')).toBeOnTheScreen();
});

test('a rendering error shows a screen from which the app recovers', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(jest.fn());
  await renderApp({
    ...createServices(),
    DateTimePicker() {
      throw new Error('The picker failed to render.');
    },
  });
  await pressButtons('Patch came off');
  await chooseOption('Another time');
  await pressButtons('Time', 'Try again');
  expect(getStatus()).toHaveTextContent(/^Protected/);
  consoleSpy.mockRestore();
});
