import { useTranslation } from '@/i18n/words';
import { system } from '@/platform/system';
import { Button, QrCode, Text, useToast } from '@/ui';

export function SharedLink({ link }: { link: string }) {
  const { t } = useTranslation();
  return (
    <>
      <QrCode value={link} label={t('team.qrCode')} />
      <Text variant="detail" quiet centered selectable>
        {link}
      </Text>
    </>
  );
}

export function ShareButton({ link }: { link: string }) {
  const { t } = useTranslation();
  const toast = useToast();
  const share = async () =>
    (await system.shareText(link)) === 'copied' && toast({ text: t('team.copied'), icon: 'copy' });
  return <Button kind="main" icon="share" label={t('team.share')} onPress={share} />;
}
