import assert from 'node:assert/strict';
import { toWallTime } from '@domain/time';
import { flushPromises } from '@test/support/StoreDriver';
import { checkPendingEvents, checkReminders } from './reminderChecks';
import { Simulation } from './Simulation';
import { checkCycles, checkDayEntries, checkProtection, checkReload } from './stateChecks';
import type { Sequence, Step } from './steps';
import { userActions } from './userActions';

/** Counts how often the sequences reach each state and action. */
export type Coverage = Map<string, number>;

function incrementCount(coverage: Coverage, label: string): void {
  coverage.set(label, (coverage.get(label) ?? 0) + 1);
}

async function advanceClock(simulation: Simulation, { time }: Step): Promise<void> {
  const { clock } = simulation.services;
  const targetTime = simulation.resolveTime(time);
  clock.now = time.anchor === 'clockChange' ? targetTime : Math.max(clock.now, targetTime);
  await simulation.actions.refresh();
  await flushPromises();
  simulation.observePlannedBreaks();
}

async function performAction(simulation: Simulation, step: Step): Promise<void> {
  const { summary, data } = simulation;
  if (!summary) {
    return;
  }
  try {
    await userActions[step.action](simulation, summary, step);
  } catch (error) {
    if (!step.failsWrites || !(error instanceof Error) || !error.message.startsWith('Storage')) {
      throw error;
    }
    assert.equal(simulation.data, data, 'A failed write published data.');
  }
  simulation.observePlannedBreaks();
}

async function checkState(simulation: Simulation, hasWriteFailed: boolean): Promise<void> {
  await flushPromises();
  checkProtection(simulation);
  checkCycles(simulation);
  checkPendingEvents(simulation);
  checkReminders(simulation);
  checkDayEntries(simulation);
  await checkReload(simulation, hasWriteFailed);
}

function describeStep(simulation: Simulation, step: Step): string {
  const { now, timeZone } = simulation.services.clock.getTime();
  const { cycleDay, status } = simulation.summary ?? {};
  const position = `day ${cycleDay ?? 'unknown'}, ${status?.reason ?? 'no status'}`;
  return `${toWallTime(now, timeZone)} (${position}): ${step.action} ${step.choice}`;
}

/** Rejects with the steps so far when a check fails or an offered action throws. */
export async function runSequence(sequence: Sequence, coverage: Coverage): Promise<void> {
  const simulation = new Simulation(sequence);
  const trace: string[] = [];
  try {
    await simulation.onboard(sequence);
    await checkState(simulation, false);
    for (const step of sequence.steps) {
      simulation.services.storage.failsWrites = step.failsWrites;
      await advanceClock(simulation, step);
      trace.push(describeStep(simulation, step));
      checkProtection(simulation);
      const previousData = simulation.data;
      await performAction(simulation, step);
      await checkState(simulation, step.failsWrites);

      incrementCount(coverage, 'step');
      incrementCount(coverage, simulation.summary?.status.reason ?? 'clockBehindRecords');
      if (simulation.data !== previousData) {
        incrementCount(coverage, step.action);
      }
    }
  } catch (error) {
    const { cycles, events } = simulation.data;
    const state = JSON.stringify({ cycles: cycles.slice(-3), events: events.slice(-10) });
    throw new Error([String(error), ...trace, state].join('\n'), { cause: error });
  }
  incrementCount(coverage, 'sequence');
  if (simulation.data.cycles.length >= 12) {
    incrementCount(coverage, 'twelveCycles');
  }
}
