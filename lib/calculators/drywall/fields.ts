import { WASTE } from '@/lib/calculation/materials';
import { OPENING_FIELDS, ROOM_FIELDS, ROOM_MODES } from '@/lib/calculation/wall-area';
import { inMode, type Form, type Values } from '@/lib/forms/fields';

import { BOARD_TYPES, SHEETS } from './boards';
import {
  ceilingDiffers,
  ceilingIs,
  hasCeiling,
  hasCeilingBoard,
  isDrawn,
  isMeasured,
  roomHasCeiling,
  takesCeilingArea,
} from './conditions';
import { COVERAGE_FIELDS } from './coverage-fields';
import {
  COUNT_FIELDS,
  EXTRA_FIELDS,
  MAX_WALLS,
  MEASURED_OPENING_FIELDS,
  optionsOf,
  RISE,
  SPAN,
  VAULT_FIELDS,
  WALL_FIELDS,
} from './item-fields';

export const MAX_OPENINGS = 100;

const FOLD = {
  deductions: 'Deductions',
  shape: 'Closets, tub, soffits and vault',
  board: 'Board, framing and finish',
} as const;

const SAME = { value: 'same', label: 'As walls' } as const;
const LAYERS = [
  { value: '1', label: '1 layer' },
  { value: '2', label: '2 layers' },
] as const;
const SPACINGS = [
  { value: '16', label: '16"' },
  { value: '24', label: '24"' },
] as const;

const [ROOM, ...BY_TOTALS] = ROOM_MODES;
const isRectangle = (form: Form) => ceilingIs(form, 'flat', 'vaulted');

const BOARD = { kind: 'choice', fold: FOLD.board, carry: true, when: isMeasured } as const;
const OF_CEILING = { ...BOARD, quiet: true, when: hasCeiling } as const;
const SPARE = { kind: 'count', initial: '0', stepper: true, fold: FOLD.board, quiet: true } as const;
const FOR_THE_PLAN = { hidden: true, quiet: true, oneResult: true, when: isMeasured } as const;
const PLAN_SHEETS = { ...FOR_THE_PLAN, kind: 'count', initial: '0' } as const;
const COUNTS = { kind: 'list', itemLabel: 'Count', fields: COUNT_FIELDS, max: 80 } as const;
const DEDUCTION = { fold: FOLD.deductions, when: isMeasured } as const;

