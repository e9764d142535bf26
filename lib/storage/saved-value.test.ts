import * as v from 'valibot';

import { memoryStorage } from '@/lib/records/testing/device';

import { savedValue } from './saved-value';

const schema = v.object({ waste: v.optional(v.number(), 10), bag: v.optional(v.number(), 80) });
const stored = (data, version = 1) => JSON.stringify({ v: version, data });

function start(text) {
  const storage = memoryStorage(text === undefined ? [] : [['key', text]]);
  const disk = storage.data;
  const onChange = jest.fn();
  const troubles = [];
  return {
    disk,
    storage,
    onChange,
    troubles,
    saved: savedValue({
      storage,
      key: 'key',
      schema,
      onChange,
      onTrouble: (trouble) => troubles.push(trouble),
    }),
  };
}

it('never writes over a value that it failed to read, and merges once it can', async () => {
  const { saved, storage, disk, troubles } = start(stored({ waste: 15, bag: 60 }));
  storage.faults.unreadable = true;
  expect(await saved.update({ waste: 5 })).toBe(false);
  expect([disk.get('key'), troubles]).toEqual([stored({ waste: 15, bag: 60 }), ['unreadable']]);

  storage.faults.unreadable = false;
  expect(await saved.update({})).toBe(true);
  expect(disk.get('key')).toBe(stored({ waste: 5, bag: 60 }));
});

it.each(['{"v":1,"da', stored({ waste: 'lots' })])('sets %s aside and says so', async (damaged) => {
  const { saved, disk, troubles } = start(damaged);
  await saved.update({ bag: 40 });
  expect([[...disk.values()], troubles]).toEqual([[damaged, stored({ waste: 10, bag: 40 })], ['damaged']]);
});

it('leaves a newer format as it is', async () => {
  const { saved, disk, troubles } = start(stored({ waste: [] }, 2));
  await saved.update({ bag: 40 });
  expect([disk.get('key'), troubles]).toEqual([stored({ waste: [] }, 2), ['newer']]);
});

it('keeps a change on screen when the store is full, and says so', async () => {
  const { saved, storage, onChange, troubles } = start();
  storage.faults.capacity = 0;
  expect(await saved.update({ bag: 40 })).toBe(false);
  expect([onChange.mock.lastCall[0], troubles]).toEqual([{ waste: 10, bag: 40 }, ['unsaved']]);
});
