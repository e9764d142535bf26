import type Fraction from 'fraction.js';

import type { MaterialLine, Row } from '@/lib/calculation/calculation';
import { exact, larger, roundUp, sum, toRatio, ZERO } from '@/lib/measure/exact';
import { formatAmount, formatCount } from '@/lib/measure/format';
import { totalArea } from '@/lib/room/areas';

import { beadFor } from './bead';
import { isFiveEighths, isOverlay, sheetArea } from './boards';
import type { RoomInput } from './fields';
import type { BoardCount } from './order';
import type { Takeoff, CoveredArea } from './takeoff';

export type Supply = { row: Row; material: MaterialLine };

/** Shortest first. Each reaches 5/8" into the framing through the layers that it is chosen for. */
const SCREWS = [
  { id: '1-1/4', length: '1 1/4"', perPound: 'shortScrews' },
  { id: '1-5/8', length: '1 5/8"', perPound: 'longScrews' },
  { id: '2', length: '2"', perPound: 'longestScrews' },
] as const;

const COMPOUND_GALLONS = { pail: '4.5', carton: '3.5' } as const;

/** The compound for each finish level, in percent of level 4's. All but that one are estimates. */
export const FINISH_COMPOUND = { 0: 0, 1: 30, 2: 50, 3: 75, 4: 100, 5: 150 } as const;

/** Estimates for each 3×5 sheet: screws 8" apart on 16" framing, and tape for one edge and one end. */
const PER_BACKER_SHEET = { screws: 30, tapeFeet: 8 };

const BACKER_SCREWS_PER_BOX = 150;

const unitOf = (one: string) => ({ one, many: `${one}s` });

function boxes(amount: Fraction): string {
  const count = roundUp(amount);
  return `${formatAmount(count)} ${count === 1 ? 'box' : 'boxes'}`;
}

/** Counted and priced by the pound, so that rooms pool whatever their box, and rounded up to whole boxes. */
function screws(room: RoomInput, parts: CoveredArea[]): Supply[] {
  const box = room.screwBox;
  const above = room.use === 'garageUnder' ? 'garage' : 'ceiling';
  const fastened = parts.map(({ covering, kind, area }) => ({
    ...covering,
    area,
    rate: room[`${kind === 'wall' ? 'wall' : above}Screws${covering.spacing}`],
  }));
  return SCREWS.map(({ id, length, perPound }, size) => {
    const count = sum(
      fastened.map(({ type, layers, area, rate }) => {
        // Thicker board takes the next size up, and so do an overlay and a second layer.
        const layer = size - (isFiveEighths(type) || isOverlay({ type, layers }) ? 1 : 0);
        return layer >= 0 && layer < layers ? area.mul(rate).div(sheetArea('4x8')) : ZERO;
      }),
    );
    const pounds = count.div(room[perPound]);
    return {
      row: {
        label: `Screws, ${length}, ${box} lb`,
        value: `${boxes(pounds.div(box))} (${formatCount(roundUp(count), 'screw')})`,
      },
      material: {
        id: `drywall-screws:${id}`,
        name: `${length} drywall screws, in ${box} lb boxes`,
        unit: { one: 'lb', many: 'lb' },
        amount: toRatio(pounds),
        step: box,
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
  const { feet, sticks } = beadFor(room);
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

/** Backer takes its own screws and tape, and thinset in place of compound. */
function backerSupplies(parts: CoveredArea[]): Supply[] {
  const sheets = totalArea(parts).div(sheetArea('3x5'));
  const count = sheets.mul(PER_BACKER_SHEET.screws);
  const name = `Backer board screws, in boxes of ${BACKER_SCREWS_PER_BOX}`;
  return [
    {
      row: {
        label: `Backer screws, ${BACKER_SCREWS_PER_BOX} count`,
        value: `${boxes(count.div(BACKER_SCREWS_PER_BOX))} (${formatCount(roundUp(count), 'screw')})`,
      },
      material: {
        id: 'backer-screws',
        name,
        unit: unitOf('screw'),
        amount: toRatio(count),
        step: String(BACKER_SCREWS_PER_BOX),
        pooling: 'bulk',
      },
    },
    packed('backer-tape', 'Backer mesh tape', sheets.mul(PER_BACKER_SHEET.tapeFeet), '50', 'ft', 'roll'),
  ];
}

/** What else goes on the truck. Only the face layer is taped, and offcuts take nothing. */
export function suppliesFor(room: RoomInput, { parts }: Takeoff): Supply[] {
  const { tapeRate, tapeRoll, compoundRate, compoundPack, finish } = room;
  const gypsum = parts.filter(({ covering }) => covering.type !== 'backer');
  // A repair is mostly joint, so it counts as the area that takes as much tape.
  const taped = gypsum.map(({ area, joints = ZERO }) => larger(area.div(1000), joints.div(tapeRate)));
  const thousands = finish === '0' ? ZERO : sum(taped);
  const compound = thousands.mul(compoundRate).mul(FINISH_COMPOUND[finish]).div(100);
  return [
    ...screws(room, gypsum),
    packed('joint-tape', 'Joint tape', thousands.mul(tapeRate), tapeRoll, 'ft', 'roll'),
    packed('joint-compound', 'Joint compound', compound, COMPOUND_GALLONS[compoundPack], 'gal', compoundPack),
    cornerBead(room),
    ...backerSupplies(parts.filter(({ covering }) => covering.type === 'backer')),
  ].filter(({ material }) => material.amount !== '0');
}

export function finishNote({ finish }: RoomInput): string[] {
  if (finish === '4') return [];
  return [
    finish === '0'
      ? 'Level 0 takes no tape or compound.'
      : `Compound for level ${finish} is an estimate: ${FINISH_COMPOUND[finish]}% of level 4's.`,
  ];
}

/** In pounds. */
export const boardWeight = (room: RoomInput, lines: readonly BoardCount[]): Fraction =>
  sum(lines.map(({ board, sheets }) => room[`${board.type}Weight`].mul(sheets * sheetArea(board.size))));
