import { observer } from 'mobx-react-lite';
import type { JSX } from 'react';
import { CheckInView } from './CheckIn.view';
import { useCheckIn } from './useCheckIn';

export const CheckIn = observer(function CheckIn({
  date,
  onSaved,
}: {
  readonly date: string;
  readonly onSaved?: () => void;
}): JSX.Element {
  return <CheckInView {...useCheckIn(date, onSaved)} />;
});
