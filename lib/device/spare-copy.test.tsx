import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { withSpareCopy } from './spare-copy';
import { deviceStorage } from './storage';

const folder = new Directory(Paths.document, 'spare-copy');
const backgroundWork = () => new Promise((resolve) => setTimeout(resolve));
const loseDatabase = () => AsyncStorage.clear();

/** What the app finds at its next start. */
async function restart() {
  const storage = withSpareCopy(AsyncStorage);
  const found = Object.fromEntries(await storage.multiGet(await storage.getAllKeys()));
  await backgroundWork();
  return { storage, found };
}

beforeEach(async () => {
  await loseDatabase();
  if (folder.exists) folder.delete();
});

it('is what the app stores through on Android alone', async () => {
  await deviceStorage.setItem('calc:settings', '{}');
  expect(folder.exists).toBe(Platform.OS === 'android');
});

it('brings back the last of every value after the database is deleted, and nothing that was removed', async () => {
  const { storage } = await restart();
  await Promise.all([
    storage.setItem('calc:a_3a_ [é]/..', 'first'),
    storage.multiSet([
      ['calc:a_3a_ [é]/..', '12\' 6" 🏠'],
      ['b', '2'],
      ['c', '3'],
      ['d', '4'],
    ]),
  ]);
  await storage.removeItem('b');
  await storage.multiRemove(['c', 'never stored']);

  for (let times = 0; times < 2; times++) {
    await loseDatabase();
    expect((await restart()).found).toEqual({ 'calc:a_3a_ [é]/..': '12\' 6" 🏠', d: '4' });
  }
});

it('copies a database that came without one: from release 1, or from a backup of another phone', async () => {
  const stored = Array.from({ length: 120 }, (_, at) => [`calc:record:${at}`, `{"at":${at}}`]);
  await AsyncStorage.multiSet(stored);
  await restart();
  folder.delete();
  await restart();
  await loseDatabase();
  expect((await restart()).found).toEqual(Object.fromEntries(stored));
});

it('saves although the copy fails, and mends the copy at the next start', async () => {
  const { storage } = await restart();
  await storage.multiSet([
    ['kept', 'old'],
    ['removed', 'old'],
  ]);
  jest.spyOn(File.prototype, 'write').mockRejectedValueOnce(new Error('No space left'));
  await storage.setItem('kept', 'new');
  jest.spyOn(File.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('I/O error');
  });
  await storage.removeItem('removed');

  expect((await restart()).found).toEqual({ kept: 'new' });
  await loseDatabase();
  expect((await restart()).found).toEqual({ kept: 'new' });
});

it('fails a read, and keeps the copy, until the database can be filled again', async () => {
  await (await restart()).storage.setItem('project', 'Maple Street');
  await loseDatabase();
  const storage = withSpareCopy(AsyncStorage);
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(storage.getItem('project')).rejects.toThrow('full');
  expect(await storage.getItem('project')).toBe('Maple Street');
});
