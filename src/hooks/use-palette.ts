import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { type ColorScheme, type Palette, PALETTES } from '@/constants/theme';

/** Overrides the system's colour scheme for a subtree. */
export const ColorSchemeContext = createContext<ColorScheme | null>(null);

export function useActiveColorScheme(): ColorScheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return use(ColorSchemeContext) ?? systemScheme;
}

export function usePalette(): Palette {
  return PALETTES[useActiveColorScheme()];
}
