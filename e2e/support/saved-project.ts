import { startDevice } from '@/lib/records/testing/device';
import { calculate } from '@/testing/calculate';

/** Stores a project of `[label, type, link fields, more]` entries before the app first starts. Resolves to its id. */
export async function startWithProject(page, name, entries, details = {}) {
  const { records, storage, newId, now } = await startDevice(undefined, { time: Date.now() - 60_000 });
  const id = newId();
  await records.edit((batch) => {
    batch.put('project', id, { name, createdAt: now(), ...details });
    entries.forEach(([label, type, fields, more], at) => {
      const calculation = calculate(type, fields);
      batch.put('calculation', newId(), {
        projectId: id,
        label,
        createdAt: now() + at,
        calculation,
        ...more,
      });
    });
  });
  await page.addInitScript(
    (stored) => {
      if (window !== top || localStorage.getItem(stored[0][0]) !== null) return;
      for (const [key, text] of stored) localStorage.setItem(key, text);
    },
    [...storage.data],
  );
  return id;
}
