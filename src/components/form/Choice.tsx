import type { JSX } from 'react';
import { RADIUS, SPACE } from '../../constants/theme';
import { Line } from '../base/Stack';
import { Tap } from '../base/Tap';
import { Txt } from '../base/Txt';
import { themed, useTextWidth } from '../hooks/theme';

interface Props<T> {
  readonly label: string;
  readonly options: readonly T[];
  readonly value: T | undefined;
  readonly onChange: (value: T) => void;
  /** A word under each option. */
  readonly wordFor?: (option: T) => string;
}

/** One of a few options, side by side. */
export function Choice<T extends string | number>({
  label,
  options,
  value,
  onChange,
  wordFor,
}: Props<T>): JSX.Element {
  const styles = useStyles();
  const flexBasis = useTextWidth(44);
  return (
    <Line role="radiogroup" aria-label={label} gap="xs" wrap>
      {options.map((option) => {
        const chosen = option === value;
        const word = wordFor?.(option);
        return (
          <Tap
            key={option}
            role="radio"
            aria-checked={chosen}
            aria-label={word ? `${label} ${option}, ${word}` : String(option)}
            onPress={() => onChange(option)}
            style={[styles.option, { flexBasis }, chosen && styles.chosen]}
          >
            <Txt kind="strong" ink={chosen ? 'onAccent' : 'text'}>
              {option}
            </Txt>
            {word && (
              <Txt kind="caption" ink={chosen ? 'onAccent' : 'muted'}>
                {word}
              </Txt>
            )}
          </Tap>
        );
      })}
    </Line>
  );
}

const useStyles = themed((palette) => ({
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.chip,
  },
  chosen: { backgroundColor: palette.accent },
}));
