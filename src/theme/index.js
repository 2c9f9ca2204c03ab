import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { light } from './palettes';

export { column, corner, shadow, size, space } from './measures';
export { dark, light, tones } from './palettes';
export { faces, type } from './type';

export const PaletteContext = createContext(light);

export const usePalette = () => useContext(PaletteContext);

/** A hook for styles that depend on the palette, made once for each. */
export function themedStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const palette = usePalette();
    if (!sheets.has(palette)) {
      sheets.set(palette, StyleSheet.create(describe(palette)));
    }
    return sheets.get(palette);
  };
}
