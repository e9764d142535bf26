import type { Form } from '@/lib/forms/fields';
import { textAt, type Changes } from '@/lib/forms/form';
import { duplicateItem } from '@/lib/forms/list-edits';
import { withSuffix } from '@/lib/projects/text';
import { valueAt } from '@/lib/room/room-form';

import { DRYWALL_FIELDS, type RoomInput } from './fields';

/** A garage under rooms takes the ceiling that the code asks for. */
export const withUse = (use: string): Changes => ({
  use,
  ...(use === 'garageUnder' && { ceilingBoard: 'typeX' }),
});

/** The copy takes the wall's openings, but not its vault or its tub. */
export function duplicateWall(form: Form, at: number): Changes {
  const name = textAt(form, `walls.${at}.name`).trim();
  const { walls, openings } = DRYWALL_FIELDS;
  return duplicateItem({ walls, openings }, form, 'walls', at, {
    name: name && withSuffix(name, 'copy', walls.fields.name.maxLength),
  });
}

/** A result holds only the waste or the yard's lengths, whichever it used. Another sheet would take the other from the form. */
export const withUnusedChoices = (room: RoomInput, form: Form): RoomInput =>
  room.sheet === 'mixed'
    ? { ...room, waste: valueAt(form, 'waste', DRYWALL_FIELDS.waste)?.valueOf() ?? room.waste }
    : { ...room, stock: textAt(form, 'stock') };
