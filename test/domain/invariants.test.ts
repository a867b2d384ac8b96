import { findInvariantViolation, type InvariantViolation } from '@domain/invariants';
import type { AppData, Cycle } from '@domain/schemas';
import { parseDataExport } from '@store/dataExport';
import { DEFAULT_DATA } from '@store/defaultData';
import { readFixture } from '../store/storeFixtures';

const { data } = parseDataExport(readFixture('exportV1.json'));
const { cycles, events, dayEntries, settings } = data;

function changeCycle(cycleIndex: number, changes: Partial<Cycle>): Partial<AppData> {
  return {
    cycles: cycles.map((cycle, index) => (index === cycleIndex ? { ...cycle, ...changes } : cycle)),
  };
}

// prettier-ignore
test.each<[string, Partial<AppData>, InvariantViolation | null]>([
  ['a valid history', {}, null],
  ['the data of a first launch', DEFAULT_DATA, null],
  ['cycles that share a day', changeCycle(0, { endDate: '2027-02-22' }), 'cycleOverlap'],
  ['cycles in reverse order', { cycles: cycles.toReversed() }, 'cycleOverlap'],
  ['a cycle that ends before it starts', changeCycle(2, { endDate: '2027-03-04' }), 'cycleOverlap'],
  ['a day between two cycles', changeCycle(0, { endDate: '2027-02-20' }), 'cycleGap'],
  ['two active cycles', changeCycle(1, { status: 'active' }), 'activeCycle'],
  ['no active cycle', changeCycle(2, { status: 'done' }), 'activeCycle'],
  ['an active cycle of 29 days', changeCycle(2, { endDate: '2027-04-02' }), 'activeCycle'],
  ['cycles without onboarding', { settings: { ...settings, onboarded: false } }, 'activeCycle'],
  ['an event of an unknown cycle', changeCycle(0, { id: 'other' }), 'eventCycle'],
  ['a repeated event', { events: [...events, ...events.slice(-1)] }, 'eventCycle'],
  ['done events in reverse order', { events: events.toReversed() }, 'eventOrder'],
  ['cycles without events', { events: [] }, 'missingEvents'],
  ['entries in reverse order', { dayEntries: dayEntries.toReversed() }, 'dayEntryOrder'],
  ['an invalid undo snapshot', { undoSnapshot: { cycles, events: [], mode: '21/7', pendingModeChange: null } }, 'missingEvents'],
])('classifies %s', (_title, changes, expectedViolation) => {
  expect(findInvariantViolation({ ...data, ...changes })).toBe(expectedViolation);
});
