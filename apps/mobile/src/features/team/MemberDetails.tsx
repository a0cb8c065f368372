import { ROLES, type Role } from '@obt/rules';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useCommands, useTeam } from '@/data';
import { useTranslation } from '@/i18n/words';
import { NameSheet } from '@/shared/NameSheet';
import { NotHere } from '@/shared/NotHere';
import {
  Avatar,
  Button,
  Chip,
  Column,
  goBack,
  IconButton,
  Loading,
  ROLE_LOOK,
  Row,
  Screen,
  Section,
  Sheet,
  Text,
  useToast,
} from '@/ui';
import { Phones } from './Phones';

export function MemberDetails() {
  const { t } = useTranslation();
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const { run } = useCommands();
  const toast = useToast();
  const team = useTeam();
  const [sheet, setSheet] = useState<'rename' | 'remove'>();
  const member = team?.members.find(({ id }) => id === memberId);
  if (!team) return <Loading />;
  if (!member) return <NotHere />;
  const { displayName: name } = member;
  const close = () => setSheet(undefined);

  function toggle(held: Role[], role: Role) {
    const roles = held.includes(role) ? held.filter((other) => other !== role) : [...held, role];
    if (roles.length === 0) toast({ text: t('team.oneRole'), icon: 'info' });
    else void run('setRoles', { memberId, roles });
  }

  async function remove() {
    close();
    if (await run('removeMember', { memberId })) goBack();
  }

  return (
    <Screen
      help="members"
      title={name}
      subtitle={team.contacts.find(({ id }) => id === memberId)?.email}
      end={<IconButton icon="edit" label={t('team.rename')} onPress={() => setSheet('rename')} />}
    >
      <Column centered>
        <Avatar look={member.look} size={88} />
      </Column>
      <Section title={t('team.roles')}>
        <Row gap="s" wrap>
          {ROLES.map((role) => (
            <Chip
              key={role}
              label={t(`role.${role}`)}
              {...ROLE_LOOK[role]}
              grow
              selected={member.roles.includes(role)}
              onPress={() => toggle(member.roles, role)}
            />
          ))}
        </Row>
      </Section>
      <Phones member={member} />
      <Button kind="danger" icon="trash" label={t('team.remove')} onPress={() => setSheet('remove')} />
      {sheet === 'rename' && (
        <NameSheet
          name={name}
          onSave={(displayName) => run('renameMember', { memberId, displayName })}
          onClose={close}
        />
      )}
      {sheet === 'remove' && (
        <Sheet title={t('team.removeTitle', { name })} onClose={close}>
          <Text>{t('team.removeText')}</Text>
          <Button kind="danger" icon="trash" label={t('team.remove')} onPress={remove} />
        </Sheet>
      )}
    </Screen>
  );
}
