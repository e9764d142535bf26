import AsyncStorage from '@react-native-async-storage/async-storage';

import { restoreRecords } from '@/lib/projects/restore';
import { backupOf, ordering, startApp } from '@/lib/projects/testing/jobs';
import { createRecordStore } from '@/lib/records/store';

import { loadRecords, records, stamper } from './records';

const ROOMS = 3000;

async function largeBackup() {
  const app = await startApp();
  const calculation = ordering(['board', '10']);
  await app.records.edit((batch) => {
    batch.put('project', 'tower', { name: 'Tower', createdAt: 1 });
    for (let room = 0; room < ROOMS; room++)
      batch.put('calculation', `room-${room}`, { projectId: 'tower', createdAt: 1, calculation });
  });
  return backupOf(app);
}

it('restores 3,000 rooms in a few writes, and loads them with a few waits for a frame', async () => {
  const backup = await largeBackup();
  await restoreRecords(createRecordStore({ ...stamper, storage: AsyncStorage }), backup);
  // On iOS each call rewrites the list of every key. The mock counts a setItem as a multiSet.
  expect(AsyncStorage.multiSet.mock.calls.length).toBeLessThanOrEqual(3);

  // A slow phone, on which a record takes 0.1 ms. There, every timer waits for the next frame.
  let time = 1;
  jest.spyOn(performance, 'now').mockImplementation(() => (time += 0.1));
  const timers = jest.spyOn(globalThis, 'setTimeout');
  await loadRecords();
  expect(records.all()).toHaveLength(ROOMS + 1);
  // One turn for taps in each 80 of the 300 ms.
  expect(timers).toHaveBeenCalledTimes(3);
});
