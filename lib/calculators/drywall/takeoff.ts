import type Fraction from 'fraction.js';

import { roundUp, squareFeet, sum, withWaste, ZERO } from '@/lib/measure/exact';

import { grossArea, type GrossArea } from '../wall-area';
import { boardId, sheetArea, type Board } from './boards';
import type { Job } from './fields';
import { ceilingArea, ceilingOf, faceArea, wallsOf } from './room';

/** In square feet: a 4×8 sheet. */
const LARGE_OPENING = 32;

/** All in square feet, for one layer. Extra areas count as wall or ceiling. */
export type Areas = {
  walls: Fraction;
  ceiling: Fraction;
  openings: Fraction;
  deducted: Fraction;
  net: Fraction;
};

const extraArea = ({ by, area, length, width }: Job['extras'][number]): Fraction =>
  by === 'size' ? squareFeet(length, width) : area;

const extrasOf = (job: Job, overhead: boolean): Fraction =>
  sum(job.extras.filter((extra) => extra.overhead === overhead).map(extraArea));

/** What is known only by its area, so that no drawing shows it. */
export const shapelessAreas = (job: Job): GrossArea => ({
  walls: extrasOf(job, false).add(job.mode === 'area' ? job.wallArea : ZERO),
  ceiling: extrasOf(job, true).add(job.ceilingArea ?? ZERO),
});

export function measureJob(job: Job): Areas {
  const shaped = wallsOf(job);
  const overhead = ceilingOf(job);
  const shapeless = shapelessAreas(job);
  const measured =
    job.mode === 'perimeter'
      ? grossArea(job.mode, job).walls
      : sum(shaped.map((wall) => faceArea(wall).mul(wall.faces)));
  const walls = shapeless.walls.add(measured);
  const ceiling = shapeless.ceiling.add(overhead ? ceilingArea(overhead) : ZERO);

  const holes = [
    { area: job.doorArea, count: job.doors },
    { area: job.windowArea, count: job.windows },
    ...job.openings.map(({ width, height, wall }) => ({
      area: squareFeet(width, height),
      count: shaped[wall - 1]?.faces ?? 1,
    })),
  ];
  const total = (some: typeof holes) => sum(some.map(({ area, count }) => area.mul(count)));
  const deducted = total(
    holes.filter(({ area }) => job.deduct === 'all' || (job.deduct === 'large' && area.gt(LARGE_OPENING))),
  );
  return { walls, ceiling, openings: total(holes), deducted, net: walls.add(ceiling).sub(deducted) };
}

/** What goes on the walls, or on the ceiling. */
export type Covering = { board: Board; layers: number; spacing: Job['framing'] };

const orAsWalls = <Value>(choice: Value | 'same', walls: Value): Value =>
  choice === 'same' ? walls : choice;

export function coveringsOf(job: Job): { walls: Covering; ceiling: Covering } {
  return {
    walls: { board: { size: job.sheet, type: job.board }, layers: Number(job.layers), spacing: job.framing },
    ceiling: {
      board: { size: orAsWalls(job.ceilingSheet, job.sheet), type: orAsWalls(job.ceilingBoard, job.board) },
      layers: Number(orAsWalls(job.ceilingLayers, job.layers)),
      spacing: orAsWalls(job.ceilingFraming, job.framing),
    },
  };
}

export type BoardLine = {
  board: Board;
  /** Set when walls and ceiling take different boards. */
  place: 'walls' | 'ceiling' | null;
  /** Net square feet, times layers. */
  area: Fraction;
  extra: number;
  /** Sheets with waste and extras, not rounded. */
  amount: Fraction;
  sheets: number;
};

/** One line for each different board, rounded up on its own. */
export function orderBoard(job: Job, areas: Areas): BoardLine[] {
  const { walls, ceiling } = coveringsOf(job);
  const onWalls = areas.walls.sub(areas.deducted).mul(walls.layers);
  const onCeiling = areas.ceiling.mul(ceiling.layers);
  const line = (board: Board, place: BoardLine['place'], area: Fraction, extra: number): BoardLine => {
    const amount = withWaste(area, job.waste).div(sheetArea(board.size)).add(extra);
    return { board, place, area, extra, amount, sheets: roundUp(amount) };
  };
  return boardId(walls.board) === boardId(ceiling.board)
    ? [line(walls.board, null, onWalls.add(onCeiling), job.extraSheets + job.extraCeilingSheets)]
    : [
        line(walls.board, 'walls', onWalls, job.extraSheets),
        line(ceiling.board, 'ceiling', onCeiling, job.extraCeilingSheets),
      ];
}

export const totalSheets = (lines: readonly { sheets: number }[]): number =>
  lines.reduce((total, { sheets }) => total + sheets, 0);
