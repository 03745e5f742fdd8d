import { BirthEditorScreen } from '../../screens/birth/BirthEditorScreen';
import { CompanionEditorScreen } from '../../screens/compatibility/CompanionEditorScreen';
import { ReflectionEditorScreen } from '../../screens/history/ReflectionEditorScreen';
import { UnfinishedScreen } from '../../screens/home/UnfinishedScreen';
import { PaywallScreen } from '../../screens/paywall/PaywallScreen';
import { RemoteAiScreen } from '../../screens/settings/RemoteAiScreen';
import { BottomTabs } from '../BottomTabs';
import { stackOf } from './stackOf';

// Editors open only from behind the Pro lock and have none of their own: a lapse in the middle
// of a sentence must not take the text away.
export const OuterStack = stackOf({
  Tabs: BottomTabs,
  Paywall: PaywallScreen,
  BirthEditor: BirthEditorScreen,
  UnfinishedReading: UnfinishedScreen,
  ReflectionEditor: ReflectionEditorScreen,
  CompanionEditor: CompanionEditorScreen,
  RemoteAi: RemoteAiScreen,
});
