import type { JSX, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { themed } from '../../components/hooks/theme';

const FADE = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: 350,
} as const;

/** The bare page, then a short fade into the first screen. Under Reduce Motion there is no fade. */
export function LaunchFade({
  ready,
  children,
}: {
  readonly ready: boolean;
  readonly children: ReactNode;
}): JSX.Element {
  const styles = useStyles();
  const still = useReducedMotion();
  return (
    <View style={styles.page}>
      {ready && <Animated.View style={[styles.page, !still && FADE]}>{children}</Animated.View>}
    </View>
  );
}

const useStyles = themed((palette) => ({ page: { flex: 1, backgroundColor: palette.page } }));
