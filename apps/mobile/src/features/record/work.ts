import { FormatsDiffer } from '@obt/audio';
import { foldedTakeIds, takesOfKind, type Range, type Take, type TranslationKind } from '@obt/rules';
import { spanOf } from '@obt/scripture';
import { readPassage, spliceTakes, whole, type Part, type PassageView } from '@obt/sync';
import { serverErrorText, useMe, usePhone, useRecorder, useServices } from '@/data';
import { useTranslation } from '@/i18n/words';
import { pinsOf } from '@/shared/notes/Responses';
import { useToast } from '@/ui';

/** Drafting and back-translating differ only in what is gathered here. */
export function workOn(view: PassageView, kind: TranslationKind) {
  const { passage, text, standing, takes: everyTake } = view;
  const isDraft = kind === 'draft';
  const basisId = isDraft ? text?.sourceEditId : standing.draft?.id;
  const keptId = isDraft ? passage.keptTakeId : passage.keptBackTakeId;
  const takes = takesOfKind(everyTake, kind, basisId);
  const folded = foldedTakeIds(takes);
  const shelfOf = (take: Take) => {
    if (take.deletedAt !== null) return take.purged ? 'gone' : 'trash';
    if (take.id === keptId) return 'shown';
    return folded.has(take.id) || take.covers ? 'folded' : take.faint ? 'faint' : 'shown';
  };
  const returned = standing.returned && (standing.next === 'record') === isDraft;
  const returnCheck = view.checks
    .filter(({ effect, outcome }) => returned && effect === 'counts' && outcome !== 'approved')
    .at(-1);
  const pins = returnCheck ? pinsOf(view, returnCheck.id) : [];
  return {
    returned,
    returnCheck,
    pins,
    /** The first note that can be answered by saying one part again. */
    pinToMend: pins.find(({ done, about }) => !done && view.scope.get('take', about?.pin?.takeId)?.kind === kind),
    passageId: passage.id,
    kind,
    basisId,
    hasVerses: isDraft && passage.book !== null && spanOf(passage.order).from < spanOf(passage.order).to,
    submitCommand: isDraft ? ('submitDraft' as const) : ('submitBackTranslation' as const),
    kept: takes.find(({ id }) => id === keptId),
    submission: isDraft ? standing.draft : standing.back,
    numberOf: (take: Take) => takes.findIndex(({ id }) => id === take.id) + 1,
    on: (shelf: ReturnType<typeof shelfOf>) => takes.filter((take) => shelfOf(take) === shelf),
  };
}

export type Work = ReturnType<typeof workOn>;

export const canSplice = (take: Take, memberId: string) => take.authorId === memberId && take.audio.format === 'm4a';

/** A member's takes that can be joined, and those of them that came from the latest hands-free sitting. */
export function joinableIn(work: Work, memberId: string) {
  const all = work.submission ? [] : work.on('shown').filter((take) => canSplice(take, memberId));
  return { all, sitting: all.filter(({ sittingId }) => sittingId && sittingId === all.at(-1)?.sittingId) };
}

type Move = { is: 'record' | 'mend' | 'join' | 'submit' | 'wait' } | { is: 'keep'; takeId: string };

/** The one control that is coral, so that someone who doesn't read is led from the microphone to sending. */
export function nextMove(work: Work, memberId: string): Move {
  const { kept, submission, pinToMend, returnCheck } = work;
  if (submission) return { is: 'wait' };
  if (pinToMend) return { is: 'mend' };
  // A take that was sent back can go again, but a better one is what is asked for.
  if (kept?.authorId === memberId && !(returnCheck && kept.shared)) return { is: 'submit' };
  const { all, sitting } = joinableIn(work, memberId);
  const newest = all.at(-1);
  if (!newest || newest.fault === 'silent' || newest.position < (returnCheck?.position ?? 0)) return { is: 'record' };
  return sitting.length > 1 ? { is: 'join' } : { is: 'keep', takeId: newest.id };
}

/** Gives the function that makes a new take of parts, and resolves to its id if it did. */
export function useSplice(passageId: string) {
  const { t } = useTranslation();
  const phone = usePhone();
  const me = useMe();
  const toast = useToast();
  return async (parts: Part[], covered?: Parameters<typeof spliceTakes>[4]): Promise<string | undefined> => {
    try {
      const takeId = await spliceTakes(phone, me, passageId, parts, covered);
      if (!covered) toast({ text: t('record.madeTake') });
      return takeId;
    } catch (error) {
      toast({
        text: error instanceof FormatsDiffer ? t('record.formatsDiffer') : serverErrorText(t, error),
        icon: 'warning',
      });
    }
  };
}

/** Gives the function that records in place of a part of a take, and resolves to the new take's id if it did. */
export function useMend({ passageId, kind, basisId }: Work) {
  const { phone, recorder } = useServices();
  const me = useMe();
  const record = useRecorder();
  const splice = useSplice(passageId);
  return async (take: Take, { fromMs, toMs }: Range): Promise<string | undefined> => {
    const [takeId] = await record({ passageId, kind, basisId });
    const spoken = (await readPassage(phone.db, me, passageId))?.scope.get('take', takeId);
    // An interrupted recording stays a take of its own, and is not put in the part's place.
    if (!spoken || recorder.state.get().is !== 'idle') return undefined;
    return splice([
      { take, fromMs: 0, toMs: fromMs },
      whole(spoken),
      { take, fromMs: toMs, toMs: take.audio.durationMs },
    ]);
  };
}
