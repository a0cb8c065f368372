import type { TFunction } from 'i18next';

export const bookName = (t: TFunction, book: string | null) => (book ? t(`book.${book}`) : t('project.otherBook'));

export const chapterName = (t: TFunction, book: string | null, chapter?: number | null) =>
  book && chapter ? t('project.chapter', { book: bookName(t, book), chapter }) : bookName(t, book);
