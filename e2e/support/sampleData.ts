import type { AppData } from '@domain/schemas';
import { createSampleHistory } from '../../dev/sampleHistory';

/** Day 9 of the sample history's active cycle. */
export const SAMPLE_TIME = '2027-02-09T12:00';

export function createSampleData(yearCount: number): AppData {
  const time = { now: Date.parse(`${SAMPLE_TIME}Z`), timeZone: { getOffset: () => 0 } };
  return createSampleHistory({ dayCount: Math.round(yearCount * 365.25), time });
}
