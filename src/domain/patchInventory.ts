import { addDays, getLaterDate, type LocalDate } from './dates';
import { getDoneTime, getDueDate, isDoneNewPatch, isNewPatch } from './events';
import { findDetachment } from './patchState';
import { getUpcomingEvents, type Schedule } from './schedule';
import type { PatchEvent, Settings } from './schemas';
import { toTimestamp, type TimeContext } from './time';

export const PATCHES_PER_BOX = 3;
export const REFILL_NOTICE_DAYS = 14;
const MIN_PATCHES_PER_CYCLE = 3;

type PatchInventory = NonNullable<Settings['patchInventory']>;

export interface InventoryForecast {
  patchInventoryCount: number;
  /** The first date on which a patch is needed and none is left. */
  runOutDate: LocalDate;
  refillDate: LocalDate;
}

function countUsedPatches(events: PatchEvent[], { countedAt }: PatchInventory): number {
  const countedTime = Date.parse(countedAt);
  const patches = events.filter(isDoneNewPatch);
  return patches.length - 1 - patches.findLastIndex((patch) => getDoneTime(patch) < countedTime);
}

export function createPatchInventory(
  events: PatchEvent[],
  count: number,
  time: TimeContext,
): PatchInventory {
  const latestPatch = events.findLast(isDoneNewPatch);
  // The patch that she wears is not part of `count`, even if it was recorded in this millisecond.
  const countedTime = Math.max(time.now, latestPatch ? getDoneTime(latestPatch) + 1 : time.now);
  return { count, countedAt: toTimestamp(countedTime, time.timeZone) };
}

export function addPatchBox(events: PatchEvent[], inventory: PatchInventory): PatchInventory {
  const count = Math.max(inventory.count, countUsedPatches(events, inventory)) + PATCHES_PER_BOX;
  return { ...inventory, count };
}

/** Returns null while the inventory is off. */
export function getInventoryForecast(
  schedule: Schedule,
  today: LocalDate,
): InventoryForecast | null {
  const { events, settings } = schedule;
  if (!settings.patchInventory) {
    return null;
  }
  const usedCount = countUsedPatches(events, settings.patchInventory);
  const patchInventoryCount = Math.max(0, settings.patchInventory.count - usedCount);
  const cycleCount = Math.floor(patchInventoryCount / MIN_PATCHES_PER_CYCLE) + 1;
  const neededDates = getUpcomingEvents(schedule, cycleCount)
    .filter(isNewPatch)
    .map((event) => getLaterDate(today, getDueDate(event)));
  if (findDetachment(events) && neededDates[0] !== today) {
    neededDates.unshift(today);
  }
  const runOutDate = neededDates[patchInventoryCount] ?? today;
  return { patchInventoryCount, runOutDate, refillDate: addDays(runOutDate, -REFILL_NOTICE_DAYS) };
}
