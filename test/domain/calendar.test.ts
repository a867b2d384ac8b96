import {
  addMonths,
  buildCalendarDays,
  buildCalendarMonth,
  findNextExpectedPeriod,
  getLastProjectedDate,
  type History,
} from '@domain/calendar';
import { createOnboardedStore, createStoreInWeek } from '@test/support/StoreDriver';

function getDays(history: History, firstDate: string, lastDate: string) {
  return buildCalendarDays(history, { firstDate, lastDate });
}

/** Returns the marks from February to March 2027, with dates as `MM-DD`. */
function getMarks(history: History) {
  const days = getDays(history, '2027-02-01', '2027-03-31');
  const periodStarts = days.filter(
    (day, index) => day.isExpectedPeriod && !days[index - 1]?.isExpectedPeriod,
  );
  return {
    periodStarts: periodStarts.map(({ date }) => date.slice(5)),
    patchFreeDayCount: days.filter(({ position }) => position?.phase === 'patchFree').length,
    events: days
      .flatMap(({ date, events }) => events.map(({ type }) => `${type} ${date.slice(5)}`))
      .join(', '),
  };
}

describe('the calendar marks', () => {
  test('show the schedule of mode 21/7', async () => {
    expect(getMarks((await createOnboardedStore()).data)).toEqual({
      periodStarts: ['02-23', '03-23'],
      patchFreeDayCount: 14,
      events:
        'apply 02-01, change 02-08, change 02-15, remove 02-22, ' +
        'apply 03-01, change 03-08, change 03-15, remove 03-22, apply 03-29',
    });
  });

  test('show no break and no period in mode 28/0', async () => {
    const marks = getMarks((await createOnboardedStore({ mode: '28/0' })).data);
    expect(marks).toMatchObject({ periodStarts: [], patchFreeDayCount: 0 });
    expect(marks.events).toContain('change 02-22, change 03-01');
  });

  test('follow a planned skip', async () => {
    const driver = await createStoreInWeek(3);
    await driver.actions.skipPeriod();
    const marks = getMarks(driver.data);
    expect(marks.periodStarts).toEqual(['03-16']);
    expect(marks.events).toContain('change 02-22, change 03-01, change 03-08, remove 03-15');
  });

  test('follow a restart', async () => {
    const driver = await createOnboardedStore();
    await driver.recordNewPatchAt('2027-02-11T10:00');
    const marks = getMarks(driver.data);
    expect(marks.periodStarts).toEqual(['03-05']);
    expect(marks.events).toContain('change 02-18, change 02-25, remove 03-04, apply 03-11');
  });

  test('apply a pending mode change from the next cycle', async () => {
    const driver = await createOnboardedStore();
    await driver.actions.setNextMode('28/0');
    const marks = getMarks(driver.data);
    expect(marks.periodStarts).toEqual(['02-23']);
    expect(marks.events).toContain(
      'apply 03-01, change 03-08, change 03-15, change 03-22, change 03-29',
    );
  });

  test('show no expected period in a finished cycle', async () => {
    const driver = await createStoreInWeek(4);
    await driver.recordNewPatchAt('2027-03-01T09:00');
    expect(getMarks(driver.data).periodStarts).toEqual(['03-23']);
  });

  test('show a late change on the date that it was done', async () => {
    const driver = await createOnboardedStore();
    await driver.recordNewPatchAt('2027-02-09T20:00');
    expect(getMarks(driver.data).events).toContain('apply 02-01, change 02-09, change 02-15');
  });
});

describe('buildCalendarDays', () => {
  test('expects the period on days 23 to 27', async () => {
    const days = getDays((await createOnboardedStore()).data, '2027-02-01', '2027-02-28');
    const periodDays = days.filter((day) => day.isExpectedPeriod);
    expect(periodDays.map(({ position }) => position?.cycleDay)).toEqual([23, 24, 25, 26, 27]);
  });

  test('attaches an entry from before the first cycle', async () => {
    const driver = await createOnboardedStore();
    await driver.actions.saveDayEntry('2027-01-31', { wellbeing: 2, flow: null, note: '' });
    expect(getDays(driver.data, '2027-01-31', '2027-02-01')).toMatchObject([
      { position: null, entry: { wellbeing: 2 } },
      { position: { cycleDay: 1 }, entry: undefined },
    ]);
  });

  test('projects twelve cycles and no more', async () => {
    const { data } = await createOnboardedStore();
    expect(getLastProjectedDate(data)).toBe('2028-01-30');
    expect(getDays(data, '2028-01-30', '2028-01-31')).toMatchObject([
      { position: { cycleDay: 28 } },
      { position: null, events: [] },
    ]);
  });

  test.each([
    ['2027-03-01', 'apply'],
    ['2027-03-29', 'change'],
    ['2027-04-26', 'change'],
  ])('starts the projected cycle of %s with %s after a change to 28/0', async (date, type) => {
    const driver = await createOnboardedStore();
    await driver.actions.setNextMode('28/0');
    expect(getDays(driver.data, date, date)).toMatchObject([{ events: [{ type }] }]);
  });
});

describe('buildCalendarMonth', () => {
  test.each([
    ['2027-02', 1, 0, 4, 28],
    ['2027-02', 0, 1, 5, 28],
    ['2027-02', 6, 2, 5, 28],
    ['2027-05', 1, 5, 6, 31],
    ['2028-02', 1, 1, 5, 29],
  ] as const)(
    'lays out %s with firstWeekday %i from column %i in %i weeks',
    async (month, firstWeekday, columnIndex, weekCount, dayCount) => {
      const { data } = await createOnboardedStore();
      const weeks = buildCalendarMonth(
        { ...data, settings: { ...data.settings, firstWeekday } },
        month,
      );
      expect(weeks).toHaveLength(weekCount);
      expect(weeks.flat().at(columnIndex)?.date).toBe(`${month}-01`);
      expect(weeks.flat().filter(Boolean)).toHaveLength(dayCount);
    },
  );
});

test.each([
  ['2027-12', 1, '2028-01'],
  ['2027-01', -1, '2026-12'],
  ['2027-01', 13, '2028-02'],
])('addMonths(%s, %i) is %s', (month, monthCount, expectedMonth) => {
  expect(addMonths(month, monthCount)).toBe(expectedMonth);
});

test.each([
  ['21/7', '2027-02-10', '2027-02-23'],
  ['21/7', '2027-02-27', '2027-02-23'],
  ['21/7', '2027-02-28', '2027-03-23'],
  ['28/0', '2027-02-10', undefined],
] as const)('in mode %s on %s the next period starts on %s', async (mode, today, expectedDate) => {
  const { data } = await createOnboardedStore({ mode });
  expect(findNextExpectedPeriod(data, today)?.firstDate).toBe(expectedDate);
});
