import { ascending, boxAround, outlineOf, slicesOf } from './shape';
import { framingBetween, type Rectangle, type Surface } from './surfaces';

/** A piece of wood between two studs, from center to center, at the height of a joint. */
export type Block = { x0: number; x1: number; y: number };

/**
 * The blocks that one wall's pieces need, highest first. Stood-up sheets are spliced between the studs, where nothing
 * backs the joint. Every layer's blocks go in before the first sheet does.
 */
export function blockingOf(surface: Surface, pieces: readonly (Rectangle & { layer: number })[]): Block[] {
  if (!surface.standUp) return [];
  const splices = pieces.flatMap((lower) =>
    pieces
      .filter(
        ({ layer, x0, x1, y0 }) => layer === lower.layer && y0 === lower.y1 && x0 < lower.x1 && x1 > lower.x0,
      )
      .map(({ x0, x1, y0: y }) => ({ x0: Math.max(x0, lower.x0), x1: Math.min(x1, lower.x1), y })),
  );
  const slices = slicesOf(outlineOf(surface));
  const studs = ascending([0, ...framingBetween(surface, 0, surface.length), surface.length]);

  /** Not in an opening, on its header or sill, or past a rake. */
  const isUnbacked = ({ x0, x1, y }: Block) =>
    x0 < x1 &&
    !surface.openings.some((hole) => hole.x0 <= x0 && hole.x1 >= x1 && hole.y0 <= y && hole.y1 >= y) &&
    [y - 1, y].every((y0) => slices.some((slice) => boxAround(slice, { x0, x1, y0, y1: y0 + 1 })));

  return ascending(splices.map(({ y }) => y))
    .reverse()
    .flatMap((y) =>
      studs
        .slice(1)
        .map((x1, at) => ({ x0: studs[at] ?? 0, x1, y }))
        .filter(({ x0, x1 }) =>
          splices.some(
            (splice) =>
              splice.y === y && isUnbacked({ x0: Math.max(x0, splice.x0), x1: Math.min(x1, splice.x1), y }),
          ),
        ),
    );
}
