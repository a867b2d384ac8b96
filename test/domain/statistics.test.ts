import type { History } from '@domain/calendar';
import { createCycle } from '@domain/cycles';
import type { Cycle, DayEntry } from '@domain/schemas';
import { computeStatistics } from '@domain/statistics';
import { DEFAULT_DATA } from '@store/defaultData';

type EntryRow = [date: string, wellbeing: DayEntry['wellbeing'], flow: DayEntry['flow']];

/** The first cycle has 30 days, after a late start of the second. */
const CYCLES: Cycle[] = [
  { ...createCycle('1', '2027-01-01', '21/7'), endDate: '2027-01-30', status: 'done' },
  { ...createCycle('2', '2027-01-31', '21/7'), endDate: '2027-02-28', status: 'done' },
  { ...createCycle('3', '2027-03-01', '21/7'), endDate: '2027-03-28', status: 'done' },
  createCycle('4', '2027-03-29', '21/7'),
];

function createHistory(rows: EntryRow[], cycles = CYCLES): History {
  const dayEntries = rows.map(([date, wellbeing, flow]) => ({
    date,
    wellbeing,
    flow,
    note: 'A note',
    updatedAt: `${date}T12:00:00Z`,
  }));
  return { ...DEFAULT_DATA, cycles, dayEntries };
}

describe('the mean of a cycle day', () => {
  test('covers that day in every cycle', () => {
    const history = createHistory([
      ['2027-01-02', 2, 'light'],
      ['2027-03-02', 5, 'heavy'],
    ]);
    expect(computeStatistics(history, 'all').byCycleDay[1]).toEqual({
      wellbeing: { value: 3.5, dayCount: 2 },
      flow: { value: 3, dayCount: 2 },
    });
  });

  test('is a gap when nothing was logged', () => {
    const { byCycleDay } = computeStatistics(createHistory([['2027-01-01', 4, null]]), 'all');
    expect(byCycleDay.slice(0, 2)).toEqual([
      { wellbeing: { value: 4, dayCount: 1 }, flow: null },
      { wellbeing: null, flow: null },
    ]);
  });

  test('counts the flow "none" as zero', () => {
    const history = createHistory([
      ['2027-01-01', null, 'none'],
      ['2027-03-01', null, 'heavy'],
    ]);
    expect(computeStatistics(history, 'all').byCycleDay[0]?.flow).toEqual({
      value: 2,
      dayCount: 2,
    });
  });

  test('counts the days past 28 with day 28', () => {
    const history = createHistory([
      ['2027-01-28', 1, null],
      ['2027-01-30', 3, null],
    ]);
    const { byCycleDay } = computeStatistics(history, 'all');
    expect(byCycleDay.slice(27)).toEqual([{ wellbeing: { value: 2, dayCount: 2 }, flow: null }]);
  });
});

describe('the range', () => {
  const history = createHistory([
    ['2026-12-20', 1, 'heavy'],
    ['2027-01-30', 2, null],
    ['2027-01-31', 3, null],
  ]);

  test('of three cycles excludes older and earlier entries', () => {
    expect(computeStatistics(history, 3)).toMatchObject({
      cycleCount: 3,
      loggedDayCount: 1,
      earlier: null,
    });
  });

  test.each([6, 'all'] as const)(
    '%s, which includes the first cycle, has earlier entries',
    (range) => {
      expect(computeStatistics(history, range)).toMatchObject({
        cycleCount: 4,
        loggedDayCount: 3,
        earlier: { wellbeing: { value: 1 }, flow: { value: 4 } },
      });
    },
  );
});

test('an entry with only a note is not a logged day', () => {
  const history = createHistory([
    ['2026-12-20', null, null],
    ['2027-01-05', null, null],
  ]);
  expect(computeStatistics(history, 'all')).toMatchObject({ loggedDayCount: 0, earlier: null });
});

describe('the phases', () => {
  test('have no week 4 in mode 21/7', () => {
    const { byPhase, hasPatchFreeWeek } = computeStatistics(createHistory([]), 'all');
    expect(byPhase.map(({ phase }) => phase)).toEqual(['week1', 'week2', 'week3', 'patchFree']);
    expect(hasPatchFreeWeek).toBe(true);
  });

  test('keep week 4 apart from the patch-free week when the modes are mixed', () => {
    const cycles = [...CYCLES.slice(0, -1), createCycle('4', '2027-03-29', '28/0')];
    const history = createHistory(
      [
        ['2027-03-22', 1, null],
        ['2027-04-19', 5, null],
      ],
      cycles,
    );
    expect(computeStatistics(history, 'all').byPhase.slice(3)).toMatchObject([
      { phase: 'week4', wellbeing: { value: 5 } },
      { phase: 'patchFree', wellbeing: { value: 1 } },
    ]);
  });
});
