import { total } from '@/lib/lists';

import { SHEETS } from '../boards';
import type { HungSurface } from './assemble';
import { leastJoints, runsOf, type Run, type Supply } from './runs';
import { ascending } from './shape';
import type { Steps } from './steps';
import { INCH, type Surface } from './surfaces';

/** A surface with the width of board that it takes, and its runs in that width. */
export type Supplied = { surface: Surface; supply: Supply; runs: Run[] };

// A butt joint has no taper to hide its tape, so it is feathered twice as wide as a seam.
const BUTT_JOINT_WORK = 2;
// Wide board costs more and is heavier, so it must save this share of the taping.
const WIDE_MUST_SAVE = 0.1;

const widthsFor = ({ board }: Surface) => ascending(board.sizes.map((size) => SHEETS[size].width * INCH));

/** In that width if it is on offer, and otherwise in the narrowest. */
function inWidth(surface: Surface, wanted = 0): Supplied {
  const widths = widthsFor(surface);
  const width = widths.includes(wanted) ? wanted : Math.min(...widths);
  const sheets = surface.board.sizes
    .map((size) => SHEETS[size])
    .filter((sheet) => sheet.width * INCH === width);
  const lengths = ascending(sheets.map(({ length }) => length * INCH));
  const supply = { width, lengths, longest: Math.max(...lengths) };
  return { surface, supply, runs: runsOf(surface, supply) };
}

const seamBetween = (lower: Run, upper: Run) =>
  lower.layer === upper.layer && lower.y1 === upper.y0
    ? Math.max(0, Math.min(lower.x1, upper.x1) - Math.max(lower.x0, upper.x0))
    : 0;

/** The long seams and the butt joints, by length. */
const taping = ({ runs }: Supplied) =>
  total(
    runs,
    (run) =>
      total(runs, (other) => seamBetween(run, other)) +
      BUTT_JOINT_WORK * leastJoints(run) * (run.y1 - run.y0),
  );

/**
 * Picks each surface's width of board. A ceiling takes the narrowest on offer. The walls all take one width, so that
 * their seams meet at the corners: that of any that are `hung` already, or else the one that leaves the least to tape.
 */
export function* supplyAll(surfaces: readonly Surface[], hung: readonly HungSurface[]): Steps<Supplied[]> {
  const isTapedWall = ({ kind, board }: Surface) => kind === 'wall' && board.type !== 'backer';
  const walls = surfaces.filter(isTapedWall);
  const begun = hung.find(({ surface }) => isTapedWall(surface))?.cuts[0]?.from.board.size;
  const shared = ascending(walls.flatMap(widthsFor)).filter((width) =>
    walls.every((wall) => widthsFor(wall).includes(width)),
  );
  const ways: Supplied[][] = [];
  for (const width of begun ? [SHEETS[begun].width * INCH] : shared.length ? shared : [0]) {
    const way: Supplied[] = [];
    for (const surface of surfaces) {
      way.push(inWidth(surface, isTapedWall(surface) ? width : 0));
      yield;
    }
    ways.push(way);
  }
  const work = (way: Supplied[]) => total(way, (each) => (isTapedWall(each.surface) ? taping(each) : 0));
  return ways.reduce((narrow, wide) => (work(wide) < work(narrow) * (1 - WIDE_MUST_SAVE) ? wide : narrow));
}

/** Offcuts pass between surfaces for which this is the same. */
export const supplyId = ({ surface, supply }: Supplied): string =>
  [surface.board.type, supply.width, ...supply.lengths].join();
