import { createInstance } from 'i18next';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createCatalog() {
  const catalog = createInstance({
    lng: 'en',
    resources: { en: { translation: { ...en } } },
    initAsync: false,
    // People's names and texts stay as typed: React escapes them, and nothing in them is read as a placeholder.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  void catalog.init();
  return catalog;
}
