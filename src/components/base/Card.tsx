import { LinearGradient } from 'expo-linear-gradient';
import type { JSX, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themed, usePalette } from '../hooks/theme';
import { Txt } from './Txt';

export function Card({ style, ...rest }: ViewProps): JSX.Element {
  return <View {...rest} style={[useStyles().card, style]} />;
}

/** The card that opens a screen. */
export function HeroCard({ children }: { readonly children: ReactNode }): JSX.Element {
  const { accentSoft, card } = usePalette();
  const styles = useStyles();
  return (
    <LinearGradient colors={[accentSoft, card]} style={[styles.card, styles.hero]}>
      {children}
    </LinearGradient>
  );
}

/** Rows in one card, under a small caption. */
export function Group({
  caption,
  children,
}: {
  readonly caption?: string;
  readonly children: ReactNode;
}): JSX.Element {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {caption && (
        <Txt kind="overline" ink="muted" heading={2} style={styles.caption}>
          {caption}
        </Txt>
      )}
      {children}
    </Card>
  );
}

const useStyles = themed((palette) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  hero: { borderRadius: RADIUS.hero, padding: SPACE.xl, gap: SPACE.lg },
  group: { gap: 0, paddingVertical: SPACE.xs },
  caption: { marginTop: SPACE.md, marginBottom: SPACE.xs },
}));
