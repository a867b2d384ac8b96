import fc from 'fast-check';

const HOUR = 60;
const DAY = 24 * HOUR;

export const TIME_ZONE_NAMES = [
  'UTC',
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Kathmandu',
  'Pacific/Honolulu',
  'Pacific/Kiritimati',
] as const;

/** What a step's `offsetMinutes` counts from. Only `clockChange` can move the clock back. */
export type TimeAnchor = 'now' | 'dueTime' | 'dueDayStart' | 'latestRecord' | 'clockChange';

export interface TimeStep {
  anchor: TimeAnchor;
  offsetMinutes: number;
}

const ACTION_WEIGHTS = {
  openApp: 6,
  recordDueEvent: 6,
  recordNewPatch: 8,
  recordPatchOff: 8,
  recordUnknownDetachment: 2,
  confirmSchedule: 4,
  skipPeriod: 8,
  undoSkip: 10,
  undoLatestRecord: 4,
  adjustCycleDay: 4,
  setNextMode: 2,
  setReminderTime: 2,
  setLeadMinutes: 1,
  toggleReminders: 1,
  setPatchInventory: 1,
  snoozeEvent: 1,
  saveDayEntry: 3,
  clearDayEntry: 1,
  travel: 4,
  restartApp: 1,
};

export type ActionName = keyof typeof ACTION_WEIGHTS;

export interface Step {
  time: TimeStep;
  action: ActionName;
  /** Selects among the options that the action has in the current state. */
  choice: number;
  /** The time that a record claims; null for "Just now". */
  backdate: TimeStep | null;
  failsWrites: boolean;
}

export interface Sequence {
  timeZoneName: string;
  /** Minutes after 2027-01-01T00:00Z. */
  installMinute: number;
  cycleDay: number;
  mode: '21/7' | '28/0';
  reminderChoice: number;
  answerChoice: number;
  steps: Step[];
}

function createTimeStep(anchor: TimeAnchor, offsetMinutes: fc.Arbitrary<number>) {
  return fc.record({ anchor: fc.constant(anchor), offsetMinutes }, { noNullPrototype: true });
}

/** One minute before, at and one minute after each of `limitHours`. */
function createLimitOffsets(...limitHours: number[]): fc.Arbitrary<number> {
  return fc.constantFrom(
    ...limitHours.flatMap((hours) => [0, -1, 1].map((minutes) => hours * HOUR + minutes)),
  );
}

const createRange = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
const choice = createRange(0, 839);

const limitTime = fc.oneof(
  createTimeStep('dueTime', createLimitOffsets(0, -24, 24, 48)),
  createTimeStep('dueDayStart', createLimitOffsets(0, -24, 24)),
  createTimeStep('latestRecord', createLimitOffsets(24, 168, 216)),
);

const anyTime = fc.oneof(
  { weight: 14, arbitrary: createTimeStep('now', createRange(0, 2 * HOUR)) },
  { weight: 6, arbitrary: createTimeStep('now', createRange(0, 2 * DAY)) },
  { weight: 4, arbitrary: createTimeStep('now', createRange(0, 12 * DAY)) },
  { weight: 1, arbitrary: createTimeStep('now', createRange(0, 150 * DAY)) },
  { weight: 1, arbitrary: createTimeStep('clockChange', createRange(-3 * DAY, 0)) },
  { weight: 14, arbitrary: limitTime },
);

const shortTime = fc.oneof(
  { weight: 6, arbitrary: createTimeStep('now', createRange(0, 2 * HOUR)) },
  { weight: 2, arbitrary: createTimeStep('now', createRange(0, 2 * DAY)) },
  { weight: 3, arbitrary: createTimeStep('dueTime', createRange(-DAY - HOUR, 2 * HOUR)) },
);

const anyAction = fc.oneof(
  ...Object.entries(ACTION_WEIGHTS).map(([name, weight]) => ({
    weight,
    arbitrary: fc.constant(name as ActionName),
  })),
);

const scheduleAction = fc.constantFrom<ActionName[]>(
  'recordNewPatch',
  'recordNewPatch',
  'recordPatchOff',
  'recordPatchOff',
  'recordUnknownDetachment',
  'skipPeriod',
  'undoSkip',
  'adjustCycleDay',
  'travel',
);

function createStep(
  time: fc.Arbitrary<TimeStep>,
  action: fc.Arbitrary<ActionName>,
): fc.Arbitrary<Step> {
  const backdate = fc.oneof(
    { weight: 4, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: limitTime },
    { weight: 1, arbitrary: createTimeStep('latestRecord', createRange(0, 9 * DAY)) },
  );
  const failsWrites = createRange(0, 19).map((value) => value === 19);
  return fc.record({ time, action, choice, backdate, failsWrites });
}

const randomStep = createStep(anyTime, anyAction);
/** Changes to the schedule in quick succession, which is where the rules interact. */
const denseStep = createStep(shortTime, scheduleAction);

const compliantStep: fc.Arbitrary<Step> = fc.record({
  time: createTimeStep('dueTime', createRange(0, HOUR)),
  action: fc.constant('recordDueEvent'),
  choice,
  backdate: fc.constant(null),
  failsWrites: fc.constant(false),
});

/** `compliantWeight` out of 10 steps record the next event on time. */
function createSteps(compliantWeight: number, otherStep: fc.Arbitrary<Step>): fc.Arbitrary<Step[]> {
  const step = fc.oneof(
    { weight: compliantWeight, arbitrary: compliantStep },
    { weight: 10 - compliantWeight, arbitrary: otherStep },
  );
  return fc.array(step, { maxLength: 70, size: 'max' });
}

export const sequenceArbitrary: fc.Arbitrary<Sequence> = fc.noBias(
  fc.record({
    timeZoneName: fc.constantFrom(...TIME_ZONE_NAMES),
    installMinute: createRange(0, 365 * DAY),
    cycleDay: fc.oneof(fc.constant(1), createRange(1, 28)),
    mode: fc.constantFrom('21/7', '21/7', '21/7', '28/0'),
    reminderChoice: choice,
    answerChoice: choice,
    steps: fc.oneof(
      createSteps(7, randomStep),
      createSteps(4, randomStep),
      createSteps(1, randomStep),
      createSteps(5, denseStep),
      createSteps(2, denseStep),
    ),
  }),
);

export function selectOption<Option>(options: readonly Option[], choiceIndex: number): Option {
  const option = options[choiceIndex % options.length];
  if (option === undefined) {
    throw new RangeError('Expected options to have at least one element.');
  }
  return option;
}

export function selectReminderTime(choiceIndex: number): string {
  return selectOption(['09:00', '00:00', '00:20', '02:30', '12:00', '20:00', '23:59'], choiceIndex);
}
