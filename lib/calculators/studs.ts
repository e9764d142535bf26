import { defineCalculator } from '@/lib/calculation/calculator';
import { PLAIN_TRADE, type JobFacts } from '@/lib/calculation/job-facts';
import {
  materialLine,
  piecesToOrder,
  PRODUCT,
  refuseTinySize,
  wasteWords,
} from '@/lib/calculation/materials';
import { inBrackets } from '@/lib/calculation/scope';
import { lengthText, SOURCE_FIELD, sourceIn, type Measurements } from '@/lib/calculation/source';
import type { Form, Values } from '@/lib/forms/fields';
import { textAt } from '@/lib/forms/form';
import { total } from '@/lib/lists';
import { exact, roundUp, withWaste } from '@/lib/measure/exact';
import {
  formatAmount,
  formatCount,
  formatExactInches,
  formatLength,
  formatMeasured,
} from '@/lib/measure/format';

const COUNT = { kind: 'count', initial: '0', stepper: true } as const;

const STUDS = {
  id: 'stud',
  name: 'Studs',
  unit: { one: 'stud', many: 'studs' },
  pooling: 'counted',
} as const;
const PLATES = {
  id: 'plate',
  name: 'Plate stock',
  unit: { one: 'ft', many: 'ft' },
  pooling: 'bulk',
} as const;

/** The ids of the source's walls that are already standing. */
export const oldWallsIn = (form: Form): string[] => textAt(form, 'oldWalls').split(',').filter(Boolean);

/** A corner counts where two new walls meet. A counted door or window could be in any wall, so each is framed. */
function wallsToFrame({ of, perimeter, walls, openings = 0 }: Measurements, form: Form): Form | null {
  if (of !== 'room' || !perimeter) return null;
  if (!walls) return { length: lengthText(perimeter), openings: String(openings) };
  const chosen = walls.filter(({ id }) => !oldWallsIn(form).includes(id));
  return {
    length: lengthText(total(chosen, ({ length }) => length)),
    corners: String(chosen.filter(({ next }) => chosen.some(({ id }) => id === next)).length),
    openings: String(openings + total(chosen, (wall) => wall.openings)),
  };
}

const FIELDS = {
  oldWalls: {
    kind: 'text',
    label: 'Walls already standing',
    maxLength: 400,
    quiet: true,
    when: (form: Form) => Boolean(sourceIn(form)?.walls),
  },
  length: { kind: 'length', label: 'Wall length', bare: 'ft', usual: [18, 1000 * 12] },
  spacing: {
    kind: 'length',
    label: 'Spacing',
    brief: 'spacing',
    hint: 'On center',
    bare: 'in',
    inchesOnly: true,
    initial: '16"',
    quick: ['12"', '16"', '24"'],
    usual: [6, 48],
    carry: true,
  },
  corners: { ...COUNT, label: 'Corners' },
  tees: { ...COUNT, label: 'T-walls' },
  openings: { ...COUNT, label: 'Openings' },
  waste: {
    kind: 'choice',
    label: 'Waste',
    carry: true,
    initial: ({ wastePct }: { wastePct: number }) =>
      String(Math.min(15, Math.max(5, Math.round(wastePct / 5) * 5))),
    options: [
      { value: '5', label: '5%' },
      { value: '10', label: '10%' },
      { value: '15', label: '15%' },
    ],
  },
  product: {
    ...PRODUCT,
    label: 'Lumber',
    hint: 'Such as 2×6, 9 ft wall. Each name gets its own order line.',
  },
  source: SOURCE_FIELD,
} as const;

type Wall = Values<typeof FIELDS>;

const FRAMING = { name: 'framing', label: 'Framing walls', unit: 'ft' };

const JOB: JobFacts<Wall> = {
  ...PLAIN_TRADE,
  labor: ({ length }) => [{ rate: FRAMING, quantity: length.div(12) }],
  scope: ({ length, spacing, openings, product }) => ({
    size: '',
    work: `Supply lumber${inBrackets(product)}, and frame ${formatMeasured(length)} of wall at ${formatExactInches(spacing)} on center${openings ? `, with ${formatCount(openings, 'opening')}` : ''}.`,
  }),
  measures: ({ length, spacing, corners, tees, openings, product }) => ({
    [`wall ${product}`]: length.valueOf(),
    bays: length.div(spacing).valueOf(),
    ...{ corners, tees, openings },
  }),
};

export const studs = defineCalculator({
  version: 2,
  labels: { names: ['Wall'] },
  fields: FIELDS,
  job: JOB,
  gives: ({ length, openings }) => ({ of: 'room', perimeter: length.valueOf(), openings }),
  takes: { label: 'Studs', take: wallsToFrame },
  compute({ length, spacing, corners, tees, openings, product, ...wall }, { fractionDenom }, shown) {
    const bays = length.div(spacing);
    const refusal = refuseTinySize(bays, 'spacing', 'Spacing');
    if (refusal) return refusal;

    const field = roundUp(bays) + 1;
    const extras = [
      { label: 'Corners', count: 2 * corners },
      { label: 'T-walls', count: 2 * tees },
      { label: 'King studs', count: 2 * openings },
      { label: 'Jack studs', count: 2 * openings },
    ].filter(({ count }) => count);
    const framed = field + total(extras, ({ count }) => count);
    const waste = Number(wall.waste);
    const amount = withWaste(exact(framed), waste);
    const plates = length.mul(3);

    return {
      gold: piecesToOrder(amount, STUDS.unit),
      sentence: `For ${shown('length')} of wall at ${shown('spacing')} on center, ${wasteWords(waste)}.`,
      figures: [
        { label: 'Field studs', value: formatAmount(field) },
        { label: 'Before waste', value: formatAmount(framed) },
        { label: 'Plates', value: formatLength(plates, fractionDenom) },
      ],
      sections: extras.length
        ? [
            {
              title: 'Added studs',
              rows: extras.map(({ label, count }) => ({ label, value: formatAmount(count) })),
            },
          ]
        : [],
      notes: ['Plates are one bottom and two top, with no waste. Headers and cripples are extra.'],
      materials: [materialLine(STUDS, amount, product), materialLine(PLATES, plates.div(12), product)],
    };
  },
});
