import { observer } from 'mobx-react-lite';
import type { ComponentType, FunctionComponent, JSX } from 'react';
import { Notice } from '../../components/base/Notice';
import { InnerScreen } from '../../components/layouts/Screen';
import { UnlockAction } from '../../components/layouts/UnlockAction';
import { useDaybook } from '../../store/context';

/** Shows a screen with Pro, and a lock without it, also when Pro lapses while it is open. */
export function proOnly<Props extends object>(
  title: string,
  Locked: ComponentType<Props>,
): FunctionComponent<Props> {
  return observer(function ProOnly(props: Props): JSX.Element {
    const { isPro } = useDaybook().pro;
    if (isPro) return <Locked {...props} />;
    return (
      <InnerScreen title={title}>
        <Notice
          icon="lock"
          title={`${title} is part of Pro`}
          text="Everything you have saved is kept, and will be here when you unlock it."
        >
          <UnlockAction primary />
        </Notice>
      </InnerScreen>
    );
  });
}
