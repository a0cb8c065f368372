import type { Background } from './types';

/** A closed tab runs nothing: the database belongs to the page. */
export const background: Background = { define() {}, schedule: async () => {} };
