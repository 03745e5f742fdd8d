import type { Widgets } from './widgets';

/** A browser has no widgets. */
export const deviceWidgets: Widgets | undefined = undefined;
