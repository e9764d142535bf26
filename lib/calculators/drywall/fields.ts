import type { Calculation } from '@/lib/calculation/calculation';
import { WASTE } from '@/lib/calculation/materials';
import { inMode, optionsOf, type Form, type ListField, type Values } from '@/lib/forms/fields';
import { hasCeiling, isDrawn, isMeasured } from '@/lib/room/conditions';
import { ROOM_FIELDS, SIZE_FIELDS } from '@/lib/room/fields';
import type { ByMode } from '@/lib/room/room';

import { BOARD_TYPES, SHEETS } from './boards';
import { ceilingDiffers } from './conditions';
import { COVERAGE_FIELDS } from './coverage-fields';

const FOLD = {
  openings: 'Bead and openings',
  repairs: 'Repairs: flood cut and patches',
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

const AS_ROOM = { value: 'same', label: 'As the room' } as const;
const OWN_BOARD = {
  board: {
    kind: 'choice',
    label: 'Board',
    quiet: true,
    options: [AS_ROOM, ...optionsOf(BOARD_TYPES), { value: 'none', label: 'No board' }],
  },
  sheet: { kind: 'choice', label: 'Sheet', quiet: true, options: [AS_ROOM, ...optionsOf(SHEETS)] },
} as const;

/** One of the room's lists, whose items may each take a board of their own. */
const withOwnBoard = <List extends ListField>(
  list: List,
): Omit<List, 'fields'> & { fields: List['fields'] & typeof OWN_BOARD } => ({
  ...list,
  fields: { ...list.fields, ...OWN_BOARD },
});

/** So many sheets of one board. */
export const COUNT_FIELDS = {
  board: { kind: 'choice', label: 'Board', options: optionsOf(BOARD_TYPES) },
  sheet: { kind: 'choice', label: 'Sheet', options: optionsOf(SHEETS) },
  count: { kind: 'count', label: 'Sheets', initial: '0', stepper: true },
} as const;

const BOARD = { kind: 'choice', picker: true, fold: FOLD.board, when: isMeasured } as const;
const OF_CEILING = { ...BOARD, quiet: true, when: hasCeiling } as const;
const SPARE = {
  kind: 'count',
  initial: '0',
  stepper: true,
  fold: FOLD.board,
  quiet: true,
  keepsChoices: true,
} as const;
const FOR_THE_PLAN = { hidden: true, quiet: true, oneResult: true, when: isMeasured } as const;
const PLAN_SHEETS = { ...FOR_THE_PLAN, kind: 'count', initial: '0' } as const;
const COUNTS = { kind: 'list', itemLabel: 'Count', fields: COUNT_FIELDS, max: 80 } as const;
const DEDUCTION = { fold: FOLD.openings, when: isMeasured } as const;
const PATCH_SIDE = { kind: 'length', bare: 'ft', usual: [2, 12 * 12] } as const;

const OPENING = ROOM_FIELDS.openings.fields;
const takesFloodCut = inMode('room', 'walls', 'perimeter');
/** Under a flood cut, an opening's sill matters even where its wall is not known. */
const needsSill = (own: Form, whole: Form) =>
  isDrawn(own, whole) || (takesFloodCut(own, whole) && whole.cutHeight !== '');

export const DRYWALL_FIELDS = {
  mode: { ...ROOM_FIELDS.mode, options: [...ROOM_FIELDS.mode.options, { value: 'tally', label: 'Tally' }] },
  tally: { ...COUNTS, label: 'Tally', when: inMode('tally') },
  ...SIZE_FIELDS,
  walls: withOwnBoard(ROOM_FIELDS.walls),
  vaults: withOwnBoard(ROOM_FIELDS.vaults),
  openings: { ...ROOM_FIELDS.openings, fields: { ...OPENING, sill: { ...OPENING.sill, when: needsSill } } },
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
    maxLength: 500,
    initial: '8,10,12',
    remember: true,
    when: (form: Form) => isMeasured(form, form) && form.sheet === 'mixed',
  },
  waste: { ...WASTE, when: (form: Form) => isMeasured(form, form) && form.sheet !== 'mixed' },

  use: { ...ROOM_FIELDS.use, picker: true, fold: FOLD.board },
  board: { ...BOARD, label: 'Wall board', options: optionsOf(BOARD_TYPES) },
  layers: { ...BOARD, label: 'Wall layers', quiet: true, options: LAYERS },
  framing: { ...BOARD, label: 'Wall framing', options: SPACINGS, when: undefined },
  ceilingBoard: { ...OF_CEILING, label: 'Ceiling board', options: [SAME, ...optionsOf(BOARD_TYPES)] },
  ceilingSheet: { ...OF_CEILING, label: 'Ceiling sheet', carry: true, options: [SAME, ...optionsOf(SHEETS)] },
  ceilingLayers: {
    ...OF_CEILING,
    label: 'Ceiling layers',
    options: [SAME, ...LAYERS],
  },
  ceilingFraming: { ...OF_CEILING, label: 'Ceiling framing', options: [SAME, ...SPACINGS] },
  finish: {
    ...BOARD,
    label: 'Finish level',
    keepsChoices: true,
    initial: '4',
    quiet: true,
    when: undefined,
    options: [
      { value: '0', label: '0', detail: 'No tape' },
      { value: '1', label: '1', detail: 'Fire tape, where it is hidden' },
      { value: '2', label: '2', detail: 'For a garage, or under tile' },
      { value: '3', label: '3', detail: 'For texture' },
      { value: '4', label: '4', detail: 'For paint' },
      { value: '5', label: '5', detail: 'A skim coat' },
    ],
  },
  hang: {
    ...BOARD,
    label: 'Wall sheets',
    carry: true,
    quiet: true,
    when: isDrawn,
    options: [
      { value: 'auto', label: 'Auto', detail: "Stands up 4×9 and 4×10 on walls over 8' that they reach" },
      { value: 'across', label: 'Across' },
      { value: 'upright', label: 'Stood up' },
    ],
  },
  joists: { ...ROOM_FIELDS.joists, picker: true, fold: FOLD.board },
  extraSheets: { ...SPARE, label: 'Extra sheets', when: isMeasured },
  extraCeilingSheets: { ...SPARE, label: 'Extra ceiling sheets', when: ceilingDiffers },
  /** The yard's lengths, where it ran out of one of the room's before its extra sheets were ordered. */
  extraStock: {
    kind: 'text',
    label: 'Lengths for extra sheets',
    maxLength: 500,
    hidden: true,
    quiet: true,
    keepsChoices: true,
    when: (form: Form) =>
      form.sheet === 'mixed' && Number(form.extraSheets) + Number(form.extraCeilingSheets) > 0,
  },
  planSheets: { ...PLAN_SHEETS, label: 'Sheets added for the plan' },
  planCeilingSheets: { ...PLAN_SHEETS, label: 'Ceiling sheets added for the plan', when: ceilingDiffers },
  planOthers: { ...FOR_THE_PLAN, ...COUNTS, label: 'Other boards added for the plan' },

  extras: { ...withOwnBoard(ROOM_FIELDS.extras), fold: FOLD.shape },
  rise: { ...ROOM_FIELDS.rise, fold: FOLD.shape },

  corners: { ...ROOM_FIELDS.corners, fold: FOLD.openings, keepsChoices: true },
  wrappedDoors: { ...ROOM_FIELDS.wrappedDoors, fold: FOLD.openings },
  wrapWindows: { ...ROOM_FIELDS.wrapWindows, fold: FOLD.openings },
  returnDepth: { ...ROOM_FIELDS.returnDepth, fold: FOLD.openings },
  deduct: {
    ...DEDUCTION,
    kind: 'choice',
    label: 'Deduct',
    picker: true,
    carry: true,
    quiet: true,
    options: [
      { value: 'all', label: 'All' },
      { value: 'large', label: 'Over 32 sq ft' },
      { value: 'none', label: 'None' },
    ],
  },
  doorArea: { ...ROOM_FIELDS.doorArea, ...DEDUCTION, label: 'Deduct per door' },
  windowArea: { ...ROOM_FIELDS.windowArea, ...DEDUCTION, label: 'Deduct per window' },

  cutHeight: {
    kind: 'length',
    label: 'Flood cut',
    hint: 'The walls take board only up to this height.',
    bare: 'ft',
    quick: ["2'", "4'"],
    usual: [6, 8 * 12],
    optional: true,
    carry: true,
    fold: FOLD.repairs,
    when: takesFloodCut,
  },
  patches: {
    kind: 'list',
    label: 'Patches',
    itemLabel: 'Patch',
    max: 20,
    fold: FOLD.repairs,
    when: isMeasured,
    fields: {
      width: { ...PATCH_SIDE, label: 'Width' },
      height: { ...PATCH_SIDE, label: 'Height' },
      count: { kind: 'count', label: 'How many', min: 1, initial: '1', stepper: true },
      ...OWN_BOARD,
    },
  },

  ...COVERAGE_FIELDS,
} as const;

/** A room, with the board that covers it. */
export type RoomInput = ByMode<Values<typeof DRYWALL_FIELDS>> & Pick<Calculation, 'hung'>;
