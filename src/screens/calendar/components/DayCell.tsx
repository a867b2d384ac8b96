import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import type { CalendarDay } from '@domain/calendar';
import type { LocalDate } from '@domain/dates';
import { useTheme } from '@hooks/useTheme';
import { describeDay } from '@i18n/dayEntry';
import type { ColorName } from '@theme/colors';
import { layout } from '@theme/layout';
import { radii, sizes } from '@theme/metrics';
import { getDayMarks, type DayMark } from './dayMarks';
import { MarkShape } from './MarkShape';

const SHAPE_SIZE = 37;
const SURROUNDING_MARKS: DayMark[] = ['patchFreeDay', 'expectedPeriod', 'removal', 'newPatch'];
const SMALL_MARKS: DayMark[] = ['problem', 'flow', 'otherEntry', 'note'];

function getNumberColor(marks: DayMark[]): ColorName {
  if (marks.includes('newPatch')) {
    return 'onPrimary';
  }
  if (marks.includes('removal')) {
    return 'primary';
  }
  return marks.includes('expectedPeriod') ? 'flow' : 'textPrimary';
}

interface DayCellProps {
  day: CalendarDay;
  today: LocalDate;
  /** Whether the band of patch days starts or ends in this cell. */
  startsBand: boolean;
  endsBand: boolean;
  onPress: (day: CalendarDay) => void;
}

export function DayCell({ day, today, startsBand, endsBand, onPress }: DayCellProps) {
  const { colors } = useTheme();
  const marks = getDayMarks(day, today);
  const isToday = day.date === today;
  const shapes = SURROUNDING_MARKS.filter((mark) => marks.includes(mark));
  // The plain ring of a patch-free day would only blur another shape on that day.
  const visibleShapes =
    shapes.length > 1 ? shapes.filter((mark) => mark !== 'patchFreeDay') : shapes;
  const smallMarks = SMALL_MARKS.filter((mark) => marks.includes(mark));
  const isEmphasized = isToday || marks.includes('newPatch') || marks.includes('removal');
  return (
    <Pressable
      role="button"
      aria-label={describeDay(day, today)}
      onPress={() => {
        onPress(day);
      }}
      style={({ pressed }) => [
        styles.cell,
        layout.centered,
        marks.includes('patchDay') && { backgroundColor: colors.primaryContainer },
        startsBand && styles.bandStart,
        endsBand && styles.bandEnd,
        pressed && styles.pressed,
      ]}
    >
      {visibleShapes.map((mark) => (
        <View key={mark} style={styles.layer}>
          <MarkShape mark={mark} size={SHAPE_SIZE} />
        </View>
      ))}
      {isToday && (
        <View style={[styles.layer, styles.today, { borderColor: colors.textPrimary }]} />
      )}
      <AppText
        variant={isEmphasized ? 'bodyStrong' : 'body'}
        color={getNumberColor(marks)}
        isConstrained
      >
        {Number(day.date.slice(8))}
      </AppText>
      <View style={[styles.smallMarks, layout.centered]}>
        {smallMarks.map((mark) => (
          <MarkShape
            key={mark}
            mark={mark}
            size={SHAPE_SIZE}
            color={marks.includes('newPatch') ? 'onPrimary' : undefined}
          />
        ))}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, height: 46 },
  bandStart: { borderTopLeftRadius: radii.control, borderBottomLeftRadius: radii.control },
  bandEnd: { borderTopRightRadius: radii.control, borderBottomRightRadius: radii.control },
  pressed: { opacity: 0.6 },
  layer: { position: 'absolute' },
  today: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderWidth: 2,
    borderRadius: radii.control,
  },
  smallMarks: { position: 'absolute', bottom: 6.5, flexDirection: 'row', gap: 2, height: 9 },
});
