import { TurboModuleRegistry } from 'react-native';
import { deviceClock } from '../clock/deviceClock';
import type * as TodayWidget from './android/todayWidget';
import type { Widgets } from './widgets';

// The task must be registered while the bundle loads, which rules out import(), and the library
// may throw on import where its native module is missing, as in Expo Go.
export const deviceWidgets: Widgets | undefined = TurboModuleRegistry.get('AndroidWidget')
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports
    (require('./android/todayWidget') as typeof TodayWidget).androidWidgets(deviceClock)
  : undefined;
