import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { IconButton } from '@components/ui/IconButton';
import { useTheme } from '@hooks/useTheme';
import { commonText } from '@i18n/common';
import { onboardingText } from '@i18n/onboarding';
import { layout } from '@theme/layout';
import { radii, sizes, spacing } from '@theme/metrics';

interface StepHeaderProps {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
}

export function StepHeader({ stepIndex, stepCount, onBack }: StepHeaderProps) {
  const { colors } = useTheme();
  return (
    <View style={layout.row}>
      <IconButton icon={ArrowLeft} label={commonText.back} onPress={onBack} />
      <View
        accessible
        role="img"
        aria-label={onboardingText.formatProgress(stepIndex + 1, stepCount)}
        style={styles.progress}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              index <= stepIndex && styles.reachedSegment,
              { backgroundColor: index <= stepIndex ? colors.primary : colors.primaryTrack },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

interface StepTitleProps {
  title: string;
  message: string;
}

export function StepTitle({ title, message }: StepTitleProps) {
  return (
    <View style={styles.title}>
      <AppText role="heading" variant="question">
        {title}
      </AppText>
      <AppText variant="lead" color="textSecondary">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 6,
    marginRight: sizes.touchTarget + spacing.md,
  },
  segment: { width: 10, height: 4, borderRadius: radii.full },
  reachedSegment: { width: 24 },
  title: { gap: spacing.sm, marginHorizontal: spacing.xs, marginVertical: spacing.sm },
});
