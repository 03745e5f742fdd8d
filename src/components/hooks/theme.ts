import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { PALETTES, type Palette } from '../../constants/theme';

export const usePalette = (): Palette =>
  useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;

/** Makes a file's styles once for light and once for dark, and gives the hook that picks. */
export function themed<T extends StyleSheet.NamedStyles<T>>(
  make: (palette: Palette) => T,
): () => T {
  const light = StyleSheet.create(make(PALETTES.light));
  const dark = StyleSheet.create(make(PALETTES.dark));
  return function useStyles() {
    return usePalette().dark ? dark : light;
  };
}

/** A width in points that grows with the user's text size. */
export const useTextWidth = (points: number): number => points * useWindowDimensions().fontScale;
