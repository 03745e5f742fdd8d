import type { JSX } from 'react';
import { Action } from '../../components/base/Action';
import { DataWarnings } from '../../components/layouts/DataWarnings';
import { Screen } from '../../components/layouts/Screen';
import { useLauncher } from '../../store/context';

/** Stands in for onboarding where there is a Profile that cannot be read. */
export function HeldProfileScreen(): JSX.Element {
  const launcher = useLauncher();
  return (
    <Screen title="Your birth data">
      <DataWarnings />
      <Action label="Try again" look="primary" onPress={() => void launcher.open()} />
    </Screen>
  );
}
