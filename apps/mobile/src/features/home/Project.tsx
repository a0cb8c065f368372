import type { Project as ProjectRow } from '@obt/rules';
import { tallyPassages, type PassageFilter } from '@obt/sync';
import { router, useGlobalSearchParams, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useCan, useList, usePassage, useTeam } from '@/data';
import { useTranslation } from '@/i18n/words';
import { filterFrom } from '@/shared/places';
import { SyncBadge } from '@/shared/SyncBadge';
import { withProject } from '@/shared/withProject';
import { Button, EmptyState, Screen } from '@/ui';
import { Filters } from './Filters';
import { OpenPassage, PassageList } from './PassageList';

export const Project = withProject(Passages);

/** The list beside an open passage: its chapter, at first. */
export function Siblings() {
  const { passageId = '' } = useGlobalSearchParams<{ passageId?: string }>();
  const view = usePassage(passageId);
  // It stays while the next passage loads, so that the list keeps its place.
  const [shown, setShown] = useState(view);
  if (view && view.project.id !== shown?.project.id) setShown(view);
  return shown ? (
    <OpenPassage value={passageId}>
      <Passages
        key={shown.project.id}
        project={shown.project}
        book={shown.passage.book}
        chapter={shown.passage.chapter ?? undefined}
      />
    </OpenPassage>
  ) : null;
}

function Passages({ project, ...start }: { project: ProjectRow } & Pick<PassageFilter, 'book' | 'chapter'>) {
  const language = useTeam()?.languages.find(({ id }) => id === project.languageId)?.name;
  const { t } = useTranslation();
  const isAdmin = useCan('manage');
  const [filter, setFilter] = useState<PassageFilter>({
    ...filterFrom(useLocalSearchParams()),
    ...start,
    projectId: project.id,
  });
  const isEmpty = useList('tallies', tallyPassages)?.every(({ projectId }) => projectId !== project.id);
  const ifEmpty = isEmpty ? (
    <EmptyState icon="book" title={t('project.empty')} text={isAdmin ? undefined : t('home.waitingForAdminText')} />
  ) : (
    <EmptyState icon="checks" title={t('project.noMatch')}>
      <Button icon="close" label={t('project.clearFilters')} onPress={() => setFilter({ projectId: project.id })} />
    </EmptyState>
  );

  return (
    <Screen
      help="project"
      title={project.name}
      subtitle={language}
      end={<SyncBadge />}
      scroll={false}
      header={!isEmpty && <Filters project={project} filter={filter} onChange={setFilter} />}
      footer={
        isEmpty &&
        isAdmin && (
          <Button
            kind="main"
            icon="file"
            label={t('project.import')}
            onPress={() => router.push(`/setup/${project.id}`)}
          />
        )
      }
    >
      <PassageList key={JSON.stringify(filter)} filter={filter} ifEmpty={ifEmpty} />
    </Screen>
  );
}
