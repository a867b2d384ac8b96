import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import type { ColorName } from '@theme/colors';
import {
  CONSTRAINED_FONT_SCALE,
  MAX_FONT_SCALE,
  textVariants,
  TITLE_FONT_SCALE,
  type TextVariant,
} from '@theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** True for text inside a shape that cannot grow with the system font scale. */
  isConstrained?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered,
  isConstrained,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const isTitle = textVariants[variant].fontSize > textVariants.heading.fontSize;
  const titleScale = isTitle ? TITLE_FONT_SCALE : MAX_FONT_SCALE;
  return (
    <Text
      maxFontSizeMultiplier={isConstrained ? CONSTRAINED_FONT_SCALE : titleScale}
      style={[
        textVariants[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
