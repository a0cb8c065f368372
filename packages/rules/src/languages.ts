/** The languages of the app's screens and of the sign-in email, each by its own name. */
export const INTERFACE_LANGUAGES = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  pt: 'Português',
  sw: 'Kiswahili',
  id: 'Bahasa Indonesia',
  hi: 'हिन्दी',
  ar: 'العربية',
};

export type InterfaceLanguage = keyof typeof INTERFACE_LANGUAGES;

/** For a tag such as `pt-BR`. */
export const interfaceLanguageOf = (tag = '') =>
  (Object.keys(INTERFACE_LANGUAGES) as InterfaceLanguage[]).find((code) => code === tag.split('-')[0]);
