import { total } from '@/lib/lists';

import { FLOOR_GAP } from '../boards';
import { CORNER_CLEARANCE, HIDDEN_GAP, leastCourse, NARROW } from './rules';
import { slicesOf } from './shape';
import { framingBetween, heightOf, INCH, type Surface } from './surfaces';

/** A row of sheets, by its two long edges. On a stood-up wall it is a column. */
export type Course = [from: number, to: number];

const UNHANGABLE = 100;

/** Top first, with one seam at `seam` and the rest a sheet's width apart. */
function coursesThrough(surface: Surface, width: number, seam: number): Course[] {
  const gap = surface.kind === 'wall' ? FLOOR_GAP * INCH : HIDDEN_GAP;
  const courses: Course[] = [];
  let top = heightOf(surface);
  let bottom = seam + Math.ceil((top - seam) / width - 1) * width;
  do {
    courses.push([Math.max(bottom, 0), top]);
    top = bottom;
    bottom -= width;
  } while (top > gap);
  return courses;
}

/** The sides of an outline that run along the courses, each with the way that the ceiling lies from it. */
function ledgesOf(surface: Surface): { y: number; inward: 1 | -1 }[] {
  return slicesOf(surface.outline ?? [])
    .flatMap(({ low, high }) => [
      { side: low, inward: 1 as const },
      { side: high, inward: -1 as const },
    ])
    .filter(({ side: [from, to] }) => from.y === to.y && from.y > 0 && from.y < heightOf(surface))
    .map(({ side: [{ y }], inward }) => ({ y, inward }));
}

/** Each layer's courses across the framing, the face layer last. */
function flatLayers(surface: Surface, width: number): Course[][] {
  const least = leastCourse(surface);
  const ledges = ledgesOf(surface);
  // A narrow rip is best kept behind the baseboard.
  const ripTrouble = (rip: number, atFloor: boolean) =>
    rip >= NARROW || rip <= HIDDEN_GAP ? 0 : rip < least ? UNHANGABLE : atFloor ? 2 : 3;
  const trouble = (courses: Course[]) =>
    total(courses, ([y0, y1]) => {
      const legs = ledges
        .filter(({ y }) => y > y0 && y < y1)
        .map(({ y, inward }) => (inward > 0 ? y1 - y : y - y0));
      return 1 + ripTrouble(y1 - y0, y0 === 0) + total(legs, (leg) => ripTrouble(leg, false));
    });
  const through = (seams: number[]) =>
    seams
      .map((seam) => coursesThrough(surface, width, seam))
      .reduce((kept, courses) => (trouble(courses) < trouble(kept) ? courses : kept));
  /** When the usual seams leave a strip too thin to hang, the courses at both edges are ripped instead. */
  function best(usual: number[], balanced: number[]) {
    const courses = through(usual);
    return trouble(courses) < UNHANGABLE ? courses : through([...usual, ...balanced]);
  }

  // Under a rake, a seam at the top plate lines up with the seams of the walls beside it.
  const plate = Math.min(surface.left, surface.right);
  const face = best(
    [plate, heightOf(surface), ...(surface.outline ? [0] : []), ...ledges.map(({ y }) => y)],
    [2 * least, ...[12, 18, 24, 30, 36, 42, 9, 15, 21, 27].map((inches) => inches * INCH)],
  );
  if (surface.layers === 1) return [face];
  const seam = face[1]?.[1];
  if (seam === undefined) return [face, face];
  // The base layer's long seams fall a foot or more from the face layer's.
  const shifted = (shifts: number[]) => shifts.map((inches) => seam + inches * INCH);
  return [best(shifted([width / 2 / INCH, 12, -12]), shifted([18, -18, 15, -15, 21, -21])), face];
}

export const isAtJamb = ({ openings }: Surface, x: number): boolean =>
  openings.some(({ x0, x1 }) => Math.min(Math.abs(x - x0), Math.abs(x - x1)) < CORNER_CLEARANCE);

/** The fewest columns whose seams land on studs, clear of the openings' corners and of the seams in `taken`. */
function columns(surface: Surface, width: number, taken: ReadonlySet<number>): Course[] {
  type Seam = { x: number; cost: number; before: Seam | null };
  const seams: Seam[] = [{ x: 0, cost: 0, before: null }];
  for (const x of [...framingBetween(surface, 1, surface.length - 1), surface.length]) {
    const own = x === surface.length ? 0 : (isAtJamb(surface, x) ? 10 : 0) + (taken.has(x) ? 3 : 0);
    const ways = seams
      .slice(-Math.ceil(width / surface.bay) - 1)
      .filter((before) => x - before.x <= width)
      .map((before): Seam => {
        const rip = x - before.x;
        const thin = rip < leastCourse(surface) ? UNHANGABLE : rip < NARROW ? 2 : 0;
        return { x, cost: before.cost + 1 + own + thin, before };
      });
    // A tie goes to whole sheets first, and the rip in the far corner.
    seams.push(ways.reduce((kept, way) => (way.cost <= kept.cost ? way : kept)));
  }
  const found: Course[] = [];
  for (let seam = seams.at(-1); seam?.before; seam = seam.before) found.push([seam.before.x, seam.x]);
  return found;
}

/** The courses of each layer, the face layer last, in board of this width. */
export function layersOf(surface: Surface, width: number): Course[][] {
  if (!surface.standUp) return flatLayers(surface, width);
  const face = columns(surface, width, new Set());
  return surface.layers === 1 ? [face] : [columns(surface, width, new Set(face.flat())), face];
}
