export const getLocales = () => [{ languageTag: 'en-KE' }];
