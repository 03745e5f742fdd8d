import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';

export type Problems<Values> = Partial<Record<keyof Values, string | undefined>>;

/** A form's rules as a resolver. They give each field's problem, if it has one. */
export const rules =
  <Values extends FieldValues>(
    problemsOf: (values: Values) => Problems<Values>,
  ): Resolver<Values> =>
  (values) => {
    const found = Object.entries(problemsOf(values)).filter(([, message]) => message);
    if (found.length === 0) return { values, errors: {} };
    const errors = Object.fromEntries(
      found.map(([name, message]) => [name, { type: 'rule', message }]),
    );
    return { values: {}, errors: errors as FieldErrors<Values> };
  };
