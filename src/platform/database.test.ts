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

it('waits for a reloaded page to let go of the file, but not for a second tab', async () => {
  jest.useFakeTimers();
  const held = new Error('Access Handles cannot be created if there is another open Access Handle');
  const outcome = async () => {
    const opening = openDatabase().catch((error) => error);
    await jest.advanceTimersByTimeAsync(7000);
    return opening;
  };
  jest.mocked(openDatabaseAsync).mockRejectedValueOnce(held).mockRejectedValueOnce(held);
  expect(await outcome()).toMatch(/\.db$/);
  jest.mocked(openDatabaseAsync).mockRejectedValue(held);
  expect(await outcome()).toBe(held);
});
