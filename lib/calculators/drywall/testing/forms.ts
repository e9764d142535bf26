import { DRYWALL_FIELDS } from '@/lib/calculators/drywall/fields';
import { readForm } from '@/lib/forms/read-form';
import { INSTALLED_SETTINGS } from '@/lib/settings';

export function jobFrom(form) {
  const { input, errors } = readForm(DRYWALL_FIELDS, form, INSTALLED_SETTINGS);
  if (errors.length) throw new Error(JSON.stringify(errors));
  return input;
}

const text = (inches) => `${inches}"`;

/** The form that a user would fill in for a room given in plain inches. */
export const formOf = ({ walls, covering, ceiling }) => ({
  mode: 'walls',
  sheet: covering.size,
  board: covering.type,
  layers: String(covering.layers),
  framing: String(covering.bay),
  walls: walls.map(({ length, height, peak, rightHeight, bothFaces }) => ({
    length: text(length),
    height: text(height),
    bothFaces: bothFaces ? 'yes' : 'no',
    ...(peak && { shape: 'gable', peak: text(peak) }),
    ...(rightHeight && { shape: 'raked', rightHeight: text(rightHeight) }),
  })),
  openings: walls.flatMap(({ holes }, at) =>
    holes.map(({ left, right, bottom, top }) => ({
      wall: String(at + 1),
      position: text(left),
      width: text(right - left),
      sill: text(bottom),
      height: text(top - bottom),
    })),
  ),
  ...(ceiling && {
    ceilingShape: ceiling.rise ? 'vaulted' : 'flat',
    ceilingLength: text(ceiling.length),
    ceilingWidth: text(ceiling.width),
    ceilingRise: text(ceiling.rise),
    joists: ceiling.turned ? 'long' : 'short',
    ceilingBoard: ceiling.covering.type,
    ceilingSheet: ceiling.covering.size,
    ceilingLayers: String(ceiling.covering.layers),
    ceilingFraming: String(ceiling.covering.bay),
  }),
});
