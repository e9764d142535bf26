import type Fraction from 'fraction.js';

import { exact, sum, ZERO } from '@/lib/measure/exact';
import { onceEach } from '@/lib/once-each';
import { areasOf, totalArea, type Areas } from '@/lib/room/areas';

import { sheetArea } from './boards';
import { coveredSurfaces, type CoveredSurface } from './coverings';
import type { RoomInput } from './fields';
import { countedBelowCut } from './flood-cut';

/** In square feet: a 4×8 sheet. */
const LARGE_OPENING = 32;

export type CoveredArea = Pick<CoveredSurface, 'covering' | 'kind' | 'area' | 'patch' | 'returns' | 'joints'>;

/** The areas that take board, for one layer. Patches and returns are in `net` and `parts`, but not in `walls`. */
export type Takeoff = Areas<CoveredArea>;

/** With its second layers. */
export const areaHung = ({ parts }: Takeoff): Fraction =>
  sum(parts.map(({ area, covering }) => area.mul(covering.layers)));

function measureTally({ tally, framing }: RoomInput): Takeoff {
  const parts = tally.map(({ board: type, sheet, count }): CoveredArea => ({
    covering: { type, sizes: [sheet], layers: 1, spacing: framing },
    kind: type === 'ceiling' ? 'ceiling' : 'wall',
    area: exact(count * sheetArea(sheet)),
  }));
  const [net, ceiling] = [totalArea(parts), totalArea(parts.filter(({ kind }) => kind !== 'wall'))];
  return { walls: net.sub(ceiling), ceiling, openings: ZERO, deducted: ZERO, net, parts };
}

export const measureRoom = onceEach((room: RoomInput): Takeoff => {
  if (room.mode === 'tally') return measureTally(room);
  const isDeducted = (area: Fraction) =>
    room.deduct === 'all' || (room.deduct === 'large' && area.gt(LARGE_OPENING));
  const covered = coveredSurfaces(room);
  const added = covered.filter(({ patch, returns }) => patch || returns);
  const areas = areasOf(
    { ...room, ...countedBelowCut(room) },
    covered.filter((surface) => !added.includes(surface)),
    isDeducted,
    ({ covering }) => covering.type === room.board,
  );
  return { ...areas, net: areas.net.add(totalArea(added)), parts: [...areas.parts, ...added] };
});
