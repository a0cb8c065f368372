export { bookOf, BOOKS, englishBookName, type Book } from './books';
export * from './cells';
export * from './messages';
export * from './pieces';
export * from './spans';
export * from './terms';
export * from './topics';
export * from './verses';
