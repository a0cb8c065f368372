import { tallyPassages, type Team } from '@obt/sync';
import { router } from 'expo-router';
import { useList, useMe, useTeam } from '@/data';
import { useTranslation } from '@/i18n/words';
import { sumTallies } from '@/shared/tally';
import { ListRow, Pebble, ProgressBar, Screen, Section, Text } from '@/ui';
import { Shortcuts } from './Shortcuts';

/** The part of Home that stands beside it on a laptop. */
export function Overview() {
  const team = useTeam();
  return (
    <Screen title={useMe().organization.name}>
      <Shortcuts />
      {team?.projects.some(({ archived }) => !archived) && <Projects team={team} />}
    </Screen>
  );
}

export function Projects({ team }: { team: Team }) {
  const { t } = useTranslation();
  const tallies = useList('tallies', tallyPassages) ?? [];
  return (
    <Section title={t('home.projects')}>
      {team.projects
        .filter(({ archived }) => !archived)
        .map(({ id, name, languageId }) => {
          const { approved, total, percent } = sumTallies(tallies, [id]);
          const language = team.languages.find((candidate) => candidate.id === languageId);
          const done = t('home.approvedOf', { approved, total });
          return (
            <ListRow
              key={id}
              start={<Pebble icon="book" />}
              title={name}
              detail={language?.name}
              onPress={() => router.push(`/project/${id}`)}
            >
              <ProgressBar label={done} percent={percent} height={8} />
              <Text variant="detail" quiet>
                {done}
              </Text>
            </ListRow>
          );
        })}
    </Section>
  );
}
