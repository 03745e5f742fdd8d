import type { JSX } from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACE } from '../../constants/theme';

interface Props extends ViewProps {
  readonly gap?: keyof typeof SPACE;
  /** Takes the room that its row has left. */
  readonly fill?: boolean;
}

/** Children one above another. */
export function Stack({ gap, fill, style, ...rest }: Props): JSX.Element {
  return <View {...rest} style={[{ gap: gap && SPACE[gap] }, fill && { flex: 1 }, style]} />;
}

interface LineProps extends Props {
  readonly wrap?: boolean;
  readonly spread?: boolean;
}

/** Children side by side. */
export function Line({ gap = 'md', wrap, spread, style, ...rest }: LineProps): JSX.Element {
  return (
    <Stack
      {...rest}
      gap={gap}
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
    />
  );
}
