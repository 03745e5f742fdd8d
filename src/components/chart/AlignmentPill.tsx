import type { JSX } from 'react';
import type { Alignment } from '../../engine';
import { Pill } from '../base/Pill';

export function AlignmentPill({ alignment }: { readonly alignment: Alignment }): JSX.Element {
  return <Pill label={alignment} strong={alignment !== 'Neutral'} />;
}
