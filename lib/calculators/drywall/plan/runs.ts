import { FLOOR_GAP, SHEETS } from '../boards';
import {
  framingBetween,
  heightOf,
  INCH,
  largestBoard,
  topAt,
  type Rectangle,
  type Surface,
} from './surfaces';

export const NARROW_RIP = 6 * INCH;
const CORNER_CLEARANCE = 4 * INCH;

/** A stretch of one course that is hung end to end: it stops at a corner, a rake or a full-height opening. */
export type Run = Rectangle & {
  surface: Surface;
  /** 0 is against the framing. */
  layer: number;
  /** Where an end joint may land, leaving a bay or more to either end. */
  studs: number[];
  /** Those of `studs` that are too close to an opening's corner. */
  tight: Set<number>;
  /** The runs whose end joints must not line up with this one's. */
  beside: Run[];
};

type Course = [y0: number, y1: number];

export const sheetLength = (surface: Surface): number => SHEETS[largestBoard(surface).size].length * INCH;
export const sheetWidth = (surface: Surface): number => SHEETS[largestBoard(surface).size].width * INCH;

const isNarrow = (y0: number, y1: number) => y1 - y0 < NARROW_RIP;

/** Top first, with one seam at `seam` and the rest a sheet's width apart. */
function coursesThrough(surface: Surface, seam: number): Course[] {
  const width = sheetWidth(surface);
  const gap = surface.kind === 'wall' ? FLOOR_GAP * INCH : 0;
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

/** The first of the seams that gives the fewest narrow rips, best kept behind the baseboard, and the fewest courses. */
function bestCourses(surface: Surface, seams: number[]): Course[] {
  const trouble = (courses: Course[]) =>
    courses.reduce((sum, [y0, y1]) => sum + 1 + (isNarrow(y0, y1) ? (y0 === 0 ? 2 : 3) : 0), 0);
  return seams
    .map((seam) => coursesThrough(surface, seam))
    .reduce((best, courses) => (trouble(courses) < trouble(best) ? courses : best));
}

// Under a rake, a seam at the top plate lines up with the seams of the walls beside it.
const faceCourses = (surface: Surface): Course[] =>
  bestCourses(surface, [Math.min(surface.left, surface.right), heightOf(surface)]);

function layersOf(surface: Surface): Course[][] {
  const face = faceCourses(surface);
  if (surface.layers === 1) return [face];
  const seam = face[1]?.[1];
  if (seam === undefined) return [face, face];
  // The base layer's long seams fall a foot or more from the face layer's.
  const shifts = [sheetWidth(surface) / 2, 12 * INCH, -12 * INCH];
  return [
    bestCourses(
      surface,
      shifts.map((shift) => seam + shift),
    ),
    face,
  ];
}

/** How far a course reaches before the rake cuts it off. */
export function reach({ length, left, right, peak }: Surface, y0: number): [number, number] {
  const inset = (low: number, high: number, span: number) =>
    y0 > low ? Math.floor((span * (y0 - low)) / (high - low)) : 0;
  if (peak !== null) return [inset(left, peak, length / 2), length - inset(right, peak, length / 2)];
  return [inset(left, right, length), length - inset(right, left, length)];
}

/** What is left of the heights `y0` to `y1` once openings that span `x0` to `x1` are cut off its top and bottom. */
function trimmed({ openings }: Surface, { x0, x1, y0, y1 }: Rectangle): Rectangle {
  for (let at = 0; at < openings.length && y0 < y1; at++) {
    const hole = openings[at];
    if (!hole || hole.x0 > x0 || hole.x1 < x1) continue;
    if (hole.y0 <= y0 && hole.y1 > y0) y0 = hole.y1;
    else if (hole.y1 >= y1 && hole.y0 < y1) y1 = hole.y0;
    else continue;
    // A transom may now reach what the door below it left.
    at = -1;
  }
  return { x0, x1, y0, y1 };
}

/** The smallest rectangle of board that hangs the part of a run between two joints. */
export function blankFor({ surface, y0, y1 }: Run, x0: number, x1: number): Rectangle {
  const middle = Math.min(Math.max(surface.length / 2, x0), x1);
  const top = Math.max(topAt(surface, x0), topAt(surface, middle), topAt(surface, x1));
  return trimmed(surface, { x0, x1, y0, y1: Math.min(y1, Math.ceil(top)) });
}

function stretches(surface: Surface, [y0, y1]: Course): Rectangle[] {
  const [from, to] = reach(surface, y0);
  const jambs = surface.openings.flatMap(({ x0, x1 }) => [x0, x1]).filter((x) => x > from && x < to);
  const found: Rectangle[] = [];
  let x0 = from;
  for (const x1 of [...new Set(jambs)].sort((a, b) => a - b).concat(to)) {
    const rest = trimmed(surface, { x0, x1, y0, y1 });
    const last = found.at(-1);
    if (rest.y1 > rest.y0) {
      if (last?.x1 === x0) last.x1 = x1;
      else found.push({ x0, x1, y0, y1 });
    }
    x0 = x1;
  }
  return found;
}

/** The runs of the layer that gets taped, as bare rectangles. */
export const faceStretches = (surface: Surface): Rectangle[] =>
  faceCourses(surface).flatMap((course) => stretches(surface, course));

function mustStagger(a: Run, b: Run): boolean {
  if (a.x0 >= b.x1 || b.x0 >= a.x1) return false;
  if (a.layer !== b.layer) return a.y0 < b.y1 && b.y0 < a.y1;
  return (a.y0 === b.y1 || b.y0 === a.y1) && !isNarrow(a.y0, a.y1) && !isNarrow(b.y0, b.y1);
}

/** From the top down, with the layers interleaved so that few of a run's neighbours come before it. */
export function runsOf(surface: Surface): Run[] {
  const runs = layersOf(surface).flatMap((courses, layer) =>
    courses
      .flatMap((course) => stretches(surface, course))
      .map(({ x0, x1, y0, y1 }): Run => {
        const studs = framingBetween(surface, x0 + surface.bay, x1 - surface.bay);
        const jambs = surface.openings
          .filter((hole) => hole.y0 < y1 + CORNER_CLEARANCE && hole.y1 > y0 - CORNER_CLEARANCE)
          .flatMap((hole) => [hole.x0, hole.x1]);
        const tight = studs.filter((x) => jambs.some((jamb) => Math.abs(x - jamb) < CORNER_CLEARANCE));
        return { x0, x1, y0, y1, surface, layer, studs, tight: new Set(tight), beside: [] };
      }),
  );
  for (const run of runs) run.beside = runs.filter((other) => mustStagger(run, other));
  return runs.sort((a, b) => b.y0 + b.y1 - (a.y0 + a.y1) || a.layer - b.layer || a.x0 - b.x0);
}
