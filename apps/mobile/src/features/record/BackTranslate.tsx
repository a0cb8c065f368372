import type { Submission, Take } from '@obt/rules';
import { backParts, type PassageView } from '@obt/sync';
import { useState, type ReactNode } from 'react';
import { useLevels, useMe } from '@/data';
import { useTranslation } from '@/i18n/words';
import { Player } from '@/shared/audio/Player';
import { NoticeBanner } from '@/shared/NoticeBanner';
import { SyncBadge } from '@/shared/SyncBadge';
import { Banner, Button, EmptyState, goBack, Screen, Stone, Tabs, Text } from '@/ui';
import { PartByPart } from './PartByPart';
import { RecordBar } from './RecordBar';
import { Takes } from './Takes';
import { workOn } from './work';

/** Shows no source, guide or terms: a back translation must come from the recording alone. */
export function BackTranslate({ view }: { view: PassageView }) {
  const { t } = useTranslation();
  const { draft, step } = view.standing;
  const take = step === 'backTranslation' ? view.scope.get('take', draft?.takeId) : undefined;
  if (draft && take) return <Open key={draft.id} view={view} draft={draft} take={take} />;
  return (
    <Frame view={view}>
      <EmptyState icon="backTranslation" tone="backTranslation" title={t('record.backNotNow')} />
    </Frame>
  );
}

function Frame({
  view: { passage },
  header,
  footer,
  children,
}: {
  view: PassageView;
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <Screen
      help="backTranslate"
      title={passage.reference}
      subtitle={t('record.backTranslation')}
      end={<SyncBadge />}
      header={header}
      footer={footer || <Button kind="main" icon="check" label={t('common.done')} onPress={goBack} />}
    >
      <NoticeBanner passageId={passage.id} />
      {children}
    </Screen>
  );
}

function Open({ view, draft, take }: { view: PassageView; draft: Submission; take: Take }) {
  const { t } = useTranslation();
  const { memberId } = useMe();
  const levels = useLevels(take.id);
  const work = workOn(view, 'backTranslation');
  // Someone who has begun in one go goes on so.
  const [way, setWay] = useState<'parts' | 'whole'>(
    work.on('shown').some(({ alignment }) => !alignment) ? 'whole' : 'parts',
  );
  const parts = levels && !work.submission ? backParts(view, draft, levels, memberId) : [];

  const header = parts.length > 1 && (
    <Tabs<typeof way>
      tabs={[
        { value: 'parts', icon: 'cut', label: t('record.partByPart') },
        { value: 'whole', icon: 'waveform', label: t('record.inOneGo') },
      ]}
      value={way}
      onChange={setWay}
    />
  );
  const warning = !work.submission && draft.recordedBy.includes(memberId) && (
    <Banner icon="info" tone="caution" text={t('record.notIndependentText')} />
  );
  if (header && way === 'parts') {
    return (
      <PartByPart view={view} work={work} draft={draft} take={take} parts={parts}>
        {(footer, body) => (
          <Frame view={view} header={header} footer={footer}>
            {body}
            {warning}
          </Frame>
        )}
      </PartByPart>
    );
  }
  return (
    <Frame view={view} header={header} footer={!work.submission && <RecordBar view={view} work={work} />}>
      <Stone gap="s" tone="backTranslation">
        <Text variant="label">{t('record.translation')}</Text>
        <Player label={t('record.translation')} passageId={work.passageId} take={take} eager />
      </Stone>
      {warning}
      <Takes view={view} work={work} />
    </Frame>
  );
}
