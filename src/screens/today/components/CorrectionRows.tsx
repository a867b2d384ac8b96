import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import FastForward from 'lucide-react-native/icons/fast-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { eventIcons } from '@components/cycle/eventIcons';
import { ListGroup } from '@components/ui/ListGroup';
import { ListRow } from '@components/ui/ListRow';
import type { TodaySummary } from '@domain/todaySummary';
import { todayText } from '@i18n/today';
import type { TodaySheetName } from '../useRecordFlow';

interface CorrectionRowsProps {
  summary: TodaySummary;
  onOpenSheet: (name: TodaySheetName) => void;
}

export function CorrectionRows({
  summary: { patchState, skipMethod, canUndoSkip },
  onOpenSheet,
}: CorrectionRowsProps) {
  const rows = [
    {
      name: 'cameOff',
      isVisible: patchState === 'on',
      icon: eventIcons.detach,
      title: todayText.patchCameOff,
      detail: todayText.patchCameOffDetail,
    },
    {
      name: skipMethod === 'planned' ? 'plannedSkip' : 'skipWithPatch',
      isVisible: skipMethod !== null,
      icon: FastForward,
      title: todayText.skipPeriod,
      detail: todayText.skipPeriodDetail,
    },
    {
      name: 'undoSkip',
      isVisible: canUndoSkip,
      icon: Undo2,
      title: todayText.undoSkip,
      detail: todayText.undoSkipDetail,
    },
    {
      name: 'adjust',
      isVisible: true,
      icon: CalendarCog,
      title: todayText.adjustCycleDay,
      detail: todayText.adjustCycleDayDetail,
    },
  ] as const;
  return (
    <ListGroup>
      {rows
        .filter(({ isVisible }) => isVisible)
        .map(({ name, icon, title, detail }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="neutral"
            title={title}
            detail={detail}
            onPress={() => {
              onOpenSheet(name);
            }}
          />
        ))}
    </ListGroup>
  );
}
