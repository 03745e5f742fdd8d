import { observer } from 'mobx-react-lite';
import type { JSX } from 'react';
import { useRoutes } from '../../components/hooks/useRoutes';
import { Screen } from '../../components/layouts/Screen';
import { useDaybook } from '../../store/context';
import { ChartBody, type ChartAction } from './ChartBody';

export const ChartScreen = observer(function ChartScreen(): JSX.Element {
  const { birth } = useDaybook();
  const routes = useRoutes();
  const actions: ChartAction[] = [
    { label: 'Chart preview', icon: 'search', onPress: () => routes.navigate('ChartPreview') },
    { label: 'Edit birth data', icon: 'edit-2', onPress: () => routes.navigate('BirthEditor') },
  ];
  if (birth.profile?.birthTime)
    actions.push({ label: 'Sky & Timing', icon: 'sunrise', onPress: () => routes.navigate('Sky') });
  return (
    <Screen title="Your chart">
      <ChartBody chart={birth.chart} actions={actions} />
    </Screen>
  );
});
