import type { JSX } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import {
  dayNumberOf,
  formatDayInFull,
  formatYear,
  readDateFields,
  yearFieldText,
  type DateFields,
  type Era,
} from '../../engine';
import { Action } from '../base/Action';
import { Line, Stack } from '../base/Stack';
import { Problem, Txt } from '../base/Txt';
import { useTextWidth } from '../hooks/theme';
import { Choice } from './Choice';
import { BoundField, VERBATIM } from './Field';

const ERAS: readonly Era[] = ['CE', 'BCE'];

const PARTS = [
  { name: 'day', label: 'Day', placeholder: '1–31', inputMode: 'numeric', width: 62 },
  { name: 'month', label: 'Month', placeholder: 'May or 5', inputMode: 'text', width: 100 },
  { name: 'year', label: 'Year', placeholder: 'YYYY', inputMode: 'numeric', width: 72 },
] as const;
const NAMES = PARTS.map(({ name }) => name);

/** Day, Month, Year and the era switch, inside a form that has those four values. */
export function DateInputs(): JSX.Element {
  const { control, setValue, trigger, setFocus } = useFormContext<DateFields>();
  const { errors, isSubmitted } = useFormState({ control });
  const [day, month, year, era] = useWatch({ control, name: ['day', 'month', 'year', 'era'] });
  const scale = useTextWidth(1);
  const read = readDateFields({ day, month, year, era });
  const years =
    errors.year && 'faults' in read ? read.faults.flatMap((fault) => fault.years ?? []) : [];

  // One part can mend another, as a leap year does 29 February, so all three are checked again.
  const change = (name: keyof DateFields, value: string): void => {
    setValue(name, value, { shouldDirty: true });
    if (isSubmitted) void trigger(NAMES);
  };

  return (
    <Stack gap="sm">
      <Line gap="sm" wrap>
        {PARTS.map(({ width, ...part }, index) => (
          <Stack key={part.name} style={{ flexGrow: width, flexBasis: width * scale }}>
            <BoundField
              {...part}
              {...VERBATIM}
              control={control}
              quiet
              contentStyle={{ paddingHorizontal: 12, minWidth: 0 }}
              onChangeText={(text) => change(part.name, text)}
              blurOnSubmit={part.name === 'year'}
              onSubmitEditing={() =>
                NAMES.slice(index + 1, index + 2).forEach((next) => setFocus(next))
              }
            />
          </Stack>
        ))}
      </Line>
      {NAMES.map((name) => (
        <Problem key={name} text={errors[name]?.message} />
      ))}
      {years.length > 0 && (
        <Line gap="sm" wrap>
          {years.map((meant) => (
            <Action
              key={meant}
              label={formatYear(meant)}
              onPress={() => change('year', yearFieldText(meant))}
            />
          ))}
        </Line>
      )}
      <Choice label="Era" options={ERAS} value={era} onChange={(chosen) => change('era', chosen)} />
      <Txt kind="small" ink="muted">
        {'date' in read
          ? formatDayInFull(dayNumberOf(read.date))
          : 'Any Gregorian date from 3114 BCE to 2100.'}
      </Txt>
    </Stack>
  );
}
