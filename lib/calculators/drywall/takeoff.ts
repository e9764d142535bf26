import type Fraction from 'fraction.js';

import { countedOpenings } from '@/lib/calculation/wall-area';
import { exact, squareFeet, sum, ZERO } from '@/lib/measure/exact';

import { sheetArea } from './boards';
import type { Covering } from './coverings';
import type { RoomInput } from './fields';
import { panelsOf, type Panel } from './panels';

/** In square feet: a 4×8 sheet. */
const LARGE_OPENING = 32;

/** A panel with its openings taken off. */
export type CoveredArea = { covering: Covering; overhead: boolean; drawn: boolean; area: Fraction };

/** All in square feet, for one layer. Extras count as wall or ceiling. */
export type Areas = {
  walls: Fraction;
  ceiling: Fraction;
  openings: Fraction;
  deducted: Fraction;
  net: Fraction;
  parts: CoveredArea[];
};

const totalArea = (some: readonly { area: Fraction }[] = []) => sum(some.map(({ area }) => area));

const atLeastZero = (area: Fraction) => (area.lt(0) ? ZERO : area);

/** With its second layers. */
export const areaHung = ({ parts }: Areas): Fraction =>
  sum(parts.map(({ area, covering }) => area.mul(covering.layers)));

function measureTally({ tally, framing }: RoomInput): Areas {
  const parts = tally.map(({ board: type, sheet, count }): CoveredArea => ({
    covering: { type, sizes: [sheet], layers: 1, spacing: framing },
    overhead: type === 'ceiling',
    drawn: false,
    area: exact(count * sheetArea(sheet)),
  }));
  const [net, ceiling] = [totalArea(parts), totalArea(parts.filter(({ overhead }) => overhead))];
  return { walls: net.sub(ceiling), ceiling, openings: ZERO, deducted: ZERO, net, parts };
}

export function measureRoom(room: RoomInput): Areas {
  if (room.mode === 'tally') return measureTally(room);
  const panels = panelsOf(room);
  const isDeducted = (area: Fraction) =>
    room.deduct === 'all' || (room.deduct === 'large' && area.gt(LARGE_OPENING));
  const gross = ({ area, surrounds }: Panel) => atLeastZero(area.sub(totalArea(surrounds)));
  const ownDeduction = ({ openings }: Panel) =>
    totalArea(openings?.filter(({ width, height }) => isDeducted(squareFeet(width, height))));
  const counted = countedOpenings({
    ...room,
    doors: isDeducted(room.doorArea) ? room.doors : 0,
    windows: isDeducted(room.windowArea) ? room.windows : 0,
  });

  const parts = panels.map((panel) => ({
    covering: panel.covering,
    overhead: panel.kind !== 'wall',
    drawn: Boolean(panel.face),
    area: gross(panel).sub(ownDeduction(panel)),
  }));
  // Openings that have no wall, or more area than theirs, come off the room's own board first.
  const upright = parts.filter(({ overhead }) => !overhead);
  const isOwn = ({ covering }: CoveredArea) => Number(covering.type === room.board);
  let loose = counted.sub(totalArea(upright.filter(({ area }) => area.lt(0))));
  for (const part of upright.sort((a, b) => isOwn(b) - isOwn(a))) {
    const left = atLeastZero(part.area);
    const taken = left.lt(loose) ? left : loose;
    [part.area, loose] = [left.sub(taken), loose.sub(taken)];
  }

  const walls = sum(panels.filter(({ kind }) => kind === 'wall').map(gross));
  const ceiling = totalArea(panels.filter(({ kind }) => kind !== 'wall'));
  const deducted = counted.add(sum(panels.map(ownDeduction)));
  const openings = countedOpenings(room).add(sum(panels.map((panel) => totalArea(panel.openings))));
  return { walls, ceiling, openings, deducted, net: walls.add(ceiling).sub(deducted), parts };
}
