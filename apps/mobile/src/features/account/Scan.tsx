import { isOnLan } from '@obt/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { serverErrorText, usePhone } from '@/data';
import { useTranslation } from '@/i18n/words';
import { system } from '@/platform/system';
import { QrScanner } from '@/platform/QrScanner';
import { parseJoinLink } from '@/shared/links';
import { Banner, Button, goBack, Screen, Text, TextField, useToast } from '@/ui';

export function Scan() {
  const { t } = useTranslation();
  const { accounts } = usePhone();
  const toast = useToast();
  const wantsServer = useLocalSearchParams().for === 'server';
  const [unavailable, setUnavailable] = useState<'denied' | 'missing'>();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();
  // The camera reports a code on every frame that shows it.
  const hasOpened = useRef(false);

  /** True if the code is of a laptop that this phone has joined. */
  async function follow(server: string): Promise<boolean> {
    hasOpened.current = true;
    const isFound = await accounts
      .findServerAt(server)
      .catch((error: unknown) => void setProblem(serverErrorText(t, error)));
    hasOpened.current = false;
    if (isFound) toast({ text: t('account.serverFound') });
    if (isFound === false) setProblem(t('account.serverUnknown'));
    return isFound === true;
  }

  async function open(text: string) {
    if (hasOpened.current) return;
    const link = parseJoinLink(text);
    const server = link?.server ?? text.trim();
    // Someone who came from Sync details wants only the address, even if the code is an invite too.
    if (isOnLan(server) && (await follow(server)) && (!link || wantsServer))
      return ((hasOpened.current = true), goBack());
    if (!link) return isOnLan(server) || setProblem(t('account.notAnInvite'));
    // A page may only speak to the server that it came from.
    if (system.ownServerUrl && link.server !== system.ownServerUrl) return setProblem(t('account.otherServer', link));
    hasOpened.current = true;
    router.replace({ pathname: '/join/[token]', params: link });
  }

  return (
    <Screen
      help="start"
      title={t(wantsServer ? 'account.scanServer' : 'account.scan')}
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
