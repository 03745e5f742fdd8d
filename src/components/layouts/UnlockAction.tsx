import type { JSX } from 'react';
import { Action } from '../base/Action';
import { useRoutes } from '../hooks/useRoutes';

/** The way from anything locked to the Paywall. */
export function UnlockAction({
  label = 'Unlock with Pro',
  primary,
}: {
  readonly label?: string;
  readonly primary?: boolean;
}): JSX.Element {
  const routes = useRoutes();
  return (
    <Action
      label={label}
      {...(primary ? { look: 'primary' } : { icon: 'lock' })}
      onPress={() => routes.navigate('Paywall')}
    />
  );
}
