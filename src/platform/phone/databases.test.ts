import { DatabaseKeyError } from '../database';
import { databases } from './databases';

const KEY = 'ab'.repeat(32);

const mockStatement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };
const mockConnection = {
  execAsync: jest.fn(),
  getFirstAsync: jest.fn(),
  prepareAsync: jest.fn(),
  closeAsync: jest.fn(),
};

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: () => Promise.resolve(mockConnection) }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: class {
    create = jest.fn();
  },
}));

function failFirstRead(message: string) {
  mockConnection.execAsync
    .mockResolvedValueOnce(undefined)
    .mockRejectedValueOnce(new Error(message));
}

beforeEach(() => {
  jest.resetAllMocks();
  mockConnection.getFirstAsync.mockResolvedValue({ cipher_version: '4.7.0 community' });
  mockConnection.prepareAsync.mockResolvedValue(mockStatement);
  mockStatement.executeForRawResultAsync.mockResolvedValue({ getAllAsync: () => [] });
  mockStatement.finalizeAsync.mockResolvedValue(undefined);
});

describe('opening a database', () => {
  it('sets the key before it reads or configures the file', async () => {
    await databases.open('shop', KEY);

    expect(mockConnection.execAsync.mock.calls).toEqual([
      [`PRAGMA key = "x'${KEY}'"`],
      ['SELECT count(*) FROM sqlite_master'],
      ['PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL'],
      ['PRAGMA cache_size = -16000'],
    ]);
  });

  it('rejects a key that is not hexadecimal', async () => {
    await expect(databases.open('shop', "it's a key")).rejects.toThrow('64 hexadecimal digits');
  });

  it('rejects a build without SQLCipher', async () => {
    mockConnection.getFirstAsync.mockResolvedValue(null);

    await expect(databases.open('shop', KEY)).rejects.toThrow('without SQLCipher');
  });

  it('throws DatabaseKeyError when the key does not decrypt the file', async () => {
    failFirstRead('Error code 26: file is not a database');

    await expect(databases.open('shop', KEY)).rejects.toBeInstanceOf(DatabaseKeyError);
  });

  it('does not report an I/O error as a wrong key', async () => {
    failFirstRead('Error code 10: disk I/O error');

    await expect(databases.open('shop', KEY)).rejects.toThrow('disk I/O error');
  });

  it('closes the connection after a failure', async () => {
    failFirstRead('Error code 10: disk I/O error');

    await databases.open('shop', KEY).catch(() => undefined);

    expect(mockConnection.closeAsync).toHaveBeenCalledTimes(1);
  });
});

describe('prepared statements', () => {
  it('prepares a repeated statement once', async () => {
    const database = await databases.open('shop', KEY);

    for (const tag of ['a', 'b', 'c']) await database.query('INSERT INTO tags VALUES (?)', [tag]);

    expect(mockConnection.prepareAsync).toHaveBeenCalledTimes(1);
  });

  it('finalizes the statements that exceed the cache size of 100', async () => {
    const database = await databases.open('shop', KEY);

    for (let index = 0; index < 103; index += 1) await database.query(`SELECT ${index}`);

    expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(3);
  });

  it('prepares a statement again after it failed', async () => {
    const database = await databases.open('shop', KEY);
    mockStatement.executeForRawResultAsync.mockRejectedValueOnce(new Error('constraint failed'));

    await database.query('DELETE FROM tags').catch(() => undefined);
    await database.query('DELETE FROM tags');

    expect(mockConnection.prepareAsync).toHaveBeenCalledTimes(2);
  });

  it('finalizes the cached statements on close', async () => {
    const database = await databases.open('shop', KEY);
    await database.query('SELECT 1');

    await database.close();

    expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
  });
});
