import type { TimeZone } from '@domain/time';
import type { Clock } from './types';

/** Creates the converter for the IANA zone `name`, or for the system's zone when it is omitted. */
export function createTimeZone(name?: string): TimeZone {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone: name,
    hourCycle: 'h23',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
  });
  return {
    getOffset(instant) {
      const fields = formatter.format(instant).split(/\D+/).map(Number);
      const [month = NaN, day, year = NaN, hour, minute, second] = fields;
      const localReading = Date.UTC(year, month - 1, day, hour, minute, second);
      return localReading - Math.floor(instant / 1000) * 1000;
    },
  };
}

/**
 * On Hermes, `Date` keeps the UTC offset from process start. A newly constructed
 * `Intl.DateTimeFormat` reads the current zone, so `refreshTimeZone` constructs one.
 */
export function createSystemClock(): Clock {
  let timeZone = createTimeZone();
  return {
    getTime: () => ({ now: Date.now(), timeZone }),
    refreshTimeZone() {
      timeZone = createTimeZone();
    },
  };
}
