import type { Run } from './runs';
import { INCH } from './surfaces';

/** Only in one size is an offcut worth one more joint, and not in stood-up sheets, where a joint takes blocking. */
export const mayStartFromOffcut = ({ surface }: Run): boolean =>
  surface.board.sizes.length === 1 && !surface.standUp;

/**
 * The ends that are left over from sheets of one size, shortest first. `shortLoss` is how much less a short end is
 * worth than its length: no one figure suits every room, so the search tries a few.
 */
export type Offcuts = { ends: readonly number[]; sheet: number; shortLoss: number };

// Keeps the cost of a large room in step with its size.
const MAX_ENDS = 12;
const SCRAP = 12 * INCH;

const worthOf = ({ sheet, shortLoss }: Offcuts, length: number) =>
  length < SCRAP ? 0 : (0.95 * (1 - shortLoss * (1 - length / sheet)) * length) / sheet;

function shortestFor({ ends, sheet }: Offcuts, length: number): number {
  for (let at = 0; at < ends.length; at++) if ((ends[at] ?? 0) >= length) return ends[at] ?? 0;
  return sheet;
}

/** What a piece uses up, in sheets, when it is cut from the shortest end that holds it. */
export function boardUsed(offcuts: Offcuts, length: number): number {
  const from = shortestFor(offcuts, length);
  return (from === offcuts.sheet ? 1 : worthOf(offcuts, from)) - worthOf(offcuts, from - length);
}

export function afterCutting(offcuts: Offcuts, length: number): Offcuts {
  const from = shortestFor(offcuts, length);
  const taken = offcuts.ends.indexOf(from);
  const ends = [...offcuts.ends.filter((_, at) => at !== taken), from - length].filter((end) => end >= SCRAP);
  return { ...offcuts, ends: ends.sort((a, b) => a - b).slice(-MAX_ENDS) };
}
