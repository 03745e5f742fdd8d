import { useState, type JSX } from 'react';
import { Action } from '../../components/base/Action';
import { Stack } from '../../components/base/Stack';
import { Txt } from '../../components/base/Txt';
import { themed } from '../../components/hooks/theme';
import { RADIUS, SPACE } from '../../constants/theme';
import { NOTATION, type Step, type Working } from '../../engine';
import { stepLines } from '../../helpers/chart/stepLines';

function Steps({
  caption,
  steps,
  from,
}: {
  readonly caption: string;
  readonly steps: readonly Step[];
  readonly from: number;
}): JSX.Element {
  const styles = useStyles();
  return (
    <Stack gap="lg">
      <Txt kind="overline" ink="accent" heading={3}>
        {caption}
      </Txt>
      {steps.map((step, index) => {
        const [formula, substituted, result] = stepLines(step);
        return (
          <Stack key={index} gap="sm">
            <Txt kind="small">
              <Txt kind="label" ink="accent">
                {from + index}.
              </Txt>{' '}
              {step.explanation}
            </Txt>
            <Stack accessible gap="xs" style={styles.sum}>
              <Txt kind="mono" ink="muted" selectable>
                {formula}
              </Txt>
              <Txt kind="mono" selectable>
                {substituted}
              </Txt>
              <Txt kind="mono" ink="accent" selectable>
                {result}
              </Txt>
            </Stack>
          </Stack>
        );
      })}
    </Stack>
  );
}

interface Props {
  readonly from: string;
  readonly to: string;
  /** Called only while the panel is open. */
  readonly work: () => Working;
}

/** The Show working button, and the numbered steps that it opens. */
export function WorkingPanel({ from, to, work }: Props): JSX.Element {
  const [open, setOpen] = useState(false);
  const working = open && work();
  return (
    <Stack gap="lg">
      <Action
        label={open ? 'Hide working' : 'Show working'}
        icon={open ? 'chevron-up' : 'chevron-down'}
        expanded={open}
        onPress={() => setOpen(!open)}
      />
      {working && (
        <>
          <Txt kind="small" ink="muted">
            {NOTATION}
          </Txt>
          <Steps caption={`From the ${from} to the day number`} steps={working.opening} from={1} />
          <Steps
            caption={`From the day number to the ${to}`}
            steps={working.steps}
            from={working.opening.length + 1}
          />
          <Txt kind="strong">Result: {working.answer}</Txt>
        </>
      )}
    </Stack>
  );
}

const useStyles = themed((palette) => ({
  sum: { padding: SPACE.md, borderRadius: RADIUS.button, backgroundColor: palette.chip },
}));
