import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScrollReset } from '@hooks/useScrollReset';
import { layout } from '@theme/layout';
import { spacing } from '@theme/metrics';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface TabScreenProps extends ScreenHeaderProps, Pick<ViewProps, 'onLayout'> {
  /** A new value scrolls back to the top. */
  scrollResetKey?: string;
  children: ReactNode;
}

export function TabScreen({ onLayout, scrollResetKey, children, ...headerProps }: TabScreenProps) {
  const insets = useSafeAreaInsets();
  const scrollRef = useScrollReset(scrollResetKey);
  return (
    <View style={[layout.fill, { paddingTop: insets.top }]}>
      <ScrollView
        ref={scrollRef}
        onLayout={onLayout}
        contentContainerStyle={tabScreenStyles.content}
      >
        <ScreenHeader {...headerProps} />
        {children}
      </ScrollView>
    </View>
  );
}

export const tabScreenStyles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
});
