import { KEEP_OFFLINE_KEY, readLackingAmount } from '@obt/sync';
import { useState } from 'react';
import { useMe, usePhone, usePreference, useStored } from '@/data';
import { formatAmount } from '@/i18n/format';
import { useTranslation } from '@/i18n/words';
import { Banner, Button, Chip, Sheet, Text } from '@/ui';

export function KeepOffline({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const phone = usePhone();
  const [kept = [], setKept] = usePreference<string[]>(useMe().memberId, KEEP_OFFLINE_KEY, []);
  const [isAsking, setIsAsking] = useState(false);
  const isKept = kept.includes(projectId);

  async function toggle() {
    await setKept(isKept ? kept.filter((id) => id !== projectId) : [...kept, projectId]);
    phone.transfers.reconsider('all');
    void phone.sync.now();
    setIsAsking(false);
  }

  return (
    <>
      <Chip icon="download" label={t('project.keepOffline')} selected={isKept} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Sheet title={t('project.keepOffline')} onClose={() => setIsAsking(false)}>
          <Text>{t('project.keepOfflineText')}</Text>
          <Lacking projectId={projectId} />
          <Button
            kind={isKept ? 'river' : 'main'}
            icon={isKept ? 'close' : 'download'}
            label={t(isKept ? 'project.stopKeeping' : 'project.startKeeping')}
            onPress={toggle}
          />
        </Sheet>
      )}
    </>
  );
}

function Lacking({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const me = useMe();
  const lacking = useStored(['lacking', me.memberId, projectId], (db) => readLackingAmount(db, me, projectId));
  if (!lacking) return null;
  if (lacking.takes === 0) return <Banner icon="done" tone="good" text={t('project.allHere')} />;
  return <Banner icon="download" title={t('sync.audioToFetch')} text={formatAmount(t, lacking)} />;
}
