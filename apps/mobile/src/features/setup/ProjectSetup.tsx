import { safeName, type Project } from '@obt/rules';
import type { Refusal } from '@obt/scripture';
import type { InputFile, Plan } from '@obt/scripture/import';
import { listContent, listPassages } from '@obt/sync';
import { router } from 'expo-router';
import { useState } from 'react';
import { useCommands, useList, useMe, usePhone } from '@/data';
import { useTranslation } from '@/i18n/words';
import { CSV_TYPE, loadImporter } from '@/shared/importer';
import { system } from '@/platform/system';
import { useDroppedFiles } from '@/shared/desktop';
import { NameSheet } from '@/shared/NameSheet';
import { useProgress } from '@/shared/useProgress';
import { withProject } from '@/shared/withProject';
import {
  Banner,
  Button,
  Column,
  Fold,
  IconButton,
  ListRow,
  Pebble,
  Row,
  Screen,
  Section,
  Stone,
  Text,
  useHasTwoPanes,
  type IconName,
} from '@/ui';
import { CreditsSheet } from './CreditsSheet';
import { ImportPreview } from './ImportPreview';

const KINDS = { usfm: 'book', sheet: 'file', helps: 'guide', terms: 'term' } as const;
const ARCHIVED_SHOWN = 200;

export const ProjectSetup = withProject(Setup);

function Setup({ project }: { project: Project }) {
  const { t } = useTranslation();
  const phone = usePhone();
  const me = useMe();
  const { run } = useCommands();
  const { track, bar } = useProgress();
  const isWide = useHasTwoPanes();
  const projectId = project.id;
  const archived = useList('passages', listPassages, { projectId, archived: true }, ARCHIVED_SHOWN) ?? [];
  const [read, setRead] = useState<Plan | Refusal>();
  const [editing, setEditing] = useState<'name' | 'credits'>();
  useDroppedFiles(readFiles);
  if (read && 'planned' in read)
    return <ImportPreview projectId={projectId} plan={read} onBack={() => setRead(undefined)} />;

  async function readFiles(files: InputFile[]) {
    if (files.length === 0) return;
    await track(t('setup.reading'), async (onProgress) => {
      const { ImportRefused, planImport } = await loadImporter();
      const readers = { decodeText: phone.device.decodeText, readWorkbook: system.readWorkbook, onProgress };
      const planning = planImport(files, project, await listContent(phone.db, me, projectId), readers);
      setRead(
        await planning.catch((error: unknown) =>
          error instanceof ImportRefused ? error.refusal : Promise.reject(error),
        ),
      );
    });
  }

  async function exportSheet() {
    const passages = (await listContent(phone.db, me, projectId)).filter((passage) => !passage.archived);
    await system.saveFile(`${safeName(project.name)}.csv`, (await loadImporter()).writeSheet(passages), CSV_TYPE);
  }

  const saveTemplate = async () =>
    system.saveFile(`${safeName(t('setup.templateName'))}.csv`, (await loadImporter()).TEMPLATE, CSV_TYPE);
  const action = (icon: IconName, title: string, onPress: () => unknown, detail?: string) => (
    <ListRow start={<Pebble icon={icon} size={44} />} title={title} detail={detail} onPress={onPress} />
  );
  return (
    <Screen
      help="setup"
      title={project.name}
      subtitle={t('setup.title')}
      end={<IconButton icon="edit" label={t('team.rename')} onPress={() => setEditing('name')} />}
      footer={
        <>
          {bar}
          <Button
            kind="main"
            icon="file"
            label={t('setup.chooseFiles')}
            onPress={() => system.pickFiles('content').then(readFiles)}
          />
        </>
      }
    >
      {read && (
        <Banner
          icon="warning"
          tone="danger"
          title={read.file}
          text={t(`setup.refused.${read.code}`, { row: read.row ?? 0, value: read.value ?? '' })}
        />
      )}
      <Section title={t('setup.importTitle')}>
        <Stone>
          <Text quiet>{t('setup.importText')}</Text>
          {(Object.keys(KINDS) as (keyof typeof KINDS)[]).map((kind) => (
            <Row key={kind}>
              <Pebble icon={KINDS[kind]} tone="plain" size={40} />
              <Column gap="xs" grow>
                <Text variant="detail">{t(`setup.kind.${kind}`)}</Text>
              </Column>
            </Row>
          ))}
          {isWide && <Text quiet>{t('setup.drop')}</Text>}
          <Button kind="bare" icon="save" label={t('setup.template')} onPress={saveTemplate} />
        </Stone>
      </Section>
      {action('book', t('setup.openProject'), () => router.push(`/project/${projectId}`), t('setup.openProjectText'))}
      {action('steps', t('setup.steps'), () => router.push(`/setup/steps?projectId=${projectId}`))}
      {action('add', t('setup.addPassage'), () => router.push(`/setup/passage/new?projectId=${projectId}`))}
      {action('loud', t('setup.chapterAudio'), () => router.push(`/setup/audio?projectId=${projectId}`))}
      {action('language', t('setup.copy'), () => router.push(`/setup/new?from=${projectId}`))}
      {action('save', t('setup.export'), exportSheet)}
      {action('info', t('study.credits'), () => setEditing('credits'))}
      {archived.length > 0 && (
        <Fold icon="archive" label={t('setup.archivedPassages')}>
          {archived.map(({ id, reference }) => (
            <ListRow key={id} title={reference} onPress={() => router.push(`/setup/passage/${id}`)} />
          ))}
        </Fold>
      )}
      <Button
        kind="bare"
        icon="archive"
        label={t(project.archived ? 'setup.unarchiveProject' : 'setup.archiveProject')}
        onPress={() => run('editProject', { projectId, archived: !project.archived })}
      />
      {editing === 'name' && (
        <NameSheet
          name={project.name}
          onSave={(name) => run('editProject', { projectId, name })}
          onClose={() => setEditing(undefined)}
        />
      )}
      {editing === 'credits' && <CreditsSheet project={project} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
