import type { TimeZone } from '@domain/time';
import type { Clock } from './types';

/** The `en-US` short weekday names, indexed as by `Date.prototype.getUTCDay`. */
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/**
 * Hermes does not guarantee `hourCycle`: Android can format midnight as 24, and iOS can apply the
 * device's 12-hour setting.
 */
function normalizeHour(hour: number, formattedTime: string): number {
  if (/pm/i.test(formattedTime)) {
    return (hour % 12) + 12;
  }
  return hour % (/am/i.test(formattedTime) ? 12 : 24);
}

/** Creates the converter for the IANA zone `name`, or for the system's zone when it is omitted. */
export function createTimeZone(name?: string): TimeZone {
  // Unlike a numeric date, the weekday depends on neither the calendar nor the order of fields.
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone: name,
    hourCycle: 'h23',
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
  });
  return {
    getOffset(instant) {
      const formattedTime = formatter.format(instant);
      const [hour = NaN, minute, second] = formattedTime.match(/\d+/g)?.map(Number) ?? [];
      const weekday = WEEKDAY_NAMES.findIndex((weekdayName) => formattedTime.includes(weekdayName));
      const localReading = new Date(instant);
      // The local date is the UTC date plus -1, 0 or 1 days.
      const dayDifference = ((weekday - localReading.getUTCDay() + 8) % 7) - 1;
      localReading.setUTCDate(localReading.getUTCDate() + dayDifference);
      localReading.setUTCHours(normalizeHour(hour, formattedTime), minute, second);
      return localReading.getTime() - Math.trunc(instant);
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
