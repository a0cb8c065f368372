import { isIndependent, type Submission } from '@obt/rules';
import type { PassageView } from '@obt/sync';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from '@/i18n/words';
import { SourceAudio } from '@/shared/audio/SourceAudio';
import { passageHref } from '@/shared/nextStep';
import { SourceText } from '@/shared/SourceText';
import { Button, EmptyState, Fold, Screen, Stone, Tag, Text } from '@/ui';
import { PinningPlayer, type Jotter } from './Pins';

export function Independence({ view, submission }: { view: PassageView; submission: Submission }) {
  const { t } = useTranslation();
  const draft = view.scope.get('submission', submission.draftId);
  return (
    draft && !isIndependent(submission, draft) && <Tag icon="info" tone="caution" label={t('record.notIndependent')} />
  );
}

export const labelOf = (t: TFunction, { draftId }: Submission) =>
  t(draftId ? 'record.backTranslation' : 'record.translation');

export function Title(props: { view: PassageView; submission: Submission }) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="label">{labelOf(t, props.submission)}</Text>
      <Independence {...props} />
    </>
  );
}

/** A recording that a decision is about. */
export function Heard({
  view,
  submission,
  jotter,
}: {
  view: PassageView;
  submission: Submission | null;
  jotter: Jotter;
}) {
  const { t } = useTranslation();
  const take = view.scope.get('take', submission?.takeId);
  if (!submission) return null;
  return (
    <Stone gap="s" tone={submission.draftId ? 'backTranslation' : undefined}>
      <Title view={view} submission={submission} />
      {take && <PinningPlayer view={view} take={take} label={labelOf(t, submission)} jotter={jotter} />}
    </Stone>
  );
}

export function SourceOnRequest({ view, startsOpen }: { view: PassageView; startsOpen?: boolean }) {
  const { t } = useTranslation();
  return (
    <Fold icon="book" label={t('checks.showSource')} startsOpen={startsOpen}>
      <SourceAudio view={view} canRecord={false} />
      <SourceText view={view} />
    </Fold>
  );
}

/** Leaves a finished decision for the timeline that now shows it. */
export const showTimeline = (passageId: string) => router.dismissTo(`${passageHref(passageId)}?tab=checks`);

export function NothingToDecide({ view: { passage }, why }: { view: PassageView; why?: string }) {
  const { t } = useTranslation();
  const footer = (
    <Button kind="main" icon="book" label={t('checks.openPassage')} onPress={() => showTimeline(passage.id)} />
  );
  return (
    <Screen title={passage.reference} footer={footer}>
      <EmptyState icon="done" title={t('checks.nothingToReview')} text={why} />
    </Screen>
  );
}
