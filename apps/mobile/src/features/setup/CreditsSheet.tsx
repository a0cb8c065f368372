import { fields, type Project } from '@obt/rules';
import { useState } from 'react';
import { useCommands } from '@/data';
import { useTranslation } from '@/i18n/words';
import { Button, Sheet, TextField } from '@/ui';

export function CreditsSheet({ project, onClose }: { project: Project; onClose(): void }) {
  const { t } = useTranslation();
  const { run } = useCommands();
  const [credits, setCredits] = useState(project.credits);
  const save = async () => (await run('editProject', { projectId: project.id, credits })) && onClose();
  return (
    <Sheet title={t('study.credits')} onClose={onClose}>
      <TextField
        label={t('setup.creditsLabel')}
        multiline
        maxLength={fields.credits.maxLength ?? undefined}
        style={{ minHeight: 200 }}
        value={credits}
        onChangeText={setCredits}
      />
      <Button kind="main" icon="check" label={t('common.save')} onPress={save} />
    </Sheet>
  );
}
