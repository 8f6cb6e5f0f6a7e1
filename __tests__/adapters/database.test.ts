import { openDatabaseAsync } from 'expo-sqlite';

import { openDatabase } from '@/adapters/database';

const mockStatement = { executeAsync: jest.fn(), finalizeAsync: jest.fn(async () => undefined) };
const mockDatabase = { prepareAsync: jest.fn(async () => mockStatement), getAllAsync: jest.fn() };
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => mockDatabase) }));

test('opens a new connection instead of a cached one', async () => {
  await openDatabase();
  expect(openDatabaseAsync).toHaveBeenCalledWith('helioproof.db', { useNewConnection: true });
});

test('binds the parameters of a statement', async () => {
  const connection = await openDatabase();
  await connection.runStatement('DELETE FROM reports WHERE id = ?', ['a']);
  expect(mockDatabase.prepareAsync).toHaveBeenCalledWith('DELETE FROM reports WHERE id = ?');
  expect(mockStatement.executeAsync).toHaveBeenCalledWith(['a']);
});

test('rejects with the error of the statement when finalizing fails too', async () => {
  mockStatement.executeAsync.mockRejectedValueOnce(new Error('report_locked'));
  mockStatement.finalizeAsync.mockRejectedValueOnce(new Error('Error finalizing statement'));
  const connection = await openDatabase();
  await expect(connection.runStatement('DELETE FROM strings')).rejects.toThrow('report_locked');
});

test('binds an empty list for a query without parameters', async () => {
  const connection = await openDatabase();
  await connection.queryRows('SELECT 1');
  expect(mockDatabase.getAllAsync).toHaveBeenCalledWith('SELECT 1', []);
});
