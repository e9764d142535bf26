import * as v from 'valibot';

import { exact } from '@/lib/measure/exact';
import { formatExactLength } from '@/lib/measure/format';

import { textForEntry } from './entry';
import type { Fields, Form } from './fields';

/** An exact amount as text: "55", "1181/8". */
export const Ratio = v.pipe(v.string(), v.regex(/^\d{1,1000}(?:\/[1-9]\d{0,999})?$/));

/** `worked` marks what a sum left uneven, which is shown rounded where a typed 3 1/3" is not. */
const StoredLength = v.object({ totalInches: v.number(), ratio: Ratio, worked: v.optional(v.boolean()) });

/** A form that has been read, as a calculation keeps it. */
export type StoredInputs = { [name: string]: string | v.InferOutput<typeof StoredLength> | StoredInputs[] };
export const StoredInputs: v.GenericSchema<StoredInputs> = v.record(
  v.string(),
  v.union([v.string(), v.array(v.lazy(() => StoredInputs)), StoredLength]),
);

/** A form as it was typed, valid or not. */
export const StoredForm: v.GenericSchema<Form> = v.record(
  v.string(),
  v.union([v.string(), v.array(v.lazy(() => StoredForm))]),
);

/** The form that stored inputs came from. Fields that no longer exist are kept, for a migration to read. */
export function restoreForm(fields: Fields, stored: StoredInputs): Form {
  const form: Form = {};
  for (const [name, content] of Object.entries(stored)) {
    const field = fields[name];
    if (typeof content === 'string') form[name] = content;
    else if (Array.isArray(content))
      form[name] = content.map((item) => restoreForm(field?.kind === 'list' ? field.fields : {}, item));
    else if (field?.kind === 'length')
      form[name] = textForEntry(field, {
        value: exact(content.ratio),
        style: content.worked ? 'worked' : undefined,
      });
    else form[name] = formatExactLength(exact(content.ratio));
  }
  return form;
}
