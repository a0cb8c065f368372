import { useQuery } from '@tanstack/react-query';
import { useMe, usePhone, usePreference, useTeam } from '@/data';
import { formatWhen } from '@/i18n/format';
import { useTranslation } from '@/i18n/words';
import { Avatar, ListRow, Section, Tag, Text } from '@/ui';

const LONG_AGO_MS = 14 * 86_400_000;

interface Known {
  at: number;
  devices: { id: string; memberId: string; syncedAt: number | null }[];
}

/** How current the picture is. Only the server knows, so the last answer is kept for when there is no connection. */
export function LastSyncs() {
  const { t } = useTranslation();
  const { accounts } = usePhone();
  const me = useMe();
  const team = useTeam();
  const [known, keep] = usePreference<Known | null>(me.memberId, 'lastSyncs', null);
  const queryFn = async () => (await keep({ at: Date.now(), devices: await accounts.devices(me) }), null);
  const { isError } = useQuery({
    queryKey: ['lastSyncs', me.orgId],
    queryFn,
    gcTime: 0,
    throwOnError: false,
    enabled: known !== undefined,
  });
  const devices = [...(known?.devices ?? [])].sort((a, b) => (a.syncedAt ?? 0) - (b.syncedAt ?? 0));
  return (
    <Section title={t('progress.lastSyncs')}>
      <Text variant="detail" quiet>
        {isError
          ? known
            ? t('progress.asOf', { when: formatWhen(t, known.at) })
            : t('serverError.unreachable')
          : t('progress.lastSyncsText')}
      </Text>
      {devices.map(({ id, memberId, syncedAt }) => {
        const member = team?.members.find((each) => each.id === memberId);
        const isLongAgo = (known?.at ?? 0) - (syncedAt ?? 0) > LONG_AGO_MS;
        const when = syncedAt ? formatWhen(t, syncedAt) : t('sync.never');
        return (
          member?.active && (
            <ListRow key={id} start={<Avatar look={member.look} />} title={member.displayName}>
              <Tag icon={isLongAgo ? 'offline' : 'synced'} tone={isLongAgo ? 'caution' : 'good'} label={when} />
            </ListRow>
          )
        );
      })}
    </Section>
  );
}
