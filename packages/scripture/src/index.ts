export { englishBookName } from './books';
export * from './plan';
export { parseReference } from './references';
export * from './sheet';
export * from './terms';