export const DRYWALL_FIELDS = {
  mode: {
    kind: 'choice',
    label: 'Measured by',
    carry: true,
    options: [ROOM, { value: 'walls', label: 'Walls' }, ...BY_TOTALS, { value: 'tally', label: 'Tally' }],
  },
  tally: { ...COUNTS, label: 'Tally', when: inMode('tally') },
  length: ROOM_FIELDS.length,
  width: ROOM_FIELDS.width,
  perimeter: ROOM_FIELDS.perimeter,
  walls: {
    kind: 'list',
    label: 'Walls',
    itemLabel: 'Wall',
    fields: WALL_FIELDS,
    max: MAX_WALLS,
    when: inMode('walls'),
  },
  height: { ...ROOM_FIELDS.height, when: inMode('room', 'perimeter', 'walls') },
  wallArea: ROOM_FIELDS.wallArea,
  ceiling: ROOM_FIELDS.ceiling,
  ceilingShape: {
    kind: 'choice',
    label: 'Ceiling',
    carry: true,
    when: inMode('walls'),
    options: [
      { value: 'none', label: 'None' },
      { value: 'outline', label: 'Follows the walls' },
      { value: 'flat', label: 'Flat, by size' },
      { value: 'vaulted', label: 'Vault, by size' },
      { value: 'area', label: 'By area' },
    ],
  },
  vaults: {
    kind: 'list',
    label: 'Vaults',
    itemLabel: 'Vault',
    fields: VAULT_FIELDS,
    max: 4,
    when: (form: Form) => ceilingIs(form, 'outline'),
  },
  ceilingLength: { ...SPAN, label: 'Ceiling length', brief: 'ceiling', when: isRectangle },
  ceilingWidth: { ...SPAN, label: 'Ceiling width', when: isRectangle },
  ceilingRise: {
    ...RISE,
    label: 'Ceiling rise',
    brief: 'rise',
    hint: 'From the top of the walls to the ridge, which runs the length',
    when: (form: Form) => ceilingIs(form, 'vaulted'),
  },
  ceilingArea: { ...ROOM_FIELDS.ceilingArea, when: takesCeilingArea },
  doors: { ...OPENING_FIELDS.doors, when: isMeasured },
  windows: { ...OPENING_FIELDS.windows, when: isMeasured },
  openings: {
    kind: 'list',
    label: 'Measured openings',
    itemLabel: 'Opening',
    fields: MEASURED_OPENING_FIELDS,
    max: MAX_OPENINGS,
    when: isMeasured,
  },
  sheet: {
    kind: 'choice',
    label: 'Sheet',
    carry: true,
    when: isMeasured,
    options: [...optionsOf(SHEETS), { value: 'mixed', label: 'Mixed' }],
  },
  stock: {
    kind: 'text',
    label: 'The yard carries',
    maxLength: 100,
    initial: '8,10,12',
    remember: true,
    when: (form: Form) => isMeasured(form, form) && form.sheet === 'mixed',
  },
  waste: { ...WASTE, when: (form: Form) => isMeasured(form, form) && form.sheet !== 'mixed' },

  board: { ...BOARD, label: 'Board', options: optionsOf(BOARD_TYPES) },
  layers: { ...BOARD, label: 'Layers', quiet: true, options: LAYERS },
  framing: { ...BOARD, label: 'Framing', options: SPACINGS, when: undefined },
  hang: {
    ...BOARD,
    label: 'Wall sheets',
    hint: "Auto stands up 4×9 and 4×10 on walls over 8' that they reach.",
    quiet: true,
    when: isDrawn,
    options: [
      { value: 'auto', label: 'Auto' },
      { value: 'across', label: 'Across' },
      { value: 'upright', label: 'Stood up' },
    ],
  },
  finish: {
    ...BOARD,
    label: 'Finish level',
    hint: '0 is no tape, 3 is for texture, 4 is for paint and 5 is a skim coat.',
    initial: '4',
    quiet: true,
    when: undefined,
    options: (['0', '1', '2', '3', '4', '5'] as const).map((value) => ({ value, label: value })),
  },
  ceilingBoard: { ...OF_CEILING, label: 'Ceiling board', options: [SAME, ...optionsOf(BOARD_TYPES)] },
  ceilingSheet: { ...OF_CEILING, label: 'Ceiling sheet', options: [SAME, ...optionsOf(SHEETS)] },
  ceilingLayers: {
    ...OF_CEILING,
    label: 'Ceiling layers',
    when: hasCeilingBoard,
    options: [SAME, ...LAYERS],
  },
  ceilingFraming: { ...OF_CEILING, label: 'Ceiling framing', options: [SAME, ...SPACINGS] },
  joists: {
    kind: 'choice',
    label: 'Joists span',
    fold: FOLD.board,
    quiet: true,
    when: (form: Form) => (roomHasCeiling(form) && form.rise === '') || ceilingIs(form, 'flat', 'outline'),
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
    when: isMeasured,
    options: [
      { value: 'living', label: 'Living space' },
      { value: 'bath', label: 'Bath' },
      { value: 'garage', label: 'Garage' },
      { value: 'garageUnder', label: 'Garage under rooms' },
    ],
  },
  extraSheets: { ...SPARE, label: 'Extra sheets', when: isMeasured },
  extraCeilingSheets: { ...SPARE, label: 'Extra ceiling sheets', when: ceilingDiffers },
  planSheets: { ...PLAN_SHEETS, label: 'Sheets added for the plan' },
  planCeilingSheets: { ...PLAN_SHEETS, label: 'Ceiling sheets added for the plan', when: ceilingDiffers },
  planOthers: { ...FOR_THE_PLAN, ...COUNTS, label: 'Other boards added for the plan' },

  extras: {
    kind: 'list',
    label: 'Extras',
    itemLabel: 'Extra',
    fields: EXTRA_FIELDS,
    max: 20,
    fold: FOLD.shape,
    when: isMeasured,
  },
  rise: {
    ...RISE,
    label: 'Vault rise',
    hint: 'From the top of the walls to the ridge, which runs the length. Both end walls become gables.',
    optional: true,
    fold: FOLD.shape,
    when: roomHasCeiling,
  },
  corners: {
    kind: 'count',
    label: 'Outside corners',
    hint: 'Besides any that a walk of the walls turns',
    initial: '0',
    stepper: true,
    fold: FOLD.board,
    quiet: true,
  },

  deduct: {
    ...DEDUCTION,
    kind: 'choice',
    label: 'Deduct',
    carry: true,
    quiet: true,
    options: [
      { value: 'all', label: 'All' },
      { value: 'large', label: 'Over 32 sq ft' },
      { value: 'none', label: 'None' },
    ],
  },
  doorArea: { ...OPENING_FIELDS.doorArea, ...DEDUCTION, label: 'Deduct per door' },
  windowArea: { ...OPENING_FIELDS.windowArea, ...DEDUCTION, label: 'Deduct per window' },

  ...COVERAGE_FIELDS,
} as const;

export type RoomInput = Values<typeof DRYWALL_FIELDS>;
export type MeasuredOpening = RoomInput['openings'][number];
export type Extra = RoomInput['extras'][number];
