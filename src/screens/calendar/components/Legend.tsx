import { StyleSheet, View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { useTheme } from '@hooks/useTheme';
import { calendarText } from '@i18n/calendar';
import { layout } from '@theme/layout';
import { spacing } from '@theme/metrics';
import { DAY_MARKS, type DayMark } from './dayMarks';
import { MarkShape } from './MarkShape';

const SWATCH_SIZE = 16;
const OCCASIONAL_MARKS: DayMark[] = ['problem', 'otherEntry'];
const BREAK_MARKS: DayMark[] = ['patchFreeDay', 'removal', 'expectedPeriod'];

interface LegendProps {
  /** The marks that the visible month uses. */
  visibleMarks: Set<DayMark>;
  /** Whether the current or the next mode has a patch-free week. */
  hasBreaks: boolean;
}

export function Legend({ visibleMarks, hasBreaks }: LegendProps) {
  const { colors } = useTheme();
  const isListed = (mark: DayMark) =>
    visibleMarks.has(mark) ||
    (BREAK_MARKS.includes(mark) ? hasBreaks : !OCCASIONAL_MARKS.includes(mark));
  return (
    <View style={[styles.legend, { borderColor: colors.outline }]}>
      {DAY_MARKS.filter(isListed).map((mark) => (
        <View key={mark} style={[layout.tightRow, styles.item]}>
          <View style={[styles.swatch, layout.centered]}>
            <MarkShape mark={mark} size={SWATCH_SIZE} />
          </View>
          <AppText variant="caption" color="textSecondary" style={layout.fill}>
            {calendarText.legend[mark]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: spacing.xs,
    padding: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
  item: { width: '50%' },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE },
});
