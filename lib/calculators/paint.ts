import { defineCalculator } from '@/lib/calculation/calculator';
import { PLAIN_TRADE, type JobFacts } from '@/lib/calculation/job-facts';
import { materialLine, OPTIONAL_WASTE, PRODUCT, wasteWords } from '@/lib/calculation/materials';
import { inBrackets, sizeText } from '@/lib/calculation/scope';
import { formatArea, refuseNoArea, refuseOpenings, ROOM_LABELS } from '@/lib/calculation/wall-area';
import type { Values } from '@/lib/forms/fields';
import { joinWithAnd } from '@/lib/lists';
import { roundUp, squareFeet, withWaste, ZERO } from '@/lib/measure/exact';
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

const FIELDS = {
  mode: { ...mode, options: mode.options.filter(({ value }) => value !== 'walls') },
  ...{ length, width, perimeter, height, wallArea, ceilingArea, ceiling },
  ...{ doors, windows, doorArea, windowArea },
  coats: { kind: 'count', label: 'Coats', min: 1, initial: '2', stepper: true, carry: true },
  waste: OPTIONAL_WASTE,
  product: { ...PRODUCT, label: 'Color and finish', hint: 'Each name gets its own order line.' },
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
    return [{ rate: PAINTING, quantity: walls.add(ceiling).sub(openings).mul(room.coats) }];
  },
  scope(room) {
    const { walls, ceiling, openings } = areasToPaint(room);
    const where = joinWithAnd([...(walls.gt(0) ? ['walls'] : []), ...(ceiling.gt(0) ? ['ceiling'] : [])]);
    const area = formatArea(walls.add(ceiling).sub(openings).round());
    return {
      size: room.mode === 'room' ? sizeText([room.length, room.width], room.height) : `${area} to paint`,
      work: `Supply paint${inBrackets(room.product)}, and give the ${where} ${formatCount(room.coats, 'coat')}.`,
    };
  },
};

export const paint = defineCalculator({
  version: 1,
  labels: ROOM_LABELS,
  fields: FIELDS,
  job: JOB,
  compute(room, { paintCoverage }) {
    const { walls, ceiling, openings } = areasToPaint(room);
    const refusal =
      refuseNoArea({ walls, ceiling }) ?? refuseOpenings(walls, openings, room.doors ? 'doors' : 'windows');
    if (refusal) return refusal;

    const gross = walls.add(ceiling);
    const net = gross.sub(openings);
    const amount = withWaste(net.mul(room.coats), room.waste).div(paintCoverage);
    const quarts = roundUp(amount.mul(4));
    const gallons = quarts / 4;

    return {
      gold: {
        label: 'Order',
        text: String(gallons),
        quantity: gallons,
        unit: gallons === 1 ? PAINT.unit.one : PAINT.unit.many,
      },
      sentence: `${inCans(quarts)} for ${formatCount(room.coats, 'coat')} at ${paintCoverage} sq ft per gallon, ${wasteWords(room.waste)}.`,
      figures: [
        { label: 'Gross', value: formatArea(gross) },
        // Taken between the rounded areas, so that the three agree as shown.
        { label: 'Openings', value: formatArea(gross.round(2).sub(net.round(2))) },
        { label: 'Net', value: formatArea(net) },
      ],
      materials: [materialLine(PAINT, amount, room.product)],
    };
  },
});
