import { statusesOf, type Passage, type Project as ProjectRow, type Status } from '@obt/rules';
import { englishBookName } from '@obt/scripture';
import { listBooks, listPassages, type PassageFilter } from '@obt/sync';
import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useCan, useList, useTeam } from '@/data';
import { directionOf } from '@/shared/direction';
import { MemberAvatar } from '@/shared/MemberAvatar';
import { passageHref } from '@/shared/nextStep';
import { NotHere } from '@/shared/NotHere';
import { SyncBadge } from '@/shared/SyncBadge';
import {
  Button,
  Chip,
  Choices,
  Column,
  EmptyState,
  ListRow,
  Loading,
  Row,
  Screen,
  Sheet,
  space,
  STATUS_LOOK,
  Tag,
  Text,
} from '@/ui';
import { KeepOffline } from './KeepOffline';

const PAGE = 40;

const bookName = (t: TFunction, book: string | null) => (book ? englishBookName(book) : t('project.otherBook'));

const groupOf = (t: TFunction, { book, chapter }: Passage) =>
  book && chapter ? t('project.chapter', { book: bookName(t, book), chapter }) : bookName(t, book);

export function Project() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const team = useTeam();
  const project = team?.projects.find(({ id }) => id === projectId);
  if (!team) return <Loading />;
  if (!project) return <NotHere />;
  return <Passages project={project} language={team.languages.find(({ id }) => id === project.languageId)?.name} />;
}

function Passages({ project, language }: { project: ProjectRow; language?: string }) {
  const { t } = useTranslation();
  const isAdmin = useCan('manage');
  const [{ filter, limit }, setShown] = useState<{ filter: PassageFilter; limit: number }>({
    filter: { projectId: project.id },
    limit: PAGE,
  });
  const passages = useList('passages', listPassages, filter, limit);
  const setFilter = (next: PassageFilter) => setShown({ filter: next, limit: PAGE });
  const isFiltered = filter.book !== undefined || filter.status !== undefined || filter.assignedToMe;
  const isEmpty = passages?.length === 0 && !isFiltered;

  const items = (passages ?? []).flatMap((passage, index, all) => {
    const before = all[index - 1];
    return before?.book === passage.book && before.chapter === passage.chapter
      ? [passage]
      : [groupOf(t, passage), passage];
  });

  return (
    <Screen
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
          keyExtractor={(item, index) => (typeof item === 'string' ? `group ${index}` : item.id)}
          getItemType={(item) => typeof item}
          contentContainerStyle={{ padding: space.l }}
          onEndReached={() => passages?.length === limit && setShown({ filter, limit: 2 * limit })}
          onEndReachedThreshold={2}
          renderItem={renderItem}
        />
      )}
    </Screen>
  );
}

const renderItem = ({ item }: { item: Passage | string }) =>
  typeof item === 'string' ? (
    <Text variant="heading" style={{ margin: space.xs, marginVertical: space.s }}>
      {item}
    </Text>
  ) : (
    <PassageRow passage={item} />
  );

function PassageRow({ passage }: { passage: Passage }) {
  const { t } = useTranslation();
  const step = t(`nextStep.${passage.next}`);
  const assigneeId = passage.next === 'recordBackTranslation' ? passage.backTranslatorId : passage.assigneeId;
  return (
    <Column style={{ paddingBottom: space.s }}>
      <ListRow
        title={passage.reference}
        detail={passage.next === 'done' ? step : t('project.next', { step })}
        end={assigneeId ? <MemberAvatar memberId={assigneeId} size={36} /> : undefined}
        onPress={() => router.push(passageHref(passage.id))}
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

function Filters({
  project,
  filter,
  onChange,
}: {
  project: ProjectRow;
  filter: PassageFilter;
  onChange(filter: PassageFilter): void;
}) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState<'book' | 'status'>();
  const books = useList('books', listBooks, { projectId: project.id }) ?? [];
  const { book, status, assignedToMe = false } = filter;
  function choose(change: Partial<PassageFilter>) {
    setChoosing(undefined);
    onChange({ ...filter, ...change });
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ gap: space.s, paddingHorizontal: space.s }}
    >
      {books.length > 1 && (
        <Chip
          icon="down"
          label={book === undefined ? t('project.book') : bookName(t, book)}
          selected={book !== undefined}
          onPress={() => setChoosing('book')}
        />
      )}
      <Chip
        icon="down"
        label={status ? t(`status.${status}`) : t('project.status')}
        selected={status !== undefined}
        onPress={() => setChoosing('status')}
      />
      <Chip
        icon="person"
        label={t('project.assignedToMe')}
        selected={assignedToMe}
        onPress={() => choose({ assignedToMe: !assignedToMe })}
      />
      <KeepOffline projectId={project.id} />
      {choosing === 'book' && (
        <Sheet title={t('project.book')} onClose={() => setChoosing(undefined)}>
          <Choices<string | null | undefined>
            label={t('project.book')}
            hideLabel
            choices={[
              { value: undefined, label: t('project.allBooks') },
              ...books.map((row) => ({ value: row.book, label: bookName(t, row.book) })),
            ]}
            value={book}
            onChange={(value) => choose({ book: value })}
          />
        </Sheet>
      )}
      {choosing === 'status' && (
        <Sheet title={t('project.status')} onClose={() => setChoosing(undefined)}>
          <Choices<Status | undefined>
            label={t('project.status')}
            hideLabel
            choices={[
              { value: undefined, label: t('project.allStatuses') },
              ...statusesOf(project.steps).map((value) => ({
                value,
                label: t(`status.${value}`),
                ...STATUS_LOOK[value],
              })),
            ]}
            value={status}
            onChange={(value) => choose({ status: value })}
          />
        </Sheet>
      )}
    </ScrollView>
  );
}
