import type Fraction from 'fraction.js';

import { AREA, inMode, type Values } from '@/lib/forms/fields';
import { squareFeet, ZERO } from '@/lib/measure/exact';
import { formatAmount } from '@/lib/measure/format';

import { refuse, type Labels, type Refusal } from './definition';

// Drywall and paint measure a room the same way.

export const ROOM_MODES = [
  { value: 'room', label: 'Room' },
  { value: 'perimeter', label: 'Perimeter' },
  { value: 'area', label: 'Area' },
] as const;

export const ROOM_LABELS: Labels = {
  names: ['Room', 'Bedroom', 'Bath', 'Closet', 'Kitchen', 'Living', 'Hall', 'Garage'],
  saveAndNext: 'Save and next room',
};

const ROOM_SIDE = { kind: 'length', bare: 'ft', usual: [18, 100 * 12], when: inMode('room') } as const;

export const ROOM_FIELDS = {
  length: { ...ROOM_SIDE, label: 'Length' },
  width: { ...ROOM_SIDE, label: 'Width' },
  perimeter: {
    kind: 'length',
    label: 'Perimeter',
    bare: 'ft',
    usual: [48, 12_000],
    when: inMode('perimeter'),
  },
  height: {
    kind: 'length',
    label: 'Height',
    bare: 'ft',
    initial: "8'",
    quick: ["8'", "9'", "10'"],
    usual: [24, 40 * 12],
    carry: true,
    when: inMode('room', 'perimeter'),
  },
  wallArea: { ...AREA, label: 'Wall area', allowZero: true, when: inMode('area') },
  ceilingArea: {
    ...AREA,
    label: 'Ceiling area',
    allowZero: true,
    optional: true,
    when: inMode('perimeter', 'area'),
  },
  ceiling: { kind: 'toggle', label: 'Ceiling', carry: true, when: inMode('room') },
} as const;

const OPENING_COUNT = { kind: 'count', initial: '0', stepper: true } as const;
const OPENING_AREA = { ...AREA, fold: 'Opening sizes', carry: true, quiet: true } as const;

export const OPENING_FIELDS = {
  doors: { ...OPENING_COUNT, label: 'Doors' },
  windows: { ...OPENING_COUNT, label: 'Windows' },
  doorArea: { ...OPENING_AREA, label: 'Each door', initial: '21' },
  windowArea: { ...OPENING_AREA, label: 'Each window', initial: '15' },
} as const;

/** In square feet. */
export type GrossArea = { walls: Fraction; ceiling: Fraction };

export function grossArea(
  mode: (typeof ROOM_MODES)[number]['value'],
  room: Values<typeof ROOM_FIELDS>,
): GrossArea {
  if (mode === 'room') {
    const { length, width, height, ceiling } = room;
    return {
      walls: squareFeet(length.add(width).mul(2), height),
      ceiling: ceiling ? squareFeet(length, width) : ZERO,
    };
  }
  const walls = mode === 'area' ? room.wallArea : squareFeet(room.perimeter, room.height);
  return { walls, ceiling: room.ceilingArea ?? ZERO };
}

export const countedOpenings = ({
  doors,
  doorArea,
  windows,
  windowArea,
}: Values<typeof OPENING_FIELDS>): Fraction => doorArea.mul(doors).add(windowArea.mul(windows));

/** Only the area mode lets both be 0. */
export const refuseNoArea = ({ walls, ceiling }: GrossArea): Refusal | null =>
  walls.add(ceiling).equals(0)
    ? refuse('wallArea', 'Wall area or ceiling area must be greater than 0')
    : null;

/** A ceiling holds no doors, so openings are set against the walls alone. */
export const refuseOpenings = (walls: Fraction, openings: Fraction, path: string): Refusal | null =>
  openings.gt(walls) ? refuse(path, 'Openings exceed wall area') : null;

export const formatArea = (area: Fraction): string => `${formatAmount(area)} sq ft`;
