import { goldQuantity } from '@/lib/calculation/calculation';
import type { Changes } from '@/lib/forms/form';
import { formatCount } from '@/lib/measure/format';
import { traitsOf } from '@/lib/records/bodies';
import { projectIdOf } from '@/lib/records/deleted';
import { isAutomatic, stampOf } from '@/lib/records/field-stamps';
import { asPlain, STAMPS } from '@/lib/records/fields';
import { CALCULATION, inputStamp, inputsOf, RESULT, type Calculators } from '@/lib/records/inputs';
import { dataOf, type StoredRecord } from '@/lib/records/record';
import { sameData } from '@/lib/same-data';

import { compareInputs, fieldDifferences, inputChanges, type Compared, type Names } from './differences';
import { savedFrom } from './library';
import { titleOf } from './project';
import { folded } from './text';

/** Something that the user can tick. `record` is the backup's. */
export type RestoreChoice = { key: string; title: string; record: StoredRecord } &
  /** With `namesake`, the project has since gained another calculation of that name. */
  (
    | { type: 'missing'; namesake: boolean }
    /** Ticks that a calculation here lacks. Taking them removes none. */
    | { type: 'part' }
    /** Counts a missing calculation in the order, once `needs` is ticked too. */
    | { type: 'order'; needs: string; namesake: boolean }
    /** `others` are the further rooms of something that is taken for a whole project at once. */
    | ({ type: 'field'; path: string; others?: StoredRecord[] } & Values)
    | ({ type: 'inputs'; changes: Changes } & Values)
  );

type Values = { values: Compared[]; newer: 'here' | 'backup' };

/** A room's place in the list means nothing by itself, so all are taken together. */
export function foldPositions(id: string, differences: RestoreChoice[]): RestoreChoice[] {
  const positions = differences.flatMap((each) =>
    each.type === 'field' && each.path === 'position' ? each : [],
  );
  const [first, ...others] = positions;
  if (!first) return differences;
  const title = `${first.values[0]?.label}, for ${formatCount(positions.length, 'room')}`;
  // They come last, so that a room is back in its project before it takes its place.
  return [
    ...differences.filter((each) => !positions.some((position) => position === each)),
    { ...first, key: `${id} positions`, title, others: others.map(({ record }) => record) },
  ];
}

export function titleOfRecord(stored: StoredRecord): string {
  if (stored.kind === 'calculation') return titleOf(savedFrom(stored));
  const { label } = traitsOf(stored.kind);
  return stored.data && 'number' in stored.data ? `${label} ${stored.data.number}` : label;
}

/** `newcomers` are the project's records that the backup knows nothing of. */
export function missing(record: StoredRecord, newcomers: StoredRecord[]): RestoreChoice[] {
  const { excluded, calculation, label } = savedFrom(record);
  const title = titleOfRecord(record);
  const namesake = label !== '' && newcomers.some((other) => folded(titleOfRecord(other)) === folded(title));
  const ordered = !excluded && !!calculation?.results.materials.length;
  return [
    { type: 'missing', key: record.id, title, record, namesake },
    ...(ordered
      ? [{ type: 'order', key: `${record.id} order`, needs: record.id, title, record, namesake } as const]
      : []),
  ];
}

/** Which side last changed any of these paths, or anything within them. */
function newerAt(own: StoredRecord, backed: StoredRecord, paths: readonly string[]): Values['newer'] {
  const [here = 0, there = 0] = [own, backed].map(({ body }) =>
    Math.max(
      0,
      ...Object.keys(asPlain(asPlain(body)[STAMPS]))
        .filter((stamped) => paths.some((path) => `${stamped}/`.startsWith(`${path}/`)))
        .map((stamped) => stampOf(body, stamped)),
    ),
  );
  return (there - here || backed.updatedAt - own.updatedAt) > 0 ? 'backup' : 'here';
}

/** Input by input. The result is offered only where that alone differs, as when it was worked with other settings. */
function changedInputs(
  calculators: Calculators,
  own: StoredRecord,
  record: StoredRecord,
  jobIsPlanned: boolean,
): RestoreChoice[] {
  const [mine, backed] = [own, record].map((stored) => dataOf('calculation', stored)?.calculation);
  if (!mine || !backed) return [];
  const choice = (name: string, values: Compared[], stamps: string[]) => ({
    key: `${record.id} ${CALCULATION}/${name}`,
    title: `${titleOfRecord(own)} · ${values.length === 1 ? values[0]?.label : 'Measurements'}`,
    record,
    values,
    newer: newerAt(own, record, stamps),
  });
  const [here, there] = [inputsOf(calculators, mine), inputsOf(calculators, backed)];
  if (here && there && !sameData(here.form, there.form)) {
    // A job's plan sets its rooms' sheets, so those are taken with the project's lengths and not room by room.
    const followsPlan = jobIsPlanned && ![own, record].some(({ body }) => asPlain(body).ownLengths);
    const sheets = Object.fromEntries(here.sheetFields.map((name) => [name, here.form[name] ?? '']));
    return inputChanges(here.fields, here.form, followsPlan ? { ...there.form, ...sheets } : there.form).map(
      (changes) => {
        const paths = Object.keys(changes);
        const values = compareInputs(here.fields, here.form, changes);
        return { ...choice(paths.join(), values, paths.map(inputStamp)), type: 'inputs', changes };
      },
    );
  }
  const setByApp = [own, record].some(({ body }) => isAutomatic(stampOf(body, RESULT)));
  const [ordered, wasOrdered] = [mine, backed].map((each) => [
    goldQuantity(each),
    each.results.materials.map(({ id, amount }) => [id, amount]),
  ]);
  if (setByApp || sameData(ordered, wasOrdered)) return [];
  const values = [{ label: 'Result', here: goldQuantity(mine), there: goldQuantity(backed) }];
  return [{ ...choice('', values, [CALCULATION]), type: 'field', path: CALCULATION }];
}

export function changed(
  calculators: Calculators,
  own: StoredRecord,
  record: StoredRecord,
  names: Names,
  jobIsPlanned: boolean,
): RestoreChoice[] {
  if (!own.data || !record.data || own.kind !== record.kind || own.editId === record.editId) return [];
  const fields = fieldDifferences(own.kind, own.data, record.data, names)
    // A room can't go back to a project that is nowhere.
    .filter(({ path }) => path !== 'projectId' || names(projectIdOf(record)) !== undefined)
    .map(({ path, ...value }): RestoreChoice => ({
      type: 'field',
      key: `${record.id} ${path}`,
      title: own.kind === 'project' ? value.label : `${titleOfRecord(own)} · ${value.label}`,
      record,
      path,
      values: [value],
      newer: newerAt(own, record, [path]),
    }));
  return [...fields, ...changedInputs(calculators, own, record, jobIsPlanned)];
}
