import type { JSX } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themed } from '../hooks/theme';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface Props {
  readonly label: string;
  readonly icon?: IconName;
  readonly strong?: boolean;
}

export function Pill({ label, icon, strong }: Props): JSX.Element {
  const styles = useStyles();
  const ink = strong ? 'onAccent' : 'muted';
  return (
    <View style={[styles.pill, strong && styles.strong]}>
      {icon && <Icon name={icon} ink={ink} size={14} />}
      <Txt kind="label" ink={ink}>
        {label}
      </Txt>
    </View>
  );
}

const useStyles = themed((palette) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.chip,
  },
  strong: { backgroundColor: palette.accent },
}));
