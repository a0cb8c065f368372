import { zodResolver } from '@hookform/resolvers/zod';
import { fields } from '@obt/rules';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useTranslation } from '@/i18n/words';
import { Button, FormField, Sheet } from '@/ui';

interface Props {
  name: string;
  /** Resolves to whether it was saved. */
  onSave(name: string): Promise<boolean>;
  onClose(): void;
}

export function NameSheet({ name, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(z.object({ name: fields.name })), defaultValues: { name } });
  const save = form.handleSubmit(async (values) => (await onSave(values.name)) && onClose());
  return (
    <Sheet title={t('team.rename')} onClose={onClose}>
      <FormField
        control={form.control}
        name="name"
        label={t('team.name')}
        invalid={t('common.nameNeeded')}
        autoFocus
        onSubmitEditing={() => save()}
      />
      <Button kind="main" icon="check" label={t('common.save')} onPress={save} />
    </Sheet>
  );
}
