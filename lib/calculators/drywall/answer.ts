import type Fraction from 'fraction.js';

import type { Row } from '@/lib/calculation/calculation';
import type { Answer } from '@/lib/calculation/definition';
import { formatArea } from '@/lib/calculation/wall-area';
import { exact, roundUp, sum } from '@/lib/measure/exact';
import { formatAmount, formatCount, formatMeasured } from '@/lib/measure/format';
import { floorAreaOf, perimeterOf, totalArea } from '@/lib/room/areas';
import { ceilingNotes } from '@/lib/room/ceiling-notes';

import { BOARD_TYPES, boardName, sheetArea } from './boards';
import { codeNotes } from './code-notes';
import { boardOf, coveringsOf } from './coverings';
import type { RoomInput } from './fields';
import { boardBought, boardMaterial, isSameBoard, SHEET, totalSheets, type BoardLine } from './order';
import { patchCount } from './patches';
import { isOrderedByPlan } from './planning';
import { boardWeight, finishNote, suppliesFor } from './supplies';
import { areaHung, type Takeoff } from './takeoff';
import { wideBoardSavesSeam } from './wide-board';

/** The section that lists an order of several boards, which the screen shows right under the gold number. */
export const BOARD_SECTION = 'Board';

const DEDUCTED = {
  all: 'Less openings',
  large: 'Less openings over 32 sq ft',
  none: 'Openings, not deducted',
};

const isByFormula = (room: RoomInput) => room.mode !== 'tally' && !isOrderedByPlan(room);

/** Whether the order is just one board for the walls and another for the ceiling. */
function isWallsAndCeiling(room: RoomInput, { parts }: Takeoff, lines: BoardLine[]): boolean {
  const { walls, ceiling } = coveringsOf(room);
  return (
    isByFormula(room) &&
    lines.length === 2 &&
    parts.every(({ covering, kind }) =>
      isSameBoard(boardOf(covering), boardOf(kind === 'wall' ? walls : ceiling)),
    )
  );
}

/** The area, and what it takes in, so that no one orders for a ceiling that was left out. */
function scopeOf({ cutHeight, patches }: RoomInput, areas: Takeoff): { area: string; limits: string } {
  const patched = patches.length > 0 && patchCount(patches);
  const area = formatArea(areas.net) + (areaHung(areas).gt(areas.net) ? ' and a second layer' : '');
  if (patched && areas.walls.add(areas.ceiling).equals(0)) return { area: `${patched}, ${area}`, limits: '' };
  const limits = [
    areas.ceiling.equals(0) && 'walls only',
    cutHeight && `up to a ${formatMeasured(cutHeight)} flood cut`,
    patched && `counting ${patched}`,
  ];
  return { area, limits: limits.map((limit) => (limit ? `, ${limit}` : '')).join('') };
}

function sentenceFor(room: RoomInput, areas: Takeoff, lines: BoardLine[]): string {
  const [first] = lines;
  if (!first) return 'There is nothing left to cover.';
  const oneType = lines.every(({ board }) => board.type === first.board.type);
  const what =
    lines.length === 1 ? boardName(first.board) : oneType ? BOARD_TYPES[first.board.type].label : 'Board';
  if (room.mode === 'tally') return `${what} as tallied: ${formatArea(areas.net)}.`;

  const extra = lines.reduce((total, line) => total + line.extra, 0);
  const extras = formatCount(extra, 'extra sheet');
  const { area, limits } = scopeOf(room, areas);
  if (isOrderedByPlan(room))
    return `${what} for ${area}${limits}, just as the plan hangs it${extra ? `, and ${extras}` : ''}.`;
  const allowance = `with ${room.waste}% waste${extra ? ` and ${extras}` : ''}.`;
  if (!isWallsAndCeiling(room, areas, lines)) return `${what} for ${area}${limits}, ${allowance}`;
  const boards = lines.map(
    ({ board, sheets }, at) =>
      `${formatCount(sheets, 'sheet')} of ${boardName(board)} for the ${at ? 'ceiling' : 'walls'}`,
  );
  return `${boards.join(' and ')}${limits}, ${allowance}`;
}

