import assert from 'node:assert/strict';
import { loadState } from '@store/persistence';
import { toDayNumber } from './dayNumbers';
import type { Simulation } from './Simulation';
import { needsBackupContraception } from './wearModel';

export function checkProtection({ summary, wearState, history, now }: Simulation): void {
  if (!summary || !needsBackupContraception(wearState, now)) {
    return;
  }
  assert.notEqual(summary.status.level, 'protected', 'The model needs backup contraception.');
  // With the clock set back, the model can know of a lapse that is still ahead of the clock.
  if (history.facts.every(({ time }) => time <= now.time)) {
    assert.equal(summary.status.level, 'reduced', 'The status withholds the backup advice.');
  }
}

export function checkCycles({ data: { cycles }, summary, now }: Simulation): void {
  for (const [index, cycle] of cycles.entries()) {
    const startDay = toDayNumber(cycle.startDate);
    const endDay = cycle.endDate ? toDayNumber(cycle.endDate) : startDay + 27;
    const nextCycle = cycles[index + 1];
    assert.equal(cycle.status, nextCycle ? 'done' : 'active');
    assert.ok(startDay <= endDay, `The cycle from ${cycle.startDate} has no days.`);
    if (nextCycle) {
      assert.equal(toDayNumber(nextCycle.startDate), endDay + 1, 'Cycles overlap or leave a gap.');
    } else if (summary) {
      assert.ok(now.day >= startDay - 1 && now.day <= endDay, 'The active cycle excludes today.');
    }
  }
}

export function checkDayEntries({ data, dayEntries }: Simulation): void {
  const storedEntries = data.dayEntries.map(
    ({ date, wellbeing, flow, note }) => [date, { wellbeing, flow, note }] as const,
  );
  assert.equal(storedEntries.length, dayEntries.size);
  assert.deepEqual(new Map(storedEntries), dayEntries);
}

/** After a failed write, storage can lack a rollover, but must still be readable. */
export async function checkReload(simulation: Simulation, hasWriteFailed: boolean): Promise<void> {
  const storedData = await loadState(simulation.services.storage);
  if (!hasWriteFailed) {
    assert.deepEqual(storedData, simulation.data);
  }
}
