import { FLOOR_GAP } from '../boards';
import { layersOf, type Course } from './courses';
import { CORNER_CLEARANCE, HIDDEN_GAP, leastCourse, NARROW } from './rules';
import {
  around,
  ascending,
  boxAround,
  onItsSide,
  outlineOf,
  overlap,
  sidesOf,
  slicesOf,
  type Slice,
} from './shape';
import { framingBetween, heightOf, INCH, type Rectangle, type Surface } from './surfaces';

/** The board that a surface is hung with: one width, and the lengths that it comes in, shortest first. */
export type Supply = { width: number; lengths: readonly number[]; longest: number };

/**
 * A stretch of one course that is hung end to end: it stops at a corner, a rake or an opening that spans it.
 * `x` is always along the sheets, so on a stood-up wall it counts up from the floor.
 */
export type Run = Rectangle & {
  surface: Surface;
  /** 0 is against the framing. */
  layer: number;
  longest: number;
  /** Where a butt joint may land, `bay` apart, leaving a bay or more to either end if any can. */
  studs: number[];
  bay: number;
  /** Those of `studs` that are too close to an opening's corner. */
  tight: Set<number>;
  /** The board that is needed up to each of `studs`, and then to the end. Null when that is the whole course. */
  bays: Rectangle[] | null;
  /** A butt joint should leave no piece smaller than these. */
  leastLength: number;
  leastHeight: number;
  /** The runs whose butt joints must not line up with this one's. */
  beside: Run[];
};

/** The rectangle of board that hangs part of a run. */
export type Blank = Rectangle & { run: Run; length: number; height: number };

const FOOT = 12 * INCH;

export function blankFor(run: Run, x0: number, x1: number): Blank {
  const { y0, y1 } = run.bays ? around(run.bays.filter((bay) => bay.x0 >= x0 && bay.x1 <= x1)) : run;
  return { x0, x1, y0, y1, run, length: x1 - x0, height: y1 - y0 };
}

export const blanksOf = (run: Run, joints: readonly number[] = []): Blank[] =>
  [...joints, run.x1].map((to, at) => blankFor(run, joints[at - 1] ?? run.x0, to));

/** What is left of a box once the openings that span its length are cut off its top and bottom. */
function trimmed(holes: readonly Rectangle[], { x0, x1, y0, y1 }: Rectangle): Rectangle {
  for (let at = 0; at < holes.length && y0 < y1; at++) {
    const hole = holes[at];
    if (!hole || hole.x0 > x0 || hole.x1 < x1) continue;
    if (hole.y0 <= y0 && hole.y1 > y0) y0 = hole.y1;
    else if (hole.y1 >= y1 && hole.y0 < y1) y1 = hole.y0;
    else continue;
    // A transom may now reach what the door below it left.
    at = -1;
  }
  return { x0, x1, y0, y1 };
}

/** A surface turned so that its sheets lie along `x`. */
function faceOf(surface: Surface) {
  const corners = outlineOf(surface);
  if (!surface.standUp) {
    const uprights = sidesOf(surface.outline ?? []).filter(([from, to]) => from.x === to.x);
    return {
      slices: slicesOf(corners),
      holes: surface.openings as readonly Rectangle[],
      // A joint keeps as clear of an outline's inside corner as of an opening's.
      notches: uprights.map((side) => around(side.map(({ x, y }) => ({ x0: x, x1: x, y0: y, y1: y })))),
      start: 0,
      bay: surface.bay,
      studsIn: (from: number, to: number) => framingBetween(surface, from, to),
    };
  }
  // Sheets come in whole feet, and the baseboard hides what a wall has over that.
  const overs = [surface.left, surface.right, heightOf(surface)].map((top) => (top > FOOT ? top % FOOT : 0));
  const start = Math.max(0, ...overs.filter((over) => over <= FLOOR_GAP * INCH));
  const blocking = { ...surface, bay: FOOT, length: start, reversed: true };
  return {
    slices: slicesOf(corners.map(({ x, y }) => ({ x: y, y: x }))),
    holes: surface.openings.map(onItsSide),
    notches: [],
    start,
    bay: FOOT,
    studsIn: (from: number, to: number) => framingBetween(blocking, from, to),
  };
}
type Face = ReturnType<typeof faceOf>;

type Part = Rectangle & { slice: Slice };

