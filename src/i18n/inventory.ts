import type { LocalDate } from '@domain/dates';
import { MAX_PATCH_INVENTORY_COUNT } from '@domain/limits';
import {
  PATCHES_PER_BOX,
  REFILL_NOTICE_DAYS,
  type InventoryForecast,
} from '@domain/patchInventory';
import { formatCount, formatDate } from './format';

export const inventoryText = {
  title: 'Patches left',
  notCounted: 'Not counting',
  introduction: `Tell Sennight how many patches you have. It counts down with each new one, and reminds you ${REFILL_NOTICE_DAYS} days before you run out.`,
  fieldLabel: 'Unused patches',
  fieldHint: 'Don’t count the one you are wearing.',
  invalidCount: `Enter a whole number from 0 to ${MAX_PATCH_INVENTORY_COUNT}.`,
  addBox: 'Add a box',
  addFullBox: `Add a box of ${PATCHES_PER_BOX}`,
  boxAdded: `${PATCHES_PER_BOX} patches added`,
  stopCounting: 'Stop counting',
  formatCountLeft: (count: number) =>
    count === 0 ? 'No patches left' : `${formatCount(count, 'patch', 'patches')} left`,
  formatRunOut: (date: LocalDate) => `None for ${formatDate(date, 'short')}`,
  formatForecast({ runOutDate, refillDate }: InventoryForecast, today: LocalDate): string {
    const advice =
      refillDate <= today
        ? 'Time to order more.'
        : `Order more by ${formatDate(refillDate, 'short')}.`;
    return `You’ll have none for ${formatDate(runOutDate, 'short')}.\n${advice}`;
  },
};
