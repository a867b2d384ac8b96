import { setCurrentSite } from '@domain/applicationSites';
import type { LocalDate } from '@domain/dates';
import { setDayEntry, type DayEntryValues } from '@domain/dayEntries';
import type { ApplicationSite } from '@domain/schemas';
import type { DataController } from './dataController';

export function createEntryActions({ commit }: DataController) {
  return {
    saveDayEntry: (date: LocalDate, values: DayEntryValues) =>
      commit((data, context) => ({
        ...data,
        dayEntries: setDayEntry(data.dayEntries, date, values, context),
      })),

    setApplicationSite: (site: ApplicationSite) =>
      commit((data) => ({ ...data, events: setCurrentSite(data.events, site) })),
  };
}
