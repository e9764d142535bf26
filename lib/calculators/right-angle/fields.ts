import { inMode, type Form, type Values } from '@/lib/forms/fields';
import { TURN_FIELD } from '@/lib/outline/form';

export const MAX_READINGS = 30;
const MAX_SIDES = 40;
export const MAX_PIERS = 100;
const MAX_OFFSETS = 4;
/** Corners, offset stakes and piers together. More would not fit in a saved record. */
export const MAX_STAKES = 180;
/** For lists that hold the extra stakes of a short tape too. */
export const MAX_STEPS = 2 * MAX_STAKES;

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
const SPOT = { ...NOTED, label: 'Spot' } as const;
const checking = inMode('corner', 'rectangle');
const inOutline = inMode('outline');
const inPolygon = inMode('polygon');
const staking = inMode('outline', 'polygon');
const fromCenter = (form: Form) => form.mode === 'polygon' && form.stakeFrom === 'center';
const onHouse = (form: Form) => form.house === 'yes' && !fromCenter(form);
const inRoom = inMode('walls');

export const ROD = { ...SETBACK, label: 'Rod reading', usual: [0, 25 * 12], fold: 'Slope' } as const;
const LOT_LINE = {
  ...SETBACK,
  when: (own: Form, whole: Form) => staking(own, whole) && !onHouse(whole),
  fold: 'Lot line',
} as const;
const TILE = {
  kind: 'length',
  bare: 'in',
  inchesOnly: true,
  optional: true,
  when: inRoom,
  fold: 'Tile',
} as const;

const OFFSET_FIELDS = {
  by: { ...LENGTH, label: 'Offset', usual: [1, 30 * 12] },
  way: {
    kind: 'choice',
    label: 'Offset runs',
    options: [
      { value: 'out', label: 'Outside' },
      { value: 'in', label: 'Inside' },
    ],
  },
  name: { kind: 'text', label: 'Offset name', hint: 'Such as Footing edge or Batter boards', maxLength: 30 },
} as const;
const FIRST_OFFSET = { when: staking, fold: 'Offset lines' } as const;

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
  spot: SPOT,
  first: { ...LENGTH, label: 'First pull' },
  second: { ...LENGTH, label: 'Second pull', optional: true },
  /** From an earlier version, in which a stake that was out left those pulled from it set. */
  keepsTicks: { kind: 'toggle', label: 'Keeps ticks' },
} as const;

