import type { Fields, Form } from '@/lib/forms/fields';
import { itemsAt, textAt } from '@/lib/forms/form';
import { showField } from '@/lib/forms/read-field';
import { formatCount } from '@/lib/measure/format';

import { wallFormName, wallForms, wallOf } from './edits';
import { DRYWALL_FIELDS } from './fields';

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

export function describeWall(form: Form, wall: Form, at: number): ItemText {
  const show = reader(DRYWALL_FIELDS.walls.fields, wall);
  const openings = itemsAt(form, 'openings').filter((opening) => opening.wall === String(at + 1)).length;
  return {
    title: wallFormName(wall, at),
    detail: listed(
      `${show('length')} × ${show('height')}`,
      wall.shape === 'gable' && `gable to ${show('peak')}`,
      wall.shape === 'raked' && `raked to ${show('rightHeight')}`,
      wall.bothFaces === 'yes' && 'both faces',
      openings > 0 && formatCount(openings, 'opening'),
    ),
  };
}

export function describeOpening(form: Form, opening: Form, at: number): ItemText {
  const show = reader(DRYWALL_FIELDS.openings.fields, opening);
  const wall = wallForms(form)[wallOf(opening)];
  const place = opening.position ? `${show('position')} from the left` : 'no position yet';
  return {
    title: `${at + 1}. ${show('kind')}`,
    detail: listed(
      `${show('width')} × ${show('height')}`,
      !!wall && `${wallFormName(wall, wallOf(opening))}, ${place}`,
    ),
  };
}

export function describeExtra(extra: Form, at: number): ItemText {
  const show = reader(DRYWALL_FIELDS.extras.fields, extra);
  return {
    title: textAt(extra, 'name').trim() || `Extra area ${at + 1}`,
    detail: listed(
      extra.by === 'size' ? `${show('length')} × ${show('width')}` : show('area'),
      extra.overhead === 'yes' ? 'ceiling board' : 'wall board',
    ),
  };
}
