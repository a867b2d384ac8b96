import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { IconButton } from '@components/ui/IconButton';
import { ScalingPressable } from '@components/ui/ScalingPressable';
import { SlideTransition } from '@components/ui/SlideTransition';
import { SwipeArea } from '@components/ui/SwipeArea';
import { buildCycleDays, type History } from '@domain/calendar';
import type { CyclePosition } from '@domain/cycles';
import type { LocalDate } from '@domain/dates';
import { formatDate } from '@i18n/format';
import { phaseLabel } from '@i18n/labels';
import { todayText } from '@i18n/today';
import type { ColorName } from '@theme/colors';
import { layout } from '@theme/layout';
import { spacing } from '@theme/metrics';
import { DayRing } from './DayRing';

const LARGE_RING_SIZE = 180;
/** Keeps a two-digit day clear of the ring at every size. */
const DAY_FONT_RATIO = 0.175;

interface DayBrowserProps {
  history: History;
  date: LocalDate;
  position: CyclePosition;
  today: LocalDate;
  ringSize: number;
  alertColor: ColorName;
  canMove: (step: 1 | -1) => boolean;
  onMove: (step: 1 | -1) => void;
  onOpenDay: () => void;
}

export function DayBrowser({
  history,
  date,
  position,
  today,
  ringSize,
  alertColor,
  canMove,
  onMove,
  onOpenDay,
}: DayBrowserProps) {
  const { cycle, cycleDay, phase } = position;
  const dayLabel = todayText.formatCycleDay(cycleDay);
  const lengthLabel = todayText.formatCycleLength(cycleDay);
  const fontSize = Math.round(ringSize * DAY_FONT_RATIO);
  const isLarge = ringSize >= LARGE_RING_SIZE;
  const renderArrow = (step: 1 | -1) => (
    <IconButton
      icon={step === 1 ? ChevronRight : ChevronLeft}
      label={step === 1 ? todayText.nextDay : todayText.previousDay}
      isDisabled={!canMove(step)}
      onPress={() => {
        onMove(step);
      }}
    />
  );
  return (
    <SwipeArea testID="day-browser" onSwipe={onMove} style={styles.browser}>
      {renderArrow(-1)}
      <ScalingPressable
        aria-label={`${dayLabel} ${lengthLabel}, ${phaseLabel[phase]}, ${formatDate(date, 'long')}`}
        onPress={onOpenDay}
        style={[layout.centered, { width: ringSize, height: ringSize }]}
      >
        <DayRing
          days={buildCycleDays(history, cycle)}
          selectedDay={cycleDay}
          size={ringSize}
          today={today}
          alertColor={alertColor}
        />
        <SlideTransition position={date} style={layout.centered}>
          <AppText
            variant="display"
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize + spacing.sm }}
          >
            {dayLabel}
          </AppText>
          <AppText
            variant={isLarge ? 'body' : 'caption'}
            color="textSecondary"
            allowFontScaling={false}
          >
            {lengthLabel}
          </AppText>
          <AppText
            variant={isLarge ? 'captionStrong' : 'small'}
            color="primary"
            isConstrained
            style={styles.phase}
          >
            {phaseLabel[phase]}
          </AppText>
        </SlideTransition>
      </ScalingPressable>
      {renderArrow(1)}
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  browser: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  phase: { marginTop: 3 },
});
