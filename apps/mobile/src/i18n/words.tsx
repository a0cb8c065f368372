import type { InterfaceLanguage } from '@obt/rules';
import type { i18n } from 'i18next';
import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';

const wordsOf = (catalog: i18n) => ({
  catalog,
  language: catalog.language as InterfaceLanguage,
  t: catalog.getFixedT(catalog.language),
});

const WordsContext = createContext<ReturnType<typeof wordsOf> | null>(null);

/** One listener serves every screen. react-i18next adds one, and copies the catalog's object, for each component. */
export function Words({ catalog, children }: { catalog: i18n; children: ReactNode }) {
  const [words, setWords] = useState(() => wordsOf(catalog));
  useLayoutEffect(() => {
    const follow = () => setWords((shown) => (shown.language === catalog.language ? shown : wordsOf(catalog)));
    catalog.on('languageChanged', follow);
    return () => catalog.off('languageChanged', follow);
  }, [catalog]);
  return <WordsContext value={words}>{children}</WordsContext>;
}

export function useTranslation() {
  const words = use(WordsContext);
  if (!words) throw new Error('Screens must be rendered inside the app shell');
  return words;
}
