import type { JSX } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themed } from '../hooks/theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

const INKS = { primary: 'onAccent', soft: 'accent', danger: 'danger' } as const;

interface Props {
  readonly label: string;
  readonly onPress: () => void;
  readonly look?: keyof typeof INKS;
  readonly icon?: IconName;
  readonly spoken?: string;
  readonly expanded?: boolean;
  readonly disabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** A button. Its label wraps at large text sizes, where Paper's is cut short. */
export function Action({
  label,
  look = 'soft',
  icon,
  spoken,
  expanded,
  style,
  ...rest
}: Props): JSX.Element {
  const styles = useStyles();
  return (
    <Tap
      {...rest}
      aria-label={spoken ?? label}
      aria-expanded={expanded}
      style={[styles.button, styles[look], style]}
    >
      {icon && <Icon name={icon} ink={INKS[look]} size={18} />}
      <Txt kind={look === 'primary' ? 'strong' : 'label'} ink={INKS[look]} centred>
        {label}
      </Txt>
    </Tap>
  );
}

const useStyles = themed((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  primary: { backgroundColor: palette.accent, minHeight: 50 },
  soft: { backgroundColor: palette.accentSoft, borderWidth: 1, borderColor: palette.glyphBand },
  danger: { borderWidth: 1, borderColor: palette.danger },
}));
