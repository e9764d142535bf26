import type Fraction from 'fraction.js';

import { defineCalculator } from '@/lib/calculation/calculator';
import { type Answer, type Refusal } from '@/lib/calculation/definition';
import { PLAIN_TRADE, type JobFacts } from '@/lib/calculation/job-facts';
import {
  materialLine,
  piecesToOrder,
  PRODUCT,
  refuseTinySize,
  wasteWords,
  WASTE,
} from '@/lib/calculation/materials';
import { inBrackets, sizeText } from '@/lib/calculation/scope';
import { areaText, boxMeasurements, lengthText, SOURCE_FIELD } from '@/lib/calculation/source';
import { formatArea, ROOM_LABELS } from '@/lib/calculation/wall-area';
import { AREA, inMode, type Form, type Values } from '@/lib/forms/fields';
import { textAt } from '@/lib/forms/form';
import { exact, roundUp, squareFeet, toRatio, withWaste } from '@/lib/measure/exact';
import { formatAmount, formatCount, formatExactInches, formatExactNumber } from '@/lib/measure/format';

const BOXES = { one: 'box', many: 'boxes' };
const TILES = { one: 'tile', many: 'tiles' };

const FLOOR_SIDE = {
  kind: 'length',
  bare: 'ft',
  usual: [18, 100 * 12],
  when: (form: Form) => !textAt(form, 'area').trim(),
} as const;

const TILE_SIDE = {
  kind: 'length',
  bare: 'in',
  inchesOnly: true,
  carry: true,
  when: inMode('tile'),
} as const;

const FIELDS = {
  mode: {
    kind: 'choice',
    label: 'Sold by',
    carry: true,
    options: [
      { value: 'tile', label: 'By tile size' },
      { value: 'box', label: 'By box area' },
    ],
  },
  length: { ...FLOOR_SIDE, label: 'Length' },
  width: { ...FLOOR_SIDE, label: 'Width' },
  tileLength: { ...TILE_SIDE, label: 'Tile length', brief: 'tile', usual: [2, 72] },
  tileWidth: { ...TILE_SIDE, label: 'Tile width', usual: [2, 48] },
  perBox: {
    kind: 'count',
    label: 'Tiles per box',
    min: 1,
    optional: true,
    carry: true,
    when: inMode('tile'),
  },
  boxArea: { ...AREA, label: 'Area per box', brief: 'box', carry: true, when: inMode('box') },
  area: {
    ...AREA,
    label: 'Floor area',
    brief: 'floor',
    hint: 'In place of length and width',
    alternative: true,
    optional: true,
  },
  baseboard: {
    kind: 'length',
    label: 'Baseboard',
    brief: 'base',
    hint: 'Less the doorways',
    bare: 'ft',
    offset: true,
    optional: true,
    when: SOURCE_FIELD.when,
  },
  waste: WASTE,
  product: { ...PRODUCT, label: 'Product', hint: 'Each name gets its own order line.' },
  source: SOURCE_FIELD,
} as const;

type Floor = Values<typeof FIELDS>;

function byBox({ boxArea, product }: Floor, needed: Fraction): Answer | Refusal {
  const boxes = needed.div(boxArea);
  const size = `${formatExactNumber(boxArea)} sq ft`;
  const goods = { id: `flooring:${toRatio(boxArea)}`, name: `Flooring, ${size} a box`, unit: BOXES };
  return (
    refuseTinySize(boxes, 'boxArea', 'Area per box') ?? {
      gold: piecesToOrder(boxes, BOXES),
      sentence: `Boxes of ${size}`,
      figures: [{ label: 'Boxes cover', value: formatArea(boxes.ceil().mul(boxArea)) }],
      materials: [materialLine({ ...goods, pooling: 'counted' }, boxes, product)],
    }
  );
}

function byTile({ tileLength, tileWidth, perBox, product }: Floor, needed: Fraction): Answer | Refusal {
  const tiles = needed.div(squareFeet(tileLength, tileWidth));
  const refusal = refuseTinySize(tiles, 'tileLength', 'The tile');
  if (refusal) return refusal;

  // 12 × 24 and 24 × 12 are the same tile.
  const sides = [tileLength, tileWidth].sort((a, b) => a.compare(b));
  const size = sides.map(formatExactInches).join(' × ');
  const count = roundUp(tiles);
  const [amount, unit] = perBox ? [exact(count, perBox), BOXES] : [tiles, TILES];
  const goods = {
    id: `tile:${sides.map(toRatio).join('x')}:${perBox ?? 'loose'}`,
    name: `Tile ${size}${perBox ? `, ${perBox} a box` : ''}`,
    unit,
  };
  return {
    gold: piecesToOrder(amount, unit),
    sentence: `${formatCount(count, 'tile')} of ${size}${perBox ? `, ${perBox} to a box,` : ''}`,
    figures: perBox ? [{ label: 'Tiles', value: formatAmount(count) }] : [],
    materials: [materialLine({ ...goods, pooling: 'counted' }, amount, product)],
  };
}

const floorArea = ({ area, length, width }: Floor): Fraction => area ?? squareFeet(length, width);

const LAYING = {
  tile: { name: 'laying tile', label: 'Laying tile', unit: 'sq ft' },
  box: { name: 'laying flooring', label: 'Laying flooring', unit: 'sq ft' },
};

const JOB: JobFacts<Floor> = {
  ...PLAIN_TRADE,
  labor: (floor) => [{ rate: LAYING[floor.mode], quantity: floorArea(floor) }],
  scope(floor) {
    const { mode, area, length, width, tileLength, tileWidth, product } = floor;
    const what =
      mode === 'tile' ? `${[tileLength, tileWidth].map(formatExactInches).join(' × ')} tile` : 'flooring';
    return {
      size: area ? '' : sizeText([length, width]),
      work: `Supply and lay ${what}${inBrackets(product)} on ${formatArea(floorArea(floor).round())} of floor.`,
    };
  },
};

export const flooring = defineCalculator({
  version: 2,
  labels: ROOM_LABELS,
  fields: FIELDS,
  job: JOB,
  gives: ({ area, length, width }) => (area ? null : boxMeasurements(length, width)),
  takes: {
    label: 'Flooring',
    take: ({ of, floorArea: area, baseboard }) =>
      of === 'room' && area
        ? { area: areaText(area), ...(baseboard !== undefined && { baseboard: lengthText(baseboard) }) }
        : null,
  },
  compute(floor, _settings, shown) {
    const area = floorArea(floor);
    const needed = withWaste(area, floor.waste);
    const answer = (floor.mode === 'tile' ? byTile : byBox)(floor, needed);
    if ('errors' in answer) return answer;
    return {
      ...answer,
      sentence: `${answer.sentence} for ${formatArea(area)}, ${wasteWords(floor.waste)}.`,
      figures: [
        { label: 'Floor', value: formatArea(area) },
        { label: 'With waste', value: formatArea(needed) },
        ...(answer.figures ?? []),
      ],
      sections: floor.baseboard
        ? [{ title: 'Trim, not in the order', rows: [{ label: 'Baseboard', value: shown('baseboard') }] }]
        : [],
    };
  },
});
