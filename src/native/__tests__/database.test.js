import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { openDatabase } from '../database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

const connection = {
  execAsync: jest.fn(),
  getAllAsync: jest.fn(async () => [{ id: 1 }]),
  runAsync: jest.fn(),
  closeAsync: jest.fn(async () => {}),
};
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

const countOpenings = (name) => openDatabaseAsync.mock.calls.filter(([openedName]) => openedName === name).length;

test('opens a name once, because Android closes the shared connection when a second handle is collected', async () => {
  await Promise.all([openDatabase('shared.db'), openDatabase('shared.db')]);
  expect(countOpenings('shared.db')).toBe(1);
});

test('tries again after a failure to open', async () => {
  openDatabaseAsync.mockRejectedValueOnce(new Error('Could not open database'));
  await expect(openDatabase('failed.db')).rejects.toThrow('Could not open');
  await expect(openDatabase('failed.db')).resolves.toBeDefined();
});

test('deletes the file even when a running statement prevents closing it', async () => {
  connection.closeAsync.mockRejectedValueOnce(new Error('unable to close due to unfinalized statements'));
  await (await openDatabase('busy.db')).erase();
  expect(deleteDatabaseAsync).toHaveBeenCalledWith('busy.db');
});

test('opens a new connection after an erasure', async () => {
  await (await openDatabase('erased.db')).erase();
  await openDatabase('erased.db');
  expect(countOpenings('erased.db')).toBe(2);
});
