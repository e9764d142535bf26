import type { Fields, Form, Option } from '@/lib/forms/fields';
import { itemsAt, textAt } from '@/lib/forms/form';
import { showField } from '@/lib/forms/read-field';
import { formatCount, formatMeasured } from '@/lib/measure/format';
import { slopes } from '@/lib/room/conditions';
import { valueAt, wallFormName, wallForms, wallOf } from '@/lib/room/room-form';
import { extraName } from '@/lib/room/surfaces';

import { DRYWALL_FIELDS } from './fields';
import { patchCount } from './patches';

/** A list item on two lines, however little of it has been entered. */
type ItemText = { title: string; detail: string };

const reader = (fields: Fields, item: Form) => (name: string) => {
  const field = fields[name];
  return (field && field.kind !== 'list' && showField(field, textAt(item, name))) || '?';
};

const listed = (...parts: (string | false)[]) => parts.filter(Boolean).join(' · ');

/** For choosing among walls, whose lengths tell them apart when they have no names. */
export const wallLabel = (wall: Form, at: number): string =>
  listed(wallFormName(wall, at), reader(DRYWALL_FIELDS.walls.fields, wall)('length'));

const ownBoard = (item: Form, show: (name: string) => string) =>
  [item.board !== 'same' && show('board'), item.sheet !== 'same' && item.board !== 'none' && show('sheet')]
    .filter(Boolean)
    .join(' ');

/** `vaultRise` is that of the vault that the wall closes, if any. */
export function describeWall(form: Form, wall: Form, at: number, vaultRise: string): ItemText {
  const { fields } = DRYWALL_FIELDS.walls;
  const [height, rise] = [
    wall.height || textAt(form, 'height'),
    (wall.shape === 'gable' && wall.rise) || vaultRise,
  ];
  const above = slopes(wall) ? undefined : valueAt({ rise }, 'rise', fields.rise);
  const top = above && valueAt({ height }, 'height', fields.height)?.add(above);
  const peak = (wall.shape === 'gable' && wall.peak) || (top ? formatMeasured(top) : '');
  const show = reader(fields, { ...wall, height, peak });
  const openings = itemsAt(form, 'openings').filter((opening) => opening.wall === String(at + 1)).length;
  return {
    title: wallFormName(wall, at),
    detail: listed(
      `${show('length')} × ${show('height')}`,
      (wall.shape === 'gable' || !!peak) && `gable to ${show('peak')}`,
      wall.shape === 'raked' && `raked to ${show('rightHeight')}`,
      wall.shape === 'stair' && `stair to ${show('rightHeight')}`,
      wall.bothFaces === 'yes' && 'both faces',
      ownBoard(wall, show),
      openings > 0 && formatCount(openings, 'opening'),
    ),
  };
}

export function describeOpening(form: Form, opening: Form, at: number): ItemText {
  const show = reader(DRYWALL_FIELDS.openings.fields, opening);
  const wall = wallForms(form)[wallOf(opening)];
  const closet = closetOf(form, opening);
  const place = opening.position ? `${show('position')} from the left` : 'not located yet';
  return {
    title: `${at + 1}. ${show('kind')}`,
    detail: listed(
      `${show('width')} × ${show('height')}`,
      !!wall && `${wallFormName(wall, wallOf(opening))}, ${place}`,
      closet >= 0 && `into ${extraTitle(form, closet)}`,
      opening.wrapped === 'yes' && 'wrapped',
    ),
  };
}

export function describeVault(form: Form, vault: Form, at: number): ItemText {
  const show = reader(DRYWALL_FIELDS.vaults.fields, vault);
  const from = wallFormName(wallForms(form)[wallOf(vault)] ?? {}, wallOf(vault));
  return {
    title: itemsAt(form, 'vaults').length > 1 ? `Vault ${at + 1}` : 'Vault',
    detail: listed(
      `From ${from}`,
      `${show('rise')} rise`,
      !!vault.length && `${show('length')} long`,
      ownBoard(vault, show),
    ),
  };
}

const kindOf = (extra: Form) =>
  DRYWALL_FIELDS.extras.fields.kind.options.find(({ value }) => value === extra.kind)?.value ?? 'area';

const extraTitle = (form: Form, at: number): string =>
  extraName(
    itemsAt(form, 'extras').map((item) => ({ name: textAt(item, 'name'), kind: kindOf(item) })),
    at,
  );

export const closetOptions = (form: Form): Option[] => [
  { value: '', label: 'No closet' },
  ...itemsAt(form, 'extras').flatMap(({ kind }, at) =>
    kind === 'closet' ? { value: String(at + 1), label: extraTitle(form, at) } : [],
  ),
];

/** The extra that an opening leads into, counted from 0, or -1. */
function closetOf(form: Form, opening: Form): number {
  const at = Number(opening.closet) - 1;
  return itemsAt(form, 'extras')[at]?.kind === 'closet' ? at : -1;
}

export function describePatch(patch: Form): ItemText {
  const show = reader(DRYWALL_FIELDS.patches.fields, patch);
  return {
    title: `${show('width')} × ${show('height')}`,
    detail: listed(patchCount([patch]), ownBoard(patch, show)),
  };
}

export function describeExtra(form: Form, extra: Form, at: number): ItemText {
  const show = reader(DRYWALL_FIELDS.extras.fields, extra);
  const footprint = `${show('length')} × ${show('depth')}`;
  const details = {
    area: listed(
      extra.by === 'size' ? `${show('length')} × ${show('width')}` : show('area'),
      extra.overhead === 'yes' ? 'ceiling' : 'wall',
    ),
    closet: listed(footprint, 'four walls and a ceiling'),
    soffit: listed(footprint, `${show('drop')} drop`),
    tub: listed(footprint, `${show('surround')} high`),
  };
  return { title: extraTitle(form, at), detail: listed(details[kindOf(extra)], ownBoard(extra, show)) };
}

/** A stored room on one line. Its walls' height reads as a height only with the word. */
export function summariseRoom(form: Form, measurements: string): string {
  if (form.mode === 'tally') return `Tally of ${formatCount(itemsAt(form, 'tally').length, 'size')}`;
  const patches = itemsAt(form, 'patches');
  const cut = form.mode !== 'area' && showField(DRYWALL_FIELDS.cutHeight, textAt(form, 'cutHeight'));
  return [
    form.mode === 'walls'
      ? measurements.replace(/^(\d+ walls?, \d+'[^,]*)/, '$1 high')
      : measurements.replace(/^walls 0 sq ft(, |$)/, ''),
    cut && `${cut} flood cut`,
    patches.length > 0 && patchCount(patches),
  ]
    .filter(Boolean)
    .join(', ');
}
