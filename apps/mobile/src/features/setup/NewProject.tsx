import { zodResolver } from '@hookform/resolvers/zod';
import { DEFAULT_STEPS, fields, type CommandCall, type Language } from '@obt/rules';
import { router } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCommands, useTeam } from '@/data';
import { Button, Choices, FormField, Loading, Screen } from '@/ui';
import { LanguageFields } from './LanguageFields';

/** A null `languageId` stands for a new language. */
const schema = z
  .object({ name: fields.name, languageId: z.string().nullable(), languageName: z.string(), code: fields.languageCode })
  .refine(({ languageId, languageName }) => languageId || fields.name.safeParse(languageName).success, {
    path: ['languageName'],
  });

export function NewProject() {
  const team = useTeam();
  return team ? <Form languages={team.languages} /> : <Loading />;
}

function Form({ languages }: { languages: Language[] }) {
  const { t } = useTranslation();
  const { runAll, newId } = useCommands();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '', languageId: languages[0]?.id ?? null, languageName: '', code: '' },
  });
  const chosenId = useWatch({ control, name: 'languageId' });

  const create = handleSubmit(async ({ name, languageId: existingId, languageName, code }) => {
    const projectId = newId();
    const languageId = existingId ?? newId();
    const calls: CommandCall[] = [
      { command: 'createProject', args: { projectId, languageId, name, steps: DEFAULT_STEPS } },
    ];
    if (!existingId) calls.unshift({ command: 'saveLanguage', args: { languageId, name: languageName, code } });
    if (await runAll(calls)) router.replace(`/setup/${projectId}`);
  });

  return (
    <Screen
      title={t('setup.newProject')}
      footer={<Button kind="main" icon="check" label={t('setup.create')} onPress={create} />}
    >
      <FormField
        control={control}
        name="name"
        label={t('setup.projectName')}
        hint={t('setup.projectHint')}
        invalid={t('common.nameNeeded')}
      />
      {languages.length > 0 && (
        <Choices<string | null>
          label={t('setup.language')}
          choices={[
            ...languages.map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: t('setup.newLanguage'), icon: 'add' },
          ]}
          value={chosenId}
          onChange={(value) => setValue('languageId', value)}
        />
      )}
      {chosenId === null && <LanguageFields control={control} name="languageName" code="code" />}
    </Screen>
  );
}
