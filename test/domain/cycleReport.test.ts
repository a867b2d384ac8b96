import { buildCycleReport, getCycleTimeline } from '@domain/cycleReport';
import { getEventOutcome, isUnfulfilled } from '@domain/eventOutcome';
import { parseDataExport } from '@store/dataExport';
import { readFixture } from '../store/storeFixtures';

const TODAY = '2027-03-20';
const { data } = parseDataExport(readFixture('exportV1.json'));

describe('buildCycleReport', () => {
  const report = buildCycleReport(data, TODAY);

  test('lists the newest cycle first', () => {
    expect(report.map(({ cycle }) => cycle.startDate)).toEqual([
      '2027-03-05',
      '2027-02-22',
      '2027-02-01',
    ]);
  });

  test('counts the entries within each cycle', () => {
    expect(report.map(({ loggedDayCount }) => loggedDayCount)).toEqual([0, 1, 1]);
  });

  test('lists late and missed events as late', () => {
    expect(report.map(({ lateEvents }) => lateEvents.map(({ dueAt }) => dueAt))).toEqual([
      [],
      ['2027-03-01T09:00'],
      ['2027-02-08T09:00'],
    ]);
  });

  test('counts overdue events', () => {
    expect(report.map(({ overdueCount }) => overdueCount)).toEqual([1, 0, 0]);
  });

  test('counts detachments', () => {
    expect(report.map(({ detachmentCount }) => detachmentCount)).toEqual([0, 1, 1]);
  });
});

test.each([
  [0, ['inferred', 'detached', 'recorded', 'late', 'recorded']],
  [1, ['recorded', 'detached', 'missed']],
  [2, ['recorded', 'recorded', 'overdue', 'upcoming']],
])('the timeline of cycle %i has the outcomes %j', (cycleIndex, expectedOutcomes) => {
  const timeline = getCycleTimeline(data.events, data.cycles[cycleIndex]?.id ?? '');
  expect(timeline.map((event) => getEventOutcome(event, TODAY))).toEqual(expectedOutcomes);
});

test.each([
  ['2027-03-19', ['2027-03-01T09:00']],
  ['2027-03-20', ['2027-03-01T09:00', '2027-03-19T08:30']],
])('on %s the unfulfilled events are those due at %j', (today, expectedDueTimes) => {
  const events = data.events.filter((event) => isUnfulfilled(event, today));
  expect(events.map(({ dueAt }) => dueAt)).toEqual(expectedDueTimes);
});
