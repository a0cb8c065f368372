import { INTERFACE_LANGUAGES, type InterfaceLanguage } from '@obt/rules';
import { useState } from 'react';
import { useLanguage } from '@/data';
import { useTranslation } from '@/i18n/words';
import { Choices, ListRow, Pebble, Sheet } from '@/ui';

/** Each in its own script. */
export function Languages({ onChoose }: { onChoose(language: InterfaceLanguage): void }) {
  const { t } = useTranslation();
  const choices = Object.entries(INTERFACE_LANGUAGES).map(([code, label]) => ({
    value: code as InterfaceLanguage,
    label,
  }));
  return (
    <Choices
      label={t('common.language')}
      hideLabel
      grow
      choices={choices}
      value={useLanguage().language}
      onChange={onChoose}
    />
  );
}

export function LanguageRow() {
  const { t } = useTranslation();
  const { language, choose } = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        start={<Pebble icon="language" />}
        title={t('common.language')}
        detail={INTERFACE_LANGUAGES[language]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('common.language')} onClose={() => setIsOpen(false)}>
          <Languages onChoose={(chosen) => (setIsOpen(false), void choose(chosen))} />
        </Sheet>
      )}
    </>
  );
}
