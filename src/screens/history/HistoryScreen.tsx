import { observer } from 'mobx-react-lite';
import type { JSX } from 'react';
import { HistoryView } from './History.view';
import { useHistory } from './useHistory';

export const HistoryScreen = observer(function HistoryScreen(): JSX.Element {
  return <HistoryView {...useHistory()} />;
});
