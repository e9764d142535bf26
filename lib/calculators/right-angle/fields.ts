import { inMode, type Form, type Values } from '@/lib/forms/fields';
import { TURN_FIELD } from '@/lib/outline/form';

export const MAX_READINGS = 30;
const MAX_SIDES = 40;
export const MAX_PIERS = 100;

const LENGTH = {
  kind: 'length',
  bare: 'ft',
  decimalFeet: (whole: Form) => whole.units === 'decimal',
} as const;
const SIDE = { ...LENGTH, usual: [12, 300 * 12] } as const;
const SETBACK = { ...LENGTH, offset: true, optional: true } as const;
const OPPOSITE_SIDE = {
  ...LENGTH,
  optional: true,
  when: inMode('rectangle'),
  fold: 'Opposite sides',
} as const;
const UNSEEN = { hidden: true, quiet: true } as const;
const ON_THE_RESULT = { ...UNSEEN, kind: 'choice' } as const;
const NOTED = { kind: 'text', maxLength: 200 } as const;
const checking = inMode('corner', 'rectangle');
const inOutline = inMode('outline');
const inRoom = inMode('walls');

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
  d1: { ...LENGTH, label: 'Diagonal AC', brief: 'AC', optional: true, when: inMode('rectangle') },
  d2: { ...LENGTH, label: 'Diagonal BD', brief: 'BD', optional: true, when: inMode('rectangle') },
  a2: { ...OPPOSITE_SIDE, label: 'Side DC', hint: 'As measured, opposite AB' },
  b2: { ...OPPOSITE_SIDE, label: 'Side BC', hint: 'As measured, opposite AD' },
} as const;

const EARLIER = {
  ...UNSEEN,
  kind: 'list',
  label: 'Earlier readings',
  itemLabel: 'Reading',
  fields: READING_FIELDS,
  max: MAX_READINGS - 1,
  when: checking,
} as const;

const ROW_FIELDS = {
  side: { kind: 'count', label: 'Along side', min: 1, max: MAX_SIDES, itemOf: 'sides', initial: '1' },
  by: {
    kind: 'choice',
    label: 'Space them by',
    options: [
      { value: 'count', label: 'Count' },
      { value: 'spacing', label: 'Max spacing' },
    ],
  },
  count: {
    kind: 'count',
    label: 'Piers',
    min: 1,
    max: MAX_PIERS,
    initial: '3',
    stepper: true,
    when: (row: Form) => row.by !== 'spacing',
  },
  spacing: {
    ...LENGTH,
    label: 'Max spacing',
    usual: [12, 40 * 12],
    when: (row: Form) => row.by === 'spacing',
  },
  setback: { ...SETBACK, label: 'Setback', hint: 'In from the side' },
  inset: { ...SETBACK, label: 'End inset', hint: 'In from each end' },
} as const;

/** One stake's readings, from the two stakes named. `spot` is where the plan had them all at the time. */
const CHECK_FIELDS = {
  stake: { ...NOTED, label: 'Stake' },
  from: { ...NOTED, label: 'From' },
  spot: { ...NOTED, label: 'Spot' },
  first: { ...LENGTH, label: 'First pull' },
  second: { ...LENGTH, label: 'Second pull', optional: true },
} as const;

