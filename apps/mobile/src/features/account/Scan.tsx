import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { system } from '@/platform/system';
import { QrScanner } from '@/platform/QrScanner';
import { parseJoinLink } from '@/shared/links';
import { Banner, Button, Screen, Text, TextField } from '@/ui';

export function Scan() {
  const { t } = useTranslation();
  const [unavailable, setUnavailable] = useState<'denied' | 'missing'>();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();
  // The camera reports a code on every frame that shows it.
  const hasOpened = useRef(false);

  function open(text: string) {
    if (hasOpened.current) return;
    const link = parseJoinLink(text);
    if (!link) return setProblem(t('account.notAnInvite'));
    // A page may only speak to the server that it came from.
    if (system.ownServerUrl && link.server !== system.ownServerUrl) return setProblem(t('account.otherServer', link));
    hasOpened.current = true;
    router.replace({ pathname: '/join/[token]', params: link });
  }

  return (
    <Screen
      title={t('account.scan')}
      footer={typed && <Button kind="main" icon="next" label={t('account.openLink')} onPress={() => open(typed)} />}
    >
      {unavailable ? (
        <Banner
          icon="info"
          tone="caution"
          text={t(unavailable === 'denied' ? 'account.cameraDenied' : 'account.cameraMissing')}
        >
          {unavailable === 'denied' && system.openSettings && (
            <Button kind="strong" icon="settings" label={t('account.openSettings')} onPress={system.openSettings} />
          )}
        </Banner>
      ) : (
        <>
          <QrScanner onScan={open} onUnavailable={setUnavailable} />
          <Text centered>{t('account.scanHint')}</Text>
        </>
      )}
      <TextField
        label={t('account.pasteLink')}
        value={typed}
        error={problem}
        onChangeText={setTyped}
        onSubmitEditing={() => open(typed)}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Screen>
  );
}
