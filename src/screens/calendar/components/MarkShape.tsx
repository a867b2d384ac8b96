import { View, type ViewStyle } from 'react-native';
import { FlowDrop } from '@components/entry/FlowDrop';
import { useTheme } from '@hooks/useTheme';
import type { Palette } from '@theme/colors';
import { radii } from '@theme/metrics';
import type { DayMark } from './dayMarks';

function getShapeStyle(mark: Exclude<DayMark, 'flow'>, size: number, colors: Palette): ViewStyle {
  const circle = { width: size, height: size, borderRadius: radii.full };
  const square = { width: size, height: size, borderRadius: size / 3 };
  const dot = { width: 6, height: 6, borderRadius: radii.full };
  const shapeStyles: Record<typeof mark, ViewStyle> = {
    patchDay: { ...circle, backgroundColor: colors.primaryContainer },
    patchFreeDay: { ...circle, borderWidth: 1.5, borderColor: colors.outline },
    expectedPeriod: {
      ...circle,
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.flow,
    },
    newPatch: { ...square, backgroundColor: colors.primary },
    removal: { ...square, borderWidth: 2, borderColor: colors.primary },
    problem: {
      width: 8,
      height: 8,
      borderRadius: 1.5,
      backgroundColor: colors.warning,
      transform: [{ rotate: '45deg' }],
    },
    note: { ...dot, backgroundColor: colors.textSecondary },
    otherEntry: { ...dot, borderWidth: 1.5, borderColor: colors.primary },
  };
  return shapeStyles[mark];
}

interface MarkShapeProps {
  mark: DayMark;
  /** The size of a shape that surrounds the day number. The small marks have a fixed size. */
  size: number;
}

/** Draws one mark, identically in a cell and in the legend. */
export function MarkShape({ mark, size }: MarkShapeProps) {
  const { colors } = useTheme();
  return mark === 'flow' ? (
    <FlowDrop level="heavy" size={10} />
  ) : (
    <View style={getShapeStyle(mark, size, colors)} />
  );
}
