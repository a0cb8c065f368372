import { readSpareAmount, THIS_PHONE, WIFI_ONLY_KEY } from '@obt/sync';
import { useState } from 'react';
import { usePhone, usePreference, useStored } from '@/data';
import { formatAmount, formatBytes } from '@/i18n/format';
import { useTranslation } from '@/i18n/words';
import { system } from '@/platform/system';
import { Button, ListRow, Pebble, Section, Sheet, SwitchRow, Text, useToast } from '@/ui';

export function Space() {
  const { t } = useTranslation();
  const phone = usePhone();
  const toast = useToast();
  const [wifiOnly = false, setWifiOnly] = usePreference<boolean>(THIS_PHONE, WIFI_ONLY_KEY, false);
  const spare = useStored(['spare'], readSpareAmount);
  const [isAsking, setIsAsking] = useState(false);
  if (!spare) return null;

  async function freeUp(bytes: number) {
    await phone.freeUpSpace();
    setIsAsking(false);
    toast({ text: t('sync.freed', { size: formatBytes(t, bytes) }), icon: 'storage' });
  }

  return (
    <Section title={t('sync.dataAndSpace')}>
      {system.knowsNetworkType && (
        <SwitchRow
          icon="wifi"
          title={t('sync.wifiOnly')}
          detail={t('sync.wifiOnlyText')}
          value={wifiOnly}
          onChange={(value) => setWifiOnly(value).then(() => void phone.sync.now())}
        />
      )}
      <ListRow
        start={<Pebble icon="storage" size={44} />}
        title={t('sync.freeUp')}
        detail={spare.takes > 0 ? formatAmount(t, spare) : t('sync.nothingSpare')}
        onPress={spare.takes > 0 ? () => setIsAsking(true) : undefined}
      />
      {isAsking && (
        <Sheet title={t('sync.freeUp')} onClose={() => setIsAsking(false)}>
          <Text>{t('sync.freeUpText')}</Text>
          <Button
            kind="main"
            icon="storage"
            label={t('sync.remove', { size: formatBytes(t, spare.bytes) })}
            onPress={() => freeUp(spare.bytes)}
          />
        </Sheet>
      )}
    </Section>
  );
}
