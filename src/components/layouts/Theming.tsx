import { StatusBar } from 'expo-status-bar';
import { useMemo, type JSX, type ReactNode } from 'react';
import { MD3DarkTheme, MD3LightTheme, ThemeProvider } from 'react-native-paper';
import { RADIUS } from '../../constants/theme';
import { usePalette } from '../hooks/theme';

/** Gives Paper's components our colours. */
export function Theming({ children }: { readonly children: ReactNode }): JSX.Element {
  const palette = usePalette();
  const theme = useMemo(() => {
    const base = palette.dark ? MD3DarkTheme : MD3LightTheme;
    const colors = {
      ...base.colors,
      primary: palette.accent,
      background: palette.card,
      onSurface: palette.text,
      onSurfaceVariant: palette.muted,
      outline: palette.outline,
      error: palette.danger,
      inverseSurface: palette.text,
      inverseOnSurface: palette.card,
    };
    return { ...base, colors, roundness: RADIUS.button };
  }, [palette]);
  return (
    <ThemeProvider theme={theme}>
      <StatusBar style="auto" />
      {children}
    </ThemeProvider>
  );
}
