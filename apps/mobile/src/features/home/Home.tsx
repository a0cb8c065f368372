import { assigneeOf, type Passage } from '@obt/rules';
import { listNextSteps, type Team } from '@obt/sync';
import { router } from 'expo-router';
import { useState } from 'react';
import { useCan, useList, useMe, useTeam, useWatched, waitingUpdate } from '@/data';
import { useTranslation } from '@/i18n/words';
import { Flagged } from '@/shared/Flagged';
import { nextStepHref, passageHref } from '@/shared/nextStep';
import { NoticeBanner } from '@/shared/NoticeBanner';
import { SyncBadge } from '@/shared/SyncBadge';
import {
  Avatar,
  Banner,
  Button,
  EmptyState,
  ListRow,
  Loading,
  Pebble,
  Screen,
  Section,
  space,
  STAGE_OF_NEXT,
  stageLook,
  Tag,
  Tap,
  Text,
  useHasTwoPanes,
} from '@/ui';
import { Projects } from './Projects';
import { Shortcuts } from './Shortcuts';

const FIRST_SHOWN = 4;
const MORE_SHOWN = 20;

export function Home() {
  const { t } = useTranslation();
  const { member, organization } = useMe();
  const isAdmin = useCan('manage');
  const coordinates = useCan('coordinate');
  const team = useTeam();
  const waiting = useWatched(waitingUpdate);
  const hasSidePane = useHasTwoPanes();
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const nextSteps = useList('nextSteps', listNextSteps, limit + 1);
  if (!team || !nextSteps) return <Loading />;

  const open = (passage: Passage) => router.push(nextStepHref(member, passage) ?? passageHref(passage.id));
  const hasProjects = team.projects.some(({ archived }) => !archived);
  const [first] = nextSteps;
  const footer = first ? (
    <Button
      kind="main"
      icon={STAGE_OF_NEXT[first.next]}
      label={t('home.doStep', { step: t(`nextStep.${first.next}`), reference: first.reference })}
      onPress={() => open(first)}
    />
  ) : (
    isAdmin &&
    !hasProjects && (
      <Button kind="main" icon="add" label={t('home.newProject')} onPress={() => router.push('/setup/new')} />
    )
  );

  return (
    <Screen
      help="home"
      title={member.displayName}
      subtitle={organization.name}
      start={
        <Tap
          label={t('settings.title')}
          onPress={() => router.push('/settings')}
          style={{ padding: space.xs, marginEnd: space.xs }}
        >
          <Avatar look={member.look} size={48} badge="settings" />
        </Tap>
      }
      end={<SyncBadge />}
      footer={footer}
    >
      <NoticeBanner />
      {waiting && (
        <Banner icon="download" title={t('common.updateReady')}>
          <Button kind="strong" icon="sync" label={t('common.update')} onPress={waiting.update} />
        </Banner>
      )}
      {!hasSidePane && coordinates && <Shortcuts />}
      {!hasProjects && (
        <EmptyState
          icon="book"
          title={t(isAdmin ? 'home.noProjects' : 'home.waitingForAdmin')}
          text={t(isAdmin ? 'home.noProjectsText' : 'home.waitingForAdminText')}
        />
      )}
      {hasProjects && (
        <>
          <Section title={t('home.nextSteps')}>
            {!first && <Banner icon="done" tone="good" text={t('home.nothingWaits')} />}
            {nextSteps.slice(0, limit).map((passage) => (
              <ListRow
                key={passage.id}
                start={<Pebble {...stageLook(STAGE_OF_NEXT[passage.next])} lit />}
                title={passage.reference}
                detail={t(`nextStep.${passage.next}`)}
                onPress={() => open(passage)}
              >
                {passage.returned && <Tag icon="returned" tone="danger" label={t('home.returned')} />}
                {assigneeOf(passage) === member.id && (
                  <Tag icon="person" tone="river" label={t('project.assignedToMe')} />
                )}
                <ProjectName team={team} passage={passage} />
              </ListRow>
            ))}
            {nextSteps.length > limit && (
              <Button
                kind="bare"
                icon="down"
                label={t('common.showMore')}
                onPress={() => setLimit(limit + MORE_SHOWN)}
              />
            )}
          </Section>
          <Flagged />
          {!hasSidePane && <Projects team={team} />}
        </>
      )}
      {!hasSidePane && !coordinates && <Shortcuts />}
    </Screen>
  );
}

/** The same reference can stand in several projects. */
function ProjectName({ team, passage }: { team: Team; passage: Passage }) {
  const project = team.projects.find(({ id }) => id === passage.projectId);
  const language = team.languages.find(({ id }) => id === project?.languageId);
  if (team.projects.length < 2 || !project) return null;
  return (
    <Text variant="detail" quiet>
      {[language?.name, project.name].join(' · ')}
    </Text>
  );
}
