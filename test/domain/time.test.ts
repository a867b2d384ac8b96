import { HOUR_MS } from '@domain/dates';
import { getStartOfDay, getToday, toInstant, toTimestamp, toWallTime } from '@domain/time';
import { createTimeZone } from '@services/systemClock';

describe('toInstant', () => {
  test.each([
    ['winter time', 'Europe/Berlin', '2027-03-27T09:00', '2027-03-27T08:00Z'],
    ['the first morning of summer time', 'Europe/Berlin', '2027-03-28T09:00', '2027-03-28T07:00Z'],
    ['a skipped time forward', 'Europe/Berlin', '2027-03-28T02:30', '2027-03-28T01:30Z'],
    ['a repeated time to the first', 'Europe/Berlin', '2027-10-31T02:30', '2027-10-31T00:30Z'],
    ['the end of the repeated hour', 'Europe/Berlin', '2027-10-31T03:00', '2027-10-31T02:00Z'],
    ['a skipped time west of UTC', 'America/Los_Angeles', '2027-03-14T02:30', '2027-03-14T10:30Z'],
    ['a fractional offset', 'Asia/Kathmandu', '2027-02-01T09:00', '2027-02-01T03:15Z'],
    ['the largest offset', 'Pacific/Kiritimati', '2027-02-01T09:00', '2027-01-31T19:00Z'],
  ])('resolves %s', (_title, timeZoneName, wallTime, expectedInstant) => {
    expect(toInstant(wallTime, createTimeZone(timeZoneName))).toBe(Date.parse(expectedInstant));
  });
});

test('a day whose midnight is skipped starts at 01:00', () => {
  const timeZone = createTimeZone('America/Santiago');
  expect(toWallTime(getStartOfDay('2027-09-05', timeZone), timeZone)).toBe('2027-09-05T01:00');
});

test('the day on which summer time ends has 25 hours', () => {
  const timeZone = createTimeZone('Europe/Berlin');
  const dayLength = getStartOfDay('2027-11-01', timeZone) - getStartOfDay('2027-10-31', timeZone);
  expect(dayLength).toBe(25 * HOUR_MS);
});

test.each([
  ['Pacific/Honolulu', '2027-01-31'],
  ['UTC', '2027-02-01'],
  ['Pacific/Kiritimati', '2027-02-01'],
])('today is the local date in %s', (timeZoneName, expectedDate) => {
  const now = Date.parse('2027-02-01T09:00Z');
  expect(getToday({ now, timeZone: createTimeZone(timeZoneName) })).toBe(expectedDate);
});

test.each([
  ['UTC', '2027-02-01T09:00:05.250+00:00'],
  ['Asia/Kathmandu', '2027-02-01T14:45:05.250+05:45'],
  ['America/St_Johns', '2027-02-01T05:30:05.250-03:30'],
  ['Pacific/Honolulu', '2027-01-31T23:00:05.250-10:00'],
])('a timestamp has the local reading and the offset of %s', (timeZoneName, expectedTimestamp) => {
  const instant = Date.parse('2027-02-01T09:00:05.250Z');
  expect(toTimestamp(instant, createTimeZone(timeZoneName))).toBe(expectedTimestamp);
});
