export { bookOf, BOOKS, englishBookName } from './books';
export * from './cells';
export * from './messages';
export * from './spans';
export * from './terms';
export * from './topics';
export * from './verses';
