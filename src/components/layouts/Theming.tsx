import { StatusBar } from 'expo-status-bar';
import { useMemo, type JSX, type ReactNode } from 'react';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { RADIUS } from '../../constants/theme';
import { usePalette } from '../hooks/theme';

/** Lays our colours over Paper's default theme. Importing a theme by name would bundle all of Paper. */
export function Theming({ children }: { readonly children: ReactNode }): JSX.Element {
  const palette = usePalette();
  const base = useTheme();
  const theme = useMemo(() => {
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
    return { ...base, dark: palette.dark, colors, roundness: RADIUS.button };
  }, [base, palette]);
  return (
    <ThemeProvider theme={theme}>
      <StatusBar style="auto" />
      {children}
    </ThemeProvider>
  );
}
