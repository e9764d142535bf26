import { refuse, type Refusal } from '@/lib/calculation/definition';
import { distance, offLine, triangulate } from '@/lib/drawing/geometry';
import type { Point } from '@/lib/drawing/scene';
import { fromFloat, hypotenuse } from '@/lib/measure/exact';

import type { RightAngleInput } from '../fields';
import { triangleFault, type NamedLength } from '../judging';
import type { Ruler } from '../ruler';
import { findTriples, type Triple, type Triples } from '../square/triples';

/** A finished room, worked from wall AB, which runs from (0, 0) along x. Lengths are in inches. */
export type FixedWalls = {
  mode: 'walls';
  ruler: Ruler;
  input: Pick<RightAngleInput, 'a' | 'b' | 'dc' | 'bc' | 'ac' | 'bd'>;
  corners: Record<'A' | 'B' | 'C' | 'D', Point>;
  /** Of a square room with sides AB and AD. */
  diagonal: number;
  /** Where two square chalk lines meet the walls: from A on AD and B on BC, then from A on AB and D on DC. */
  marks: Record<'AD' | 'BC' | 'AB' | 'DC', number>;
  /** The largest 3-4-5 that fits where the lines cross. */
  triple: { size: Triple; fourOn: Triples['fourOn'] } | null;
};

// Past about 25° out of square, a line through the middle of one wall can miss the wall opposite.
const MOST_LEAN = 0.42;

/** Whole feet are the easiest to mark, where the room is large enough for them to fall near its middle. */
const roundMark = (inches: number) =>
  inches >= 24 ? Math.round(inches / 12) * 12 : Math.ceil(inches / 3) * 3;

export function solveWalls(input: RightAngleInput, ruler: Ruler): FixedWalls | Refusal {
  const { a, b, dc, bc, ac } = input;
  const pairs: [NamedLength, NamedLength][] = [
    [
      ['AB', a],
      ['BC', bc],
    ],
    [
      ['AD', b],
      ['DC', dc],
    ],
  ];
  const fault = triangleFault(ruler, ['AC', ac], pairs);
  if (fault) return refuse('ac', fault);

  const [A, B] = [
    { x: 0, y: 0 },
    { x: a.valueOf(), y: 0 },
  ];
  const C = triangulate(a.valueOf(), ac.valueOf(), bc.valueOf());
  const offAC = triangulate(ac.valueOf(), b.valueOf(), dc.valueOf());
  const D = offLine(A, C, offAC.x, offAC.y);

  const [left, right, depth] = [Math.max(0, D.x), Math.min(B.x, C.x), Math.min(C.y, D.y)];
  const [x, y] = [roundMark((left + right) / 2), roundMark(depth / 2)];
  const leans = [D.x / b.valueOf(), (C.x - B.x) / bc.valueOf(), (C.y - D.y) / dc.valueOf()];
  if (leans.some((lean) => Math.abs(lean) > MOST_LEAN) || x <= left || x >= right || y >= depth) {
    const near = ruler.read(hypotenuse(a, bc));
    return refuse(
      'ac',
      `These walls are too far from square for two chalk lines. Check each side, and the diagonal AC, which should be near ${near}`,
    );
  }
  const marks = {
    AD: (y * distance(A, D)) / D.y,
    BC: (y * distance(B, C)) / C.y,
    AB: x,
    DC: ((x - D.x) * distance(D, C)) / (C.x - D.x),
  };
  const [along, across] = [fromFloat(x - left), fromFloat(y)];
  const { largest, fourOn } = findTriples(along, across, hypotenuse(along, across), null);
  return {
    mode: 'walls',
    ruler,
    input,
    corners: { A, B, C, D },
    diagonal: hypotenuse(a, b).valueOf(),
    marks,
    triple: largest && { size: largest, fourOn },
  };
}
