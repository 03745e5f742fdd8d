import { useState, type JSX } from 'react';
import { Group } from '../../components/base/Card';
import { LinkRow } from '../../components/base/Row';
import { Confirm } from '../../components/layouts/Confirm';
import { useLauncher } from '../../store/context';

export function WipeGroup(): JSX.Element {
  const launcher = useLauncher();
  const [step, setStep] = useState<'first' | 'second'>();
  const cancel = (): void => setStep(undefined);

  const wipe = (): void => {
    cancel();
    void launcher.wipe();
  };
  return (
    <Group>
      <LinkRow lead="trash-2" title="Wipe all data" danger onPress={() => setStep('first')} />
      {step && (
        <Confirm
          key={step}
          onCancel={cancel}
          {...(step === 'second'
            ? {
                title: 'Are you sure?',
                text: 'This cannot be undone. Every reflection you have written will be gone.',
                action: 'Wipe everything',
                onConfirm: wipe,
              }
            : {
                title: 'Wipe all data?',
                text: 'This removes your birth data, readings, drafts, questions, companions and settings from this device, and any cloud copy.',
                action: 'Continue',
                onConfirm: () => setStep('second'),
              })}
        />
      )}
    </Group>
  );
}
