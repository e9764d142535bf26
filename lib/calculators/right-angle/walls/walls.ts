import { refuse, type Refusal } from '@/lib/calculation/definition';
import { distance, offLine, triangulate } from '@/lib/drawing/geometry';
import type { Point } from '@/lib/drawing/scene';
import { fromFloat, hypotenuse } from '@/lib/measure/exact';

import type { RightAngleInput } from '../fields';
import { readsTrue, triangleFault, type NamedLength } from '../judging';
import type { Ruler } from '../ruler';
import { layTile, type TileRun } from './tile';
import { findTriples, type Triple, type Triples } from '../square/triples';

/** A finished room, worked from wall AB, which runs from (0, 0) along x. Lengths are in inches. */
export type FixedWalls = {
  mode: 'walls';
  ruler: Ruler;
  input: Pick<RightAngleInput, 'a' | 'b' | 'dc' | 'bc' | 'ac' | 'bd' | 'joint'>;
  corners: Record<'A' | 'B' | 'C' | 'D', Point>;
  /** Of a square room with sides AB and AD. */
  diagonal: number;
  /** Where two square chalk lines meet the walls: from A on AD and B on BC, then from A on AB and D on DC. */
  marks: Record<'AD' | 'BC' | 'AB' | 'DC', number>;
  tile: { alongAB: TileRun; alongAD: TileRun } | null;
  /** The largest 3-4-5 that fits where the lines cross. */
  triple: { size: Triple; fourOn: Triples['fourOn'] } | null;
};

// Past about 25° out of square, a line through the middle of one wall can miss the wall opposite.
const MOST_LEAN = 0.42;

/** Whole feet are the easiest to mark, where the room is large enough for them to fall near its middle. */
const roundMark = (inches: number) =>
  inches >= 24 ? Math.round(inches / 12) * 12 : Math.ceil(inches / 3) * 3;

/** With `trustsTheMark`, a diagonal that is true as near as the tape shows is taken to be exactly true. */
export function solveWalls(
  input: RightAngleInput,
  ruler: Ruler,
  trustsTheMark: boolean,
): FixedWalls | Refusal {
  const { a, b, dc, bc, tileLength, tileWidth } = input;
  const ac = trustsTheMark && readsTrue(ruler, hypotenuse(a, bc), input.ac) ? hypotenuse(a, bc) : input.ac;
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
  const [along, across] = [tileLength ?? tileWidth, tileWidth ?? tileLength];
  const joint = input.joint?.valueOf() ?? 0;
  const alongAB = along && layTile([A.x, D.x], [B.x, C.x], along.valueOf(), joint);
  const alongAD = across && layTile([A.y, B.y], [D.y, C.y], across.valueOf(), joint);
  if (along && !(alongAB && alongAD))
    return refuse(
      tileLength && (!alongAB || !tileWidth) ? 'tileLength' : 'tileWidth',
      'One tile would span the room. Check its size',
    );
  const [x, y] = [alongAB?.line ?? roundMark((left + right) / 2), alongAD?.line ?? roundMark(depth / 2)];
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
  const legs = [fromFloat(x - left), fromFloat(y)] as const;
  const { largest, fourOn } = findTriples(...legs, hypotenuse(...legs), null);
  return {
    mode: 'walls',
    ruler,
    input,
    corners: { A, B, C, D },
    diagonal: hypotenuse(a, b).valueOf(),
    marks,
    tile: alongAB && alongAD && { alongAB, alongAD },
    triple: largest && { size: largest, fourOn },
  };
}
