import { router } from 'expo-router';
import { useState } from 'react';
import { useCan, useLockOnReturn, useMe, usePhone } from '@/data';
import { useTranslation } from '@/i18n/words';
import { Facts } from '@/shared/Facts';
import { LanguageRow } from '@/shared/Languages';
import { PinSheet } from '@/shared/PinSheet';
import { SignOutButton } from '@/shared/SignOutButton';
import { SyncBadge } from '@/shared/SyncBadge';
import { useHelpLanguage } from '@/shared/useHelpLanguage';
import { Avatar, ListRow, Pebble, Screen, Section, SwitchRow, useHasTwoPanes, useToast, type IconName } from '@/ui';

export function Settings() {
  const { t } = useTranslation();
  const { accounts } = usePhone();
  const { member, person, organization } = useMe();
  const { chooser } = useHelpLanguage();
  const coordinates = useCan('coordinate');
  const hasKeyboard = useHasTwoPanes();
  const roles = member.roles.map((role) => t(`role.${role}`)).join(', ');
  const link = (icon: IconName, title: string, href: string, detail?: string) => (
    <ListRow start={<Pebble icon={icon} />} title={title} detail={detail} onPress={() => router.push(href)} />
  );
  return (
    <Screen help="settings" title={t('settings.title')} end={<SyncBadge />}>
      <ListRow
        start={<Avatar look={member.look} size={52} />}
        title={member.displayName}
        detail={[roles, person.email].filter(Boolean).join(' · ')}
      />
      <ListRow
        start={<Pebble icon="switch" />}
        title={t('account.switchPerson')}
        onPress={() => accounts.switchTo(null)}
      />
      <LanguageRow />
      {chooser}
      {coordinates && link('loud', t('help.record'), '/prompts')}
      {link('handsFree', t('microphone.threshold'), '/microphone')}
      {link('sync', t('sync.title'), '/sync')}
      <Section title={t('settings.account')}>
        {link('buildings', t('settings.switchOrganization'), '/organizations', organization.name)}
        {!person.email && link('email', t('account.addEmail'), '/add-email', t('account.addEmailText'))}
        <PinRow />
        <SignOutButton person={person} />
      </Section>
      {hasKeyboard && (
        <Section title={t('shortcuts.title')}>
          <Facts
            facts={[
              [t('shortcuts.play'), `${t('shortcuts.space')}, K`],
              [t('shortcuts.seek'), '← →'],
              [t('shortcuts.pin'), 'P'],
            ]}
          />
        </Section>
      )}
    </Screen>
  );
}

function PinRow() {
  const { t } = useTranslation();
  const { accounts } = usePhone();
  const { person } = useMe();
  const toast = useToast();
  const [locks = false, setLocks] = useLockOnReturn(person.userId);
  const [setting, setSetting] = useState<{ first?: string }>();

  async function take(pin: string): Promise<boolean> {
    if (!setting?.first) {
      setSetting({ first: pin });
      return true;
    }
    if (pin !== setting.first) return false;
    await accounts.setPin(person.userId, pin);
    setSetting(undefined);
    toast({ text: t('account.pinSet'), icon: 'lock' });
    return true;
  }

  return (
    <>
      <ListRow
        start={<Pebble icon="lock" />}
        title={t(person.hasPin ? 'account.removePin' : 'account.setPin')}
        onPress={() => (person.hasPin ? accounts.setPin(person.userId, null) : setSetting({}))}
      />
      {person.hasPin && (
        <SwitchRow
          icon="lock"
          title={t('account.lock')}
          detail={t('account.lockText')}
          value={locks}
          onChange={setLocks}
        />
      )}
      {setting && (
        <PinSheet
          key={setting.first}
          title={t(setting.first ? 'account.repeatPin' : 'account.setPin')}
          hint={t('account.setPinText')}
          onPin={take}
          onClose={() => setSetting(undefined)}
        />
      )}
    </>
  );
}
