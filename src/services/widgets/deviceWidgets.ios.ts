import { requireOptionalNativeModule } from 'expo';
import type { Widgets } from './widgets';

// expo-widgets throws on import where its native module is missing, as in Expo Go.
export const deviceWidgets: Widgets | undefined = requireOptionalNativeModule('ExpoWidgets')
  ? {
      publish: async (now, timeZone) =>
        (await import('./ios/timeline')).publishTimeline(now, timeZone),
      clear: async () => (await import('./ios/timeline')).clearTimeline(),
    }
  : undefined;
