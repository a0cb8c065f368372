import { interfaceLanguageOf, type InterfaceLanguage } from '@obt/rules';
import { readPreference, THIS_PHONE, type Phone } from '@obt/sync';
import type { i18n } from 'i18next';
import { loadLanguage } from '@/i18n';
import { isRightToLeft } from '@/i18n/direction';
import { useTranslation } from '@/i18n/words';
import { locale } from '@/platform/locale';
import { usePreference } from './preferences';

const KEY = 'language';

async function show(catalog: i18n, language: InterfaceLanguage): Promise<void> {
  await loadLanguage(catalog, language);
  await locale.set(language, isRightToLeft(language));
}

/** The one that was chosen on this phone, or else the device's. */
export async function showStoredLanguage(catalog: i18n, phone?: Phone): Promise<void> {
  const chosen = phone && (await readPreference<string>(phone.db, THIS_PHONE, KEY));
  await show(catalog, [chosen, ...locale.preferred()].map(interfaceLanguageOf).find(Boolean) ?? 'en');
}

/** `isChosen` is undefined while it loads. */
export function useLanguage() {
  const { catalog, language } = useTranslation();
  const [chosen, store] = usePreference<string>(THIS_PHONE, KEY, '');
  return {
    language,
    isChosen: chosen === undefined ? undefined : chosen !== '',
    choose: (wanted: InterfaceLanguage) => store(wanted).then(() => show(catalog, wanted)),
  };
}
