import type { Form } from '@/lib/forms/fields';
import { itemsAt, textAt, type Changes } from '@/lib/forms/form';
import { duplicateItem } from '@/lib/forms/list-edits';
import { exact } from '@/lib/measure/exact';
import { measuredSides, readSides } from '@/lib/outline/form';
import { withSuffix } from '@/lib/projects/text';

import { wallForVault } from './ceilings';
import { DRYWALL_FIELDS, type Extra } from './fields';
import { roomIn, wallForms } from './room-form';
import { wallForTub } from './tub';

// Edits that touch more than one field. Each takes the filled form, whose text may not be valid yet.

const WALL = DRYWALL_FIELDS.walls.fields;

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

/** A garage under rooms takes the ceiling that the code asks for. */
export const withUse = (use: string): Changes => ({
  use,
  ...(use === 'garageUnder' && { ceilingBoard: 'typeX' }),
});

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