/** What a course has to cover, cut at each corner and jamb, and gathered into stretches that hang together. */
function stretchesOf({ slices, holes, start }: Face, [y0, y1]: Course): Part[][] {
  const course = { x0: start, x1: Infinity, y0, y1 };
  const own = holes.filter((hole) => overlap(hole, course));
  const parts: Part[] = [];
  for (const slice of slices) {
    const whole = boxAround(slice, course);
    if (!whole) continue;
    const jambs = own.flatMap(({ x0, x1 }) => [x0, x1]).filter((x) => x > whole.x0 && x < whole.x1);
    let x0 = whole.x0;
    for (const x1 of [...ascending(jambs), whole.x1]) {
      const box = jambs.length ? boxAround(slice, { x0, x1, y0, y1 }) : whole;
      const rest = box && trimmed(own, box);
      if (rest && rest.y1 - rest.y0 > HIDDEN_GAP) parts.push({ ...rest, slice });
      x0 = x1;
    }
  }
  const stretches: Part[][] = [];
  let end = -1;
  for (const part of parts.sort((a, b) => a.x0 - b.x0)) {
    if (part.x0 > end) stretches.push([]);
    stretches.at(-1)?.push(part);
    end = Math.max(end, part.x1);
  }
  return stretches;
}

function baysOf(parts: readonly Part[], course: Rectangle, studs: readonly number[]): Rectangle[] | null {
  const isLevel = ({ low, high }: Slice) => low[0].y === low[1].y && high[0].y === high[1].y;
  if (parts.every(({ y0, y1, slice }) => y0 === course.y0 && y1 === course.y1 && isLevel(slice))) return null;
  return [...studs, course.x1].map((x1, at) => {
    const x0 = studs[at - 1] ?? course.x0;
    let [y0, y1] = [Infinity, -Infinity];
    for (const part of parts) {
      if (part.x1 <= x0 || part.x0 >= x1) continue;
      const box =
        boxAround(part.slice, { ...part, x0: Math.max(x0, part.x0), x1: Math.min(x1, part.x1) }) ?? part;
      y0 = Math.min(y0, box.y0);
      y1 = Math.max(y1, box.y1);
    }
    return { x0, x1, y0, y1 };
  });
}

/** A run that is a hair longer than its sheets stops short of the corner, where the next wall's board hides the gap. */
function withinReach({ x0, x1 }: Rectangle, { standUp, reversed }: Surface, { lengths, longest }: Supply) {
  const overs = [...lengths.map((length) => x1 - x0 - length), x1 - x0 > longest ? (x1 - x0) % longest : 0];
  const gap = (!standUp && overs.find((over) => over > 0 && over <= HIDDEN_GAP)) || 0;
  return reversed ? { x0: x0 + gap, x1 } : { x0, x1: x1 - gap };
}

function mustStagger(a: Run, b: Run): boolean {
  if (a.x0 >= b.x1 || b.x0 >= a.x1) return false;
  if (a.layer !== b.layer) return a.y0 < b.y1 && b.y0 < a.y1;
  return (a.y0 === b.y1 || b.y0 === a.y1) && a.y1 - a.y0 >= NARROW && b.y1 - b.y0 >= NARROW;
}

/** From the top down, with the layers interleaved so that few of a run's neighbours come before it. */
export function runsOf(surface: Surface, supply: Supply): Run[] {
  const { width, longest } = supply;
  const face = faceOf(surface);
  const { bay } = face;
  const leastLength = surface.kind === 'wall' ? 0 : 2 * bay;
  const leastHeight = leastCourse(surface);

  function runOf(parts: Part[], [y0, y1]: Course, layer: number): Run {
    const { x0, x1 } = withinReach(around(parts), surface, supply);
    const roomy = face.studsIn(x0 + bay, x1 - bay);
    // A 5' sheet on 24" framing can fall short of a run that has no stud a bay from both ends.
    const studs = roomy.length || x1 - x0 <= longest ? roomy : face.studsIn(x1 - longest, x0 + longest);
    const jambs = [...face.holes, ...face.notches]
      .filter((hole) => hole.y0 < y1 + CORNER_CLEARANCE && hole.y1 > y0 - CORNER_CLEARANCE)
      .flatMap((hole) => [hole.x0, hole.x1]);
    const tight = new Set(
      jambs.length ? studs.filter((x) => jambs.some((jamb) => Math.abs(x - jamb) < CORNER_CLEARANCE)) : [],
    );
    const bays = baysOf(parts, { x0, x1, y0, y1 }, studs);
    return {
      x0,
      x1,
      y0,
      y1,
      surface,
      layer,
      longest,
      studs,
      bay,
      tight,
      bays,
      leastLength,
      leastHeight,
      beside: [],
    };
  }

  const runs = layersOf(surface, width)
    .flatMap((courses, layer) =>
      courses.flatMap((course) => stretchesOf(face, course).map((parts) => runOf(parts, course, layer))),
    )
    .filter(({ x0, x1 }) => x1 - x0 > HIDDEN_GAP);
  for (const run of runs) run.beside = runs.filter((other) => mustStagger(run, other));
  return runs.sort((a, b) => b.y0 + b.y1 - (a.y0 + a.y1) || a.layer - b.layer || a.x0 - b.x0);
}

/** The fewest butt joints that the board's length allows, whatever the framing. */
export const leastJoints = ({ x0, x1, longest }: Run): number => Math.ceil((x1 - x0) / longest) - 1;
