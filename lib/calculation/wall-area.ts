import type Fraction from 'fraction.js';

import { formatAmount } from '@/lib/measure/format';

import { refuse, type Labels, type Refusal } from './definition';

export const ROOM_LABELS: Labels = {
  names: [
    'Room',
    'Bedroom',
    'Bath',
    'Closet',
    'Kitchen',
    'Living',
    'Hall',
    'Garage',
    'Dining',
    'Office',
    'Laundry',
    'Stairwell',
  ],
  saveAndNext: 'Save and next room',
};

/** Only the area mode lets both be 0. */
export const refuseNoArea = ({ walls, ceiling }: Record<'walls' | 'ceiling', Fraction>): Refusal | null =>
  walls.add(ceiling).equals(0)
    ? refuse('wallArea', 'Wall area or ceiling area must be greater than 0')
    : null;

/** A ceiling holds no doors, so openings are set against the walls alone. */
export const refuseOpenings = (walls: Fraction, openings: Fraction, path: string): Refusal | null =>
  openings.gt(walls) ? refuse(path, 'Openings exceed wall area') : null;

export const formatArea = (area: Fraction): string => `${formatAmount(area)} sq ft`;
