import { Redirect, router } from 'expo-router';
import { usePhone, usePresence } from '@/data';
import { useTranslation } from '@/i18n/words';
import { SignOutButton } from '@/shared/SignOutButton';
import { Button, EmptyState, ListRow, Loading, Pebble, Screen } from '@/ui';
import { useEnter } from './enter';

export function Organizations() {
  const { t } = useTranslation();
  const { accounts } = usePhone();
  const presence = usePresence();
  const enter = useEnter();
  const person = presence?.person;
  if (!presence) return <Loading />;
  if (!person) return <Redirect href="/" />;

  async function open(userId: string, orgId: string) {
    await accounts.switchTo({ userId, orgId });
    await enter('/');
  }

  const none = person.memberships.length === 0;
  return (
    <Screen
      help="start"
      title={t('account.organizations')}
      subtitle={person.email ?? undefined}
      start={presence.membership ? undefined : null}
      footer={
        <Button
          kind={none ? 'main' : 'river'}
          icon="qr"
          label={t('account.scan')}
          onPress={() => router.push('/scan')}
        />
      }
    >
      {person.memberships.map(({ orgId, organization, member }) => (
        <ListRow
          key={orgId}
          start={<Pebble icon="buildings" />}
          title={organization.name}
          detail={member.roles.map((role) => t(`role.${role}`)).join(', ')}
          onPress={() => open(person.userId, orgId)}
        />
      ))}
      {none && person.hasSynced && (
        <EmptyState icon="buildings" title={t('account.noOrganization')} text={t('account.noOrganizationText')} />
      )}
      {none && !person.hasSynced && (
        <EmptyState icon="download" title={t('account.fetching')} text={t('account.fetchingText')} />
      )}
      {!presence.membership && (
        <>
          <Button kind="bare" icon="switch" label={t('account.switchPerson')} onPress={() => router.push('/people')} />
          <SignOutButton person={person} />
        </>
      )}
    </Screen>
  );
}
