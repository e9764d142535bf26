import type { JobFacts, Labor, LaborRate } from '@/lib/calculation/job-facts';
import { groupBy, total } from '@/lib/lists';
import { exact, roundUp, sum } from '@/lib/measure/exact';
import { onceEach } from '@/lib/once-each';
import { totalArea } from '@/lib/room/areas';
import { ceilingsOf } from '@/lib/room/ceilings';
import { topOf, wallsOf } from '@/lib/room/walls';

import { beadFor } from './bead';
import { coveredSurfaces } from './coverings';
import type { RoomInput } from './fields';
import { boardFromId } from './order';
import { FINISH_COMPOUND } from './supplies';
import { measureRoom } from './takeoff';

/** In inches. From here up, the top course is out of reach from a bench or stilts. */
export const HIGH_WORK = 120;

export const HANGING: LaborRate = { name: 'hanging', label: 'Hanging', unit: 'sq ft', stage: 'hung' };
export const FINISHING: LaborRate = {
  name: 'finishing',
  label: 'Finishing, level 4',
  unit: 'sq ft',
  stage: 'finished',
};
const HIGH: LaborRate = { name: 'high work', label: "High work, 10' and up", unit: 'sq ft', premium: true };

const finishingAt = (level: RoomInput['finish']): LaborRate =>
  level === '4'
    ? FINISHING
    : {
        name: `finishing level ${level}`,
        label: `Finishing, level ${level}`,
        unit: 'sq ft',
        stage: 'finished',
        estimate: { from: FINISHING, percent: FINISH_COMPOUND[level] },
      };

/** In inches, the highest point that takes board. It is 0 where only an area is known. */
export const highestBoard = onceEach((room: RoomInput): number => {
  if (room.mode === 'tally' || room.mode === 'area') return 0;
  const covered = coveredSurfaces(room).filter(({ patch, returns }) => !patch && !returns);
  const hasLid = covered.some(
    ({ kind, extra, area }) => kind !== 'wall' && extra === undefined && area.gt(0),
  );
  if (room.mode === 'perimeter')
    return Math.min(room.height.valueOf(), (!hasLid && room.cutHeight?.valueOf()) || Infinity);
  if (!hasLid)
    return Math.max(0, ...covered.flatMap(({ kind, face }) => (kind === 'wall' && face ? topOf(face) : [])));
  // A ceiling is as high as the walls under it, whether or not those take board.
  const ceilings = ceilingsOf(room);
  const walls = wallsOf(room, ceilings);
  const plate = walls.length ? Math.max(...walls.map(({ left }) => left.valueOf())) : room.height.valueOf();
  return Math.max(plate, ...walls.map(topOf), ...ceilings.vaults.map(({ rise }) => plate + rise.valueOf()));
});

/** For each type of board, the square feet that show, and those that are hung with the second layers. */
const areasByType = onceEach(
  (room: RoomInput) =>
    new Map(
      [...groupBy(measureRoom(room).parts, ({ covering }) => covering.type)].map(([type, parts]) => [
        type,
        { face: totalArea(parts), hung: sum(parts.map(({ area, covering }) => area.mul(covering.layers))) },
      ]),
    ),
);

type Sheets = Parameters<JobFacts<RoomInput>['labor']>[1];

/** The whole sheets of the face layer. Backer is tiled, and not finished. */
const faceSheets = (room: RoomInput, all: Sheets): Sheets =>
  all.flatMap(({ board, sheets }) => {
    const type = boardFromId(board.id)?.type;
    if (!type || type === 'backer') return [];
    const areas = [room.layers, room.ceilingLayers].includes('2') ? areasByType(room).get(type) : undefined;
    return { board, sheets: areas?.hung.gt(0) ? roundUp(areas.face.div(areas.hung).mul(sheets)) : sheets };
  });

const paidOn = (rate: LaborRate, counts: Sheets): Labor => ({
  rate,
  quantity: exact(total(counts, ({ board, sheets }) => sheets * board.squareFeet)),
  sheets: total(counts, ({ sheets }) => sheets),
});

/** Crews are paid on the board that goes into a room, offcuts and all. */
export const laborIn = (room: RoomInput, sheets: Sheets): Labor[] => [
  paidOn(HANGING, sheets),
  ...(room.finish === '0' ? [] : [paidOn(finishingAt(room.finish), faceSheets(room, sheets))]),
  ...(highestBoard(room) >= HIGH_WORK ? [paidOn(HIGH, sheets)] : []),
];

export function measuresOf(room: RoomInput): Record<string, number> {
  const areas = [...areasByType(room)];
  return {
    ...Object.fromEntries(areas.map(([type, { hung }]) => [`board:${type}`, hung.valueOf()])),
    face: total(areas, ([, { face }]) => face.valueOf()),
    level: Number(room.finish),
    high: Number(highestBoard(room) >= HIGH_WORK),
    bead: beadFor(room).sticks,
  };
}
