import { refuse, type Refusal } from '@/lib/calculation/definition';
import { closureFault, crossingFault } from '@/lib/outline/faults';
import { fitAngledSides, isClosed } from '@/lib/outline/fit';
import type { Side } from '@/lib/outline/outline';
import { radiusPerSide, regularSides } from '@/lib/outline/shapes';

import { MAX_STAKES, type RightAngleInput } from '../fields';
import type { Ruler } from '../ruler';
import { layOutLot, type Lot } from './lot';
import { layOutOffsets, type Offset } from './offset';
import { layOutPiers, type PierRow } from './piers';
import { outlineRules, stakeOutline, type Baseline, type Stake, type StakedOutline } from './stakes';

/** What goes where on the ground. */
export type Plot = StakedOutline & {
  ruler: Ruler;
  /** The sides that are staked. Angled ones may differ a little from those `entered`. */
  walk: readonly Side[];
  entered: readonly Side[];
  /** Of a regular shape. */
  center: Stake | null;
  lot: Lot | null;
  /** What the corners are pulled from: A and B, or the center and A. */
  baseline: Baseline;
  rows: PierRow[];
  offsets: Offset[];
  stakes: Stake[];
};

export const enteredSides = (input: RightAngleInput): readonly Side[] =>
  input.mode === 'polygon' ? regularSides(input.sideCount, input.sizeBy, input.size) : input.sides;

function closedWalk({ sides, exactSides }: RightAngleInput, ruler: Ruler): readonly Side[] | Refusal {
  if (!sides.length) return refuse('sides', 'Add the sides of the outline, starting with AB');
  const rules = outlineRules(ruler);
  const fitted = exactSides && isClosed(sides, rules.closesWithin) ? sides : fitAngledSides(sides, rules);
  const walk = isClosed(fitted, rules.closesWithin) ? fitted : sides;
  const fault = crossingFault(walk, rules) ?? closureFault(walk, rules);
  return fault ? refuse(`sides.${fault.at}.length`, fault.message) : walk;
}

function centerOf({ sides }: StakedOutline): Stake {
  const side = sides[0]?.to.x ?? 0;
  const y = side * radiusPerSide(sides.length) * Math.cos(Math.PI / sides.length);
  return { name: 'Center', kind: 'center', at: { x: side / 2, y } };
}

export function layOutPlot(input: RightAngleInput, ruler: Ruler): Plot | Refusal {
  const regular = input.mode === 'polygon';
  const entered = enteredSides(input);
  if (regular && entered[0]?.length.lt(1)) return refuse('size', 'Each side must be at least 1"');
  const walk = regular ? entered : closedWalk(input, ruler);
  if ('errors' in walk) return walk;
  const outline = stakeOutline(walk, input.house);
  const [A, B] = outline.corners;
  if (!A || !B) return refuse('sides', 'An outline needs at least 3 sides');
  const center = regular ? centerOf(outline) : null;
  const hub = input.stakeFrom === 'center' ? center : null;

  const lot = layOutLot(input, outline, ruler);
  if (lot && 'errors' in lot) return lot;
  const laid = layOutPiers(input.rows, walk, outline, hub, ruler);
  if ('errors' in laid) return laid;
  const offsets = layOutOffsets(input, outline, ruler);
  if ('errors' in offsets) return offsets;
  const count = outline.corners.length * (1 + offsets.length) + laid.piers.length;
  if (count > MAX_STAKES)
    return refuse(
      'offsets',
      `That makes ${count} stakes, and one layout takes at most ${MAX_STAKES}. Remove an offset`,
    );
  return {
    ...outline,
    ruler,
    walk,
    entered,
    center,
    lot,
    baseline: hub ? [hub, A] : [A, B],
    rows: laid.rows,
    offsets,
    stakes: [
      ...outline.corners,
      ...offsets.flatMap(({ stakes }) => stakes),
      ...laid.piers,
      ...(hub ? [hub] : []),
      ...(lot?.pins ?? []),
    ],
  };
}
