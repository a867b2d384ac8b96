import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { Callout } from '@components/ui/Callout';
import { IconTile } from '@components/ui/IconTile';
import { RingEmblem } from '@components/ui/RingEmblem';
import { commonText } from '@i18n/common';
import { onboardingText } from '@i18n/onboarding';
import { layout } from '@theme/layout';
import { spacing } from '@theme/metrics';
import { StepTitle } from './StepHeader';

const benefits = [
  { icon: BellRing, label: onboardingText.reminderBenefit },
  { icon: ShieldCheck, label: onboardingText.statusBenefit },
  { icon: Lock, label: onboardingText.privacyBenefit },
];

export function WelcomeStep() {
  return (
    <>
      <RingEmblem icon={CalendarCheck} />
      <StepTitle title={onboardingText.welcomeTitle} message={onboardingText.welcomeMessage} />
      <View style={styles.benefits}>
        {benefits.map(({ icon, label }) => (
          <View key={label} style={layout.row}>
            <IconTile icon={icon} size={36} />
            <AppText variant="bodyStrong" style={layout.fill}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <Callout message={commonText.disclaimer} />
    </>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: spacing.sm, marginHorizontal: spacing.xs, marginBottom: spacing.xs },
});
