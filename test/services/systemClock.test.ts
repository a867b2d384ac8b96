import { createSystemClock, createTimeZone } from '@services/systemClock';

const HOUR_MS = 3_600_000;
const SystemDateTimeFormat = Intl.DateTimeFormat;

function overrideFormatOptions(overrides: Intl.DateTimeFormatOptions) {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new SystemDateTimeFormat(locale, { ...options, ...overrides }),
    );
}

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([
  ['UTC', '2027-02-15T00:00:00Z', 0],
  ['Europe/London', '2027-03-28T00:59:59.999Z', 0],
  ['Europe/London', '2027-03-28T01:00:00Z', 1],
  ['Asia/Kathmandu', '2027-02-15T09:00:00.500Z', 5.75],
  ['Pacific/Kiritimati', '2027-12-31T23:00:00Z', 14],
  ['Pacific/Kiritimati', '2027-02-13T12:00:00Z', 14],
  ['Pacific/Pago_Pago', '2027-01-01T01:00:00Z', -11],
  ['Pacific/Pago_Pago', '2027-02-14T01:00:00Z', -11],
])('%s at %s is %d hours from UTC', (name, timestamp, expectedHours) => {
  expect(createTimeZone(name).getOffset(Date.parse(timestamp))).toBe(expectedHours * HOUR_MS);
});

test.each<[string, Intl.DateTimeFormatOptions]>([
  ['prints midnight as 24', { hourCycle: 'h24' }],
  ['applies a 12-hour clock from 1 to 12', { hourCycle: 'h12' }],
  ['applies a 12-hour clock from 0 to 11', { hourCycle: 'h11' }],
  ['applies the Buddhist calendar', { calendar: 'buddhist' }],
  ['applies the Persian calendar', { calendar: 'persian' }],
])('keeps the offset for every hour of a week when the formatter %s', (_name, overrides) => {
  overrideFormatOptions(overrides);
  const timeZone = createTimeZone('Asia/Tokyo');
  const offsets = Array.from({ length: 7 * 24 }, (_, hour) =>
    timeZone.getOffset(Date.UTC(2027, 1, 15, hour, 30)),
  );
  expect(new Set(offsets)).toEqual(new Set([9 * HOUR_MS]));
});

test('refreshTimeZone applies a change of the system time zone', () => {
  overrideFormatOptions({ timeZone: 'UTC' });
  const clock = createSystemClock();
  overrideFormatOptions({ timeZone: 'Asia/Tokyo' });
  clock.refreshTimeZone();
  const { now, timeZone } = clock.getTime();
  expect(timeZone.getOffset(now)).toBe(9 * HOUR_MS);
});
