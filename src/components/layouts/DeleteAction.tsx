import { useState, type JSX } from 'react';
import { Action } from '../base/Action';
import { Problem } from '../base/Txt';
import { useSave } from '../hooks/useSave';
import { Confirm } from './Confirm';

interface Props {
  readonly verb?: string;
  /** "reading" gives "Delete reading" and "Delete this reading?". */
  readonly noun: string;
  readonly warning: string;
  readonly onDelete: () => Promise<unknown>;
}

/** A button that deletes after asking. */
export function DeleteAction({ verb = 'Delete', noun, warning, onDelete }: Props): JSX.Element {
  const [asking, setAsking] = useState(false);
  const { run, problem } = useSave();
  const confirm = (): void => {
    setAsking(false);
    void run(onDelete);
  };
  return (
    <>
      <Action
        label={`${verb} ${noun}`}
        icon="trash-2"
        look="danger"
        onPress={() => setAsking(true)}
      />
      <Problem text={problem} />
      {asking && (
        <Confirm
          title={`${verb} this ${noun}?`}
          text={warning}
          action={verb}
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
