import * as v from 'valibot';

import { Calculation } from '@/lib/calculation/calculation';
import type { Calculator, Refusal } from '@/lib/calculation/definition';
import type { Form } from '@/lib/forms/fields';
import { contentAt, editedForm, fillForm, type Changes, type Path } from '@/lib/forms/form';
import { differingPaths } from '@/lib/forms/merge';

import { RecordError } from './errors';

export type Calculators = { calculatorFor: (type: string) => Calculator | undefined };

/** The field that holds a record's inputs and their result. Each input is stamped as `calculation/<name>`. */
export const CALCULATION = 'calculation';
/** The stamp of its result. The field's own stamp is left to release 2, which stamped nothing finer. */
export const RESULT = 'calculation/';

/** The stamp of one input, such as `height` or `walls.2.length`, or of a list, which moves with any change in it. */
export const inputStamp = (path: Path): string => `${CALCULATION}/${path}`;
/** The stamp of a list's last gain or loss of an item. Its items' stamps go by place, so they count only while this agrees. */
export const shapeStamp = (list: string): string => inputStamp(`${list}.`);

/**
 * A stored calculation's inputs in today's fields, so that those of two releases can be compared.
 * Null when this release can't work it again.
 */
export function inputsOf({ calculatorFor }: Calculators, stored: unknown) {
  const { success, output: calculation } = v.safeParse(Calculation, stored);
  const calculator = success && calculatorFor(calculation.type);
  if (!success || !calculator || calculation.inputVersion > calculator.version) return null;
  const { type, settings } = calculation;
  const fill = (form: Form) => fillForm(calculator.fields, form, settings);
  return {
    fill,
    fields: calculator.fields,
    /** Those that a job's plan sets. */
    sheetFields: calculator.planning?.sheetFields ?? [],
    form: fill(calculator.formOf(calculation)),
    /** Other inputs, worked with this calculation's own settings. */
    work: (form: Form): Calculation | Refusal => calculator.run(type, form, settings),
  };
}

export type Inputs = NonNullable<ReturnType<typeof inputsOf>>;

/** What each input that differs held before, by stamp. */
export function replacedInputs(before: Inputs, after: Inputs): Record<string, unknown> {
  const entries = differingPaths(before.fields, before.form, after.form).flatMap((path) => {
    const [name = path] = path.split('.');
    const resized = before.fields[path]?.kind === 'list' ? [[shapeStamp(path), null]] : [];
    return [...resized, ...[name, path].map((each) => [inputStamp(each), contentAt(before.form, each)])];
  });
  return Object.fromEntries(entries);
}

/** The calculation with some inputs taken from another copy of it. `title` names it if that can't be built. */
export function withInputsTaken(
  { fields, form, work }: Inputs,
  changes: Changes,
  title: string,
): Calculation {
  const worked = work(editedForm(fields, form, changes));
  if ('errors' in worked)
    throw new RecordError(`${title} can't be built that way. ${worked.errors[0]?.message}`);
  return worked;
}
