import * as v from 'valibot';

import type { Form } from '@/lib/forms/fields';
import { contentAt, editedForm, withChanges, type Path } from '@/lib/forms/form';
import { differingPaths, mergeForms, sideOf, type Clash } from '@/lib/forms/merge';
import { StoredForm } from '@/lib/forms/stored';
import { sameData } from '@/lib/same-data';

import { isAutomatic } from './field-stamps';
import { differingNames } from './fields';
import {
  CALCULATION,
  inputsOf,
  inputStamp,
  RESULT,
  shapeStamp,
  type Calculators,
  type Inputs,
} from './inputs';
import type { Judge } from './judge';

/** Stands for a starting value that is not known, since it equals no text and no list of filled items. */
const UNKNOWN = [{}];

/** A choice that suits one result stays only if the other side's changes would have left it in place. */
function withoutOutdatedChoices({ fields, fill }: Inputs, merged: Form, sides: readonly Form[]): Form {
  const outlives = (name: string) => (side: Form) => {
    const changes = differingNames(side, merged).map((changed) => [changed, merged[changed] ?? '']);
    return side[name] === merged[name] && name in editedForm(fields, side, Object.fromEntries(changes));
  };
  return fill(
    Object.fromEntries(
      Object.entries(merged).filter(([name]) => !fields[name]?.oneResult || sides.some(outlives(name))),
    ),
  );
}

/** Two stored calculations merged input by input, and worked again. The later stands whole if this release can't work both. */
export function mergeInputs(calculators: Calculators, judge: Judge, mine: unknown, theirs: unknown): unknown {
  const [own, other] = [inputsOf(calculators, mine), inputsOf(calculators, theirs)];
  const mineIsLatest = judge.weigh(RESULT, undefined, CALCULATION).mineWins;
  if (!own || !other) return mineIsLatest ? mine : theirs;
  const latest = mineIsLatest ? own : other;
  const { fields } = own;
  const forms = { mine: own.form, theirs: other.form };
  const names = differingNames(own.form, other.form);
  const sameShape = (list: string) => new Set(judge.stampsAt(shapeStamp(list))).size === 1;
  const listOf = (path: Path) => path.split('.')[0] ?? path;
  const paths = [
    ...new Set(
      differingPaths(fields, own.form, other.form).map((path) =>
        sameShape(listOf(path)) ? path : listOf(path),
      ),
    ),
  ];
  const stampAt = (path: Path) => inputStamp(paths.includes(path) ? path : listOf(path));

  // Where only one side changed an input, the other still holds what both began with.
  let base = own.form;
  const conflicts: Path[] = [];
  for (const path of paths) {
    const theirValue = contentAt(other.form, path) ?? '';
    const { mineWins, conflict } = judge.weigh(stampAt(path), theirValue, CALCULATION);
    const began = { [path]: judge.replaced[stampAt(path)] ?? UNKNOWN };
    if (conflict) conflicts.push(path);
    if (conflict && v.is(StoredForm, began)) base = withChanges(base, began);
    else if (mineWins) base = withChanges(base, { [path]: theirValue });
  }

  /** Each clash goes to the side that changed it last. If they depend on each other, all go to the side with the latest. */
  function settle(form: Form, clashes: Clash[], together: boolean) {
    const latestOf = (path: string) => Math.max(...judge.stampsAt(path));
    const [last = RESULT] = clashes
      .map(({ path }) => stampAt(path))
      .sort((a, b) => latestOf(b) - latestOf(a));
    const isWon = ({ path }: Clash) =>
      judge.weigh(together ? last : stampAt(path), undefined, CALCULATION).mineWins;
    const [won, conceded] = [clashes.filter(isWon), clashes.filter((clash) => !isWon(clash))];
    const kept = { ...sideOf(won, 'mine'), ...sideOf(conceded, 'theirs') };
    const lost = { ...sideOf(won, 'theirs'), ...sideOf(conceded, 'mine') };
    const settled = withoutOutdatedChoices(latest, withChanges(form, kept), Object.values(forms));
    const [isMine, isTheirs] = [sameData(settled, forms.mine), sameData(settled, forms.theirs)];
    const worked = isMine && (mineIsLatest || !isTheirs) ? mine : isTheirs ? theirs : latest.work(settled);
    return { settled, worked, inputs: clashes.length ? { kept, lost } : undefined };
  }

  let merged = mergeForms(fields, { base, ...forms });
  if (merged.clashes.length) {
    // What the app set by itself, such as a job's lengths, can strand a user's change. It gives way, and is set again later.
    const byApp = paths.filter((path) => isAutomatic(Math.max(...judge.stampsAt(stampAt(path)))));
    const unset = (form: Form) =>
      withChanges(form, Object.fromEntries(byApp.map((path) => [path, contentAt(base, path) ?? ''])));
    merged = mergeForms(fields, { base, mine: unset(own.form), theirs: unset(other.form) });
  }
  // A clash of a mode, of a whole list or of what only one side changed means that one change strands another.
  const together = merged.clashes.some(
    ({ path }) => path === 'mode' || fields[path]?.kind === 'list' || !conflicts.includes(path),
  );
  let outcome = settle(merged.form, merged.clashes, together);
  if ('errors' in Object(outcome.worked)) {
    // Each side could be built and the two together can't, so one of them stands whole.
    const all = names.map((name) => ({
      path: name,
      base: '',
      mine: own.form[name] ?? '',
      theirs: other.form[name] ?? '',
    }));
    outcome = settle(own.form, all, true);
  }
  const { settled, worked, inputs } = outcome;
  for (const path of new Set([...names, ...paths]))
    judge.settle(inputStamp(path), sameData(contentAt(settled, path), contentAt(other.form, path)));
  judge.settle(RESULT, worked === theirs);
  if (inputs) judge.losses.push({ path: CALCULATION, inputs });
  return worked;
}
