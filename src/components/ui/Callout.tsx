import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import { tones, type Tone } from '@theme/colors';
import { layout } from '@theme/layout';
import { radii, spacing } from '@theme/metrics';
import { fontFamilies } from '@theme/typography';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

interface CalloutProps extends Pick<ViewProps, 'role'> {
  /** Text between a pair of `**` is bold. */
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Callout({ message, tone = 'neutral', icon = Info, role }: CalloutProps) {
  const { colors } = useTheme();
  const { foreground, container } = tones[tone];
  return (
    <View accessible role={role} style={[styles.callout, { backgroundColor: colors[container] }]}>
      <Glyph icon={icon} color={foreground} size={20} />
      <AppText style={layout.fill}>
        {message.split('**').map((segment, index) =>
          index % 2 === 0 ? (
            segment
          ) : (
            <AppText key={index} style={styles.bold}>
              {segment}
            </AppText>
          ),
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  bold: { fontFamily: fontFamilies.bold },
});
