import { createContext, use } from 'react';

import { LIGHT_THEME, type Theme } from '@/constants/design';

/** The root subscribes to the system appearance once, instead of every text doing so. */
export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}
