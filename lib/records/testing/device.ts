import { calculatorFor } from '@/lib/calculators/catalogue';

import { createRecordStore } from '../store';

/** A key-value store in memory that can be made to fail. */
export function memoryStorage(initial = []) {
  const data = new Map(initial);
  const faults = {
    /** Writes left before every later one fails, as if the app had been killed. */
    writesLeft: Infinity,
    /** Characters that fit. */
    capacity: Infinity,
    unreadable: false,
  };
  const used = () => [...data].reduce((total, [key, value]) => total + key.length + value.length, 0);
  const reading = () => {
    if (faults.unreadable) throw new Error('read failed');
  };
  const writing = () => {
    if (faults.writesLeft-- <= 0) throw new Error('stopped');
  };
  return {
    data,
    faults,
    used,
    getItem: async (key) => (reading(), data.get(key) ?? null),
    getAllKeys: async () => (reading(), [...data.keys()]),
    multiGet: async (keys) => (reading(), keys.map((key) => [key, data.get(key) ?? null])),
    async setItem(key, value) {
      writing();
      const growth = data.has(key) ? value.length - data.get(key).length : key.length + value.length;
      if (faults.capacity < Infinity && used() + growth > faults.capacity) throw new Error('quota exceeded');
      data.set(key, value);
    },
    async removeItem(key) {
      writing();
      data.delete(key);
    },
    // Key by key, since AsyncStorage's can stop part-way too.
    async multiSet(pairs) {
      if (!pairs.length) throw new Error('empty list');
      for (const [key, value] of pairs) await this.setItem(key, value);
    },
    async multiRemove(keys) {
      if (!keys.length) throw new Error('empty list');
      for (const key of keys) await this.removeItem(key);
    },
  };
}

let ids = 0;
export const newId = () => `00000000-0000-4000-9000-${String(++ids).padStart(12, '0')}`;

/** A loaded store. Pass the same storage again to restart the app. */
export async function startDevice(storage = memoryStorage(), clock = { time: 1_800_000_000_000 }) {
  const options = { storage, now: () => clock.time, newId, calculatorFor };
  const records = createRecordStore(options);
  await records.load();
  return { ...options, clock, records };
}
