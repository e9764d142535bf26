import { roundUp, toRatio, withWaste } from '@/lib/measure/exact';

import { defineCalculator } from '../definition';
import { WASTE } from '../fields';
import {
  countedOpenings,
  formatArea,
  grossArea,
  OPENING_FIELDS,
  refuseOpenings,
  ROOM_FIELDS,
  ROOM_MODES,
} from '../wall-area';

const SHEET_AREA = { '4x8': 32, '4x10': 40, '4x12': 48 };

export const drywall = defineCalculator({
  version: 1,
  fields: {
    mode: { kind: 'choice', label: 'Measured by', carry: true, options: ROOM_MODES },
    ...ROOM_FIELDS,
    ...OPENING_FIELDS,
    sheet: {
      kind: 'choice',
      label: 'Sheet',
      carry: true,
      options: [
        { value: '4x8', label: '4×8' },
        { value: '4x10', label: '4×10' },
        { value: '4x12', label: '4×12' },
      ],
    },
    waste: WASTE,
  },
  compute(job) {
    const { walls, ceiling } = grossArea(job.mode, job);
    const openings = countedOpenings(job);
    const refusal = refuseOpenings(walls, openings, job.doors ? 'doors' : 'windows');
    if (refusal) return refusal;
    const net = walls.add(ceiling).sub(openings);
    const amount = withWaste(net, job.waste).div(SHEET_AREA[job.sheet]);
    const sheets = roundUp(amount);
    const size = job.sheet.replace('x', '×');
    const unit = { one: 'sheet', many: 'sheets' };
    return {
      gold: {
        label: 'Order',
        text: String(sheets),
        quantity: sheets,
        unit: sheets === 1 ? unit.one : unit.many,
      },
      sentence: `${size} board for ${formatArea(net)}, with ${job.waste}% waste.`,
      figures: [
        { label: 'Gross', value: formatArea(walls.add(ceiling)) },
        { label: 'Openings', value: formatArea(openings) },
        { label: 'Net', value: formatArea(net) },
      ],
      materials: [
        {
          id: `board:${job.sheet}`,
          name: `${size} drywall`,
          unit,
          amount: toRatio(amount),
          pooling: 'counted',
        },
      ],
    };
  },
});
