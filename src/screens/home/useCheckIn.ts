import { useSave } from '../../components/hooks/useSave';
import { actionOf } from '../../helpers/dailyWords';
import { dayOfIso } from '../../helpers/localDate';
import { overLimit } from '../../helpers/text';
import { useDaybook } from '../../store/context';
import { reflectionLimit, type CheckIn } from '../../store/PracticeStore';

export interface CheckInModel {
  readonly form: CheckIn;
  readonly action: string;
  readonly limit: number;
  readonly tooLong: string | undefined;
  readonly problem: string | undefined;
  /** "changed" is a completed Reading with edits that are not saved yet. */
  readonly state: 'open' | 'completed' | 'changed';
  readonly onEdit: (patch: Partial<CheckIn>) => void;
  readonly onComplete: () => void;
}

export function useCheckIn(date: string, onSaved?: () => void): CheckInModel {
  const { practice } = useDaybook();
  const { run, problem } = useSave();
  const form = practice.formOn(date);
  const reading = practice.readingOn(date);
  const limit = reflectionLimit(reading);
  const tooLong = overLimit(form.reflection, limit);
  return {
    form,
    action: reading?.actionText ?? actionOf(dayOfIso(date)),
    limit,
    tooLong,
    problem: problem ?? practice.drafts.problems.get(date),
    state: !reading ? 'open' : practice.hasChanges(date) ? 'changed' : 'completed',
    onEdit: (patch) => practice.edit(date, patch),
    onComplete() {
      if (!tooLong) void run(() => practice.complete(date).then(onSaved));
    },
  };
}
