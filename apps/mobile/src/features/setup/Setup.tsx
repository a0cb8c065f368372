import { zodResolver } from '@hookform/resolvers/zod';
import { commands, type Language } from '@obt/rules';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useCommands, useTeam } from '@/data';
import { useTranslation } from '@/i18n/words';
import { Button, Column, EmptyState, IconButton, ListRow, Loading, Pebble, Row, Screen, Sheet, Text } from '@/ui';
import { LanguageFields } from './LanguageFields';

export function Setup() {
  const { t } = useTranslation();
  const { newId } = useCommands();
  const team = useTeam();
  const [editing, setEditing] = useState<Language>();
  if (!team) return <Loading />;
  return (
    <Screen
      help="setup"
      title={t('setup.title')}
      footer={<Button kind="main" icon="add" label={t('setup.newProject')} onPress={() => router.push('/setup/new')} />}
    >
      {team.languages.length === 0 && (
        <EmptyState icon="book" title={t('home.noProjects')} text={t('home.noProjectsText')} />
      )}
      {team.languages.map((language) => (
        <Column key={language.id} gap="s">
          <Row>
            <Pebble icon="language" size={40} />
            <Text variant="heading" style={{ flex: 1 }}>
              {language.code ? `${language.name} (${language.code})` : language.name}
            </Text>
            <IconButton
              icon="edit"
              label={t('setup.editLanguage', { name: language.name })}
              onPress={() => setEditing(language)}
            />
          </Row>
          {team.projects
            .filter(({ languageId }) => languageId === language.id)
            .map(({ id, name, archived }) => (
              <ListRow
                key={id}
                title={name}
                detail={archived ? t('setup.archived') : undefined}
                onPress={() => router.push(`/setup/${id}`)}
              />
            ))}
        </Column>
      ))}
      <Button
        kind="bare"
        icon="language"
        label={t('setup.addLanguage')}
        onPress={() => setEditing({ id: newId(), name: '', code: '' })}
      />
      {editing && <LanguageSheet language={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}

function LanguageSheet({ language: { id, name, code }, onClose }: { language: Language; onClose(): void }) {
  const { t } = useTranslation();
  const { run } = useCommands();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(commands.saveLanguage.args),
    defaultValues: { languageId: id, name, code },
  });
  const save = handleSubmit(async (args) => (await run('saveLanguage', args)) && onClose());
  return (
    <Sheet title={t('setup.language')} onClose={onClose}>
      <LanguageFields control={control} name="name" code="code" />
      <Button kind="main" icon="check" label={t('common.save')} onPress={save} />
    </Sheet>
  );
}
