import { defineCalculator } from '@/lib/calculation/calculator';
import { materialLine, OPTIONAL_WASTE, PRODUCT, wasteWords } from '@/lib/calculation/materials';
import { formatArea, refuseNoArea, refuseOpenings, ROOM_LABELS } from '@/lib/calculation/wall-area';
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

export const paint = defineCalculator({
  version: 1,
  labels: ROOM_LABELS,
  fields: {
    mode: { ...mode, options: mode.options.filter(({ value }) => value !== 'walls') },
    ...{ length, width, perimeter, height, wallArea, ceilingArea, ceiling },
    ...{ doors, windows, doorArea, windowArea },
    coats: { kind: 'count', label: 'Coats', min: 1, initial: '2', stepper: true, carry: true },
    waste: OPTIONAL_WASTE,
    product: { ...PRODUCT, label: 'Color and finish', hint: 'Each name gets its own order line.' },
  },
  compute(room, { paintCoverage }) {
    const around = room.mode === 'room' ? room.length.add(room.width).mul(2) : room.perimeter;
    const walls = room.mode === 'area' ? room.wallArea : squareFeet(around, room.height);
    const ceiling = room.ceiling ? squareFeet(room.length, room.width) : (room.ceilingArea ?? ZERO);
    const openings = countedOpenings(room);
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
