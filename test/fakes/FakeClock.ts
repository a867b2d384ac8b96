import {
  toInstant,
  type Instant,
  type TimeContext,
  type TimeZone,
  type WallTime,
} from '@domain/time';
import { createTimeZone } from '@services/systemClock';
import type { Clock } from '@services/types';

export class FakeClock implements Clock {
  now: Instant = 0;
  private systemTimeZone: TimeZone;
  private cachedTimeZone: TimeZone;

  constructor(wallTime: WallTime, timeZoneName = 'UTC') {
    this.systemTimeZone = createTimeZone(timeZoneName);
    this.cachedTimeZone = this.systemTimeZone;
    this.setWallTime(wallTime);
  }

  getTime = (): TimeContext => ({ now: this.now, timeZone: this.cachedTimeZone });

  refreshTimeZone = (): void => {
    this.cachedTimeZone = this.systemTimeZone;
  };

  toInstant(wallTime: WallTime): Instant {
    return toInstant(wallTime, this.systemTimeZone);
  }

  setWallTime(wallTime: WallTime): void {
    this.now = this.toInstant(wallTime);
  }

  /** As on Hermes, the app sees the new zone only after `refreshTimeZone`. */
  setTimeZone(timeZoneName: string): void {
    this.systemTimeZone = createTimeZone(timeZoneName);
  }
}
