import { inMode, type Values } from '@/lib/forms/fields';

export const MAX_READINGS = 30;

const LENGTH = { kind: 'length', bare: 'ft' } as const;
const SIDE = { ...LENGTH, usual: [12, 300 * 12] } as const;
const OPPOSITE_SIDE = {
  ...LENGTH,
  optional: true,
  when: inMode('rectangle'),
  fold: 'Opposite sides',
} as const;
const ON_THE_RESULT = { kind: 'choice', hidden: true, quiet: true } as const;
const checking = inMode('corner', 'rectangle');

/** The fields of one set of tape readings. The sides `a` and `b` are the layout, not readings. */
export const READING_FIELDS = {
  measured: {
    ...LENGTH,
    label: 'Measured diagonal BD',
    brief: 'BD',
    hint: 'Add it to see which stake to move',
    optional: true,
    when: inMode('corner'),
  },
  d1: { ...LENGTH, label: 'Diagonal AC', brief: 'AC', when: inMode('rectangle') },
  d2: { ...LENGTH, label: 'Diagonal BD', brief: 'BD', when: inMode('rectangle') },
  a2: { ...OPPOSITE_SIDE, label: 'Side DC', hint: 'As measured, opposite AB' },
  b2: { ...OPPOSITE_SIDE, label: 'Side BC', hint: 'As measured, opposite AD' },
} as const;

// Between a change of mode and Calculate, the run still holds readings that have no AC.
const EARLIER_FIELDS = {
  ...READING_FIELDS,
  d1: { ...READING_FIELDS.d1, optional: true },
  d2: { ...READING_FIELDS.d2, optional: true },
} as const;

export const FIELDS = {
  mode: {
    kind: 'choice',
    label: 'Mode',
    options: [
      { value: 'corner', label: 'Corner' },
      { value: 'rectangle', label: 'Rectangle' },
      { value: 'side', label: 'Missing side' },
    ],
  },
  a: { ...SIDE, label: 'Side AB' },
  b: { ...SIDE, label: 'Side AD', when: checking },
  diagonal: { ...LENGTH, label: 'Diagonal BD', brief: 'BD', when: inMode('side') },
  ...READING_FIELDS,
  batter: {
    ...LENGTH,
    label: 'Stake to batter board',
    hint: 'How far the string runs past the stake that moves',
    optional: true,
    offset: true,
    usual: [6, 30 * 12],
    when: inMode('corner'),
    fold: 'Batter board',
  },
  held: {
    ...ON_THE_RESULT,
    label: 'Held side',
    options: [
      { value: 'a', label: 'AB' },
      { value: 'b', label: 'AD' },
    ],
    when: checking,
  },
  tolerance: {
    ...ON_THE_RESULT,
    label: 'Tolerance',
    options: [
      { value: '1/8', label: '1/8"' },
      { value: '1/4', label: '1/4"' },
      { value: '1/2', label: '1/2"' },
      { value: 'per100', label: `3/4" per 100'` },
    ],
    initial: '1/4',
    remember: true,
    when: checking,
  },
  tape: {
    ...ON_THE_RESULT,
    label: 'Tape',
    options: [
      { value: '25', label: "25'" },
      { value: '35', label: "35'" },
      { value: '100', label: "100'" },
      { value: 'any', label: 'Any' },
    ],
    initial: 'any',
    remember: true,
  },
  earlier: {
    kind: 'list',
    label: 'Earlier readings',
    itemLabel: 'Reading',
    fields: EARLIER_FIELDS,
    max: MAX_READINGS - 1,
    hidden: true,
    quiet: true,
    when: checking,
  },
} as const;

export type RightAngleInput = Values<typeof FIELDS>;
export type Reading = Values<typeof EARLIER_FIELDS>;
export type Mode = RightAngleInput['mode'];
export type Held = RightAngleInput['held'];
