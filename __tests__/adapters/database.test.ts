import { openDatabaseAsync } from 'expo-sqlite';

import { openDatabase } from '@/adapters/database';

const mockDatabase = { runAsync: jest.fn(), getAllAsync: jest.fn() };
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => mockDatabase) }));

test('opens a new connection instead of a cached one', async () => {
  await openDatabase();
  expect(openDatabaseAsync).toHaveBeenCalledWith('helioproof.db', { useNewConnection: true });
});

test('binds the parameters of a statement', async () => {
  const connection = await openDatabase();
  await connection.runStatement('DELETE FROM reports WHERE id = ?', ['a']);
  expect(mockDatabase.runAsync).toHaveBeenCalledWith('DELETE FROM reports WHERE id = ?', ['a']);
});

test('binds an empty list for a query without parameters', async () => {
  const connection = await openDatabase();
  await connection.queryRows('SELECT 1');
  expect(mockDatabase.getAllAsync).toHaveBeenCalledWith('SELECT 1', []);
});
