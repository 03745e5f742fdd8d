import { useId, type ComponentProps, type JSX } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { formatCount } from '../../engine';
import { lengthOf } from '../../helpers/text';
import { Line, Stack } from '../base/Stack';
import { Problem, Txt } from '../base/Txt';

interface Props extends Omit<ComponentProps<typeof TextInput>, 'label' | 'error'> {
  readonly label: string;
  /** The label is for screen readers only. */
  readonly unlabelled?: boolean;
  readonly hint?: string;
  readonly problem?: string;
  /** Marks the field as wrong where its message is shown by the form. */
  readonly invalid?: boolean;
  /** Shows a count. Longer text is refused by the form; cutting it here would lose a paste. */
  readonly limit?: number;
}

/** A text field with its label above and its hint or error below. */
export function Field({
  label,
  unlabelled,
  hint,
  problem,
  invalid,
  limit,
  style,
  ...input
}: Props): JSX.Element {
  const noteId = useId();
  const wrong = invalid ?? problem !== undefined;
  const note = problem ?? hint;
  return (
    <Stack gap="xs">
      {!unlabelled && (
        <Line spread wrap gap="xs">
          <Txt kind="label">{label}</Txt>
          {limit !== undefined && (
            <Txt kind="caption" ink="muted">
              {formatCount(lengthOf(input.value ?? ''))} of {formatCount(limit)}
            </Txt>
          )}
        </Line>
      )}
      <TextInput
        mode="outlined"
        aria-label={label}
        accessibilityHint={note}
        {...{ 'aria-invalid': wrong, 'aria-describedby': note && noteId }}
        error={wrong}
        style={[!input.multiline && styles.oneLine, style]}
        {...input}
      />
      {note ? (
        <Stack id={noteId}>
          {problem ? (
            <Problem text={problem} />
          ) : (
            <Txt kind="small" ink="muted">
              {hint}
            </Txt>
          )}
        </Stack>
      ) : null}
    </Stack>
  );
}

interface BoundProps<Values extends FieldValues> extends Props {
  readonly control: Control<Values>;
  readonly name: FieldPathByValue<Values, string>;
  /** The form shows this field's error itself. */
  readonly quiet?: boolean;
}

/** A Field that react-hook-form fills, checks and focuses. */
export function BoundField<Values extends FieldValues>({
  control,
  name,
  quiet,
  onChangeText,
  ...rest
}: BoundProps<Values>): JSX.Element {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      {...rest}
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChangeText?.(text);
        onChange(text);
      }}
      onBlur={onBlur}
      invalid={fieldState.invalid}
      problem={quiet ? undefined : fieldState.error?.message}
    />
  );
}

/** For fields that hold no prose. */
export const VERBATIM = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
} as const;

const styles = StyleSheet.create({ oneLine: { minHeight: 48 } });
