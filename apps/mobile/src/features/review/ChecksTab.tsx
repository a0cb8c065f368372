import { can, canReview, stepToReview } from '@obt/rules';
import type { PassageView } from '@obt/sync';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan, useCommands, useMe, useNameOf, useTeam } from '@/data';
import { MemberAvatar } from '@/shared/MemberAvatar';
import { passageHref } from '@/shared/nextStep';
import { PassageScreen } from '@/shared/PassageScreen';
import { Banner, Button, ListRow, Pebble, Section, Sheet } from '@/ui';
import { Timeline } from './Timeline';

export function ChecksTab({ view }: { view: PassageView }) {
  const { t } = useTranslation();
  const { member } = useMe();
  const { run } = useCommands();
  const coordinates = useCan('coordinate');
  const { passage, project } = view;
  const isOwnWork = can(member, 'review') && stepToReview(passage) && !canReview(member, passage);
  const open = (screen: string) => () => router.push(`${passageHref(passage.id)}/${screen}`);
  return (
    <PassageScreen view={view}>
      {isOwnWork && <Banner icon="info" text={t('passage.ownWork')} />}
      {passage.flags.map((flag) => (
        <Banner key={flag} icon="flag" tone="caution" text={t(`flag.${flag}`)}>
          {coordinates && (
            <Button
              kind="bare"
              icon="check"
              label={t('passage.dismiss')}
              onPress={() => run('dismissFlag', { passageId: passage.id, flag })}
            />
          )}
        </Banner>
      ))}
      {coordinates && <Button icon="place" label={t('checks.logInPerson')} onPress={open('in-person')} />}
      <Timeline view={view} />
      {coordinates && passage.status === 'approved' && (
        <Button kind="caution" icon="returned" label={t('checks.reopen')} onPress={open('final')} />
      )}
      {coordinates && passage.status !== 'approved' && (
        <Section title={t('passage.assign')}>
          <Assignment passageId={passage.id} work="draft" assigneeId={passage.assigneeId} />
          {project.steps.includes('backTranslation') && (
            <Assignment passageId={passage.id} work="backTranslation" assigneeId={passage.backTranslatorId} />
          )}
        </Section>
      )}
    </PassageScreen>
  );
}

function Assignment({
  passageId,
  work,
  assigneeId,
}: {
  passageId: string;
  work: 'draft' | 'backTranslation';
  assigneeId: string | null;
}) {
  const { t } = useTranslation();
  const { run } = useCommands();
  const nameOf = useNameOf();
  const translators = useTeam()?.members.filter((member) => can(member, 'record')) ?? [];
  const [isChoosing, setIsChoosing] = useState(false);
  const picture = (memberId: string | null) =>
    memberId ? <MemberAvatar memberId={memberId} size={52} /> : <Pebble icon="person" tone="plain" />;
  const name = (memberId: string | null) => (memberId ? nameOf(memberId) : t('passage.anyone'));

  async function assign(memberId: string | null) {
    await run('assignPassage', { passageId, work, memberId });
    setIsChoosing(false);
  }

  return (
    <>
      <ListRow
        start={picture(assigneeId)}
        title={t(`passage.${work}`)}
        detail={name(assigneeId)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={t(`passage.${work}`)} onClose={() => setIsChoosing(false)}>
          {[...translators.map(({ id }) => id), null].map((memberId) => (
            <ListRow key={memberId} start={picture(memberId)} title={name(memberId)} onPress={() => assign(memberId)} />
          ))}
        </Sheet>
      )}
    </>
  );
}
