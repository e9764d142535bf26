import { formatCount } from '@/lib/measure/format';
import { BRANDING_ID, isKind, traitsOf, type Body } from '@/lib/records/bodies';
import { parentIdOf, projectIdOf } from '@/lib/records/deleted';
import { blanksFilled, stampOf, withStamps } from '@/lib/records/field-stamps';
import { asPlain, joinBody, splitBody } from '@/lib/records/fields';
import { dataOf, portable, type StoredRecord } from '@/lib/records/record';
import type { RecordStore } from '@/lib/records/store';
import type { WriteBatch } from '@/lib/records/write-batch';
import { sameData } from '@/lib/same-data';
import { INSTALLED_SETTINGS, type Settings } from '@/lib/settings';

import type { Backup } from './backup-file';
import { fieldDifferences, takingField, type FieldDifference } from './differences';
import { savedFrom } from './library';
import { titleOf } from './project';

/** `kept` is for what there can be only one of: the device's own differs from the backup's, and stays. */
type Single = 'none' | 'restored' | 'kept';

/** Something that the user can tick. `record` is the backup's. */
export type Difference = { key: string; title: string; record: StoredRecord } & (
  | { type: 'missing' }
  /** Ticks that a calculation here lacks. Taking them removes none. */
  | { type: 'part' }
  /** Counts a missing calculation in the order, once `needs` is ticked too. */
  | { type: 'order'; needs: string }
  /** `others` are the further rooms of something that is taken for a whole project at once. */
  | ({ type: 'field'; others?: StoredRecord[] } & FieldDifference)
);

export type ProjectPlan = {
  id: string;
  name: string;
  isNew: boolean;
  /** The calculations that come back with a new project. */
  added: number;
  differences: Difference[];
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

type Find = (id: string) => StoredRecord | undefined;

function namesIn(backup: Backup, live: Find) {
  const names = new Map<string, string>();
  for (const stored of backup.records) {
    const project = dataOf('project', stored);
    if (project) names.set(stored.id, project.name);
    for (const copy of [stored, live(stored.id)]) {
      for (const { id, name } of dataOf('project', copy)?.extras ?? []) names.set(id, name);
      for (const { id, name } of dataOf('calculation', copy)?.calculation.results.materials ?? [])
        names.set(id, name);
    }
  }
  return (id: string) => dataOf('project', live(id))?.name ?? names.get(id);
}

/** Each room holds a part of these, and a part means nothing by itself. */
const OF_THE_PROJECT = ['position'];

function foldRooms({ id, differences }: ProjectPlan): Difference[] {
  const fields = differences.filter((each) => each.type === 'field');
  const folded = OF_THE_PROJECT.flatMap((path): Difference | [] => {
    const parts = fields.filter((each) => each.path === path);
    const [first, ...others] = parts;
    if (!first) return [];
    const rooms = formatCount(parts.length, 'room');
    const words = (side: 'here' | 'inBackup') =>
      parts.every((part) => part[side] === 'none') ? 'none' : null;
    return {
      ...first,
      key: `${id} ${path} of its rooms`,
      title: `${first.label}, for ${rooms}`,
      here: words('here'),
      inBackup: words('inBackup'),
      others: others.map(({ record }) => record),
    };
  });
  // They come last, so that a room is back in its project before it takes its part.
  return [
    ...differences.filter((each) => each.type !== 'field' || !OF_THE_PROJECT.includes(each.path)),
    ...folded,
  ];
}

function missing(record: StoredRecord): Difference[] {
  const saved = savedFrom(record);
  const title = record.kind === 'calculation' ? titleOf(saved) : traitsOf(record.kind).label;
  const ordered = !saved.excluded && !!saved.calculation?.results.materials.length;
  return [
    { type: 'missing', key: record.id, title, record },
    ...(ordered
      ? [{ type: 'order', key: `${record.id} order`, needs: record.id, title, record } as const]
      : []),
  ];
}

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

export function planRestore(backup: Backup, find: Find): RestorePlan {
  const live: Find = (id) => (find(id)?.deleted ? undefined : find(id));
  const names = namesIn(backup, live);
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

  function projectOf(stored: StoredRecord): ProjectPlan {
    const id = projectIdOf(stored, live);
    const name = names(id) ?? (inBackup.has(id) ? 'Project' : 'Recovered');
    const project = projects.get(id) ?? { id, name, isNew: !live(id), added: 0, differences: [] };
    projects.set(id, project);
    return project;
  }

  function changed(own: StoredRecord, record: StoredRecord): Difference[] {
    if (!own.data || !record.data || own.kind !== record.kind || own.editId === record.editId) return [];
    const room = own.kind === 'calculation' && titleOf(savedFrom(own));
    return (
      fieldDifferences(own, record, names)
        // A room can't go back to a project that is nowhere.
        .filter(({ path }) => path !== 'projectId' || names(projectIdOf(record)) !== undefined)
        .map((field) => ({
          ...field,
          type: 'field',
          key: `${record.id} ${field.path}`,
          title: room ? `${room} · ${field.label}` : field.label,
          record,
        }))
    );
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
      const title = parent && `${titleOf(savedFrom(parent))} · ${traitsOf(stored.kind).label}`;
      if (!title) plan.parts.push(stored);
      else if (withItemsOf(own, stored).size > Math.max(1, splitBody(stored.kind, own?.data).size))
        projectOf(stored).differences.push({ type: 'part', key: stored.id, title, record: stored });
    } else if (own) {
      const differences = changed(own, stored);
      if (differences.length) projectOf(stored).differences.push(...differences);
      else plan.identical++;
    } else if (traitsOf(stored.kind).parent && !projectOf(stored).isNew) {
      projectOf(stored).differences.push(...missing(stored));
    } else {
      plan.records.push(stored);
      if (isKind(stored.kind)) projectOf(stored).added += Number(stored.kind === 'calculation');
    }
  }
  return {
    ...plan,
    projects: [...projects.values()].map((project) => ({ ...project, differences: foldRooms(project) })),
  };
}

const differencesIn = ({ projects }: RestorePlan) => projects.flatMap(({ differences }) => differences);

/** Only missing calculations, which come back left out, so that no order changes. */
export const defaultTicks = (plan: RestorePlan): ReadonlySet<string> =>
  new Set(differencesIn(plan).flatMap(({ type, key }) => (type === 'missing' ? key : [])));

/** As an edit of the backup's record, so that it holds against a copy that is still to be downloaded. */
const leftOut = (record: StoredRecord) => ({
  ...portable(record),
  editId: `${record.editId.slice(0, 90)}.out`,
  body: withStamps(
    { ...asPlain(record.body), excluded: true, leftOutBy: 'backup' },
    { excluded: stampOf(record.body, 'excluded') + 1 },
  ),
});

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
      batch.put(own.kind, own.id, takingField(own, backed, path));
    }
  }
  for (const part of plan.parts) if (batch.edits.has(parentIdOf(part))) batch.restore(part);
}

/** Plans again as it writes, since a sync may have run while the preview was open. */
export const restoreRecords = (
  records: RecordStore,
  backup: Backup,
  ticked?: ReadonlySet<string>,
): Promise<RestorePlan> =>
  records.edit((batch) => {
    const plan = planRestore(backup, batch.get);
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