const areaRows = (rows: [label: string, area: Fraction][]): Row[] =>
  rows.filter(([, area]) => area.gt(0)).map(([label, area]) => ({ label, value: formatArea(area) }));

function theMath(room: RoomInput, areas: Takeoff, lines: BoardLine[]): Row[] {
  const hung = areaHung(areas);
  const measured = areaRows([
    [room.cutHeight ? 'Walls, below the cut' : 'Walls', areas.walls],
    ['Ceiling', areas.ceiling],
    [DEDUCTED[room.deduct], room.deduct === 'none' ? areas.openings : areas.deducted],
    ['Returns', totalArea(areas.parts.filter(({ returns }) => returns))],
    ['Patches', totalArea(areas.parts.filter(({ patch }) => patch))],
    ['Second layer', hung.sub(areas.net)],
  ]);
  if (isOrderedByPlan(room))
    return [
      ...measured,
      ...areaRows([
        ['Board hung', hung],
        ['Board bought', exact(boardBought(lines))],
      ]),
    ];
  const waste = hung.mul(room.waste).div(100);
  const allowed = sum(lines.map(({ board, needed }) => needed.mul(sheetArea(board.size))));
  return [
    ...measured,
    ...areaRows([
      [`Waste, ${room.waste}%`, waste],
      ['Offcuts from patches', allowed.sub(hung).sub(waste)],
    ]),
    ...lines.map(({ board, needed, extra }) => {
      const each = sheetArea(board.size);
      // Rounded up, so that a hair over 11 sheets never reads as 11 beside an order for 12.
      const sheets = formatAmount(needed.ceil(2));
      return {
        label: lines.length > 1 ? boardName(board) : 'Sheets',
        value: `${formatAmount(needed.mul(each))} ÷ ${each} = ${sheets}${extra ? `, plus ${extra}` : ''}`,
      };
    }),
  ];
}

function roomRows(room: RoomInput): Row[] {
  const [perimeter, floor] = [perimeterOf(room), floorAreaOf(room)];
  return [
    ...(perimeter ? [{ label: 'Perimeter', value: formatMeasured(perimeter) }] : []),
    ...areaRows(floor ? [['Floor area', floor]] : []),
  ];
}

export function answerFor(room: RoomInput, areas: Takeoff, lines: BoardLine[]): Answer {
  const sheets = totalSheets(lines);
  const supplies = suppliesFor(room, areas);
  const { notes, warnings } = codeNotes(room, areas);
  const ceiling = ceilingNotes(room);
  if (wideBoardSavesSeam(room)) notes.push('54" board would save a seam along these walls.');
  const listsBoards = lines.length > 1 && !isWallsAndCeiling(room, areas, lines);
  const boards = lines.map((line) => ({
    label: boardName(line.board),
    value: formatCount(line.sheets, 'sheet'),
  }));
  const weight = {
    label: 'Weight of the board',
    value: `${formatAmount(roundUp(boardWeight(room, lines)))} lb`,
  };
  const measured = room.mode !== 'tally';
  return {
    gold: {
      label: 'Order',
      text: formatAmount(sheets),
      quantity: sheets,
      unit: sheets === 1 ? SHEET.one : SHEET.many,
    },
    sentence: sentenceFor(room, areas, lines),
    figures: measured
      ? [
          { label: 'Gross sq ft', value: formatAmount(areas.net.add(areas.deducted), 1) },
          { label: 'Openings', value: formatAmount(areas.deducted, 1) },
          { label: 'Net sq ft', value: formatAmount(areas.net, 1) },
        ]
      : [],
    sections: [
      { title: BOARD_SECTION, rows: listsBoards ? boards : [] },
      {
        title: 'On the truck',
        rows: [...(listsBoards ? [] : boards), ...supplies.map(({ row }) => row), weight],
      },
      { title: 'The room', rows: roomRows(room) },
      { title: 'The math', rows: measured ? theMath(room, areas, lines) : [] },
    ].filter(({ rows }) => rows.length),
    notes: [...ceiling.notes, ...notes, ...finishNote(room)],
    warnings: [...ceiling.warnings, ...warnings],
    materials: [
      ...lines.map(({ board, needed, extra }) => boardMaterial(board, needed.add(extra))),
      ...supplies.map(({ material }) => material),
    ],
  };
}
