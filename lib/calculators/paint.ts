import type Fraction from 'fraction.js';

import type { MaterialLine } from '@/lib/calculation/calculation';
import { defineCalculator } from '@/lib/calculation/calculator';
import { PLAIN_TRADE, type JobFacts } from '@/lib/calculation/job-facts';
import { materialLine, OPTIONAL_WASTE, PRODUCT, wasteWords } from '@/lib/calculation/materials';
import { inBrackets, sizeText } from '@/lib/calculation/scope';
import { areaText, boxMeasurements, lengthText, SOURCE_FIELD, sourceIn } from '@/lib/calculation/source';
import { formatArea, refuseNoArea, refuseOpenings, ROOM_LABELS } from '@/lib/calculation/wall-area';
import type { Form, Values } from '@/lib/forms/fields';
import { joinWithAnd, total } from '@/lib/lists';
import { exact, roundUp, squareFeet, withWaste, ZERO } from '@/lib/measure/exact';
import { formatCount } from '@/lib/measure/format';
import { countedOpenings } from '@/lib/room/areas';
import { ROOM_FIELDS } from '@/lib/room/fields';

const { mode, length, width, perimeter, height, wallArea, ceilingArea, ceiling } = ROOM_FIELDS;
const { doors, windows, doorArea, windowArea } = ROOM_FIELDS;

const PAINT = {
  id: 'paint',
  name: 'Paint',
  unit: { one: 'gallon', many: 'gallons' },
  pooling: 'bulk',
  step: '1/4',
} as const;

/** "2 gallons + 1 quart". */
function inCans(quarts: number): string {
  const gallons = formatCount(Math.floor(quarts / 4), 'gallon');
  const rest = formatCount(quarts % 4, 'quart');
  if (quarts % 4 === 0) return gallons;
  return quarts < 4 ? rest : `${gallons} + ${rest}`;
}

const PRIMER = { ...PAINT, id: 'primer', name: 'Primer' };

/** A room's wall area comes with its openings taken off. */
const hasOwnOpenings = (form: Form) => form.mode !== 'area' || sourceIn(form)?.wallArea === undefined;

const FIELDS = {
  mode: { ...mode, options: mode.options.filter(({ value }) => value !== 'walls') },
  ...{ length, width, perimeter, height, wallArea, ceilingArea, ceiling },
  doors: { ...doors, when: hasOwnOpenings },
  windows: { ...windows, when: hasOwnOpenings },
  doorArea: { ...doorArea, when: hasOwnOpenings },
  windowArea: { ...windowArea, when: hasOwnOpenings },
  coats: { kind: 'count', label: 'Coats', min: 1, initial: '2', stepper: true, carry: true },
  primer: { kind: 'count', label: 'Primer coats', initial: '0', stepper: true, carry: true, quiet: true },
  waste: OPTIONAL_WASTE,
  product: { ...PRODUCT, label: 'Color and finish', hint: 'Each name gets its own order line.' },
  ceilingProduct: { ...PRODUCT, label: 'Ceiling paint', hint: "Left empty, it is the walls'.", quiet: true },
  source: SOURCE_FIELD,
} as const;

type Room = Values<typeof FIELDS>;

function areasToPaint(room: Room) {
  const around = room.mode === 'room' ? room.length.add(room.width).mul(2) : room.perimeter;
  return {
    walls: room.mode === 'area' ? room.wallArea : squareFeet(around, room.height),
    ceiling: room.ceiling ? squareFeet(room.length, room.width) : (room.ceilingArea ?? ZERO),
    openings: countedOpenings(room),
  };
}

const PAINTING = { name: 'painting', label: 'Painting, each coat', unit: 'sq ft' };

