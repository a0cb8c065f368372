import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from '@/i18n/words';
import { FormField } from '@/ui';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  code: FieldPathByValue<Values, string>;
}

export function LanguageFields<Values extends FieldValues, Output>({ control, name, code }: Props<Values, Output>) {
  const { t } = useTranslation();
  return (
    <>
      <FormField control={control} name={name} label={t('setup.languageName')} invalid={t('common.nameNeeded')} />
      <FormField
        control={control}
        name={code}
        label={t('setup.languageCode')}
        hint={t('setup.languageCodeHint')}
        invalid={t('setup.languageCodeInvalid')}
        autoCapitalize="none"
      />
    </>
  );
}
