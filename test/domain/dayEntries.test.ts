import {
  EMPTY_DAY_ENTRY_VALUES,
  findDayEntry,
  getEntriesBetween,
  hasBleeding,
  setDayEntry,
  type DayEntryValues,
} from '@domain/dayEntries';
import type { DayEntry } from '@domain/schemas';
import { FakeClock } from '@test/fakes/FakeClock';

const time = new FakeClock('2027-02-10T00:30', 'Europe/Berlin').getTime();
const VALUES: DayEntryValues = { wellbeing: 2, flow: 'heavy', note: 'Cramps' };

function createEntry(date: string, flow: DayEntry['flow'] = null): DayEntry {
  return { date, wellbeing: 4, flow, note: '', updatedAt: `${date}T12:00:00Z` };
}

const ENTRIES = ['2027-02-02', '2027-02-04', '2027-02-06'].map((date) => createEntry(date));
const getDaysOfMonth = (entries: DayEntry[]) => entries.map(({ date }) => Number(date.slice(8)));

describe('setDayEntry', () => {
  test.each([
    ['2027-02-01', [1, 2, 4, 6]],
    ['2027-02-05', [2, 4, 5, 6]],
    ['2027-02-10', [2, 4, 6, 10]],
  ])('inserts %s in date order', (date, expectedDays) => {
    expect(getDaysOfMonth(setDayEntry(ENTRIES, date, VALUES, time))).toEqual(expectedDays);
  });

  test('replaces only the entry on its date', () => {
    expect(setDayEntry(ENTRIES, '2027-02-04', VALUES, time)).toEqual([
      ENTRIES[0],
      { ...VALUES, date: '2027-02-04', updatedAt: '2027-02-10T00:30:00.000+01:00' },
      ENTRIES[2],
    ]);
  });

  test.each<[Partial<DayEntryValues>, number[]]>([
    [{}, [2, 6]],
    [{ note: ' \n' }, [2, 6]],
    [{ flow: 'none' }, [2, 4, 6]],
  ])('with empty values and %j leaves the days %j', (changes, expectedDays) => {
    const values = { ...EMPTY_DAY_ENTRY_VALUES, ...changes };
    expect(getDaysOfMonth(setDayEntry(ENTRIES, '2027-02-04', values, time))).toEqual(expectedDays);
  });

  test('refuses a future date', () => {
    expect(() => setDayEntry(ENTRIES, '2027-02-11', VALUES, time)).toThrow(RangeError);
  });

  test('edits an existing entry that travel has moved into the future', () => {
    const entries = setDayEntry([createEntry('2027-02-11')], '2027-02-11', VALUES, time);
    expect(entries).toMatchObject([VALUES]);
  });
});

test.each([
  ['2027-02-02', '2027-02-04', [2, 4]],
  ['2027-02-03', '2027-02-28', [4, 6]],
  ['2027-02-07', '2027-02-28', []],
])('the entries from %s to %s are on the days %j', (firstDate, lastDate, expectedDays) => {
  expect(getDaysOfMonth(getEntriesBetween(ENTRIES, firstDate, lastDate))).toEqual(expectedDays);
});

test('findDayEntry returns no neighbouring entry', () => {
  expect(findDayEntry(ENTRIES, '2027-02-03')).toBeUndefined();
});

test.each([
  [null, false],
  ['none', false],
  ['spotting', true],
] as const)('hasBleeding for the flow %s is %s', (flow, expected) => {
  expect(hasBleeding(createEntry('2027-02-01', flow))).toBe(expected);
});
