import type { Person } from '@obt/sync';
import { useState } from 'react';
import { usePhone, useSyncStatus } from '@/data';
import { useTranslation } from '@/i18n/words';
import { Banner, Button, Sheet, Text, useToast } from '@/ui';

export function SignOutButton({ person }: { person: Person }) {
  const { t } = useTranslation();
  const { accounts } = usePhone();
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  const status = useSyncStatus(person.userId);
  const blocked = status?.pending !== 0;

  async function signOut() {
    setAsking(false);
    if (!(await accounts.signOut(person.userId))) toast({ text: t('account.signOutBlocked'), icon: 'pending' });
  }

  return (
    <>
      <Button
        kind="danger"
        icon="signOut"
        label={t('account.signOut')}
        disabled={blocked}
        onPress={() => setAsking(true)}
      />
      {blocked && (
        <Text variant="detail" quiet centered>
          {t('account.signOutBlocked')}
        </Text>
      )}
      {asking && (
        <Sheet title={t('account.signOut')} onClose={() => setAsking(false)}>
          <Text>{t('account.signOutText')}</Text>
          {status?.refused ? <Banner icon="info" text={t('account.signOutRefused')} /> : null}
          {!person.email && person.memberships.length > 0 && (
            <Banner icon="warning" tone="caution" text={t('account.signOutNoEmail')} />
          )}
          <Button kind="danger" icon="signOut" label={t('account.signOut')} onPress={signOut} />
        </Sheet>
      )}
    </>
  );
}
