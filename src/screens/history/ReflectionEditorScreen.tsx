import { useState, type JSX } from 'react';
import { useForm } from 'react-hook-form';
import { Card } from '../../components/base/Card';
import { BoundField } from '../../components/form/Field';
import { rules } from '../../components/form/formErrors';
import { EditorScreen } from '../../components/layouts/EditorScreen';
import { formatDay } from '../../engine';
import { dayOfIso } from '../../helpers/localDate';
import { overLimit } from '../../helpers/text';
import { useDaybook } from '../../store/context';
import { reflectionLimit } from '../../store/PracticeStore';
import type { RouteProps } from '../../types/routes';

export function ReflectionEditorScreen({ route }: RouteProps<'ReflectionEditor'>): JSX.Element {
  const { date } = route.params;
  const { practice } = useDaybook();
  // Held as it was opened, so that saving replaces only the text that was seen, whatever syncs in.
  const [reading] = useState(() => practice.readingOn(date));
  const limit = reflectionLimit(reading);
  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    defaultValues: { reflection: reading?.reflection ?? '' },
    resolver: rules<{ reflection: string }>(({ reflection }) => ({
      reflection: overLimit(reflection, limit),
    })),
  });
  const save = (close: () => void): Promise<unknown> =>
    handleSubmit(async ({ reflection }) => {
      if (reading) await practice.rewrite(reading, reflection);
      close();
    })();
  return (
    <EditorScreen title={formatDay(dayOfIso(date))} changed={formState.isDirty} onSave={save}>
      <Card>
        <BoundField
          control={control}
          name="reflection"
          label="Reflection"
          multiline
          limit={limit}
          contentStyle={{ minHeight: 240 }}
        />
      </Card>
    </EditorScreen>
  );
}
