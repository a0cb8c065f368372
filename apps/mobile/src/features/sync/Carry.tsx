import { amountOf, CarryRefused, type CarryChoice, type Opened } from '@obt/sync';
import dayjs from 'dayjs';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { useMe, usePassage, usePhone, useStored, useWatched } from '@/data';
import { formatAmount, formatBytes } from '@/i18n/format';
import { useTranslation } from '@/i18n/words';
import { incoming } from '@/platform/incoming';
import { largeFiles } from '@/platform/largeFiles';
import type { OpenFile } from '@/platform/types';
import { Facts } from '@/shared/Facts';
import { SyncBadge } from '@/shared/SyncBadge';
import { useProgress } from '@/shared/useProgress';
import { Banner, Button, Choices, EmptyState, IsCovered, Screen, Sheet, Text, useToast, type Choice } from '@/ui';

export function Carry() {
  const { t } = useTranslation();
  const phone = usePhone();
  const me = useMe();
  const { track, bar } = useProgress();
  const { passageId = '' } = useLocalSearchParams<{ passageId?: string }>();
  const passage = usePassage(passageId)?.passage;
  const [what, setWhat] = useState<'passage' | 'new' | 'all'>(passageId ? 'passage' : 'new');
  const [outcome, setOutcome] = useState<Opened | CarryRefused>();
  const [filesMade, setFilesMade] = useState(0);
  const choice: CarryChoice = what === 'passage' ? { passageId } : what;
  const planned = useStored(['carry', me.memberId, choice, filesMade], () => phone.carrier.describe(me, choice));
  const showRefusal = (error: unknown) => (error instanceof CarryRefused ? setOutcome(error) : Promise.reject(error));

  async function send() {
    // Its name says nothing of the work.
    const file = largeFiles.create(`${dayjs().format('YYYY-MM-DD-HHmm')}-${phone.device.randomId(3)}.stones`);
    await track(t('carry.making'), (report) => phone.carrier.write(me, choice, file.write, report)).then(
      () => (setFilesMade(filesMade + 1), file.handOver()),
      (error: unknown) => (file.discard(), showRefusal(error)),
    );
  }

  const open = (coming: OpenFile | Promise<OpenFile>) =>
    track(t('carry.opening'), async (report) => {
      const file = await coming;
      return phone.carrier.open(file, report).finally(file.close);
    }).then(setOutcome, showRefusal);

  async function pick() {
    const file = await largeFiles.pick();
    if (file) await open(file);
  }

  useIncomingFile(open, !bar);

  const choices: Choice<typeof what>[] = [
    ...(passage ? [{ value: 'passage' as const, label: passage.reference }] : []),
    { value: 'new', label: t('carry.new') },
    { value: 'all', label: t('carry.all') },
  ];
  return (
    <Screen
      title={t('carry.title')}
      help="carry"
      end={<SyncBadge />}
      footer={
        bar ?? (
          <>
            <Button kind="strong" icon="folder" label={t('carry.open')} onPress={pick} />
            <Button kind="main" icon="share" label={t('carry.send')} disabled={!planned} onPress={send} />
          </>
        )
      }
    >
      <Choices label={t('carry.what')} choices={choices} value={what} onChange={setWhat} grow />
      {planned && (
        <>
          <Facts
            facts={[
              [t('carry.size'), formatBytes(t, planned.bytes)],
              [t('sync.changesWaiting'), t('sync.changes', { count: planned.ops })],
              [t('sync.audioWaiting'), formatAmount(t, amountOf(planned.audio))],
            ]}
          />
          <Text variant="detail" quiet>
            {t('carry.readers', { count: planned.readers })}
          </Text>
        </>
      )}
      <Banner icon="carry" text={t('carry.intro')} />
      {outcome instanceof CarryRefused ? (
        <Sheet title={t('carry.title')} onClose={() => setOutcome(undefined)}>
          <Banner icon="warning" tone="danger" text={t(`carry.refused.${outcome.why}`)} />
        </Sheet>
      ) : (
        outcome && <Arrived opened={outcome} onClose={() => setOutcome(undefined)} />
      )}
    </Screen>
  );
}

/** Opens a file that was tapped in another app, once this screen is in view and free. */
function useIncomingFile(open: (file: Promise<OpenFile>) => Promise<void>, isFree: boolean) {
  const { t } = useTranslation();
  const toast = useToast();
  const waiting = useWatched(incoming.waiting);
  const isCovered = use(IsCovered);
  const isReady = useIsFocused() && !isCovered && isFree;
  const take = useEffectEvent(() => {
    const file = incoming.take();
    if (file) open(file).catch(() => toast({ text: t('common.saveFailed'), icon: 'warning' }));
  });
  useEffect(() => (waiting && isReady ? take() : undefined), [waiting, isReady]);
}

function Arrived({ opened, onClose }: { opened: Opened; onClose(): void }) {
  const { t } = useTranslation();
  const { senderName, ops, passages, takes, bytes, forged, lacking, isCutOff } = opened;
  const isNew = ops + passages + takes > 0;
  return (
    <Sheet title={t('carry.from', { name: senderName })} onClose={onClose}>
      {forged > 0 && <Banner icon="warning" tone="danger" text={t('carry.forged', { count: forged })} />}
      {lacking > 0 && <Banner icon="warning" tone="caution" text={t('carry.lacking', { count: lacking })} />}
      {isCutOff && lacking === 0 && <Banner icon="warning" tone="caution" text={t('carry.cutOff')} />}
      {forged + lacking === 0 && !isCutOff && (
        <EmptyState icon="done" tone="good" text={isNew ? undefined : t('carry.nothingNew')} />
      )}
      {isNew && (
        <Facts
          facts={[
            [t('carry.changes'), String(ops)],
            [t('carry.audio'), formatAmount(t, { takes, bytes })],
            [t('carry.news'), String(passages)],
          ]}
        />
      )}
      <Button kind="main" icon="next" label={t('common.goHome')} onPress={() => (onClose(), router.dismissTo('/'))} />
    </Sheet>
  );
}
