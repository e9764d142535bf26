import type Fraction from 'fraction.js';

import type { Form } from '@/lib/forms/fields';
import { fillForm, itemsAt, textAt, type Changes } from '@/lib/forms/form';
import { exact, smaller } from '@/lib/measure/exact';
import { formatExactLength } from '@/lib/measure/format';
import { measuredSides, readSides } from '@/lib/outline/form';
import { INSTALLED_SETTINGS } from '@/lib/settings';

import { wallForVault } from './ceilings';
import { ROOM_FIELDS } from './fields';
import type { RoomExtra } from './room';
import { roomIn, valueAt, wallForms } from './room-form';
import { wallForTub } from './tub';

// Edits that touch more than one field. Each takes the filled form, whose text may not be valid yet.

const WALL = ROOM_FIELDS.walls.fields;

/** A vault behind the first gable, with its rise. Null when the room has no gable, or has a vault already. */
function vaultBehindGable(form: Form): Form | null {
  const walls = itemsAt(form, 'walls').slice(0, roomIn(form)?.sides.length ?? 0);
  const at = walls.findIndex(({ shape }) => shape === 'gable');
  const rise = textAt(form, `walls.${at}.rise`);
  return at < 0 || itemsAt(form, 'vaults').length ? null : { wall: String(at + 1), ...(rise && { rise }) };
}

/** Null while the walls don't close, or when nothing flat is left. */
export function newVault(form: Form): Form | null {
  const room = roomIn(form);
  const wall = room ? wallForVault(room.sides, room.vaults) : -1;
  return wall < 0 ? null : (vaultBehindGable(form) ?? { wall: String(wall + 1) });
}

/** A ceiling that follows the walls rises with their gable. */
export function withCeilingShape(form: Form, ceilingShape: string): Changes {
  const vault = ceilingShape === 'outline' && form.ceilingShape !== 'outline' && vaultBehindGable(form);
  return { ceilingShape, ...(vault && { vaults: [vault] }) };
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

export function newExtra(form: Form, kind: RoomExtra['kind']): Form {
  if (kind === 'area') return { by: 'size' };
  if (kind === 'closet') return { kind, length: "6'", depth: "2'" };
  if (kind === 'soffit') return { kind, depth: `1' 2"`, drop: '12"' };
  const lengths = measuredSides(readSides(wallForms(form), WALL.length)).map(({ length }) => length);
  const wall = lengths.length ? String(wallForTub(lengths, exact(60)) + 1) : '';
  return { kind, length: "5'", depth: `2' 6"`, wall };
}

const heightIn = (form: Form, name: string) => valueAt(form, name, WALL.height);

/** The height of the most walls, and the greatest of those that tie, so that a knee wall is not taken for the room's. */
function usualHeight(walls: Form[]): Fraction | undefined {
  const heights = walls.flatMap((wall) => {
    const [left, right] = [heightIn(wall, 'height'), wall.shape === 'stair' && heightIn(wall, 'rightHeight')];
    return left && right ? smaller(left, right) : (left ?? []);
  });
  const wallsAt = (height: Fraction) => heights.filter((other) => other.equals(height)).length;
  return [...heights].sort((a, b) => wallsAt(b) - wallsAt(a) || b.compare(a))[0];
}

/** The same walls, with those at the usual height taking it from the room, and each gable given by its rise. */
export function followingTheRoom(form: Form): Form {
  const filled = fillForm(ROOM_FIELDS, form, INSTALLED_SETTINGS);
  const walls = itemsAt(filled, 'walls').map((wall, at): Form => ({
    ...itemsAt(form, 'walls')[at],
    ...wall,
    height: wall.height || textAt(filled, 'height'),
  }));
  const usual = filled.mode === 'walls' ? usualHeight(walls) : undefined;
  if (!usual) return form;
  const vault = filled.ceilingShape === 'vaulted' ? heightIn(filled, 'ceilingRise') : undefined;
  return {
    ...form,
    height: formatExactLength(usual),
    walls: walls.map((wall) => {
      const height = heightIn(wall, 'height');
      const rise = wall.shape === 'gable' && height ? heightIn(wall, 'peak')?.sub(height) : undefined;
      return {
        ...wall,
        ...(height?.equals(usual) && { height: '' }),
        ...(rise?.gt(0) && { peak: '', rise: vault?.equals(rise) ? '' : formatExactLength(rise) }),
      };
    }),
  };
}
