import { screen } from '@testing-library/react-native';
import { createFakeServices } from '@test/fakes/createFakeServices';
import {
  chooseOption,
  getStatus,
  pickDateTime,
  pressButtons,
  pressControl,
  renderApp,
  restartApp,
  resumeAt,
} from '@test/support/renderApp';

async function openStartStep(timeZoneName?: string) {
  const services = await renderApp(createFakeServices('2027-02-18T12:00', timeZoneName));
  await pressButtons('Continue', 'Continue');
  return services;
}

async function openReminderStep() {
  const services = await openStartStep();
  await chooseOption('I was already using the patch');
  await pressButtons('Continue');
  return services;
}

test('the start question has no preselected answer', async () => {
  await openStartStep();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test.each(['2027-01-21', '2027-02-19'])('the start date %s is refused', async (startDate) => {
  await openStartStep();
  await pickDateTime('Start date', startDate);
  expect(screen.getByRole('alert')).toHaveTextContent(/last 28 days/);
});

test('an answer does not carry over to a start date with another question', async () => {
  await openStartStep();
  await chooseOption('I was already using the patch');
  await pickDateTime('Start date', '2027-02-01');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('"No, or not sure" does not show Protected', async () => {
  await openStartStep();
  await pickDateTime('Start date', '2027-02-01');
  await chooseOption('No, or not sure');
  await pressButtons('Continue', 'Start');
  expect(getStatus()).toHaveTextContent(/^Reduced/);
});

test('an answer that midnight invalidates is asked again', async () => {
  const services = await openStartStep();
  await chooseOption("I haven't put it on yet");
  await pressButtons('Continue');
  await resumeAt(services, '2027-02-19T00:01');
  expect(screen.getByText('How did you start?')).toBeOnTheScreen();
});

test('the permission is requested on the last step', async () => {
  const { reminderScheduler } = await openReminderStep();
  expect(reminderScheduler.permissionRequestCount).toBe(0);
  await pressButtons('Start');
  expect(reminderScheduler.permissionRequestCount).toBe(1);
});

test('the permission is not requested with reminders off', async () => {
  const { reminderScheduler } = await openReminderStep();
  await pressControl('switch', 'Reminders');
  await pressButtons('Start');
  expect(reminderScheduler.permissionRequestCount).toBe(0);
});

test('a failed write keeps the last step open with an error', async () => {
  const { storage } = await openReminderStep();
  storage.failsWrites = true;
  await pressButtons('Start');
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'the start date survives three restarts in %s',
  async (timeZoneName) => {
    const services = await openStartStep(timeZoneName);
    await pickDateTime('Start date', '2027-02-15');
    await chooseOption('I was already using the patch');
    await pressButtons('Continue', 'Start');
    for (let restartCount = 0; restartCount < 3; restartCount += 1) {
      await restartApp(services);
    }
    expect(screen.getByLabelText(/Day 4 of 28.*Thursday 18 February/)).toBeOnTheScreen();
  },
);
