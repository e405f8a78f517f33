import { openDatabaseAsync } from 'expo-sqlite';

import { openDatabase } from '../database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const connection = { execAsync: jest.fn(), getAllAsync: jest.fn(async () => [{ id: 1 }]), runAsync: jest.fn() };
openDatabaseAsync.mockResolvedValue(connection);

test('passes query parameters as one array, which expo-sqlite binds from ?1', async () => {
  const database = await openDatabase('timetable.db');
  expect(await database.query('SELECT ?1, ?2', ['a', null])).toEqual([{ id: 1 }]);
  expect(connection.getAllAsync).toHaveBeenCalledWith('SELECT ?1, ?2', ['a', null]);
});

test('sends a script to execAsync, because runAsync runs only the first statement', async () => {
  const database = await openDatabase('timetable.db');
  await database.executeScript('SELECT 1; SELECT 2;');
  expect(connection.execAsync).toHaveBeenCalledWith('SELECT 1; SELECT 2;');
});

test('rejects with the error of a failed write', async () => {
  connection.runAsync.mockRejectedValueOnce(new Error('Error code 13: database or disk is full'));
  const database = await openDatabase('timetable.db');
  await expect(database.execute('INSERT INTO copies VALUES (?1)', [1])).rejects.toThrow('disk is full');
});
