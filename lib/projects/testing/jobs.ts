import { memoryStorage, startDevice } from '@/lib/records/testing/device';
import { calculate } from '@/testing/calculate';

import { backupText, readBackup } from '../backup-file';
import { createLibrary } from '../library';
import { createOperations } from '../operations';

/** The store, its projects and their operations. Pass the same storage again to restart the app. */
export async function startApp(storage = memoryStorage(), clock = undefined) {
  const device = await startDevice(storage, clock);
  const library = createLibrary(device.records);
  return { ...device, library, ...createOperations(device.records, library, device) };
}

export const room = (length = 12, more = {}) =>
  calculate('drywall', { length, width: 10, height: 8, ...more });

/** A calculation that orders exactly these lines. */
export function ordering(...lines) {
  const calculation = room();
  const materials = lines.map(([id, amount, pooling = 'counted', more = {}]) => ({
    id,
    name: id,
    unit: { one: 'unit', many: 'units' },
    amount,
    pooling,
    ...more,
  }));
  return { ...calculation, results: { ...calculation.results, materials } };
}

export async function addJob(app, name, rooms) {
  const projectId = await app.createProject({ name });
  for (const [label, calculation] of Object.entries(rooms)) await app.save({ projectId }, label, calculation);
  return projectId;
}

/** What the user would see: each project's labels. */
export const contents = ({ library }) =>
  Object.fromEntries(
    library.projects().map(({ name, calculations }) => [name, calculations.map((c) => c.label)]),
  );

export const fileOf = (app, more = {}) =>
  backupText({ records: app.records.all(), ...more }, app.now()).value;

export const backupOf = (app, more = {}) => readBackup(fileOf(app, more)).value;
