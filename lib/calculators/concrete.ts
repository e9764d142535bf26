import type Fraction from 'fraction.js';

import { defineCalculator } from '@/lib/calculation/calculator';
import { PLAIN_TRADE, type JobFacts } from '@/lib/calculation/job-facts';
import {
  BAGS,
  BY_THE_YARD,
  cubicYards,
  formatCubicFeet,
  materialLine,
  OPTIONAL_WASTE,
  ORDER_FOLD,
  wasteWords,
  yardsToOrder,
} from '@/lib/calculation/materials';
import { sizeText } from '@/lib/calculation/scope';
import { namingMode } from '@/lib/forms/describe';
import { inMode, type Values } from '@/lib/forms/fields';
import { unitSlip } from '@/lib/forms/read-field';
import { exact, roundUp, withWaste } from '@/lib/measure/exact';
import {
  formatAmount,
  formatCount,
  formatExactInches,
  formatMeasured,
  markThousands,
} from '@/lib/measure/format';

const PI = '3.14159265358979323846';

/** Cubic feet from one bag, by its weight in pounds. */
const YIELD = { 40: '0.30', 60: '0.45', 80: '0.60' };

/** The percent more that a pour takes, for spillage and an uneven grade. */
const SPILLAGE = 5;

const READY_MIX = { id: 'concrete:ready-mix', name: 'Ready-mix concrete', ...BY_THE_YARD };

const FEET = { kind: 'length', bare: 'ft', when: inMode('slab', 'footing') } as const;
const INCHES = { kind: 'length', bare: 'in', inchesOnly: true, carry: true } as const;

const FIELDS = {
  mode: {
    kind: 'choice',
    label: 'Pour',
    carry: true,
    options: [
      { value: 'slab', label: 'Slab' },
      { value: 'column', label: 'Column' },
      { value: 'footing', label: 'Footing' },
    ],
  },
  length: { ...FEET, label: 'Length', usual: [12, 1000 * 12] },
  width: { ...FEET, label: 'Width' },
  thickness: {
    ...INCHES,
    label: 'Thickness',
    quick: ['4"', '5"', '6"'],
    usual: [1, 18],
    when: inMode('slab'),
  },
  depth: { ...INCHES, label: 'Depth', quick: ['8"', '10"', '12"'], usual: [4, 60], when: inMode('footing') },
  diameter: {
    ...INCHES,
    label: 'Diameter',
    quick: ['8"', '10"', '12"'],
    usual: [4, 60],
    when: inMode('column'),
  },
  height: { kind: 'length', label: 'Height', bare: 'ft', usual: [9, 20 * 12], when: inMode('column') },
  count: { kind: 'count', label: 'Columns', min: 1, initial: '1', stepper: true, when: inMode('column') },
  bag: {
    kind: 'choice',
    label: 'Bag size',
    carry: true,
    initial: ({ bagLb }: { bagLb: number }) => String(bagLb),
    options: [
      { value: '40', label: '40 lb' },
      { value: '60', label: '60 lb' },
      { value: '80', label: '80 lb' },
    ],
  },
  waste: OPTIONAL_WASTE,
  // The order list takes one or the other, or the same concrete would be bought twice.
  orderAs: {
    kind: 'choice',
    label: 'Order as',
    fold: ORDER_FOLD,
    carry: true,
    quiet: true,
    options: [
      { value: 'yards', label: 'Ready-mix' },
      { value: 'bags', label: 'Bags' },
    ],
  },
} as const;

type Pour = Values<typeof FIELDS>;

function cubicInches(pour: Pour): Fraction {
  if (pour.mode === 'column') {
    const radius = pour.diameter.div(2);
    return exact(PI).mul(radius).mul(radius).mul(pour.height).mul(pour.count);
  }
  return pour.length.mul(pour.width).mul(pour.mode === 'slab' ? pour.thickness : pour.depth);
}

/** Slabs and footings share the field, but a 16' width is a slip only in a footing. */
function widthSlips({ mode, width }: Pour): string[] {
  if (mode === 'column') return [];
  const usual = mode === 'slab' ? ([12, 1000 * 12] as const) : ([6, 6 * 12] as const);
  const slip = unitSlip({ ...FIELDS.width, usual }, FIELDS.width.label, width);
  return slip ? [slip] : [];
}

const PLACING = { name: 'placing concrete', label: 'Placing concrete', unit: 'yd³' };

const yardsIn = (pour: Pour): Fraction => cubicYards(cubicInches(pour).div(1728));

function pourWords({ mode, length, width, thickness, depth, diameter, height, count }: Pour): string {
  if (mode === 'slab') return `a slab ${sizeText([length, width])}, ${formatExactInches(thickness)} thick`;
  if (mode === 'footing')
    return `a footing ${formatMeasured(length)} long, ${formatMeasured(width)} wide and ${formatExactInches(depth)} deep`;
  return `${formatCount(count, 'pier')}, ${formatExactInches(diameter)} across and ${formatMeasured(height)} tall`;
}

const JOB: JobFacts<Pour> = {
  ...PLAIN_TRADE,
  labor: (pour) => [{ rate: PLACING, quantity: yardsIn(pour) }],
  scope: (pour) => ({ size: '', work: `Supply and place concrete for ${pourWords(pour)}.` }),
  measures: (pour) => ({ yards: yardsIn(pour).valueOf() }),
  buying: ['waste', 'bag', 'orderAs'],
  spoils: [READY_MIX.id],
};

export const concrete = defineCalculator({
  version: 1,
  labels: { names: ['Pour', 'Slab', 'Footing', 'Piers'] },
  summary: namingMode(FIELDS.mode),
  fields: FIELDS,
  job: JOB,
  compute(pour) {
    const { bag, waste } = pour;
    const cubicFeet = withWaste(cubicInches(pour).div(1728), waste);
    const bags = cubicFeet.div(exact(YIELD[bag]));
    const bagsOf = (count: Fraction) => formatCount(roundUp(count), 'bag');
    const allowance = `With ${SPILLAGE}% for spillage and grade, order ${markThousands(yardsToOrder(withWaste(cubicFeet, SPILLAGE)).text)} yd³ or ${bagsOf(withWaste(bags, SPILLAGE))}.`;
    const bagged = { id: `concrete:${bag}lb`, name: `Concrete mix, ${bag} lb`, unit: BAGS };

    return {
      gold: yardsToOrder(cubicFeet),
      sentence: `Or ${bagsOf(bags)} of ${bag} lb pre-mix, ${wasteWords(waste)}.${waste ? '' : ` ${allowance}`}`,
      figures: [
        { label: `${bag} lb bags`, value: formatAmount(roundUp(bags)) },
        { label: 'Cubic feet', value: formatCubicFeet(cubicFeet) },
      ],
      warnings: widthSlips(pour),
      materials: [
        pour.orderAs === 'bags'
          ? materialLine({ ...bagged, pooling: 'bulk' }, bags)
          : materialLine(READY_MIX, cubicYards(cubicFeet)),
      ],
    };
  },
});
