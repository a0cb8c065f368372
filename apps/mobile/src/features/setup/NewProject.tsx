import { zodResolver } from '@hookform/resolvers/zod';
import { DEFAULT_STEPS, fields, type CommandCall, type Language, type Project } from '@obt/rules';
import { listContent } from '@obt/sync';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useCommands, useMe, usePhone, useTeam } from '@/data';
import { useTranslation } from '@/i18n/words';
import { loadImporter } from '@/shared/importer';
import { useProgress } from '@/shared/useProgress';
import { Banner, Button, Choices, FormField, Loading, Screen } from '@/ui';
import { LanguageFields } from './LanguageFields';

/** A null `languageId` stands for a new language. */
const schema = z
  .object({ name: fields.name, languageId: z.string().nullable(), languageName: z.string(), code: fields.languageCode })
  .refine(({ languageId, languageName }) => languageId || fields.name.safeParse(languageName).success, {
    path: ['languageName'],
  });

/** An empty project or, with `from` in its address, a copy of another's content. */
export function NewProject() {
  const { from } = useLocalSearchParams<{ from?: string }>();
  const team = useTeam();
  if (!team) return <Loading />;
  const original = team.projects.find(({ id }) => id === from);
  return <Form languages={team.languages.filter(({ id }) => id !== original?.languageId)} original={original} />;
}

function Form({ languages, original }: { languages: Language[]; original?: Project }) {
  const { t } = useTranslation();
  const phone = usePhone();
  const me = useMe();
  const { runAll, newId } = useCommands();
  const { track, bar } = useProgress();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: original?.name ?? '', languageId: languages[0]?.id ?? null, languageName: '', code: '' },
  });
  const chosenId = useWatch({ control, name: 'languageId' });

  const create = handleSubmit(async ({ name, languageId: existingId, languageName, code }) => {
    const projectId = newId();
    const languageId = existingId ?? newId();
    const calls: CommandCall[] = [
      {
        command: 'createProject',
        args: {
          projectId,
          languageId,
          name,
          steps: original?.steps ?? DEFAULT_STEPS,
          questions: original?.questions,
          studyId: original?.studyId,
        },
      },
    ];
    if (!existingId) calls.unshift({ command: 'saveLanguage', args: { languageId, name: languageName, code } });
    if (!original) return (await runAll(calls)) && router.replace(`/setup/${projectId}`);
    await track(t('setup.importing'), async (report) => {
      const { callsFor, planPassages } = await loadImporter();
      const passages = (await listContent(phone.db, me, original.id)).filter(({ archived }) => !archived);
      calls.push({ command: 'editProject', args: { projectId, credits: original.credits } });
      const copies = callsFor(
        projectId,
        planPassages(projectId, [], passages, () => {}),
      );
      if (await runAll([...calls, ...copies], report)) router.dismissTo(`/project/${projectId}`);
    });
  });

  return (
    <Screen
      help="setup"
      title={t(original ? 'setup.copy' : 'setup.newProject')}
      footer={
        <>
          {bar}
          <Button kind="main" icon="check" label={t('setup.create')} onPress={create} />
        </>
      }
    >
      {original && <Banner icon="copy" text={t('setup.copyText', { name: original.name })} />}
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
