import { AREA, optionsOf, type Form } from '@/lib/forms/fields';
import { SERIAL_FIELD } from '@/lib/forms/serials';
import { TURN_FIELD } from '@/lib/outline/form';

import { hasCloset, isDrawn, slopes, type When } from './conditions';

// The fields of one wall, opening, vault or extra.

export const MAX_WALLS = 40;

export const SPAN = { kind: 'length', bare: 'ft', usual: [18, 100 * 12] } as const;
export const HEIGHT = { kind: 'length', bare: 'ft', usual: [12, 40 * 12] } as const;
export const RISE = { ...HEIGHT, quick: ["2'", "4'", "6'"] } as const;

const NAME = { kind: 'text', label: 'Name', maxLength: 30, keepsChoices: true } as const;
const IN_WALL = {
  kind: 'count',
  label: 'Wall',
  min: 1,
  max: MAX_WALLS,
  stepper: true,
  itemOf: 'walls',
} as const;
const FROM_LEFT = { kind: 'length', label: 'From left', bare: 'ft', offset: true, optional: true } as const;

export const WALL_FIELDS = {
  serial: SERIAL_FIELD,
  name: NAME,
  length: { ...SPAN, label: 'Length', usual: [4, 100 * 12] },
  turn: { ...TURN_FIELD, quiet: true },
  /** Empty while the wall takes the room's height. On a raked or stair wall it is the left end's. */
  height: { ...HEIGHT, label: 'Height', optional: true },
  shape: {
    kind: 'choice',
    label: 'Shape',
    quiet: true,
    options: [
      { value: 'level', label: 'Level' },
      { value: 'gable', label: 'Gable' },
      { value: 'raked', label: 'Raked' },
      { value: 'stair', label: 'Stair' },
    ],
  },
  rise: {
    ...RISE,
    label: 'Gable rise',
    hint: 'From the top of the wall to its peak. Left empty, it follows the vault.',
    optional: true,
    when: (wall: Form) => wall.shape === 'gable' && !wall.peak,
  },
  /** A link may give a gable by its peak, which then stays where it is. */
  peak: {
    ...HEIGHT,
    label: 'Peak height',
    hint: 'From the floor, at the middle of the wall',
    optional: true,
    when: (wall: Form) => wall.shape === 'gable' && Boolean(wall.peak),
  },
  rightHeight: { ...HEIGHT, label: 'Right height', when: slopes },
  bothFaces: { kind: 'toggle', label: 'Both faces', quiet: true },
} as const;

export const VAULT_FIELDS = {
  serial: SERIAL_FIELD,
  wall: { ...IN_WALL, label: 'From wall', initial: '1' },
  rise: { ...RISE, label: 'Rise', initial: "4'", hint: 'From the top of the walls to the ridge' },
  length: { ...SPAN, label: 'Ridge length', optional: true, hint: 'Left empty, it runs as far as it can.' },
} as const;

export const OPENING_KINDS = {
  door: { label: 'Door' },
  window: { label: 'Window' },
  garage: { label: 'Garage door' },
} as const;

export const MEASURED_OPENING_FIELDS = {
  kind: { kind: 'choice', label: 'Kind', options: optionsOf(OPENING_KINDS) },
  width: { kind: 'length', label: 'Width', bare: 'ft', usual: [8, 20 * 12] },
  height: { kind: 'length', label: 'Height', bare: 'ft', usual: [8, 20 * 12] },
  wall: { ...IN_WALL, initial: '1', when: isDrawn },
  position: { ...FROM_LEFT, when: isDrawn },
  sill: { kind: 'length', label: 'Sill height', bare: 'ft', offset: true, initial: '0"', when: isDrawn },
  wrapped: { kind: 'toggle', label: 'Wrapped, with no casing', quiet: true },
  /** The extra that it leads into, whose front wall has the same opening. */
  closet: { ...IN_WALL, label: 'Closet', optional: true, itemOf: 'extras', when: hasCloset },
  closetPosition: {
    ...FROM_LEFT,
    label: 'From left, inside',
    hint: 'From inside the closet. Left empty, it is centered.',
    when: (opening: Form, whole: Form) => opening.closet !== '' && hasCloset(opening, whole),
  },
} as const;

export const EXTRA_KINDS = {
  area: { label: 'Extra area' },
  closet: { label: 'Closet' },
  soffit: { label: 'Soffit' },
  tub: { label: 'Tub surround' },
} as const;

const isKind = (kind: keyof typeof EXTRA_KINDS) => (extra: Form) => extra.kind === kind;
const byArea = (extra: Form) => extra.kind === 'area' && extra.by !== 'size';
const bySize = (extra: Form) => extra.kind === 'area' && extra.by === 'size';
const isPlacedTub: When = (extra, whole) => extra.kind === 'tub' && isDrawn(extra, whole);

export const EXTRA_FIELDS = {
  serial: SERIAL_FIELD,
  name: NAME,
  kind: { kind: 'choice', label: 'Kind', quiet: true, options: optionsOf(EXTRA_KINDS) },
  by: {
    kind: 'choice',
    label: 'Measured by',
    quiet: true,
    when: isKind('area'),
    options: [
      { value: 'area', label: 'Area' },
      { value: 'size', label: 'Length × width' },
    ],
  },
  area: { ...AREA, label: 'Area', when: byArea },
  length: {
    kind: 'length',
    label: 'Length',
    bare: 'ft',
    usual: [4, 200 * 12],
    when: (extra: Form) => !byArea(extra),
  },
  width: { kind: 'length', label: 'Width', bare: 'ft', usual: [3, 100 * 12], when: bySize },
  depth: {
    kind: 'length',
    label: 'Depth',
    bare: 'ft',
    usual: [3, 20 * 12],
    when: (extra: Form) => extra.kind !== 'area',
  },
  drop: {
    kind: 'length',
    label: 'Drop',
    bare: 'in',
    inchesOnly: true,
    usual: [3, 60],
    when: isKind('soffit'),
  },
  height: {
    ...HEIGHT,
    label: 'Height',
    hint: "Left empty, it is the room's.",
    optional: true,
    when: isKind('closet'),
  },
  surround: { ...HEIGHT, label: 'Height above tub', initial: "5'", when: isKind('tub') },
  rim: {
    kind: 'length',
    label: 'Tub height',
    bare: 'in',
    inchesOnly: true,
    offset: true,
    initial: '16"',
    when: isPlacedTub,
  },
  wall: { ...IN_WALL, optional: true, when: isPlacedTub },
  position: { ...FROM_LEFT, when: isPlacedTub },
  overhead: { kind: 'toggle', label: 'Ceiling board', quiet: true, when: isKind('area') },
} as const;
