import type { Form } from '@/lib/forms/fields';
import { hasCeiling, type When } from '@/lib/room/conditions';

import { BOARD_TYPES, type BoardType } from './boards';
import { isDoubled, usesBoard, usesFiveEighths } from './conditions';

const RATE = { fold: 'Coverage', remember: true, quiet: true, keepsChoices: true } as const;

const ceilingOn =
  (spacing: string, underRooms: boolean): When =>
  (form) =>
    hasCeiling(form) &&
    (form.ceilingFraming === 'same' ? form.framing : form.ceilingFraming) === spacing &&
    (form.use === 'garageUnder') === underRooms;

const screwsPerSheet = (label: string, initial: string, when: When) =>
  ({ ...RATE, kind: 'decimal', label, unit: 'per 4×8', max: 999, initial, when }) as const;

const screwsPerPound = (length: string, initial: string, when: When) =>
  ({ ...RATE, kind: 'count', label: `${length} screws`, unit: 'per lb', min: 1, initial, when }) as const;

const weight = (type: BoardType, initial: string) =>
  ({
    ...RATE,
    kind: 'decimal',
    label: BOARD_TYPES[type].label,
    unit: 'lb per sq ft',
    max: 10,
    initial,
    when: (form: Form) => usesBoard(form, type),
  }) as const;

/** The rates behind the supplies. docs/drywall.md gives each one's source. */
export const COVERAGE_FIELDS = {
  wallScrews16: screwsPerSheet('Wall screws', '28', (form) => form.framing === '16'),
  wallScrews24: screwsPerSheet('Wall screws', '25', (form) => form.framing === '24'),
  ceilingScrews16: screwsPerSheet('Ceiling screws', '35', ceilingOn('16', false)),
  ceilingScrews24: screwsPerSheet('Ceiling screws', '25', ceilingOn('24', false)),
  garageScrews16: screwsPerSheet('Ceiling screws', '63', ceilingOn('16', true)),
  garageScrews24: screwsPerSheet('Ceiling screws', '45', ceilingOn('24', true)),
  shortScrews: screwsPerPound('1 1/4"', '238', () => true),
  longScrews: screwsPerPound(
    '1 5/8"',
    '150',
    (form) => usesFiveEighths(form) || usesBoard(form, 'quarter') || isDoubled(form),
  ),
  longestScrews: screwsPerPound('2"', '120', (form) => usesFiveEighths(form) && isDoubled(form)),
  tapeRate: {
    ...RATE,
    kind: 'decimal',
    label: 'Tape',
    unit: 'ft per 1,000 sq ft',
    max: 9999,
    initial: '370',
  },
  compoundRate: {
    ...RATE,
    kind: 'decimal',
    label: 'Compound',
    unit: 'gal per 1,000 sq ft',
    max: 999,
    initial: '10',
  },
  screwBox: {
    ...RATE,
    kind: 'choice',
    picker: true,
    label: 'Screws come in',
    initial: '5',
    options: [
      { value: '1', label: '1 lb box' },
      { value: '5', label: '5 lb box' },
      { value: '25', label: '25 lb box' },
    ],
  },
  tapeRoll: {
    ...RATE,
    kind: 'choice',
    picker: true,
    label: 'Tape roll',
    initial: '250',
    options: [
      { value: '75', label: '75 ft' },
      { value: '250', label: '250 ft' },
      { value: '500', label: '500 ft' },
    ],
  },
  compoundPack: {
    ...RATE,
    kind: 'choice',
    picker: true,
    label: 'Compound comes in',
    options: [
      { value: 'pail', label: '4.5 gal pail' },
      { value: 'carton', label: '3.5 gal carton' },
    ],
  },
  regularWeight: weight('regular', '1.6'),
  lightweightWeight: weight('lightweight', '1.25'),
  moistureWeight: weight('moisture', '1.6'),
  typeXWeight: weight('typeX', '2.2'),
  ceilingWeight: weight('ceiling', '1.6'),
  backerWeight: weight('backer', '2.4'),
  thickMoistureWeight: weight('thickMoisture', '2.2'),
  threeEighthsWeight: weight('threeEighths', '1.4'),
  quarterWeight: weight('quarter', '1.2'),
} as const;
