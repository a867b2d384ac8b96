import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@theme/colors';
import { spacing } from '@theme/metrics';
import { AppText } from './AppText';
import { RingEmblem } from './RingEmblem';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title?: string;
  message: string;
  /** True when `message` reports an error. */
  isAlert?: boolean;
  /** The buttons under the message. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, isAlert, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <RingEmblem icon={icon} tone={tone} />
      {title !== undefined && (
        <AppText role="heading" variant="sheetTitle" isCentered>
          {title}
        </AppText>
      )}
      <AppText
        role={isAlert ? 'alert' : undefined}
        variant={title === undefined ? 'lead' : 'body'}
        color="textSecondary"
        isCentered
        style={styles.message}
      >
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  message: { maxWidth: 300 },
});
