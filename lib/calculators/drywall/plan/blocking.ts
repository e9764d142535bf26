import { groupBy } from '@/lib/lists';

import { boxAround, outlineOf, slicesOf } from './shape';
import { framingBetween, type Rectangle, type Surface } from './surfaces';

/** A piece of wood between two studs, from center to center, at the height of a joint. */
export type Block = { x0: number; x1: number; y: number };

/**
 * The blocks that one wall's pieces need, highest first. Stood-up sheets are spliced between the studs, where nothing
 * backs the joint. Every layer's blocks go in before the first sheet does.
 */
export function blockingOf(surface: Surface, pieces: readonly (Rectangle & { layer: number })[]): Block[] {
  if (!surface.standUp) return [];
  const above = groupBy(pieces, ({ layer, y0 }) => `${layer} ${y0}`);
  const splices = pieces.flatMap(({ layer, x0, x1, y1: y }) =>
    (above.get(`${layer} ${y}`) ?? [])
      .filter((upper) => upper.x0 < x1 && upper.x1 > x0)
      .map((upper) => ({ x0: Math.max(x0, upper.x0), x1: Math.min(x1, upper.x1), y })),
  );
  const slices = slicesOf(outlineOf(surface));

  /** Not in an opening, on its header or sill, or past a rake. */
  const isUnbacked = ({ x0, x1, y }: Block) =>
    !surface.openings.some((hole) => hole.x0 <= x0 && hole.x1 >= x1 && hole.y0 <= y && hole.y1 >= y) &&
    [y - 1, y].every((y0) => slices.some((slice) => boxAround(slice, { x0, x1, y0, y1: y0 + 1 })));

  const blocks = splices.flatMap(({ x0, x1, y }) =>
    framingBetween(surface, x0 - surface.bay + 1, x1 - 1)
      .filter((stud) => isUnbacked({ x0: Math.max(x0, stud), x1: Math.min(x1, stud + surface.bay), y }))
      .map((stud) => ({ x0: Math.max(0, stud), x1: Math.min(surface.length, stud + surface.bay), y })),
  );
  // Two layers may be spliced on one block.
  const distinct = new Map(blocks.map((block) => [`${block.y} ${block.x0}`, block]));
  return [...distinct.values()].sort((a, b) => b.y - a.y || a.x0 - b.x0);
}
