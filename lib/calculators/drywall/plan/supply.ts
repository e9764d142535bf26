import { groupBy, total } from '@/lib/lists';

import { SHEETS } from '../boards';
import { RULES } from './rules';
import { leastJoints, runsOf, type Run, type Supply } from './runs';
import { ascending } from './shape';
import { INCH, type Surface } from './surfaces';

/** A surface with the width of board that it takes, and its runs in that width. */
export type Supplied = { surface: Surface; supply: Supply; runs: Run[] };

/** Of the widths on offer, the one with the fewest butt joints, then the fewest runs, and then the narrowest. */
export function supplied(surface: Surface, rules = RULES): Supplied {
  const sheets = surface.board.sizes.map((size) => SHEETS[size]);
  return [...groupBy(sheets, ({ width }) => width)]
    .map(([width, own]) => {
      const lengths = ascending(own.map(({ length }) => length * INCH));
      const supply = { width: width * INCH, lengths, longest: Math.max(...lengths) };
      return { surface, supply, runs: runsOf(surface, supply, rules) };
    })
    .reduce((a, b) => {
      const joints = total(a.runs, leastJoints) - total(b.runs, leastJoints);
      return (joints || a.runs.length - b.runs.length || a.supply.width - b.supply.width) < 0 ? a : b;
    });
}

/** Offcuts pass between surfaces for which this is the same. */
export const supplyId = ({ surface, supply }: Supplied): string =>
  [surface.board.type, supply.width, ...supply.lengths].join();
