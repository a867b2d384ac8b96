import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StatusBar, useColorScheme } from 'react-native';
import type { Settings } from '@domain/schemas';
import { darkColors, lightColors, type Palette } from './colors';

export interface Theme {
  colors: Palette;
  isDark: boolean;
  isMotionReduced: boolean;
}

export const ThemeContext = createContext<Theme>({
  colors: lightColors,
  isDark: false,
  isMotionReduced: true,
});

function useMotionPreference(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => {
      subscription.remove();
    };
  }, []);
  return isMotionReduced;
}

interface ThemeProviderProps {
  preference: Settings['themePreference'];
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const isMotionReduced = useMotionPreference();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const theme = useMemo(
    () => ({ colors: isDark ? darkColors : lightColors, isDark, isMotionReduced }),
    [isDark, isMotionReduced],
  );
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
