import type { Changes } from '@/lib/forms/form';
import { groupBy } from '@/lib/lists';
import { BRANDING_ID, isKind, traitsOf, type Body } from '@/lib/records/bodies';
import { parentIdOf, projectIdOf } from '@/lib/records/deleted';
import { blanksFilled, stampOf, withStamps } from '@/lib/records/field-stamps';
import { asPlain, joinBody, splitBody, withField } from '@/lib/records/fields';
import { CALCULATION, inputsOf, withInputsTaken } from '@/lib/records/inputs';
import { dataOf, filledBody, portable, type StoredRecord } from '@/lib/records/record';
import type { RecordStore } from '@/lib/records/store';
import type { WriteBatch } from '@/lib/records/write-batch';
import { sameData } from '@/lib/same-data';
import { INSTALLED_SETTINGS, type Settings } from '@/lib/settings';

import type { Backup } from './backup-file';
import { namesIn, type Names } from './differences';
import { changed, foldPositions, missing, titleOfRecord, type RestoreChoice } from './restore-choices';

/** `kept` is for what there can be only one of: the device's own differs from the backup's, and stays. */
type Single = 'none' | 'restored' | 'kept';

export type ProjectPlan = {
  id: string;
  name: string;
  isNew: boolean;
  /** The calculations that come back with a new project. */
  added: number;
  differences: RestoreChoice[];
};

export type RestorePlan = {
  /** What is added with no choice to make: projects that are not here, whole, and branding. */
  records: StoredRecord[];
  /** The ticks of calculations that are not here. Each is added if its calculation is. */
  parts: StoredRecord[];
  projects: ProjectPlan[];
  identical: number;
  branding: Single;
  /** What the backup has of the branding and coverage rates that are not set here. */
  blanks: Partial<Body<'branding'>>;
};

/** Every field and item of a part that is here, and those of the backup's that it lacks. */
const withItemsOf = (own: StoredRecord | undefined, backed: StoredRecord) =>
  new Map([...splitBody(backed.kind, backed.data), ...splitBody(backed.kind, own?.data)]);

function brandingBlanks(own: StoredRecord | undefined, backed: StoredRecord): RestorePlan['blanks'] {
  const [here, inBackup] = [dataOf('branding', own), dataOf('branding', backed)];
  if (!here || !inBackup) return {};
  const rates = inBackup.coverage.filter(({ field }) => !here.coverage.some((set) => set.field === field));
  return {
    ...blanksFilled(here, inBackup),
    ...(rates.length > 0 && { coverage: [...here.coverage, ...rates] }),
  };
}

export function planRestore(
  backup: Backup,
  device: Pick<RecordStore, 'get' | 'children' | 'calculatorFor'>,
): RestorePlan {
  const live = (id: string) => (device.get(id)?.deleted ? undefined : device.get(id));
  const named = namesIn(backup.records.flatMap((stored) => [stored, live(stored.id) ?? []].flat()));
  const names: Names = (id) => dataOf('project', live(id))?.name ?? named(id);
  const inBackup = new Set(backup.records.map(({ id }) => id));
  const plan: RestorePlan = {
    records: [],
    parts: [],
    projects: [],
    identical: 0,
    branding: 'none',
    blanks: {},
  };
  const projects = new Map<string, ProjectPlan>();
  const plannedInBackup = new Set(
    backup.records.flatMap((stored) => (dataOf('project', stored)?.lengths ? stored.id : [])),
  );
  const isInPlannedJob = (stored: StoredRecord) =>
    plannedInBackup.has(parentIdOf(stored)) || !!dataOf('project', live(parentIdOf(stored)))?.lengths;

  function projectOf(stored: StoredRecord): ProjectPlan {
    const id = projectIdOf(stored, live);
    const name = names(id) ?? (inBackup.has(id) ? 'Project' : 'Recovered');
    const project = projects.get(id) ?? { id, name, isNew: !live(id), added: 0, differences: [] };
    projects.set(id, project);
    return project;
  }

  for (const stored of backup.records) {
    const own = live(stored.id);
    if (stored.kind === 'branding') {
      if (!own) plan.records.push(stored);
      plan.blanks = brandingBlanks(own, stored);
      if (!own || Object.keys(plan.blanks).length) plan.branding = 'restored';
      else if (!sameData(own.data, stored.data)) plan.branding = 'kept';
    } else if (traitsOf(stored.kind).partOfParent) {
      const parent = live(parentIdOf(stored));
      const title = parent && `${titleOfRecord(parent)} · ${traitsOf(stored.kind).label}`;
      if (!title) plan.parts.push(stored);
      else if (withItemsOf(own, stored).size > Math.max(1, splitBody(stored.kind, own?.data).size))
        projectOf(stored).differences.push({ type: 'part', key: stored.id, title, record: stored });
    } else if (own) {
      const differences = changed(device, own, stored, names, [own, stored].some(isInPlannedJob));
      if (differences.length) projectOf(stored).differences.push(...differences);
      else plan.identical++;
    } else if (traitsOf(stored.kind).parent && !projectOf(stored).isNew) {
      const newcomers = device.children(parentIdOf(stored)).filter(({ id }) => !inBackup.has(id));
      projectOf(stored).differences.push(...missing(stored, newcomers));
    } else {
      plan.records.push(stored);
      if (isKind(stored.kind)) projectOf(stored).added += Number(stored.kind === 'calculation');
    }
  }
  return {
    ...plan,
    projects: [...projects.values()].map((project) => ({
      ...project,
      differences: foldPositions(project.id, project.differences),
    })),
  };
}

