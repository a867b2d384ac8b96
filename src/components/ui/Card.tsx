import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import { radii, spacing } from '@theme/metrics';
import { AppText } from './AppText';
import { ScalingPressable } from './ScalingPressable';

interface CardProps {
  title?: string;
  subtitle?: string;
  /** Makes the whole card one button. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, subtitle, onPress, style, children }: CardProps) {
  const { colors } = useTheme();
  const Container = onPress ? ScalingPressable : View;
  return (
    <Container
      {...(onPress && { onPress })}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outline }, style]}
    >
      {title !== undefined && (
        <View style={styles.header}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, borderWidth: 1 },
  header: { gap: 2 },
});
