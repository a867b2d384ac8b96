import Papa from 'papaparse';
import type { AppData } from '@domain/schemas';
import type { CycleRange } from '@domain/statistics';
import { exportCsv } from '@store/csvExport';
import { parseDataExport } from '@store/dataExport';
import { FakeClock } from '@test/fakes/FakeClock';
import { createOnboardedStore, createStoreInWeek } from '@test/support/StoreDriver';
import { createSampleHistory } from '../../dev/sampleHistory';
import { ENTRY_VALUES, readFixture } from './storeFixtures';

const TODAY = '2027-03-19';
const { data } = parseDataExport(readFixture('exportV1.json'));

function exportRows(history: AppData, range: CycleRange = 'all', today = TODAY) {
  const text = exportCsv(history, { range, includesNotes: true }, today);
  return Papa.parse<Record<string, string>>(text, { header: true, delimiter: ',' }).data;
}

async function exportNote(note: string) {
  const driver = await createOnboardedStore();
  await driver.actions.saveDayEntry('2027-02-01', { ...ENTRY_VALUES, note });
  return exportRows(driver.data, 'all', '2027-02-01')[0]?.Note;
}

describe('the spreadsheet', () => {
  const lines = exportCsv(data, { range: 'all', includesNotes: false }, TODAY).split('\r\n');

  test('starts with a byte-order mark and the header', () => {
    expect(lines[0]).toBe(
      '\uFEFFDate,Cycle day,Phase,Mode,Patch event,Due,Done,Outcome,Hours after due,Site,Wellbeing (1-5),Flow',
    );
  });

  // prettier-ignore
  test.each([
    ['an entry before the first cycle', '2027-01-30,,,,,,,,,,2,Heavy'],
    ['an inferred event', '2027-02-01,1,Patch week 1,21/7 with break,Apply patch,2027-02-01 09:00,,As scheduled,,,,'],
    ['an empty day', '2027-02-02,2,Patch week 1,21/7 with break,,,,,,,,'],
    ['two events', '2027-02-04,4,Patch week 1,21/7 with break,Patch came off; New patch,,2027-02-04 10:00; 2027-02-04 18:00,Came off; Recorded,,; Left upper outer arm,,'],
    ['a late change', '2027-02-09,9,Patch week 2,21/7 with break,Change patch,2027-02-08 09:00,2027-02-09 20:00,Late,35,,,'],
    ['a flow of none', '2027-02-22,1,Patch week 1,21/7 with break,Change patch,2027-02-22 09:00,2027-02-22 09:00,Recorded,0,,5,None'],
    ['an unknown time', '2027-02-28,7,Patch week 1,21/7 with break,Patch came off,,Not sure,Came off,,,,'],
    ['a missed change', '2027-03-01,8,Patch week 2,21/7 with break,Change patch,2027-03-01 09:00,,Missed,,,,'],
  ])('has a row for %s', (_title, expectedLine) => {
    expect(lines).toContain(expectedLine);
  });

  test('omits the notes unless they are chosen', () => {
    expect(lines.join()).not.toContain('Cramps');
  });

  test.each<[CycleRange, number]>([
    [3, 65],
    [6, 131],
    [12, 299],
    ['all', 355],
  ])('has one row per day up to today for the range %s', (range, expectedRowCount) => {
    const time = new FakeClock(`${TODAY}T12:00`).getTime();
    const rows = exportRows(createSampleHistory({ dayCount: 365, time }), range);
    expect(rows).toHaveLength(expectedRowCount);
    expect(rows.at(-1)?.Date).toBe(TODAY);
  });

  test('includes a record that an adjustment left before the first cycle', async () => {
    const driver = await createStoreInWeek(2);
    await driver.resumeAt('2027-02-10T12:00');
    await driver.actions.adjustCycleDay(2);
    expect(exportRows(driver.data)[0]).toMatchObject({ Done: '2027-02-08 09:00' });
  });

  test('is saved as a CSV file that is named after the date', async () => {
    const { actions, services } = await createOnboardedStore();
    await actions.exportSpreadsheet({ range: 3, includesNotes: false });
    expect(services.fileDialogs.savedFiles).toMatchObject([
      { name: 'sennight-2027-02-01.csv', mimeType: 'text/csv' },
    ]);
  });
});

describe('a note', () => {
  test.each(['Café crème 👩🏽‍⚕️ 日本語', 'One, "two"\nthree', 'a = b + c', '2 naps'])(
    '%j is exported unchanged',
    async (note) => {
      expect(await exportNote(note)).toBe(note);
    },
  );

  test.each([
    '=1+1',
    '+44 20',
    '- cramps',
    '@home',
    '=A1\nsecond line',
    '- one\n- two',
    ' =1',
    '\n=1',
    '\tx',
  ])('%j is marked as text so that it is not a formula', async (note) => {
    expect(await exportNote(note)).toBe(`'${note}`);
  });

  test.each([
    '3/5',
    '007',
    '1-2',
    '12:30',
    '1e5',
    '50%',
    '(3)',
    '3 May',
    'March 3',
    '9 pm',
    '4111111111111111',
  ])('%j is marked as text so that it is not a number or a date', async (note) => {
    expect(await exportNote(note)).toBe(`'${note}`);
  });
});
