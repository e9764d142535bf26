import { sameData } from '@/lib/same-data';

import { asPlain, joinBody, splitBody, STAMPS, type Plain } from './fields';

/** Among the stamps, the time of the latest delete that the user took back, and that a newer edit overruled. */
export const UNDELETED = '!undeleted';
export const RETURNED = '!returned';
/** The same for a delete of the record's parent. That says nothing of a delete of its own. */
export const OUTLIVED_PARENT = '!outlivedProject';

export function stampOf(body: unknown, path: string): number {
  const stamp = asPlain(asPlain(body)[STAMPS])[path];
  return typeof stamp === 'number' ? stamp : 0;
}

export const withStamps = (body: unknown, stamps: Plain): Plain =>
  Object.keys(stamps).length
    ? { ...asPlain(body), [STAMPS]: { ...asPlain(asPlain(body)[STAMPS]), ...stamps } }
    : asPlain(body);

/** A stamp for each field that differs. It is above the last one, so an edit beats what it replaced on any clock. */
export function stampsForChanges(kind: string, before: unknown, after: unknown, now: number): Plain {
  const [old, next] = [splitBody(kind, before), splitBody(kind, after)];
  return Object.fromEntries(
    [...new Set([...old.keys(), ...next.keys()])]
      .filter((path) => !sameData(old.get(path), next.get(path)))
      .map((path) => [path, Math.max(now, stampOf(before, path) + 1)]),
  );
}

/** Each field from the side that changed it last. `preferred` settles a tie, as between bodies with no stamps. */
export function mergeBodies(kind: string, preferred: unknown, other: unknown): Plain {
  const fields = splitBody(kind, preferred);
  const others = splitBody(kind, other);
  const later = Object.keys(asPlain(asPlain(other)[STAMPS])).filter(
    (path) => stampOf(other, path) > stampOf(preferred, path),
  );
  for (const [path, field] of others) if (!field.item && !fields.has(path)) fields.set(path, field);
  for (const path of later) {
    const field = others.get(path);
    if (field) fields.set(path, field);
    else fields.delete(path);
  }
  return withStamps(joinBody(fields.values()), {
    ...asPlain(asPlain(preferred)[STAMPS]),
    ...Object.fromEntries(later.map((path) => [path, stampOf(other, path)])),
  });
}

/** Whether two bodies hold the same fields and stamps. */
export const sameBody = (kind: string, a: unknown, b: unknown): boolean =>
  sameData(mergeBodies(kind, a, {}), mergeBodies(kind, b, {}));

/** What `filler` has and `body` leaves empty. */
export const blanksFilled = (body: unknown, filler: unknown): Plain =>
  Object.fromEntries(
    Object.entries(asPlain(filler)).filter(
      ([name, value]) => name !== STAMPS && value && !asPlain(body)[name],
    ),
  );

export function fillBlanks(kind: string, body: unknown, filler: unknown, now: number): Plain {
  const filled = { ...asPlain(body), ...blanksFilled(body, filler) };
  return withStamps(filled, stampsForChanges(kind, body, filled, now));
}

export function withoutStamps(body: unknown): Plain {
  const { [STAMPS]: _stamps, ...fields } = asPlain(body);
  return fields;
}
