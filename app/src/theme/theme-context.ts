import { createContext, use } from 'react';

import { PALETTES, type ColorScheme, type Palette } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Palette {
  return PALETTES[use(ColorSchemeContext)];
}
