import type { Calculation } from '@/lib/calculation/calculation';
import type { Form } from '@/lib/forms/fields';
import { keepFields } from '@/lib/forms/form';

import { drywall } from '.';
import { houseChoices, PRESETS } from './presets';

/** What a job's next rectangular room starts from: the choices of its last room that hold for a whole house. */
export function houseForm(last: Calculation | null | undefined): Form {
  if (!last || last.inputVersion > drywall.version) return {};
  const form = drywall.formOf(last);
  // A room with no height of its own, such as a tally, has nothing to pass on there.
  const { height = '', ...carried } = drywall.carryOver?.(form) ?? {};
  return houseChoices({
    ...keepFields(drywall.fields, form, (field) => field.carry),
    ...carried,
    ...(height && { height }),
  });
}

/** A room of this kind, with its ceiling. One that has a preset takes its doors, windows and board, but not its size. */
export function quickRoomForm(kind: string, house: Form): Form {
  const preset = PRESETS.find(({ label }) => label === kind)?.form(house) ?? { ...house, ceiling: 'yes' };
  return { ...preset, length: '', width: '' };
}
