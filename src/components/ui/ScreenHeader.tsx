import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import { layout } from '@theme/layout';
import { sizes } from '@theme/metrics';
import { AppText } from './AppText';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Uses the smaller title of a screen above the tabs. */
  isCompact?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, subtitle, isCompact, leading, trailing }: ScreenHeaderProps) {
  const isStacked = useTheme().isTextLarge && !isCompact;
  return (
    <View style={[isStacked ? layout.stackedRow : layout.row, styles.header]}>
      {leading}
      <View style={layout.growingText}>
        <AppText role="heading" variant={isCompact ? 'sheetTitle' : 'screenTitle'}>
          {title}
        </AppText>
        {subtitle !== undefined && <AppText color="textSecondary">{subtitle}</AppText>}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
});
