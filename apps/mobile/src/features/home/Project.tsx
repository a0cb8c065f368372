import { assigneeOf, type Passage, type Project as ProjectRow } from '@obt/rules';
import { listPassages, type PassageFilter } from '@obt/sync';
import { FlashList } from '@shopify/flash-list';
import { router, useGlobalSearchParams, useLocalSearchParams } from 'expo-router';
import { createContext, use, useState } from 'react';
import { useCan, useList, usePassage, useTeam } from '@/data';
import { useTranslation } from '@/i18n/words';
import { chapterName } from '@/shared/books';
import { directionOf } from '@/shared/direction';
import { MemberAvatar } from '@/shared/MemberAvatar';
import { passageHref } from '@/shared/nextStep';
import { filterFrom, listenHref } from '@/shared/places';
import { SyncBadge } from '@/shared/SyncBadge';
import { withProject } from '@/shared/withProject';
import { Button, Column, EmptyState, IconButton, ListRow, Row, Screen, space, STATUS_LOOK, Tag, Text } from '@/ui';
import { Filters } from './Filters';

const PAGE = 40;
/** Enough for any book, so that the list beside a passage can begin at that one. */
const FIRST_PAGE_ASIDE = 600;

const OpenPassage = createContext<string | undefined>(undefined);

type Item = Passage | { heading: Passage };

export const Project = withProject(Passages);

/** The list beside an open passage. */
export function Siblings() {
  const { passageId = '' } = useGlobalSearchParams<{ passageId?: string }>();
  const view = usePassage(passageId);
  // It stays while the next passage loads, so that the list keeps its place.
  const [shown, setShown] = useState(view);
  if (view && view.project.id !== shown?.project.id) setShown(view);
  return shown ? (
    <OpenPassage value={passageId}>
      <Passages key={shown.project.id} project={shown.project} book={shown.passage.book} />
    </OpenPassage>
  ) : null;
}

function Passages({ project, ...start }: { project: ProjectRow; book?: string | null }) {
  const language = useTeam()?.languages.find(({ id }) => id === project.languageId)?.name;
  const { t } = useTranslation();
  const isAdmin = useCan('manage');
  const openId = use(OpenPassage);
  const [{ filter, limit }, setShown] = useState<{ filter: PassageFilter; limit: number }>({
    filter: { ...filterFrom(useLocalSearchParams()), ...start, projectId: project.id },
    limit: openId ? FIRST_PAGE_ASIDE : PAGE,
  });
  const passages = useList('passages', listPassages, filter, limit);
  const setFilter = (next: PassageFilter) => setShown({ filter: next, limit: PAGE });
  const isFiltered = filter.book !== undefined || filter.status !== undefined || filter.assignedToMe;
  const isEmpty = passages?.length === 0 && !isFiltered;

  const items = (passages ?? []).flatMap((passage, index, all): Item[] => {
    const before = all[index - 1];
    return before?.book === passage.book && before.chapter === passage.chapter
      ? [passage]
      : [{ heading: passage }, passage];
  });

  const openAt = items.findIndex((item) => 'id' in item && item.id === openId);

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
      {isEmpty && (
        <EmptyState icon="book" title={t('project.empty')} text={isAdmin ? undefined : t('home.waitingForAdminText')} />
      )}
      {passages?.length === 0 && isFiltered && (
        <EmptyState icon="checks" title={t('project.noMatch')}>
          <Button icon="close" label={t('project.clearFilters')} onPress={() => setFilter({ projectId: project.id })} />
        </EmptyState>
      )}
      {items.length > 0 && (
        <FlashList
          key={JSON.stringify(filter)}
          data={items}
          initialScrollIndex={openAt > 0 ? openAt - 1 : undefined}
          keyExtractor={(item, index) => ('heading' in item ? `group ${index}` : item.id)}
          getItemType={(item) => ('heading' in item ? 'heading' : 'passage')}
          contentContainerStyle={{ padding: space.l }}
          onEndReached={() => passages?.length === limit && setShown({ filter, limit: 2 * limit })}
          onEndReachedThreshold={2}
          renderItem={renderItem}
        />
      )}
    </Screen>
  );
}

const renderItem = ({ item }: { item: Item }) =>
  'heading' in item ? <Heading first={item.heading} /> : <PassageRow passage={item} />;

function Heading({ first: { projectId, book, chapter } }: { first: Passage }) {
  const { t } = useTranslation();
  const name = chapterName(t, book, chapter);
  return (
    <Row style={{ paddingStart: space.xs }}>
      <Text variant="heading" style={{ flex: 1 }}>
        {name}
      </Text>
      <IconButton
        icon="listen"
        label={t('listen.to', { name })}
        onPress={() => router.push(listenHref({ projectId, book, chapter: chapter ?? undefined }))}
      />
    </Row>
  );
}

function PassageRow({ passage }: { passage: Passage }) {
  const { t } = useTranslation();
  const step = t(`nextStep.${passage.next}`);
  const openId = use(OpenPassage);
  const isAside = openId !== undefined;
  const assigneeId = assigneeOf(passage);
  return (
    <Column style={{ paddingBottom: space.s }}>
      <ListRow
        title={passage.reference}
        detail={passage.next === 'done' ? step : t('project.next', { step })}
        end={assigneeId ? <MemberAvatar memberId={assigneeId} size={36} /> : undefined}
        selected={openId === passage.id}
        onPress={() => router[isAside ? 'replace' : 'push'](passageHref(passage.id))}
      >
        {passage.title ? (
          <Text variant="detail" numberOfLines={1} style={directionOf(passage.title)}>
            {passage.title}
          </Text>
        ) : null}
        <Row gap="xs" wrap>
          <Tag label={t(`status.${passage.status}`)} {...STATUS_LOOK[passage.status]} />
          {passage.returned && <Tag icon="returned" tone="danger" label={t('home.returned')} />}
        </Row>
      </ListRow>
    </Column>
  );
}
