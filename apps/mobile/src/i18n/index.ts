// Hermes has no plural rules of its own.
import 'intl-pluralrules';
import 'dayjs/locale/ar';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import 'dayjs/locale/hi';
import 'dayjs/locale/id';
import 'dayjs/locale/pt';
import 'dayjs/locale/sw';
import type { InterfaceLanguage } from '@obt/rules';
import dayjs from 'dayjs';
import { createInstance, type i18n } from 'i18next';
import { isolate } from './direction';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const CATALOGS: Record<Exclude<InterfaceLanguage, 'en'>, () => Promise<{ default: object }>> = {
  ar: () => import('./catalogs/ar.json'),
  es: () => import('./catalogs/es.json'),
  fr: () => import('./catalogs/fr.json'),
  hi: () => import('./catalogs/hi.json'),
  id: () => import('./catalogs/id.json'),
  pt: () => import('./catalogs/pt.json'),
  sw: () => import('./catalogs/sw.json'),
};

export function createCatalog() {
  const catalog: i18n = createInstance({
    lng: 'en',
    resources: { en: { translation: { ...en } } },
    initAsync: false,
    // People's names and texts stay as typed: React escapes them, and nothing in them is read as a placeholder.
    interpolation: {
      skipOnVariables: true,
      escape: (text) => isolate(catalog.language, text),
    },
  });
  void catalog.init();
  return catalog;
}

export async function loadLanguage(catalog: i18n, language: InterfaceLanguage): Promise<void> {
  if (language !== 'en') catalog.addResourceBundle(language, 'translation', (await CATALOGS[language]()).default);
  dayjs.locale(language);
  await catalog.changeLanguage(language);
}
