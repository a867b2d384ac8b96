import { StyleSheet, View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { Callout } from '@components/ui/Callout';
import { RadioGroup } from '@components/ui/RadioGroup';
import { CYCLE_MODES, type CycleMode } from '@domain/schemas';
import { useTheme } from '@hooks/useTheme';
import { modeDescription } from '@i18n/labels';
import { onboardingText } from '@i18n/onboarding';
import { skipText } from '@i18n/record';
import { settingsText } from '@i18n/settings';
import { layout } from '@theme/layout';
import { radii } from '@theme/metrics';

const WEEK_NUMBERS = [1, 2, 3, 4];

function WeekTiles({ mode }: { mode: CycleMode }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.weeks}>
      {WEEK_NUMBERS.map((weekNumber) => {
        const isBreak = mode === '21/7' && weekNumber === 4;
        const tileStyle = isBreak
          ? [styles.break, { borderColor: colors.textTertiary }]
          : { backgroundColor: colors.primary };
        return (
          <View key={weekNumber} style={[styles.week, layout.centered, tileStyle]}>
            <AppText
              variant="captionStrong"
              color={isBreak ? 'textSecondary' : 'onPrimary'}
              isConstrained
            >
              {isBreak
                ? onboardingText.patchFreeWeek
                : onboardingText.formatPatchNumber(weekNumber)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

interface ModeOptionsProps {
  value: CycleMode;
  onChange: (mode: CycleMode) => void;
}

export function ModeOptions({ value, onChange }: ModeOptionsProps) {
  const options = CYCLE_MODES.map((mode) => ({
    value: mode,
    label: mode,
    detail: modeDescription[mode],
    illustration: <WeekTiles mode={mode} />,
  }));
  return (
    <>
      <RadioGroup
        label={settingsText.cycleMode}
        options={options}
        value={value}
        onChange={onChange}
      />
      {value === '28/0' && <Callout tone="info" message={skipText.consecutiveNote} />}
    </>
  );
}

const styles = StyleSheet.create({
  weeks: { flexDirection: 'row', gap: 6 },
  week: { flex: 1, height: 40, borderRadius: radii.tile },
  break: { borderWidth: 1, borderStyle: 'dashed' },
});
