import { WASTE } from '@/lib/calculation/materials';
import { OPENING_FIELDS, ROOM_FIELDS, ROOM_MODES } from '@/lib/calculation/wall-area';
import { AREA, inMode, type Form, type Option, type Values } from '@/lib/forms/fields';
import { itemsAt, textAt } from '@/lib/forms/form';

import { BOARD_TYPES, SHEETS, type BoardType } from './boards';

const MAX_WALLS = 40;
export const MAX_OPENINGS = 100;
const MAX_EXTRAS = 20;

const FOLD = {
  deductions: 'Deductions',
  shape: 'Vault, soffits and corners',
  board: 'Board and framing',
  rates: 'Rates',
} as const;

const optionsOf = <Value extends string>(table: Record<Value, { label: string }>): Option<Value>[] =>
  (Object.keys(table) as Value[]).map((value) => ({ value, label: table[value].label }));

const SAME = { value: 'same', label: 'As walls' } as const;
const LAYERS = [
  { value: '1', label: '1 layer' },
  { value: '2', label: '2 layers' },
] as const;
const SPACINGS = [
  { value: '16', label: '16"' },
  { value: '24', label: '24"' },
] as const;

type When = (own: Form, whole: Form) => boolean;

const isDrawn = inMode('room', 'walls');

const ceilingIs = (form: Form, ...shapes: string[]) =>
  form.mode === 'walls' && shapes.includes(textAt(form, 'ceilingShape'));

const roomHasCeiling = (form: Form) => form.mode === 'room' && form.ceiling === 'yes';

const takesCeilingArea: When = (form) => inMode('perimeter', 'area')(form, form) || ceilingIs(form, 'area');

const hasCeiling: When = (form) =>
  roomHasCeiling(form) ||
  ceilingIs(form, 'flat', 'vaulted') ||
  (takesCeilingArea(form, form) && form.ceilingArea !== '') ||
  itemsAt(form, 'extras').some(({ overhead }) => overhead === 'yes');

const hasCeilingBoard: When = (form) => hasCeiling(form, form) && form.ceilingBoard !== 'same';

const usesBoard = (form: Form, type: BoardType) =>
  form.board === type || (hasCeiling(form, form) && form.ceilingBoard === type);

const ceilingOn =
  (spacing: string, underRooms: boolean): When =>
  (form) =>
    hasCeiling(form, form) &&
    (form.ceilingFraming === 'same' ? form.framing : form.ceilingFraming) === spacing &&
    (form.use === 'garageUnder') === underRooms;

const NAME = { kind: 'text', label: 'Name', maxLength: 30 } as const;
const SPAN = { kind: 'length', bare: 'ft', usual: [18, 100 * 12] } as const;
const HEIGHT = { kind: 'length', bare: 'ft', usual: [12, 40 * 12] } as const;
const RISES = ["2'", "4'", "6'"];

const WALL_FIELDS = {
  name: NAME,
  length: { ...SPAN, label: 'Length', usual: [4, 100 * 12] },
  height: { ...HEIGHT, label: 'Height', initial: "8'" },
  shape: {
    kind: 'choice',
    label: 'Top',
    quiet: true,
    options: [
      { value: 'level', label: 'Level' },
      { value: 'gable', label: 'Gable' },
      { value: 'raked', label: 'Raked' },
    ],
  },
  peak: {
    ...HEIGHT,
    label: 'Peak height',
    hint: 'From the floor, at the middle of the wall',
    when: (wall: Form) => wall.shape === 'gable',
  },
  rightHeight: {
    ...HEIGHT,
    label: 'Right height',
    hint: 'Height is then the left end',
    when: (wall: Form) => wall.shape === 'raked',
  },
  bothFaces: { kind: 'toggle', label: 'Both faces', quiet: true },
} as const;

export const OPENING_KINDS = {
  door: { label: 'Door' },
  window: { label: 'Window' },
  garage: { label: 'Garage door' },
} as const;

