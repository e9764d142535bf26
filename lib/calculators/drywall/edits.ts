import type Fraction from 'fraction.js';

import type { Form, KeyedField } from '@/lib/forms/fields';
import { itemsAt, textAt, type Changes } from '@/lib/forms/form';
import { duplicateItem } from '@/lib/forms/list-edits';
import { readKeyed } from '@/lib/forms/read-field';
import { readForm } from '@/lib/forms/read-form';
import { exact, fromFloat } from '@/lib/measure/exact';
import { formatLength } from '@/lib/measure/format';
import { firstCrossing } from '@/lib/outline/faults';
import { measuredSides, readSides } from '@/lib/outline/form';
import type { Side } from '@/lib/outline/outline';
import type { SideMark } from '@/lib/outline/sketch';
import { withSuffix } from '@/lib/projects/text';
import { INSTALLED_SETTINGS } from '@/lib/settings';

import type { Board } from './boards';
import { overWalk, wallForVault } from './ceilings';
import { DRYWALL_FIELDS, MAX_OPENINGS, type Extra, type RoomInput } from './fields';
import { alongWalk, openingMark } from './floor';
import { wallForTub } from './tub';
import { walkAlong, wallName, type Walk } from './walk';

// Edits that touch more than one field. Each takes the filled form, whose text may not be valid yet.

const WALL = DRYWALL_FIELDS.walls.fields;
const OPENING = DRYWALL_FIELDS.openings.fields;

export const valueAt = (form: Form, name: string, field: KeyedField): Fraction | undefined =>
  readKeyed(field, textAt(form, name)).value;

/** A room's four walls, or the walls measured one by one. */
export function wallForms(form: Form): Form[] {
  if (form.mode !== 'room') return form.mode === 'walls' ? itemsAt(form, 'walls') : [];
  const side = { length: textAt(form, 'length') };
  const isVaulted = form.ceiling === 'yes' && form.rise !== '';
  const end: Form = { length: textAt(form, 'width'), ...(isVaulted && { shape: 'gable' }) };
  return [side, end, side, end];
}

export const wallFormName = (wall: Form, at: number): string => wallName(textAt(wall, 'name'), at);

/** The walk as far as it has been measured. */
export const walkIn = (form: Form): Walk =>
  walkAlong(measuredSides(readSides(wallForms(form).slice(0, DRYWALL_FIELDS.walls.max), WALL.length)));

/** The walk and those of its vaults that can be read, or null until it makes a room. */
function roomIn(form: Form) {
  const { sides, closed } = walkIn(form);
  if (!closed || firstCrossing(sides)) return null;
  const { input, errors } = readForm(
    { vaults: { ...DRYWALL_FIELDS.vaults, when: undefined } },
    form,
    INSTALLED_SETTINGS,
  );
  const isRead = (at: number) => !errors.some(({ path }) => path.startsWith(`vaults.${at}.`));
  return { sides, vaults: input.vaults.filter((_, at) => isRead(at)) };
}

export function vaultsIn(form: Form) {
  const room = form.mode === 'walls' && form.ceilingShape === 'outline' ? roomIn(form) : null;
  return room ? overWalk(room.sides, room.vaults).vaults : [];
}

/** The rise that a wall takes from the vault that it closes, or nothing. */
export function vaultRiseIn(form: Form, at: number, vaults = vaultsIn(form)): string {
  if (form.mode === 'room') return at % 2 && form.ceiling === 'yes' ? textAt(form, 'rise') : '';
  if (form.ceilingShape === 'vaulted')
    return textAt(form, `walls.${at}.shape`) === 'gable' ? textAt(form, 'ceilingRise') : '';
  const rise = vaults.find(({ gables }) => gables.includes(at))?.rise;
  return rise ? formatLength(rise, 64) : '';
}

/** Null while the walls don't close, or when nothing flat is left. */
export function newVault(form: Form): Form | null {
  const room = roomIn(form);
  const wall = room ? wallForVault(room.sides, room.vaults) : -1;
  return wall < 0 ? null : { wall: String(wall + 1) };
}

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
export const wallOf = (item: Form): number => (valueAt(item, 'wall', OPENING.wall)?.valueOf() ?? 0) - 1;

export const openingMarks = (form: Form, sides: readonly Side[]): SideMark[] =>
  itemsAt(form, 'openings').flatMap((opening) => {
    const [position, width] = [
      valueAt(opening, 'position', OPENING.position),
      valueAt(opening, 'width', OPENING.width),
    ];
    return position && width ? openingMark(sides, wallOf(opening), position.valueOf(), width.valueOf()) : [];
  });

/** A result holds only the waste or the yard's lengths, whichever it used. Another sheet would take the other from the form. */
export const withUnusedChoices = (room: RoomInput, form: Form): RoomInput =>
  room.sheet === 'mixed'
    ? { ...room, waste: valueAt(form, 'waste', DRYWALL_FIELDS.waste)?.valueOf() ?? room.waste }
    : { ...room, stock: textAt(form, 'stock') };

/** The copy takes the wall's openings, but not its vault or its tub. */
export function duplicateWall(form: Form, at: number): Changes {
  const name = textAt(form, `walls.${at}.name`).trim();
  const { walls, openings } = DRYWALL_FIELDS;
  return duplicateItem({ walls, openings }, form, 'walls', at, {
    name: name && withSuffix(name, 'copy', WALL.name.maxLength),
  });
}

export function newExtra(form: Form, kind: Extra['kind']): Form {
  if (kind === 'area') return { by: 'size' };
  if (kind === 'closet') return { kind, length: "6'", depth: "2'" };
  if (kind === 'soffit') return { kind, depth: `1' 2"`, drop: '12"' };
  const lengths = measuredSides(readSides(wallForms(form), WALL.length)).map(({ length }) => length);
  const wall = lengths.length ? String(wallForTub(lengths, exact(60)) + 1) : '';
  return { kind, length: "5'", depth: `2' 6"`, board: 'backer', wall };
}

const isCountOf =
  ({ type, size }: Board) =>
  (item: Form) =>
    item.board === type && item.sheet === size;

/** A link may count one board on several lines. */
export function tallyOf(form: Form, board: Board): string {
  const items = itemsAt(form, 'tally').filter(isCountOf(board));
  if (items.length === 1) return textAt(items[0] ?? {}, 'count');
  const { count } = DRYWALL_FIELDS.tally.fields;
  return String(items.reduce((total, item) => total + (valueAt(item, 'count', count)?.valueOf() ?? 0), 0));
}

export function setTally(form: Form, board: Board, count: string): Changes {
  const others = itemsAt(form, 'tally').filter((item) => !isCountOf(board)(item));
  return {
    tally: count === '0' || !count ? others : [...others, { board: board.type, sheet: board.size, count }],
  };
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
