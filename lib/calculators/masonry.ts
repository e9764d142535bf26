import { defineCalculator } from '@/lib/calculation/calculator';
import { PLAIN_TRADE, type JobFacts } from '@/lib/calculation/job-facts';
import { BAGS, materialLine, piecesToOrder, PRODUCT, wasteWords, WASTE } from '@/lib/calculation/materials';
import { inBrackets } from '@/lib/calculation/scope';
import { centerLine, SOURCE_FIELD } from '@/lib/calculation/source';
import { formatArea, refuseOpenings } from '@/lib/calculation/wall-area';
import { namingMode } from '@/lib/forms/describe';
import { AREA, type Values } from '@/lib/forms/fields';
import { exact, roundUp, squareFeet, withWaste, ZERO } from '@/lib/measure/exact';
import { formatAmount, formatMeasured } from '@/lib/measure/format';

const UNITS = {
  block: {
    name: '8×16 block',
    unit: { one: 'block', many: 'blocks' },
    inchesThick: 8,
    perSquareFoot: '1.125',
    perCementBag: 'blocksPerMortarBag',
    perPreMixBag: 13,
  },
  brick: {
    name: 'Modular brick',
    unit: { one: 'brick', many: 'bricks' },
    inchesThick: 4,
    perSquareFoot: '6.75',
    perCementBag: 'bricksPerMortarBag',
    perPreMixBag: 37,
  },
} as const;

const CEMENT = {
  id: 'masonry-cement',
  name: 'Masonry cement (sand extra)',
  unit: BAGS,
  pooling: 'bulk',
} as const;

const MODE = {
  kind: 'choice',
  label: 'Laid in',
  carry: true,
  options: [
    { value: 'block', label: 'Block' },
    { value: 'brick', label: 'Brick' },
  ],
} as const;

const FIELDS = {
  mode: MODE,
  length: { kind: 'length', label: 'Wall length', bare: 'ft', usual: [16, 1000 * 12] },
  height: { kind: 'length', label: 'Wall height', bare: 'ft', usual: [8, 30 * 12], carry: true },
  openingArea: { ...AREA, label: 'Openings', allowZero: true, optional: true },
  waste: WASTE,
  product: {
    ...PRODUCT,
    label: 'Product',
    hint: 'Such as 12" split-face. Each name gets its own order line.',
  },
  source: SOURCE_FIELD,
} as const;

type Wall = Values<typeof FIELDS>;

const netArea = ({ length, height, openingArea }: Wall) =>
  squareFeet(length, height).sub(openingArea ?? ZERO);

const LAYING = {
  block: { name: 'laying block', label: 'Laying block', unit: 'block', units: 'blocks' },
  brick: { name: 'laying brick', label: 'Laying brick', unit: 'brick', units: 'bricks' },
};

const JOB: JobFacts<Wall> = {
  ...PLAIN_TRADE,
  labor: (wall) => [
    { rate: LAYING[wall.mode], quantity: netArea(wall).mul(exact(UNITS[wall.mode].perSquareFoot)).ceil() },
  ],
  scope: ({ mode, length, height, product }) => ({
    size: '',
    work: `Supply and lay a ${mode} wall${inBrackets(product)}, ${formatMeasured(length)} long and ${formatMeasured(height)} high.`,
  }),
};

export const masonry = defineCalculator({
  version: 2,
  labels: { names: ['Wall'] },
  summary: namingMode(MODE),
  fields: FIELDS,
  job: JOB,
  takes: {
    label: 'Block',
    take: (source, { mode }) =>
      source.of === 'layout'
        ? { length: centerLine(source, UNITS[mode === 'brick' ? mode : 'block'].inchesThick) }
        : null,
  },
  compute({ mode, length, height, openingArea, waste, product }, settings) {
    const wall = squareFeet(length, height);
    const openings = openingArea ?? ZERO;
    const refusal = refuseOpenings(wall, openings, 'openingArea');
    if (refusal) return refusal;

    const { name, unit, perSquareFoot, perCementBag, perPreMixBag } = UNITS[mode];
    const net = wall.sub(openings);
    const amount = withWaste(net.mul(exact(perSquareFoot)), waste);
    const cement = amount.div(settings[perCementBag]);

    return {
      gold: piecesToOrder(amount, unit),
      sentence: `${name} for ${formatArea(net)}, ${wasteWords(waste)}.`,
      figures: [
        { label: 'Mortar bags', value: formatAmount(roundUp(cement)) },
        { label: 'Or 80 lb pre-mix', value: formatAmount(roundUp(amount.div(perPreMixBag))) },
        { label: 'Net wall', value: formatArea(net) },
      ],
      notes: [
        `Mortar bags are masonry cement at ${settings[perCementBag]} ${unit.many} a bag; sand is extra, about 3 ft³ a bag. A bag of 80 lb pre-mix has its sand in it and lays up to ${perPreMixBag} ${unit.many}.`,
      ],
      materials: [
        materialLine({ id: mode, name, unit, pooling: 'counted' }, amount, product),
        materialLine(CEMENT, cement),
      ],
    };
  },
});
