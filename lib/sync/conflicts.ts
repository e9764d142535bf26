import { contentAt } from '@/lib/forms/form';
import { compareInputs, fieldDifferences, namesIn, type Compared } from '@/lib/projects/differences';
import { readText, TEXT_RULES } from '@/lib/projects/text';
import { isKind } from '@/lib/records/bodies';
import { asPlain, splitBody, withField, type Plain } from '@/lib/records/fields';
import { CALCULATION, inputsOf, withInputsTaken } from '@/lib/records/inputs';
import type { News } from '@/lib/records/news';
import { filledBody, readRecord } from '@/lib/records/record';
import type { RecordStore } from '@/lib/records/store';
import { sameData } from '@/lib/same-data';

/** What two devices both changed, set beside the record as it is now. */
export type Conflict = {
  values: Compared[];
  /** The fields to put in the record, to take back what lost. Absent once the inputs have changed again. */
  takeBack?: () => Plain;
  /** For notes: the fields that hold both texts. */
  keepBoth?: () => Plain;
};

const NOTES = ['notes', 'note'];

/** Null once there is nothing left to tell: the record has gone, or has taken the value back. */
export function conflictOf(records: RecordStore, { name, overruled }: News): Conflict | null {
  const stored = overruled && records.get(overruled.recordId);
  if (!overruled || !stored?.data || !isKind(stored.kind)) return null;
  const { kind } = stored;
  const { path, field, inputs } = overruled;
  const body = filledBody(stored);

  if (inputs) {
    const here = inputsOf(records, body[CALCULATION]);
    const holds = (values: Plain) =>
      Object.entries(values).every(([at, value]) => here && sameData(contentAt(here.form, at), value));
    if (!here || holds(inputs.lost)) return null;
    return {
      values: compareInputs(here.fields, here.form, inputs.lost),
      takeBack: holds(inputs.kept)
        ? () => ({ [CALCULATION]: withInputsTaken(here, inputs.lost, name) })
        : undefined,
    };
  }

  const now = splitBody(kind, body).get(path);
  const lost = field?.item ? { ...field, item: { ...now?.item, ...field.item } } : field;
  const changes = withField(kind, body, path, lost);
  const other = readRecord({ ...stored, body: { ...body, ...changes } });
  if (!field || !other) return null;
  const names = namesIn([
    stored,
    ...records.children(stored.id),
    ...[body, other.body].flatMap((each) => records.get(String(asPlain(each).projectId)) ?? []),
  ]);
  const values = fieldDifferences(kind, stored.data, other.data, names);
  if (!values.length) return null;
  if (!NOTES.includes(path)) return { values, takeBack: () => changes };
  if (String(body[path]).endsWith(`\n${changes[path]}`)) return null;
  const { value: both } = readText(TEXT_RULES.notes, `${body[path]}\n${changes[path]}`);
  return { values, takeBack: () => changes, keepBoth: both ? () => ({ [path]: both }) : undefined };
}
