import { screen } from '@testing-library/react-native';
import { getStatus, openTab, pressButtons, renderWithHistory } from '@test/support/renderApp';

async function openRestartedReport() {
  await renderWithHistory('2027-02-20T12:00', {
    records: [
      ['patchOff', '2027-02-04T10:00'],
      ['newPatch', '2027-02-04T18:00'],
      ['newPatch', '2027-02-09T20:00'],
      ['newPatch', '2027-02-18T10:00'],
    ],
    entries: { '2027-02-05': { note: 'Slept well' } },
  });
  await openTab('Report');
}

test('a report row counts late and missed events and logged days', async () => {
  await openRestartedReport();
  expect(screen.getByRole('button', { name: '1 Feb – 17 Feb' })).toHaveTextContent(
    /1 day logged.*21\/7.*2 late changes/,
  );
});

test.each(['As scheduled', 'Patch came off', 'Recorded', 'Late', 'Missed'])(
  'the timeline shows an event as "%s"',
  async (label) => {
    await openRestartedReport();
    await pressButtons('1 Feb – 17 Feb');
    expect(screen.getByText(label)).toBeOnTheScreen();
  },
);

test('a listed entry opens Day Entry', async () => {
  await openRestartedReport();
  await pressButtons('1 Feb – 17 Feb', 'Slept well');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Slept well');
});

test('undoing a restart leaves the deleted cycle and restores the lapse', async () => {
  await openRestartedReport();
  await pressButtons('18 Feb – ongoing', 'Undo latest record', 'Undo');
  await openTab('Today');
  expect(getStatus()).toHaveTextContent(/Your change is 5 days late/);
});
