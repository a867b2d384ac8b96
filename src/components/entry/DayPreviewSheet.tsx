import Droplet from 'lucide-react-native/icons/droplet';
import Square from 'lucide-react-native/icons/square';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import { eventIcons } from '@components/cycle/eventIcons';
import { Callout } from '@components/ui/Callout';
import { ListGroup } from '@components/ui/ListGroup';
import { ListRow } from '@components/ui/ListRow';
import { Sheet } from '@components/ui/Sheet';
import type { CalendarDay } from '@domain/calendar';
import { getTimePart } from '@domain/time';
import { useTimeFormatter } from '@hooks/useTimeFormatter';
import { dayEntryText } from '@i18n/dayEntry';
import { formatDate } from '@i18n/format';
import { eventLabel } from '@i18n/labels';
import { todayText } from '@i18n/today';

interface DayPreviewSheetProps {
  day: CalendarDay;
  onClose: () => void;
}

/** The read-only view of a future day. */
export function DayPreviewSheet({
  day: { date, position, events, isExpectedPeriod },
  onClose,
}: DayPreviewSheetProps) {
  const { formatTime } = useTimeFormatter();
  const isPatchFree = position?.phase === 'patchFree';
  return (
    <Sheet
      title={formatDate(date, 'long')}
      message={position ? todayText.formatPosition(position) : dayEntryText.notProjected}
      onClose={onClose}
    >
      {position && (
        <ListGroup>
          {events.map(({ id, type, dueAt }) => (
            <ListRow
              key={id}
              icon={eventIcons[type]}
              title={eventLabel[type]}
              detail={formatTime(getTimePart(dueAt))}
            />
          ))}
          {events.length === 0 && (
            <ListRow
              icon={isPatchFree ? SquareDashed : Square}
              title={isPatchFree ? dayEntryText.patchFreeDay : dayEntryText.patchDay}
              detail={dayEntryText.nothingDue}
            />
          )}
          {isExpectedPeriod && (
            <ListRow
              icon={Droplet}
              tone="flow"
              title={dayEntryText.expectedPeriod}
              detail={dayEntryText.expectedPeriodDetail}
            />
          )}
        </ListGroup>
      )}
      <Callout message={dayEntryText.futureNote} />
    </Sheet>
  );
}
