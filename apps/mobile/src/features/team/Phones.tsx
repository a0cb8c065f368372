import { joinLink, type Member } from '@obt/rules';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { serverErrorText, useCommands, useMe, usePhone } from '@/data';
import { formatDate, formatWhen } from '@/i18n/format';
import { useTranslation } from '@/i18n/words';
import { Banner, Button, IconButton, ListRow, Pebble, Section, Sheet, Text, useToast } from '@/ui';
import { ShareButton, SharedLink } from './SharedLink';

/** Where a member is signed in. Only the server knows, so this needs a connection. */
export function Phones({ member }: { member: Member }) {
  const { t } = useTranslation();
  const { accounts, deviceId, sync } = usePhone();
  const { run } = useCommands();
  const me = useMe();
  const toast = useToast();
  const [sheet, setSheet] = useState<{ link: string } | { revokeId: string }>();
  const { data, error, refetch } = useQuery({
    queryKey: ['devices', me.orgId],
    queryFn: () => accounts.devices(me),
    gcTime: 0,
    throwOnError: false,
  });
  const devices = data?.filter(({ memberId }) => memberId === member.id);
  const close = () => setSheet(undefined);
  const tell = (failure: unknown) => toast({ text: serverErrorText(t, failure), icon: 'warning' });

  const makeLink = () =>
    accounts
      .createSignInLink(me, member.id)
      .then(
        async ({ token }) => setSheet({ link: joinLink(await accounts.addressForOthers(me.person.serverUrl), token) }),
        tell,
      );

  async function revoke(id: string) {
    await run('revokePhone', { sessionId: id });
    await sync.catchUp();
    await refetch();
    close();
  }

  return (
    <Section title={t('team.phones')}>
      {error && <Banner icon="offline" tone="plain" text={serverErrorText(t, error)} />}
      {devices?.length === 0 && <Text quiet>{t('team.noPhones')}</Text>}
      {devices?.map((device) => (
        <ListRow
          key={device.id}
          start={<Pebble icon="phone" />}
          title={
            device.deviceId === deviceId
              ? t('team.thisPhone')
              : t('team.phone', { date: formatDate(t, device.signedInAt) })
          }
          detail={t('team.lastContact', { when: device.syncedAt ? formatWhen(t, device.syncedAt) : t('sync.never') })}
          end={
            // Revoking the session in use would lock its own admin out.
            (member.id !== me.memberId || device.deviceId !== deviceId) && (
              <IconButton
                kind="danger"
                icon="close"
                label={t('team.revokePhone')}
                onPress={() => setSheet({ revokeId: device.id })}
              />
            )
          }
        />
      ))}
      <Button icon="qr" label={t('team.newPhone')} onPress={makeLink} />
      {sheet && 'link' in sheet && (
        <Sheet title={t('team.newPhone')} onClose={close}>
          <SharedLink link={sheet.link} />
          <Text centered>{t('team.newPhoneText', { name: member.displayName })}</Text>
          <ShareButton link={sheet.link} />
        </Sheet>
      )}
      {sheet && 'revokeId' in sheet && (
        <Sheet title={t('team.revokePhone')} onClose={close}>
          <Text>{t('team.revokePhoneText')}</Text>
          <Button kind="danger" icon="close" label={t('team.revoke')} onPress={() => revoke(sheet.revokeId)} />
        </Sheet>
      )}
    </Section>
  );
}
