import { statusesOf, type Project as ProjectRow, type Status } from '@obt/rules';
import { listBooks, type PassageFilter } from '@obt/sync';
import { use, useState } from 'react';
import { ScrollView } from 'react-native';
import { useCan, useList } from '@/data';
import { useTranslation } from '@/i18n/words';
import { bookName, chapterName } from '@/shared/books';
import { Chip, Choices, InSidePane, Sheet, space, STATUS_LOOK, useHasTwoPanes } from '@/ui';
import { AssignMany } from './AssignMany';
import { KeepOffline } from './KeepOffline';

export function Filters({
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
  const coordinates = useCan('coordinate');
  const isLaptop = useHasTwoPanes();
  const isAside = use(InSidePane);
  const { book, status, assignedToMe = false } = filter;
  function choose(change: Partial<PassageFilter>) {
    setChoosing(undefined);
    onChange({ ...filter, ...change });
  }

  return (
    <ScrollView
      // A mouse can't swipe sideways.
      horizontal={!isLaptop}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[
        { gap: space.s, paddingHorizontal: space.s },
        isLaptop && { flexDirection: 'row', flexWrap: 'wrap' },
      ]}
    >
      {coordinates && !isAside && <AssignMany project={project} filter={filter} />}
      {(books.length > 1 || book !== undefined) && (
        <Chip
          icon="down"
          label={book === undefined ? t('project.book') : chapterName(t, book, filter.chapter)}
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
      {!isAside && <KeepOffline projectId={project.id} />}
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
            onChange={(value) => choose({ book: value, chapter: undefined })}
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
