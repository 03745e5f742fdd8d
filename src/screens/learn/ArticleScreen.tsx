import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Group } from '../../components/base/Card';
import { Swatch } from '../../components/base/Facts';
import { Row } from '../../components/base/Row';
import { Line, Stack } from '../../components/base/Stack';
import { Txt } from '../../components/base/Txt';
import { Numeral, SignGlyph } from '../../components/glyphs/Picture';
import { InnerScreen } from '../../components/layouts/Screen';
import { ARTICLES } from '../../content/articles';
import { formatQuarter, SIGN_QUARTERS, SIGNS } from '../../engine';
import { otherNames } from '../../helpers/chart/describeChart';
import { capitalised } from '../../helpers/text';
import type { RouteProps } from '../../types/routes';

const FIGURES = {
  signs: (): JSX.Element => (
    <Group caption="The twenty signs">
      {SIGNS.map(({ name, gloss }, index) => (
        <Row
          key={name}
          lead={<SignGlyph signIndex={index} size={48} />}
          title={`${name}: ${gloss}`}
          detail={otherNames(index)}
        />
      ))}
    </Group>
  ),
  numerals: (): JSX.Element => (
    <Card>
      <Line wrap gap="lg" style={styles.numerals}>
        {Array.from({ length: 20 }, (_, n) => (
          <Stack key={n} gap="xs" style={styles.numeral}>
            <Numeral n={n} size={44} />
            <Txt kind="label">{n}</Txt>
          </Stack>
        ))}
      </Line>
    </Card>
  ),
  directions: (): JSX.Element => (
    <Group>
      {SIGN_QUARTERS.map((quarter) => (
        <Row
          key={quarter.direction}
          lead={<Swatch colour={quarter.colour} />}
          title={capitalised(formatQuarter(quarter))}
          detail={SIGNS.filter(({ direction }) => direction === quarter.direction)
            .map(({ name }) => name)
            .join(', ')}
        />
      ))}
    </Group>
  ),
};

export function ArticleScreen({ route }: RouteProps<'Article'>): JSX.Element | null {
  const article = ARTICLES.find(({ id }) => id === route.params.id);
  if (!article) return null;
  return (
    <InnerScreen title={article.title}>
      <Card>
        {article.paragraphs.map((paragraph) => (
          <Txt key={paragraph}>{paragraph}</Txt>
        ))}
      </Card>
      {article.figure && FIGURES[article.figure]()}
    </InnerScreen>
  );
}

const styles = StyleSheet.create({
  numerals: { alignItems: 'flex-end', justifyContent: 'center' },
  numeral: { alignItems: 'center' },
});
