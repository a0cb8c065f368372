import type { Locale } from './types';

export const locale: Locale = {
  preferred: () => [...navigator.languages],
  set: async (lang, isRightToLeft) =>
    void Object.assign(document.documentElement, { lang, dir: isRightToLeft ? 'rtl' : 'ltr' }),
};
