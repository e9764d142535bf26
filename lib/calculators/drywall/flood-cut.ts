import type Fraction from 'fraction.js';

import type { Form } from '@/lib/forms/fields';
import { itemsAt, type Changes } from '@/lib/forms/form';
import { larger, smaller, squareFeet, ZERO } from '@/lib/measure/exact';
import { formatExactLength } from '@/lib/measure/format';
import { areaOf, countedHole, type Hole } from '@/lib/room/holes';
import { valueAt } from '@/lib/room/room-form';
import type { RoomSurface } from '@/lib/room/surfaces';
import { levelFace, topOf, type Face } from '@/lib/room/walls';

import { DRYWALL_FIELDS, type RoomInput } from './fields';

// A flood cut replaces the walls up to a level line. The room keeps its full height, for the trades that follow.

const heightBelow = ({ sill, height }: Hole, cut: Fraction) => larger(ZERO, smaller(height, cut.sub(sill)));

const holesBelow = (holes: RoomSurface['openings'], cut: Fraction) =>
  holes?.flatMap((hole) => {
    const height = heightBelow(hole, cut);
    return height.gt(0) ? { ...hole, height, area: hole.area.mul(height).div(hole.height) } : [];
  });

/** The mean height of a straight edge, taking the cut's wherever the edge is above it. */
function meanBelow(one: Fraction, other: Fraction, cut: Fraction): Fraction {
  const [low, high] = [smaller(one, other), larger(one, other)];
  if (low.gte(cut)) return cut;
  if (high.lte(cut)) return low.add(high).div(2);
  const under = cut.sub(low);
  return cut.sub(under.mul(under).div(high.sub(low)).div(2));
}

/** A face whose top or bottom crosses the cut is left with only its area. */
function faceBelow(face: Face, cut: Fraction): Pick<RoomSurface, 'face' | 'area' | 'corners'> {
  const { length, left, middle, right, bottom } = face;
  const top = meanBelow(left, middle, cut)
    .add(meanBelow(middle, right, cut))
    .div(2);
  const area = squareFeet(length, bottom ? top.sub(meanBelow(bottom.left, bottom.right, cut)) : top);
  return { area, face: top.equals(cut) && !bottom ? levelFace(length, cut) : undefined, corners: undefined };
}

/** What a flood cut leaves of a surface to cover. Ceilings, soffits and extra areas are as they were entered. */
export function belowCut(
  room: RoomInput,
  surface: RoomSurface,
): (RoomSurface & { joints?: Fraction }) | null {
  const extra = room.extras[surface.extra ?? -1];
  if (!room.cutHeight || surface.kind !== 'wall' || extra?.kind === 'soffit' || extra?.kind === 'area')
    return surface;
  const cut = extra?.kind === 'tub' ? room.cutHeight.sub(extra.rim) : room.cutHeight;
  // The open end of a vault stands on top of the walls.
  if (surface.vault !== undefined || cut.lte(0)) return null;
  const { face, area } = surface;
  if (cut.gte(face ? topOf(face) : room.height)) return surface;
  const below = face ? faceBelow(face, cut) : { area: area.mul(cut).div(room.height) };
  // In feet: the cut itself, a corner, and a butt joint for every 8'.
  const joints = below.area.div(cut.div(12)).add(cut.div(12)).add(below.area.div(8));
  return {
    ...surface,
    ...below,
    joints,
    openings: holesBelow(surface.openings, cut),
    surrounds: holesBelow(surface.surrounds, cut),
  };
}

/** Each counted door and window takes off only its share below the cut. */
export function countedBelowCut({
  cutHeight,
  doorArea,
  windowArea,
}: RoomInput): Pick<RoomInput, 'doorArea' | 'windowArea'> {
  if (!cutHeight) return { doorArea, windowArea };
  const below = (hole: Hole) => areaOf({ width: hole.width, height: heightBelow(hole, cutHeight) });
  return {
    doorArea: below(countedHole('door', doorArea)),
    windowArea: below(countedHole('window', windowArea)),
  };
}

/** For walls that are all lower than their counted doors or windows: the same walls as a flood cut in a whole room. */
export function asFloodCut(form: Form): { height: string; changes: Changes } | null {
  const { height: field, cutHeight, doors, windows } = DRYWALL_FIELDS;
  const counted = valueAt(form, 'doors', doors)?.gt(0) || valueAt(form, 'windows', windows)?.gt(0);
  if (!counted || form.cutHeight || form.rise || !cutHeight.when(form, form)) return null;
  const walls = form.mode === 'walls' ? itemsAt(form, 'walls') : [{ shape: 'level' }];
  const [first, ...others] = walls.map(
    (wall: Form) => wall.shape === 'level' && valueAt(wall.height ? wall : form, 'height', field),
  );
  if (
    !first ||
    first.gte(countedHole('door', ZERO).height) ||
    !others.every((other) => other && other.equals(first))
  )
    return null;
  const height = formatExactLength(first);
  const following = form.mode === 'walls' && { walls: walls.map((wall) => ({ ...wall, height: '' })) };
  return { height, changes: { cutHeight: height, height: field.initial, ...following } };
}