const differencesIn = ({ projects }: RestorePlan) => projects.flatMap(({ differences }) => differences);

/** Only missing calculations, which come back left out, so that no order changes. */
export const defaultTicks = (plan: RestorePlan): ReadonlySet<string> =>
  new Set(
    differencesIn(plan).flatMap(({ type, key, record }) =>
      type === 'missing' && record.kind === 'calculation' ? key : [],
    ),
  );

/** As an edit of the backup's record, so that it holds against a copy that is still to be downloaded. */
const leftOut = (record: StoredRecord) => ({
  ...portable(record),
  editId: `${record.editId.slice(0, 90)}.out`,
  body: withStamps(
    { ...asPlain(record.body), excluded: true, leftOutBy: 'backup' },
    { excluded: stampOf(record.body, 'excluded') + 1 },
  ),
});

/** With every difference taken, the backup's result comes back as it was. With only some, the room is worked again. */
function takeInputs(
  batch: WriteBatch,
  choices: (RestoreChoice & { changes: Changes })[],
  ticked: ReadonlySet<string>,
) {
  const taken = choices.filter(({ key }) => ticked.has(key));
  const record = taken[0]?.record;
  const own = record && batch.get(record.id);
  const here = own && inputsOf(batch, asPlain(own.body)[CALCULATION]);
  if (!here) return;
  const calculation =
    taken.length === choices.length
      ? dataOf('calculation', record)?.calculation
      : withInputsTaken(here, Object.assign({}, ...taken.map(({ changes }) => changes)), titleOfRecord(own));
  batch.put('calculation', own.id, { calculation });
}

export function applyRestore(batch: WriteBatch, plan: RestorePlan, ticked: ReadonlySet<string>): void {
  plan.records.forEach((record) => batch.restore(record));
  if (Object.keys(plan.blanks).length) batch.put('branding', BRANDING_ID, plan.blanks);
  const differences = differencesIn(plan);
  const unordered = new Set(
    differences.flatMap((each) => (each.type === 'order' && !ticked.has(each.key) ? each.needs : [])),
  );
  for (const difference of differences.filter(({ key }) => ticked.has(key))) {
    const { record } = difference;
    if (difference.type === 'missing') batch.restore(unordered.has(record.id) ? leftOut(record) : record);
    if (difference.type === 'part' && isKind(record.kind))
      batch.put(record.kind, record.id, joinBody(withItemsOf(batch.get(record.id), record).values()));
    if (difference.type !== 'field') continue;
    const { path, others } = difference;
    for (const backed of [record, ...(others ?? [])]) {
      const own = batch.get(backed.id);
      if (!own || !isKind(own.kind) || (others && projectIdOf(own) !== projectIdOf(backed))) continue;
      batch.put(
        own.kind,
        own.id,
        withField(own.kind, filledBody(own), path, splitBody(own.kind, filledBody(backed)).get(path)),
      );
    }
  }
  const inputs = differences.flatMap((each) => (each.type === 'inputs' ? each : []));
  for (const choices of groupBy(inputs, ({ record }) => record.id).values())
    takeInputs(batch, choices, ticked);
  for (const part of plan.parts) if (batch.edits.has(parentIdOf(part))) batch.restore(part);
}

/** Plans again as it writes, since a sync may have run while the preview was open. */
export const restoreRecords = (
  records: RecordStore,
  backup: Backup,
  ticked?: ReadonlySet<string>,
): Promise<RestorePlan> =>
  records.edit((batch) => {
    const plan = planRestore(backup, records);
    applyRestore(batch, plan, ticked ?? defaultTicks(plan));
    return plan;
  });

/** A setting comes back only where this device still has it as installed. */
export function planSettings(backup: Backup, own: Settings): { changes: Partial<Settings>; outcome: Single } {
  const [now, installed]: Record<string, unknown>[] = [own, INSTALLED_SETTINGS];
  const differing = Object.entries(backup.settings ?? {}).filter(
    ([name, value]) => value !== now?.[name] && value !== installed?.[name],
  );
  const free = differing.filter(
    ([name]) => now?.[name] === installed?.[name] && !(name === 'wastePct' && own.wasteChosen),
  );
  return {
    changes: Object.fromEntries(free),
    outcome: free.length ? 'restored' : differing.length ? 'kept' : 'none',
  };
}
