import type { JSX } from 'react';
import { Card } from '../../components/base/Card';
import { Txt } from '../../components/base/Txt';
import { InnerScreen } from '../../components/layouts/Screen';
import { CREDITS, FAQ, type HelpEntry } from '../../content/help';

function Entries({
  heading,
  entries,
}: {
  readonly heading: string;
  readonly entries: readonly HelpEntry[];
}): JSX.Element {
  return (
    <InnerScreen title={heading}>
      {entries.map(({ title, text }) => (
        <Card key={title}>
          <Txt kind="strong" heading={2}>
            {title}
          </Txt>
          <Txt kind="small">{text}</Txt>
        </Card>
      ))}
    </InnerScreen>
  );
}

export const HelpScreen = (): JSX.Element => <Entries heading="Help & FAQ" entries={FAQ} />;

export const CreditsScreen = (): JSX.Element => <Entries heading="Credits" entries={CREDITS} />;
