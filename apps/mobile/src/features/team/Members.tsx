import { readHeldOps, type Team } from '@obt/sync';
import { router } from 'expo-router';
import { useState } from 'react';
import { useCommands, useList, useMe, useTeam } from '@/data';
import { formatDate } from '@/i18n/format';
import { useTranslation } from '@/i18n/words';
import { SyncBadge } from '@/shared/SyncBadge';
import {
  Avatar,
  Button,
  IconButton,
  ListRow,
  Loading,
  Pebble,
  ROLE_LOOK,
  Row,
  Screen,
  Section,
  Tag,
  useToast,
} from '@/ui';

export function Members() {
  const { t } = useTranslation();
  const me = useMe();
  const team = useTeam();
  const held = useList('held', readHeldOps) ?? [];
  if (!team) return <Loading />;
  return (
    <Screen
      help="members"
      title={t('team.members')}
      end={<SyncBadge />}
      footer={
        <Button kind="main" icon="invite" label={t('team.invite')} onPress={() => router.push('/members/invite')} />
      }
    >
      {held.length > 0 && (
        <ListRow
          start={<Pebble icon="archive" tone="caution" lit />}
          title={t('team.held')}
          detail={t('team.heldCount', { count: held.length })}
          onPress={() => router.push('/members/held')}
        />
      )}
      {team.members
        .filter(({ active }) => active)
        .map(({ id, displayName, look, roles }) => (
          <ListRow
            key={id}
            start={<Avatar look={look} size={52} />}
            title={id === me.memberId ? t('team.you', { name: displayName }) : displayName}
            onPress={() => router.push(`/members/${id}`)}
          >
            <Row gap="xs" wrap>
              {roles.map((role) => (
                <Tag key={role} label={t(`role.${role}`)} {...ROLE_LOOK[role]} />
              ))}
            </Row>
          </ListRow>
        ))}
      <Invites invites={team.invites} />
    </Screen>
  );
}

const SHOWN_PAST_EXPIRY_MS = 30 * 86_400_000;

function Invites({ invites }: Pick<Team, 'invites'>) {
  const { t } = useTranslation();
  const { run } = useCommands();
  const toast = useToast();
  // This phone's clock may be wrong, so an invite that looks just expired can still be revoked.
  const [oldest] = useState(() => Date.now() - SHOWN_PAST_EXPIRY_MS);
  const open = invites.filter(
    ({ revoked, uses, maxUses, expiresAt }) => !revoked && uses < maxUses && expiresAt > oldest,
  );
  if (open.length === 0) return null;
  return (
    <Section title={t('team.invites')}>
      {open.map(({ id, role, uses, maxUses, expiresAt, ready }) => (
        <ListRow
          key={id}
          start={<Pebble {...ROLE_LOOK[role]} />}
          title={t(`role.${role}`)}
          detail={t('team.inviteDetail', { uses, maxUses, date: formatDate(t, expiresAt) })}
          end={
            <IconButton
              kind="danger"
              icon="trash"
              label={t('team.revokeInvite', { role: t(`role.${role}`) })}
              onPress={async () => (await run('revokeInvite', { inviteId: id })) && toast({ text: t('team.revoked') })}
            />
          }
        >
          {!ready && <Tag icon="pending" tone="caution" label={t('team.notReady')} />}
        </ListRow>
      ))}
    </Section>
  );
}
