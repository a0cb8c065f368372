import { isIndependent, type Submission } from '@obt/rules';
import type { PassageView } from '@obt/sync';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Player } from '@/shared/audio/Player';
import { SourceAudio } from '@/shared/audio/SourceAudio';
import { passageHref } from '@/shared/nextStep';
import { SourceText } from '@/shared/SourceText';
import { Button, EmptyState, Fold, Screen, Stone, Tag, Text } from '@/ui';

export function SubmissionPlayer({
  view,
  submission,
  eager,
}: {
  view: PassageView;
  submission: Submission;
  eager?: boolean;
}) {
  const { t } = useTranslation();
  const take = view.scope.get('take', submission.takeId);
  const draft = view.scope.get('submission', submission.draftId);
  const label = t(draft ? 'record.backTranslation' : 'record.translation');
  return (
    <>
      {draft && !isIndependent(submission, draft) && (
        <Tag icon="info" tone="caution" label={t('record.notIndependent')} />
      )}
      {take && <Player label={label} passageId={view.passage.id} take={take} eager={eager} />}
    </>
  );
}

/** The recordings that a decision is about. */
export function Heard({ view, submissions }: { view: PassageView; submissions: (Submission | null)[] }) {
  const { t } = useTranslation();
  return submissions.map(
    (submission) =>
      submission && (
        <Stone key={submission.id} gap="s" tone={submission.draftId ? 'backTranslation' : undefined}>
          <Text variant="label">{t(submission.draftId ? 'record.backTranslation' : 'record.translation')}</Text>
          <SubmissionPlayer view={view} submission={submission} eager />
        </Stone>
      ),
  );
}

export function SourceOnRequest({ view }: { view: PassageView }) {
  const { t } = useTranslation();
  return (
    <Fold icon="book" label={t('checks.showSource')}>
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
