import { useEffect, useState, type JSX, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than the gap in a double tap, and shorter than it takes to read and aim. */
export const DOUBLE_TAP_MS = 400;

/**
 * Wraps controls that appear under the finger, so that the second half of a double tap cannot
 * press them. They ignore touches for a moment after each time that they are shown.
 */
export function DoubleTapGuard({
  shown = true,
  children,
}: {
  readonly shown?: boolean;
  readonly children: ReactNode;
}): JSX.Element {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setReady(shown), shown ? DOUBLE_TAP_MS : 0);
    return () => clearTimeout(timer);
  }, [shown]);
  return (
    <View collapsable={false} style={ready ? undefined : styles.deaf}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ deaf: { pointerEvents: 'none' } });
