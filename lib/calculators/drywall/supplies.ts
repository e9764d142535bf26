import type Fraction from 'fraction.js';

import type { MaterialLine, Row } from '@/lib/calculation/calculation';
import { exact, roundUp, sum, toRatio, ZERO } from '@/lib/measure/exact';
import { formatAmount, formatCount } from '@/lib/measure/format';

import { FLOOR_GAP, sheetArea } from './boards';
import type { RoomInput } from './fields';
import { wallsOf } from './room';
import { coveringsOf, type Areas, type BoardLine } from './takeoff';

export type Supply = { row: Row; material: MaterialLine };

/** Shortest first. Each reaches 5/8" into the framing through the layers that it is chosen for. */
const SCREWS = [
  { id: '1-1/4', length: '1 1/4"', perPound: 'shortScrews' },
  { id: '1-5/8', length: '1 5/8"', perPound: 'longScrews' },
  { id: '2', length: '2"', perPound: 'longestScrews' },
] as const;

const COMPOUND_GALLONS = { pail: '4.5', carton: '3.5' } as const;

const unitOf = (one: string) => ({ one, many: `${one}s` });

function screws(room: RoomInput, areas: Areas): Supply[] {
  const { walls, ceiling } = coveringsOf(room);
  const overhead = room.use === 'garageUnder' ? 'garage' : 'ceiling';
  const fastened = [
    { ...walls, area: areas.walls.sub(areas.deducted), rate: room[`wallScrews${walls.spacing}`] },
    { ...ceiling, area: areas.ceiling, rate: room[`${overhead}Screws${ceiling.spacing}`] },
  ];
  return SCREWS.map(({ id, length, perPound }, size) => {
    const count = sum(
      fastened.map(({ board, layers, area, rate }) => {
        // Thicker board takes the next size up, and so does a second layer.
        const layer = size - (board.type === 'typeX' ? 1 : 0);
        return layer >= 0 && layer < layers ? area.mul(rate).div(sheetArea('4x8')) : ZERO;
      }),
    );
    const pounds = count.div(room[perPound]);
    return {
      row: {
        label: `Screws, ${length}`,
        value: `${formatAmount(roundUp(pounds))} lb (${formatCount(roundUp(count), 'screw')})`,
      },
      material: {
        id: `drywall-screws:${id}`,
        name: `${length} drywall screws`,
        unit: { one: 'lb', many: 'lb' },
        amount: toRatio(pounds),
        pooling: 'bulk',
      },
    };
  });
}

/** Something used by the thousand square feet, and sold in packs. */
function packed(
  id: string,
  label: string,
  used: Fraction,
  holds: string,
  unit: string,
  pack: string,
): Supply {
  const packs = used.div(holds);
  const needed = formatAmount(used.ceil(unit === 'gal' ? 1 : 0));
  return {
    row: {
      label: `${label}, ${holds} ${unit}`,
      value: `${formatCount(roundUp(packs), pack)} (${needed} ${unit})`,
    },
    material: {
      id: `${id}:${holds}`,
      name: `${label}, ${holds} ${unit}`,
      unit: unitOf(pack),
      amount: toRatio(packs),
      pooling: 'bulk',
      holds: { amount: toRatio(exact(holds)), unit },
    },
  };
}

function cornerBead(room: RoomInput): Supply {
  const ends = wallsOf(room).flatMap(({ left, right }) => [left.valueOf(), right.valueOf()]);
  const height = (ends.length ? Math.max(...ends) : room.height.valueOf()) - FLOOR_GAP;
  const feet = height <= 96 ? 8 : 10;
  const sticks = room.corners * Math.max(1, Math.ceil(height / (feet * 12)));
  const name = `Corner bead, ${feet}'`;
  return {
    row: { label: name, value: formatCount(sticks, 'stick') },
    material: {
      id: `corner-bead:${feet}`,
      name,
      unit: unitOf('stick'),
      amount: String(sticks),
      pooling: 'counted',
    },
  };
}

/** What else goes on the truck. Only the face layer is taped, and offcuts take nothing. */
export function suppliesFor(room: RoomInput, areas: Areas): Supply[] {
  const thousands = areas.net.div(1000);
  const { tapeRate, tapeRoll, compoundRate, compoundPack } = room;
  const gallons = COMPOUND_GALLONS[compoundPack];
  return [
    ...screws(room, areas),
    packed('joint-tape', 'Joint tape', thousands.mul(tapeRate), tapeRoll, 'ft', 'roll'),
    packed('joint-compound', 'Joint compound', thousands.mul(compoundRate), gallons, 'gal', compoundPack),
    cornerBead(room),
  ].filter(({ material }) => material.amount !== '0');
}

/** In pounds. */
export const boardWeight = (room: RoomInput, lines: readonly BoardLine[]): Fraction =>
  sum(lines.map(({ board, sheets }) => room[`${board.type}Weight`].mul(sheets * sheetArea(board.size))));
