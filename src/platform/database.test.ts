import { openDatabaseAsync } from 'expo-sqlite';

import { openDatabase, setDatabaseAside } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async (name) => name) }));

it('moves on to another file only once that one has opened', async () => {
  jest.useFakeTimers({ now: 1000 });
  expect(await openDatabase()).toBe('modbus-inspector.db');

  jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('in use'));
  await expect(setDatabaseAside()).rejects.toThrow('in use');
  expect(await openDatabase()).toBe('modbus-inspector.db');

  for (const now of [2000, 3000]) {
    jest.setSystemTime(now);
    await setDatabaseAside();
    expect(await openDatabase()).toBe(`modbus-inspector-${now}.db`);
  }
});
