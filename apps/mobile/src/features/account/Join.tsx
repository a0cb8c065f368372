import { failedWith } from '@obt/sync';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { serverErrorText, usePhone, usePresence } from '@/data';
import { useTranslation } from '@/i18n/words';
import { system } from '@/platform/system';
import { serverAddress } from '@/shared/links';
import { Button, EmptyState, Loading, Screen } from '@/ui';
import { useEnter } from './enter';
import { JoinForm } from './JoinForm';

/** Opens any link of the server's: an invite, a new organization, or a member's sign-in on a new phone. */
export function Join() {
  const { t } = useTranslation();
  const { accounts } = usePhone();
  const presence = usePresence();
  const enter = useEnter();
  const { token, server } = useLocalSearchParams<{ token: string; server?: string }>();
  const serverUrl = system.ownServerUrl ?? serverAddress.safeParse(server).data;

  const {
    data: link,
    error,
    refetch,
  } = useQuery({
    queryKey: ['link', serverUrl, token],
    enabled: serverUrl !== undefined,
    gcTime: 0,
    throwOnError: false,
    queryFn: () =>
      accounts.describeLink(serverUrl ?? '', token).catch(async (refusal: unknown) => {
        // This phone's own try may have spent the link, and lost the reply.
        if (!failedWith(refusal, 'linkInvalid') || !(await accounts.resumeLink(serverUrl ?? '', token))) throw refusal;
        await enter('/');
        return null;
      }),
  });

  if (!serverUrl || failedWith(error, 'linkInvalid', 'badRequest', 'notFound')) {
    const footer = <Button kind="main" icon="next" label={t('common.goHome')} onPress={() => router.replace('/')} />;
    return (
      <Screen title={t('account.join')} start={null} footer={footer}>
        <EmptyState
          icon="time"
          tone="caution"
          title={t('serverError.linkInvalid')}
          text={t('account.inviteInvalidText')}
        />
      </Screen>
    );
  }
  if (error) {
    const footer = <Button kind="main" icon="sync" label={t('common.tryAgain')} onPress={() => refetch()} />;
    return (
      <Screen title={t('account.join')} footer={footer}>
        <EmptyState icon="offline" title={t('account.needsConnection')} text={serverErrorText(t, error)} />
      </Screen>
    );
  }
  if (!link || !presence) return <Loading />;
  const { person } = presence;
  const signedIn = person && person.serverUrl === serverUrl && !person.expired ? person : null;
  return <JoinForm link={link} token={token} serverUrl={serverUrl} signedIn={signedIn} />;
}
