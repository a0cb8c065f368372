import { ASSIGNMENTS, can, canReview, stepToReview } from '@obt/rules';
import type { PassageView } from '@obt/sync';
import { router } from 'expo-router';
import { useCan, useCommands, useMe } from '@/data';
import { useTranslation } from '@/i18n/words';
import { AssignmentRow, assignmentsIn } from '@/shared/Assignments';
import { passageHref } from '@/shared/nextStep';
import { PassageScreen } from '@/shared/PassageScreen';
import { SendPassage } from '@/shared/SendPassage';
import { ShareButton } from '@/shared/ShareButton';
import { Banner, Button, Section } from '@/ui';
import { Timeline } from './Timeline';

export function ChecksTab({ view }: { view: PassageView }) {
  const { t } = useTranslation();
  const { member } = useMe();
  const { run } = useCommands();
  const coordinates = useCan('coordinate');
  const { passage, project } = view;
  const isOwnWork = can(member, 'review') && stepToReview(passage) && !canReview(member, passage);
  const isApproved = passage.status === 'approved';
  const share = <ShareButton what={{ passageId: passage.id }} name={passage.reference} />;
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
      {isApproved && share}
      <SendPassage passageId={passage.id} />
      <Timeline view={view} />
      {!isApproved && view.scope.get('take', passage.keptTakeId) && share}
      {coordinates && view.checks.length > 0 && (
        <Button
          icon="export"
          label={t('exporting.passage')}
          onPress={() => router.push(`/exports?projectId=${project.id}&passageId=${passage.id}`)}
        />
      )}
      {coordinates && isApproved && (
        <Button kind="caution" icon="returned" label={t('checks.reopen')} onPress={open('final')} />
      )}
      {coordinates && !isApproved && (
        <Section title={t('passage.assign')}>
          {assignmentsIn(project).map((work) => (
            <AssignmentRow
              key={work}
              work={work}
              memberId={passage[ASSIGNMENTS[work].field]}
              onChoose={(memberId) => run('assignPassage', { passageId: passage.id, work, memberId })}
            />
          ))}
        </Section>
      )}
    </PassageScreen>
  );
}
