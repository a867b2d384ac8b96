import { needsBackupContraception, replayHistory, type WearFact } from './wearModel';

const HOUR_MS = 3_600_000;

/** `hour` counts from 00:00 of `cycleDay`. */
function createMoment(cycleDay: number, hour = 9) {
  return { day: cycleDay, time: (cycleDay * 24 + hour) * HOUR_MS };
}

function createFact(type: WearFact['type'], cycleDay: number, hour?: number): WearFact {
  return { type, isRecorded: true, ...createMoment(cycleDay, hour) };
}

const week1 = [createFact('on', 1)];
const week3 = [...week1, createFact('on', 8), createFact('on', 15)];
const week4 = [...week3, createFact('off', 22)];

// prettier-ignore
test.each([
  ['216 h of wear', false, week1, createMoment(10, 9)],
  ['217 h of wear', true, week1, createMoment(10, 10)],
  ['23 h detached', false, [...week1, createFact('off', 4)], createMoment(5, 8)],
  ['24 h detached', true, [...week1, createFact('off', 4)], createMoment(5, 9)],
  ['24 h off from day 20', true, [...week3, createFact('off', 20)], createMoment(21, 9)],
  ['the end of day 29', false, week4, createMoment(29, 23)],
  ['the start of day 30', true, week4, createMoment(30, 0)],
  ['day 29 with the third patch on', false, week3, createMoment(29, 23)],
  ['day 30 with the third patch on', true, week3, createMoment(30, 0)],
  ['167 h after a late patch', true, [...week1, createFact('on', 11)], createMoment(18, 8)],
  ['168 h after a late patch', false, [...week1, createFact('on', 11)], createMoment(18, 9)],
  ['a break 4 days after a lapse', true, [...week1, createFact('on', 18), createFact('off', 22)], createMoment(26)],
])('for %s the need for backup is %s', (_title, expectedNeed, facts, now) => {
  const history = { wearStartDay: 1, backupEndTime: 0, facts, firstFactIndex: 0 };
  const state = replayHistory(history, now, (day) => day >= 21 && day <= 29);
  expect(needsBackupContraception(state, now)).toBe(expectedNeed);
});
