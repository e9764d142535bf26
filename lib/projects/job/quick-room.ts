import type { Calculation } from '@/lib/calculation/calculation';
import { drywall } from '@/lib/calculators/drywall';
import { houseChoices, PRESETS } from '@/lib/calculators/drywall/presets';
import type { Form } from '@/lib/forms/fields';
import { keepFields } from '@/lib/forms/form';

import type { Project, SavedCalculation } from '../project';

/** The job's drywall, the last saved first. */
export const roomsLatestFirst = ({ calculations }: Project): SavedCalculation[] =>
  calculations
    .filter(({ calculation }) => calculation?.type === 'drywall')
    .sort((a, b) => b.createdAt - a.createdAt);

/** The room that the next one follows. A tally has no height or sheet to pass on, so it is passed over. */
export function lastMeasured(project: Project): SavedCalculation | undefined {
  const rooms = roomsLatestFirst(project);
  return rooms.find(({ calculation }) => calculation?.inputs.mode !== 'tally') ?? rooms[0];
}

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