const MEASURED_OPENING_FIELDS = {
  kind: { kind: 'choice', label: 'Kind', options: optionsOf(OPENING_KINDS) },
  width: { kind: 'length', label: 'Width', bare: 'ft', usual: [8, 20 * 12] },
  height: { kind: 'length', label: 'Height', bare: 'ft', usual: [8, 20 * 12] },
  wall: {
    kind: 'count',
    label: 'Wall',
    min: 1,
    max: MAX_WALLS,
    initial: '1',
    stepper: true,
    itemOf: 'walls',
    when: isDrawn,
  },
  position: { kind: 'length', label: 'From left', bare: 'ft', offset: true, optional: true, when: isDrawn },
  sill: { kind: 'length', label: 'Sill height', bare: 'ft', offset: true, initial: '0"', when: isDrawn },
} as const;

const bySize = (extra: Form) => extra.by === 'size';

const EXTRA_FIELDS = {
  name: NAME,
  by: {
    kind: 'choice',
    label: 'Measured by',
    quiet: true,
    options: [
      { value: 'area', label: 'Area' },
      { value: 'size', label: 'Length × width' },
    ],
  },
  area: { ...AREA, label: 'Area', when: (extra: Form) => !bySize(extra) },
  length: { kind: 'length', label: 'Length', bare: 'ft', usual: [4, 200 * 12], when: bySize },
  width: { kind: 'length', label: 'Width', bare: 'ft', usual: [3, 100 * 12], when: bySize },
  overhead: { kind: 'toggle', label: 'Ceiling board', quiet: true },
} as const;

const BOARD = { kind: 'choice', fold: FOLD.board, carry: true } as const;
const SPARE = { kind: 'count', initial: '0', stepper: true, fold: FOLD.board, quiet: true } as const;
const FOR_THE_PLAN = { kind: 'count', initial: '0', hidden: true, quiet: true, oneResult: true } as const;
const RATE = { fold: FOLD.rates, remember: true, quiet: true } as const;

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

const doubled: When = (form) =>
  form.layers === '2' || (hasCeilingBoard(form, form) && form.ceilingLayers === '2');

