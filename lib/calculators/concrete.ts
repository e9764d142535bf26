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
import { areaText, centerLine, SOURCE_FIELD, type Measurements } from '@/lib/calculation/source';
import { formatArea } from '@/lib/calculation/wall-area';
import { namingMode } from '@/lib/forms/describe';
import { AREA, inMode, type Form, type Values } from '@/lib/forms/fields';
import { textAt } from '@/lib/forms/form';
import { readField, unitSlip } from '@/lib/forms/read-field';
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

const isByArea = (form: Form) => form.mode === 'slab' && Boolean(textAt(form, 'area').trim());
const bySides =
  (...modes: string[]) =>
  (form: Form) =>
    inMode(...modes)(form, form) && !isByArea(form);

const FEET = { kind: 'length', bare: 'ft' } as const;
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
      { value: 'wall', label: 'Wall' },
    ],
  },
  length: { ...FEET, label: 'Length', usual: [12, 1000 * 12], when: bySides('slab', 'footing', 'wall') },
  width: { ...FEET, label: 'Width', when: bySides('slab', 'footing') },
  thickness: {
    ...INCHES,
    label: 'Thickness',
    quick: ['4"', '5"', '6"', '8"'],
    usual: [1, 18],
    when: inMode('slab', 'wall'),
  },
  depth: { ...INCHES, label: 'Depth', quick: ['8"', '10"', '12"'], usual: [4, 60], when: inMode('footing') },
  diameter: {
    ...INCHES,
    label: 'Diameter',
    quick: ['8"', '10"', '12"'],
    usual: [4, 60],
    when: inMode('column'),
  },
  height: {
    kind: 'length',
    label: 'Height',
    bare: 'ft',
    usual: [9, 20 * 12],
    when: inMode('column', 'wall'),
  },
  count: { kind: 'count', label: 'Columns', min: 1, initial: '1', stepper: true, when: inMode('column') },
  area: {
    ...AREA,
    label: 'Slab area',
    hint: 'In place of length and width',
    alternative: true,
    optional: true,
    quiet: true,
    when: inMode('slab'),
  },
  projection: {
    ...INCHES,
    label: 'Past the line',
    brief: 'out',
    hint: "How far the footing's outer edge stands outside the layout",
    initial: '0"',
    offset: true,
    quiet: true,
    when: (form: Form) => form.mode === 'footing' && SOURCE_FIELD.when(form),
  },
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
  source: SOURCE_FIELD,
} as const;

type Pour = Values<typeof FIELDS>;

function cubicInches(pour: Pour): Fraction {
  if (pour.mode === 'column') {
    const radius = pour.diameter.div(2);
    return exact(PI).mul(radius).mul(radius).mul(pour.height).mul(pour.count);
  }
  if (pour.mode === 'slab') return (pour.area?.mul(144) ?? pour.length.mul(pour.width)).mul(pour.thickness);
  return pour.length.mul(pour.mode === 'wall' ? pour.height.mul(pour.thickness) : pour.width.mul(pour.depth));
}

/** The layout is the outer edge of a wall or a footing, which runs along its own center line. */
function pourOn(source: Measurements, form: Form): Form | null {
  const inches = (name: 'width' | 'thickness' | 'projection') =>
    Number(readField(FIELDS[name], textAt(form, name)).value ?? 0);
  if (source.of !== 'layout') return null;
  if (form.mode === 'column') return { count: String(source.piers) };
  if (form.mode === 'wall') return { length: centerLine(source, inches('thickness')) };
  if (form.mode === 'footing')
    return { length: centerLine(source, inches('width') - 2 * inches('projection')) };
  return { area: areaText(source.floorArea ?? 0) };
}

/** Slabs and footings share the field, but a 16' width is a slip only in a footing. */
function widthSlips({ mode, width, area }: Pour): string[] {
  if (mode === 'column' || mode === 'wall' || area) return [];
  const usual = mode === 'slab' ? ([12, 1000 * 12] as const) : ([6, 6 * 12] as const);
  const slip = unitSlip({ ...FIELDS.width, usual }, FIELDS.width.label, width);
  return slip ? [slip] : [];
}

const PLACING = { name: 'placing concrete', label: 'Placing concrete', unit: 'yd³' };

const yardsIn = (pour: Pour): Fraction => cubicYards(cubicInches(pour).div(1728));

function pourWords({ mode, area, length, width, thickness, depth, diameter, height, count }: Pour): string {
  if (mode === 'slab')
    return `a slab ${area ? `of ${formatArea(area.round())}` : sizeText([length, width])}, ${formatExactInches(thickness)} thick`;
  if (mode === 'wall')
    return `a wall ${formatMeasured(length)} long, ${formatMeasured(height)} high and ${formatExactInches(thickness)} thick`;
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
  version: 2,
  labels: { names: ['Pour', 'Slab', 'Footing', 'Wall', 'Piers'] },
  summary: namingMode(FIELDS.mode),
  fields: FIELDS,
  job: JOB,
  takes: { label: 'Concrete', take: pourOn },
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
