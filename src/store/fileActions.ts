import { getDatePart, getToday, toTimestamp } from '@domain/time';
import type { OutputFile, Services } from '@services/types';
import type { AppStateStore } from './appState';
import { exportCsv, type CsvOptions } from './csvExport';
import type { DataController } from './dataController';
import { readDataExport, serializeDataExport, type DataExport } from './dataExport';
import type { LockController } from './lockController';
import { readRawState } from './persistence';
import { mergeSettings } from './settingsActions';

/** Each export resolves with false when the user cancels the save dialog. */
export function createFileActions(
  { clock, fileDialogs, logger, storage }: Services,
  store: AppStateStore,
  controller: DataController,
  lock: LockController,
) {
  const saveFile = (file: OutputFile) => lock.runSystemDialog(() => fileDialogs.saveFile(file));

  return {
    exportData: async (): Promise<boolean> => {
      const { now, timeZone } = clock.getTime();
      const exportedAt = toTimestamp(now, timeZone);
      const data = mergeSettings(store.getState().data, { lastExportedAt: exportedAt });
      const isSaved = await saveFile({
        name: `sennight-${getDatePart(exportedAt)}.json`,
        mimeType: 'application/json',
        text: serializeDataExport({ exportedAt, data }),
      });
      if (isSaved) {
        // The file exists even if its date cannot be stored, so that failure is only logged.
        await controller
          .commit((currentData) => mergeSettings(currentData, { lastExportedAt: exportedAt }))
          .catch((error: unknown) => {
            logger.logError('saveLastExportedAt', error);
          });
      }
      return isSaved;
    },

    exportSpreadsheet(options: CsvOptions): Promise<boolean> {
      const today = getToday(clock.getTime());
      const text = exportCsv(store.getState().data, options, today);
      return saveFile({ name: `sennight-${today}.csv`, mimeType: 'text/csv', text });
    },

    exportRawData: async (): Promise<boolean> => {
      const name = `sennight-stored-text-${getToday(clock.getTime())}.txt`;
      return saveFile({ name, mimeType: 'text/plain', text: await readRawState(storage) });
    },

    /** Resolves with null when the user cancels the dialog. Changes no data. */
    async pickDataExport(): Promise<DataExport | null> {
      const file = await lock.runSystemDialog(fileDialogs.pickFile);
      return file && readDataExport(file);
    },
  };
}
