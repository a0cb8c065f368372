import type { ExportFormat, ExportRequest, Project } from '@obt/rules';
import { listBooks } from '@obt/sync';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useList, usePassage, useTeam } from '@/data';
import { useTranslation } from '@/i18n/words';
import { bookName } from '@/shared/books';
import { SyncBadge } from '@/shared/SyncBadge';
import { Choices, EmptyState, ListRow, Loading, Pebble, Screen, Section, SwitchRow, type IconName } from '@/ui';
import { Making } from './Making';

const ICONS: Record<ExportFormat, IconName> = {
  chapters: 'card',
  passages: 'card',
  m4a: 'listen',
  'app-builder': 'phone',
  burrito: 'package',
  record: 'print',
  'record-csv': 'table',
};

export function Export() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ projectId?: string; passageId?: string }>();
  const team = useTeam();
  const passage = usePassage(params.passageId ?? '')?.passage;
  const [{ projectId, book }, setPlace] = useState<Partial<ExportRequest>>({ projectId: params.projectId });
  const [drafts, setDrafts] = useState(false);
  const [format, setFormat] = useState<ExportFormat>();
  if (!team) return <Loading />;
  const projects = team.projects.filter(({ id, archived }) => !archived || id === projectId);
  const project = projects.find(({ id }) => id === projectId) ?? projects[0];
  const nameOf = ({ name, languageId }: Project) =>
    `${name} · ${team.languages.find(({ id }) => id === languageId)?.name}`;
  if (!project) {
    return (
      <Screen help="export" title={t('exporting.title')}>
        <EmptyState icon="export" title={t('progress.empty')} />
      </Screen>
    );
  }
  return (
    <Screen
      help="export"
      title={t('exporting.title')}
      subtitle={passage?.reference ?? nameOf(project)}
      end={<SyncBadge />}
    >
      {!params.passageId && projects.length > 1 && (
        <Choices
          label={t('exporting.project')}
          choices={projects.map((one) => ({ value: one.id, label: nameOf(one) }))}
          value={project.id}
          onChange={(id) => setPlace({ projectId: id })}
        />
      )}
      {!params.passageId && (
        <Books
          projectId={project.id}
          value={book}
          onChange={(chosen) => setPlace({ projectId: project.id, book: chosen })}
        />
      )}
      <SwitchRow
        icon="record"
        title={t('exporting.drafts')}
        detail={t('exporting.draftsText')}
        value={drafts}
        onChange={setDrafts}
      />
      <Section title={t('exporting.what')}>
        {(Object.keys(ICONS) as ExportFormat[]).map((each) => (
          <ListRow
            key={each}
            start={<Pebble icon={ICONS[each]} />}
            title={t(`exportFormat.${each}.name`)}
            detail={t(`exportFormat.${each}.text`)}
            onPress={() => setFormat(each)}
          />
        ))}
      </Section>
      {format && (
        <Making
          request={{ projectId: project.id, book, passageId: params.passageId, format, drafts }}
          onFormat={setFormat}
        />
      )}
    </Screen>
  );
}

type Book = ExportRequest['book'];

/** Only the books that are begun, so that a whole Bible's list stays short. */
function Books({ projectId, value, onChange }: { projectId: string; value: Book; onChange(book: Book): void }) {
  const { t } = useTranslation();
  const books = useList('books', listBooks, { projectId }) ?? [];
  if (books.length < 2) return null;
  return (
    <Choices<Book>
      label={t('project.book')}
      choices={[
        { value: undefined, label: t('project.allBooks') },
        ...books.filter(({ begun }) => begun).map(({ book }) => ({ value: book, label: bookName(t, book) })),
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
