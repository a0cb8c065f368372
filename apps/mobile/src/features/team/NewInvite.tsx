import { joinLink, ROLES, type Role } from '@obt/rules';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useCommands, useMe, usePhone, useTeam } from '@/data';
import { useTranslation } from '@/i18n/words';
import { Banner, Button, Choices, ROLE_LOOK, Row, Screen, Tag, Text } from '@/ui';
import { ShareButton, SharedLink } from './SharedLink';

const VALID_DAYS = [1, 7, 30, 90];
const MAX_USES = [1, 10, 100];

export function NewInvite() {
  const { t } = useTranslation();
  const { accounts } = usePhone();
  const { person } = useMe();
  const { run, newId } = useCommands();
  const invites = useTeam()?.invites;
  // The token lives only on this screen: the database gets its hash.
  const [made, setMade] = useState<{ inviteId: string; link: string }>();
  const { control, setValue, handleSubmit } = useForm<{ role: Role; validDays: number; maxUses: number }>({
    defaultValues: { role: 'translator', validDays: 7, maxUses: 1 },
  });
  const [role, validDays, maxUses] = useWatch({ control, name: ['role', 'validDays', 'maxUses'] });

  const create = handleSubmit(async (terms) => {
    const { token, tokenHash } = await accounts.newInviteToken();
    const inviteId = newId();
    if (await run('createInvite', { inviteId, tokenHash, ...terms })) {
      setMade({ inviteId, link: joinLink(await accounts.addressForOthers(person.serverUrl), token) });
    }
  });

  if (made) {
    const ready = invites?.find(({ id }) => id === made.inviteId)?.ready;
    return (
      <Screen
        help="members"
        title={t('team.inviteFor', { role: t(`role.${role}`) })}
        footer={<ShareButton link={made.link} />}
      >
        <SharedLink link={made.link} />
        {ready ? (
          <Row centered>
            <Tag icon="done" tone="good" label={t('team.ready')} />
          </Row>
        ) : (
          <Banner icon="pending" tone="caution" title={t('team.notReady')} text={t('team.notReadyText')} />
        )}
        <Text centered>{t('team.showOnce')}</Text>
      </Screen>
    );
  }

  return (
    <Screen
      help="members"
      title={t('team.invite')}
      footer={<Button kind="main" icon="qr" label={t('team.createInvite')} onPress={create} />}
    >
      <Choices
        label={t('team.role')}
        choices={ROLES.map((value) => ({ value, label: t(`role.${value}`), ...ROLE_LOOK[value] }))}
        value={role}
        onChange={(value) => setValue('role', value)}
        grow
      />
      <Text quiet>{t(`roleDoes.${role}`)}</Text>
      <Choices
        label={t('team.expiry')}
        choices={VALID_DAYS.map((count) => ({ value: count, label: t('team.days', { count }) }))}
        value={validDays}
        onChange={(value) => setValue('validDays', value)}
      />
      <Choices
        label={t('team.uses')}
        choices={MAX_USES.map((count) => ({
          value: count,
          label: t('team.upTo', { count }),
        }))}
        value={maxUses}
        onChange={(value) => setValue('maxUses', value)}
      />
    </Screen>
  );
}
