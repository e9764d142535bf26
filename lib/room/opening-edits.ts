import type { Form } from '@/lib/forms/fields';
import { itemsAt, type Changes } from '@/lib/forms/form';
import { fromFloat } from '@/lib/measure/exact';
import { formatLength } from '@/lib/measure/format';

import { ROOM_FIELDS } from './fields';
import { alongWalk } from './floor-sketch';
import { valueAt, walkIn, wallForms, wallOf } from './room-form';

const WALL = ROOM_FIELDS.walls.fields;
const OPENING = ROOM_FIELDS.openings.fields;

const preset = (label: string, kind: string, width: string, height: string, sill = '0"') => ({
  label,
  opening: { kind, width, height, sill },
});

/** Doors are rough openings, 2" over the slab each way. Windows share the doors' head height. */
export const OPENING_PRESETS = [
  preset('30" door', 'door', `2' 8"`, `6' 10"`),
  preset('32" door', 'door', `2' 10"`, `6' 10"`),
  preset('36" door', 'door', `3' 2"`, `6' 10"`),
  {
    label: "4' wrapped doorway",
    opening: { kind: 'door', width: "4'", height: `6' 10"`, sill: '0"', wrapped: 'yes' },
  },
  preset("4' closet door", 'door', `4' 2"`, `6' 10"`),
  preset("5' closet door", 'door', `5' 2"`, `6' 10"`),
  preset("6' slider", 'door', "6'", `6' 8"`),
  preset("2'×3' window", 'window', "2'", "3'", `3' 10"`),
  preset("3'×4' window", 'window', "3'", "4'", `2' 10"`),
  preset("3'×5' window", 'window', "3'", "5'", `1' 10"`),
  preset("6'×4' window", 'window', "6'", "4'", `2' 10"`),
  preset("9' garage door", 'garage', "9'", "7'"),
  preset("16' garage door", 'garage', "16'", "7'"),
];

/**
 * The position that centres an opening on its wall, or on a spot `along` inches from where the walk starts that wall.
 * Null while either is unmeasured, or it can't fit.
 */
export function centredPosition(form: Form, opening: Form, along?: number): string | null {
  const length = valueAt(wallForms(form)[wallOf(opening)] ?? {}, 'length', WALL.length);
  const width = valueAt(opening, 'width', OPENING.width);
  if (!length || !width?.lte(length)) return null;
  const spare = length.sub(width);
  if (along === undefined) return formatLength(spare.div(2), 16);
  const position = alongWalk(walkIn(form).sides, wallOf(opening), along) - width.valueOf() / 2;
  return formatLength(fromFloat(Math.max(0, Math.floor(Math.min(position, spare.valueOf())))), 16);
}

const COUNTED = [
  { count: 'doors', area: 'doorArea', kind: 'door', feet: 7, sill: '0"' },
  { count: 'windows', area: 'windowArea', kind: 'window', feet: 5, sill: "2'" },
] as const;

/** Turns counted doors and windows into measured ones of the same area, ready to be given a place. */
export function measureCounted(form: Form): Changes {
  const openings = [...itemsAt(form, 'openings')];
  const changes: Changes = { openings };
  for (const { count, area, kind, feet, sill } of COUNTED) {
    const counted = valueAt(form, count, ROOM_FIELDS[count])?.valueOf();
    const each = valueAt(form, area, ROOM_FIELDS[area]);
    if (!counted || !each) continue;
    const moved = Math.max(0, Math.min(counted, ROOM_FIELDS.openings.max - openings.length));
    const opening = { kind, width: formatLength(each.mul(12).div(feet), 16), height: `${feet}'`, sill };
    const wraps =
      kind === 'door'
        ? (valueAt(form, 'wrappedDoors', ROOM_FIELDS.wrappedDoors)?.valueOf() ?? 0)
        : form.wrapWindows === 'yes'
          ? moved
          : 0;
    openings.push(
      ...Array.from({ length: moved }, (_, at) => ({ ...opening, ...(at < wraps && { wrapped: 'yes' }) })),
    );
    if (kind === 'door' && wraps) changes.wrappedDoors = String(Math.max(0, wraps - moved));
    changes[count] = String(counted - moved);
  }
  return changes;
}
