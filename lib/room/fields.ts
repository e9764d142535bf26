import { AREA, inMode, type Form } from '@/lib/forms/fields';

import { ceilingIs, hasWraps, isMeasured, isStairwell, roomHasCeiling, takesCeilingArea } from './conditions';
import {
  EXTRA_FIELDS,
  HEIGHT,
  MAX_WALLS,
  MEASURED_OPENING_FIELDS,
  RISE,
  SPAN,
  VAULT_FIELDS,
  WALL_FIELDS,
} from './item-fields';

const COUNTED = { kind: 'count', initial: '0', stepper: true, when: isMeasured } as const;
const OPENING_AREA = { ...AREA, fold: 'Opening sizes', carry: true, quiet: true } as const;
const isRectangle = (form: Form) => ceilingIs(form, 'flat', 'vaulted');

/** What is taped in every room, in screen order. */
export const SIZE_FIELDS = {
  length: { ...SPAN, label: 'Length', when: inMode('room') },
  width: { ...SPAN, label: 'Width', when: inMode('room') },
  perimeter: { ...SPAN, label: 'Perimeter', usual: [48, 12_000], when: inMode('perimeter') },
  walls: {
    kind: 'list',
    label: 'Walls',
    itemLabel: 'Wall',
    fields: WALL_FIELDS,
    max: MAX_WALLS,
    when: inMode('walls'),
  },
  height: {
    ...HEIGHT,
    label: 'Height',
    initial: "8'",
    quick: ["8'", "9'", "10'"],
    usual: [24, 40 * 12],
    carry: true,
    when: inMode('room', 'perimeter', 'walls'),
  },
  stairRise: {
    ...HEIGHT,
    label: 'Stair rise',
    brief: 'stair',
    hint: 'Floor to floor, along the length. Height is at the top of the stair.',
    initial: "9'",
    when: isStairwell,
  },
  wallArea: { ...AREA, label: 'Wall area', brief: 'walls', allowZero: true, when: inMode('area') },
  ceiling: { kind: 'toggle', label: 'Ceiling', carry: true, when: inMode('room') },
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
  ceilingArea: {
    ...AREA,
    label: 'Ceiling area',
    brief: 'ceiling',
    allowZero: true,
    optional: true,
    when: takesCeilingArea,
  },
  doors: { ...COUNTED, label: 'Doors' },
  windows: { ...COUNTED, label: 'Windows' },
  openings: {
    kind: 'list',
    label: 'Measured openings',
    itemLabel: 'Opening',
    fields: MEASURED_OPENING_FIELDS,
    max: 100,
    when: isMeasured,
  },
} as const;

/** All that measures a room. A trade's form adds its own fields to these. */
export const ROOM_FIELDS = {
  mode: {
    kind: 'choice',
    label: 'Measured by',
    carry: true,
    options: [
      { value: 'room', label: 'Room' },
      { value: 'walls', label: 'Walls' },
      { value: 'perimeter', label: 'Perimeter' },
      { value: 'area', label: 'Area' },
    ],
  },
  ...SIZE_FIELDS,
  extras: {
    kind: 'list',
    label: 'Extras',
    itemLabel: 'Extra',
    fields: EXTRA_FIELDS,
    max: 20,
    when: isMeasured,
  },
  rise: {
    ...RISE,
    label: 'Vault rise',
    hint: 'From the top of the walls to the ridge, which runs the length. Both end walls become gables.',
    optional: true,
    when: roomHasCeiling,
  },
  corners: {
    kind: 'count',
    label: 'Outside corners',
    hint: 'Besides any that a walk of the walls turns',
    initial: '0',
    stepper: true,
    quiet: true,
  },
  joists: {
    kind: 'choice',
    label: 'Joists span',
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
    quiet: true,
    when: isMeasured,
    options: [
      { value: 'living', label: 'Living space' },
      { value: 'bath', label: 'Bath' },
      { value: 'garage', label: 'Garage' },
      { value: 'garageUnder', label: 'Garage under rooms' },
      { value: 'stairwell', label: 'Stairwell', detail: 'In Room, its long walls slope at the bottom' },
    ],
  },
  wrappedDoors: {
    ...COUNTED,
    label: 'Wrapped doorways',
    hint: 'Of the doors that you counted, those with no casing',
    quiet: true,
  },
  wrapWindows: {
    kind: 'toggle',
    label: 'Counted windows are wrapped',
    carry: true,
    quiet: true,
    when: isMeasured,
  },
  returnDepth: {
    kind: 'length',
    label: 'Depth of the returns',
    bare: 'in',
    inchesOnly: true,
    initial: '4 1/2"',
    usual: [1, 24],
    carry: true,
    when: hasWraps,
  },
  doorArea: { ...OPENING_AREA, label: 'Each door', initial: '21' },
  windowArea: { ...OPENING_AREA, label: 'Each window', initial: '15' },
} as const;
