import type { MaterialLine, Row } from '@/lib/calculation/calculation';
import { defineCalculator } from '@/lib/calculation/definition';
import { formatArea, refuseOpenings, ROOM_LABELS } from '@/lib/calculation/wall-area';
import type { Form } from '@/lib/forms/fields';
import { roundUp, sum, toRatio } from '@/lib/measure/exact';
import { formatAmount, formatCount } from '@/lib/measure/format';

import { boardId, boardName, sheetArea } from './boards';
import { checkRoom } from './check-room';
import { codeNotes } from './code-notes';
import { usualHeight } from './edits';
import { DRYWALL_FIELDS, type RoomInput } from './fields';
import { planDrawings } from './plan/scenes';
import { PRESETS } from './presets';
import { boardWeight, suppliesFor } from './supplies';
import { planRoom } from './surfaces';
import { measureRoom, orderBoard, totalSheets, type Areas, type BoardLine } from './takeoff';
import { wideBoardSavesSeam } from './wide-board';

const SHEET = { one: 'sheet', many: 'sheets' };

const DEDUCTED = {
  all: 'Less openings',
  large: 'Less openings over 32 sq ft',
  none: 'Openings, not deducted',
};

function sentenceFor(room: RoomInput, areas: Areas, lines: BoardLine[]): string {
  const extra = lines.reduce((total, line) => total + line.extra, 0);
  const allowance = `${room.waste}% waste${extra ? ` and ${formatCount(extra, 'extra sheet')}` : ''}`;
  const [first] = lines;
  if (!first) return 'There is nothing left to cover.';
  if (!first.place) {
    const layers = first.area.gt(areas.net) ? ' and a second layer' : '';
    return `${boardName(first.board)} for ${formatArea(areas.net)}${layers}, with ${allowance}.`;
  }
  const boards = lines.map(
    ({ board, place, sheets }) => `${formatCount(sheets, 'sheet')} of ${boardName(board)} for the ${place}`,
  );
  return `${boards.join(' and ')}, with ${allowance}.`;
}

function working(room: RoomInput, areas: Areas, lines: BoardLine[]): Row[] {
  const hung = sum(lines.map(({ area }) => area));
  const rows = [
    { label: 'Walls', area: areas.walls },
    { label: 'Ceiling', area: areas.ceiling },
    { label: DEDUCTED[room.deduct], area: room.deduct === 'none' ? areas.openings : areas.deducted },
    { label: 'Second layer', area: hung.sub(areas.net) },
    { label: `Waste, ${room.waste}%`, area: hung.mul(room.waste).div(100) },
  ];
  return [
    ...rows.filter(({ area }) => area.gt(0)).map(({ label, area }) => ({ label, value: formatArea(area) })),
    ...lines.map(({ board, place, amount, extra }) => {
      const each = sheetArea(board.size);
      const needed = amount.sub(extra);
      // Rounded up, so that a hair over 11 sheets never reads as 11 beside an order for 12.
      const sheets = formatAmount(needed.ceil(2));
      return {
        label: place ? `Sheets for the ${place}` : 'Sheets',
        value: `${formatAmount(needed.mul(each))} ÷ ${each} = ${sheets}${extra ? `, plus ${extra}` : ''}`,
      };
    }),
  ];
}

const boardMaterial = ({ board, amount }: BoardLine): MaterialLine => ({
  id: boardId(board),
  name: `Drywall, ${boardName(board)}`,
  unit: SHEET,
  amount: toRatio(amount),
  pooling: 'counted',
});

export const drywall = defineCalculator({
  version: 1,
  labels: ROOM_LABELS,
  fields: DRYWALL_FIELDS,
  presets: PRESETS,
  carryOver: (form): Form => (form.mode === 'walls' ? { height: usualHeight(form) } : {}),
  drawings: { plan: (room) => planDrawings(planRoom(room)) },
  compute(room) {
    const errors = checkRoom(room);
    if (errors.length) return { errors };
    const areas = measureRoom(room);
    const culprit = room.doors ? 'doors' : room.windows ? 'windows' : 'openings';
    const refusal = refuseOpenings(areas.walls, areas.openings, culprit);
    if (refusal) return refusal;

    const lines = orderBoard(room, areas).filter(({ sheets }) => sheets > 0);
    const sheets = totalSheets(lines);
    const supplies = suppliesFor(room, areas);
    const { notes, warnings } = codeNotes(room, areas);
    if (wideBoardSavesSeam(room)) notes.push('54" board would save a seam along these walls.');
    const truck = [
      ...lines.map((line) => ({ label: boardName(line.board), value: formatCount(line.sheets, 'sheet') })),
      ...supplies.map(({ row }) => row),
      { label: 'Weight of the board', value: `${formatAmount(roundUp(boardWeight(room, lines)))} lb` },
    ];
    return {
      gold: {
        label: 'Order',
        text: formatAmount(sheets),
        quantity: sheets,
        unit: sheets === 1 ? SHEET.one : SHEET.many,
      },
      sentence: sentenceFor(room, areas, lines),
      figures: [
        { label: 'Gross sq ft', value: formatAmount(areas.walls.add(areas.ceiling), 1) },
        { label: 'Openings', value: formatAmount(areas.deducted, 1) },
        { label: 'Net sq ft', value: formatAmount(areas.net, 1) },
      ],
      sections: [
        { title: 'On the truck', rows: truck },
        { title: 'The working', rows: working(room, areas, lines) },
      ],
      notes,
      warnings,
      materials: [...lines.map(boardMaterial), ...supplies.map(({ material }) => material)],
    };
  },
});
