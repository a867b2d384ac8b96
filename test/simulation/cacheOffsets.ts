import { HOUR_MS } from '@domain/dates';
import type { TimeZone } from '@domain/time';
import type { FakeClock } from '@test/fakes/FakeClock';

function createCachedTimeZone({ getOffset }: TimeZone): TimeZone {
  const offsetsByHour = new Map<number, number>();
  return {
    getOffset(instant) {
      const hourIndex = Math.floor(instant / HOUR_MS);
      const offset = offsetsByHour.get(hourIndex) ?? getOffset(instant);
      offsetsByHour.set(hourIndex, offset);
      return offset;
    },
  };
}

/** `Intl` dominates the run time. The simulated zones change their offset on full UTC hours only. */
export function cacheOffsets(clock: FakeClock): void {
  const { getTime } = clock;
  const cachedTimeZones = new Map<TimeZone, TimeZone>();
  clock.getTime = () => {
    const { now, timeZone } = getTime();
    const cachedTimeZone = cachedTimeZones.get(timeZone) ?? createCachedTimeZone(timeZone);
    cachedTimeZones.set(timeZone, cachedTimeZone);
    return { now, timeZone: cachedTimeZone };
  };
}
