import { observer } from 'mobx-react-lite';
import type { JSX } from 'react';
import { EditorScreen } from '../../components/layouts/EditorScreen';
import { BirthFields } from './BirthFields';
import { useBirthForm } from './useBirthForm';

export const BirthEditorScreen = observer(function BirthEditorScreen(): JSX.Element {
  const { form, save } = useBirthForm();
  return (
    <EditorScreen title="Edit birth data" changed={form.formState.isDirty} onSave={save}>
      <BirthFields form={form} />
    </EditorScreen>
  );
});
