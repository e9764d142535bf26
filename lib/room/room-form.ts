import type Fraction from 'fraction.js';

import type { Form, KeyedField } from '@/lib/forms/fields';
import { itemsAt, textAt } from '@/lib/forms/form';
import { readKeyed } from '@/lib/forms/read-field';
import { readForm } from '@/lib/forms/read-form';
import { formatExactLength, formatLength } from '@/lib/measure/format';
import { firstCrossing } from '@/lib/outline/faults';
import { measuredSides, readSides } from '@/lib/outline/form';
import type { Side } from '@/lib/outline/outline';
import type { SideMark } from '@/lib/outline/sketch';
import { INSTALLED_SETTINGS } from '@/lib/settings';

import { overWalk } from './ceilings';
import { isStairwell } from './conditions';
import { ROOM_FIELDS } from './fields';
import { openingMark } from './floor-sketch';
import { walkAlong, wallName, type Walk } from './walk';

// The room as far as it has been entered. Each function takes the filled form, whose text may not be valid yet.

const WALL = ROOM_FIELDS.walls.fields;
const OPENING = ROOM_FIELDS.openings.fields;

export const valueAt = (form: Form, name: string, field: KeyedField): Fraction | undefined =>
  readKeyed(field, textAt(form, name)).value;

/** A room's four walls, or the walls measured one by one. */
export function wallForms(form: Form): Form[] {
  if (form.mode !== 'room') return form.mode === 'walls' ? itemsAt(form, 'walls') : [];
  const side = { length: textAt(form, 'length') };
  const isVaulted = form.ceiling === 'yes' && form.rise !== '';
  const end: Form = { length: textAt(form, 'width'), ...(isVaulted && { shape: 'gable' }) };
  const stair = isStairwell(form) && valueAt(form, 'stairRise', ROOM_FIELDS.stairRise);
  const height = stair && valueAt(form, 'height', ROOM_FIELDS.height);
  if (!stair || !height) return [side, end, side, end];
  const [atTop, atFoot] = [formatExactLength(height), formatExactLength(height.add(stair))];
  return [
    { ...side, shape: 'stair', rightHeight: atFoot },
    end,
    { ...side, shape: 'stair', height: atFoot, rightHeight: atTop },
    { ...end, height: atFoot },
  ];
}

export const wallFormName = (wall: Form, at: number): string => wallName(textAt(wall, 'name'), at);

/** The walk as far as it has been measured. */
export const walkIn = (form: Form): Walk =>
  walkAlong(measuredSides(readSides(wallForms(form).slice(0, ROOM_FIELDS.walls.max), WALL.length)));

/** The walk and those of its vaults that can be read, or null until it makes a room. */
export function roomIn(form: Form) {
  const { sides, closed } = walkIn(form);
  if (!closed || firstCrossing(sides)) return null;
  const { input, errors } = readForm(
    { vaults: { ...ROOM_FIELDS.vaults, when: undefined } },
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
