import type { JSX, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TARGET } from '../../constants/theme';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

const SIZE = { minHeight: TARGET, minWidth: TARGET };

/** Anything that can be tapped: at least 44 points, and dimmed while it is pressed. */
export function Tap({ role = 'button', style, ...rest }: Props): JSX.Element {
  // In a browser, Pressable answers the space bar for buttons only.
  const spaceBar = role !== 'button' && {
    onKeyDown(event: { key: string; preventDefault(): void }): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      rest.onPress();
    },
  };
  return (
    <Pressable
      role={role}
      {...spaceBar}
      {...rest}
      style={({ pressed }) => [SIZE, style, (pressed || rest.disabled) && { opacity: 0.6 }]}
    />
  );
}
