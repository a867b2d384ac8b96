import { addDays, countDaysBetween, getWeekdayIndex, isExistingDate } from '@domain/dates';

describe.each([
  ['2027-02-28', 1, '2027-03-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
  ['2027-03-21', 14, '2027-04-04'],
  ['2027-02-01', 3653, '2037-02-01'],
])('%s plus %i days is %s', (date, dayCount, expectedDate) => {
  test('in addDays', () => {
    expect(addDays(date, dayCount)).toBe(expectedDate);
  });

  test('in countDaysBetween', () => {
    expect(countDaysBetween(date, expectedDate)).toBe(dayCount);
  });
});

test('addDays throws for an invalid date', () => {
  expect(() => addDays('', 1)).toThrow(RangeError);
});

test('the weekday index of a Monday is 1', () => {
  expect(getWeekdayIndex('2027-02-01')).toBe(1);
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-04-31T09:00', false],
  ['2027-05-31T09:00', true],
])('isExistingDate(%s) is %s', (value, expected) => {
  expect(isExistingDate(value)).toBe(expected);
});
