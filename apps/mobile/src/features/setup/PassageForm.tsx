import { zodResolver } from '@hookform/resolvers/zod';
import { fields } from '@obt/rules';
import { formatQuestions, formatTerms, parseQuestions, parseTerms } from '@obt/scripture';
import { listContent, type PassageView } from '@obt/sync';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useCommands, useMe, usePhone, usePreference } from '@/data';
import { useTranslation } from '@/i18n/words';
import { loadImporter } from '@/shared/importer';
import { useDraft } from '@/shared/useDraft';
import { Button, FormField, goBack, Loading, Screen, useToast } from '@/ui';
import { Divide } from './Divide';

const schema = z.object({
  reference: fields.reference,
  title: fields.title,
  sourceText: fields.longText,
  terms: z.string().transform(parseTerms).pipe(fields.keyTerms),
  guide: fields.guide,
  questions: z.string().transform(parseQuestions).pipe(fields.passageQuestions),
});
type Values = z.input<typeof schema>;

export function NewPassage() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <WithDraft projectId={projectId} />;
}

export const EditPassage = ({ view }: { view: PassageView }) => <WithDraft projectId={view.project.id} view={view} />;

function WithDraft({ projectId, view }: { projectId: string; view?: PassageView }) {
  // An edit names the text that it began from, so that it can't overwrite another admin's unseen.
  const [text] = useState(view?.text);
  const [draft, keep] = usePreference<Values | null>(useMe().memberId, `passage ${text?.editId ?? projectId}`, null);
  if (draft === undefined) return <Loading />;
  const stored = {
    reference: view?.passage.reference ?? '',
    title: view?.passage.title ?? '',
    questions: formatQuestions(text?.questions ?? []),
    sourceText: text?.sourceText ?? '',
    terms: formatTerms(text?.terms ?? []),
    guide: text?.guide ?? '',
  };
  return (
    <Form projectId={projectId} view={view} editedId={text?.editId} defaultValues={draft ?? stored} onDraft={keep} />
  );
}

interface Props {
  projectId: string;
  view?: PassageView;
  editedId?: string;
  defaultValues: Values;
  onDraft(values: Values | undefined): unknown;
}

function Form({ projectId, view, editedId, defaultValues, onDraft }: Props) {
  const { t } = useTranslation();
  const phone = usePhone();
  const me = useMe();
  const { run, runAll } = useCommands();
  const toast = useToast();
  const { control, handleSubmit, setError, subscribe } = useForm({ resolver: zodResolver(schema), defaultValues });
  useDraft(subscribe, onDraft);
  const passage = view?.passage;

  const save = handleSubmit(async (content) => {
    const { callsFor, parseReference, planPassages } = await loadImporter();
    const { key } = parseReference(content.reference);
    const existing = await listContent(phone.db, me, projectId);
    if (existing.some(({ id, reference }) => id !== passage?.id && parseReference(reference).key === key)) {
      return setError('reference', { type: 'told', message: t('setup.referenceTaken') });
    }
    // Planned against another spelling of its new reference, so that it keeps its id and the reference counts as changed.
    const renamed = existing.map((each) =>
      each.id === passage?.id ? { ...each, reference: `${content.reference} ` } : each,
    );
    const calls = callsFor(
      projectId,
      planPassages(projectId, renamed, [content], () => {}),
    );
    const saved = await runAll(
      calls.map((call) =>
        call.command === 'importPassage' && editedId
          ? { command: 'editPassage', args: { ...call.args, editedId } }
          : call,
      ),
    );
    if (!saved) return;
    toast({ text: t('common.saved') });
    goBack();
    await onDraft(undefined);
  });

  return (
    <Screen
      title={t(passage ? 'setup.editPassage' : 'setup.addPassage')}
      footer={<Button kind="main" icon="check" label={t('common.save')} onPress={save} />}
    >
      <FormField
        control={control}
        name="reference"
        label={t('setup.reference')}
        hint={t('setup.referenceHint')}
        invalid={t('setup.referenceInvalid')}
      />
      <FormField control={control} name="title" label={t('setup.passageTitle')} invalid={t('setup.textInvalid')} />
      <FormField
        control={control}
        hint={t('setup.sourceHint')}
        name="sourceText"
        label={t('setup.sourceText')}
        invalid={t('setup.textInvalid')}
        multiline
        style={{ minHeight: 200 }}
      />
      <FormField
        control={control}
        name="terms"
        label={t('setup.terms')}
        hint={t('setup.termsHint')}
        invalid={t('setup.termsInvalid')}
        multiline
      />
      <FormField
        control={control}
        name="guide"
        label={t('setup.guide')}
        hint={t('setup.guideHint')}
        invalid={t('setup.textInvalid')}
        multiline
      />
      <FormField
        control={control}
        name="questions"
        label={t('setup.questions')}
        hint={t('setup.questionsHint')}
        invalid={t('setup.textInvalid')}
        multiline
      />
      {passage && !passage.archived && passage.recordedBy.length === 0 && <Divide passage={passage} />}
      {passage && (
        <Button
          kind="bare"
          icon="archive"
          label={t(passage.archived ? 'setup.unarchivePassage' : 'setup.archivePassage')}
          onPress={async () =>
            (await run('archivePassage', { passageId: passage.id, archived: !passage.archived })) && goBack()
          }
        />
      )}
    </Screen>
  );
}
