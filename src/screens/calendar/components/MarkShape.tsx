import { View, type ViewStyle } from 'react-native';
import { FlowDrop } from '@components/entry/FlowDrop';
import { useTheme } from '@hooks/useTheme';
import type { ColorName, Palette } from '@theme/colors';
import { radii } from '@theme/metrics';
import type { DayMark } from './dayMarks';

function getShapeStyle(
  mark: Exclude<DayMark, 'flow'>,
  size: number,
  colors: Palette,
  color?: ColorName,
): ViewStyle {
  const circle = { width: size, height: size, borderRadius: radii.full };
  const square = { width: size, height: size, borderRadius: size / 3 };
  const dot = { width: 5, height: 5, borderRadius: radii.full };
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
      width: 6,
      height: 6,
      margin: 1,
      borderRadius: 1.5,
      backgroundColor: colors[color ?? 'warning'],
      transform: [{ rotate: '45deg' }],
    },
    note: { ...dot, backgroundColor: colors[color ?? 'textSecondary'] },
    otherEntry: { ...dot, borderWidth: 1, borderColor: colors[color ?? 'primary'] },
  };
  return shapeStyles[mark];
}

interface MarkShapeProps {
  mark: DayMark;
  /** The size of a shape that surrounds the day number. The small marks have a fixed size. */
  size: number;
  /** Overrides the colour of a small mark that lies on a filled shape. */
  color?: ColorName;
}

/** Draws one mark, identically in a cell and in the legend. */
export function MarkShape({ mark, size, color }: MarkShapeProps) {
  const { colors } = useTheme();
  return mark === 'flow' ? (
    <FlowDrop level="heavy" size={9} color={color} />
  ) : (
    <View style={getShapeStyle(mark, size, colors, color)} />
  );
}
