import type { Response } from '@obt/rules';
import { rangeToMend, type PassageView } from '@obt/sync';
import { useCommands, useLevels } from '@/data';
import { useMend, type Work } from './work';

/** Answers a pinned note by mending the kept take and keeping the result, so that one mend after another adds up. */
export function useMendNote(view: PassageView, work: Work, note: Response | undefined) {
  const { runAll } = useCommands();
  const mend = useMend(work);
  const pin = note?.about?.pin;
  const take = work.kept ?? view.scope.get('take', pin?.takeId);
  const levels = useLevels(take?.id ?? '');
  if (!note || !pin || take?.audio.format !== 'm4a') return undefined;
  const range = levels && rangeToMend(view, pin, take, levels);
  const { passageId } = work;

  const sayAgain = async () => {
    const takeId = range && (await mend(take, range));
    if (!takeId) return;
    await runAll([
      { command: 'keepTake', args: { passageId, takeId } },
      { command: 'tickNote', args: { passageId, responseId: note.id, done: true } },
    ]);
  };
  return { take, range, sayAgain };
}
