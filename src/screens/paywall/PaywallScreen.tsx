import type { JSX } from 'react';
import { Action } from '../../components/base/Action';
import { HeroCard } from '../../components/base/Card';
import { Icon } from '../../components/base/Icon';
import { Waiting } from '../../components/base/Notice';
import { Line, Stack } from '../../components/base/Stack';
import { Problem, Txt } from '../../components/base/Txt';
import { InnerScreen } from '../../components/layouts/Screen';
import { PRO_BENEFITS } from '../../content/help';
import { usePaywall } from './usePaywall';

export function PaywallScreen(): JSX.Element {
  const { products, isSandbox, problem, onBuy, onRestore } = usePaywall();
  return (
    <InnerScreen title="Maya Calendar Pro">
      <HeroCard>
        <Txt kind="display" heading={2}>
          The whole chart
        </Txt>
        <Stack gap="md">
          {PRO_BENEFITS.map((benefit) => (
            <Line key={benefit}>
              <Icon name="check" ink="accent" />
              <Txt>{benefit}</Txt>
            </Line>
          ))}
        </Stack>
      </HeroCard>
      {isSandbox && (
        <Txt kind="label" centred>
          This is a test purchase, and nothing is charged.
        </Txt>
      )}
      {products.value?.map(({ id, title, price }) => (
        <Action key={id} label={`${title} · ${price}`} look="primary" onPress={() => onBuy(id)} />
      )) ?? <Waiting load={products} what="the store’s options" />}
      <Problem text={problem} />
      <Action label="Restore purchases" onPress={onRestore} />
      <Txt kind="caption" ink="muted" centred>
        If Pro ends, your data is kept.
      </Txt>
    </InnerScreen>
  );
}
