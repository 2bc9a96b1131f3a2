import { createContext, use } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { PALETTES, type Palette } from './palettes';

export * from './metrics';
export * from './palettes';

export const PaletteContext = createContext(PALETTES.light);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** A hook for styles that depend on the palette; each scheme's sheet is made once. */
export function themedStyles<const Styles extends Record<string, ViewStyle | TextStyle>>(
  make: (colors: Palette) => Styles
): () => Styles {
  const sheets: Partial<Record<Palette['scheme'], Styles>> = {};
  const sheetFor = (colors: Palette): Styles =>
    (sheets[colors.scheme] ??= StyleSheet.create(make(colors)));
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
