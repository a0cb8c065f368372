import { zodResolver } from '@hookform/resolvers/zod';
import { fields } from '@obt/rules';
import { formatTerms, parseTerms, planImport } from '@obt/scripture';
import { listContent, type PassageView } from '@obt/sync';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCommands, useMe, usePhone, usePreference } from '@/data';
import { useDraft } from '@/shared/useDraft';
import { Button, FormField, goBack, Loading, Screen, useToast } from '@/ui';

const schema = z.object({
  reference: fields.reference,
  sourceText: fields.longText,
  terms: z.string().transform(parseTerms).pipe(fields.keyTerms),
  guide: fields.longText,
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
  const { run } = useCommands();
  const toast = useToast();
  const { control, handleSubmit, setError, subscribe } = useForm({ resolver: zodResolver(schema), defaultValues });
  useDraft(subscribe, onDraft);
  const passage = view?.passage;

  const save = handleSubmit(async (content) => {
    const [planned] = planImport(projectId, await listContent(phone.db, me, projectId), [{ row: 1, ...content }]);
    if (!planned || (planned.change !== 'added' && planned.passage.passageId !== passage?.id)) {
      return setError('reference', { type: 'told', message: t('setup.referenceTaken') });
    }
    const saved = await (passage && editedId
      ? run('editPassage', { ...planned.passage, passageId: passage.id, editedId })
      : run('importPassage', { ...planned.passage, projectId }));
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
      <FormField
        control={control}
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
      <FormField control={control} name="guide" label={t('setup.guide')} invalid={t('setup.textInvalid')} multiline />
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
