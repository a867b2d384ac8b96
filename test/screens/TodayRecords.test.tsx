import { fireEvent, screen } from '@testing-library/react-native';
import {
  chooseOption,
  flushUpdates,
  getNextAction,
  getStatus,
  pickDateTime,
  pressButtons,
  pressToastUndo,
  renderWithHistory,
  resumeAt,
} from '@test/support/renderApp';

describe('an event that is due today', () => {
  test('takes one tap', async () => {
    await renderWithHistory('2027-02-08T09:05');
    await pressButtons('Patch changed');
    expect(getNextAction()).toHaveTextContent('Change patch Mon 15 Feb, 09:00');
  });

  test('is recorded once, with one haptic, for repeated taps', async () => {
    const { haptics } = await renderWithHistory('2027-02-08T09:05');
    const button = screen.getByRole('button', { name: 'Patch changed' });
    await flushUpdates(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(haptics.triggerConfirmation).toHaveBeenCalledTimes(1);
  });

  test('is undone from the toast', async () => {
    await renderWithHistory('2027-02-08T09:05');
    await pressButtons('Patch changed');
    await pressToastUndo();
    expect(getStatus()).toHaveTextContent(/^Action due/);
  });

  test('is not undone by the second half of a double tap', async () => {
    await renderWithHistory('2027-02-08T09:05');
    await pressButtons('Patch changed', 'Undo');
    expect(getStatus()).toHaveTextContent(/^Protected/);
  });

  test('stays due with an error when the write fails', async () => {
    const { storage } = await renderWithHistory('2027-02-08T09:05');
    storage.failsWrites = true;
    await pressButtons('Patch changed');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(getStatus()).toHaveTextContent(/^Action due/);
  });

  test('asks how she started when it is the first patch', async () => {
    await renderWithHistory('2027-02-01T10:00', { answer: 'notAppliedYet' });
    await pressButtons('Patch applied');
    await chooseOption('First patch, on the first day of my period');
    await pressButtons('Save');
    expect(getStatus()).toHaveTextContent(/^Protected/);
  });
});

describe('an overdue change', () => {
  test('states the restart and the backup period before it is saved', async () => {
    await renderWithHistory('2027-02-11T10:00');
    await pressButtons('Patch changed');
    expect(
      screen.getByText(/A new cycle starts today.*Thursday.*Use backup until Thu 18 Feb, 10:00/),
    ).toBeOnTheScreen();
  });

  test('restores Protected when it was on time', async () => {
    await renderWithHistory('2027-02-11T10:00');
    await pressButtons('Patch changed');
    await chooseOption('On time');
    await pressButtons('Save');
    expect(getStatus()).toHaveTextContent(/^Protected/);
  });

  test.each([
    ['Time', '23:00', /in the future/],
    ['Date', '2027-01-31', /before your previous record/],
  ])('refuses the %s %s', async (rowTitle, text, expectedMessage) => {
    await renderWithHistory('2027-02-09T10:00');
    await pressButtons('Patch changed');
    await chooseOption('Another time');
    await pickDateTime(rowTitle, text);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('keeps its sheet open when the write fails', async () => {
    const { storage } = await renderWithHistory('2027-02-09T10:00');
    storage.failsWrites = true;
    await pressButtons('Patch changed', 'Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByText('When did you change it?')).toBeOnTheScreen();
  });
});

describe('a patch that came off', () => {
  test('offers only "Patch applied" afterwards', async () => {
    await renderWithHistory('2027-02-04T10:00');
    await pressButtons('Patch came off', 'Save');
    expect(
      screen.getAllByRole('button', { name: /^Patch (applied|changed|removed|came off)/ }),
    ).toEqual([screen.getByRole('button', { name: 'Patch applied' })]);
  });

  test('shows the emergency contraception step when the time is not known', async () => {
    await renderWithHistory('2027-02-04T10:00');
    await pressButtons('Patch came off');
    await chooseOption('Not sure');
    await pressButtons('Save');
    expect(screen.getByText(/emergency contraception/)).toBeOnTheScreen();
  });

  test('is still asked about after the schedule is confirmed', async () => {
    await renderWithHistory('2027-02-24T12:00', { week: 2 });
    await pressButtons('Patch came off');
    await chooseOption('Yes, on schedule');
    await pressButtons('Save');
    expect(screen.getByText('When did it come off?')).toBeOnTheScreen();
  });

  test('is offered from an early "Patch changed"', async () => {
    await renderWithHistory('2027-02-05T12:00');
    await pressButtons('Patch changed', 'Was the old one loose or gone?');
    expect(screen.getByText('When did it come off?')).toBeOnTheScreen();
  });

  test('replaces the text of the removal reminder', async () => {
    const { reminderScheduler } = await renderWithHistory('2027-02-19T12:00', { week: 3 });
    await pressButtons('Patch came off', 'Save');
    expect(
      reminderScheduler.getScheduled().find(({ eventKey }) => eventKey === 'remove:2027-02-22')
        ?.body,
    ).toMatch(/replaced it/);
  });

  test('says that nothing was saved when midnight closes its sheet', async () => {
    const services = await renderWithHistory('2027-02-04T23:58');
    await pressButtons('Patch came off');
    await resumeAt(services, '2027-02-05T00:01');
    expect(screen.getByRole('alert')).toHaveTextContent(/wasn’t saved/);
  });

  test('first asks about an overdue change', async () => {
    await renderWithHistory('2027-02-11T10:00');
    await pressButtons('Patch came off');
    await chooseOption('Yes, on schedule');
    await pressButtons('Save', 'Save');
    expect(getStatus()).toHaveTextContent(/^Late/);
  });
});

describe('forgotten records', () => {
  test('"Patch removed" on day 30 records the removal, not a detachment', async () => {
    await renderWithHistory('2027-03-02T12:00', { week: 3 });
    await pressButtons('Patch removed');
    await chooseOption('On time');
    await pressButtons('Save', 'Patch applied');
    await chooseOption('On time');
    await pressButtons('Save');
    expect(getStatus()).toHaveTextContent(/^Protected/);
  });

  test('"Yes, on schedule" leaves only the latest event to record', async () => {
    await renderWithHistory('2027-02-15T12:00');
    await chooseOption('Yes, on schedule');
    await pressButtons('Save');
    expect(getStatus()).toHaveTextContent(/^Action due/);
  });

  test('"No, or not sure" leads to a new patch and a backup period', async () => {
    await renderWithHistory('2027-02-15T12:00');
    await chooseOption('No, or not sure');
    await pressButtons('Save', 'Save');
    expect(getStatus()).toHaveTextContent(/^Reduced Use backup until Mon 22 Feb, 12:00/);
  });

  test('a record button asks the question first', async () => {
    await renderWithHistory('2027-02-15T12:00');
    await pressButtons('Patch changed');
    expect(screen.getByText('Nothing is recorded for Mon 8 Feb.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
