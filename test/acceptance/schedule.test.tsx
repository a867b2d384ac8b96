import { screen } from '@testing-library/react-native';
import { createFakeServices } from '@test/fakes/createFakeServices';
import {
  chooseOption,
  getNextAction,
  getStatus,
  openTab,
  pickDateTime,
  pressButtons,
  renderApp,
  renderWithHistory,
  resumeAt,
} from '@test/support/renderApp';

test('check 1: a fresh install reaches Day 1 with the change on day 8 at the chosen time', async () => {
  await renderApp(createFakeServices('2027-02-01T12:00'));
  await pressButtons('Continue');
  await chooseOption('21/7');
  await pressButtons('Continue');
  await chooseOption('I was already using the patch');
  await pressButtons('Continue');
  await pickDateTime('Reminder time', '08:00');
  await pressButtons('Start');

  expect(screen.getByLabelText(/Day 1 of 28/)).toBeOnTheScreen();
  expect(getNextAction()).toHaveTextContent('Change patch Mon 8 Feb, 08:00');
});

test('check 4: an unrecorded change goes from Action due to Reduced in 49 hours', async () => {
  const services = await renderWithHistory('2027-02-08T12:00');
  expect(getStatus()).toHaveTextContent(/^Action due/);

  await resumeAt(services, '2027-02-10T13:00');
  expect(getStatus()).toHaveTextContent(/^Reduced.*Use backup contraception/);
});

test('check 5: a period skipped on day 20 makes day 22 the next Day 1', async () => {
  const services = await renderWithHistory('2027-02-20T12:00', { week: 3 });
  await pressButtons('Skip period', 'Save');
  await resumeAt(services, '2027-02-22T12:00');
  expect(screen.getByLabelText(/Day 1 of 28/)).toBeOnTheScreen();

  await openTab('Report');
  expect(screen.getByRole('button', { name: '1 Feb – 21 Feb' })).toHaveTextContent(
    /Period skipped/,
  );

  await openTab('Calendar');
  expect(screen.getByLabelText(/24 February 2027\. Day 3\. Patch day$/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Expected period/)).toBeNull();
});

test('check 6: 28/0 has a change on day 22 and no patch-free day or expected period', async () => {
  await renderWithHistory('2027-02-03T12:00', { settings: { mode: '28/0' } });
  await openTab('Calendar');

  expect(
    screen.getByLabelText(/22 February 2027\. Day 22\. Patch day\. Change patch/),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Patch-free|Expected period/)).toBeNull();
  expect(screen.queryByText(/Patch-free|period/)).toBeNull();
});

test('check 7: adjusting Day 3 to Day 10 moves the schedule and keeps the logs', async () => {
  await renderWithHistory('2027-02-03T12:00', { entries: { '2027-02-02': { wellbeing: 4 } } });
  await pressButtons('Adjust cycle day');
  await chooseOption('Day 10');
  await pressButtons('Save');
  expect(screen.getByLabelText(/Day 10 of 28/)).toBeOnTheScreen();
  expect(getNextAction()).toHaveTextContent('Change patch Mon 8 Feb, 09:00');

  await openTab('Calendar');
  expect(screen.getByLabelText(/ 8 February 2027\. Day 15/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/ 2 February 2027.*Wellbeing: Good/)).toBeOnTheScreen();
});
