import { hashOf, sameData } from '@/lib/same-data';

import { EDITED, withStamps } from './field-stamps';
import {
  asPlain,
  BUILT_ON,
  differingNames,
  joinBody,
  ruleFor,
  splitBody,
  STAMPS,
  type BodyField,
  type Plain,
} from './fields';
import { CALCULATION, type Calculators } from './inputs';
import { createJudge, type Judge, type Versions } from './judge';
import { mergeInputs } from './merge-inputs';
import { keepOverruled, overruledIn } from './overruled';

type Field = BodyField | undefined;

const isBlank = (value: unknown) => value === undefined || value === null || value === '';

function mergeWhole(judge: Judge, path: string, mine: Field, theirs: Field, quiet: boolean): Field {
  const [own, other] = judge.stampsAt(path);
  // A value that one side has never had takes nothing from the other.
  if (own === other && !(mine && theirs) && (mine ?? theirs)?.values) return mine ?? theirs;
  const { mineWins, conflict } = judge.weigh(path, theirs);
  const [kept, lost] = mineWins ? [mine, theirs] : [theirs, mine];
  judge.settle(path, !mineWins);
  if (conflict && !quiet && lost && !isBlank(lost.item ?? lost.values?.[lost.name]))
    judge.losses.push({ path, field: lost });
  return kept;
}

function mergeProperties(judge: Judge, path: string, name: string, mine: Plain, theirs: Plain): BodyField {
  const [item, lost]: [Plain, Plain] = [{ ...theirs }, {}];
  for (const property of differingNames(mine, theirs)) {
    const { mineWins, conflict } = judge.weigh(`${path}/${property}`, theirs[property], path);
    const [kept, other] = mineWins ? [mine, theirs] : [theirs, mine];
    judge.settle(`${path}/${property}`, !mineWins);
    item[property] = kept[property];
    if (conflict && !isBlank(other[property])) lost[property] = other[property];
  }
  if (Object.keys(lost).length) judge.losses.push({ path, field: { name, item: lost } });
  return { name, item };
}

/** An item that only one side has. If it was edited after the other's delete, it comes back left out. */
function mergeLoneItem(judge: Judge, path: string, field: BodyField, isMine: boolean): Field {
  const side = isMine ? 0 : 1;
  const [addedAt, deletedAt] = [judge.stampsAt(path)[side], judge.stampsAt(path)[1 - side] ?? 0];
  const properties = Object.keys(judge.stamps).filter((each) => each.startsWith(`${path}/`));
  const editedAt = Math.max(0, ...properties.map((each) => judge.stampsAt(each)[side]));
  const { mineWins, conflict } = judge.weigh(path, isMine ? undefined : field);
  const stays = mineWins === isMine;
  if (!stays && editedAt <= deletedAt) {
    judge.settle(path, isMine);
    // Its edit is lost if this device made that or the delete, and the other device knew nothing of it.
    if (conflict || (isMine && properties.some((each) => each in judge.replaced)))
      judge.losses.push({ path, field });
    return undefined;
  }
  for (const each of properties) judge.stamps[each] = judge.stampsAt(each)[side] || undefined;
  // Release 2 stamped an edit of a line as it did an Undo, so only a stamp on `excluded` says that it was put back.
  const wasPutBack = !conflict && judge.stampsAt(`${path}/excluded`)[side] >= addedAt;
  if (stays && (!deletedAt || wasPutBack)) return field;
  const returnedAt = Math.max(addedAt, editedAt, deletedAt) + 1;
  Object.assign(judge.stamps, { [path]: returnedAt, [`${path}/excluded`]: returnedAt });
  judge.losses.push({ path, returned: true });
  return { ...field, item: { ...field.item, excluded: true } };
}

/** Each field from the side that changed it last. What lost a conflict is kept in the body, for users to be shown. */
export function mergeFields(
  options: Calculators & { now: () => number },
  kind: string,
  versions: Versions,
): Plain {
  const judge = createJudge(versions);
  const [own, other] = [splitBody(kind, versions.mine), splitBody(kind, versions.theirs)];

  function mergeAt(path: string, name: string, mine: Field, theirs: Field): Field {
    const { byProperty, quiet, label } = ruleFor(kind, name);
    if (sameData(mine, theirs)) return theirs;
    if (byProperty && mine?.item && theirs?.item)
      return mergeProperties(judge, path, name, mine.item, theirs.item);
    if (byProperty) return mergeLoneItem(judge, path, mine ?? theirs ?? { name }, !!mine);
    if (path !== CALCULATION) return mergeWhole(judge, path, mine, theirs, quiet || !label);
    return {
      name,
      values: {
        ...theirs?.values,
        [path]: mergeInputs(options, judge, mine?.values?.[path], theirs?.values?.[path]),
      },
    };
  }

  const fields = [...new Map([...other, ...own])].flatMap(
    ([path, { name }]) => mergeAt(path, name, own.get(path), other.get(path)) ?? [],
  );
  const at = options.now();
  const lost = judge.losses.map((loss) => ({ ...loss, id: hashOf([loss, judge.stampsAt(loss.path)]), at }));
  const earlier = [versions.mine, versions.theirs].flatMap(overruledIn);
  return withStamps(
    {
      ...joinBody(fields),
      ...keepOverruled([...lost, ...earlier], at),
      [BUILT_ON]: asPlain(versions.theirs)[BUILT_ON],
    },
    judge.stamps,
  );
}

/** Whether two bodies hold the same fields and stamps, and `one` nothing overruled that `other` lacks. */
export function addsNothing(kind: string, one: unknown, other: unknown): boolean {
  const [a, b] = [one, other].map((body) => [
    Object.fromEntries(splitBody(kind, body)),
    { ...asPlain(asPlain(body)[STAMPS]), [EDITED]: 0 },
  ]);
  const known = overruledIn(other).map(({ id }) => id);
  return sameData(a, b) && overruledIn(one).every(({ id }) => known.includes(id));
}
