import type { Person } from '@obt/sync';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { usePhone, usePresence } from '@/data';
import { useTranslation } from '@/i18n/words';
import { PinSheet } from '@/shared/PinSheet';
import { Avatar, Button, Icon, ListRow, Loading, Screen, size } from '@/ui';
import { useEnter } from './enter';

export const nameOfPerson = (t: TFunction, { memberships, email }: Person) =>
  memberships[0]?.member.displayName ?? email ?? t('account.unnamed');

/** Those who share this phone. Switching works offline. */
export function People() {
  const { t } = useTranslation();
  const { accounts } = usePhone();
  const presence = usePresence();
  const enter = useEnter();
  const [locked, setLocked] = useState<Person>();
  if (!presence) return <Loading />;

  async function become({ userId, memberships }: Person, pin?: string): Promise<boolean> {
    const orgId = memberships.length === 1 ? memberships[0]?.orgId : undefined;
    if (!(await accounts.unlock({ userId, orgId }, pin))) return false;
    setLocked(undefined);
    await enter('/');
    return true;
  }

  return (
    <Screen
      help="people"
      title={t('account.people')}
      start={presence.person ? undefined : null}
      footer={<Button icon="invite" label={t('account.addPerson')} onPress={() => router.push('/sign-in')} />}
    >
      {presence.people.map((person) => {
        const roles = person.memberships[0]?.member.roles.map((role) => t(`role.${role}`));
        return (
          <ListRow
            key={person.userId}
            start={<Avatar look={person.memberships[0]?.member.look ?? 0} size={size.touch + 16} />}
            title={nameOfPerson(t, person)}
            detail={person.expired ? t('account.mustSignIn') : roles?.join(', ')}
            end={person.hasPin ? <Icon name="lock" /> : undefined}
            onPress={() => (person.hasPin ? setLocked(person) : become(person))}
          />
        );
      })}
      {locked && (
        <PinSheet
          title={nameOfPerson(t, locked)}
          onPin={(pin) => become(locked, pin)}
          onClose={() => setLocked(undefined)}
        />
      )}
    </Screen>
  );
}
