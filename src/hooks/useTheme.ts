import { use } from 'react';
import { ThemeContext, type Theme } from '@theme/ThemeProvider';

export function useTheme(): Theme {
  return use(ThemeContext);
}
