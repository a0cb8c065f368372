import { FormatsDiffer } from '@obt/audio';
import { foldedTakeIds, takesOfKind, type Take, type TranslationKind } from '@obt/rules';
import { spliceTakes, type Part, type PassageView } from '@obt/sync';
import { useTranslation } from 'react-i18next';
import { serverErrorText, useMe, usePhone } from '@/data';
import { useToast } from '@/ui';

/** Drafting and back-translating differ only in what is gathered here. */
export function workOn({ passage, text, standing, takes: everyTake }: PassageView, kind: TranslationKind) {
  const isDraft = kind === 'draft';
  const basisId = isDraft ? text?.sourceEditId : standing.draft?.id;
  const keptId = isDraft ? passage.keptTakeId : passage.keptBackTakeId;
  const takes = takesOfKind(everyTake, kind, basisId);
  const folded = foldedTakeIds(takes);
  const shelfOf = (take: Take) => {
    if (take.deletedAt !== null) return take.purged ? 'gone' : 'trash';
    if (take.id === keptId) return 'shown';
    return folded.has(take.id) ? 'folded' : take.faint ? 'faint' : 'shown';
  };
  return {
    passageId: passage.id,
    kind,
    basisId,
    submitCommand: isDraft ? ('submitDraft' as const) : ('submitBackTranslation' as const),
    kept: takes.find(({ id }) => id === keptId),
    returned: standing.returned && (standing.next === 'record') === isDraft,
    submission: isDraft ? standing.draft : standing.back,
    numberOf: (take: Take) => takes.findIndex(({ id }) => id === take.id) + 1,
    on: (shelf: ReturnType<typeof shelfOf>) => takes.filter((take) => shelfOf(take) === shelf),
  };
}

export type Work = ReturnType<typeof workOn>;

export const canSplice = (take: Take, memberId: string) => take.authorId === memberId && take.audio.format === 'm4a';

/** Gives the function that makes a new take of parts, and resolves to whether it did. */
export function useSplice(passageId: string) {
  const { t } = useTranslation();
  const phone = usePhone();
  const me = useMe();
  const toast = useToast();
  return async (parts: Part[]): Promise<boolean> => {
    try {
      await spliceTakes(phone, me, passageId, parts);
      toast({ text: t('record.madeTake') });
      return true;
    } catch (error) {
      toast({
        text: error instanceof FormatsDiffer ? t('record.formatsDiffer') : serverErrorText(t, error),
        icon: 'warning',
      });
      return false;
    }
  };
}
