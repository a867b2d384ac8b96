import type { RecordFlow, TodaySheet } from '../useRecordFlow';
import { AdjustSheet } from './AdjustSheet';
import { NewPatchSheet } from './NewPatchSheet';
import { PatchOffSheet } from './PatchOffSheet';
import { ScheduleQuestionSheet } from './ScheduleQuestionSheet';
import { SiteSheet } from './SiteSheet';
import { PlannedSkipSheet, UndoSkipSheet } from './SkipSheets';

interface TodaySheetsProps {
  sheet: TodaySheet;
  flow: RecordFlow;
}

export function TodaySheets({ sheet, flow }: TodaySheetsProps) {
  const closeSheet = () => {
    flow.setSheet(null);
  };
  if (sheet.question) {
    return <ScheduleQuestionSheet sheet={sheet} flow={flow} onClose={closeSheet} />;
  }
  switch (sheet.name) {
    case 'newPatch':
    case 'skipWithPatch':
      return (
        <NewPatchSheet
          isSkip={sheet.name === 'skipWithPatch'}
          onReportDetachment={() => {
            flow.openSheet('cameOff');
          }}
          onClose={closeSheet}
        />
      );
    case 'removal':
    case 'cameOff':
      return <PatchOffSheet cameOff={sheet.name === 'cameOff'} onClose={closeSheet} />;
    case 'plannedSkip':
      return <PlannedSkipSheet onClose={closeSheet} />;
    case 'undoSkip':
      return <UndoSkipSheet onClose={closeSheet} />;
    case 'adjust':
      return <AdjustSheet onClose={closeSheet} />;
    case 'site':
      return <SiteSheet onClose={closeSheet} />;
  }
}
