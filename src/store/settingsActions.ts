import { addPatchBox, createPatchInventory } from '@domain/patchInventory';
import { setModes, setReminderTime } from '@domain/schedule';
import type { AppData, CycleMode, Settings } from '@domain/schemas';
import { getToday, type TimeOfDay } from '@domain/time';
import { applyScheduleChange } from '@domain/undoSnapshot';
import { defaultMessages } from '@i18n/notifications';
import type { DataController } from './dataController';

/** The settings that change nothing else in the data. */
export type IndependentSettings = Omit<
  Settings,
  'mode' | 'pendingModeChange' | 'reminderTime' | 'messages' | 'onboarded' | 'patchInventory'
>;

export function mergeSettings(data: AppData, changes: Partial<Settings>): AppData {
  return { ...data, settings: { ...data.settings, ...changes } };
}

export function createSettingsActions({ commit }: DataController) {
  return {
    updateSettings: (changes: Partial<IndependentSettings>) =>
      commit((data) => mergeSettings(data, changes)),

    /** Choosing the active cycle's mode cancels a pending change. */
    setNextMode: (mode: CycleMode) =>
      commit((data) =>
        applyScheduleChange(data, {
          ...data,
          settings: setModes(data.settings, data.settings.mode, mode),
        }),
      ),

    setReminderTime: (reminderTime: TimeOfDay) =>
      commit((data, context) => ({
        ...data,
        ...setReminderTime(data, reminderTime, getToday(context)),
      })),

    setMessages({ apply, change, remove }: Settings['messages']) {
      const messages = {
        apply: apply.trim() || defaultMessages.apply,
        change: change.trim() || defaultMessages.change,
        remove: remove.trim() || defaultMessages.remove,
      };
      return commit((data) => mergeSettings(data, { messages }));
    },

    /** A null `count` switches the inventory off. */
    setPatchInventoryCount: (count: number | null) =>
      commit((data, context) =>
        mergeSettings(data, {
          patchInventory: count === null ? null : createPatchInventory(data.events, count, context),
        }),
      ),

    addPatchBox: () =>
      commit((data) => {
        const { patchInventory } = data.settings;
        return mergeSettings(data, {
          patchInventory: patchInventory && addPatchBox(data.events, patchInventory),
        });
      }),
  };
}
