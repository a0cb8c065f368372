export const isRightToLeft = (language: string) => language === 'ar';

/** Inside Arabic, a name or a reference in another script is isolated, so that it keeps its own direction. */
export const isolate = (language: string, text: string) =>
  isRightToLeft(language) && /^\P{L}*[^\P{L}\u0600-\u06ff]/u.test(text) ? `\u2068${text}\u2069` : text;
