import { NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { SheetHost } from '@components/ui/SheetHost';
import { ToastHost } from '@components/ui/ToastHost';
import { useAppState } from '@hooks/useAppStore';
import { useTheme } from '@hooks/useTheme';
import { OnboardingScreen } from '@screens/onboarding/OnboardingScreen';
import { UnreadableDataScreen } from '@screens/recovery/UnreadableDataScreen';
import { fontFamilies } from '@theme/typography';
import { RootNavigator } from './RootNavigator';

function useNavigationTheme(): NavigationTheme {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const createFont = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal' as const });
    return {
      dark: isDark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.textPrimary,
        border: colors.outline,
        notification: colors.danger,
      },
      fonts: {
        regular: createFont(fontFamilies.regular),
        medium: createFont(fontFamilies.semiBold),
        bold: createFont(fontFamilies.bold),
        heavy: createFont(fontFamilies.bold),
      },
    };
  }, [colors, isDark]);
}

/** Shows the screen that the stored data calls for. Screens inside the navigator have a cycle. */
export function AppContent() {
  const navigationTheme = useNavigationTheme();
  const loadStatus = useAppState((state) => state.loadStatus);
  const isOnboarded = useAppState(({ data }) => data.settings.onboarded);
  return (
    <SheetHost>
      <ToastHost>
        {loadStatus === 'unreadable' && <UnreadableDataScreen />}
        {loadStatus === 'ready' && !isOnboarded && <OnboardingScreen />}
        {loadStatus === 'ready' && isOnboarded && (
          <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
            <RootNavigator />
          </NavigationContainer>
        )}
      </ToastHost>
    </SheetHost>
  );
}
