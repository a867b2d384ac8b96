import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import { tones, type Tone } from '@theme/colors';
import { radii, spacing } from '@theme/metrics';
import { AppText } from './AppText';

interface TagProps {
  label: string;
  tone?: Tone;
  isRounded?: boolean;
  leading?: ReactNode;
}

export function Tag({ label, tone = 'neutral', isRounded, leading }: TagProps) {
  const { colors } = useTheme();
  const { foreground, container } = tones[tone];
  return (
    <View style={[styles.tag, isRounded && styles.rounded, { backgroundColor: colors[container] }]}>
      {leading}
      <AppText
        variant="captionStrong"
        color={foreground}
        numberOfLines={1}
        isConstrained
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.tag,
  },
  rounded: { paddingHorizontal: spacing.md, paddingVertical: 5, borderRadius: radii.full },
  label: { flexShrink: 1 },
});
