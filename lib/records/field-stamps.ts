import { sameData } from '@/lib/same-data';

import { asPlain, differingNames, isBookkeeping, ruleFor, splitBody, STAMPS, type Plain } from './fields';
import { CALCULATION, inputsOf, replacedInputs, RESULT, type Calculators } from './inputs';
import type { Portable } from './record';

/** Among the stamps, the time of the latest delete that the user took back, and that a newer edit overruled. */
export const UNDELETED = '!undeleted';
export const RETURNED = '!returned';
/** The same for a delete of the record's parent. That says nothing of a delete of its own. */
export const OUTLIVED_PARENT = '!outlivedProject';

/** When a user last edited this very record, where that is earlier than its `updatedAt`. */
export const EDITED = '!edited';

export function stampOf(body: unknown, path: string): number {
  const stamp = asPlain(asPlain(body)[STAMPS])[path];
  return typeof stamp === 'number' ? stamp : 0;
}

/** An undefined stamp removes that path's. */
export function withStamps(body: unknown, stamps: Plain): Plain {
  const all = Object.entries({ ...asPlain(asPlain(body)[STAMPS]), ...stamps }).filter(
    ([, stamp]) => stamp !== undefined,
  );
  const { [STAMPS]: _earlier, ...fields } = asPlain(body);
  return all.length ? { ...fields, [STAMPS]: Object.fromEntries(all) } : fields;
}

/** What a delete is weighed against. Merges, the app's own writes and changes to many rooms don't move it. */
export const editedAt = ({ body, updatedAt }: Pick<Portable, 'body' | 'updatedAt'>): number =>
  asPlain(asPlain(body)[STAMPS])[EDITED] === undefined ? updatedAt : stampOf(body, EDITED);

/** What each field that differs held before, by path. Null is nothing. */
export function replacedValues(
  calculators: Calculators,
  kind: string,
  before: unknown,
  after: unknown,
): Plain {
  const [old, next] = [splitBody(kind, before), splitBody(kind, after)];
  const replaced: Plain = {};
  for (const path of new Set([...old.keys(), ...next.keys()])) {
    const [was, is] = [old.get(path), next.get(path)];
    if (sameData(was, is)) continue;
    if (was?.item && is?.item && ruleFor(kind, was.name).byProperty) {
      for (const name of differingNames(was.item, is.item))
        replaced[`${path}/${name}`] = was.item[name] ?? null;
    } else if (path !== CALCULATION) replaced[path] = was ?? null;
    else {
      const [one, other] = [was, is].map((field) => inputsOf(calculators, field?.values?.[path]));
      if (one && other) Object.assign(replaced, replacedInputs(one, other));
      // A result is too large to keep, and is never shown as a value that lost.
      replaced[RESULT] = null;
    }
  }
  return replaced;
}

/** The app's own write is stamped a fraction of a millisecond on, so that any user's edit of that field is later. */
const AUTOMATIC_STEP = 1 / 256;

export const isAutomatic = (stamp: number): boolean => !Number.isInteger(stamp);

/** Each is above the last one, so that an edit beats what it replaced on any clock. */
export const newStamps = (before: unknown, paths: readonly string[], at: number | 'automatic'): Plain =>
  Object.fromEntries(
    paths.map((path) => {
      const last = stampOf(before, path);
      return [path, at === 'automatic' ? last + AUTOMATIC_STEP : Math.max(at, Math.floor(last) + 1)];
    }),
  );

/** For what an edit replaced. A deleted line that is put back is also stamped as wanted in the order. */
export function editStamps(kind: string, before: unknown, replaced: Plain, at: number | 'automatic'): Plain {
  const stamps = newStamps(before, Object.keys(replaced), at);
  for (const [path, was] of Object.entries(replaced)) {
    const [name = '', , property] = path.split('/');
    if (ruleFor(kind, name).byProperty && !property && was === null && stampOf(before, path) > 0)
      Object.assign(stamps, newStamps(before, [`${path}/excluded`], Number(stamps[path])));
  }
  return stamps;
}

/** What `filler` has and `body` leaves empty. */
export const blanksFilled = (body: unknown, filler: unknown): Plain =>
  Object.fromEntries(
    Object.entries(asPlain(filler)).filter(
      ([name, value]) => !isBookkeeping(name) && value && !asPlain(body)[name],
    ),
  );

export const withoutBookkeeping = (body: unknown): Plain =>
  Object.fromEntries(Object.entries(asPlain(body)).filter(([name]) => !isBookkeeping(name)));
