import { useState, type JSX } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Card } from '../../components/base/Card';
import { Txt } from '../../components/base/Txt';
import { dateFieldsOf, dateProblems, isoOfFields } from '../../components/form/dateForm';
import { DateInputs } from '../../components/form/DateInputs';
import { BoundField } from '../../components/form/Field';
import { rules } from '../../components/form/formErrors';
import { EditorScreen } from '../../components/layouts/EditorScreen';
import { LABEL_LIMIT } from '../../constants/limits';
import type { DateFields } from '../../engine';
import { overLimit } from '../../helpers/text';
import { useDaybook } from '../../store/context';
import type { RouteProps } from '../../types/routes';

interface Values extends DateFields {
  readonly label: string;
}

const resolver = rules<Values>((values) => ({
  label: values.label.trim()
    ? overLimit(values.label.trim(), LABEL_LIMIT)
    : 'Enter a name or a label.',
  ...dateProblems(values),
}));

export function CompanionEditorScreen({ route }: RouteProps<'CompanionEditor'>): JSX.Element {
  const { companions } = useDaybook();
  const [existing] = useState(() => companions.find(route.params.id));
  const form = useForm<Values>({
    resolver,
    defaultValues: { label: existing?.label ?? '', ...dateFieldsOf(existing?.birthDate) },
  });
  const save = (close: () => void): Promise<unknown> =>
    form.handleSubmit((values) =>
      companions
        .save({ label: values.label.trim(), birthDate: isoOfFields(values) }, existing)
        .then(close),
    )();
  return (
    <EditorScreen
      title={existing ? 'Edit companion' : 'New companion'}
      changed={form.formState.isDirty}
      onSave={save}
    >
      <FormProvider {...form}>
        <Card>
          <BoundField
            control={form.control}
            name="label"
            label="Name or label"
            limit={LABEL_LIMIT}
          />
          <Txt kind="title" heading={2}>
            Birth date
          </Txt>
          <DateInputs />
        </Card>
      </FormProvider>
    </EditorScreen>
  );
}
