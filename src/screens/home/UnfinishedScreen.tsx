import type { JSX } from 'react';
import { useRoutes } from '../../components/hooks/useRoutes';
import { DeleteAction } from '../../components/layouts/DeleteAction';
import { InnerScreen } from '../../components/layouts/Screen';
import { formatDay } from '../../engine';
import { dayOfIso } from '../../helpers/localDate';
import { useDaybook } from '../../store/context';
import type { RouteProps } from '../../types/routes';
import { CheckIn } from './CheckIn';
import { ReadingCard } from './ReadingCard';

/** A reading that was begun on another day. It is completed under its own date. */
export function UnfinishedScreen({ route }: RouteProps<'UnfinishedReading'>): JSX.Element {
  const { date } = route.params;
  const { drafts } = useDaybook().practice;
  const routes = useRoutes();
  const close = (): void => routes.goBack();
  return (
    <InnerScreen title={formatDay(dayOfIso(date))}>
      <CheckIn date={date} onSaved={close} />
      <ReadingCard day={dayOfIso(date)} />
      <DeleteAction
        verb="Discard"
        noun="draft"
        warning="What you have not saved for this day will be gone."
        onDelete={() => drafts.put(date, undefined).then(close)}
      />
    </InnerScreen>
  );
}
