import { defineCalculator } from '@/lib/calculation/calculator';
import { PLAIN_TRADE, type JobFacts } from '@/lib/calculation/job-facts';
import {
  BY_THE_YARD,
  cubicYards,
  formatCubicFeet,
  materialLine,
  PRODUCT,
  wasteWords,
  yardsToOrder,
  WASTE,
} from '@/lib/calculation/materials';
import { sizeText } from '@/lib/calculation/scope';
import { formatArea } from '@/lib/calculation/wall-area';
import type { Values } from '@/lib/forms/fields';
import { squareFeet, withWaste } from '@/lib/measure/exact';
import { formatDecimal, formatMeasured } from '@/lib/measure/format';

const SIDE = { kind: 'length', bare: 'ft', usual: [6, 1000 * 12] } as const;

const FILL = { id: 'fill', name: 'Fill', ...BY_THE_YARD };
const COVER = { id: 'cover', name: 'Cover', unit: { one: 'sq ft', many: 'sq ft' }, pooling: 'bulk' } as const;

const FIELDS = {
  length: { ...SIDE, label: 'Length' },
  width: { ...SIDE, label: 'Width' },
  depth: {
    kind: 'length',
    label: 'Depth',
    hint: 'Leave empty for the area alone',
    bare: 'in',
    optional: true,
    usual: [0, 20 * 12],
    carry: true,
  },
  waste: WASTE,
  product: {
    ...PRODUCT,
    label: 'Material',
    hint: 'Such as gravel. The same name adds up to one order line.',
  },
} as const;

type Ground = Values<typeof FIELDS>;

const SPREADING = { name: 'spreading fill', label: 'Spreading fill', unit: 'yd³' };
const LAYING = { name: 'laying cover', label: 'Laying cover', unit: 'sq ft' };

const JOB: JobFacts<Ground> = {
  ...PLAIN_TRADE,
  labor({ length, width, depth }) {
    const area = squareFeet(length, width);
    return [
      depth
        ? { rate: SPREADING, quantity: cubicYards(area.mul(depth).div(12)) }
        : { rate: LAYING, quantity: area },
    ];
  },
  scope: ({ length, width, depth, product }) => ({
    size: sizeText([length, width]),
    work: depth
      ? `Supply and spread ${product || 'fill'}, ${formatMeasured(depth)} deep.`
      : `Supply and lay ${product || 'cover'}.`,
  }),
};

export const areaVolume = defineCalculator({
  version: 1,
  fields: FIELDS,
  job: JOB,
  compute({ length, width, depth, waste, product }, _settings, shown) {
    const area = squareFeet(length, width);
    const needed = withWaste(area, waste);
    const size = [shown('length'), shown('width'), shown('depth')].filter(Boolean).join(' × ');
    const sentence = `For ${size}, ${wasteWords(waste)}.`;
    const measured = { label: 'Area', value: formatArea(area) };
    // Unnamed, it might be gravel or mulch, so it goes by its size and is not pooled with the rest.
    const material = product || size;

    if (!depth) {
      const text = formatDecimal(needed, 2);
      return {
        gold: { label: 'Area', text, quantity: Number(text), unit: 'sq ft' },
        sentence,
        figures: [{ ...measured, label: 'Before waste' }],
        materials: [materialLine(COVER, needed, material)],
      };
    }

    const cubicFeet = needed.mul(depth).div(12);
    return {
      gold: yardsToOrder(cubicFeet),
      sentence,
      figures: [
        { label: 'Cubic feet', value: formatCubicFeet(cubicFeet) },
        measured,
        { label: 'Area with waste', value: formatArea(needed) },
      ],
      materials: [materialLine(FILL, cubicYards(cubicFeet), material)],
    };
  },
});
