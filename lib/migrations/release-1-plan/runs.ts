import { SHEETS } from '@/lib/calculators/drywall/boards';
import type { Rectangle, Surface } from '@/lib/calculators/drywall/plan/surfaces';
import { total } from '@/lib/lists';

// In sixteenths of an inch.
const [FLOOR_GAP, CLEARANCE, NARROW, FOOT] = [24, 64, 96, 192];

/** A stretch of one course. A butt joint may land on `studs`, of which `tight` are near an opening's corner. */
export type Run = Rectangle & {
  surface: Surface;
  layer: number;
  studs: number[];
  tight: number[];
  /** The runs whose joints must not line up with this one's. */
  beside: Run[];
};
type Course = [y0: number, y1: number];

export const sheetOf = ({
  board: {
    sizes: [size = '4x8'],
  },
}: Surface) => ({ size, length: SHEETS[size].length * 16, height: SHEETS[size].width * 16 }) as const;
export const heightOf = ({ left, right, peak }: Surface): number => peak ?? Math.max(left, right);

function bestCourses(surface: Surface, seams: number[]): Course[] {
  const { height } = sheetOf(surface);
  const through = (seam: number) => {
    const courses: Course[] = [];
    let top = heightOf(surface);
    let bottom = seam + Math.ceil((top - seam) / height - 1) * height;
    do {
      courses.push([Math.max(bottom, 0), top]);
      [top, bottom] = [bottom, bottom - height];
    } while (top > (surface.kind === 'wall' ? FLOOR_GAP : 0));
    return courses;
  };
  const trouble = (courses: Course[]) => total(courses, ([y0, y1]) => (y1 - y0 >= NARROW ? 1 : y0 ? 4 : 3));
  return seams.map(through).reduce((best, courses) => (trouble(courses) < trouble(best) ? courses : best));
}

function layersOf(surface: Surface): Course[][] {
  const face = bestCourses(surface, [Math.min(surface.left, surface.right), heightOf(surface)]);
  const seam = face[1]?.[1];
  if (surface.layers === 1) return [face];
  if (seam === undefined) return [face, face];
  return [bestCourses(surface, [seam + sheetOf(surface).height / 2, seam + FOOT, seam - FOOT]), face];
}

/** What is left of a box once the openings that span its length are cut off its top and bottom. */
function trimmed(surface: Surface, box: Rectangle): Rectangle {
  const { x0, x1, y0, y1 } = box;
  for (const hole of y0 < y1 ? surface.openings : []) {
    if (hole.x0 > x0 || hole.x1 < x1) continue;
    if (hole.y0 <= y0 && hole.y1 > y0) return trimmed(surface, { ...box, y0: hole.y1 });
    if (hole.y1 >= y1 && hole.y0 < y1) return trimmed(surface, { ...box, y1: hole.y0 });
  }
  return box;
}

/** The smallest rectangle of board that hangs the part of a run between two joints. */
export function blankFor({ surface, y0, y1 }: Run, x0: number, x1: number): Rectangle {
  const { length, left, right, peak } = surface;
  const tops = [x0, Math.min(Math.max(length / 2, x0), x1), x1].map((x) =>
    peak === null
      ? left + ((right - left) * x) / length
      : peak - ((peak - left) * Math.abs(2 * x - length)) / length,
  );
  return trimmed(surface, { x0, x1, y0, y1: Math.min(y1, Math.ceil(Math.max(...tops))) });
}

function stretches(surface: Surface, [y0, y1]: Course): Rectangle[] {
  const { length, left, right, peak, openings } = surface;
  const inset = (low: number, high: number) =>
    y0 > low ? Math.floor(((peak === null ? length : length / 2) * (y0 - low)) / (high - low)) : 0;
  const [from, to] = [inset(left, peak ?? right), length - inset(right, peak ?? left)];
  const jambs = openings.flatMap(({ x0, x1 }) => [x0, x1]).filter((x) => x > from && x < to);
  const found: Rectangle[] = [];
  let x0 = from;
  for (const x1 of [...new Set(jambs)].sort((a, b) => a - b).concat(to)) {
    const [rest, last] = [trimmed(surface, { x0, x1, y0, y1 }), found.at(-1)];
    if (rest.y1 > rest.y0 && last?.x1 === x0) last.x1 = x1;
    else if (rest.y1 > rest.y0) found.push({ x0, x1, y0, y1 });
    x0 = x1;
  }
  return found;
}

function mustStagger(a: Run, b: Run): boolean {
  if (a.x0 >= b.x1 || b.x0 >= a.x1) return false;
  if (a.layer !== b.layer) return a.y0 < b.y1 && b.y0 < a.y1;
  return (a.y0 === b.y1 || b.y0 === a.y1) && Math.min(a.y1 - a.y0, b.y1 - b.y0) >= NARROW;
}

export function runsOf(surface: Surface): Run[] {
  const { length, bay, reversed, openings } = surface;
  const first = reversed ? length % bay : 0;
  const framing = Array.from({ length: length / bay + 1 }, (_, at) => first + at * bay);
  const runOf = (box: Rectangle, layer: number): Run => {
    const studs = framing.filter((x) => x >= box.x0 + bay && x <= box.x1 - bay);
    const jambs = openings
      .filter(({ y0, y1 }) => y0 < box.y1 + CLEARANCE && y1 > box.y0 - CLEARANCE)
      .flatMap(({ x0, x1 }) => [x0, x1]);
    const tight = studs.filter((x) => jambs.some((jamb) => Math.abs(x - jamb) < CLEARANCE));
    return { ...box, surface, layer, studs, tight, beside: [] };
  };
  const runs = layersOf(surface).flatMap((courses, layer) =>
    courses.flatMap((course) => stretches(surface, course)).map((box) => runOf(box, layer)),
  );
  for (const run of runs) run.beside = runs.filter((other) => mustStagger(run, other));
  return runs.sort((a, b) => b.y0 + b.y1 - (a.y0 + a.y1) || a.layer - b.layer || a.x0 - b.x0);
}
