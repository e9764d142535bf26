import type Fraction from 'fraction.js';

import type { Form } from '@/lib/forms/fields';
import { itemsAt, textAt, type Changes } from '@/lib/forms/form';
import { total } from '@/lib/lists';
import { exact, roundUp, smaller } from '@/lib/measure/exact';

import { SHEETS, type SheetSize } from './boards';
import type { RoomInput } from './fields';

export type Patch = RoomInput['patches'][number];

export function patchCount(patches: readonly { count?: unknown }[]): string {
  const count = total(patches, (patch) => Number(patch.count) || 1);
  return `${count} ${count === 1 ? 'patch' : 'patches'}`;
}

/** Width and height. */
export const PATCH_SIZES = [
  ['6"', '6"'],
  ["1'", "1'"],
  ["2'", "2'"],
  ["4'", "2'"],
  ["4'", "4'"],
] as const;

/** How much of a sheet's side one patch uses up: a 3' patch takes all of a 4' side. */
function shareOf(side: number, length: Fraction): Fraction {
  const [whole, rest] = [length.div(side).floor(), length.mod(side)];
  return rest.equals(0) ? whole : whole.add(exact(side).div(rest).floor().inverse());
}

/** The sheets that these patches are cut from, each in the fewest pieces. Not rounded. Area alone would say too few. */
export function sheetsForPatch({ width, height, count }: Patch, size: SheetSize): Fraction {
  const sheet = SHEETS[size];
  const laid = (across: Fraction, along: Fraction) => ({
    pieces: roundUp(across.div(sheet.width)) * roundUp(along.div(sheet.length)),
    sheets: shareOf(sheet.width, across).mul(shareOf(sheet.length, along)).mul(count),
  });
  const [one, turned] = [laid(width, height), laid(height, width)];
  if (one.pieces === turned.pieces) return smaller(one.sheets, turned.sheets);
  return (one.pieces < turned.pieces ? one : turned).sheets;
}

/** In feet: every edge of a patch is a joint. */
export const patchJoints = ({ width, height, count }: Patch): Fraction =>
  width
    .add(height)
    .mul(2 * count)
    .div(12);

/** With nothing measured yet, the job is patches alone, and has no walls to ask for. */
export function withPatch(form: Form, patch: Form): Changes {
  const measured: Record<string, unknown> = {
    room: form.length || form.width,
    walls: itemsAt(form, 'walls').length || form.ceilingShape !== 'none',
    perimeter: form.perimeter,
    area: form.wallArea,
  };
  return {
    patches: [...itemsAt(form, 'patches'), patch],
    ...(!measured[textAt(form, 'mode')] && {
      mode: 'area',
      wallArea: '0',
      ...(form.sheet === 'mixed' && { sheet: '4x8' }),
    }),
  };
}
