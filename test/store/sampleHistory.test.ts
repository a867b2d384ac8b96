import { countCharacters } from '@domain/text';
import { SCHEMA_VERSION } from '@domain/schemas';
import { getTodaySummary } from '@domain/todaySummary';
import { parseAppData } from '@store/dataValidation';
import { FakeClock } from '@test/fakes/FakeClock';
import { createSampleHistory } from '../../dev/sampleHistory';

describe.each([
  [9, '2027-02-09T00:00', 'UTC'],
  [130, '2027-03-28T12:00', 'Europe/Berlin'],
  [365, '2027-11-07T23:59', 'America/Los_Angeles'],
  [3652, '2027-06-15T08:00', 'Pacific/Kiritimati'],
])('a sample history of %i days at %s in %s', (dayCount, wallTime, timeZoneName) => {
  const time = new FakeClock(wallTime, timeZoneName).getTime();
  const data = createSampleHistory({ dayCount, time });

  test('passes validation', () => {
    expect(parseAppData(SCHEMA_VERSION, data)).toEqual(data);
  });

  test('ends protected on day 9', () => {
    expect(getTodaySummary(data, time)).toMatchObject({
      cycleDay: 9,
      status: { level: 'protected' },
    });
  });

  test('has an entry count within half a cycle of dayCount', () => {
    expect(Math.abs(data.dayEntries.length - dayCount)).toBeLessThanOrEqual(14);
  });

  test('has notes of 40 characters', () => {
    const noteLengths = new Set(data.dayEntries.map(({ note }) => countCharacters(note)));
    expect([...noteLengths]).toEqual([40]);
  });
});

describe('the sample history', () => {
  const time = new FakeClock('2027-06-15T12:00').getTime();

  test('is deterministic', () => {
    expect(createSampleHistory({ dayCount: 200, time })).toEqual(
      createSampleHistory({ dayCount: 200, time }),
    );
  });

  test.each([130, 365])('of %i days has every incident in its latest six cycles', (dayCount) => {
    const { cycles, events } = createSampleHistory({ dayCount, time });
    const latestCycles = cycles.slice(-6);
    const latestEvents = events.filter(({ cycleId }) =>
      latestCycles.some(({ id }) => id === cycleId),
    );
    expect(latestCycles).toContainEqual(expect.objectContaining({ skippedPeriod: true }));
    for (const fields of [
      { type: 'change', late: true },
      { type: 'detach' },
      { type: 'replace' },
      { isMissed: true },
      { isAfterLapse: true },
    ]) {
      expect(latestEvents).toContainEqual(expect.objectContaining(fields));
    }
  });
});
