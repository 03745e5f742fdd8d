import { observer } from 'mobx-react-lite';
import type { ComponentType, FunctionComponent, JSX } from 'react';
import { Action } from '../../components/base/Action';
import { Notice } from '../../components/base/Notice';
import { useRoutes } from '../../components/hooks/useRoutes';
import { InnerScreen } from '../../components/layouts/Screen';
import { useDaybook } from '../../store/context';

/** Shows a screen with Pro, and a lock without it, also when Pro lapses while it is open. */
export function proOnly<Props extends object>(
  title: string,
  Locked: ComponentType<Props>,
): FunctionComponent<Props> {
  return observer(function ProOnly(props: Props): JSX.Element {
    const { isPro } = useDaybook().pro;
    const routes = useRoutes();
    if (isPro) return <Locked {...props} />;
    return (
      <InnerScreen title={title}>
        <Notice
          icon="lock"
          title={`${title} is part of Pro`}
          text="Everything you have saved is kept, and will be here when you unlock it."
        >
          <Action
            label="Unlock with Pro"
            look="primary"
            onPress={() => routes.navigate('Paywall')}
          />
        </Notice>
      </InnerScreen>
    );
  });
}
