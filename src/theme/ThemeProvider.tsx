import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Appearance,
  StatusBar,
  useColorScheme,
  useWindowDimensions,
} from 'react-native';
import type { Settings } from '@domain/schemas';
import { darkColors, lightColors, type Palette } from './colors';
import { TITLE_FONT_SCALE } from './typography';

export interface Theme {
  colors: Palette;
  isDark: boolean;
  isMotionReduced: boolean;
  /** True at a font scale that needs rows to stack their content. */
  isTextLarge: boolean;
}

export const ThemeContext = createContext<Theme>({
  colors: lightColors,
  isDark: false,
  isMotionReduced: true,
  isTextLarge: false,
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
  const { fontScale } = useWindowDimensions();
  const isTextLarge = fontScale > TITLE_FONT_SCALE;
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  useEffect(() => {
    // The system's dialogs and bars follow this too.
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);
  const theme = useMemo(
    () => ({ colors: isDark ? darkColors : lightColors, isDark, isMotionReduced, isTextLarge }),
    [isDark, isMotionReduced, isTextLarge],
  );
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
