import { getDueDate, getEventKey, type PendingEvent } from '@domain/events';
import { getOverduePatchEvents } from '@domain/reconcileOverdueEvents';
import { findRecordTimeError } from '@domain/recordTime';
import { START_METHODS } from '@domain/startFirstCycle';
import type { TodaySummary } from '@domain/todaySummary';
import { toDayNumber } from './dayNumbers';
import type { Simulation } from './Simulation';
import { selectOption, type Step } from './steps';
import type { WearFact } from './wearModel';

/** Does nothing when the UI does not offer the action. Updates the model after the store. */
export type UserAction = (
  simulation: Simulation,
  summary: TodaySummary,
  step: Step,
) => Promise<void>;

/** Returns null for a time that the "when" sheet refuses. */
function selectRecordTime(simulation: Simulation, { backdate }: Pick<Step, 'backdate'>) {
  const time = simulation.services.clock.getTime();
  const doneAt = backdate ? Math.min(time.now, simulation.resolveTime(backdate)) : time.now;
  return findRecordTimeError(simulation.data, doneAt, time) ? null : doneAt;
}

async function confirmEvents(simulation: Simulation, events: PendingEvent[]): Promise<void> {
  const lastEvent = events.at(-1);
  if (!lastEvent) {
    return;
  }
  await simulation.actions.reconcileOverdueEvents(getDueDate(lastEvent));
  const earliestTime = simulation.history.facts.at(-1)?.time ?? 0;
  const facts = events.map(({ type, dueAt }): WearFact => {
    const day = toDayNumber(dueAt);
    const time = Math.max(earliestTime, simulation.getInstant(day, dueAt.slice(11)));
    return { type: type === 'remove' ? 'off' : 'on', day, time, isRecorded: false };
  });
  simulation.addFacts(...facts);
}

export async function recordPatch(
  simulation: Simulation,
  { latestPatch }: TodaySummary,
  step: Step,
  isSkip: boolean,
): Promise<void> {
  const doneAt = selectRecordTime(simulation, isSkip ? { backdate: null } : step);
  if (doneAt === null) {
    return;
  }
  const startMethod = selectOption(START_METHODS, step.choice);
  const previousData = simulation.data;
  await simulation.actions.recordNewPatch({ doneAt, isSkip, startMethod });
  // A second record with the same time is a repeated tap.
  if (simulation.data !== previousData) {
    const needsBackup = !latestPatch && startMethod === 'other';
    const moment = simulation.createMoment(doneAt);
    simulation.addFacts({ type: 'on', ...moment, isRecorded: true, needsBackup });
  }
}

/** A null `doneAt` is the answer "Not sure". */
async function recordOff(simulation: Simulation, doneAt: number | null): Promise<void> {
  await simulation.actions.recordPatchOff(doneAt);
  const latestFact = simulation.history.facts.at(-1);
  simulation.addFacts({
    type: 'off',
    ...simulation.createMoment(doneAt ?? latestFact?.time ?? simulation.now.time),
    isRecorded: true,
    isTimeUnknown: doneAt === null,
    isDetachment: simulation.summary?.patchState === 'detached',
  });
}

/** "Patch came off" first asks whether the overdue changes were done; `step.choice` answers. */
async function answerOverdueQuestion(simulation: Simulation, today: string, step: Step) {
  if (step.choice % 2 === 1) {
    await confirmEvents(simulation, getOverduePatchEvents(simulation.data.events, today));
  }
}

const recordNewPatch: UserAction = (simulation, summary, step) =>
  recordPatch(simulation, summary, step, false);

const recordPatchOff: UserAction = async (simulation, { patchState, today }, step) => {
  if (patchState === 'on') {
    await answerOverdueQuestion(simulation, today, step);
    const doneAt = selectRecordTime(simulation, step);
    if (doneAt !== null) {
      await recordOff(simulation, doneAt);
    }
  }
};

const recordUnknownDetachment: UserAction = async (simulation, { patchState, today }, step) => {
  if (patchState === 'on') {
    await answerOverdueQuestion(simulation, today, step);
    await recordOff(simulation, null);
  }
};

const confirmSchedule: UserAction = (simulation, { unconfirmedEvents }) =>
  confirmEvents(simulation, unconfirmedEvents);

/** Taps the primary button, and completes the sheet if one opens. */
const recordDueEvent: UserAction = async (simulation, summary, step) => {
  const { nextEvent, patchState, unconfirmedEvents } = summary;
  const isRemoval = nextEvent.type === 'remove';
  const outcome = await simulation.actions.recordDueEvent(getEventKey(nextEvent));
  if (outcome === 'recorded') {
    simulation.addFacts({ type: isRemoval ? 'off' : 'on', ...simulation.now, isRecorded: true });
  } else if (unconfirmedEvents.length > 0 && step.choice % 2 === 1) {
    await confirmSchedule(simulation, summary, step);
  } else if (outcome === 'needsConfirmation' || patchState === 'detached') {
    const needsNewPatch = !isRemoval || patchState !== 'on';
    await (needsNewPatch ? recordNewPatch : recordPatchOff)(simulation, summary, step);
  }
};

const undoLatestRecord: UserAction = async (simulation) => {
  if (simulation.data.undoSnapshot) {
    await simulation.actions.undoLatestRecord();
    simulation.history = simulation.historyBeforeRecord;
  }
};

export const recordActions = {
  recordDueEvent,
  recordNewPatch,
  recordPatchOff,
  recordUnknownDetachment,
  confirmSchedule,
  undoLatestRecord,
};
