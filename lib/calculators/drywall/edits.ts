import type Fraction from 'fraction.js';

import type { Form, KeyedField } from '@/lib/forms/fields';
import { itemsAt, textAt, type Changes } from '@/lib/forms/form';
import { duplicateItem } from '@/lib/forms/list-edits';
import { readKeyed } from '@/lib/forms/read-field';
import { formatExactLength, formatLength } from '@/lib/measure/format';
import { withSuffix } from '@/lib/projects/text';

import { DRYWALL_FIELDS, MAX_OPENINGS } from './fields';
import { wallName } from './room';

// Edits that touch more than one field. Each takes the filled form, whose text may not be valid yet.

const WALL = DRYWALL_FIELDS.walls.fields;
const OPENING = DRYWALL_FIELDS.openings.fields;

const valueAt = (form: Form, name: string, field: KeyedField): Fraction | undefined =>
  readKeyed(field, textAt(form, name)).value;

/** A room's four walls, or the walls measured one by one. */
export function wallForms(form: Form): Form[] {
  if (form.mode !== 'room') return form.mode === 'walls' ? itemsAt(form, 'walls') : [];
  const [length, width, height] = [textAt(form, 'length'), textAt(form, 'width'), textAt(form, 'height')];
  const rise = form.ceiling === 'yes' ? valueAt(form, 'rise', DRYWALL_FIELDS.rise) : undefined;
  const peak = rise && valueAt(form, 'height', DRYWALL_FIELDS.height)?.add(rise);
  const side = { length, height };
  const end: Form = { length: width, height, ...(peak && { shape: 'gable', peak: formatExactLength(peak) }) };
  return [side, end, side, end];
}

export const wallFormName = (wall: Form, at: number): string => wallName(textAt(wall, 'name'), at);

/** The same room, and the same answer, with each wall open to change. */
export function roomToWalls(form: Form): Changes {
  const rise = textAt(form, 'rise');
  return {
    mode: 'walls',
    walls: wallForms({ ...form, mode: 'room' }),
    ceilingShape: form.ceiling !== 'yes' ? 'none' : rise ? 'vaulted' : 'flat',
    ceilingLength: textAt(form, 'length'),
    ceilingWidth: textAt(form, 'width'),
    ceilingRise: rise,
  };
}

/** Counted from 0. */
export const wallOf = (opening: Form): number => (valueAt(opening, 'wall', OPENING.wall)?.valueOf() ?? 0) - 1;

/** The height of the most walls, and the greatest of those that tie, so that a knee wall is not taken for the room's. */
export function usualHeight(form: Form): string {
  const heights = itemsAt(form, 'walls').flatMap((wall) => valueAt(wall, 'height', WALL.height) ?? []);
  const wallsAt = (height: Fraction) => heights.filter((other) => other.equals(height)).length;
  const [usual] = [...heights].sort((a, b) => wallsAt(b) - wallsAt(a) || b.compare(a));
  return usual ? formatExactLength(usual) : textAt(form, 'height');
}

export function addWall(form: Form): Changes {
  const walls = itemsAt(form, 'walls');
  return { walls: [...walls, { height: textAt(walls.at(-1) ?? form, 'height') }] };
}

export function duplicateWall(form: Form, at: number): Changes {
  const name = textAt(form, `walls.${at}.name`).trim();
  return duplicateItem(DRYWALL_FIELDS, form, 'walls', at, {
    name: name && withSuffix(name, 'copy', WALL.name.maxLength),
  });
}

const preset = (label: string, kind: string, width: string, height: string, sill = '0"') => ({
  label,
  opening: { kind, width, height, sill },
});

/** Doors are rough openings, 2" over the slab each way. Windows share the doors' head height. */
export const OPENING_PRESETS = [
  preset('30" door', 'door', `2' 8"`, `6' 10"`),
  preset('32" door', 'door', `2' 10"`, `6' 10"`),
  preset('36" door', 'door', `3' 2"`, `6' 10"`),
  preset("6' slider", 'door', "6'", `6' 8"`),
  preset("2'×3' window", 'window', "2'", "3'", `3' 10"`),
  preset("3'×4' window", 'window', "3'", "4'", `2' 10"`),
  preset("3'×5' window", 'window', "3'", "5'", `1' 10"`),
  preset("6'×4' window", 'window', "6'", "4'", `2' 10"`),
  preset("9' garage door", 'garage', "9'", "7'"),
  preset("16' garage door", 'garage', "16'", "7'"),
];

/** The position that centres an opening on its wall, or null while either is unmeasured or it can't fit. */
export function centredPosition(form: Form, opening: Form): string | null {
  const length = valueAt(wallForms(form)[wallOf(opening)] ?? {}, 'length', WALL.length);
  const width = valueAt(opening, 'width', OPENING.width);
  return length && width?.lte(length) ? formatLength(length.sub(width).div(2), 16) : null;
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
    const counted = valueAt(form, count, DRYWALL_FIELDS[count])?.valueOf();
    const each = valueAt(form, area, DRYWALL_FIELDS[area]);
    if (!counted || !each) continue;
    const moved = Math.max(0, Math.min(counted, MAX_OPENINGS - openings.length));
    const opening = { kind, width: formatLength(each.mul(12).div(feet), 16), height: `${feet}'`, sill };
    openings.push(...Array.from({ length: moved }, () => opening));
    changes[count] = String(counted - moved);
  }
  return changes;
}
