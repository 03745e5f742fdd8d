import { createContext, useContext } from 'react';
import type { Daybook } from './Daybook';
import type { Launcher } from './Launcher';

export const LauncherContext = createContext<Launcher | undefined>(undefined);

export function useLauncher(): Launcher {
  const launcher = useContext(LauncherContext);
  if (!launcher) throw new Error('The app has no Launcher.');
  return launcher;
}

/** The stores, for any screen behind the launch gate. */
export function useDaybook(): Daybook {
  const { daybook } = useLauncher();
  if (!daybook) throw new Error('The data is not open yet.');
  return daybook;
}
