import { observer } from 'mobx-react-lite';
import type { JSX } from 'react';
import { AskView } from './Ask.view';
import { useAsk } from './useAsk';

export const AskScreen = observer(function AskScreen(): JSX.Element {
  return <AskView {...useAsk()} />;
});
