import Feather from '@expo/vector-icons/Feather';
import type { JSX } from 'react';
import { usePalette } from '../hooks/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  readonly name: IconName;
  readonly ink?: 'text' | 'muted' | 'accent' | 'onAccent' | 'danger' | 'onActiveTab';
  readonly size?: number;
}

/** Decoration: the control that holds it carries the name. */
export function Icon({ name, ink = 'text', size = 20 }: Props): JSX.Element {
  return <Feather name={name} size={size} color={usePalette()[ink]} aria-hidden />;
}
