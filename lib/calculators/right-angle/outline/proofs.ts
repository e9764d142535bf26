import { distance, edgesOf } from '@/lib/drawing/geometry';

import type { Step } from './order';
import { SAME_SPOT, type Stake } from './stakes';

export type Line = { from: Stake; to: Stake; length: number };

/** What to tape once the corners are set. */
export type Proofs = { diagonals: Line[]; sides: Line[] };

const MOST_DIAGONALS = 3;

const lineOf = (from: Stake, to: Stake): Line => ({ from, to, length: distance(from.at, to.at) });

export const sidesOf = (loop: Stake[]): Line[] => edgesOf(loop).map(({ from, to }) => lineOf(from, to));

/** Longest first. Of equal ones, the first in the alphabet. */
export const diagonalsOf = (corners: Stake[]): Line[] =>
  corners
    .flatMap((from, at) => corners.slice(at + 2, at ? undefined : -1).map((to) => lineOf(from, to)))
    .sort((one, other) => Math.round((other.length - one.length) * 1e3));

/** The longest diagonal, or a triangle's longest side. */
export const longestLine = (corners: Stake[]): Line =>
  diagonalsOf(corners)[0] ??
  sidesOf(corners).reduce((one, other) => (other.length > one.length + SAME_SPOT ? other : one));

/** A line between two corners that runs parallel or square to AB is no diagonal, and shows no racking. */
export const lineKind = ({ from, to }: Line): 'Diagonal' | 'Across' =>
  Math.min(Math.abs(to.at.x - from.at.x), Math.abs(to.at.y - from.at.y)) <= SAME_SPOT ? 'Across' : 'Diagonal';

/** A line that set a stake would read true whatever went wrong, so the proof lies in those that did not. */
export function findProofs(corners: Stake[], steps: Step[], tape: number | null): Proofs {
  const diagonals = diagonalsOf(corners);
  const pulledFrom = new Map(steps.map(({ stake, pulls }) => [stake, pulls.map(({ from }) => from)]));
  const unused = ({ from, to }: Line) =>
    !pulledFrom.get(from)?.includes(to) && !pulledFrom.get(to)?.includes(from);
  const inReach = ({ length }: Line) => tape === null || length <= tape;
  const [longest] = diagonals;
  const apart = (line: Line) =>
    [line.from, line.to].every((end) => end !== longest?.from && end !== longest?.to);
  // The trade's own check comes first, whether or not its lines were pulled: the two great diagonals.
  const great = [longest, diagonals.find(apart)].filter((line) => line !== undefined);
  const taped = [...new Set([...great, ...diagonals.filter(unused)])].filter(inReach);
  return {
    // Sides alone prove nothing square, so the great ones stand even when no diagonal is in reach.
    diagonals: taped.length ? taped.slice(0, MOST_DIAGONALS) : great,
    // A triangle has no diagonal, and its three sides fix it.
    sides: sidesOf(corners).filter((side) => !longest || unused(side)),
  };
}
