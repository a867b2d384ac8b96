import { env, stdout } from 'node:process';
import fc from 'fast-check';
import { runSequence, type Coverage } from './runSequence';
import { sequenceArbitrary } from './steps';

const RUN_COUNT = Number(env.SIMULATION_RUN_COUNT ?? 100);
const SEED = Number(env.SIMULATION_SEED ?? 1);
const TIMEOUT_MS = 120_000 + RUN_COUNT * 1000;

/** A sequence that never reaches these states or actions would pass every check trivially. */
const REQUIRED_LABELS = [
  'patchOn',
  'patchFree',
  'removalOverdue',
  'eventDue',
  'changeLate',
  'detached',
  'backupPeriod',
  'changeOverdue',
  'applyOverdue',
  'wearLimitExceeded',
  'detachmentLimitExceeded',
  'detachmentTimeUnknown',
  'confirmSchedule',
  'skipPeriod',
  'undoSkip',
  'undoLatestRecord',
  'adjustCycleDay',
  'twelveCycles',
];

test(
  'random use keeps the status, cycles, reminders and day entries correct',
  async () => {
    const coverage: Coverage = new Map();
    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, (sequence) => runSequence(sequence, coverage)),
      { numRuns: RUN_COUNT, seed: SEED, includeErrorInReport: true },
    );
    if (env.SIMULATION_RUN_COUNT) {
      stdout.write(`${JSON.stringify(Object.fromEntries([...coverage].sort()), null, 2)}\n`);
    }
    expect(REQUIRED_LABELS.filter((label) => !coverage.has(label))).toEqual([]);
  },
  TIMEOUT_MS,
);
