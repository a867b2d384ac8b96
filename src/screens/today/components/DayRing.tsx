import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { createArcPath, getPointOnCircle } from '@components/ui/arcGeometry';
import type { CalendarDay } from '@domain/calendar';
import { isPatchDay } from '@domain/calendarDay';
import type { LocalDate } from '@domain/dates';
import { isIncident } from '@domain/eventOutcome';
import { isNewPatch } from '@domain/events';
import { CYCLE_DAY_COUNT, WEEK_DAY_COUNT } from '@domain/limits';
import { useAnimatedNumber } from '@hooks/useAnimatedNumber';
import { useTheme } from '@hooks/useTheme';
import type { ColorName } from '@theme/colors';
import { durations } from '@theme/metrics';

const RADIUS = 88;
const STROKE_WIDTH = 15;
const GAP_ANGLE = 6.5;
const DAY_ANGLE = (90 - 2 * GAP_ANGLE) / (WEEK_DAY_COUNT - 1);
const WEEK_START_INDEXES = [0, 7, 14, 21];

function getDayAngle(dayIndex: number): number {
  return (
    Math.floor(dayIndex / WEEK_DAY_COUNT) * 90 + GAP_ANGLE + (dayIndex % WEEK_DAY_COUNT) * DAY_ANGLE
  );
}

interface WeekArcProps {
  startIndex: number;
  /** May be fractional during the fill animation. */
  lastIndex: number;
  color: string;
}

function WeekArc({ startIndex, lastIndex, color }: WeekArcProps) {
  const startAngle = getDayAngle(startIndex);
  // A zero-length arc would draw no line caps.
  const sweepAngle = Math.max(
    0.1,
    Math.min(lastIndex - startIndex, WEEK_DAY_COUNT - 1) * DAY_ANGLE,
  );
  return lastIndex < startIndex ? null : (
    <Path
      d={createArcPath(RADIUS, startAngle, startAngle + sweepAngle)}
      stroke={color}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
      fill="none"
    />
  );
}

function ElapsedArcs({ lastIndex }: { lastIndex: number }) {
  const { colors, isMotionReduced } = useTheme();
  const progress = useAnimatedNumber(lastIndex, {
    initialValue: -1,
    duration: durations.ringFill,
    useNativeDriver: false,
  });
  const [animatedIndex, setAnimatedIndex] = useState(isMotionReduced ? lastIndex : -1);
  useEffect(() => {
    const listenerId = progress.addListener(({ value }) => {
      setAnimatedIndex(value);
    });
    return () => {
      progress.removeListener(listenerId);
    };
  }, [progress]);
  return WEEK_START_INDEXES.map((startIndex) => (
    <WeekArc
      key={startIndex}
      startIndex={startIndex}
      lastIndex={isMotionReduced ? lastIndex : animatedIndex}
      color={colors.primary}
    />
  ));
}

interface DayMarkProps {
  day: CalendarDay;
  today: LocalDate;
  alertColor: ColorName;
}

function DayMark({ day, today, alertColor }: DayMarkProps) {
  const { colors } = useTheme();
  const markColor = day.date <= today && isPatchDay(day) ? colors.onPrimary : colors.primary;
  const square = { x: -3.75, y: -3.75, width: 7.5, height: 7.5, rx: 2 };
  if (day.events.some((event) => isIncident(event, today))) {
    return (
      <>
        <Circle r={10} fill={colors[alertColor]} stroke={colors.surface} strokeWidth={2} />
        <Path
          d="M0 -4 V0.6 M0 4 V4.1"
          stroke={colors.surface}
          strokeWidth={2.2}
          strokeLinecap="round"
        />
      </>
    );
  }
  if (day.events.some(isNewPatch)) {
    return <Rect {...square} fill={markColor} />;
  }
  if (day.events.length > 0) {
    return <Rect {...square} fill="none" stroke={markColor} strokeWidth={1.5} />;
  }
  return day.isExpectedPeriod ? (
    <Circle r={3} fill={colors.flow} />
  ) : (
    <Circle r={1.6} fill={markColor} opacity={0.5} />
  );
}

function getDayTransform(dayIndex: number): string {
  const { x, y } = getPointOnCircle(RADIUS, getDayAngle(dayIndex));
  return `translate(${x} ${y})`;
}

interface DayRingProps extends Omit<DayMarkProps, 'day'> {
  /** The days of one cycle. */
  days: CalendarDay[];
  selectedDay: number;
  size: number;
}

export function DayRing({ days, selectedDay, size, ...markProps }: DayRingProps) {
  const { colors } = useTheme();
  const ringDays = days.slice(0, CYCLE_DAY_COUNT);
  const lastPatchIndex = ringDays.findLastIndex(isPatchDay);
  const lastElapsedIndex = ringDays.findLastIndex(({ date }) => date <= markProps.today);
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="-104 -104 208 208"
      style={StyleSheet.absoluteFill}
    >
      {WEEK_START_INDEXES.map((startIndex) => (
        <G key={startIndex}>
          {lastPatchIndex < startIndex + WEEK_DAY_COUNT - 1 && (
            <WeekArc
              startIndex={startIndex}
              lastIndex={CYCLE_DAY_COUNT}
              color={colors.surfaceVariant}
            />
          )}
          <WeekArc startIndex={startIndex} lastIndex={lastPatchIndex} color={colors.primaryTrack} />
        </G>
      ))}
      <ElapsedArcs lastIndex={Math.min(lastPatchIndex, lastElapsedIndex)} />
      {ringDays.map((day, dayIndex) => (
        <G key={day.date} transform={getDayTransform(dayIndex)}>
          <DayMark day={day} {...markProps} />
        </G>
      ))}
      <G transform={getDayTransform(Math.min(selectedDay, CYCLE_DAY_COUNT) - 1)}>
        <Circle r={12.5} fill={colors.surface} stroke={colors.primary} strokeWidth={3} />
        <Circle r={4.5} fill={colors.primary} />
      </G>
    </Svg>
  );
}
