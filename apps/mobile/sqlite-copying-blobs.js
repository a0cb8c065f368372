import { Factory as borrowingFactory } from '../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-api';

export * from '../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-constants';

/**
 * In the browser, expo-sqlite reads a blob as a view of SQLite's memory, which the next row overwrites: audio came
 * back garbled. Metro gives its worker this factory in place of its own.
 */
export function Factory(module) {
  const sqlite = borrowingFactory(module);
  const borrow = sqlite.column_blob;
  sqlite.column_blob = (statement, column) => borrow(statement, column).slice();
  return sqlite;
}
