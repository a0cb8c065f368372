import { listPassages } from '@obt/sync';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommands, useList, useMe, usePhone, useTeam } from '@/data';
import { system } from '@/platform/system';
import { NameSheet } from '@/shared/NameSheet';
import { NotHere } from '@/shared/NotHere';
import { Banner, Button, Column, IconButton, ListRow, Loading, Pebble, Screen, Section, Stone, Tag, Text } from '@/ui';
import { ImportPreview } from './ImportPreview';
import { previewImport, type Preview } from './preview';

const COLUMNS = ['reference', 'sourceText', 'terms', 'guide'] as const;
const ARCHIVED_SHOWN = 200;

export function ProjectSetup() {
  const { t } = useTranslation();
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const phone = usePhone();
  const me = useMe();
  const { run } = useCommands();
  const team = useTeam();
  const archived = useList('passages', listPassages, { projectId, archived: true }, ARCHIVED_SHOWN) ?? [];
  const [chosen, setChosen] = useState<{ fileName: string; preview: Preview }>();
  const [isRenaming, setIsRenaming] = useState(false);
  const project = team?.projects.find(({ id }) => id === projectId);
  if (!team) return <Loading />;
  if (!project) return <NotHere />;

  async function chooseFile() {
    const file = await system.pickFile();
    if (file) setChosen({ fileName: file.name, preview: await previewImport(phone, me, projectId, file) });
  }

  const preview = chosen?.preview;
  if (chosen && preview && !preview.refused) {
    return (
      <ImportPreview
        projectId={projectId}
        fileName={chosen.fileName}
        plan={preview}
        onBack={() => setChosen(undefined)}
      />
    );
  }
  return (
    <Screen
      title={project.name}
      subtitle={t('setup.title')}
      end={<IconButton icon="edit" label={t('team.rename')} onPress={() => setIsRenaming(true)} />}
      footer={
        <Button
          kind="main"
          icon="file"
          label={t(chosen ? 'setup.chooseAnother' : 'setup.chooseFile')}
          onPress={chooseFile}
        />
      }
    >
      {preview?.refused && (
        <Banner
          icon="warning"
          tone="danger"
          title={chosen?.fileName}
          text={t(`setup.refused.${preview.refused}`, { row: preview.row ?? 0 })}
        />
      )}
      <Section title={t('setup.importTitle')}>
        <Text quiet>{t('setup.importText')}</Text>
        <Stone>
          {COLUMNS.map((column) => (
            <Column key={column} gap="xs">
              <Tag tone="river" label={t(`setup.column.${column}`)} />
              <Text variant="detail">{t(`setup.example.${column}`)}</Text>
            </Column>
          ))}
        </Stone>
      </Section>
      <ListRow
        start={<Pebble icon="add" />}
        title={t('setup.addPassage')}
        onPress={() => router.push(`/setup/passage/new?projectId=${projectId}`)}
      />
      <ListRow
        start={<Pebble icon="book" />}
        title={t('setup.openProject')}
        detail={t('setup.openProjectText')}
        onPress={() => router.push(`/project/${projectId}`)}
      />
      {archived.length > 0 && (
        <Section title={t('setup.archivedPassages')}>
          {archived.map(({ id, reference }) => (
            <ListRow key={id} title={reference} onPress={() => router.push(`/setup/passage/${id}`)} />
          ))}
        </Section>
      )}
      <Button
        kind="bare"
        icon="archive"
        label={t(project.archived ? 'setup.unarchiveProject' : 'setup.archiveProject')}
        onPress={() => run('editProject', { projectId, archived: !project.archived })}
      />
      {isRenaming && (
        <NameSheet
          name={project.name}
          onSave={(name) => run('editProject', { projectId, name })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}
