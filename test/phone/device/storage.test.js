import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { chunks } from '../../../mobile-app/services/device/chunks.js';
import { database } from '../../../mobile-app/services/device/database.js';

jest.mock('expo-sqlite', () => ({ deleteDatabaseAsync: jest.fn(), openDatabaseAsync: jest.fn() }));

it('chunks are kept by file and number, can be replaced, and go a file at a time', async () => {
  expect(await chunks.fileIds()).toEqual([]);
  await chunks.write('photo', 0, Uint8Array.of(1, 2, 3));
  await chunks.write('photo', 0, Uint8Array.of(4));
  await chunks.write('memo', 1, Uint8Array.of(5));
  expect([[...(await chunks.read('photo', 0))], await chunks.read('photo', 1)]).toEqual([[4], null]);
  for (const id of ['photo', 'never stored']) await chunks.remove(id);
  expect(await chunks.fileIds()).toEqual(['memo']);
});

it('the database is opened again after a failure, then only once, and afresh once it is removed', async () => {
  const closeAsync = jest.fn();
  openDatabaseAsync
    .mockRejectedValueOnce(new Error('locked'))
    .mockResolvedValue({ closeAsync, getAllAsync: async (sql, params) => params });
  await expect(database.all('SELECT ?', [1])).rejects.toThrow('locked');
  expect(await Promise.all([database.all('SELECT ?', [1]), database.all('SELECT ?', [2])])).toEqual([[1], [2]]);
  expect(openDatabaseAsync).toHaveBeenCalledTimes(2);

  // Both platforms refuse to delete a database that is open.
  deleteDatabaseAsync.mockImplementation(async () => expect(closeAsync).toHaveBeenCalled());
  await database.remove();
  await database.all('SELECT ?', [3]);
  expect(deleteDatabaseAsync).toHaveBeenCalledWith('vault.db');
  expect(openDatabaseAsync).toHaveBeenCalledTimes(3);
});