export const DRYWALL_FIELDS = {
  mode: {
    kind: 'choice',
    label: 'Measured by',
    carry: true,
    options: [...ROOM_MODES, { value: 'walls', label: 'Walls' }],
  },
  walls: {
    kind: 'list',
    label: 'Walls',
    itemLabel: 'Wall',
    fields: WALL_FIELDS,
    max: MAX_WALLS,
    when: inMode('walls'),
  },
  ceilingShape: {
    kind: 'choice',
    label: 'Ceiling',
    carry: true,
    when: inMode('walls'),
    options: [
      { value: 'none', label: 'None' },
      { value: 'flat', label: 'Flat' },
      { value: 'vaulted', label: 'Vaulted' },
      { value: 'area', label: 'By area' },
    ],
  },
  ceilingLength: {
    ...SPAN,
    label: 'Ceiling length',
    brief: 'ceiling',
    when: (form: Form) => ceilingIs(form, 'flat', 'vaulted'),
  },
  ceilingWidth: { ...SPAN, label: 'Ceiling width', when: (form: Form) => ceilingIs(form, 'flat', 'vaulted') },
  ceilingRise: {
    ...HEIGHT,
    label: 'Ceiling rise',
    brief: 'rise',
    quick: RISES,
    hint: 'From the top of the walls to the ridge, which runs the length',
    when: (form: Form) => ceilingIs(form, 'vaulted'),
  },
  ...ROOM_FIELDS,
  ceilingArea: { ...ROOM_FIELDS.ceilingArea, when: takesCeilingArea },
  doors: OPENING_FIELDS.doors,
  windows: OPENING_FIELDS.windows,
  openings: {
    kind: 'list',
    label: 'Measured openings',
    itemLabel: 'Opening',
    fields: MEASURED_OPENING_FIELDS,
    max: MAX_OPENINGS,
  },
  sheet: { kind: 'choice', label: 'Sheet', carry: true, options: optionsOf(SHEETS) },
  waste: WASTE,

  board: { ...BOARD, label: 'Board', options: optionsOf(BOARD_TYPES) },
  layers: { ...BOARD, label: 'Layers', quiet: true, options: LAYERS },
  framing: { ...BOARD, label: 'Framing', options: SPACINGS },
  ceilingBoard: {
    ...BOARD,
    label: 'Ceiling board',
    quiet: true,
    when: hasCeiling,
    options: [SAME, ...optionsOf(BOARD_TYPES)],
  },
  ceilingSheet: {
    ...BOARD,
    label: 'Ceiling sheet',
    quiet: true,
    when: hasCeilingBoard,
    options: [SAME, ...optionsOf(SHEETS)],
  },
  ceilingLayers: {
    ...BOARD,
    label: 'Ceiling layers',
    quiet: true,
    when: hasCeilingBoard,
    options: [SAME, ...LAYERS],
  },
  ceilingFraming: {
    ...BOARD,
    label: 'Ceiling framing',
    quiet: true,
    when: hasCeiling,
    options: [SAME, ...SPACINGS],
  },
  joists: {
    kind: 'choice',
    label: 'Joists span',
    fold: FOLD.board,
    quiet: true,
    when: (form: Form) => (roomHasCeiling(form) && form.rise === '') || ceilingIs(form, 'flat'),
    options: [
      { value: 'short', label: 'Shorter way' },
      { value: 'long', label: 'Longer way' },
    ],
  },
  use: {
    kind: 'choice',
    label: 'Room is',
    fold: FOLD.board,
    quiet: true,
    options: [
      { value: 'living', label: 'Living space' },
      { value: 'garage', label: 'Garage' },
      { value: 'garageUnder', label: 'Garage under rooms' },
    ],
  },
  extraSheets: { ...SPARE, label: 'Extra sheets' },
  extraCeilingSheets: { ...SPARE, label: 'Extra ceiling sheets', when: hasCeilingBoard },
  planSheets: { ...FOR_THE_PLAN, label: 'Sheets added for the plan' },
  planCeilingSheets: { ...FOR_THE_PLAN, label: 'Ceiling sheets added for the plan', when: hasCeilingBoard },

  rise: {
    ...HEIGHT,
    label: 'Vault rise',
    quick: RISES,
    hint: 'From the top of the walls to the ridge, which runs the length. Both end walls become gables.',
    optional: true,
    fold: FOLD.shape,
    when: roomHasCeiling,
  },
  corners: {
    kind: 'count',
    label: 'Outside corners',
    initial: '0',
    stepper: true,
    fold: FOLD.shape,
    quiet: true,
  },
  extras: {
    kind: 'list',
    label: 'Extra areas',
    itemLabel: 'Extra area',
    hint: 'Soffits, closets and chases',
    fields: EXTRA_FIELDS,
    max: MAX_EXTRAS,
    fold: FOLD.shape,
  },

  deduct: {
    kind: 'choice',
    label: 'Deduct',
    fold: FOLD.deductions,
    carry: true,
    quiet: true,
    options: [
      { value: 'all', label: 'All' },
      { value: 'large', label: 'Over 32 sq ft' },
      { value: 'none', label: 'None' },
    ],
  },
  doorArea: { ...OPENING_FIELDS.doorArea, label: 'Each counted door', fold: FOLD.deductions },
  windowArea: { ...OPENING_FIELDS.windowArea, label: 'Each counted window', fold: FOLD.deductions },

  wallScrews16: screwsPerSheet('Wall screws', '28', (form) => form.framing === '16'),
  wallScrews24: screwsPerSheet('Wall screws', '25', (form) => form.framing === '24'),
  ceilingScrews16: screwsPerSheet('Ceiling screws', '35', ceilingOn('16', false)),
  ceilingScrews24: screwsPerSheet('Ceiling screws', '25', ceilingOn('24', false)),
  garageScrews16: screwsPerSheet('Ceiling screws', '63', ceilingOn('16', true)),
  garageScrews24: screwsPerSheet('Ceiling screws', '45', ceilingOn('24', true)),
  shortScrews: screwsPerPound('1 1/4"', '238', () => true),
  longScrews: screwsPerPound('1 5/8"', '150', (form) => usesBoard(form, 'typeX') || doubled(form, form)),
  longestScrews: screwsPerPound('2"', '120', (form) => usesBoard(form, 'typeX') && doubled(form, form)),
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
  tapeRoll: {
    ...RATE,
    kind: 'choice',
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
} as const;

export type RoomInput = Values<typeof DRYWALL_FIELDS>;
export type MeasuredOpening = RoomInput['openings'][number];
