import type { PassageFilter } from '@obt/sync';

/** A project, a book or a chapter, in an address. */

type Place = Pick<PassageFilter, 'projectId' | 'book' | 'chapter'>;

const NO_BOOK = 'other';

const queryOf = ({ book, chapter }: Place) =>
  book === undefined ? '' : `?book=${book ?? NO_BOOK}${chapter ? `&chapter=${chapter}` : ''}`;

export const projectHref = (place: Place) => `/project/${place.projectId}${queryOf(place)}`;
export const listenHref = (place: Place) => `/listen/${place.projectId}${queryOf(place)}`;

export const filterFrom = ({ projectId = '', book, chapter }: Partial<Record<keyof Place, string>>): Place => ({
  projectId,
  book: book === NO_BOOK ? null : book,
  chapter: Number(chapter) || undefined,
});