export const FIELDS = {
  mode: {
    kind: 'choice',
    label: 'Mode',
    options: [
      { value: 'corner', label: 'Corner' },
      { value: 'rectangle', label: 'Rectangle' },
      { value: 'outline', label: 'Outline' },
      { value: 'walls', label: 'Fixed walls' },
      { value: 'side', label: 'Missing side' },
    ],
  },
  a: { ...SIDE, label: 'Side AB', when: inMode('corner', 'rectangle', 'walls', 'side') },
  b: { ...SIDE, label: 'Side AD', when: inMode('corner', 'rectangle', 'walls') },
  diagonal: { ...LENGTH, label: 'Diagonal BD', brief: 'BD', when: inMode('side') },
  ...READING_FIELDS,
  dc: { ...SIDE, label: 'Side DC', brief: 'DC', when: inRoom },
  bc: { ...SIDE, label: 'Side BC', brief: 'BC', when: inRoom },
  ac: { ...LENGTH, label: 'Diagonal AC', brief: 'AC', when: inRoom },
  bd: { ...LENGTH, label: 'BD, as a check', brief: 'BD', optional: true, when: inRoom },
  batter: {
    ...SETBACK,
    label: 'Stake to batter board',
    hint: 'How far the string runs past the stake that moves',
    usual: [6, 30 * 12],
    when: inMode('corner'),
    fold: 'Batter board',
  },
  sides: {
    kind: 'list',
    label: 'Sides',
    itemLabel: 'Side',
    fields: { length: { ...LENGTH, label: 'Length' }, turn: TURN_FIELD },
    max: MAX_SIDES,
    // The result lists the sides and the rows, by their letters.
    quiet: true,
    when: inOutline,
  },
  house: { kind: 'toggle', label: 'AB is a house wall', quiet: true, when: inOutline },
  rows: {
    kind: 'list',
    label: 'Pier rows',
    itemLabel: 'Row',
    fields: ROW_FIELDS,
    max: 12,
    quiet: true,
    when: inOutline,
    fold: 'Piers and posts',
  },
  offset: {
    ...SETBACK,
    label: 'Offset',
    hint: 'Out to batter boards, or in from the footing to the wall face',
    usual: [1, 30 * 12],
    when: inOutline,
    fold: 'Offset lines',
  },
  offsetTo: {
    kind: 'choice',
    label: 'Offset runs',
    options: [
      { value: 'out', label: 'Outside' },
      { value: 'in', label: 'Inside' },
    ],
    quiet: true,
    when: inOutline,
    fold: 'Offset lines',
  },
  units: {
    kind: 'choice',
    label: 'Units',
    options: [
      { value: 'feet', label: 'Feet and inches' },
      { value: 'decimal', label: 'Decimal feet' },
    ],
    quiet: true,
    remember: true,
  },
  held: {
    ...ON_THE_RESULT,
    label: 'Fixed side',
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
    when: inMode('corner', 'rectangle', 'outline'),
  },
  tape: {
    ...ON_THE_RESULT,
    label: 'Tape',
    options: [
      { value: '25', label: "25'" },
      { value: '35', label: "35'" },
      { value: '50', label: "50'" },
      { value: '100', label: "100'" },
      { value: 'any', label: 'Any' },
    ],
    initial: 'any',
    remember: true,
  },
  earlier: EARLIER,
  checks: {
    ...UNSEEN,
    kind: 'list',
    label: 'Checked stakes',
    itemLabel: 'Check',
    fields: CHECK_FIELDS,
    max: 2 * MAX_SIDES + MAX_PIERS,
    when: inOutline,
  },
  /** Which readings Calculate emptied because they were left over from before, so that the result can say so. */
  dropped: {
    ...ON_THE_RESULT,
    label: 'Dropped readings',
    options: [
      { value: 'none', label: 'None' },
      { value: 'all', label: 'All' },
      { value: 'sides', label: 'Opposite sides' },
    ],
    oneResult: true,
    when: checking,
  },
  // The rest are never part of a result. They only tell the next Calculate what came before.
  /** The readings have just come from Measure again, so they are new even where they match the last ones. */
  justTaped: { ...UNSEEN, kind: 'toggle', label: 'Just taped', oneResult: true, when: () => false },
  /** Each mode's last result, while another mode is in use. */
  parked: {
    ...UNSEEN,
    kind: 'list',
    label: 'Runs in other modes',
    itemLabel: 'Run',
    fields: {
      mode: { ...NOTED, label: 'Mode' },
      a: { ...LENGTH, label: 'AB' },
      b: { ...LENGTH, label: 'AD' },
      ...READING_FIELDS,
      earlier: EARLIER,
    },
    max: 2,
    when: () => false,
  },
} as const;

export type RightAngleInput = Values<typeof FIELDS>;
export type Reading = Values<typeof READING_FIELDS>;
export type PierRowInput = Values<typeof ROW_FIELDS>;
export type CheckInput = Values<typeof CHECK_FIELDS>;
export type Held = RightAngleInput['held'];
/** The modes that square one corner or rectangle. */
export type SquareMode = Exclude<RightAngleInput['mode'], 'outline' | 'walls'>;

/** In inches, or null for a tape of any length. */
export const tapeLength = ({ tape }: RightAngleInput): number | null =>
  tape === 'any' ? null : Number(tape) * 12;
