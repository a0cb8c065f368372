import { BOOKS } from '@obt/scripture';

export const book: Record<string, string> = Object.fromEntries(BOOKS.map(({ code, name }) => [code, name]));
