import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { openSqliteConnection } from './sqlite-adapter';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

type DatabaseMethod = (...parameters: unknown[]) => Promise<unknown>;

const database = {
  execAsync: jest.fn<DatabaseMethod>(),
  runAsync: jest.fn<DatabaseMethod>(),
  getAllAsync: jest.fn<DatabaseMethod>(),
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as unknown as SQLiteDatabase);
});

describe('openSqliteConnection', () => {
  it('uses the default directory, which is the one excluded from iCloud backup', async () => {
    await openSqliteConnection();

    expect(openDatabaseAsync).toHaveBeenCalledWith('dockleaf.db');
  });

  it('rejects when the database does not open', async () => {
    jest.mocked(openDatabaseAsync).mockRejectedValue(new Error('SQLITE_CANTOPEN'));

    await expect(openSqliteConnection()).rejects.toThrow('SQLITE_CANTOPEN');
  });
});

describe('the connection', () => {
  it('runs a script with execAsync, which accepts several statements', async () => {
    const connection = await openSqliteConnection();

    await connection.executeScript('BEGIN; COMMIT;');

    expect(database.execAsync).toHaveBeenCalledWith('BEGIN; COMMIT;');
  });

  it('binds the parameters of a statement', async () => {
    const connection = await openSqliteConnection();

    await connection.executeStatement('INSERT INTO item VALUES (?, ?, ?)', ['Kiwi', 3, null]);

    expect(database.runAsync).toHaveBeenCalledWith('INSERT INTO item VALUES (?, ?, ?)', [
      'Kiwi',
      3,
      null,
    ]);
  });

  it('binds an empty array for omitted parameters', async () => {
    const connection = await openSqliteConnection();

    await connection.queryRows('SELECT * FROM item');

    expect(database.getAllAsync).toHaveBeenCalledWith('SELECT * FROM item', []);
  });

  it('returns the rows of a query', async () => {
    database.getAllAsync.mockResolvedValueOnce([{ name: 'Kiwi' }]);
    const connection = await openSqliteConnection();

    expect(await connection.queryRows('SELECT name FROM item')).toEqual([{ name: 'Kiwi' }]);
  });

  it('rejects when a statement fails', async () => {
    database.runAsync.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    const connection = await openSqliteConnection();

    await expect(connection.executeStatement('DELETE FROM item')).rejects.toThrow('SQLITE_FULL');
  });
});
