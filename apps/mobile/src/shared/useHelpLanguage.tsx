import { HELP_LANGUAGE_KEY, readHelpLanguage } from '@obt/sync';
import { useList, useMe, usePhone, usePreference, useTeam } from '@/data';
import { useTranslation } from '@/i18n/words';
import { Choices } from '@/ui';

/** The language of a member's spoken help, and where there are several, the control that chooses it. */
export function useHelpLanguage() {
  const { t } = useTranslation();
  const { transfers, sync } = usePhone();
  const languages = useTeam()?.languages ?? [];
  const [chosen, store] = usePreference<string>(useMe().memberId, HELP_LANGUAGE_KEY, '');
  const usual = useList('helpLanguage', readHelpLanguage);
  const languageId = chosen || usual;

  async function choose(id: string) {
    await store(id);
    transfers.reconsider('all');
    sync.afterWrite();
  }

  const choices = languages.map(({ id, name }) => ({ value: id, label: name }));
  const chooser = languages.length > 1 && (
    <Choices label={t('help.language')} choices={choices} value={languageId ?? undefined} onChange={choose} />
  );
  return { languageId, chooser };
}