export const FIELDS = {
  mode: {
    kind: 'choice',
    label: 'Mode',
    options: [
      { value: 'corner', label: 'Corner' },
      { value: 'rectangle', label: 'Rectangle' },
      { value: 'outline', label: 'Outline' },
      { value: 'polygon', label: 'Polygon' },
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
  tileLength: { ...TILE, label: 'Tile along AB', usual: [1, 96] },
  tileWidth: { ...TILE, label: 'Tile along AD', hint: 'If it is not square', usual: [1, 96] },
  joint: {
    ...TILE,
    label: 'Grout joint',
    offset: true,
    quick: ['1/16"', '1/8"', '3/16"', '1/4"'],
    usual: [0, 1],
  },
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
    fields: {
      length: { ...LENGTH, label: 'Length' },
      turn: TURN_FIELD,
      rod: { ...ROD, label: 'Rod at its start' },
    },
    max: MAX_SIDES,
    // The result lists the sides and the rows, by their letters.
    quiet: true,
    when: inOutline,
  },
  sideCount: {
    kind: 'count',
    label: 'Equal sides',
    hint: '6 for a hexagon, 8 for an octagon',
    min: 3,
    max: MAX_SIDES,
    initial: '6',
    stepper: true,
    when: inPolygon,
  },
  size: { ...SIDE, label: 'Size', when: inPolygon },
  sizeBy: {
    kind: 'choice',
    label: 'Size is measured',
    options: [
      { value: 'side', label: 'Along a side' },
      { value: 'flats', label: 'Across flats' },
      { value: 'corners', label: 'Across corners' },
    ],
    when: inPolygon,
  },
  stakeFrom: {
    kind: 'choice',
    label: 'Stake it from',
    options: [
      { value: 'center', label: 'The center' },
      { value: 'side', label: 'Side AB' },
    ],
    when: inPolygon,
  },
  house: {
    kind: 'toggle',
    label: 'AB is a house wall',
    quiet: true,
    when: (own: Form, whole: Form) => staking(own, whole) && !fromCenter(whole),
  },
  pins: {
    ...LOT_LINE,
    label: 'Pin 1 to pin 2',
    hint: "The lot line that AB faces. Pin 1 is at A's end.",
    offset: false,
    usual: [10 * 12, 1000 * 12],
  },
  fromPin: { ...LOT_LINE, label: 'Side setback', hint: 'Along that line, from pin 1 to even with A' },
  setbackA: { ...LOT_LINE, label: 'Setback at A', hint: 'Square from the lot line' },
  setbackB: { ...LOT_LINE, label: 'Setback at B', hint: 'If AB is not parallel to it' },
  rodA: { ...ROD, label: 'Rod at A', when: checking },
  rodB: { ...ROD, label: 'Rod at B', when: checking },
  rodC: { ...ROD, label: 'Rod at C', when: inMode('rectangle') },
  rodD: { ...ROD, label: 'Rod at D', when: checking },
  levelLine: {
    ...ROD,
    label: 'Level line height',
    hint: 'Above the highest corner, for batter boards or posts',
    when: inMode('corner', 'rectangle', 'outline', 'polygon'),
  },
  /** Those that `sides` has no place for. */
  rods: {
    ...UNSEEN,
    kind: 'list',
    label: 'Rod readings',
    itemLabel: 'Rod',
    fields: { spot: SPOT, rod: { ...ROD, optional: false } },
    max: MAX_STEPS,
    when: staking,
  },
  rows: {
    kind: 'list',
    label: 'Pier rows',
    itemLabel: 'Row',
    fields: ROW_FIELDS,
    max: 12,
    quiet: true,
    when: staking,
    fold: 'Piers and posts',
  },
  offset: {
    ...OFFSET_FIELDS.by,
    ...SETBACK,
    ...FIRST_OFFSET,
    hint: 'Out to batter boards, or in from the footing to the wall face',
  },
  offsetTo: { ...OFFSET_FIELDS.way, ...FIRST_OFFSET, quiet: true },
  offsetName: { ...OFFSET_FIELDS.name, ...FIRST_OFFSET },
  offsets: {
    ...FIRST_OFFSET,
    kind: 'list',
    label: 'More offsets',
    itemLabel: 'Added offset',
    fields: OFFSET_FIELDS,
    max: MAX_OFFSETS - 1,
    quiet: true,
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
    when: inMode('corner', 'rectangle', 'outline', 'polygon'),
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
    max: MAX_STEPS,
    when: staking,
  },
  /** A stake's spot for each time that it was found out of place and then checked again. */
  moves: {
    ...UNSEEN,
    kind: 'list',
    label: 'Moved stakes',
    itemLabel: 'Move',
    fields: { spot: SPOT },
    max: MAX_STEPS,
    when: staking,
  },
  /** Angled sides that close as they were entered are left so, which keeps an earlier version's stakes where they are. */
  exactSides: { ...UNSEEN, kind: 'toggle', label: 'Exact sides', when: inOutline },
  /** Which readings Calculate emptied because they were left over from before, so that the result can say so. */
  dropped: {
    ...ON_THE_RESULT,
    label: 'Dropped readings',
    options: [
      { value: 'none', label: 'None' },
      { value: 'all', label: 'All' },
      { value: 'sides', label: 'Opposite sides' },
      { value: 'd1', label: 'Diagonal AC' },
      { value: 'd2', label: 'Diagonal BD' },
    ],
    when: checking,
  },
  // The rest are never part of a result. They only tell the next Calculate what came before.
  /** The sides and readings that were keyed since, by name. Those are new even where they match the last ones. */
  keyed: { ...UNSEEN, ...NOTED, label: 'Keyed', when: () => false },
  /** The first of several readings, when the keypad was closed before the rest were in. */
  halfRead: {
    ...UNSEEN,
    kind: 'list',
    label: 'Readings so far',
    itemLabel: 'Reading',
    fields: { label: { ...NOTED, label: 'Line' }, reading: { ...LENGTH, label: 'Reading' } },
    max: 4,
    when: () => false,
  },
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
    max: 5,
    when: () => false,
  },
} as const;

export type RightAngleInput = Values<typeof FIELDS>;
export type Reading = Values<typeof READING_FIELDS>;
export type PierRowInput = Values<typeof ROW_FIELDS>;
export type CheckInput = Values<typeof CHECK_FIELDS>;
export type Held = RightAngleInput['held'];
/** The modes that square one corner or rectangle. */
export type SquareMode = Exclude<RightAngleInput['mode'], 'outline' | 'polygon' | 'walls'>;

/** In inches, or null for a tape of any length. */
export const tapeLength = ({ tape }: RightAngleInput): number | null =>
  tape === 'any' ? null : Number(tape) * 12;
