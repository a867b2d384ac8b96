import type { LocalDate } from './dates';
import { setReminderTime, type Schedule } from './schedule';
import type { AppData } from './schemas';

/** Applies the result of a record, which can be undone. */
export function applyRecord(data: AppData, { cycles, events, settings }: Schedule): AppData {
  const { mode, pendingModeChange } = data.settings;
  const undoSnapshot = { cycles: data.cycles, events: data.events, mode, pendingModeChange };
  return { ...data, cycles, events, settings, undoSnapshot };
}

/** Applies any other change to the schedule, after which the latest record cannot be undone. */
export function applyScheduleChange(
  data: AppData,
  { cycles, events, settings }: Schedule,
): AppData {
  return { ...data, cycles, events, settings, undoSnapshot: null };
}

export function undoLatestRecord(data: AppData, today: LocalDate): AppData {
  if (!data.undoSnapshot) {
    return data;
  }
  const { cycles, events, ...modeSettings } = data.undoSnapshot;
  const schedule = { cycles, events, settings: { ...data.settings, ...modeSettings } };
  // The reminder time may have changed since the snapshot.
  return applyScheduleChange(data, setReminderTime(schedule, data.settings.reminderTime, today));
}
