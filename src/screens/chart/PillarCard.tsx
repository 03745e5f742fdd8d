import type { JSX } from 'react';
import { Card } from '../../components/base/Card';
import { Facts } from '../../components/base/Facts';
import { Pill } from '../../components/base/Pill';
import { Line, Stack } from '../../components/base/Stack';
import { Tap } from '../../components/base/Tap';
import { Txt } from '../../components/base/Txt';
import { SignGlyph } from '../../components/glyphs/Picture';
import { useRoutes } from '../../components/hooks/useRoutes';
import { pillarWorking, type CivilDate } from '../../engine';
import type { OpenPillar, Pillar } from '../../helpers/chart/describeChart';
import { WorkingPanel } from './WorkingPanel';

export function LockedPillarCard({ pillar }: { readonly pillar: Pillar }): JSX.Element {
  const routes = useRoutes();
  return (
    <Tap
      aria-label={`${pillar.title}, locked, part of Pro`}
      accessibilityHint={pillar.about}
      onPress={() => routes.navigate('Paywall')}
    >
      <Card>
        <Line spread wrap>
          <Txt kind="title">{pillar.title}</Txt>
          <Pill label="Pro" icon="lock" />
        </Line>
        <Txt kind="small" ink="muted">
          {pillar.about}
        </Txt>
      </Card>
    </Tap>
  );
}

export function PillarCard({
  pillar,
  date,
}: {
  readonly pillar: OpenPillar;
  readonly date: CivilDate;
}): JSX.Element {
  return (
    <Card role="region" aria-label={pillar.title}>
      <Line>
        <Stack gap="xs" fill>
          <Txt kind="label" ink="accent" heading={2}>
            {pillar.title}
          </Txt>
          <Txt kind="value" selectable>
            {pillar.value}
          </Txt>
        </Stack>
        {pillar.signIndex !== undefined && <SignGlyph signIndex={pillar.signIndex} size={48} />}
      </Line>
      <Txt kind="small" ink="muted">
        {pillar.about}
      </Txt>
      {pillar.note && <Txt kind="small">{pillar.note}</Txt>}
      <Facts facts={pillar.details} />
      <WorkingPanel from="date" to={pillar.title} work={() => pillarWorking(pillar.id, date)} />
    </Card>
  );
}
