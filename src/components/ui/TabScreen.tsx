import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@theme/layout';
import { spacing } from '@theme/metrics';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface TabScreenProps extends ScreenHeaderProps, Pick<ViewProps, 'onLayout'> {
  children: ReactNode;
}

export function TabScreen({ onLayout, children, ...headerProps }: TabScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[layout.fill, { paddingTop: insets.top }]}>
      <ScrollView onLayout={onLayout} contentContainerStyle={tabScreenStyles.content}>
        <ScreenHeader {...headerProps} />
        {children}
      </ScrollView>
    </View>
  );
}

export const tabScreenStyles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
});
