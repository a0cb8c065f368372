import type { PassageView } from '@obt/sync';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/data';
import { Player } from '@/shared/audio/Player';
import { NoticeBanner } from '@/shared/NoticeBanner';
import { SyncBadge } from '@/shared/SyncBadge';
import { Banner, Button, EmptyState, goBack, Screen, Stone, Text } from '@/ui';
import { RecordBar } from './RecordBar';
import { Takes } from './Takes';
import { workOn } from './work';

/** Shows no source, guide or terms: a back translation must come from the recording alone. */
export function BackTranslate({ view }: { view: PassageView }) {
  const { t } = useTranslation();
  const { memberId } = useMe();
  const { passage, standing, scope } = view;
  const work = workOn(view, 'backTranslation');
  const draft = standing.step === 'backTranslation' ? scope.get('take', standing.draft?.takeId) : undefined;
  const isOpen = draft && !work.submission;
  return (
    <Screen
      title={passage.reference}
      subtitle={t('record.backTranslation')}
      end={<SyncBadge />}
      footer={
        isOpen ? (
          <RecordBar work={work} />
        ) : (
          <Button kind="main" icon="check" label={t('common.done')} onPress={goBack} />
        )
      }
    >
      <NoticeBanner passageId={passage.id} />
      {draft ? (
        <>
          <Stone gap="s" tone="backTranslation">
            <Text variant="label">{t('record.translation')}</Text>
            <Player label={t('record.translation')} passageId={passage.id} take={draft} eager />
          </Stone>
          {isOpen && standing.draft?.recordedBy.includes(memberId) && (
            <Banner icon="info" tone="caution" text={t('record.notIndependentText')} />
          )}
          <Takes view={view} work={work} />
        </>
      ) : (
        <EmptyState icon="backTranslation" tone="backTranslation" title={t('record.backNotNow')} />
      )}
    </Screen>
  );
}