const JOB: JobFacts<Room> = {
  ...PLAIN_TRADE,
  labor(room) {
    const { walls, ceiling, openings } = areasToPaint(room);
    return [
      {
        rate: PAINTING,
        quantity: walls
          .add(ceiling)
          .sub(openings)
          .mul(room.coats + room.primer),
      },
    ];
  },
  scope(room) {
    const { walls, ceiling, openings } = areasToPaint(room);
    const where = joinWithAnd([...(walls.gt(0) ? ['walls'] : []), ...(ceiling.gt(0) ? ['ceiling'] : [])]);
    const area = formatArea(walls.add(ceiling).sub(openings).round());
    const paints = [room.product, room.ceilingProduct && `ceiling: ${room.ceilingProduct}`].filter(Boolean);
    const primer = room.primer ? `${formatCount(room.primer, 'coat')} of primer and ` : '';
    return {
      size: room.mode === 'room' ? sizeText([room.length, room.width], room.height) : `${area} to paint`,
      work: `Supply paint${inBrackets(paints.join('; '))}, and give the ${where} ${primer}${formatCount(room.coats, 'coat')}${primer && ' of paint'}.`,
    };
  },
};

export const paint = defineCalculator({
  version: 2,
  labels: ROOM_LABELS,
  fields: FIELDS,
  job: JOB,
  gives(room) {
    const { walls, ceiling, openings } = areasToPaint(room);
    const isBox = room.mode === 'room';
    return {
      ...(isBox
        ? boxMeasurements(room.length, room.width)
        : { of: 'room', floorArea: room.ceilingArea?.valueOf() }),
      ...(room.mode === 'perimeter' && { perimeter: room.perimeter.valueOf() }),
      wallArea: walls.sub(openings).valueOf(),
      ceilingArea: ceiling.valueOf(),
      openings: room.doors + room.windows,
    };
  },
  takes: {
    label: 'Paint',
    take({ of, wallArea, ceilingArea, floorArea, perimeter }) {
      if (of !== 'room') return null;
      // The two are rounded up together, or 589 1/3 and 330 2/3 would come to more than 920.
      const gained = Number(areaText(wallArea ?? 0)) - (wallArea ?? 0);
      const lid = { ceilingArea: areaText(Math.max(0, (ceilingArea ?? floorArea ?? 0) - gained)) };
      if (wallArea !== undefined) return { mode: 'area', wallArea: areaText(wallArea), ...lid };
      return perimeter ? { mode: 'perimeter', perimeter: lengthText(perimeter), ...lid } : null;
    },
  },
  compute(room, { paintCoverage }) {
    const { walls, ceiling, openings } = areasToPaint(room);
    const refusal =
      refuseNoArea({ walls, ceiling }) ?? refuseOpenings(walls, openings, room.doors ? 'doors' : 'windows');
    if (refusal) return refusal;

    const gross = walls.add(ceiling);
    const net = gross.sub(openings);
    const gallonsFor = (area: Fraction, coats: number) =>
      withWaste(area.mul(coats), room.waste).div(paintCoverage);
    const paintFor = (area: Fraction, product: string) =>
      materialLine(PAINT, gallonsFor(area, room.coats), product);
    const [onWalls, onCeiling] = [
      paintFor(net.sub(ceiling), room.product),
      paintFor(ceiling, room.ceilingProduct || room.product),
    ];
    const paints =
      onWalls.id === onCeiling.id
        ? [paintFor(net, room.product)]
        : [onWalls, onCeiling].filter(({ amount }) => amount !== '0');
    const materials = [
      ...paints,
      ...(room.primer ? [materialLine(PRIMER, gallonsFor(net, room.primer))] : []),
    ];
    const quartsOf = ({ amount }: MaterialLine) => roundUp(exact(amount).mul(4));
    const quarts = total(paints, quartsOf);
    const gallons = quarts / 4;

    return {
      gold: {
        label: 'Order',
        text: String(gallons),
        quantity: gallons,
        unit: gallons === 1 ? PAINT.unit.one : PAINT.unit.many,
      },
      sentence: `${inCans(quarts)} for ${formatCount(room.coats, 'coat')} at ${paintCoverage} sq ft per gallon, ${wasteWords(room.waste)}.${room.primer ? ' Primer is extra.' : ''}`,
      figures: [
        { label: 'Gross', value: formatArea(gross) },
        // Taken between the rounded areas, so that the three agree as shown.
        { label: 'Openings', value: formatArea(gross.round(2).sub(net.round(2))) },
        { label: 'Net', value: formatArea(net) },
      ],
      sections:
        materials.length > 1
          ? [
              {
                title: 'In cans',
                rows: materials.map((line) => ({ label: line.name, value: inCans(quartsOf(line)) })),
              },
            ]
          : [],
      materials,
    };
  },
});
