import { reloadAppAsync } from 'expo';
import { opened } from '../../jest/native-sqlite';
import { openCore } from './core';
import { locale } from './locale';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

test('the reload that turns the layout comes once, with no transaction open or begun after it', async () => {
  const { db } = (await openCore()).phone;
  jest.useFakeTimers();
  const isInTransaction = () => opened.at(-1).sqlite.inTransaction;
  const write = () => db.transaction().execute(() => new Promise((resolve) => setTimeout(resolve, 1_000)));
  reloadAppAsync.mockImplementation(() => (void write(), isInTransaction()));

  void write();
  void locale.set('ar', true);
  await jest.advanceTimersByTimeAsync(1_500);
  expect(reloadAppAsync).toHaveLastReturnedWith(false);
  expect(isInTransaction()).toBe(false);
  await locale.set('ar', true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
